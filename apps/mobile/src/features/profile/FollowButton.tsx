import type { ListedPerson } from '@convoy/contract';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { editItem, queries, refresh, useToggle } from '@/data';
import { driver } from '@/driver';
import { Button } from '@/ui';

async function setFollow(id: string, isOn: boolean): Promise<void> {
  await driver.api.people.setFollow({ id, isOn });
  editItem<ListedPerson>(queries.people.key(), id, (person) => ({ ...person, isFollowed: isOn }));
  // Lists of people are not fetched again, so that the row does not vanish under the thumb.
  void refresh(queries.people.get.key(), queries.posts.feed.key(), queries.drives.leaderboard.key());
}

export function FollowButton({
  person: { id, handle, isFollowed },
  style,
}: {
  person: ListedPerson;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const [isOn, toggle] = useToggle(`follow:${id}`, isFollowed, (next) => setFollow(id, next));
  return (
    <Button
      kind={isOn ? 'secondary' : 'primary'}
      label={isOn ? t('Unfollow') : t('Follow')}
      accessibleName={isOn ? t('Unfollow @{handle}', { handle }) : t('Follow @{handle}', { handle })}
      style={style}
      onPress={toggle}
    />
  );
}
