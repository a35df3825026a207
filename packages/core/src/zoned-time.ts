import { DAY_MS } from './time';

/** What the clocks of a zone show at an instant, as `2027-04-04` and `09:00`. */
export function toWallClock(ts: number, timeZone: string): { day: string; time: string } {
  const options = {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  } as const;
  const [month, day, year, hour, minute] = new Date(ts).toLocaleString('en-US', options).match(/\d+/g) ?? [];
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** The instant at which a zone's clocks show this. Null for a time that they skip in spring. */
export function fromWallClock(day: string, time: string, timeZone: string): number | null {
  const asUtc = (clock: { day: string; time: string }): number =>
    Date.parse(`${clock.day}T${clock.time}:00Z`);
  const wanted = asUtc({ day, time });
  // The zone's offset is the one of the day before or the one of the day after.
  const candidates = [wanted - DAY_MS, wanted + DAY_MS].map(
    (ts) => wanted - (asUtc(toWallClock(ts, timeZone)) - ts),
  );
  return candidates.find((ts) => asUtc(toWallClock(ts, timeZone)) === wanted) ?? null;
}

const HOUR_WORD = /uhr|h(?:eures?|oras?|r?s)?\.?/i;

/** Reads `9`, `9:30`, `09.30`, `930`, `9h30`, `9.30 Uhr` and `9:30 pm` as `HH:MM`. */
export function parseTimeOfDay(text: string): string | null {
  const [, hours, minutes = '00', half] =
    /^(\d{1,2})\s*[:., ]?\s*([0-5]\d)?\s*(?:([ap])\.?\s?m?\.?)?$/i.exec(
      text.replace(HOUR_WORD, ' ').trim(),
    ) ?? [];
  const hour = Number(hours);
  if (!(half ? hour >= 1 && hour <= 12 : hour <= 23)) return null;
  return `${String(half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour).padStart(2, '0')}:${minutes}`;
}
