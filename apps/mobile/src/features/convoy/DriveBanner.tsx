import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { Speakers } from '@/features/voice/Speakers';
import { OpenMicrophoneNotice } from '@/features/voice/VoiceControls';
import { SPACE } from '@/ui';
import { Bulletin } from './Bulletin';

function ConvoyBanner({ convoyId }: { convoyId: string }): ReactNode {
  const convoy = useStore(driver.convoy.channel(convoyId).state, (state) => state.convoy);
  return (
    <View style={styles.banner}>
      {convoy && <Speakers convoy={convoy} />}
      <Bulletin />
      <OpenMicrophoneNotice />
    </View>
  );
}

/** What an open sheet must not hide: the speaker, the news and an open microphone. */
export function DriveBanner(): ReactNode {
  const convoyId = useStore(driver.drive.state, (state) => state.convoyId);
  return convoyId !== null && <ConvoyBanner convoyId={convoyId} />;
}

const styles = StyleSheet.create({ banner: { gap: SPACE.xs } });
