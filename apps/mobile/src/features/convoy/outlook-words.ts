import type { RunOutlook } from '@convoy/client';
import { type Concern, SECOND_MS, type Units } from '@convoy/core';
import { formatDistance, formatDuration, formatMeasure, measureApproach, t } from '@convoy/words';
import { describeLag } from '@/features/map/marker-look';

export function describeConcern(concern: Concern, units: Units, now: number): string {
  const { kind, behindM, heardAt } = concern;
  switch (kind) {
    case 'off-route':
      return t('Off the route');
    case 'stopped':
      return behindM && behindM > 0
        ? t('Stopped +{gap}', { gap: formatDistance(behindM, units) })
        : t('Stopped');
    case 'silent':
      return heardAt === null
        ? t('Signal lost')
        : t('Silent {time}', { time: formatDuration((now - heardAt) / SECOND_MS) });
    case 'lagging':
      return describeLag(concern, units);
    case 'not-sharing':
      return t('Not sharing');
  }
}

export function describeGap({ ahead, gapS }: NonNullable<RunOutlook['gap']>, viewerId: string): string {
  const time = formatDuration(gapS);
  return ahead.id === viewerId
    ? t('{time} gap behind you', { time })
    : t('{time} gap behind @{handle}', { time, handle: ahead.handle });
}

/** Its distance is from the car that sets the pace. */
export function describeSweep(sweep: RunOutlook['sweep'], viewerId: string, units: Units): string {
  if (!sweep) return t('No sweep');
  const { position, isOld, behindM, state } = sweep.marker;
  const isOwn = sweep.person.id === viewerId;
  if (!position || isOld || behindM === null) return isOwn ? t('You are the sweep') : t('Sweep not located');
  if (state === 'arrived') return t('Sweep has arrived');
  if (behindM === 0) return isOwn ? t('Lead close by') : t('Sweep close by');
  const distance = formatMeasure(measureApproach(Math.abs(behindM), units));
  if (isOwn)
    return behindM > 0 ? t('Lead {distance} ahead', { distance }) : t('Lead {distance} back', { distance });
  return behindM > 0 ? t('Sweep {distance} back', { distance }) : t('Sweep {distance} ahead', { distance });
}
