import type { AudioDevice } from '@convoy/client';
import { VOICE_RATE_HZ } from '@convoy/core';
import { createOutput } from './output';

let closeCapture: (() => Promise<void>) | null = null;

export const audio: AudioDevice = {
  ...createOutput<AudioBuffer, AudioDestinationNode>(
    () => new AudioContext({ sampleRate: VOICE_RATE_HZ, latencyHint: 'interactive' }),
  ),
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
    try {
      await context.audioWorklet.addModule('/microphone-worklet.js');
      const tap = new AudioWorkletNode(context, 'microphone', { numberOfOutputs: 0 });
      tap.port.onmessage = ({ data }: MessageEvent<Float32Array>) => onSamples(data, context.sampleRate);
      context.createMediaStreamSource(stream).connect(tap);
    } catch (error) {
      await audio.closeMicrophone();
      throw error;
    }
  },

  async closeMicrophone() {
    const close = closeCapture;
    closeCapture = null;
    await close?.();
  },
};

/** A page cannot lower another app's music. */
export function setDucking(_isDucking: boolean): void {}
