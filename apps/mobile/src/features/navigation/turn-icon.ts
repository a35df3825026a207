import type { Manoeuvre, RouteStep } from '@convoy/core';
import { describeManoeuvre, t } from '@convoy/words';
import type { IconName } from '@/ui';

const BY_MODIFIER: Record<NonNullable<RouteStep['modifier']>, IconName> = {
  uturn: 'arrow-u-down-left-bold',
  'sharp left': 'arrow-bottom-left-thick',
  left: 'arrow-left-top-bold',
  'slight left': 'arrow-top-left-thick',
  straight: 'arrow-up-thick',
  'slight right': 'arrow-top-right-thick',
  right: 'arrow-right-top-bold',
  'sharp right': 'arrow-bottom-right-thick',
};

export function turnIcon({ type, modifier, isLeftHand }: RouteStep): IconName {
  if (type === 'arrive') return 'flag-checkered';
  if (modifier === 'uturn' && isLeftHand) return 'arrow-u-down-right-bold';
  return type === 'merge' ? 'call-merge' : BY_MODIFIER[modifier ?? 'straight'];
}

/** The few words under the distance. */
export function turnWords(step: Manoeuvre): string {
  const { type, roundaboutExit } = step;
  const name = step.signpost ?? step.name;
  if (roundaboutExit && (type === 'roundabout' || type === 'rotary'))
    return name
      ? t('Exit {exit} · {road}', { exit: roundaboutExit, road: name })
      : t('Exit {exit}', { exit: roundaboutExit });
  if (step.isDrawn && type !== 'arrive') return t('Follow the line');
  return (type !== 'arrive' && name) || describeManoeuvre(step);
}
