import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { ELEMENT_TYPES, type OsmBlocks, type OsmElement, type Tags } from './elements';

// The numbers of fields are those of the format's fileformat.proto and osmformat.proto.

/** The format's own limit. */
const MAX_BLOCK_BYTES = 2 ** 25;
const NANODEGREES_PER_E7 = 100;

function readRange(file: string, position: number, length: number): Buffer {
  if (length > MAX_BLOCK_BYTES) throw new Error('A block is too long');
  const [bytes, descriptor] = [Buffer.allocUnsafe(length), openSync(file, 'r')];
  try {
    if (readSync(descriptor, bytes, 0, length, position) < length) throw new Error('A block is cut off');
    return bytes;
  } finally {
    closeSync(descriptor);
  }
}

function inflate(blob: Buffer): Uint8Array {
  let [content, rawBytes]: [Uint8Array | null, number] = [null, 0];
  new PbfReader(blob).readFields((field, _, pbf) => {
    if (field === 1) content = pbf.readBytes();
    else if (field === 2) rawBytes = Math.min(pbf.readVarint(), MAX_BLOCK_BYTES);
    else if (field === 3)
      content = inflateSync(pbf.readBytes(), {
        chunkSize: rawBytes + 1024,
        maxOutputLength: MAX_BLOCK_BYTES,
      });
  }, null);
  if (!content) throw new Error('A block is not compressed with zlib');
  return content;
}

function readDeltas(pbf: PbfReader): number[] {
  const values: number[] = [];
  for (let end = pbf.readPackedEnd(), value = 0; pbf.pos < end;) values.push((value += pbf.readSVarint()));
  return values;
}

class BlockReader {
  readonly elements: OsmElement[] = [];
  private readonly strings: string[] = [];
  private granularity = 100;
  private latOffset = 0;
  private lonOffset = 0;

  constructor(bytes: Uint8Array) {
    const groups: Uint8Array[] = [];
    new PbfReader(bytes).readFields((field, _, pbf) => {
      if (field === 1) pbf.readMessage(() => this.strings.push(pbf.readString()), null);
      else if (field === 2) groups.push(pbf.readBytes());
      else if (field === 17) this.granularity = pbf.readVarint();
      else if (field === 19) this.latOffset = pbf.readVarint(true);
      else if (field === 20) this.lonOffset = pbf.readVarint(true);
    }, null);
    for (const group of groups) {
      new PbfReader(group).readFields((field, _, pbf) => {
        if (field === 2) this.readDenseNodes(pbf);
        else if (field <= 4) this.readElement(pbf, field === 1 ? 'node' : field === 3 ? 'way' : 'relation');
      }, null);
    }
  }

  private text(index = 0): string {
    return this.strings[index] ?? '';
  }

  private addNode(id: number, lat: number, lon: number, tags: Tags | null): void {
    const latE7 = Math.round((this.latOffset + this.granularity * lat) / NANODEGREES_PER_E7);
    const lonE7 = Math.round((this.lonOffset + this.granularity * lon) / NANODEGREES_PER_E7);
    this.elements.push({ type: 'node', id, latE7, lonE7, tags });
  }

  private readDenseNodes(pbf: PbfReader): void {
    let [ids, lats, lons]: [number[], number[], number[]] = [[], [], []];
    const keysAndValues: number[] = [];
    pbf.readMessage((field) => {
      if (field === 1) ids = readDeltas(pbf);
      else if (field === 8) lats = readDeltas(pbf);
      else if (field === 9) lons = readDeltas(pbf);
      else if (field === 10) pbf.readPackedVarint(keysAndValues);
    }, null);
    for (let index = 0, at = 0; index < ids.length; index++, at++) {
      let tags: Tags | null = null;
      while (keysAndValues[at])
        (tags ??= {})[this.text(keysAndValues[at++])] = this.text(keysAndValues[at++]);
      this.addNode(ids[index] ?? 0, lats[index] ?? 0, lons[index] ?? 0, tags);
    }
  }

  private readElement(pbf: PbfReader, type: OsmElement['type']): void {
    let [id, lat, lon] = [0, 0, 0];
    let refs: number[] = [];
    const keys: number[] = [];
    const values: number[] = [];
    const roles: number[] = [];
    const types: number[] = [];
    pbf.readMessage((field) => {
      if (field === 1) id = type === 'node' ? pbf.readSVarint() : pbf.readVarint(true);
      else if (field === 2) pbf.readPackedVarint(keys);
      else if (field === 3) pbf.readPackedVarint(values);
      else if (type === 'way') refs = field === 8 ? readDeltas(pbf) : refs;
      else if (type === 'node' && field === 8) lat = pbf.readSVarint();
      else if (type === 'node' && field === 9) lon = pbf.readSVarint();
      else if (field === 8) pbf.readPackedVarint(roles);
      else if (field === 9) refs = readDeltas(pbf);
      else if (field === 10) pbf.readPackedVarint(types);
    }, null);
    const tags: Tags = {};
    for (let index = 0; index < keys.length; index++) tags[this.text(keys[index])] = this.text(values[index]);
    if (type === 'node') this.addNode(id, lat, lon, keys.length > 0 ? tags : null);
    else if (type === 'way') this.elements.push({ type, id, refs, tags });
    else {
      const members = refs.map((ref, index) => ({
        type: ELEMENT_TYPES[types[index] ?? 0] ?? 'node',
        ref,
        role: this.text(roles[index]),
      }));
      this.elements.push({ type, id, members, tags });
    }
  }
}

/** Finds a file's blocks from their headers alone, so one that is cut off is refused before any work is done. */
export function pbfBlocks(file: string): OsmBlocks {
  const blocks: OsmBlocks = [];
  const { size } = statSync(file);
  for (let position = 0; position < size;) {
    const headerBytes = readRange(file, position, 4).readUInt32BE();
    let [type, blobBytes] = ['', 0];
    new PbfReader(readRange(file, position + 4, headerBytes)).readFields((field, _, pbf) => {
      if (field === 1) type = pbf.readString();
      else if (field === 3) blobBytes = pbf.readVarint();
    }, null);
    const start = position + 4 + headerBytes;
    position = start + blobBytes;
    if (position > size || !type) throw new Error('The last block is cut off');
    if (type === 'OSMData')
      blocks.push(() => new BlockReader(inflate(readRange(file, start, blobBytes))).elements);
  }
  return blocks;
}
