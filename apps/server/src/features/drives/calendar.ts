import type { LeaderboardQuery } from '@convoy/contract';
import { DAY_MS, distanceM, MINUTE_MS, type TrackPoint } from '@convoy/core';

/** Every time zone's midnight falls on a quarter of an hour. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Gives the day, as `2027-01-31`, that an instant falls on in a zone. */
export function calendarOf(timeZone: string): (ts: number) => string {
  const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short' });
  const days = new Map<number, string>();
  return (ts) => {
    const quarter = Math.floor(ts / QUARTER_HOUR_MS);
    const day = days.get(quarter) ?? format.format(ts);
    days.set(quarter, day);
    return day;
  };
}

export function periodsOf(day: string): Record<LeaderboardQuery['period'], string> {
  const date = new Date(day);
  const monday = new Date(date.getTime() - ((date.getUTCDay() + 6) % 7) * DAY_MS);
  return { week: monday.toISOString().slice(0, 10), month: day.slice(0, 7), all: 'all' };
}

/** Shares a drive's distance among the days on which it was driven. */
export function splitByDay(
  track: readonly TrackPoint[],
  totalM: number,
  timeZone: string,
): Record<string, number> {
  const dayOf = calendarOf(timeZone);
  const lengths = new Map<string, number>();
  track.forEach((point, index) =>
    lengths.set(
      dayOf(point.ts),
      (lengths.get(dayOf(point.ts)) ?? 0) +
        (point.isAfterBreak ? 0 : distanceM(track[index - 1] ?? point, point)),
    ),
  );
  let leftM = totalM;
  return Object.fromEntries(
    [...lengths].map(([day, lengthM], index) => {
      const shareM = index === lengths.size - 1 ? leftM : Math.min(leftM, Math.round(lengthM));
      leftM -= shareM;
      return [day, shareM];
    }),
  );
}
