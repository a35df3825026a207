import type { Announcement, Turn, Units } from '@convoy/core';
import { describeManoeuvre, measureApproach, t } from '@convoy/words';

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

/** Not made from `speakDistance`, since German declines the unit after "in". */
function speakAhead(turn: Turn, units: Units): string {
  const { amount, unit } = measureApproach(turn.inM, units);
  const values = { amount, instruction: describeTurn(turn) };
  if (unit === 'ft') return t('In {amount, plural, one {# foot} other {# feet}}, {instruction}', values);
  if (unit === 'mi') return t('In {amount, plural, one {# mile} other {# miles}}, {instruction}', values);
  if (unit === 'km')
    return t('In {amount, plural, one {# kilometre} other {# kilometres}}, {instruction}', values);
  return t('In {amount, plural, one {# metre} other {# metres}}, {instruction}', values);
}

export function speakAnnouncement({ turn, isEarly, then }: Announcement, units: Units): string {
  if (isEarly) return speakAhead(turn, units);
  const instruction = describeTurn(turn);
  return then ? t('{instruction}, then {next}', { instruction, next: describeTurn(then) }) : instruction;
}
