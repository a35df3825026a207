import type { Club, ClubMember, ClubStatus, MemberAction } from '@convoy/contract';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { byCursor, type Cursor, queries, shareScreen } from '@/data';
import { driver } from '@/driver';
import {
  attempt,
  Button,
  confirm,
  EmptyState,
  IconButton,
  layout,
  Menu,
  type MenuAction,
  PagedList,
  PersonRow,
  QueryView,
  Row,
  Screen,
  Section,
  TabStrip,
  toast,
} from '@/ui';
import { describeClub } from './ClubRow';
import { reloadClubs } from './ClubScreen';
import { CLUB_ROLE_WORDS, isStaff } from './ClubTabs';

/** Those that cannot be taken back ask first. */
const QUESTIONS: Partial<Record<MemberAction, (handle: string) => string>> = {
  transfer: (handle) => `Make @${handle} the owner? You become an admin.`,
  ban: (handle) => `Ban @${handle}? They cannot join again.`,
};

function MemberControls({ club, member }: { club: Club; member: ClubMember }): ReactNode {
  const { userId, role, status, person } = member;
  const manage = useMutation(queries.clubs.manage.mutationOptions({ onSettled: reloadClubs }));
  const act = (label: string, action: MemberAction, isDestructive = false): MenuAction => ({
    label,
    isDestructive,
    onPress: () => {
      const title = QUESTIONS[action]?.(person.handle);
      void Promise.resolve(!title || confirm({ title, action: label, isDestructive })).then(
        (isSure) => isSure && manage.mutate({ id: club.id, userId, action }),
      );
    },
  });
  if (status === 'banned') return <Button kind="secondary" {...act('Lift ban', 'unban')} />;
  const title = `@${person.handle}`;
  if (status === 'pending')
    return (
      <>
        <Button
          {...act('Approve', 'approve')}
          accessibleName={`Approve ${title}`}
          isBusy={manage.isPending}
        />
        <Menu title={title} actions={[act('Decline', 'decline'), act('Ban', 'ban', true)]} />
      </>
    );
  if (role === 'owner' || (role === 'admin' && club.role !== 'owner')) return null;
  return (
    <Menu
      title={title}
      actions={[
        role === 'member' ? act('Make admin', 'promote') : act('No longer admin', 'demote'),
        club.role === 'owner' && act('Transfer ownership', 'transfer'),
        act('Remove from club', 'remove', true),
        act('Ban', 'ban', true),
      ]}
    />
  );
}

function Admin({ club }: { club: Club }): ReactNode {
  const { id, name, inviteCode } = club;
  const [status, setStatus] = useState<ClubStatus>(club.pendingCount > 0 ? 'pending' : 'active');
  const members = useInfiniteQuery(
    queries.clubs.members.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ id, status, cursor }),
    }),
  );
  const askToDelete = async (): Promise<void> => {
    if (
      !(await confirm({
        title: `Delete ${name}?`,
        message: 'Its posts, events and chat are deleted for everyone.',
        action: 'Delete club',
        isDestructive: true,
      }))
    )
      return;
    await driver.api.clubs.delete({ id });
    router.dismissTo('/clubs');
    await reloadClubs();
  };
  const changeInvite = (): void =>
    attempt(
      driver.api.clubs
        .changeInvite({ id })
        .then(reloadClubs)
        .then(() => toast('The old link no longer lets anyone in.')),
    );
  const header = (
    <>
      <Section style={layout.padded} title={describeClub(club)}>
        <Row
          icon="link-variant"
          title="Share the invite link"
          subtitle="Whoever has it joins without a request."
          trailing={<IconButton icon="refresh" label="Make a new invite link" onPress={changeInvite} />}
          onPress={() => shareScreen(`Join ${name}:`, `/clubs/${id}?invite=${inviteCode}`)}
        />
        <Row icon="pencil-outline" title="Edit details" onPress={() => router.push(`/clubs/${id}/edit`)} />
        {club.role === 'owner' && (
          <Row
            icon="delete-outline"
            color="error"
            title="Delete the club"
            trailing={null}
            onPress={() => attempt(askToDelete())}
          />
        )}
      </Section>
      <TabStrip
        label="People"
        options={{ pending: `Requests · ${club.pendingCount}`, active: 'Members', banned: 'Banned' }}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return (
    <PagedList
      query={members}
      keyOf={({ userId }) => userId}
      extraData={club}
      ListHeaderComponent={header}
      empty={
        <EmptyState
          icon="account-check-outline"
          title={status === 'pending' ? 'No requests waiting' : 'Nobody is banned'}
        />
      }
      renderItem={({ item }) => (
        <PersonRow
          person={item.person}
          subtitle={CLUB_ROLE_WORDS[item.role]}
          trailing={<MemberControls club={club} member={item} />}
        />
      )}
    />
  );
}

export function ClubAdminScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const club = useQuery(queries.clubs.get.queryOptions({ input: { id } }));
  return (
    <Screen title="Club admin" body="list">
      <QueryView query={club}>
        {(data) =>
          isStaff(data) ? (
            <Admin club={data} />
          ) : (
            <EmptyState
              icon="lock-outline"
              title="Not allowed"
              message="This page is for the club’s owner and admins."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
