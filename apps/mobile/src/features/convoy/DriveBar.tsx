import { isUnderWay } from '@convoy/core';
import { t } from '@convoy/words';
import { type Href, router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { GpsNotice, SoloBadge, StorageNotice } from '@/features/drive/SoloParts';
import { NoticeStack } from '@/features/navigation/NoticeStack';
import { Speakers } from '@/features/voice/Speakers';
import { OpenMicrophoneNotice, VoiceNotice } from '@/features/voice/VoiceControls';
import { AtTheWheel, attempt, IconButton, layout, SPACE, useColors } from '@/ui';
import { askToStopDirections } from './actions';
import { Admissions } from './Admissions';
import { Bulletin, UnsentAlertNotice } from './Bulletin';
import { LastConvoyNotice } from './LastConvoyNotice';
import { SharingBadge } from './SharingBadge';

/** Clear of the tabs, which stay where they are as people start and stop speaking. */
const SPEAKERS_TOP = -108;

function Bar({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={{ backgroundColor: colors.background }}>
      <AtTheWheel value>
        <View style={[layout.column, styles.bar]}>{children}</View>
      </AtTheWheel>
    </SafeAreaView>
  );
}

function WayBack({ label, path, children }: { label: string; path: Href; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>{children}</View>
      <IconButton
        icon="navigation"
        color="onPrimary"
        label={label}
        style={{ backgroundColor: colors.primary }}
        onPress={() => router.navigate(path)}
      />
    </View>
  );
}

function ConvoyBar({ convoyId }: { convoyId: string }): ReactNode {
  const convoy = useStore(driver.convoy.channel(convoyId).state, (state) => state.convoy);
  return (
    <Bar>
      <View style={styles.speakers}>{convoy && <Speakers convoy={convoy} />}</View>
      <NoticeStack>
        <Bulletin />
        <StorageNotice />
        <UnsentAlertNotice />
        {convoy && <Admissions convoy={convoy} />}
        <VoiceNotice />
      </NoticeStack>
      <View style={styles.rows}>
        <OpenMicrophoneNotice />
        <WayBack label={t('Back to the convoy')} path={`/convoys/${convoyId}`}>
          {convoy && <SharingBadge convoy={convoy} isBrief />}
        </WayBack>
      </View>
    </Bar>
  );
}

function SoloBar(): ReactNode {
  return (
    <Bar>
      <NoticeStack>
        <StorageNotice />
        <GpsNotice isBrief />
      </NoticeStack>
      <WayBack label={t('Back to the drive')} path="/drives/record">
        <SoloBadge />
      </WayBack>
    </Bar>
  );
}

/** The drive, under every other screen: its news, its voice, who can see you and the way back. Afterwards it offers the Summary. */
export function DriveBar(): ReactNode {
  const { phase, membership, lastConvoy } = useStore(driver.drive.state);
  const pathname = usePathname();
  if (pathname === '/car') return null;
  if (phase === 'solo') return pathname !== '/drives/record' && <SoloBar />;
  // A passenger or a second device hears the convoy too.
  if (membership && (isUnderWay(membership) || membership.stage === 'waiting'))
    return pathname !== `/convoys/${membership.convoyId}` && <ConvoyBar convoyId={membership.convoyId} />;
  if (!lastConvoy || pathname === `/convoys/${lastConvoy.id}`) return null;
  return (
    <Bar>
      <View style={layout.row}>
        <View style={layout.fill}>
          <LastConvoyNotice />
        </View>
        <IconButton
          icon="close"
          label={phase === 'alone' ? t('Stop the directions') : t('Dismiss')}
          onPress={() =>
            attempt(phase === 'alone' ? askToStopDirections() : driver.drive.dismissLastConvoy())
          }
        />
      </View>
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { padding: SPACE.s },
  rows: { gap: SPACE.xs },
  speakers: {
    position: 'absolute',
    top: SPEAKERS_TOP,
    left: SPACE.s,
    right: SPACE.s,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
});
