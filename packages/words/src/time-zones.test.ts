import { expect, test } from 'vitest';
import { nameTimeZone } from '.';

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['Etc/GMT+2', 'UTC−2'],
  ['Etc/GMT-12', 'UTC+12'],
  ['Etc/GMT', 'UTC'],
])('the zone %s is called %s', (zone, name) => expect(nameTimeZone(zone)).toBe(name));
