import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { ZipFile } from 'yazl';

const CHUNK_CHARACTERS = 32 * 1024;

/** Makes text only as fast as it is read, and lets waiting positions and voice through after each chunk. */
export function streamText(pieces: Iterable<string> | AsyncIterable<string>): Readable {
  async function* chunks(): AsyncIterable<string> {
    let chunk = '';
    for await (const piece of pieces) {
      if ((chunk += piece).length < CHUNK_CHARACTERS) continue;
      yield chunk;
      chunk = '';
      await setImmediate();
    }
    yield chunk;
  }
  return Readable.from(chunks(), { objectMode: false });
}

export interface ZipEntry {
  name: string;
  content: Readable;
  /** Photos and clips would not shrink any further. */
  isCompressed?: boolean;
}

/** Asks for each entry only once the last has been read. A failure breaks the stream, so no short zip looks whole. */
export function streamZip(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const reading = new AbortController();
  output.on('close', () => reading.abort());
  const fail = (error: Error): void => void output.destroy(error);
  async function fill(): Promise<void> {
    for await (const { name, content, isCompressed } of entries) {
      zip.addReadStream(content, name, { compress: !isCompressed });
      await finished(addAbortSignal(reading.signal, content));
    }
    zip.end();
  }
  zip.on('error', fail);
  fill().catch(fail);
  return output;
}
