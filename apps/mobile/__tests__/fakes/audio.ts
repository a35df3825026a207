import { Platform } from 'react-native';
import type * as AudioApi from 'react-native-audio-api';

type Listener = (event: never) => void;

const IS_IOS = Platform.OS === 'ios';

/** What the system's audio holds. It follows `AudioSessionManager.mm`, `AudioAPIModule.mm` and `AudioAPIModule.kt`. */
export const sound = {
  /** In force, which those asked for are only in an active session. */
  options: {} as AudioApi.SessionOptions,
  isSessionActive: false,
  isMusicLowered: false,
  isOutputRunning: false,
  observing: false as Parameters<typeof AudioApi.AudioManager.observeAudioInterruptions>[0],
  permission: 'Undetermined' as AudioApi.PermissionStatus,
  promptCount: 0,
  recorder: 'idle' as 'idle' | 'recording' | 'paused',
  hasNotification: false,
  listeners: new Map<string, Listener>(),
};

let askedOptions: AudioApi.SessionOptions = {};

function setActive(isActive: boolean): void {
  if (IS_IOS && !isActive) {
    sound.recorder = 'idle';
    if (sound.isOutputRunning) throw new Error('Deactivating an audio session that has running I/O');
  }
  if (isActive) sound.options = askedOptions;
  if (IS_IOS && isActive !== sound.isSessionActive)
    sound.isMusicLowered = isActive && Boolean(askedOptions.iosOptions?.includes('duckOthers'));
  sound.isSessionActive = isActive;
}

const listen = (name: string, listener: Listener): never => {
  sound.listeners.set(name, listener);
  return { remove: () => sound.listeners.delete(name) } as never;
};

const AudioManager: Partial<typeof AudioApi.AudioManager> = {
  setAudioSessionOptions(options) {
    askedOptions = options;
    if (sound.isSessionActive) sound.options = options;
  },
  setAudioSessionActivity: async (isActive) => setActive(isActive),
  observeAudioInterruptions(observing) {
    sound.observing = observing;
    if (!IS_IOS) sound.isMusicLowered = observing === 'gainTransientMayDuck';
  },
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
    async start() {
      if (IS_IOS && sound.options.iosCategory !== 'playAndRecord')
        return { status: 'error', message: 'The session has no input' };
      sound.recorder = 'recording';
      return { status: 'success' };
    },
    resume: () => void (sound.recorder = 'recording'),
    stop: async () => ((sound.recorder = 'idle'), { status: 'success' }) as never,
  };
}

function AudioContext(): Partial<AudioApi.AudioContext> {
  const stop = async (): Promise<void> => void (sound.isOutputRunning = false);
  return {
    currentTime: 0,
    get state() {
      return sound.isOutputRunning ? 'running' : 'suspended';
    },
    resume: async () => (setActive(true), void (sound.isOutputRunning = true)),
    suspend: stop,
    close: stop,
  };
}

export const audioApi = { AudioManager, RecordingNotificationManager, AudioRecorder, AudioContext };
