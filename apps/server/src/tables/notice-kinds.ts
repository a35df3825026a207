import type { ClubRole, NotificationTopic, ReportKind } from '@convoy/contract';

/** What ties a reader to a notice's subject. The notice goes when that ends; `access/notifications.ts` has each test. */
export type Tie =
  | 'thread'
  | 'invitation'
  | 'convoy'
  | 'sweep'
  | 'club drive'
  | 'event convoy'
  | 'club'
  | 'requests'
  | 'event'
  /** News that something is over, which has to outlast it. */
  | 'none';

export const NOTICE_KINDS = {
  message: { topic: 'messages', tie: 'thread' },
  'convoy-invited': { topic: 'convoyInvites', tie: 'invitation' },
  'convoy-scheduled': { topic: 'convoyInvites', tie: 'club drive' },
  'convoy-to-event': { topic: 'convoyInvites', tie: 'event convoy' },
  'convoy-started': { topic: 'convoyStatus', tie: 'convoy' },
  'convoy-ended': { topic: 'convoyStatus', tie: 'convoy' },
  'convoy-called-off': { topic: 'convoyStatus', tie: 'convoy' },
  'convoy-handed-over': { topic: 'convoyStatus', tie: 'convoy' },
  'convoy-sweep': { topic: 'convoyStatus', tie: 'sweep' },
  'convoy-admitted': { topic: 'convoyStatus', tie: 'convoy' },
  'convoy-turned-away': { topic: 'convoyStatus', tie: 'none' },
  'convoy-removed': { topic: 'convoyStatus', tie: 'none' },
  'club-requested': { topic: 'clubRequests', tie: 'requests' },
  'club-approved': { topic: 'clubRequests', tie: 'club' },
  'club-role': { topic: 'clubRequests', tie: 'club' },
  'club-declined': { topic: 'clubRequests', tie: 'none' },
  'club-removed': { topic: 'clubRequests', tie: 'none' },
  'club-banned': { topic: 'clubRequests', tie: 'none' },
  'club-deleted': { topic: 'clubRequests', tie: 'none' },
  'event-announced': { topic: 'eventChanges', tie: 'event' },
  'event-changed': { topic: 'eventChanges', tie: 'event' },
  'event-cancelled': { topic: 'eventChanges', tie: 'none' },
  'event-closed': { topic: 'eventChanges', tie: 'none' },
  'event-reminder': { topic: 'eventReminders', tie: 'event' },
  'post-deleted': { topic: 'moderation', tie: 'none' },
  'message-deleted': { topic: 'moderation', tie: 'none' },
  'content-removed': { topic: 'moderation', tie: 'none' },
} as const satisfies Record<string, { topic: NotificationTopic; tie: Tie }>;

export type NoticeKind = keyof typeof NOTICE_KINDS;

/** The subject's name as its reader last knew it, for a notice that outlasts their right to look. */
interface LastName {
  name: string;
}

/** Only what cannot be looked up when the notice is read. */
interface Facts {
  message: { seq: number };
  'convoy-turned-away': LastName;
  'convoy-removed': LastName;
  'club-role': { role: ClubRole };
  'club-declined': LastName;
  'club-removed': LastName;
  'club-banned': LastName;
  'club-deleted': LastName;
  /** Never false, so that they add up while unread. */
  'event-changed': { isRetimed?: true; isMoved?: true };
  'event-cancelled': LastName;
  'event-closed': LastName;
  /** The subject of these two is the club or thread, so that clearing out many is one entry. */
  'post-deleted': LastName;
  'message-deleted': LastName;
  'content-removed': { target: ReportKind };
}

export type KindAndFacts = {
  [Kind in NoticeKind]: Kind extends keyof Facts
    ? { kind: Kind; facts: Facts[Kind] }
    : { kind: Kind; facts?: never };
}[NoticeKind];

export type Notice = KindAndFacts & {
  /** The thread, convoy, club, event or content that its kind names first. */
  subjectId: string;
  /** Who caused it. They are not told, and it goes with their account. */
  actorId?: string;
};

export function kindsTiedBy(tie: Tie): NoticeKind[] {
  return (Object.keys(NOTICE_KINDS) as NoticeKind[]).filter((kind) => NOTICE_KINDS[kind].tie === tie);
}
