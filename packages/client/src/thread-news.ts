import {
  MAX_UNREAD_COUNTED,
  type Message,
  PREVIEW_CHARACTERS,
  type Thread,
  type UnreadThreads,
} from '@convoy/contract';

// Each gives what the server would now answer, and changes nothing when it is repeated.

export function threadWith(thread: Thread, message: Message, viewerId: string): Thread {
  const { seq, senderId, sender, kind, alertKind, createdAt } = message;
  if (seq <= (thread.lastMessage?.seq ?? 0)) return thread;
  const body = [...message.body].slice(0, PREVIEW_CHARACTERS).join('');
  const isUnread = senderId !== viewerId && seq > thread.readSeq;
  return {
    ...thread,
    lastMessage: { seq, senderId, senderHandle: sender.handle, kind, body, alertKind },
    lastMessageAt: createdAt,
    unreadCount: Math.min(MAX_UNREAD_COUNTED, thread.unreadCount + Number(isUnread)),
  };
}

export function threadReadTo(thread: Thread, seq: number): Thread {
  if (seq <= thread.readSeq) return thread;
  const laterCount = Math.max(0, (thread.lastMessage?.seq ?? 0) - seq);
  return { ...thread, readSeq: seq, unreadCount: Math.min(thread.unreadCount, laterCount) };
}

function counted(newestSeqs: UnreadThreads['newestSeqs']): UnreadThreads {
  return { count: Object.keys(newestSeqs).length, newestSeqs };
}

export function unreadWith({ newestSeqs }: UnreadThreads, { threadId, seq }: Message): UnreadThreads {
  return counted({ ...newestSeqs, [threadId]: Math.max(seq, newestSeqs[threadId] ?? 0) });
}

export function unreadAfterReading(unread: UnreadThreads, threadId: string, seq: number): UnreadThreads {
  const { [threadId]: newestSeq = 0, ...others } = unread.newestSeqs;
  return newestSeq > seq ? unread : counted(others);
}
