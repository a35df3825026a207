// Hands the microphone's samples to the page, about 10 ms at a time.
const BATCH_SAMPLES = 512;

registerProcessor(
  'microphone',
  class extends AudioWorkletProcessor {
    samples = [];

    process([[channel = []]]) {
      if (this.samples.push(...channel) >= BATCH_SAMPLES)
        this.port.postMessage(Float32Array.from(this.samples.splice(0)));
      return true;
    }
  },
);
