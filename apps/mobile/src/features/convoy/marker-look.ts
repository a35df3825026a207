import type { MarkerState } from '@convoy/core';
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
