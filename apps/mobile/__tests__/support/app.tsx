import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { UserContext } from '@/data';
import { driver } from '@/driver';
import { darkTheme } from '@/ui/theme';

configure({ asyncUtilTimeout: 20_000 });

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};
// A finite lifetime would leave a timer running after the test.
const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

afterEach(() => act(() => driver.session.signOut()));
afterAll(() => driver.dispose());

function Providers({ children }) {
  const user = useStore(driver.session.state, ({ signedIn }) => signedIn?.user ?? null);
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <QueryClientProvider client={queryClient}>
        <UserContext value={user}>
          <PaperProvider theme={darkTheme}>{children}</PaperProvider>
        </UserContext>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

/** Mounts a screen on the real driver, against the real server. */
export async function showScreen(element) {
  await driver.start();
  return render(element, { wrapper: Providers });
}
