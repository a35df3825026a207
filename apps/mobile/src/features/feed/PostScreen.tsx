import { NewComment, type PostComment } from '@convoy/contract';
import { t } from '@convoy/words';
import type { FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  byCursor,
  type Cursor,
  itemsOf,
  queries,
  refresh,
  startingFromList,
  useFresh,
  useFreshPages,
  useUser,
} from '@/data';
import { driver } from '@/driver';
import { reportAction } from '@/features/safety/report';
import {
  attempt,
  ComposeBar,
  confirm,
  Divider,
  formatAgo,
  layout,
  Menu,
  PagedList,
  PersonRow,
  QueryView,
  Screen,
  SPACE,
  Text,
} from '@/ui';
import { PostCard } from './PostCard';

const COMMENTS_PER_PAGE = 100;

export function PostScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const isFocused = useIsFocused();
  const list = useRef<FlashListRef<PostComment>>(null);
  const post = useFresh(
    startingFromList(
      queries.posts.get.queryOptions({ input: { id } }),
      id,
      queries.posts.feed.key(),
      queries.posts.ofUser.key(),
      queries.posts.ofClub.key(),
    ),
  );
  const comments = useFreshPages(
    queries.posts.comments.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ id, cursor, limit: COMMENTS_PER_PAGE }),
    }),
  );
  const reload = (): Promise<void> => refresh(queries.posts.key());
  const remove = useMutation(queries.posts.deleteComment.mutationOptions({ onSuccess: reload }));
  const askToDelete = async (commentId: string): Promise<void> => {
    if (await confirm({ title: t('Delete this comment?'), action: t('Delete'), isDestructive: true }))
      remove.mutate({ id: commentId });
  };
  const [sentId, setSentId] = useState<string>();
  const sentIndex = itemsOf(comments.data).findIndex((comment) => comment.id === sentId);
  useEffect(() => {
    if (sentIndex >= 0)
      void list.current
        ?.scrollToIndex({ index: sentIndex, animated: false })
        .then(() => setSentId(undefined));
  }, [sentIndex]);
  const showComment = async (commentId: string): Promise<void> => {
    setSentId(commentId);
    await reload();
    // It is the newest, so it is on the last page.
    let loaded;
    do loaded = await comments.fetchNextPage({ cancelRefetch: false });
    while (loaded.hasNextPage && !loaded.isError);
  };
  const send = async (body: string, commentId: string): Promise<void> => {
    await driver.api.posts.comment({ id, commentId, body });
    attempt(showComment(commentId));
  };
  return (
    <Screen
      title={t('Post|noun')}
      body="list"
      footer={
        post.data && (
          <ComposeBar label={t('Comment|noun')} draftKey={id} schema={NewComment.shape.body} onSend={send} />
        )
      }
    >
      <QueryView query={post}>
        {(data) => (
          <PagedList
            ref={list}
            query={comments}
            keyOf={(comment) => comment.id}
            ListHeaderComponent={
              <>
                <PostCard post={data} isDetail isInView={isFocused} />
                <Divider />
              </>
            }
            empty={
              <Text muted style={layout.padded}>
                {t('No comments yet.')}
              </Text>
            }
            renderItem={({ item: { id: itemId, author, body, createdAt } }) => (
              <View>
                <PersonRow
                  person={author}
                  subtitle={formatAgo(createdAt)}
                  trailing={
                    <Menu
                      title={t('Comment by @{handle}', { handle: author.handle })}
                      actions={[
                        author.id !== user.id && reportAction('comment', itemId),
                        [author.id, data.authorId].includes(user.id) && {
                          label: t('Delete comment'),
                          icon: 'delete-outline',
                          isDestructive: true,
                          onPress: () => void askToDelete(itemId),
                        },
                      ]}
                    />
                  }
                />
                <Text selectable style={styles.body}>
                  {body}
                </Text>
              </View>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingLeft: 68, paddingRight: SPACE.l, paddingBottom: SPACE.s },
});
