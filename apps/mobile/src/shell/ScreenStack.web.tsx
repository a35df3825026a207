import { Stack, useIsFocused, useNavigation } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return (
    <div style={{ display: 'contents', visibility: useIsFocused() ? undefined : 'hidden' }}>{children}</div>
  );
}

/** Back finds a screen as it was left, scrolled to the same place. */
export function ScreenStack(): ReactNode {
  const navigation = useNavigation();
  // Until its state changes once, the router records the first page without its screens' keys, and Back rebuilds them.
  useEffect(() => {
    const timer = setTimeout(() => navigation.setParams(undefined));
    return () => clearTimeout(timer);
  }, [navigation]);
  return (
    <Stack
      // Under any other presentation a covered screen loses its layout, and a list there collapses to its top.
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>}
    />
  );
}
