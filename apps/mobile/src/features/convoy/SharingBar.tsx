import { t } from '@convoy/words';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { SoloBadge } from '@/features/drive/SoloParts';
import { AtTheWheel, attempt, IconButton, layout, SPACE, useColors } from '@/ui';
import { LastConvoyNotice } from './LastConvoyNotice';
import { SharingBadge } from './SharingBadge';

/** Keeps who can see you on screen after the system's Back, or a link, has led away from the drive. Afterwards it offers the Summary. */
export function SharingBar(): ReactNode {
  const colors = useColors();
  const { convoyId, phase, membership, lastConvoy } = useStore(driver.drive.state);
  const isSolo = phase === 'solo';
  // A passenger or a second device hears the convoy too, and needs the way back to it.
  const isUnderWay = isSolo || phase === 'convoy' || membership?.stage === 'active';
  const pathname = usePathname();
  const shownId = isUnderWay ? convoyId : lastConvoy?.id;
  const path = isSolo ? '/drives/record' : shownId && (`/convoys/${shownId}` as const);
  if (!path || pathname === path || pathname === '/car') return null;
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={{ backgroundColor: colors.background }}>
      <View style={[layout.column, layout.row, styles.bar]}>
        <View style={layout.fill}>
          {isUnderWay ? (
            <AtTheWheel value>
              {convoyId && !isSolo ? <ConvoyBadge convoyId={convoyId} /> : <SoloBadge />}
            </AtTheWheel>
          ) : (
            <LastConvoyNotice />
          )}
        </View>
        {isUnderWay ? (
          <IconButton
            icon="navigation"
            color="onPrimary"
            label={isSolo ? t('Back to the drive') : t('Back to the convoy')}
            style={{ backgroundColor: colors.primary }}
            onPress={() => router.navigate(path)}
          />
        ) : (
          <IconButton
            icon="close"
            label={phase === 'alone' ? t('Stop the directions') : t('Dismiss')}
            onPress={() => attempt(driver.drive.dismissLastConvoy())}
          />
        )}
      </View>
    </SafeAreaView>
  );
}

function ConvoyBadge({ convoyId }: { convoyId: string }): ReactNode {
  const convoy = useStore(driver.convoy.channel(convoyId).state, (state) => state.convoy);
  return convoy && <SharingBadge convoy={convoy} isBrief />;
}

const styles = StyleSheet.create({ bar: { padding: SPACE.s } });
