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

test('an hour that comes twice in autumn is its first, and a zone a day ahead or on the half hour keeps its day', () => {
  expect(fromWallClock('2027-11-07', '01:30', 'America/Denver')).toBe(Date.parse('2027-11-07T07:30Z'));
  expect(fromWallClock('2027-01-01', '00:00', 'Pacific/Kiritimati')).toBe(Date.parse('2026-12-31T10:00Z'));
  expect(fromWallClock('2027-10-03', '09:00', 'Australia/Adelaide')).toBe(Date.parse('2027-10-02T22:30Z'));
});

test.each([
  ['9', '09:00'],
  [' 9:30 ', '09:30'],
  ['09.30', '09:30'],
  ['930', '09:30'],
  ['1430', '14:30'],
  ['9h30', '09:30'],
  ['9.30 Uhr', '09:30'],
  ['9 Uhr 30', '09:30'],
  ['21 h', '21:00'],
  ['9 heures 15', '09:15'],
  ['14:30 h.', '14:30'],
  ['2:30 p. m.', '14:30'],
  ['2:30 PM', '14:30'],
  ['12am', '00:00'],
  ['24:00', null],
  ['13 pm', null],
  ['9:75', null],
  ['', null],
])('the time “%s” reads as %s', (text, time) => expect(parseTimeOfDay(text)).toBe(time));
