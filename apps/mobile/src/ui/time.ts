import { DAY_MS, HOUR_MS, MINUTE_MS } from '@convoy/core';
import { formatDate, type Instant, t } from '@convoy/words';

export function formatClock(at: Instant): string {
  return formatDate(at, { hour: 'numeric', minute: '2-digit' });
}

export function formatDay(at: Instant): string {
  const isThisYear = new Date(at).getFullYear() === new Date().getFullYear();
  return formatDate(at, {
    day: 'numeric',
    month: 'short',
    ...(isThisYear ? { weekday: 'short' } : { year: 'numeric' }),
  });
}

export function formatAgo(at: Instant): string {
  const ageMs = Date.now() - new Date(at).getTime();
  if (ageMs < MINUTE_MS) return t('now');
  if (ageMs < HOUR_MS) return t('{minutes} min', { minutes: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('{hours} h', { hours: Math.floor(ageMs / HOUR_MS) });
  return ageMs < 7 * DAY_MS ? t('{days} d', { days: Math.floor(ageMs / DAY_MS) }) : formatDay(at);
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The time, with its day unless that is today. */
export function formatMoment(at: Instant): string {
  return formatDay(at) === formatDay(Date.now()) ? formatClock(at) : `${formatDay(at)}, ${formatClock(at)}`;
}
