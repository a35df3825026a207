import { DAY_MS, HOUR_MS, MINUTE_MS } from '@convoy/core';

type Instant = string | number | Date;

// Making a formatter costs far more than using one.
const CLOCK = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const DAY = new Intl.DateTimeFormat(undefined, { weekday: 'short', day: 'numeric', month: 'short' });
const DAY_AND_YEAR = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

export function formatClock(at: Instant): string {
  return CLOCK.format(new Date(at));
}

export function formatDay(at: Instant): string {
  const date = new Date(at);
  return (date.getFullYear() === new Date().getFullYear() ? DAY : DAY_AND_YEAR).format(date);
}

export function formatAgo(at: Instant): string {
  const ageMs = Date.now() - new Date(at).getTime();
  if (ageMs < MINUTE_MS) return 'now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h`;
  return ageMs < 7 * DAY_MS ? `${Math.floor(ageMs / DAY_MS)} d` : formatDay(at);
}

export function deviceTimeZone(): string {
  return CLOCK.resolvedOptions().timeZone;
}

/** The time, with its day unless that is today. */
export function formatMoment(at: Instant): string {
  return formatDay(at) === formatDay(Date.now()) ? formatClock(at) : `${formatDay(at)}, ${formatClock(at)}`;
}
