import { t } from '@convoy/words';
import { z } from 'zod';
import { Person } from './account';
import {
  ById,
  Done,
  get,
  Id,
  optionalText,
  pageOf,
  PageQuery,
  post,
  put,
  remove,
  Timestamp,
  Toggle,
} from './common';
import { ALERT_KINDS, alertName } from './convoys';
import { Media } from './media';

export const THREAD_KINDS = ['direct', 'convoy', 'club'] as const;
export const MESSAGE_KINDS = ['text', 'alert', 'image'] as const;

const Seq = z
  .int()
  .min(0)
  .max(2 ** 31 - 1);

export const MAX_UNREAD_COUNTED = 100;
export const PREVIEW_CHARACTERS = 120;

export const MessageBody = optionalText(4000);
export const NewMessage = z.object({
  messageId: Id,
  body: MessageBody.default(''),
  mediaId: Id.nullish(),
  replyToSeq: Seq.min(1).nullish(),
});
export type NewMessage = z.output<typeof NewMessage>;

export const Message = z.object({
  id: Id,
  threadId: Id,
  /** Its place in the thread, given in the order of commit. */
  seq: z.int(),
  senderId: Id,
  sender: Person,
  kind: z.enum(MESSAGE_KINDS),
  body: z.string(),
  /** Of an alert, which each reader words for themselves. */
  alertKind: z.enum(ALERT_KINDS).nullable().default(null),
  imageUrl: z.string().nullable(),
  image: Media.nullable(),
  /** The message that it answers. Readers fetch that one themselves, so a quote never outlives a deletion or a block. */
  replyToSeq: z.int().nullable(),
  createdAt: z.iso.datetime(),
});
export type Message = z.output<typeof Message>;

/** What someone wrote, or an alert in the reader's language. */
export function textOf({ body, alertKind }: Pick<Message, 'body' | 'alertKind'>): string {
  return alertKind ? alertName(alertKind) : body;
}

/** A convoy's or a club's thread has that convoy's or club's id. */
export const Thread = z.object({
  id: Id,
  kind: z.enum(THREAD_KINDS),
  refId: Id.nullable(),
  title: z.string(),
  /** The other person of a direct thread. */
  peer: Person.nullable(),
  /** The newest message's first words, after its sender's name where that is not plain. */
  preview: z.string(),
  /** The newest that the viewer may see, with only the start of its body. */
  lastMessage: Message.pick({ seq: true, senderId: true, kind: true, body: true, alertKind: true })
    .extend({ senderHandle: z.string() })
    .nullable(),
  /** The viewer has read up to this message. */
  readSeq: z.int(),
  unreadCount: z.int(),
  isMuted: z.boolean(),
  canWrite: z.boolean(),
  /** Whether the viewer may delete other people's messages. */
  canModerate: z.boolean(),
  lastMessageAt: Timestamp,
});
export type Thread = z.output<typeof Thread>;

/** The threads that are not muted and hold something unread, each with the newest such message. */
export const UnreadThreads = z.object({ count: z.int(), newestSeqs: z.record(z.string(), z.int()) });
export type UnreadThreads = z.output<typeof UnreadThreads>;

/** Newest first. With `after`, those that follow it, oldest first. `nextCursor` continues in the same direction. */
export const MessageQuery = ById.extend({
  limit: PageQuery.shape.limit.default(50),
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, { error: () => t('That cursor did not come from this list') })
    .optional(),
  after: Seq.optional(),
});
export type MessageQuery = z.output<typeof MessageQuery>;

export const chatContract = {
  inbox: get('/threads').input(PageQuery).output(pageOf(Thread)),
  countUnread: get('/me/unread-threads').output(UnreadThreads),
  openDirect: post('/users/{id}/thread').input(ById).output(Thread),
  get: get('/threads/{id}').input(ById).output(Thread),
  messages: get('/threads/{id}/messages').input(MessageQuery).output(pageOf(Message)),
  send: post('/threads/{id}/messages').input(NewMessage.extend(ById.shape)).output(Message),
  deleteMessage: remove('/threads/{id}/messages/{messageId}')
    .input(ById.extend({ messageId: Id }))
    .output(Done),
  markRead: put('/threads/{id}/read')
    .input(ById.extend({ seq: Seq }))
    .output(Done),
  setMuted: put('/threads/{id}/mute').input(Toggle).output(Done),
};
