import type { Conversation } from '@convoy/client';
import { useMutation } from '@tanstack/react-query';
import { type RefObject, useCallback, useEffect, useState } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';
import type { Unread } from './use-conversation';

/** The list measures rows only as it draws them, so a far one is reached in steps. */
const STEP_MS = 60;
/** The list is upside down, so this is near the top of the screen. */
const VIEW_POSITION = 0.9;

type Row = { id: string; seq?: number };

interface UnreadJump<Item> {
  /** Null once the first unread message has been on screen. */
  jump: { isBusy: boolean; onPress: () => void } | null;
  listProps: Partial<FlatListProps<Item>>;
}

export function useUnreadJump<Item extends Row>(
  conversation: Conversation,
  list: RefObject<FlatList<Item> | null>,
  rows: Item[],
  unread: Unread | undefined,
): UnreadJump<Item> {
  const [seqsInView, setSeqsInView] = useState<Row['seq'][]>([]);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Item>[] }) =>
      setSeqsInView(viewableItems.map(({ item }) => item.seq)),
    [],
  );
  const load = useMutation({ mutationFn: (afterSeq: number) => conversation.loadAllAfter(afterSeq) });
  const index = unread?.firstSeq === undefined ? -1 : rows.findIndex(({ seq }) => seq === unread.firstSeq);
  const [wasSeen, setSeen] = useState(false);
  if (!wasSeen && index >= 0 && seqsInView.includes(unread?.firstSeq)) setSeen(true);
  const isAbove = !wasSeen && (seqsInView.at(-1) ?? 0) > (unread?.firstSeq ?? 0);
  const { isSuccess: isSeeking, reset: stopSeeking } = load;
  useEffect(() => {
    if (!isSeeking) return;
    if (index < 0) return stopSeeking();
    const step = (): void =>
      list.current?.scrollToIndex({ index, viewPosition: VIEW_POSITION, animated: false });
    step();
    if (wasSeen) return stopSeeking();
    const timer = setInterval(step, STEP_MS);
    return () => clearInterval(timer);
  }, [isSeeking, wasSeen, index, list, stopSeeking]);

  return {
    jump:
      unread && isAbove
        ? { isBusy: load.isPending || isSeeking, onPress: () => load.mutate(unread.afterSeq) }
        : null,
    listProps: {
      onViewableItemsChanged,
      onScrollToIndexFailed: (failed) =>
        list.current?.scrollToOffset({ offset: failed.averageItemLength * failed.index, animated: false }),
    },
  };
}
