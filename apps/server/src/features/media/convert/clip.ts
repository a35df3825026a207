import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_CLIP_S } from '@convoy/contract';
import {
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  FilePathTarget,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
} from 'mediabunny';
import { blankCameraData } from './camera-data';
import { blameFile, type Converted, type Job, UnusableFile } from './job';

/** A camera told to stop at the limit runs a few frames over. */
const OVERRUN_S = 0.5;

async function withMp4<Result>(path: string, read: (input: Input) => Promise<Result>): Promise<Result> {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4] });
  try {
    return await read(input);
  } finally {
    input.dispose();
  }
}

function removeCameraData(path: string): Promise<void> {
  return withMp4(path, async (input) => {
    const video = await input.getPrimaryVideoTrack();
    const codec = await video?.getCodec();
    if (!video || (codec !== 'avc' && codec !== 'hevc')) return;
    const decoderSettings = (await video.getDecoderConfig())?.description as Uint8Array;
    const file = await readFile(path);
    let offset = 0;
    // The reader does not say where a frame lies, but they were written in order.
    for await (const { data } of new EncodedPacketSink(video).packets()) {
      const start = file.indexOf(data, offset);
      offset = start + data.length;
      blankCameraData(file.subarray(start, offset), codec, decoderSettings);
    }
    await writeFile(path, file);
  });
}

/** Copies one picture track and one sound track into a new MP4. Tags and data tracks, which hold location, stay behind. */
export async function convertClip({ source, folder }: Job): Promise<Converted> {
  const input = new Input({ source: new FilePathSource(source), formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    const video = await input.getPrimaryVideoTrack();
    if (!video) throw new UnusableFile({ kind: 'no-picture' });
    const statedS = await video.getDurationFromMetadata();
    const durationS = await input.computeDuration();
    if (durationS > MAX_CLIP_S + OVERRUN_S) throw new UnusableFile({ kind: 'too-long', durationS });

    const target = join(folder, 'clip.mp4');
    const format = new Mp4OutputFormat({ fastStart: 'in-memory' });
    const output = new Output({ format, target: new FilePathTarget(target) });
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      tags: {},
      showWarnings: false,
    });
    // ProRes fits an MP4, but only Apple's devices could play it.
    if (!conversion.utilizedTracks.includes(video) || (await video.getCodec()) === 'prores')
      throw new UnusableFile({ kind: 'unsupported-video' });
    await conversion.execute();
    // Reading stops without complaint where a cut-off file ends.
    if ((await withMp4(target, (copy) => copy.computeDuration())) < (statedS ?? 0) - OVERRUN_S)
      throw new UnusableFile({ kind: 'cut-off', of: 'clip' });
    await removeCameraData(target);
    return { kind: 'clip', width: await video.getDisplayWidth(), height: await video.getDisplayHeight() };
  } catch (error) {
    throw blameFile(error, 'clip');
  } finally {
    input.dispose();
  }
}
