import { z } from 'zod';
import { Message } from './chat';
import { Id } from './common';
import { ConvoyChanges } from './convoy-changes';
import { Alert, Convoy, NewAlert } from './convoys';
import { NotificationTopic } from './notifications';

export const LIVE_PATH = '/api/v1/live';
export const HEARTBEAT_MS = 15_000;
export const MAX_CLIENT_FRAME_BYTES = 4096;
export const MAX_CHANNELS_PER_SOCKET = 8;

export const CLOSE_CODES = {
  goingAway: 1001,
  badFrame: 4400,
  unauthenticated: 4401,
  tooMany: 4429,
  serverError: 4500,
} as const;

export function convoyChannel(convoyId: string): string {
  return `convoy:${convoyId}`;
}

const channel = z.string().max(100);

export const ClientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(200) }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('subscribe'), channel }),
  z.object({ type: z.literal('unsubscribe'), channel }),
  /** The quick way to send an alert. It gets no answer, so the same alert also goes by HTTP, and counts once. */
  z.object({ type: z.literal('alert'), channel, alert: NewAlert, sentAt: z.number().optional() }),
  z.object({ type: z.literal('heard'), channel, alertId: Id }),
]);
export type ClientFrame = z.output<typeof ClientFrame>;

/** What the server tells every connected device of one account. A feature adds its own here. */
export const UserEvent = z.discriminatedUnion('type', [
  /** `isNews` is false for the account's own message, one that it has read, and one in a thread that it muted. */
  z.object({ type: z.literal('message'), message: Message, isNews: z.boolean() }),
  z.object({ type: z.literal('thread-read'), threadId: Id, seq: z.int() }),
  z.object({ type: z.literal('message-deleted'), threadId: Id, seq: z.int() }),
  /** `topic` is that of a new notice. */
  z.object({
    type: z.literal('notifications-changed'),
    unreadCount: z.int(),
    topic: NotificationTopic.optional(),
  }),
  /** The account's place in a club, or the club's requests or drives, have changed. */
  z.object({ type: z.literal('club-changed'), clubId: Id }),
  z.object({ type: z.literal('account-changed') }),
  /** The account's lists of convoys and invites are out of date. */
  z.object({ type: z.literal('convoys-changed'), convoyId: Id }),
]);
export type UserEvent = z.output<typeof UserEvent>;

/** `ended` is for someone who was never let in. */
export const CLOSED_REASONS = ['left', 'removed', 'ended', 'not-allowed', 'too-many'] as const;
export type ClosedReason = (typeof CLOSED_REASONS)[number];

export const ServerFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('welcome'), serverTime: z.number() }),
  z.object({ type: z.literal('ping'), serverTime: z.number() }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('closed'), channel, reason: z.enum(CLOSED_REASONS) }),
  /** Slots open whenever the server's clock, modulo 3 s, equals `slotPhaseMs`. */
  z.object({ type: z.literal('state'), channel, convoy: Convoy, slotPhaseMs: z.number() }),
  z.object({ type: z.literal('state-changed'), channel, changes: ConvoyChanges }),
  z.object({ type: z.literal('presence'), channel, userIds: z.array(Id) }),
  z.object({ type: z.literal('presence-changed'), channel, came: z.array(Id), went: z.array(Id) }),
  z.object({ type: z.literal('alert'), channel, alert: Alert }),
  /** To an alert's sender, as each member's phone plays it. */
  z.object({ type: z.literal('heard'), channel, alertId: Id, userId: Id }),
  /** A position was refused because another of the account's devices holds a drive. */
  z.object({ type: z.literal('drive-held'), channel }),
  UserEvent,
]);
export type ServerFrame = z.output<typeof ServerFrame>;
export type ServerFrameOf<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>;
