import { describeError } from '@convoy/client';
import { t } from '@convoy/words';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { queryClient, UserContext } from '@/data';
import { driver } from '@/driver';
import { reading } from '@/language';
import { keepAppForOffline } from '@/platform/offline-app';
import { ConfirmHost, EmptyState, TapShield, ToastHost } from '@/ui';
import { FONT_FILES } from '@/ui/fonts';
import { toNavigationTheme, usePreferredTheme } from '@/ui/theme';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const theme = usePreferredTheme();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const { signedIn } = useStore(driver.session.state);
  const locale = useStore(reading, ({ reader }) => reader?.locale);
  const [startError, setStartError] = useState<unknown>(null);
  // The session alone is not enough: a convoy opened before its account has been loaded would never load.
  const [hasStarted, setStarted] = useState(false);
  const start = (): void =>
    void driver.start().then(() => (setStartError(null), setStarted(true)), setStartError);
  useEffect(start, []);

  const isReady =
    locale !== undefined && (hasFonts || fontError !== null) && (hasStarted || startError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  const isSignedIn = signedIn !== null;
  useEffect(() => {
    if (isSignedIn) keepAppForOffline();
  }, [isSignedIn]);
  if (!isReady) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <UserContext value={signedIn?.user ?? null}>
        <ThemeProvider value={toNavigationTheme(theme)}>
          <PaperProvider theme={theme}>
            <StatusBar style={theme.dark ? 'light' : 'dark'} />
            {startError ? (
              <EmptyState
                icon="alert-circle-outline"
                title={t('Can’t read this phone’s storage')}
                message={describeError(startError)}
                actions={[{ label: t('Retry'), onPress: start }]}
              />
            ) : (
              <Stack key={locale} screenOptions={{ headerShown: false }} />
            )}
            <ConfirmHost />
            <ToastHost />
            <TapShield />
          </PaperProvider>
        </ThemeProvider>
      </UserContext>
    </QueryClientProvider>
  );
}
