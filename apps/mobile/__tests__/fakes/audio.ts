import type * as AudioApi from 'react-native-audio-api';

type Listener = (event: never) => void;

/** What the system's audio holds, and each call that would show on the phone. */
export const sound = {
  options: {} as AudioApi.SessionOptions,
  isSessionActive: false,
  observing: false as Parameters<typeof AudioApi.AudioManager.observeAudioInterruptions>[0],
  permission: 'Undetermined' as AudioApi.PermissionStatus,
  promptCount: 0,
  recorder: 'idle' as 'idle' | 'recording' | 'paused',
  hasNotification: false,
  listeners: new Map<string, Listener>(),
};

const listen = (name: string, listener: Listener): never => {
  sound.listeners.set(name, listener);
  return { remove: () => sound.listeners.delete(name) } as never;
};

const AudioManager: Partial<typeof AudioApi.AudioManager> = {
  setAudioSessionOptions: (options) => void (sound.options = options),
  setAudioSessionActivity: async (isActive) => void (sound.isSessionActive = isActive),
  observeAudioInterruptions: (observing) => void (sound.observing = observing),
  checkRecordingPermissions: async () => sound.permission,
  requestRecordingPermissions: async () => (sound.promptCount++, (sound.permission = 'Granted')),
  addSystemEventListener: listen,
};

const RecordingNotificationManager: Partial<typeof AudioApi.RecordingNotificationManager> = {
  show: async () => void (sound.hasNotification = true),
  hide: async () => void (sound.hasNotification = false),
  addEventListener: listen,
};

function AudioRecorder(): Partial<AudioApi.AudioRecorder> {
  return {
    onAudioReady: () => ({ status: 'success' }) as never,
    clearOnAudioReady() {},
    onError() {},
    clearOnError() {},
    start: async () => ((sound.recorder = 'recording'), { status: 'success' }),
    resume: () => void (sound.recorder = 'recording'),
    stop: async () => ((sound.recorder = 'idle'), { status: 'success' }) as never,
  };
}

export const audioApi = { AudioManager, RecordingNotificationManager, AudioRecorder };
