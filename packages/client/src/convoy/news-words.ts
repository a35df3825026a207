import { alertName, type Person, stopName } from '@convoy/contract';
import type { Units } from '@convoy/core';
import { formatList, t } from '@convoy/words';
import { speakDistance } from '../navigation/turn-words';
import type { HazardKind, News } from './news';

/** An alert that is older than this when it arrives says so. */
const PROMPT_WITHIN_S = 15;

export interface Wording {
  text: string;
  speech: string;
}

const nameOf = ({ handle }: Person): string => `@${handle}`;

/** Two names are the most that a driver takes in. */
function namesOf(people: Person[]): string {
  const [name = '', ...more] = people.map(nameOf);
  return more.length > 1
    ? t('{name} and {count} more', { name, count: more.length })
    : formatList([name, ...more]);
}

function describeAlert({ alertKind, sender, stop, ageS }: News & { kind: 'alert' }): Wording {
  const placed = (place: string): string =>
    alertKind === 'fuel' ? t('Fuel stop at {place}', { place }) : t('Regroup at {place}', { place });
  const values = { alert: stop ? placed(stopName(stop.name)) : alertName(alertKind), name: nameOf(sender) };
  const seconds = Math.round(ageS / 10) * 10;
  return {
    text: `${values.alert} · ${values.name}`,
    speech:
      ageS > PROMPT_WITHIN_S
        ? t('{alert}, from {name}, {seconds} seconds ago', { ...values, seconds })
        : t('{alert}, from {name}', values),
  };
}

function describeHazard(kind: HazardKind, distance: string): string {
  if (kind === 'breakdown') return t('Broken-down car in {distance}', { distance });
  return kind === 'police'
    ? t('Police in {distance}', { distance })
    : t('Hazard in {distance}', { distance });
}

function describeSplit({ ahead, behindCount, gapS, isListenerBehind }: News & { kind: 'split' }): string {
  const size = { count: behindCount, minutes: Math.round(gapS / 60) };
  const split = ahead
    ? t(
        'Split behind {name}: {count, plural, one {# car} other {# cars}}, {minutes, plural, one {# minute} other {# minutes}} back.',
        { ...size, name: nameOf(ahead) },
      )
    : t(
        'Split behind you: {count, plural, one {# car} other {# cars}}, {minutes, plural, one {# minute} other {# minutes}} back.',
        size,
      );
  return isListenerBehind ? split : `${split} ${t('Wait at the next stop.')}`;
}

function sentenceOf(news: Exclude<News, { kind: 'alert' }>, units: Units): string {
  const people = 'people' in news ? news.people : [];
  const who = { names: namesOf(people), count: people.length };
  switch (news.kind) {
    case 'sent-late':
      return t('“{alert}” waited too long for a signal. Send it again if it still applies.', {
        alert: alertName(news.alertKind),
      });
    case 'hazard-near':
      return describeHazard(news.hazardKind, speakDistance(news.inM, units));
    case 'stop-called':
      return news.stopKind === 'fuel'
        ? t('Fuel stop at {place}', { place: stopName(news.name) })
        : t('Regroup at {place}', { place: stopName(news.name) });
    case 'stop-moved':
      return news.stopKind === 'fuel'
        ? t('The fuel stop has moved to {place}.', { place: stopName(news.name) })
        : t('The regroup has moved to {place}.', { place: stopName(news.name) });
    case 'stop-off':
      return t('The convoy is no longer stopping at {place}.', { place: stopName(news.name) });
    case 'all-here':
      return news.unheard.length > 0
        ? t('Every car has been here. Nothing since from {names}.', { names: namesOf(news.unheard) })
        : t('{count, plural, =2 {Both cars are here.} other {All # cars are here.}}', { count: news.count });
    case 'split':
      return describeSplit(news);
    case 'regrouped':
      return news.apart.length > 0
        ? t('The split has closed, not counting {names}.', { names: namesOf(news.apart) })
        : t('The split has closed.');
    case 'off-route':
      return t(
        '{count, plural, one {{names} has left the route.} other {{names} have left the route.}}',
        who,
      );
    case 'stopped':
      return t('{count, plural, one {{names} has stopped.} other {{names} have stopped.}}', who);
    case 'silent':
      return t('Nothing heard from {names} for over a minute.', who);
    case 'back':
      return t(
        '{count, plural, one {{names} is back with the convoy.} other {{names} are back with the convoy.}}',
        who,
      );
    case 'left':
      return t(
        '{count, plural, one {{names} has left the convoy.} other {{names} have left the convoy.}}',
        who,
      );
    case 'new-leader':
      return t('{name} now leads the convoy.', { name: nameOf(news.person) });
    case 'request':
      return t('{name} asks to join.', { name: nameOf(news.person) });
    case 'you-lead':
      return t('You now lead the convoy.');
    case 'you-sweep':
      return t('You are the sweep, and drive last.');
    case 'new-route':
      return t('New route, to {place}.', { place: news.destName });
  }
}

/** It states what happened and where to wait, and never tells anyone to hurry. */
export function describeNews(news: News, units: Units): Wording {
  if (news.kind === 'alert') return describeAlert(news);
  const text = sentenceOf(news, units);
  return { text, speech: text };
}
