import { t } from '@convoy/words';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUser } from '@/data';
import { driver } from '@/driver';
import { onFocusLost } from '@/platform/focus';
import {
  CheckRow,
  type ColorRole,
  Icon,
  type IconName,
  Notice,
  RADIUS,
  TARGET,
  Text,
  toast,
  Touchable,
  useColors,
} from '@/ui';

interface KeyProps extends ComponentProps<typeof Touchable> {
  icon: IconName;
  label: string;
  ground?: ColorRole;
}

/** A car-size control. */
export function DriveKey({ icon, label, ground, style, ...props }: KeyProps): ReactNode {
  const colors = useColors();
  const ink = ground ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      aria-label={label}
      style={[styles.key, { backgroundColor: colors[ground ?? 'surfaceVariant'] }, style]}
      {...props}
    >
      <Icon name={icon} size={32} color={colors[ink]} />
      <Text variant="headlineSmall" color={ink} selectable={false}>
        {label}
      </Text>
    </Touchable>
  );
}

const TALK_LOOKS = {
  idle: { label: () => t('Talk'), ground: undefined },
  waiting: { label: () => t('Wait'), ground: 'tertiary' },
  'on-air': { label: () => t('On air'), ground: 'secondary' },
  unheard: { label: () => t('Not heard'), ground: 'error' },
} as const;

export function TalkKey(): ReactNode {
  const { id } = useUser();
  // A press sends nothing until the microphone is open, nor while the phone itself speaks.
  const talk = useStore(driver.voice.state, ({ isPressed, status, speakingUserIds }) => {
    if (!isPressed) return 'idle';
    if (status === 'unavailable' || status === 'elsewhere' || status === 'off') return 'unheard';
    return speakingUserIds.includes(id) ? 'on-air' : 'waiting';
  });
  useEffect(() => {
    // No release comes once the app has lost focus.
    const release = (): void => driver.voice.setPressed(false);
    const stop = onFocusLost(release);
    return () => (stop(), release());
  }, []);
  return (
    <DriveKey
      icon="radio-handheld"
      label={TALK_LOOKS[talk].label()}
      aria-label={t('Talk')}
      ground={TALK_LOOKS[talk].ground}
      // A thumb slides about on a rough road.
      cancelable={false}
      pressRetentionOffset={TARGET.driving}
      onPressIn={() => driver.voice.setPressed(true)}
      onPressOut={() => driver.voice.setPressed(false)}
      onPress={() => toast(t('Hold Talk while you speak.'))}
      onLongPress={() => {}}
    />
  );
}

export function MuteKey(): ReactNode {
  const { isMuted, isMusicMode } = useStore(
    driver.voice.state,
    useShallow(({ isMuted, isMusicMode }) => ({ isMuted, isMusicMode })),
  );
  if (isMusicMode)
    return (
      <DriveKey
        icon="music"
        label={t('Music')}
        aria-label={t('Leave music mode')}
        ground="secondary"
        onPress={() => driver.voice.setMusicMode(false)}
      />
    );
  return (
    <DriveKey
      icon={isMuted ? 'microphone-off' : 'microphone'}
      label={isMuted ? t('Unmute') : t('Mute')}
      ground={isMuted ? undefined : 'secondary'}
      onPress={() => driver.voice.setMuted(!isMuted)}
    />
  );
}

export function MusicModeRow({ onNeedsPremium }: { onNeedsPremium: () => void }): ReactNode {
  const { isPremium } = useUser();
  const isOn = useStore(driver.voice.state, (state) => state.isMusicMode);
  const subtitle = isPremium
    ? t('Silences voice. Turns and alerts still speak, and Talk still works.')
    : t('Comes with Premium.');
  return (
    <CheckRow
      icon="music"
      title={t('Music mode')}
      {...{ subtitle, isOn }}
      onChange={(next) => (isPremium || !next ? driver.voice.setMusicMode(next) : onNeedsPremium())}
    />
  );
}

/** For screens that have no Mute key. */
export function OpenMicrophoneNotice(): ReactNode {
  const isOpen = useStore(driver.voice.state, ({ isMuted, isMusicMode }) => !isMuted && !isMusicMode);
  const mute = { label: t('Mute'), onPress: () => driver.voice.setMuted(true) };
  return (
    isOpen && <Notice tone="warning" icon="microphone" title={t('Your microphone is on')} action={mute} />
  );
}

export function VoiceNotice(): ReactNode {
  const problem = useStore(
    driver.voice.state,
    ({ status, hasMicrophoneFailed, isOutputBlocked, speakingUserIds }) =>
      status === 'unavailable'
        ? 'channel'
        : hasMicrophoneFailed
          ? 'microphone'
          : isOutputBlocked && speakingUserIds.length > 0
            ? 'output'
            : null,
  );
  const isOffline = useStore(driver.live.state, ({ status }) => status === 'reconnecting');
  const isElsewhere = useStore(driver.voice.state, ({ status }) => status === 'elsewhere');
  if (isElsewhere)
    return (
      <Notice
        icon="volume-off"
        message={t('Voice has moved to another tab.')}
        action={{ label: t('Use here'), onPress: () => driver.voice.reconnect() }}
      />
    );
  if (problem === 'microphone')
    return (
      <Notice
        tone="warning"
        icon="microphone-off"
        title={t('The microphone is not working')}
        message={t('Check that it is connected and allowed.')}
        action={{ label: t('OK'), onPress: () => driver.voice.setMuted(true) }}
      />
    );
  if (problem === 'output')
    return (
      <Notice
        tone="warning"
        icon="volume-off"
        title={t('Someone is speaking')}
        message={t('Tap anywhere to hear.')}
      />
    );
  return problem && !isOffline ? (
    <Notice
      tone="warning"
      icon="volume-off"
      title={t('Voice unavailable')}
      message={t('Trying again. Chat and alerts still work.')}
    />
  ) : null;
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: TARGET.driving,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
