import type { Marker } from '@convoy/client';
import { LAGGING_BEYOND_M, type MarkerState, SECOND_MS, type Units } from '@convoy/core';
import { formatDistance, formatDuration, t } from '@convoy/words';
import type { ColorRole, IconName } from '@/ui';

/** Each state has a shape and a word as well as a colour. */
export const MARKER_LOOK: Record<MarkerState, { word: () => string; icon: IconName; color: ColorRole }> = {
  driving: { word: () => t('Driving'), icon: 'navigation', color: 'onSurface' },
  stopped: { word: () => t('Stopped'), icon: 'square', color: 'onSurface' },
  lagging: { word: () => t('Lagging'), icon: 'triangle', color: 'tertiary' },
  arrived: { word: () => t('Arrived'), icon: 'flag-checkered', color: 'secondary' },
  'signal-lost': { word: () => t('Signal lost'), icon: 'circle-outline', color: 'outline' },
  'not-sharing': { word: () => t('Not sharing'), icon: 'eye-off-outline', color: 'outline' },
};

export function describeLag({ behindM, behindS }: Pick<Marker, 'behindM' | 'behindS'>, units: Units): string {
  const gap =
    behindM && behindM > LAGGING_BEYOND_M ? formatDistance(behindM, units) : formatDuration(behindS ?? 0);
  return t('Lagging +{gap}', { gap });
}

/** The state in words, with a lagging car's gap and a lost one's age. */
export function describeMarker(marker: Marker, units: Units, now: number): string {
  const { state, position } = marker;
  if (state === 'signal-lost' && position)
    return t('Signal lost {time}', { time: formatDuration((now - position.ts) / SECOND_MS) });
  return state === 'lagging' ? describeLag(marker, units) : MARKER_LOOK[state].word();
}
