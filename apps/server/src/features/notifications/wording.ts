import type { ClubRole, Notification, ReportKind } from '@convoy/contract';
import { toWallClock } from '@convoy/core';
import type { KindAndFacts } from '../../tables/notice-kinds';
import { shorten } from './shorten';

// Together they leave room for the rest of a push within the push services' 4,096 bytes.
const MAX_TITLE_BYTES = 300;
const MAX_BODY_BYTES = 1000;

export interface Reader {
  timeZone: string;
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
      return { ...convoy, body: `@${actorHandle} invites you to drive.` };
    case 'convoy-scheduled':
      return { ...convoy, body: `${clubName} has scheduled this drive.`, path: `${club.path}?tab=drives` };
    case 'convoy-to-event':
      return { ...event, body: 'There is now a convoy to this event.' };
    case 'convoy-started':
      return { ...convoy, body: 'The convoy has started. Open it to share your location.' };
    case 'convoy-ended':
      return { ...convoy, body: 'The convoy has ended, and sharing has stopped.' };
    case 'convoy-called-off':
      return { ...convoy, body: 'The convoy was called off.' };
    case 'convoy-removed':
      return { title: facts.name, body: 'You were removed from this convoy.', path: '/drive' };
    case 'club-requested':
      return { ...club, body: describeRequests(subject), path: `${club.path}/admin?tab=requests` };
    case 'club-approved':
      return { ...club, body: 'Your request was approved.' };
    case 'club-role':
      return { ...club, body: describeRole(facts.role) };
    case 'club-declined':
      return { title: facts.name, body: 'Your request was declined.', path: '/clubs' };
    case 'club-removed':
      return { title: facts.name, body: 'You were removed from this club.', path: '/clubs' };
    case 'club-banned':
      return { title: facts.name, body: 'You were banned from this club.', path: '/clubs' };
    case 'club-deleted':
      return { title: facts.name, body: 'This club has been deleted.', path: '/clubs' };
    case 'event-announced':
      // It names no time, since only those who say yes hear of a change.
      return { ...event, body: `${clubName} has a new event. Are you going?` };
    case 'event-changed':
      return { ...event, body: describeChange(facts, formatStart(subject, reader)) };
    case 'event-reminder': {
      const start = formatStart(subject, reader);
      return { ...event, body: `Starts ${start}.` };
    }
    case 'event-cancelled':
      return {
        title: facts.name,
        body: 'This event is cancelled.',
        path: subject.mayOpenEvent ? event.path : '/events',
      };
    case 'event-closed':
      return { title: facts.name, body: 'This event is now for club members only.', path: '/events' };
    case 'content-removed':
      return {
        title: 'Removed by a moderator',
        body: describeRemoval(facts.target),
        path: facts.target === 'user' ? '/settings/profile' : '/terms',
      };
  }
}

function quoteMessage({ actorHandle, convoyName, clubName, messageText }: Subject): Omit<Words, 'path'> {
  const [groupName, text] = [convoyName || clubName, messageText || 'Photo'];
  return groupName
    ? { title: groupName, body: `@${actorHandle}: ${text}` }
    : { title: `@${actorHandle}`, body: text };
}

function describeRequests({ applicantHandles: [handle = '', ...others] }: Subject): string {
  const otherCount = others.length;
  return otherCount === 0 ? `@${handle} asks to join.` : `@${handle} and ${otherCount} more ask to join.`;
}

function describeRole(role: ClubRole): string {
  return {
    owner: 'You are now the owner.',
    admin: 'You are now an admin.',
    member: 'You are no longer an admin.',
  }[role];
}

function describeChange({ isRetimed, isMoved }: { isRetimed?: true; isMoved?: true }, start: string): string {
  if (isRetimed) return isMoved ? `Now starts ${start}, at a new place.` : `Now starts ${start}.`;
  return isMoved
    ? `The place has changed. It starts ${start}.`
    : `The details have changed. It starts ${start}.`;
}

function describeRemoval(target: ReportKind): string {
  return {
    user: 'Your profile’s handle and picture were cleared under the terms of use.',
    post: 'One of your posts was removed under the terms of use.',
    comment: 'One of your comments was removed under the terms of use.',
    message: 'One of your messages was removed under the terms of use.',
    car: 'A car in your garage was removed under the terms of use.',
    club: 'A club that you owned was removed under the terms of use.',
    event: 'An event that you organised was removed under the terms of use.',
    convoy: 'The name of a convoy that you lead was removed under the terms of use.',
  }[target];
}

/** The venue's time, as on the event's page, with its zone named unless the reader's clock shows the same. */
function formatStart({ event }: Subject, reader: Reader): string {
  if (!event) throw new Error('A notice that gives a start stands only while its event does');
  const { startsAt, timeZone } = event;
  const [there, here] = [toWallClock(+startsAt, timeZone), toWallClock(+startsAt, reader.timeZone)];
  return startsAt.toLocaleString('en-GB', {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: there.day === here.day && there.time === here.time ? undefined : 'shortGeneric',
  });
}
