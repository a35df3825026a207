import { type Convoy, isAboard, type Person } from '@convoy/contract';
import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { queries, useUser } from '@/data';
import { driver } from '@/driver';
import { Badge, WatchLinkControls } from '@/features/drive/Badge';
import { attempt, Button, goBack, IconButton, listHandles, Sheet, SPACE, TARGET, Text } from '@/ui';
import { askToEnd } from './actions';
import { LeaveSheet } from './LeaveSheet';

function AudienceList({ convoy, members }: { convoy: Convoy; members: Person[] }): ReactNode {
  const { data, isError } = useQuery(
    queries.convoys.audience.queryOptions({ input: { id: convoy.id }, meta: { isSaved: false } }),
  );
  const watchers = data?.watchers ?? [];
  return (
    <>
      <Text>
        {members.length > 0
          ? t('In the convoy: {people}.', { people: listHandles(members) })
          : t('Nobody else is in the convoy yet.')}
      </Text>
      {watchers.length > 0 && (
        <Text>
          {t('In {club}: {people}.', { club: convoy.clubName ?? '', people: listHandles(watchers) })}
        </Text>
      )}
      {isError && convoy.clubName && (
        <Text>
          {t('Couldn’t check whether anyone else in {club} can see you.', { club: convoy.clubName })}
        </Text>
      )}
      <WatchLinkControls convoyId={convoy.id} />
    </>
  );
}

/** Who can see this driver, by name, with Pause and Leave. */
export function SharingBadge({ convoy, isBrief }: { convoy: Convoy; isBrief?: boolean }): ReactNode {
  const user = useUser();
  const [isOpen, setOpen] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const { convoyId, status, access, membership } = useStore(driver.drive.state);
  const hasLink = useStore(driver.watchLink.state, ({ link, isRevoking }) => link !== null || isRevoking);
  const members = convoy.members
    .filter((member) => isAboard(member.status) && member.userId !== user.id && !member.isBlocked)
    .map(({ person }) => person);
  const isSharing = convoyId === convoy.id && status === 'sharing';
  const isPaused = convoyId === convoy.id && status === 'paused';
  const audience = [
    members[0]
      ? `@${members[0].handle}${members.length > 1 ? ` +${members.length - 1}` : ''}`
      : t('no member yet'),
    convoy.watcherCount > 0 && t('{watcherCount} in the club', { watcherCount: convoy.watcherCount }),
    hasLink && t('your watch link'),
  ]
    .filter(Boolean)
    .join(', ');
  const seenBy =
    access === 'foreground' && !isBrief
      ? t('Seen by {audience}, while the app is open', { audience })
      : t('Seen by {audience}', { audience });
  const hasSetOff = convoyId === convoy.id && status === 'set-off';
  const describeNotSharing = (): string => {
    if (convoyId === convoy.id && membership?.mayBeSeen)
      return isPaused ? t('Paused. This phone has stopped sending.') : t('This phone has stopped sending.');
    if (convoy.members.some(({ userId, isVisible }) => userId === user.id && isVisible))
      return convoy.drive === 'other-device'
        ? t('Seen from your other device.')
        : t('This phone has stopped sending.');
    return isPaused
      ? t('Paused. Nobody sees you.')
      : hasSetOff
        ? t('Nobody sees you yet.')
        : t('Nobody sees you.');
  };
  const leave = (): void => setLeaving(true);
  return (
    <Badge
      isSeen={isSharing}
      isCrowded={convoy.role === 'leader' && !isBrief}
      words={isSharing ? seenBy : describeNotSharing()}
      onPress={isSharing ? () => setOpen(true) : undefined}
    >
      {(isSharing || isPaused || hasSetOff) && (
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? t('Resume') : t('Pause')}
          onPress={() => attempt(driver.convoy.setPaused(convoy.id, !isPaused))}
        />
      )}
      <Button
        kind="quiet"
        label={convoy.role === 'watcher' ? t('Close') : t('Leave|short')}
        style={styles.action}
        onPress={convoy.role === 'watcher' ? goBack : leave}
      />
      {convoy.role === 'leader' && !isBrief && (
        <Button
          kind="quiet"
          label={t('End|short verb')}
          style={styles.action}
          onPress={() => attempt(askToEnd(convoy))}
        />
      )}
      <Sheet title={t('Who can see you')} isOpen={isOpen} onClose={() => setOpen(false)}>
        <AudienceList {...{ convoy, members }} />
      </Sheet>
      {isLeaving && <LeaveSheet convoy={convoy} onClose={() => setLeaving(false)} />}
    </Badge>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACE.xs, minWidth: TARGET.parked },
});
