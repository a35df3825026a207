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

const TALK_GROUNDS = { Talk: undefined, Wait: 'tertiary', 'On air': 'secondary' } as const;

export function TalkKey(): ReactNode {
  const { id } = useUser();
  // A press sends nothing until the microphone is open, nor while the phone itself speaks.
  const label = useStore(driver.voice.state, ({ isPressed, speakingUserIds }) =>
    !isPressed ? 'Talk' : speakingUserIds.includes(id) ? 'On air' : 'Wait',
  );
  useEffect(() => {
    // No release comes once the app has lost focus.
    const release = (): void => driver.voice.setPressed(false);
    const stop = onFocusLost(release);
    return () => (stop(), release());
  }, []);
  return (
    <DriveKey
      icon="radio-handheld"
      label={label}
      aria-label="Talk"
      ground={TALK_GROUNDS[label]}
      // A thumb slides about on a rough road.
      cancelable={false}
      pressRetentionOffset={TARGET.driving}
      onPressIn={() => driver.voice.setPressed(true)}
      onPressOut={() => driver.voice.setPressed(false)}
      onPress={() => toast('Hold Talk while you speak.')}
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
        label="Music"
        aria-label="Leave music mode"
        ground="secondary"
        onPress={() => driver.voice.setMusicMode(false)}
      />
    );
  return (
    <DriveKey
      icon={isMuted ? 'microphone-off' : 'microphone'}
      label={isMuted ? 'Unmute' : 'Mute'}
      ground={isMuted ? undefined : 'secondary'}
      onPress={() => driver.voice.setMuted(!isMuted)}
    />
  );
}

export function MusicModeRow({ onNeedsPremium }: { onNeedsPremium: () => void }): ReactNode {
  const { isPremium } = useUser();
  const isOn = useStore(driver.voice.state, (state) => state.isMusicMode);
  const subtitle = isPremium
    ? 'Silences voice. Turns and alerts still speak, and Talk still works.'
    : 'Comes with Premium.';
  return (
    <CheckRow
      icon="music"
      title="Music mode"
      {...{ subtitle, isOn }}
      onChange={(next) => (isPremium || !next ? driver.voice.setMusicMode(next) : onNeedsPremium())}
    />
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
        message="Voice has moved to another tab."
        action={{ label: 'Use here', onPress: () => driver.voice.reconnect() }}
      />
    );
  if (problem === 'microphone')
    return (
      <Notice
        tone="warning"
        icon="microphone-off"
        title="The microphone did not open"
        message="Allow it in your settings. You can still listen."
        action={{ label: 'OK', onPress: () => driver.voice.setMuted(true) }}
      />
    );
  if (problem === 'output')
    return (
      <Notice tone="warning" icon="volume-off" title="Someone is speaking" message="Tap anywhere to hear." />
    );
  return problem && !isOffline ? (
    <Notice
      tone="warning"
      icon="volume-off"
      title="Voice unavailable"
      message="Trying again. Chat and alerts still work."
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
