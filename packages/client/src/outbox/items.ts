import { type Drive, MEDIA_KINDS, type Message, type Post } from '@convoy/contract';
import { MINUTE_MS } from '@convoy/core';
import { z } from 'zod';
import type { Api } from '../api';
import { isApiError } from '../errors';
import type { KeyValueStorage } from '../ports';
import { StoredPost } from '../storage/api-copies';
import { FixChunks } from '../storage/fix-chunks';

/** A picked photo or clip, by the name that it is kept under. It gains `mediaId` once uploaded. */
export const KeptFile = z.object({
  name: z.string(),
  kind: z.enum(MEDIA_KINDS),
  width: z.number(),
  height: z.number(),
  mediaId: z.string().optional(),
});
export type KeptFile = z.output<typeof KeptFile>;

const Base = z.object({
  id: z.string(),
  files: z.array(KeptFile),
  /** Why the server refused it for good. It is then a draft, and holds nothing else up. */
  refusal: z.string().optional(),
});

export const OutboxItem = z.discriminatedUnion('kind', [
  Base.extend({ kind: z.literal('drive'), convoyId: z.string().nullable(), distanceM: z.number() }),
  Base.extend({ kind: z.literal('post'), post: StoredPost }),
  Base.extend({
    kind: z.literal('message'),
    threadId: z.string(),
    /** So that it can be named once its thread is out of reach. */
    threadTitle: z.string().optional(),
    body: z.string(),
    replyToSeq: z.number().optional(),
  }),
  Base.extend({ kind: z.literal('revoke-watch-link') }),
  /** Deletes a discarded item from the server, in case it arrived and only the reply was lost. */
  Base.extend({
    kind: z.literal('withdrawal'),
    of: z.enum(['drive', 'post', 'message']),
    itemId: z.string(),
    lane: z.string(),
  }),
]);
export type OutboxItem = z.output<typeof OutboxItem>;

/** Items of one lane go in order. A long upload in one never holds up another. */
export function laneOf(item: OutboxItem): string {
  if (item.kind === 'withdrawal') return item.lane;
  return item.kind === 'message' ? item.threadId : item.kind;
}

type Withdrawal = Extract<OutboxItem, { kind: 'withdrawal' }>;

/** It shares the item's lane, so it follows any request that is still on its way. */
export function withdrawalOf(item: OutboxItem): Withdrawal[] {
  if (item.kind === 'withdrawal' || item.kind === 'revoke-watch-link') return [];
  return [
    {
      id: `withdraw:${item.id}`,
      kind: 'withdrawal',
      of: item.kind,
      itemId: item.id,
      lane: laneOf(item),
      files: [],
    },
  ];
}

async function withdraw(api: Api, { of, itemId: id, lane }: Withdrawal): Promise<void> {
  try {
    if (of === 'message') await api.chat.deleteMessage({ id: lane, messageId: id });
    else await (of === 'post' ? api.posts : api.drives).delete({ id });
  } catch (error) {
    // Most never arrived, so there is nothing of this account's to delete.
    if (!isApiError(error) || ![403, 404].includes(error.status)) throw error;
  }
}

export type Delivery =
  | { kind: 'drive'; id: string; drive: Drive | null }
  | { kind: 'post'; post: Post }
  | { kind: 'message'; message: Message }
  | Withdrawal;

const DRIVE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Every call carries the item's id, so sending it again counts once. */
export async function deliver(
  api: Api,
  item: OutboxItem,
  storage: KeyValueStorage,
): Promise<Delivery | null> {
  const { id } = item;
  const mediaIds = item.files.flatMap(({ mediaId }) => mediaId ?? []);
  switch (item.kind) {
    case 'drive': {
      const fixes = await new FixChunks(storage, id).read();
      return {
        kind: 'drive',
        id,
        ...(await api.drives.upload(
          { id, convoyId: item.convoyId, fixes },
          { context: { timeoutMs: DRIVE_TIMEOUT_MS } },
        )),
      };
    }
    case 'post':
      return { kind: 'post', post: await api.posts.create({ ...item.post, id, mediaIds }) };
    case 'message':
      return {
        kind: 'message',
        message: await api.chat.send({
          id: item.threadId,
          messageId: id,
          body: item.body,
          mediaId: mediaIds[0],
          replyToSeq: item.replyToSeq,
        }),
      };
    case 'withdrawal':
      await withdraw(api, item);
      return item;
    case 'revoke-watch-link':
      await api.watch.revoke({ id });
      return null;
  }
}
