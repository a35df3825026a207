import { t } from '@convoy/words';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { CAN_CHOOSE_SERVER } from '@/platform/server';
import { Button, Screen, TabStrip } from '@/ui';
import { type CodePurpose, CodeSteps } from './CodeSteps';
import { PasswordForm } from './PasswordForm';
import { ServerView } from './ServerView';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeView(): ReactNode {
  const serverUrl = useStore(driver.session.state, (state) => state.serverUrl);
  const [tab, setTab] = useState<'signUp' | 'signIn'>('signUp');
  const [codeFlow, setCodeFlow] = useState<{ purpose: CodePurpose; email: string } | null>(null);
  const startCodeFlow = (purpose: CodePurpose, email: string): void => setCodeFlow({ purpose, email });

  if (!serverUrl) return <ServerView isFirstRun />;
  if (codeFlow)
    return (
      <CodeSteps
        key={codeFlow.purpose}
        {...codeFlow}
        onUseCode={startCodeFlow}
        onCancel={() => setCodeFlow(null)}
      />
    );
  return (
    <Screen>
      <WelcomeHero />
      <TabStrip
        label={t('Account')}
        options={{ signUp: t('New here'), signIn: t('I have an account') }}
        value={tab}
        onChange={setTab}
      />
      <PasswordForm mode={tab} onUseCode={startCodeFlow} />
      {CAN_CHOOSE_SERVER && (
        <Button
          kind="quiet"
          icon="server"
          label={new URL(serverUrl).host}
          accessibleName={t('Change server')}
          onPress={() => router.push('/server')}
        />
      )}
    </Screen>
  );
}
