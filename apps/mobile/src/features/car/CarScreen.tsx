import type { Convoy } from '@convoy/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { carPresenter, driver } from '@/driver';
import { AlertSheet } from '@/features/convoy/AlertSheet';
import { ConvoyStrip } from '@/features/convoy/ConvoyStrip';
import { GroupReadings } from '@/features/convoy/LiveView';
import { SharingBadge } from '@/features/convoy/SharingBadge';
import { Bulletins, ConnectionNotice, SharingProblem } from '@/features/convoy/notices';
import { SoloBadge } from '@/features/drive/RecordScreen';
import { DriveLayout, MapButton } from '@/features/navigation/DriveLayout';
import { Readings } from '@/features/navigation/Readings';
import { DriveKey, TalkKey, VoiceNotice } from '@/features/voice/VoiceControls';
import { attempt, goBack, SPACE } from '@/ui';
import { CarSearch } from './CarSearch';

function CarStrip({ convoy }: { convoy: Convoy }): ReactNode {
  return (
    <View>
      <GroupReadings channel={driver.convoy.channel(convoy.id)} />
      <ConvoyStrip convoy={convoy} planLine={useStore(driver.guidance.state, (state) => state.planLine)} />
    </View>
  );
}

/** The car display on a phone, a tablet or a car's own browser. */
export function CarScreen(): ReactNode {
  const { convoy, course } = useStore(
    carPresenter.state,
    useShallow((state) => ({ convoy: state.convoy, course: state.course })),
  );
  const isSolo = useStore(driver.solo.state, ({ isActive }) => isActive);
  const [sheet, setSheet] = useState<'search' | 'alert' | null>(null);
  useEffect(() => carPresenter.connect(), []);
  const notices = (
    <>
      <ConnectionNotice />
      {convoy && <SharingProblem convoy={convoy} />}
      {convoy && <VoiceNotice />}
      {convoy && <Bulletins convoy={convoy} />}
    </>
  );
  return (
    <DriveLayout
      channel={convoy && driver.convoy.channel(convoy.id)}
      {...{ course, notices }}
      badge={convoy ? <SharingBadge convoy={convoy} /> : isSolo && <SoloBadge />}
      isCarSize
      tools={<MapButton isCarSize icon="close" label="Close the car display" onPress={goBack} />}
    >
      <View style={styles.stack}>
        {convoy ? <CarStrip convoy={convoy} /> : isSolo && <Readings />}
        <View style={styles.keys}>
          <DriveKey
            icon="magnify"
            label="Search"
            ground={course ? undefined : 'primary'}
            onPress={() => setSheet('search')}
          />
          {convoy && (
            <DriveKey icon="bullhorn" label="Alert" ground="primary" onPress={() => setSheet('alert')} />
          )}
          {convoy && <TalkKey />}
          {isSolo && <DriveKey icon="stop" label="Stop" onPress={() => attempt(carPresenter.stop())} />}
        </View>
      </View>
      {sheet === 'search' && <CarSearch onClose={() => setSheet(null)} />}
      {sheet === 'alert' && convoy && <AlertSheet convoy={convoy} onClose={() => setSheet(null)} />}
    </DriveLayout>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.s },
  keys: { flexDirection: 'row', gap: SPACE.xl },
});
