import { ADPCM_BLOCK_BYTES } from '@convoy/core';
import { z } from 'zod';
import { ById, post } from './common';

// The layout is in docs/protocol.md.
export const VOICE_PATH = '/api/v1/voice';
export const CODEC_IMA_ADPCM = 1;
export const VOICE_FIELD = { codec: 0, seat: 1, seq: 3, sentAt: 5, level: 9, audio: 10 } as const;
export const VOICE_FRAME_BYTES = VOICE_FIELD.audio + ADPCM_BLOCK_BYTES;
export const MAX_SPEAKERS = 20;
export const MAX_FORWARDED_SPEAKERS = 4;
/** A listener sends the text frame `ack` after this many frames, and the server waits for it before sending many more. */
export const FRAMES_PER_ACK = 16;
/** Closes a socket whose session has opened another, as a second browser tab does. */
export const VOICE_REPLACED_CODE = 4409;

export const voiceContract = {
  token: post('/convoys/{id}/voice-token')
    .input(ById)
    .output(z.object({ token: z.string() })),
};
