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
import { changeSession } from './session';

let capture: { recorder: AudioRecorder; subscription: { remove(): void } } | null = null;

/** Lowers other apps' music while a turn or an alert is spoken. The system refuses during a call. */
export function setDucking(isDucking: boolean): Promise<void> {
  return changeSession({ isDucking }).catch(() => {});
}

async function isMicrophoneAllowed(): Promise<boolean> {
  // Asking takes Android's focus even when the answer is known, which would end a press of Talk.
  return (
    (await AudioManager.checkRecordingPermissions()) === 'Granted' ||
    (await AudioManager.requestRecordingPermissions()) === 'Granted'
  );
}

export const audio: AudioDevice = {
  ...createOutput(
    () => {
      changeSession({ isPlaying: true }).catch(() => {});
      return new AudioContext({ sampleRate: VOICE_RATE_HZ });
    },
    () => changeSession({ isPlaying: false }),
  ),
  cancelsEcho: false,

  async openMicrophone(onSamples, { isHandsFree, onStopped }) {
    if (!(await isMicrophoneAllowed())) throw new Error('The microphone is not allowed');
    const recorder = new AudioRecorder();
    const subscription =
      Platform.OS === 'android'
        ? RecordingNotificationManager.addEventListener('recordingNotificationPause', () =>
            onStopped('muted'),
          )
        : AudioManager.addSystemEventListener('interruption', ({ type }) => {
            if (type === 'ended') recorder.resume();
          });
    capture = { recorder, subscription };
    recorder.onError(() => onStopped('failed'));
    // The rate and length are only requests.
    recorder.onAudioReady(
      { sampleRate: VOICE_RATE_HZ, bufferLength: VOICE_FRAME_SAMPLES / 3, channelCount: 1 },
      ({ buffer, numFrames }) =>
        onSamples(buffer.getChannelData(0).subarray(0, numFrames), buffer.sampleRate),
    );
    await changeSession({ microphone: isHandsFree ? 'hands-free' : 'push-to-talk' });
    // Android records in the background only while this notification shows.
    if (Platform.OS === 'android' && isHandsFree)
      await RecordingNotificationManager.show({
        title: 'Your convoy can hear you',
        pauseActionTitle: 'Mute',
        paused: false,
      });
    const result = await recorder.start();
    if (result.status !== 'success') throw new Error(result.message);
  },

  async closeMicrophone() {
    if (!capture) return;
    const { recorder, subscription } = capture;
    capture = null;
    subscription.remove();
    recorder.clearOnError();
    recorder.clearOnAudioReady();
    await recorder.stop();
    if (Platform.OS === 'android') await RecordingNotificationManager.hide();
    await changeSession({ microphone: 'closed' });
  },
};
