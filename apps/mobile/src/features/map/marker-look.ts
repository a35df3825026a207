import type { Marker } from '@convoy/client';
import { LAGGING_BEYOND_M, type MarkerState, SECOND_MS, type Units } from '@convoy/core';
import { formatDistance, formatDuration } from '@convoy/words';
import type { ColorRole, IconName } from '@/ui';

/** Each state has a shape and a word as well as a colour. */
export const MARKER_LOOK: Record<MarkerState, { word: string; icon: IconName; color: ColorRole }> = {
  driving: { word: 'Driving', icon: 'navigation', color: 'onSurface' },
  stopped: { word: 'Stopped', icon: 'square', color: 'onSurface' },
  lagging: { word: 'Lagging', icon: 'triangle', color: 'tertiary' },
  arrived: { word: 'Arrived', icon: 'flag-checkered', color: 'secondary' },
  'signal-lost': { word: 'Signal lost', icon: 'circle-outline', color: 'outline' },
  'not-sharing': { word: 'Not sharing', icon: 'eye-off-outline', color: 'outline' },
};

/** The state in words, with a lagging car's gap and a lost one's age. */
export function describeMarker(
  { state, behindM, behindS, position }: Marker,
  units: Units,
  now: number,
): string {
  const { word } = MARKER_LOOK[state];
  if (state === 'signal-lost' && position)
    return `${word} ${formatDuration((now - position.ts) / SECOND_MS)}`;
  if (state !== 'lagging') return word;
  return `${word} +${(behindM ?? 0) > LAGGING_BEYOND_M ? formatDistance(behindM ?? 0, units) : formatDuration(behindS ?? 0)}`;
}
