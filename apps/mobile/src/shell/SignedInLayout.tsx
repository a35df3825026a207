import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Navigator } from 'expo-router';
import { type ReactNode, use } from 'react';
import { queryClient, UserContext } from '@/data';
import { savedQueriesOf } from '@/data/saved-queries';
import { NewPasswordView } from '@/features/account/NewPasswordView';
import { OnboardingView } from '@/features/account/OnboardingView';
import { WelcomeView } from '@/features/account/WelcomeView';
import { DriveBanner } from '@/features/convoy/DriveBanner';
import { DriveBar } from '@/features/convoy/DriveBar';
import { FailedSaves, SheetBanner } from '@/ui';
import { ScreenStack } from './ScreenStack';
import { useAccountServices } from './use-account-services';
import { useDriveServices } from './use-drive-services';

/** Sign-in stands in for the screen that was asked for and leaves its address alone, so a link survives sign-up. */
export function SignedInLayout(): ReactNode {
  const user = use(UserContext);
  if (!user || user.needsPassword || !user.hasChosenHandle)
    return (
      // It shows none of its screens. With no navigator at all, the router would make up an address from the first file.
      <Navigator>
        {!user ? <WelcomeView /> : user.needsPassword ? <NewPasswordView /> : <OnboardingView />}
      </Navigator>
    );
  return (
    <PersistQueryClientProvider key={user.id} client={queryClient} persistOptions={savedQueriesOf(user.id)}>
      <Screens />
    </PersistQueryClientProvider>
  );
}

const BANNER = <DriveBanner />;

function Screens(): ReactNode {
  useAccountServices();
  useDriveServices();
  return (
    <SheetBanner value={BANNER}>
      <ScreenStack />
      <FailedSaves />
      <DriveBar />
    </SheetBanner>
  );
}
