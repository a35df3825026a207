import type { Media } from '@convoy/contract';
import { EncodedPacket, EncodedVideoPacketSource, BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';
import sharp from 'sharp';
import type { TestUser } from './accounts';
import type { TestServer } from './test-server';

export const CLIP_LOCATION = '+46.0000+008.0000/';

/** 400×300 as stored and 300×400 as displayed, tagged with a location. */
export function taggedPhoto(): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width: 400, height: 300, channels: 3, background: 'orange', noise } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 0/1 0/1' } })
    .jpeg()
    .toBuffer();
}

export function taggedClip(durationS: number): Promise<Buffer> {
  return clipOf(
    'vp8',
    { codec: 'vp8' },
    Array.from({ length: durationS }, () => new Uint8Array(1000)),
  );
}

/** A frame of units with four-byte lengths, as H.264 and HEVC have in an MP4. */
export function frameOf(...units: Buffer[]): Buffer {
  return Buffer.concat(units.flatMap((unit) => [Buffer.of(0, 0, unit.length >> 8, unit.length), unit]));
}

/** A real container, turned a quarter and tagged with a location, around frames of a second each. */
export async function clipOf(
  codec: 'vp8' | 'avc' | 'hevc' | 'prores',
  decoderConfig: { codec: string; description?: Uint8Array },
  frames: Uint8Array[],
): Promise<Buffer> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, { rotation: 90 });
  output.setMetadataTags({ comment: CLIP_LOCATION, raw: { '©xyz': CLIP_LOCATION } });
  await output.start();
  for (const [second, frame] of frames.entries())
    await source.add(new EncodedPacket(frame, 'key', second, 1), {
      decoderConfig: { codedWidth: 320, codedHeight: 180, ...decoderConfig },
    });
  await output.finalize();
  if (!target.buffer) throw new Error('The clip was not written');
  return Buffer.from(target.buffer);
}

export function postFile(
  server: TestServer,
  token: string | undefined,
  bytes: Uint8Array,
): Promise<Response> {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'upload.jpg');
  return server.request('POST', '/media', { token, body });
}

/** Uploads a photo, or the given file, for something to claim. */
export async function upload(server: TestServer, user: TestUser, bytes?: Uint8Array): Promise<Media> {
  const response = await postFile(server, user.token, bytes ?? (await taggedPhoto()));
  if (!response.ok) throw new Error(await response.text());
  return (await response.json()) as Media;
}
