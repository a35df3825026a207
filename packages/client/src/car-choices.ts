import { type Convoy, type NamedPoint, type StopKind, stopName } from '@convoy/contract';
import { t } from '@convoy/words';
import type { Driver } from './driver';

export interface CarChoice {
  label: string;
  detail: string;
  isDestructive?: boolean;
  choose: () => Promise<unknown> | void;
}

export interface CarQuestion {
  title: string;
  choices: CarChoice[];
}

function addOwnStop({ guidance, announcer }: Driver, place: NamedPoint): void {
  guidance.addStop(place);
  announcer.say(t('{place} is your next stop.', { place: place.name }));
}

/** A leader's stop becomes everyone's. Someone with no route of their own can only suggest it. */
export async function stopAt(
  driver: Driver,
  convoy: Convoy | null,
  place: NamedPoint,
  kind: StopKind,
): Promise<void> {
  if (convoy && (convoy.role === 'leader' || !driver.guidance.state.getState().course))
    await driver.convoy.sendAlert(convoy.id, kind, place);
  else addOwnStop(driver, place);
}

/** What a place can mean to someone who is already going somewhere. The choice that loses nothing comes first. */
export function choicesAt(driver: Driver, convoy: Convoy | null, place: NamedPoint): CarChoice[] {
  const { course, nextStop } = driver.guidance.state.getState();
  const newCourse = { destination: place, plan: null };
  const ownStop: CarChoice = {
    label: t('Stop there on the way'),
    detail: nextStop?.isUnplanned
      ? t('Instead of {place}, for you alone', { place: stopName(nextStop.name) })
      : convoy
        ? t('Only your route changes')
        : t('Your route goes on from there'),
    choose: () => addOwnStop(driver, place),
  };
  if (!convoy)
    return [
      ownStop,
      {
        label: t('Replace the route'),
        detail: t('Its destination and stops are dropped'),
        isDestructive: true,
        choose: () => driver.drive.startSolo(newCourse),
      },
    ];
  const regroup = (): Promise<void> => driver.convoy.sendAlert(convoy.id, 'regroup', place);
  if (convoy.role !== 'leader') {
    const suggestion = {
      label: t('Suggest a regroup there'),
      detail: t('Everyone hears where'),
      choose: regroup,
    };
    return course ? [ownStop, suggestion] : [suggestion];
  }
  return [
    { label: t('Regroup there'), detail: t('It becomes everyone’s next stop'), choose: regroup },
    {
      label: t('Replace everyone’s route'),
      detail: t('{place} and all stops are dropped', { place: convoy.destName }),
      isDestructive: true,
      choose: () => driver.convoy.changeCourse(convoy.id, newCourse),
    },
  ];
}

/** The way out of the next stop, if it has one. */
export function stopChoices(driver: Driver, convoy: Convoy | null): CarChoice[] {
  const { nextStop } = driver.guidance.state.getState();
  if (convoy?.role === 'leader' && convoy.calledStop) {
    const { id, name } = convoy.calledStop;
    return [
      {
        label: t('Cancel stop'),
        detail: stopName(name),
        choose: () => driver.convoy.cancelStop(convoy.id, id),
      },
    ];
  }
  return nextStop?.isSkippable
    ? [
        {
          label: t('Skip the next stop'),
          detail: stopName(nextStop.name),
          choose: () => driver.guidance.skipStop(),
        },
      ]
    : [];
}

/** Letting in whoever has waited longest, and voice. */
export function convoyChoices(driver: Driver, convoy: Convoy): CarChoice[] {
  const { voice, session } = driver;
  const { status, isMuted, isMusicMode } = voice.state.getState();
  const waiting = convoy.role === 'leader' && convoy.members.find((member) => member.status === 'waiting');
  const choices: CarChoice[] = [];
  if (waiting)
    choices.push({
      label: t('Let @{handle} in', { handle: waiting.person.handle }),
      detail: t('They will see every car'),
      choose: () => driver.convoy.admit(convoy.id, waiting.userId),
    });
  if (!isMuted && !isMusicMode)
    choices.push({
      label: t('Mute'),
      detail: t('Your microphone is on'),
      choose: () => voice.setMuted(true),
    });
  if (status !== 'off' && session.user?.isPremium)
    choices.push({
      label: isMusicMode ? t('Leave music mode') : t('Music mode'),
      detail: isMusicMode ? t('Hear the convoy again') : t('Turns and alerts still speak'),
      choose: () => voice.setMusicMode(!isMusicMode),
    });
  return choices;
}
