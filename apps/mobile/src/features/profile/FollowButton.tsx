import type { ListedPerson } from '@convoy/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { queries, refresh } from '@/data';
import { Button } from '@/ui';

export function FollowButton({
  person,
  style,
}: {
  person: ListedPerson;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const follow = useMutation(
    queries.people.setFollow.mutationOptions({
      // Suggestions are left as they are, so that the row does not vanish under the thumb.
      onSuccess: () =>
        refresh(
          queries.people.get.key(),
          queries.people.following.key(),
          queries.posts.feed.key(),
          queries.drives.leaderboard.key(),
        ),
    }),
  );
  const isOn =
    follow.variables?.id === person.id && !follow.isError ? follow.variables.isOn : person.isFollowed;
  const label = isOn ? 'Unfollow' : 'Follow';
  return (
    <Button
      kind={isOn ? 'secondary' : 'primary'}
      label={label}
      accessibleName={`${label} @${person.handle}`}
      style={style}
      onPress={() => follow.mutate({ id: person.id, isOn: !isOn })}
    />
  );
}
