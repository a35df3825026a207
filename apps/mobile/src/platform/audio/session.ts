import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { AudioManager, type IOSOption } from 'react-native-audio-api';
import { createStore } from 'zustand/vanilla';

interface Uses {
  microphone: 'closed' | 'push-to-talk' | 'hands-free';
  /** Where others' voices are playing. */
  output: { suspend(): Promise<void>; resume(): Promise<void> } | null;
  isDucking: boolean;
}

export const sessionUses = createStore<Uses>(() => ({
  microphone: 'closed',
  output: null,
  isDucking: false,
}));

const inTurn = pLimit(1);
/** iOS lowers music when a ducking session becomes active, and gives it back only when that session ends. */
let activation: { isDucking: boolean } | null = null;
let isReactivating = false;

const ROUTES: Record<Uses['microphone'], IOSOption[]> = {
  closed: [],
  // A Bluetooth microphone takes seconds to open and drops the car to call quality, so a press uses the phone's own.
  'push-to-talk': ['defaultToSpeaker', 'allowBluetoothA2DP'],
  'hands-free': ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowBluetoothHFP'],
};

function configure({ microphone, isDucking }: Uses): void {
  AudioManager.setAudioSessionOptions({
    iosCategory: microphone === 'closed' ? 'playback' : 'playAndRecord',
    // `voiceChat` expects voice processing, which the library lacks, and without it turns all playback down.
    iosMode: 'default',
    iosOptions: ['mixWithOthers', ...(isDucking ? (['duckOthers'] as const) : []), ...ROUTES[microphone]],
  });
  // On Android this call takes the audio focus. On iOS it only asks to be told when a phone call has ended.
  AudioManager.observeAudioInterruptions(
    Platform.OS === 'android' ? isDucking && 'gainTransientMayDuck' : microphone !== 'closed',
  );
}

async function setActive(isActive: boolean): Promise<void> {
  const { isDucking } = sessionUses.getState();
  await AudioManager.setAudioSessionActivity(isActive);
  activation = isActive ? (activation ?? { isDucking }) : null;
}

async function reactivate(output: Uses['output']): Promise<void> {
  isReactivating = true;
  try {
    // iOS refuses to end a session that is playing.
    await output?.suspend();
    await setActive(false);
    await setActive(true);
    await sessionUses.getState().output?.resume();
  } finally {
    isReactivating = false;
  }
}

function settle(): Promise<void> {
  const { microphone, output, isDucking } = sessionUses.getState();
  const isWanted = microphone !== 'closed' || output !== null || isDucking;
  const isStale = Platform.OS === 'ios' && activation !== null && activation.isDucking !== isDucking;
  // Ending the session would stop an open microphone, which a locked phone may not be let to open again.
  return isWanted && isStale && microphone === 'closed' ? reactivate(output) : setActive(isWanted);
}

/** True for the moment in which the session has paused the output, and will itself resume it. */
export const isOutputHeld = (): boolean => isReactivating;

/** Sets up the phone's one audio session for all that uses it: the microphone, others' voices and spoken turns. */
export function changeSession(changes: Partial<Uses>): Promise<void> {
  sessionUses.setState(changes);
  configure(sessionUses.getState());
  return inTurn(settle);
}
