import type { AccountChanges } from '@convoy/contract';
import { LANGUAGE_NAMES, languageOf, LANGUAGES, t } from '@convoy/words';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useUser } from '@/data';
import { driver } from '@/driver';
import { discardPostDraft } from '@/features/feed/post-draft';
import { NotificationSettings } from '@/features/notifications/NotificationSettings';
import { PhoneCheckRow } from '@/features/phone-check/PhoneCheckRow';
import {
  attempt,
  Button,
  CheckRow,
  confirm,
  deviceTimeZone,
  Picker,
  Row,
  Screen,
  Section,
  Segments,
} from '@/ui';
import { ErrorLogRow } from './ErrorLogRow';
import { ExportRow } from './ExportRow';
import { EmailSheet, PasswordSheet, VerifySheet } from './account-sheets';

async function askToDeleteAccount(userId: string): Promise<void> {
  const message = t(
    'Your profile, garage, posts, messages and drives are removed for good. Leaderboard distances stay, without your name. A Premium subscription is cancelled in your store, not here.',
  );
  if (
    !(await confirm({
      title: t('Delete your account?'),
      message,
      action: t('Delete for good'),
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
    <Screen title={t('Settings')}>
      <Segments
        label={t('Units')}
        options={{ km: t('Kilometres'), mi: t('Miles') }}
        value={user.units}
        onChange={(units) => update({ units })}
      />
      <Section>
        <Picker
          label={t('Language')}
          icon="translate"
          none={t('Same as this device')}
          unlisted={t('Same as this device')}
          options={LANGUAGES.map((id) => ({ id, name: LANGUAGE_NAMES[id] }))}
          value={user.language}
          onChange={(id) => update({ language: languageOf(id ?? '') ?? null })}
        />
      </Section>
      <Section title={t('Who sees you in a convoy, by default')}>
        <CheckRow
          role="radio"
          title={t('Members only')}
          isOn={user.defaultVisibility === 'members'}
          onChange={() => update({ defaultVisibility: 'members' })}
        />
        <CheckRow
          role="radio"
          title={t('Members plus the club')}
          subtitle={t('Where the convoy is open to its club.')}
          isOn={user.defaultVisibility === 'members_club'}
          onChange={() => update({ defaultVisibility: 'members_club' })}
        />
      </Section>
      <NotificationSettings />
      <Section title={t('Account')}>
        <Row
          icon="account-edit-outline"
          title={t('Edit profile')}
          onPress={() => router.push('/settings/profile')}
        />
        <Row
          icon="email-outline"
          title={user.email}
          subtitle={user.isEmailVerified ? t('Verified') : t('Not verified yet')}
          onPress={user.isEmailVerified ? undefined : () => setSheet('verify')}
        />
        <Row
          icon="star-outline"
          title={t('Premium')}
          subtitle={user.isPremium ? t('Active') : t('Not active')}
          onPress={() => router.push('/premium')}
        />
        <Row icon="email-edit-outline" title={t('Change email')} onPress={() => setSheet('email')} />
        <Row icon="lock-outline" title={t('Change password')} onPress={() => setSheet('password')} />
        {user.timeZone !== deviceTimeZone() && (
          <Row
            icon="clock-outline"
            title={t('Use {timeZone} time', { timeZone: deviceTimeZone() })}
            subtitle={t('Leaderboard days now follow {timeZone}.', { timeZone: user.timeZone })}
            onPress={() => update({ timeZone: deviceTimeZone() })}
          />
        )}
        <Row
          icon="account-cancel-outline"
          title={t('Blocked people')}
          onPress={() => router.push('/settings/blocked')}
        />
        {user.isModerator && (
          <Row
            icon="shield-check-outline"
            title={t('Reports')}
            onPress={() => router.push('/settings/reports')}
          />
        )}
        <ExportRow />
        <PhoneCheckRow />
        <ErrorLogRow />
        <Row icon="file-document-outline" title={t('Terms of use')} onPress={() => router.push('/terms')} />
      </Section>
      <Button
        kind="secondary"
        label={t('Sign out')}
        onPress={() => attempt(driver.session.signOut().then(() => router.dismissTo('/')))}
      />
      <Button
        kind="danger"
        label={t('Delete account')}
        onPress={() => attempt(askToDeleteAccount(user.id))}
      />
      {sheet === 'email' && <EmailSheet email={user.email} onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'verify' && <VerifySheet email={user.email} onClose={close} />}
    </Screen>
  );
}
