import { t } from '@convoy/words';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUser } from '@/data';
import { carPresenter, driver } from '@/driver';
import { AlertSheet } from '@/features/convoy/AlertSheet';
import { LastConvoyNotice } from '@/features/convoy/LastConvoyNotice';
import { RunNotices } from '@/features/convoy/RunNotices';
import { RunPanel } from '@/features/convoy/RunPanel';
import { SharingBadge } from '@/features/convoy/SharingBadge';
import { ConnectionNotice } from '@/features/convoy/notices';
import {
  askToStopDrive,
  GpsNotice,
  LiveFigures,
  SkipNotice,
  SoloBadge,
  StorageNotice,
} from '@/features/drive/SoloParts';
import { CarSearch } from '@/features/navigation/CarSearch';
import { DriveLayout, MapButton } from '@/features/navigation/DriveLayout';
import { NoticeStack } from '@/features/navigation/NoticeStack';
import { Readings } from '@/features/navigation/Readings';
import { TapForSound } from '@/features/navigation/TapForSound';
import { Speakers } from '@/features/voice/Speakers';
import { DriveKey, MuteKey, TalkKey } from '@/features/voice/VoiceControls';
import { unlockForDrive } from '@/platform/unlock';
import { attempt, goBack, Text } from '@/ui';

/** While it is on, the Mute key is the way out of it. */
function MusicButton(): ReactNode {
  const { isPremium } = useUser();
  const mayBegin = useStore(
    driver.voice.state,
    ({ status, isMusicMode }) => status !== 'off' && !isMusicMode,
  );
  const begin = (): void => driver.voice.setMusicMode(true);
  return (
    isPremium && mayBegin && <MapButton isCarSize icon="music" label={t('Music mode')} onPress={begin} />
  );
}

/** The car display on a phone, a tablet or a car's own browser. */
export function CarScreen(): ReactNode {
  const { convoy, course } = useStore(
    carPresenter.state,
    useShallow((state) => ({ convoy: state.convoy, course: state.course })),
  );
  const phase = useStore(driver.drive.state, (state) => state.phase);
  const planLine = useStore(driver.guidance.state, (state) => state.planLine);
  const isSolo = phase === 'solo';
  const [sheet, setSheet] = useState<'search' | 'alert' | null>(null);
  useEffect(() => carPresenter.connect(), []);
  const search = { icon: 'magnify', label: t('Search'), onPress: () => setSheet('search') } as const;
  const notices = convoy ? (
    <RunNotices convoy={convoy} />
  ) : (
    <NoticeStack>
      <TapForSound />
      <StorageNotice />
      {isSolo && <GpsNotice />}
      <LastConvoyNotice />
      <SkipNotice />
      <ConnectionNotice />
    </NoticeStack>
  );
  const keys = convoy ? (
    <>
      <TalkKey />
      <DriveKey icon="bullhorn" label={t('Alert')} ground="primary" onPress={() => setSheet('alert')} />
      <MuteKey />
    </>
  ) : (
    <>
      <DriveKey {...search} ground={course ? undefined : 'primary'} />
      {isSolo ? (
        <DriveKey icon="stop" label={t('Stop|verb')} onPress={() => attempt(askToStopDrive())} />
      ) : (
        <DriveKey
          icon="record-circle-outline"
          label={t('Record|verb')}
          onPress={() => (unlockForDrive(), attempt(driver.drive.carryOn()))}
        />
      )}
    </>
  );
  return (
    <DriveLayout
      channel={convoy && driver.convoy.channel(convoy.id)}
      {...{ course, notices, keys }}
      badge={convoy ? <SharingBadge convoy={convoy} /> : isSolo && <SoloBadge />}
      plates={convoy && <Speakers convoy={convoy} />}
      isCarSize
      tools={
        <>
          {convoy && <MapButton isCarSize {...search} />}
          <MusicButton />
          <MapButton isCarSize icon="close" label={t('Close the car display')} onPress={goBack} />
        </>
      }
    >
      {!convoy && !course && (
        <View>
          <Text variant="displayMedium">{isSolo ? t('Recording') : t('Where to?')}</Text>
          <Text variant="headlineSmall" muted>
            {isSolo ? t('Search for directions.') : t('Your convoy shows here once it starts.')}
          </Text>
        </View>
      )}
      {convoy ? (
        <RunPanel {...{ convoy, planLine }} />
      ) : isSolo ? (
        <LiveFigures />
      ) : (
        phase === 'alone' && <Readings />
      )}
      {sheet === 'search' && <CarSearch onClose={() => setSheet(null)} />}
      {sheet === 'alert' && convoy && <AlertSheet convoy={convoy} onClose={() => setSheet(null)} />}
    </DriveLayout>
  );
}
