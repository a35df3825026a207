import { Platform } from 'react-native';
import { AudioManager, type IOSOption } from 'react-native-audio-api';

interface Uses {
  microphone: 'closed' | 'push-to-talk' | 'hands-free';
  isPlaying: boolean;
  isDucking: boolean;
}

let uses: Uses = { microphone: 'closed', isPlaying: false, isDucking: false };
let lastChange: Promise<void> = Promise.resolve();

const ROUTES: Record<Uses['microphone'], IOSOption[]> = {
  closed: [],
  // A Bluetooth microphone takes seconds to open and drops the car to call quality, so a press uses the phone's own.
  'push-to-talk': ['defaultToSpeaker', 'allowBluetoothA2DP'],
  'hands-free': ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowBluetoothHFP'],
};

function configure({ microphone, isDucking }: Uses): void {
  AudioManager.setAudioSessionOptions({
    iosCategory: microphone === 'closed' ? 'playback' : 'playAndRecord',
    iosMode: microphone === 'hands-free' ? 'voiceChat' : 'default',
    iosOptions: ['mixWithOthers', ...(isDucking ? (['duckOthers'] as const) : []), ...ROUTES[microphone]],
  });
  // On Android this call takes the audio focus. On iOS it only asks to be told when a phone call has ended.
  AudioManager.observeAudioInterruptions(
    Platform.OS === 'android' ? isDucking && 'gainTransientMayDuck' : microphone !== 'closed',
  );
}

/** The options reach iOS only in an active session, and without them a locked or silenced phone says nothing. */
function activate(): Promise<void> {
  return AudioManager.setAudioSessionActivity(
    uses.microphone !== 'closed' || uses.isPlaying || uses.isDucking,
  );
}

/** Sets up the phone's one audio session for all that uses it: the microphone, others' voices and spoken turns. */
export function changeSession(changes: Partial<Uses>): Promise<void> {
  configure((uses = { ...uses, ...changes }));
  return (lastChange = lastChange.then(activate, activate));
}
