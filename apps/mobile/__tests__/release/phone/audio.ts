import { VOICE_FRAME_SAMPLES, VOICE_RATE_HZ } from '@convoy/core';
import { inert } from './stub';

const BUFFER_SAMPLES = 320;

const parameter = (): object => inert({ value: 0, checkCurveExclusion: () => ({ status: 'success' }) });

/** The native half of react-native-audio-api. */
export class Audio {
  isRecording = false;
  framesPlayed = 0;
  private readonly listeners = new Map<string, (event: object) => void>();

  readonly module = {
    install: () => true,
    checkRecordingPermissions: async () => 'Granted',
    showNotification: async () => ({ success: true }),
    hideNotification: async () => ({ success: true }),
  };

  readonly globals = {
    AudioEventEmitter: inert({
      addAudioEventListener: (name: string, listener: (event: object) => void) => (
        this.listeners.set(name, listener),
        name
      ),
    }),
    createAudioContext: () =>
      inert({
        state: 'running',
        sampleRate: VOICE_RATE_HZ,
        get currentTime() {
          return performance.now() / 1000;
        },
        destination: inert(),
        createBufferSource: () =>
          inert({ detune: parameter(), playbackRate: parameter(), start: () => this.framesPlayed++ }),
      }),
    createAudioBuffer: () => inert({ numberOfChannels: 1, length: VOICE_FRAME_SAMPLES }),
    createAudioRecorder: () =>
      inert({
        start: async () => ((this.isRecording = true), { status: 'success' }),
        stop: async () => ((this.isRecording = false), { status: 'success' }),
      }),
  };

  /** Gives an open microphone 20 ms of a tone. */
  hum(): void {
    if (!this.isRecording) return;
    const samples = Float32Array.from({ length: BUFFER_SAMPLES }, (_, index) => 0.5 * Math.sin(index / 8));
    const buffer = {
      sampleRate: VOICE_RATE_HZ,
      numberOfChannels: 1,
      length: BUFFER_SAMPLES,
      getChannelData: () => samples,
    };
    this.listeners.get('audioReady')?.({ buffer, numFrames: BUFFER_SAMPLES });
  }
}
