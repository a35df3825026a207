import type { AudioDevice } from '@convoy/client';
import { VOICE_FRAME_SAMPLES, VOICE_RATE_HZ } from '@convoy/core';
import { Platform } from 'react-native';
import {
  AudioContext,
  AudioManager,
  AudioRecorder,
  RecordingNotificationManager,
} from 'react-native-audio-api';
import { createOutput } from './output';

let recorder: AudioRecorder | null = null;
let session = { isRecording: false, isMusicMode: false, isDucking: false };

function configure(changes: Partial<typeof session>): void {
  const { isRecording, isMusicMode, isDucking } = (session = { ...session, ...changes });
  // A Bluetooth microphone would switch the car from stereo to call quality, so music mode uses the phone's own.
  const routes = isMusicMode
    ? (['allowBluetoothA2DP'] as const)
    : (['allowBluetoothA2DP', 'allowBluetoothHFP'] as const);
  AudioManager.setAudioSessionOptions({
    iosCategory: isRecording ? 'playAndRecord' : 'playback',
    iosMode: isRecording && !isMusicMode ? 'voiceChat' : 'default',
    iosOptions: [
      'mixWithOthers',
      ...(isDucking ? (['duckOthers'] as const) : []),
      ...(isRecording ? (['defaultToSpeaker', ...routes] as const) : []),
    ],
  });
}

/** Lowers other apps' music while a turn or an alert is spoken. */
export function setDucking(isDucking: boolean): void {
  configure({ isDucking });
  if (Platform.OS === 'android') AudioManager.observeAudioInterruptions(isDucking && 'gainTransientMayDuck');
}

export const audio: AudioDevice = {
  ...createOutput(() => {
    configure({});
    return new AudioContext({ sampleRate: VOICE_RATE_HZ });
  }),
  cancelsEcho: false,

  async openMicrophone(onSamples, { isMusicMode }) {
    if ((await AudioManager.requestRecordingPermissions()) !== 'Granted')
      throw new Error('The microphone is not allowed');
    configure({ isRecording: true, isMusicMode });
    await AudioManager.setAudioSessionActivity(true);
    // Android records in the background only while this notification shows.
    if (Platform.OS === 'android') await RecordingNotificationManager.show({ title: 'Convoy voice is on' });
    recorder = new AudioRecorder();
    // The rate and length are only requests.
    recorder.onAudioReady(
      { sampleRate: VOICE_RATE_HZ, bufferLength: VOICE_FRAME_SAMPLES / 3, channelCount: 1 },
      ({ buffer, numFrames }) =>
        onSamples(buffer.getChannelData(0).subarray(0, numFrames), buffer.sampleRate),
    );
    const result = await recorder.start();
    if (result.status === 'success') return;
    await audio.closeMicrophone();
    throw new Error(result.message);
  },

  async closeMicrophone() {
    recorder?.clearOnAudioReady();
    await recorder?.stop();
    recorder = null;
    if (Platform.OS === 'android') await RecordingNotificationManager.hide();
    configure({ isRecording: false });
  },
};

// A call stops the recorder, and nothing restarts it afterwards.
AudioManager.addSystemEventListener(
  'interruption',
  ({ type }) => void (type === 'ended' && recorder?.resume()),
);
