import type { AudioDevice } from '@convoy/client';
import { VOICE_RATE_HZ } from '@convoy/core';
import { createOutput } from './output';

let closeCapture: (() => Promise<void>) | null = null;

function openContext(): AudioContext {
  const context = new AudioContext({ sampleRate: VOICE_RATE_HZ, latencyHint: 'interactive' });
  // Safari starts sound only from within a tap.
  const onTap = (): void =>
    context.state === 'closed'
      ? removeEventListener('click', onTap, true)
      : void context.resume().catch(() => {});
  addEventListener('click', onTap, true);
  return context;
}

export const audio: AudioDevice = {
  ...createOutput<AudioBuffer, AudioDestinationNode>(openContext),
  cancelsEcho: true,

  async openMicrophone(onSamples) {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { channelCount: 1, echoCancellation: true, noiseSuppression: true },
    });
    const context = new AudioContext();
    closeCapture = () => {
      for (const track of stream.getTracks()) track.stop();
      return context.close();
    };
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

/** A page cannot lower another app's music. */
export async function setDucking(_isDucking: boolean): Promise<void> {}
