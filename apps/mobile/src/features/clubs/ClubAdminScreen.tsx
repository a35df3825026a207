import {
  type Club,
  type ClubMember,
  type ClubStatus,
  isClubStaff,
  type MemberAction,
} from '@convoy/contract';
import { t } from '@convoy/words';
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
  transfer: (name) => ({ title: t('Make {name} the owner?', { name }), message: t('You become an admin.') }),
  remove: (name) => ({
    title: t('Remove {name}?', { name }),
    message: t(
      'They are also removed from the club’s convoys, and can join the club or ask again. The invite link changes, and so do a private club’s convoy codes.',
    ),
  }),
  ban: (name) => ({
    title: t('Ban {name}?', { name }),
    message: t(
      'They are removed from the club and its convoys, and cannot come back until the ban is lifted.',
    ),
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
  if (status === 'banned') return <Button kind="secondary" {...act(t('Lift ban'), 'unban')} />;
  const title = `@${person.handle}`;
  if (status === 'pending')
    return (
      <>
        <Button
          {...act(t('Approve'), 'approve')}
          accessibleName={t('Approve {title}', { title })}
          isBusy={manage.isPending}
        />
        <Menu title={title} actions={[act(t('Decline'), 'decline'), act(t('Ban'), 'ban', true)]} />
      </>
    );
  if (role === 'owner' || (role === 'admin' && club.role !== 'owner')) return null;
  return (
    <Menu
      title={title}
      actions={[
        role === 'member' ? act(t('Make admin'), 'promote') : act(t('No longer admin'), 'demote'),
        club.role === 'owner' && act(t('Transfer ownership'), 'transfer'),
        act(t('Remove from club'), 'remove', true),
        act(t('Ban'), 'ban', true),
      ]}
    />
  );
}

async function askToDelete({ id, name }: Club): Promise<void> {
  const question = {
    title: t('Delete {name}?', { name }),
    message: t('Its posts, events and chat are deleted for everyone.'),
  };
  if (!(await confirm({ ...question, action: t('Delete club'), isDestructive: true }))) return;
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
      title: t('Make a new invite link?'),
      message: t('The old one will no longer skip the request.'),
    };
    if (!(await confirm({ ...question, action: t('New link') }))) return;
    await driver.api.clubs.changeInvite({ id });
    await reloadClubs();
    toast(t('The new link is ready to share.'));
  };
  const header = (
    <>
      <Section style={layout.padded} title={describeClub(club)}>
        <Row
          icon="link-variant"
          title={t('Share the invite link')}
          subtitle={t('Whoever has it joins without a request.')}
          trailing={
            <IconButton
              icon="refresh"
              label={t('Make a new invite link')}
              onPress={() => attempt(askToChangeInvite())}
            />
          }
          onPress={() => shareInvite(club)}
        />
        <Row
          icon="pencil-outline"
          title={t('Edit details')}
          onPress={() => router.push(`/clubs/${id}/edit`)}
        />
      </Section>
      <TabStrip
        label={t('People')}
        options={{
          pending: t('Requests · {pendingCount}', { pendingCount: club.pendingCount }),
          active: t('Members'),
          banned: t('Banned'),
        }}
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
          label: t('Delete the club'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => attempt(askToDelete(owned)),
        },
      ]}
    />
  );
  return (
    <Screen title={t('Club admin')} body="list" actions={menu}>
      <QueryView query={club}>
        {(data) =>
          isClubStaff(data.role) ? (
            <Admin club={data} />
          ) : (
            <EmptyState
              icon="lock-outline"
              title={t('Not allowed')}
              message={t('This page is for the club’s owner and admins.')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
