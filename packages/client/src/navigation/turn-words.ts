import type { Announcement, Turn, Units } from '@convoy/core';
import { describeManoeuvre, measureApproach, t } from '@convoy/words';

/** Only for use after "in", whose case the German takes. */
export function speakDistance(lengthM: number, units: Units): string {
  const { amount, unit } = measureApproach(lengthM, units);
  if (unit === 'ft') return t('{amount, plural, one {# foot} other {# feet}}', { amount });
  if (unit === 'mi') return t('{amount, plural, one {# mile} other {# miles}}', { amount });
  if (unit === 'km') return t('{amount, plural, one {# kilometre} other {# kilometres}}', { amount });
  return t('{amount, plural, one {# metre} other {# metres}}', { amount });
}

export function describeTurn({ step, roundabout }: Turn): string {
  return describeManoeuvre(step, { isInside: roundabout?.isInside });
}

export function speakAnnouncement({ turn, isEarly, then }: Announcement, units: Units): string {
  const instruction = describeTurn(turn);
  if (isEarly)
    return t('In {distance}, {instruction}', { distance: speakDistance(turn.inM, units), instruction });
  return then ? t('{instruction}, then {next}', { instruction, next: describeTurn(then) }) : instruction;
}
