import {
  type Club,
  type ClubMember,
  type ClubStatus,
  isClubStaff,
  type MemberAction,
} from '@convoy/contract';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { queries, useFresh } from '@/data';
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
  QueryView,
  Row,
  Screen,
  Section,
  TabStrip,
  toast,
} from '@/ui';
import { reloadClubs, shareInvite } from './actions';
import { describeClub } from './ClubRow';
import { MemberList } from './MemberList';

/** Those that cannot be taken back ask first. */
const QUESTIONS: Partial<Record<MemberAction, (name: string) => { title: string; message: string }>> = {
  transfer: (name) => ({ title: `Make ${name} the owner?`, message: 'You become an admin.' }),
  remove: (name) => ({
    title: `Remove ${name}?`,
    message:
      'They are also removed from the club’s convoys, and can join the club or ask again. The invite link changes, and so do a private club’s convoy codes.',
  }),
  ban: (name) => ({
    title: `Ban ${name}?`,
    message: 'They are removed from the club and its convoys, and cannot come back until the ban is lifted.',
  }),
};

function MemberControls({ club, member }: { club: Club; member: ClubMember }): ReactNode {
  const { userId, role, status, person } = member;
  const manage = useMutation(queries.clubs.manage.mutationOptions({ onSettled: reloadClubs }));
  const act = (label: string, action: MemberAction, isDestructive = false): MenuAction => ({
    label,
    isDestructive,
    onPress: () => {
      const question = QUESTIONS[action]?.(`@${person.handle}`);
      void Promise.resolve(!question || confirm({ ...question, action: label, isDestructive })).then(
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

async function askToDelete({ id, name }: Club): Promise<void> {
  const question = {
    title: `Delete ${name}?`,
    message: 'Its posts, events and chat are deleted for everyone.',
  };
  if (!(await confirm({ ...question, action: 'Delete club', isDestructive: true }))) return;
  await driver.api.clubs.delete({ id });
  router.dismissTo('/clubs');
  await reloadClubs();
}

function Admin({ club }: { club: Club }): ReactNode {
  const { id } = club;
  // A request's notice names the tab, since the club may come from the cache, from before that request.
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const [status, setStatus] = useState<ClubStatus>(
    tab === 'requests' || club.pendingCount > 0 ? 'pending' : 'active',
  );
  const askToChangeInvite = async (): Promise<void> => {
    const question = {
      title: 'Make a new invite link?',
      message: 'The old one will no longer skip the request.',
    };
    if (!(await confirm({ ...question, action: 'New link' }))) return;
    await driver.api.clubs.changeInvite({ id });
    await reloadClubs();
    toast('The new link is ready to share.');
  };
  const header = (
    <>
      <Section style={layout.padded} title={describeClub(club)}>
        <Row
          icon="link-variant"
          title="Share the invite link"
          subtitle="Whoever has it joins without a request."
          trailing={
            <IconButton
              icon="refresh"
              label="Make a new invite link"
              onPress={() => attempt(askToChangeInvite())}
            />
          }
          onPress={() => shareInvite(club)}
        />
        <Row icon="pencil-outline" title="Edit details" onPress={() => router.push(`/clubs/${id}/edit`)} />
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
    <MemberList
      key={status}
      {...{ club, header, status }}
      controlsOf={(member) => <MemberControls key={member.userId} club={club} member={member} />}
    />
  );
}

export function ClubAdminScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const club = useFresh(queries.clubs.get.queryOptions({ input: { id } }));
  const owned = club.data?.role === 'owner' && club.data;
  const menu = owned && (
    <Menu
      title={owned.name}
      actions={[
        {
          label: 'Delete the club',
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => attempt(askToDelete(owned)),
        },
      ]}
    />
  );
  return (
    <Screen title="Club admin" body="list" actions={menu}>
      <QueryView query={club}>
        {(data) =>
          isClubStaff(data.role) ? (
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
