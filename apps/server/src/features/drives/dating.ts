import { DAY_MS, type Fix, MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { invalid } from '../../runtime/errors';

/** How far a phone's clock may run ahead of the server's. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;
const EARLIEST_TS = Date.UTC(2000, 0);
/** More fixes than this in the future are the end of the drive, and not strays. */
const MAX_STRAY_FIXES = 2;

/** A stray date is noise, like any other bad fix. A run of them is a wrong clock, and cutting it off would shorten the drive. */
export function withoutMisdated(fixes: Fix[], now: number): Fix[] {
  const middleTs = Float64Array.from(fixes, ({ ts }) => ts).sort()[fixes.length >> 1] ?? now;
  const together = fixes.filter(({ ts }) => Math.abs(ts - middleTs) <= DAY_MS);
  const past = together.filter(({ ts }) => ts <= now + CLOCK_SLACK_MS);
  if (middleTs < EARLIEST_TS)
    throw invalid(t('This drive is dated before the year 2000. Its times must be in milliseconds.'), 'fixes');
  if (middleTs > now + CLOCK_SLACK_MS || together.length - past.length > MAX_STRAY_FIXES)
    throw invalid(t('This drive ends in the future. Check the phone’s clock, and retry later.'), 'fixes');
  return past;
}
