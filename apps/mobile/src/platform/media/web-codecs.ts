import {
  BlobSource,
  BufferTarget,
  CanvasSink,
  Conversion,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  QUALITY_MEDIUM,
  WEBM,
} from 'mediabunny';
import { CLIP_EDGE_PX, JPEG_QUALITY } from './framing';

function open(clip: Blob): Input {
  return new Input({ source: new BlobSource(clip), formats: [MP4, QTFF, WEBM, MATROSKA] });
}

/** Null if it is small and H.264 already, or if this browser cannot convert all of it. */
export async function shrinkToH264(clip: Blob): Promise<Blob | null> {
  const input = open(clip);
  const video = await input.getPrimaryVideoTrack();
  if (!video) return null;
  const size = [await video.getDisplayWidth(), await video.getDisplayHeight()];
  const scale = Math.min(1, CLIP_EDGE_PX / Math.max(...size));
  if (scale === 1 && (await video.getCodec()) === 'avc') return null;
  // H.264 needs even sides.
  const [width, height] = size.map((px) => 2 * Math.round((px * scale) / 2));
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({ format: new Mp4OutputFormat(), target }),
    tracks: 'primary',
    video: { codec: 'avc', width, height, fit: 'fill', quality: QUALITY_MEDIUM },
    tags: {},
    showWarnings: false,
  });
  if (conversion.discardedTracks.length > 0) return null;
  await conversion.execute();
  return target.buffer && new Blob([target.buffer], { type: 'video/mp4' });
}

/** Null if this browser cannot decode it. */
export async function firstFrameOf(clip: Blob): Promise<Blob | null> {
  const video = await open(clip).getPrimaryVideoTrack();
  if (!video || !(await video.canDecode())) return null;
  const frame = await new CanvasSink(video).getCanvas(await video.getFirstTimestamp());
  if (!frame) return null;
  return new Promise((resolve) =>
    (frame.canvas as HTMLCanvasElement).toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  );
}
