import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { Button, layout, useColors } from '@/ui';
import { SharingNotice } from './notices';

/** Keeps who can see you on screen after the system's Back, or a link, has led away from the convoy. */
export function SharingBar(): ReactNode {
  const { convoyId, status } = useStore(driver.convoy.sharing);
  const pathname = usePathname();
  const isAway = convoyId !== null && pathname !== `/convoys/${convoyId}`;
  return isAway && status === 'sharing' ? <Bar convoyId={convoyId} /> : null;
}

function Bar({ convoyId }: { convoyId: string }): ReactNode {
  const convoy = useStore(driver.convoy.channel(convoyId).state, (state) => state.convoy);
  const colors = useColors();
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={{ backgroundColor: colors.background }}>
      <View style={[layout.column, layout.padded, layout.stack]}>
        {convoy && <SharingNotice convoy={convoy} />}
        <Button label="Back to the convoy" onPress={() => router.navigate(`/convoys/${convoyId}`)} />
      </View>
    </SafeAreaView>
  );
}
