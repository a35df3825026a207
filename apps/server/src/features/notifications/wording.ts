import type { ClubRole, Notification, ReportKind } from '@convoy/contract';
import { toWallClock } from '@convoy/core';
import { formatDate, t } from '@convoy/words';
import { readIn } from '../../runtime/readers';
import type { KindAndFacts } from '../../tables/notice-kinds';
import { hidePlaces } from './hide-places';
import { shorten } from './shorten';

// Together they leave room for the rest of a push within the push services' 4,096 bytes.
const MAX_TITLE_BYTES = 300;
const MAX_BODY_BYTES = 1000;

export interface Reader {
  timeZone: string;
  /** The account's, for a push. A list follows its request. */
  locale: string;
}

/** What a notice's subject, and whatever that belongs to, is like now. What it lacks is empty. */
export interface Subject {
  subjectId: string;
  actorHandle: string;
  clubId: string | null;
  clubName: string;
  convoyName: string;
  eventName: string;
  event: { id: string; startsAt: Date; timeZone: string } | null;
  mayOpenEvent: boolean;
  messageText: string;
  /** Newest first. */
  applicantHandles: string[];
}

type Words = Pick<Notification, 'title' | 'body' | 'path'>;

/** The one place where a notice becomes words and a screen to open, for the list and for every push. */
export function wordNotice(notice: KindAndFacts, subject: Subject, reader: Reader): Words {
  const { title, body, path } = wordsOf(notice, subject, reader);
  return { title: shorten(title, MAX_TITLE_BYTES), body: shorten(body, MAX_BODY_BYTES), path };
}

export function wordPush(notice: KindAndFacts, subject: Subject, reader: Reader): Words {
  return readIn(reader.locale, () => {
    const { title, body, path } = wordNotice(notice, subject, reader);
    return { title: hidePlaces(title), body: hidePlaces(body), path };
  });
}

function wordsOf({ kind, facts }: KindAndFacts, subject: Subject, reader: Reader): Words {
  const { subjectId, actorHandle, clubName, convoyName, eventName } = subject;
  // Not the join link, whose code may change before it is opened. A destination is never named: it may be coordinates.
  const convoy = { title: convoyName, path: `/convoys/${subjectId}` };
  const club = { title: clubName, path: `/clubs/${subject.clubId}` };
  const event = { title: eventName, path: `/events/${subject.event?.id}` };
  switch (kind) {
    case 'message':
      return { ...quoteMessage(subject), path: `/threads/${subjectId}` };
    case 'convoy-invited':
      return { ...convoy, body: t('@{handle} invites you to drive.', { handle: actorHandle }) };
    case 'convoy-scheduled':
      return {
        ...convoy,
        body: t('{club} has scheduled this drive.', { club: clubName }),
        path: `${club.path}?tab=drives`,
      };
    case 'convoy-to-event':
      return { ...event, body: t('There is now a convoy to this event.') };
    case 'convoy-started':
      return { ...convoy, body: t('The convoy has started. Open it to share your location.') };
    case 'convoy-ended':
      return { ...convoy, body: t('The convoy has ended, and sharing has stopped.') };
    case 'convoy-called-off':
      return { ...convoy, body: t('The convoy was called off.') };
    case 'convoy-handed-over':
      return { ...convoy, body: t('You now lead this convoy.') };
    case 'convoy-sweep':
      return { ...convoy, body: t('You are now this convoy’s sweep.') };
    case 'convoy-admitted':
      return { ...convoy, body: t('The leader has let you in. Open the convoy to share your location.') };
    case 'convoy-turned-away':
      return { title: facts.name, body: t('You were not let into this convoy.'), path: '/drive' };
    case 'convoy-removed':
      return { title: facts.name, body: t('You were removed from this convoy.'), path: '/drive' };
    case 'club-requested':
      return { ...club, body: describeRequests(subject), path: `${club.path}/admin?tab=requests` };
    case 'club-approved':
      return { ...club, body: t('Your request was approved.') };
    case 'club-role':
      return { ...club, body: describeRole(facts.role) };
    case 'club-declined':
      return { title: facts.name, body: t('Your request was declined.'), path: '/clubs' };
    case 'club-removed':
      return { title: facts.name, body: t('You were removed from this club.'), path: '/clubs' };
    case 'club-banned':
      return { title: facts.name, body: t('You were banned from this club.'), path: '/clubs' };
    case 'club-deleted':
      return { title: facts.name, body: t('This club has been deleted.'), path: '/clubs' };
    case 'event-announced':
      // It names no time, since only those who say yes hear of a change.
      return { ...event, body: t('{club} has a new event. Are you going?', { club: clubName }) };
    case 'event-changed':
      return { ...event, body: describeChange(facts, formatStart(subject, reader)) };
    case 'event-reminder': {
      const start = formatStart(subject, reader);
      return { ...event, body: t('Starts {start}.', { start }) };
    }
    case 'event-cancelled':
      return {
        title: facts.name,
        body: t('This event is cancelled.'),
        path: subject.mayOpenEvent ? event.path : '/events',
      };
    case 'event-closed':
      return { title: facts.name, body: t('This event is now for club members only.'), path: '/events' };
    case 'post-deleted':
      return {
        title: facts.name,
        body: t('One of your posts was deleted by an admin of this club.'),
        path: '/clubs',
      };
    case 'message-deleted':
      return {
        title: facts.name,
        body: t('One of your messages was deleted by someone who runs this chat.'),
        path: '/threads',
      };
    case 'content-removed':
      return {
        title: t('Removed by a moderator'),
        body: describeRemoval(facts.target),
        path: facts.target === 'user' ? '/settings/profile' : '/terms',
      };
  }
}

function quoteMessage({ actorHandle, convoyName, clubName, messageText }: Subject): Omit<Words, 'path'> {
  const [groupName, text] = [convoyName || clubName, messageText || t('Photo')];
  return groupName
    ? { title: groupName, body: t('@{handle}: {text}', { handle: actorHandle, text }) }
    : { title: `@${actorHandle}`, body: text };
}

function describeRequests({ applicantHandles: [handle = '', ...others] }: Subject): string {
  return t('{count, plural, =0 {@{handle} asks to join.} other {@{handle} and # more ask to join.}}', {
    handle,
    count: others.length,
  });
}

function describeRole(role: ClubRole): string {
  return {
    owner: t('You are now the owner.'),
    admin: t('You are now an admin.'),
    member: t('You are no longer an admin.'),
  }[role];
}

function describeChange({ isRetimed, isMoved }: { isRetimed?: true; isMoved?: true }, start: string): string {
  if (isRetimed)
    return isMoved
      ? t('Now starts {start}, at a new place.', { start })
      : t('Now starts {start}.', { start });
  return isMoved
    ? t('The place has changed. It starts {start}.', { start })
    : t('The details have changed. It starts {start}.', { start });
}

function describeRemoval(target: ReportKind): string {
  return {
    user: t('Your profile’s handle and picture were cleared under the terms of use.'),
    post: t('One of your posts was removed under the terms of use.'),
    comment: t('One of your comments was removed under the terms of use.'),
    message: t('One of your messages was removed under the terms of use.'),
    car: t('A car in your garage was removed under the terms of use.'),
    club: t('A club that you owned was removed under the terms of use.'),
    event: t('An event that you organised was removed under the terms of use.'),
    convoy: t('The name of a convoy that you lead was removed under the terms of use.'),
  }[target];
}

/** The venue's time, as on the event's page, with its zone named unless the reader's clock shows the same. */
function formatStart({ event }: Subject, reader: Reader): string {
  if (!event) throw new Error('A notice that gives a start stands only while its event does');
  const { startsAt, timeZone } = event;
  const [there, here] = [toWallClock(+startsAt, timeZone), toWallClock(+startsAt, reader.timeZone)];
  return formatDate(startsAt, {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: there.day === here.day && there.time === here.time ? undefined : 'shortGeneric',
  });
}
