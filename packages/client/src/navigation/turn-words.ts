import { type Announcement, measureApproach, type Turn, type Units } from '@convoy/core';
import { t } from '@convoy/words';

export function speakDistance(lengthM: number, units: Units): string {
  const { value, unit } = measureApproach(lengthM, units);
  const amount = { amount: Number(value) };
  if (unit === 'ft') return t('{amount, plural, one {# foot} other {# feet}}', amount);
  if (unit === 'mi') return t('{amount, plural, one {# mile} other {# miles}}', amount);
  if (unit === 'km') return t('{amount, plural, one {# kilometre} other {# kilometres}}', amount);
  return t('{amount, plural, one {# metre} other {# metres}}', amount);
}

/** What to do at a turn: the router's own words, or inside a roundabout, which exit to take. */
export function describeTurn({ step, roundabout }: Turn): string {
  const { instruction, roundaboutExit: exit, name: road } = step;
  if (!roundabout?.isInside || !exit) return instruction;
  return road ? t('Take exit {exit} onto {road}.', { exit, road }) : t('Take exit {exit}.', { exit });
}

/** A road's name and number are written with a slash between them, which a voice would read out. */
const asSpoken = (turn: Turn): string => describeTurn(turn).replace(/\.$/, '').replace(/\//g, ', ');

export function speakAnnouncement({ turn, isEarly, then }: Announcement, units: Units): string {
  const instruction = asSpoken(turn);
  if (isEarly)
    return t('In {distance}, {instruction}', { distance: speakDistance(turn.inM, units), instruction });
  return then ? t('{instruction}, then {next}', { instruction, next: asSpoken(then) }) : instruction;
}
