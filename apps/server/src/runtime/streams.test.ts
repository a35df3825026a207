import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { streamText, streamZip } from './streams';

test('a zip reads no further than its reader, and closes its file when they go', async () => {
  let [readBytes, isClosed] = [0, false];
  const content = new Readable({
    read(size) {
      readBytes += size;
      setImmediate(() => this.push(Buffer.alloc(size)));
    },
  });
  async function* entries() {
    try {
      yield { name: 'endless', content, isCompressed: true };
    } finally {
      isClosed = true;
    }
  }
  const zip = streamZip(entries());
  await once(content, 'pause');
  await expect.poll(() => zip.writableNeedDrain).toBe(true);
  expect(readBytes).toBeLessThan(2e6);
  zip.destroy();
  await expect.poll(() => content.destroyed && isClosed).toBe(true);
});

test('a failure part of the way breaks the zip', async () => {
  function* lines() {
    yield 'A start';
    throw new Error('The database has gone');
  }
  async function* entries() {
    yield { name: 'broken', content: streamText(lines()) };
  }
  await expect(buffer(streamZip(entries()))).rejects.toThrow('The database has gone');
});
