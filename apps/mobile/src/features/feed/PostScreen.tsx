import { NewComment } from '@convoy/contract';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { byCursor, type Cursor, queries, refresh, useUser } from '@/data';
import { driver } from '@/driver';
import { reportAction } from '@/features/safety/report';
import {
  ComposeBar,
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

export function PostScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const post = useQuery(queries.posts.get.queryOptions({ input: { id } }));
  const comments = useInfiniteQuery(
    queries.posts.comments.infiniteOptions({ ...byCursor, input: (cursor: Cursor) => ({ id, cursor }) }),
  );
  const reload = (): Promise<void> => refresh(queries.posts.key());
  const remove = useMutation(queries.posts.deleteComment.mutationOptions({ onSuccess: reload }));
  // Kept until the comment is in, so that sending it again cannot double it.
  const [commentId, setCommentId] = useState(driver.ports.randomUuid);
  const send = async (body: string): Promise<void> => {
    await driver.api.posts.comment({ id, commentId, body });
    setCommentId(driver.ports.randomUuid());
    await reload();
  };
  return (
    <Screen
      title="Post"
      body="list"
      footer={post.data && <ComposeBar label="Comment" schema={NewComment.shape.body} onSend={send} />}
    >
      <QueryView query={post}>
        {(data) => (
          <PagedList
            query={comments}
            keyOf={(comment) => comment.id}
            ListHeaderComponent={
              <>
                <PostCard post={data} isDetail />
                <Divider />
              </>
            }
            empty={
              <Text muted style={layout.padded}>
                No comments yet.
              </Text>
            }
            renderItem={({ item: { id: itemId, author, body, createdAt } }) => (
              <View>
                <PersonRow
                  person={author}
                  subtitle={formatAgo(createdAt)}
                  trailing={
                    <Menu
                      title={`Comment by @${author.handle}`}
                      actions={[
                        author.id !== user.id && reportAction('comment', itemId),
                        [author.id, data.authorId].includes(user.id) && {
                          label: 'Delete comment',
                          icon: 'delete-outline',
                          isDestructive: true,
                          onPress: () => remove.mutate({ id: itemId }),
                        },
                      ]}
                    />
                  }
                />
                <Text style={styles.body}>{body}</Text>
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
