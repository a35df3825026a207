import type { AudioDevice } from '@convoy/client';
import { VOICE_RATE_HZ } from '@convoy/core';
import { log } from '../log';
import { createOutput } from './output';

declare global {
  interface Navigator {
    /** Only Safari has it. */
    audioSession?: { type: 'auto' | 'playback' | 'play-and-record' };
  }
}

/** One for the page's whole life, since Safari lets a context play only once it was started within a tap. */
let output: AudioContext | null = null;
let isPlaying = false;
let captureCount = 0;
let closeCapture: (() => Promise<void>) | null = null;
/** Some browsers go on reporting "prompt" after it was answered. */
let microphoneAnswer: PermissionState = 'prompt';

/** Left to itself, an iPhone plays Web Audio as it does a game's effects, which the silent switch mutes. */
function declareUse(): void {
  if (navigator.audioSession)
    navigator.audioSession.type = captureCount > 0 ? 'play-and-record' : isPlaying ? 'playback' : 'auto';
}

function sharedOutput(): AudioContext {
  if (output) return output;
  // A phone call stops it too, until the next tap.
  addEventListener('click', () => isPlaying && unlockOutput(), true);
  return (output = new AudioContext({ sampleRate: VOICE_RATE_HZ, latencyHint: 'interactive' }));
}

/** Call it within a tap. Voice can then start by itself later. */
export function unlockOutput(): void {
  const context = sharedOutput();
  context
    .resume()
    .then(() => (isPlaying ? undefined : context.suspend()))
    .catch(log.failure('unlock sound'));
}

async function capture(): Promise<{ stream: MediaStream; release: () => void }> {
  let stream: MediaStream | undefined;
  const release = (): void => {
    for (const track of stream?.getTracks() ?? []) track.stop();
    captureCount--;
    declareUse();
  };
  captureCount++;
  declareUse();
  try {
    stream = await navigator.mediaDevices.getUserMedia({
      audio: { channelCount: 1, echoCancellation: true, noiseSuppression: true },
    });
    microphoneAnswer = 'granted';
    return { stream, release };
  } catch (error) {
    microphoneAnswer = 'denied';
    release();
    throw error;
  }
}

export async function microphoneAccess(): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? microphoneAnswer : state;
}

export async function requestMicrophone(): Promise<boolean> {
  const opened = await capture().catch(log.failure('open the microphone'));
  opened?.release();
  return opened !== undefined;
}

export const audio: AudioDevice = {
  ...createOutput<AudioBuffer, AudioDestinationNode>({
    open() {
      isPlaying = true;
      declareUse();
      return sharedOutput();
    },
    close() {
      isPlaying = false;
      declareUse();
      return sharedOutput().suspend();
    },
  }),
  cancelsEcho: true,

  async openMicrophone(onSamples, { onStopped }) {
    const { stream, release } = await capture();
    // It was unplugged, or its permission was taken back.
    for (const track of stream.getTracks()) track.addEventListener('ended', () => onStopped('failed'));
    const context = new AudioContext();
    closeCapture = () => (release(), context.close());
    await context.audioWorklet.addModule('/microphone-worklet.js');
    const tap = new AudioWorkletNode(context, 'microphone', { numberOfOutputs: 0 });
    tap.port.onmessage = ({ data }: MessageEvent<Float32Array>) => onSamples(data, context.sampleRate);
    context.createMediaStreamSource(stream).connect(tap);
  },

  async closeMicrophone() {
    const close = closeCapture;
    closeCapture = null;
    await close?.();
  },
};

export function useMayPlayClips(): boolean {
  return true;
}
