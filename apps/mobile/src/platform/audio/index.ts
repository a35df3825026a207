import type { AudioDevice } from '@convoy/client';
import { VOICE_FRAME_SAMPLES, VOICE_RATE_HZ } from '@convoy/core';
import { t } from '@convoy/words';
import { Platform } from 'react-native';
import {
  AudioContext,
  AudioManager,
  AudioRecorder,
  RecordingNotificationManager,
} from 'react-native-audio-api';
import { useStore } from 'zustand';
import { log } from '../log';
import { createOutput } from './output';
import { changeSession, isOutputHeld, sessionUses } from './session';

const ACCESS = { Granted: 'granted', Denied: 'denied', Undetermined: 'prompt' } as const;

let capture: { recorder: AudioRecorder; subscription: { remove(): void } } | null = null;
let output: AudioContext | null = null;

export async function microphoneAccess(): Promise<PermissionState> {
  return ACCESS[await AudioManager.checkRecordingPermissions()];
}

export async function requestMicrophone(): Promise<boolean> {
  // Asking takes Android's focus even when the answer is known, which would end a press of Talk.
  return (
    (await microphoneAccess()) === 'granted' ||
    (await AudioManager.requestRecordingPermissions()) === 'Granted'
  );
}

/** On iOS any clip, even a muted one, takes the audio session from an open microphone. */
export function useMayPlayClips(): boolean {
  return useStore(sessionUses, ({ microphone }) => Platform.OS !== 'ios' || microphone === 'closed');
}

export const audio: AudioDevice = {
  ...createOutput({
    open() {
      output = new AudioContext({ sampleRate: VOICE_RATE_HZ });
      changeSession({ output }).catch(log.failure('play voices'));
      return output;
    },
    async close() {
      const closing = output?.close();
      output = null;
      await closing;
      await changeSession({ output });
    },
    isHeld: isOutputHeld,
  }),
  cancelsEcho: false,

  async openMicrophone(onSamples, { isHandsFree, onStopped }) {
    if (!(await requestMicrophone())) throw new Error(t('The microphone is not allowed'));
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
        title: t('Your convoy can hear you'),
        pauseActionTitle: t('Mute'),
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
