import { CODEC_IMA_ADPCM, VOICE_FIELD, VOICE_FRAME_BYTES } from '@convoy/contract';
import { Adpcm, Framer, levelDbOf, VoiceGate } from '@convoy/core';

/** Turns the microphone into frames on the wire. */
export class Transmitter {
  private readonly framer = new Framer();
  private readonly gate = new VoiceGate();
  private readonly coder = new Adpcm();
  private seq = 0;

  /** `gated` sends speech alone; `closed` sends nothing, and keeps learning the cabin's noise. */
  encode(
    samples: Float32Array,
    rateHz: number,
    mode: 'open' | 'gated' | 'closed',
    now: number,
  ): Uint8Array<ArrayBuffer>[] {
    return this.framer.push(samples, rateHz).flatMap((frame) => {
      const speech = this.gate.push(frame);
      const frames = mode === 'open' ? [frame] : mode === 'gated' ? speech : [];
      // A skipped number tells listeners that a silence was meant.
      if (frames.length === 0) this.seq++;
      return frames.map((each) => this.toWire(each, now));
    });
  }

  private toWire(samples: Float32Array, now: number): Uint8Array<ArrayBuffer> {
    const wire = new Uint8Array(VOICE_FRAME_BYTES);
    const view = new DataView(wire.buffer);
    view.setUint8(VOICE_FIELD.codec, CODEC_IMA_ADPCM);
    view.setUint16(VOICE_FIELD.seq, this.seq++);
    view.setInt32(VOICE_FIELD.sentAt, now | 0);
    view.setUint8(VOICE_FIELD.level, 100 + levelDbOf(samples));
    this.coder.encode(samples, wire.subarray(VOICE_FIELD.audio));
    return wire;
  }
}
