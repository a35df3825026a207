import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { SoloBadge } from '@/features/drive/RecordScreen';
import { AtTheWheel, IconButton, layout, SPACE, useColors } from '@/ui';
import { SharingBadge } from './SharingBadge';

/** Keeps who can see you on screen after the system's Back, or a link, has led away from the drive. */
export function SharingBar(): ReactNode {
  const colors = useColors();
  const { convoyId, status } = useStore(driver.convoy.sharing);
  const isSolo = useStore(driver.solo.state, ({ isActive }) => isActive);
  const pathname = usePathname();
  const path = isSolo
    ? '/drives/record'
    : convoyId && (status === 'sharing' || status === 'paused')
      ? (`/convoys/${convoyId}` as const)
      : null;
  if (!path || pathname === path || pathname === '/car') return null;
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={{ backgroundColor: colors.background }}>
      <View style={[layout.column, layout.row, styles.bar]}>
        <View style={layout.fill}>
          <AtTheWheel value>
            {convoyId && !isSolo ? <ConvoyBadge convoyId={convoyId} /> : <SoloBadge />}
          </AtTheWheel>
        </View>
        <IconButton
          icon="navigation"
          color="onPrimary"
          label={isSolo ? 'Back to the drive' : 'Back to the convoy'}
          style={{ backgroundColor: colors.primary }}
          onPress={() => router.navigate(path)}
        />
      </View>
    </SafeAreaView>
  );
}

function ConvoyBadge({ convoyId }: { convoyId: string }): ReactNode {
  const convoy = useStore(driver.convoy.channel(convoyId).state, (state) => state.convoy);
  return convoy && <SharingBadge convoy={convoy} isBrief />;
}

const styles = StyleSheet.create({ bar: { padding: SPACE.s } });
