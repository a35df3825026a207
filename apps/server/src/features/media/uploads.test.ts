import { execFileSync } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isTemporary, posterNameOf, uploadMedia } from '@convoy/client';
import { MAX_CLIP_BYTES, MAX_PHOTO_BYTES, sizedUrl } from '@convoy/contract';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import type { TestUser } from '../../../test/accounts';
import {
  CLIP_LOCATION,
  clipOf,
  frameOf,
  postFile,
  taggedClip,
  taggedPhoto,
  upload,
} from '../../../test/media';
import { useTestServer } from '../../../test/test-server';

const server = useTestServer();
const SIZES = ['full', 'feed', 'thumb'] as const;
const download = async (url: string) => Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const firstHalf = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);
let ann: TestUser;
beforeAll(async () => void (ann = await server.signUp()));

test('a photo comes back upright and without metadata at every size', async () => {
  const original = await taggedPhoto();
  expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
  const photo = await upload(server, ann, original);
  expect(photo).toMatchObject({ kind: 'photo', width: 300, height: 400 });
  for (const size of SIZES) {
    const { width, height, exif } = await sharp(await download(sizedUrl(photo.url, size))).metadata();
    expect([width, height, exif]).toEqual([300, 400, undefined]);
  }
});

test('a large photo gets smaller sizes', async () => {
  const { url } = await upload(server, ann, await blank(3000, 2000).png().toBuffer());
  const widthOf = async (size: (typeof SIZES)[number]) =>
    (await sharp(await download(sizedUrl(url, size))).metadata()).width;
  expect(await Promise.all(SIZES.map(widthOf))).toEqual([3000, 1440, 480]);
});

test('a clip is known by its content, loses its location and serves ranges', async () => {
  const original = await taggedClip(60);
  expect(original.includes(CLIP_LOCATION)).toBe(true);
  const clip = await upload(server, ann, original);
  expect(clip).toMatchObject({ kind: 'clip', width: 180, height: 320 });
  expect((await download(clip.url)).includes(CLIP_LOCATION)).toBe(false);
  const part = await fetch(server.url + clip.url, { headers: { range: 'bytes=4-7' } });
  expect([part.status, await part.text()]).toEqual([206, 'ftyp']);
});

test.each([
  ['avc', 'avc1.42001e', '0142001effe000', '06', '6588'],
  ['hevc', 'hvc1.1.6.L93.B0', '010160000000b000000000005df000fcfdf8f800000f00', '4e01', '2601'],
] as const)(
  'a dashcam’s GPS between %s frames is blanked, and the rest of each frame stays',
  async (codec, name, settings, sei, slice) => {
    const hex = (text: string) => Buffer.from(text, 'hex');
    const message = (type: string, payload: Buffer) =>
      Buffer.concat([hex(sei + type), Buffer.of(payload.length), payload, hex('80')]);
    const gps = Buffer.from(`sixteen byte id ${CLIP_LOCATION}`);
    const [lightLevel, picture] = [message('90', hex('03e80190')), hex(`${slice}abcdef`)];
    const frame = frameOf(lightLevel, message('05', gps), picture);
    const { url } = await upload(
      server,
      ann,
      await clipOf(codec, { codec: name, description: hex(settings) }, [frame, frame, frame]),
    );
    const served = await download(url);
    expect(served.includes(CLIP_LOCATION)).toBe(false);
    expect(served.includes(frameOf(lightLevel, message('03', Buffer.alloc(gps.length, 0xff)), picture))).toBe(
      true,
    );
  },
);

test.each([
  ['an empty file', async () => Buffer.alloc(0), 400, /empty/],
  ['a drawing with scripts', async () => Buffer.from('<svg><script/></svg>'), 400, /Use a JPEG/],
  ['half a photo', async () => firstHalf(await taggedPhoto()), 400, /cut off/],
  ['half a clip', async () => firstHalf(await taggedClip(20)), 400, /cut off/],
  ['a long clip', () => taggedClip(62), 400, /at most 60 seconds/],
  ['too many pixels', () => blank(9000, 8000).jpeg().toBuffer(), 400, /megapixels/],
  ['a heavy photo', async () => Buffer.concat([await taggedPhoto()], MAX_PHOTO_BYTES + 1), 413, /30 MB/],
  ['a heavy clip', async () => Buffer.concat([await taggedClip(1)], MAX_CLIP_BYTES + 1), 413, /200 MB/],
])('%s is refused with the cause and leaves nothing', async (_name, make, status, cause) => {
  const response = await postFile(server, ann.token, await make());
  expect(await response.json()).toMatchObject({ message: expect.stringMatching(cause) });
  expect(response.status).toBe(status);
  expect(await readdir(join(server.settings.DATA_DIR, 'media/incoming'))).toEqual([]);
});

test('an upload needs a session and a file', async () => {
  expect((await postFile(server, undefined, await taggedPhoto())).status).toBe(401);
  expect((await server.request('POST', '/media', { token: ann.token, body: {} })).status).toBe(400);
});

test('the client tells a lost signal from a file that will never go', async () => {
  const { phone, driver } = await server.phoneOf(ann);
  const name = phone.files.add(await taggedPhoto());
  const canRetry = (file: string) => uploadMedia(driver, file).catch(isTemporary);
  phone.network.setOnline(false);
  expect(await canRetry(name)).toBe(true);
  phone.network.setOnline(true);
  expect(await canRetry(phone.files.add(Buffer.from('text')))).toBe(false);
  expect(await canRetry('missing')).toBe(false);
  expect(await uploadMedia(driver, name)).toMatchObject({ width: 300, height: 400 });
});

test.runIf(process.env.REAL_DATA_DIR)(
  'phone media keeps its displayed size and loses its location',
  async () => {
    const folder = join(process.env.REAL_DATA_DIR!, 'media');
    const { files } = JSON.parse(await readFile(join(folder, 'manifest.json'), 'utf8'));
    const tagsOf = (input: Buffer, ...tags: string[]) =>
      execFileSync('exiftool', ['-ee', '-s3', ...tags, '-'], { input })
        .toString()
        .trim();
    const locationIn = (input: Buffer) => tagsOf(input, '-location:all', '-*gps*', '-*location*');
    expect(files.length).toBeGreaterThan(0);
    for (const { file, reference } of files) {
      const original = await readFile(join(folder, file));
      if (reference.has_location) expect(locationIn(original), file).not.toBe('');
      const { url, kind, width, height } = await upload(server, ann, original);
      expect([width, height], file).toEqual([reference.display_width, reference.display_height]);
      const served = await download(url);
      expect(tagsOf(served, '-AudioFormat'), `sound of ${file}`).toBe(tagsOf(original, '-AudioFormat'));
      const stored = tagsOf(served, '-ImageSize').split('x').map(Number);
      const isTurned = kind === 'clip' && Number(tagsOf(served, '-Rotation')) % 180 === 90;
      expect(isTurned ? stored.reverse() : stored, file).toEqual([width, height]);
      for (const size of SIZES) expect(locationIn(await download(sizedUrl(url, size))), file).toBe('');
      expect((await postFile(server, ann.token, firstHalf(original))).status, `half of ${file}`).toBe(400);
    }
  },
  120_000,
);

test('a clip is sent with its poster, which must be its sender’s own photo', async () => {
  const { phone, driver } = await server.phoneOf(ann);
  const name = phone.files.add(await taggedClip(2));
  expect((await uploadMedia(driver, name)).posterUrl).toBeNull();
  phone.files.kept.set(posterNameOf(name), new Blob([await taggedPhoto()]));
  const { posterUrl } = await uploadMedia(driver, name);
  const { width, height, exif } = await sharp(await download(posterUrl)).metadata();
  expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });

  const strangers = await upload(server, await server.signUp());
  for (const posterId of [strangers.id, '../elsewhere']) {
    const body = new FormData();
    body.append('file', phone.files.kept.get(name));
    const response = await server.request('POST', `/media?posterId=${posterId}`, { token: ann.token, body });
    expect(await response.json()).toMatchObject({ fields: { posterId: expect.any(String) } });
  }
});

test('ProRes, which most viewers could not see, is refused with what to use instead', async () => {
  const clip = await clipOf('prores', { codec: 'apch' }, [new Uint8Array(1000)]);
  await expect(upload(server, ann, clip)).rejects.toThrow(/not supported. Use H.264/);
});
