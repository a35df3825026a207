import { type AccountChanges, NOTIFICATION_TOPICS } from '@convoy/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { queries, queryClient, useUser } from '@/data';
import { driver } from '@/driver';
import { discardPostDraft } from '@/features/feed/ComposerScreen';
import { TOPIC_WORDS } from '@/features/notifications/NotificationsScreen';
import {
  attempt,
  Button,
  CheckRow,
  confirm,
  deviceTimeZone,
  QueryView,
  Row,
  Screen,
  Section,
  Segments,
} from '@/ui';
import { ErrorLogRow } from './ErrorLogRow';
import { ExportRow } from './ExportRow';
import { EmailSheet, PasswordSheet, VerifySheet } from './account-sheets';

function NotificationSettings(): ReactNode {
  const options = queries.notifications.toggles.queryOptions();
  const toggles = useQuery(options);
  const set = useMutation(
    queries.notifications.setToggle.mutationOptions({
      onSuccess: (next) => queryClient.setQueryData(options.queryKey, next),
    }),
  );
  return (
    <QueryView query={toggles}>
      {(data) => (
        <Section title="Notifications">
          {NOTIFICATION_TOPICS.map((topic) => (
            <CheckRow
              key={topic}
              title={TOPIC_WORDS[topic]}
              isOn={data[topic]}
              onChange={(isOn) => set.mutate({ topic, isOn })}
            />
          ))}
        </Section>
      )}
    </QueryView>
  );
}

async function askToDeleteAccount(userId: string): Promise<void> {
  const message =
    'Your profile, garage, posts, messages and drives are removed for good. Leaderboard distances stay, without your name. A Premium subscription is cancelled in your store, not here.';
  if (
    !(await confirm({
      title: 'Delete your account?',
      message,
      action: 'Delete for good',
      isDestructive: true,
    }))
  )
    return;
  await driver.deleteAccount();
  await discardPostDraft(userId);
  router.dismissTo('/');
}

export function SettingsScreen(): ReactNode {
  const user = useUser();
  const [sheet, setSheet] = useState<'email' | 'password' | 'verify' | null>(null);
  const update = (changes: AccountChanges): void => attempt(driver.session.updateUser(changes));
  const close = (): void => setSheet(null);
  return (
    <Screen title="Settings">
      <Segments
        label="Units"
        options={{ km: 'Kilometres', mi: 'Miles' }}
        value={user.units}
        onChange={(units) => update({ units })}
      />
      <Section title="Who sees you in a convoy, by default">
        <CheckRow
          role="radio"
          title="Members only"
          isOn={user.defaultVisibility === 'members'}
          onChange={() => update({ defaultVisibility: 'members' })}
        />
        <CheckRow
          role="radio"
          title="Members plus the club"
          subtitle="Where the convoy is open to its club."
          isOn={user.defaultVisibility === 'members_club'}
          onChange={() => update({ defaultVisibility: 'members_club' })}
        />
      </Section>
      <NotificationSettings />
      <Section title="Account">
        <Row
          icon="account-edit-outline"
          title="Edit profile"
          onPress={() => router.push('/settings/profile')}
        />
        <Row
          icon="email-outline"
          title={user.email}
          subtitle={user.isEmailVerified ? 'Verified' : 'Not verified yet'}
          onPress={user.isEmailVerified ? undefined : () => setSheet('verify')}
        />
        <Row
          icon="star-outline"
          title="Premium"
          subtitle={user.isPremium ? 'Active' : 'Not active'}
          onPress={() => router.push('/premium')}
        />
        <Row icon="email-edit-outline" title="Change email" onPress={() => setSheet('email')} />
        <Row icon="lock-outline" title="Change password" onPress={() => setSheet('password')} />
        {user.timeZone !== deviceTimeZone() && (
          <Row
            icon="clock-outline"
            title={`Use ${deviceTimeZone()} time`}
            subtitle={`Leaderboard days now follow ${user.timeZone}.`}
            onPress={() => update({ timeZone: deviceTimeZone() })}
          />
        )}
        <Row
          icon="account-cancel-outline"
          title="Blocked people"
          onPress={() => router.push('/settings/blocked')}
        />
        {user.isModerator && (
          <Row icon="shield-check-outline" title="Reports" onPress={() => router.push('/settings/reports')} />
        )}
        <ExportRow />
        <ErrorLogRow />
        <Row icon="file-document-outline" title="Terms of use" onPress={() => router.push('/terms')} />
      </Section>
      <Button
        kind="secondary"
        label="Sign out"
        onPress={() => attempt(driver.session.signOut().then(() => router.dismissTo('/')))}
      />
      <Button kind="danger" label="Delete account" onPress={() => attempt(askToDeleteAccount(user.id))} />
      {sheet === 'email' && <EmailSheet email={user.email} onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'verify' && <VerifySheet email={user.email} onClose={close} />}
    </Screen>
  );
}
