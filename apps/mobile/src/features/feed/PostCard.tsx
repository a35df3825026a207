import type { Post } from '@convoy/contract';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { editItem, forget, queries, shareScreen, useToggle, useUser } from '@/data';
import { driver } from '@/driver';
import { Gallery } from '@/features/media/Gallery';
import { useOwnClubs } from '@/features/own-clubs/ClubPicker';
import { blockAction, reportAction } from '@/features/safety/report';
import {
  attempt,
  carName,
  confirm,
  formatAgo,
  goBack,
  Icon,
  Menu,
  PersonRow,
  SPACE,
  Tag,
  TARGET,
  Text,
  Touchable,
  useColors,
} from '@/ui';
import { DriveTrace } from './DriveTrace';

const CAPTION_LINES = 4;

interface Props {
  post: Post;
  /** Whole, on its own screen. */
  isDetail?: boolean;
  isInView?: boolean;
}

async function setReaction(id: string, isOn: boolean): Promise<void> {
  await driver.api.posts.setReaction({ id, isOn });
  editItem<Post>(queries.posts.key(), id, (post) => withReaction(post, isOn));
}

function withReaction(post: Post, hasReacted: boolean): Post {
  return {
    ...post,
    hasReacted,
    reactionCount: post.reactionCount + Number(hasReacted) - Number(post.hasReacted),
  };
}

export const PostCard = memo(function PostCard({ post, isDetail, isInView }: Props): ReactNode {
  const [colors, user] = [useColors(), useUser()];
  const { id, author, caption, car, clubId, clubName, commentCount } = post;
  const [hasReacted, toggleReaction] = useToggle(`reaction:${id}`, post.hasReacted, (isOn) =>
    setReaction(id, isOn),
  );
  const { reactionCount } = withReaction(post, hasReacted);
  const isClubAdmin = useOwnClubs()?.some((club) => club.id === clubId && club.role !== 'member');
  const isOwn = author.id === user.id;
  const open = (): void => void (isDetail || router.push(`/posts/${id}`));
  const askToDelete = async (): Promise<void> => {
    if (
      !(await confirm({
        title: t('Delete this post?'),
        message: t('Its photos and comments go too.'),
        action: t('Delete'),
        isDestructive: true,
      }))
    )
      return;
    await driver.api.posts.delete({ id });
    if (isDetail) goBack();
    forget(queries.posts.key(), id);
  };
  const menu = (
    <Menu
      title={t('Post by @{handle}', { handle: author.handle })}
      actions={[
        {
          label: t('Share link'),
          icon: 'share-variant',
          onPress: () => shareScreen(t('A post by @{handle}:', { handle: author.handle }), `/posts/${id}`),
        },
        !isOwn && reportAction('post', id),
        !isOwn && blockAction(author),
        (isOwn || isClubAdmin) && {
          label: t('Delete post'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => attempt(askToDelete()),
        },
      ]}
    />
  );
  return (
    <View testID="post" style={styles.card}>
      <PersonRow
        person={author}
        subtitle={[formatAgo(post.createdAt), clubName].filter(Boolean).join(' · ')}
        trailing={menu}
      />
      <Gallery
        media={post.media}
        alt={t('Photo by @{handle}', { handle: author.handle })}
        isInView={isInView}
      />
      {post.drive && <DriveTrace drive={post.drive} />}
      {caption === '' ? null : isDetail ? (
        <Text selectable style={styles.caption}>
          {caption}
        </Text>
      ) : (
        <Touchable role="link" onPress={open} style={styles.caption}>
          <Text numberOfLines={CAPTION_LINES}>{caption}</Text>
        </Touchable>
      )}
      <View style={styles.actions}>
        <Touchable
          aria-label={
            hasReacted
              ? t('Remove reaction, {reactionCount}', { reactionCount })
              : t('React, {reactionCount}', { reactionCount })
          }
          onPress={toggleReaction}
          style={styles.action}
        >
          <Icon
            name={hasReacted ? 'heart' : 'heart-outline'}
            color={hasReacted ? colors.primary : undefined}
          />
          <Text variant="labelLarge" color={hasReacted ? 'primary' : 'onSurfaceVariant'}>
            {reactionCount}
          </Text>
        </Touchable>
        <Touchable
          aria-label={t('{count, plural, one {# comment} other {# comments}}', { count: commentCount })}
          onPress={open}
          style={styles.action}
        >
          <Icon name="comment-outline" size={22} />
          <Text variant="labelLarge" muted>
            {commentCount}
          </Text>
        </Touchable>
        {car && (
          <Touchable onPress={() => router.push(`/cars/${car.id}`)} style={styles.tag}>
            <Tag icon="car-side" label={carName(car)} color="onSurface" />
          </Touchable>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
  caption: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  actions: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.xs, paddingRight: SPACE.l },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TARGET.parked,
    paddingHorizontal: SPACE.m,
  },
  tag: { flexShrink: 1, marginLeft: 'auto', justifyContent: 'center', minHeight: TARGET.parked },
});
