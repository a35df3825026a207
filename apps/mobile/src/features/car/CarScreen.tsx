import type { Convoy } from '@convoy/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { carPresenter, driver } from '@/driver';
import { AlertSheet } from '@/features/convoy/AlertSheet';
import { ConvoyStrip } from '@/features/convoy/ConvoyStrip';
import { LastConvoyNotice } from '@/features/convoy/LastConvoyNotice';
import { GroupReadings } from '@/features/convoy/LiveView';
import { SharingBadge } from '@/features/convoy/SharingBadge';
import { Bulletins, ConnectionNotice, SharingProblem } from '@/features/convoy/notices';
import { GpsNotice, LiveFigures, SoloBadge, stopDrive, StorageNotice } from '@/features/drive/SoloParts';
import { CarSearch } from '@/features/navigation/CarSearch';
import { DriveLayout, MapButton } from '@/features/navigation/DriveLayout';
import { Readings } from '@/features/navigation/Readings';
import { DriveKey, MuteKey, TalkKey, VoiceNotice } from '@/features/voice/VoiceControls';
import { attempt, goBack, Text } from '@/ui';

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
  const phase = useStore(driver.drive.state, (state) => state.phase);
  const isSolo = phase === 'solo';
  const [sheet, setSheet] = useState<'search' | 'alert' | null>(null);
  useEffect(() => carPresenter.connect(), []);
  const search = { icon: 'magnify', label: 'Search', onPress: () => setSheet('search') } as const;
  const notices = (
    <>
      <ConnectionNotice />
      <StorageNotice />
      <LastConvoyNotice />
      {isSolo && <GpsNotice />}
      {convoy && <SharingProblem convoy={convoy} />}
      {convoy && <VoiceNotice />}
      {convoy && <Bulletins convoy={convoy} />}
    </>
  );
  const keys = convoy ? (
    <>
      <TalkKey />
      <DriveKey icon="bullhorn" label="Alert" ground="primary" onPress={() => setSheet('alert')} />
      <MuteKey />
    </>
  ) : (
    <>
      <DriveKey {...search} ground={course ? undefined : 'primary'} />
      {isSolo ? (
        <DriveKey icon="stop" label="Stop" onPress={() => attempt(stopDrive())} />
      ) : (
        <DriveKey
          icon="record-circle-outline"
          label="Record"
          onPress={() => attempt(driver.drive.carryOn())}
        />
      )}
    </>
  );
  return (
    <DriveLayout
      channel={convoy && driver.convoy.channel(convoy.id)}
      {...{ course, notices, keys }}
      badge={convoy ? <SharingBadge convoy={convoy} /> : isSolo && <SoloBadge />}
      isCarSize
      tools={
        <>
          {convoy && <MapButton isCarSize {...search} />}
          <MapButton isCarSize icon="close" label="Close the car display" onPress={goBack} />
        </>
      }
    >
      {!convoy && !course && (
        <View>
          <Text variant="displayMedium">{isSolo ? 'Recording' : 'Where to?'}</Text>
          <Text variant="headlineSmall" muted>
            {isSolo ? 'Search for directions.' : 'Your convoy shows here once it starts.'}
          </Text>
        </View>
      )}
      {convoy ? <CarStrip convoy={convoy} /> : isSolo ? <LiveFigures /> : phase === 'alone' && <Readings />}
      {sheet === 'search' && <CarSearch onClose={() => setSheet(null)} />}
      {sheet === 'alert' && convoy && <AlertSheet convoy={convoy} onClose={() => setSheet(null)} />}
    </DriveLayout>
  );
}
