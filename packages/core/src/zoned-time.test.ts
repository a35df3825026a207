import { expect, test } from 'vitest';
import { fromWallClock, parseTimeOfDay, toWallClock } from './zoned-time';

test('a venue’s time is right across a change of clocks', () => {
  expect(new Date(fromWallClock('2027-04-04', '09:00', 'America/Denver')).toISOString()).toBe(
    '2027-04-04T15:00:00.000Z',
  );
  expect(new Date(fromWallClock('2027-03-07', '09:00', 'America/Denver')).toISOString()).toBe(
    '2027-03-07T16:00:00.000Z',
  );
  expect(fromWallClock('2027-03-14', '02:30', 'America/Denver')).toBeNull();
  expect(toWallClock(Date.parse('2027-01-31T23:10Z'), 'Europe/Paris')).toEqual({
    day: '2027-02-01',
    time: '00:10',
  });
});

test.each([
  ['9', '09:00'],
  [' 9:30 ', '09:30'],
  ['09.30', '09:30'],
  ['930', '09:30'],
  ['1430', '14:30'],
  ['9h30', '09:30'],
  ['2:30 PM', '14:30'],
  ['12am', '00:00'],
  ['24:00', null],
  ['13 pm', null],
  ['9:75', null],
  ['', null],
])('the time “%s” reads as %s', (text, time) => expect(parseTimeOfDay(text)).toBe(time));
