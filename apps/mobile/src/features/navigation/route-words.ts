import type { Route, RouteWarning, Units } from '@convoy/core';
import { formatDistance, formatDuration, t } from '@convoy/words';

export function describeRoute({ distanceM, durationS }: Route, units: Units): string {
  return `${formatDistance(distanceM, units)} · ${formatDuration(durationS)}`;
}

export function describeBends(bendsM: number, units: Units): string {
  return t('{distance} of bends', { distance: formatDistance(bendsM, units) });
}

export function describeWarning({ kind, distanceM }: RouteWarning, units: Units): string {
  const distance = formatDistance(distanceM, units);
  return {
    unpaved: t('{distance} unpaved', { distance }),
    ferry: t('{distance} by ferry', { distance }),
    toll: t('{distance} of toll road', { distance }),
    seasonal: t('{distance} of seasonal road', { distance }),
  }[kind];
}

/** What to know before choosing a route, or null. */
export function caveatOf({ kind, steps, warnings = [], isClosed }: Route, units: Units): string | null {
  if (kind === 'direct') return t('No road data here, so no turns');
  const drawnM = steps.reduce((totalM, step) => totalM + (step.isDrawn ? step.distanceM : 0), 0);
  const caveats = [
    isClosed && t('Takes a closed road'),
    drawnM >= 500 && t('{distance} of it has no road data', { distance: formatDistance(drawnM, units) }),
    ...warnings.map((warning) => describeWarning(warning, units)),
  ];
  return caveats.filter(Boolean).join(' · ') || null;
}
