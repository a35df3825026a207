import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, use } from 'react';
import { queryClient, UserContext } from '@/data';
import { savedQueriesOf } from '@/data/saved-queries';
import { NewPasswordScreen } from '@/features/account/NewPasswordScreen';
import { OnboardingScreen } from '@/features/account/OnboardingScreen';
import { WelcomeScreen } from '@/features/account/WelcomeScreen';
import { SharingBar } from '@/features/convoy/SharingBar';
import { ScreenStack } from './ScreenStack';
import { useAccountServices } from './use-account-services';

/** Sign-in stands in for the screen that was asked for and leaves its address alone, so a link survives sign-up. */
export function SignedInLayout(): ReactNode {
  const user = use(UserContext);
  if (!user) return <WelcomeScreen />;
  if (user.needsPassword) return <NewPasswordScreen />;
  if (!user.hasChosenHandle) return <OnboardingScreen />;
  return (
    <PersistQueryClientProvider key={user.id} client={queryClient} persistOptions={savedQueriesOf(user.id)}>
      <Screens />
    </PersistQueryClientProvider>
  );
}

function Screens(): ReactNode {
  useAccountServices();
  return (
    <>
      <ScreenStack />
      <SharingBar />
    </>
  );
}
