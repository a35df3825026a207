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

function readDenseNodes(pbf: PbfReader): Record<'ids' | 'lats' | 'lons' | 'keysAndValues', number[]> {
  const nodes: ReturnType<typeof readDenseNodes> = { ids: [], lats: [], lons: [], keysAndValues: [] };
  pbf.readMessage((field) => {
    if (field === 1) nodes.ids = readDeltas(pbf);
    else if (field === 8) nodes.lats = readDeltas(pbf);
    else if (field === 9) nodes.lons = readDeltas(pbf);
    else if (field === 10) pbf.readPackedVarint(nodes.keysAndValues);
  }, null);
  return nodes;
}

class BlockReader {
  private readonly groups: Uint8Array[] = [];
  private readonly strings: string[] = [];
  private granularity = 100;
  private latOffset = 0;
  private lonOffset = 0;

  constructor(bytes: Uint8Array) {
    new PbfReader(bytes).readFields((field, _, pbf) => {
      if (field === 1) pbf.readMessage(() => this.strings.push(pbf.readString()), null);
      else if (field === 2) this.groups.push(pbf.readBytes());
      else if (field === 17) this.granularity = pbf.readVarint();
      else if (field === 19) this.latOffset = pbf.readVarint(true);
      else if (field === 20) this.lonOffset = pbf.readVarint(true);
    }, null);
  }

  /** One at a time, so that each is collected young. A whole block of them would outlive that, and swell the heap. */
  *[Symbol.iterator](): Generator<OsmElement> {
    for (const group of this.groups) {
      const pbf = new PbfReader(group);
      for (let field = pbf.nextField(); field; field = pbf.nextField()) {
        if (field === 2) {
          const { ids, lats, lons, keysAndValues } = readDenseNodes(pbf);
          for (let index = 0, at = 0; index < ids.length; index++, at++) {
            let tags: Tags | null = null;
            while (keysAndValues[at])
              (tags ??= {})[this.text(keysAndValues[at++])] = this.text(keysAndValues[at++]);
            yield this.node(ids[index] ?? 0, lats[index] ?? 0, lons[index] ?? 0, tags);
          }
        } else if (field <= 4)
          yield this.readElement(pbf, field === 1 ? 'node' : field === 3 ? 'way' : 'relation');
      }
    }
  }

  private text(index = 0): string {
    return this.strings[index] ?? '';
  }

  private node(id: number, lat: number, lon: number, tags: Tags | null): OsmElement {
    const latE7 = Math.round((this.latOffset + this.granularity * lat) / NANODEGREES_PER_E7);
    const lonE7 = Math.round((this.lonOffset + this.granularity * lon) / NANODEGREES_PER_E7);
    return { type: 'node', id, latE7, lonE7, tags };
  }

  private readElement(pbf: PbfReader, type: OsmElement['type']): OsmElement {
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
    if (type === 'node') return this.node(id, lat, lon, keys.length > 0 ? tags : null);
    if (type === 'way') return { type, id, refs, tags };
    const members = refs.map((ref, index) => ({
      type: ELEMENT_TYPES[types[index] ?? 0] ?? 'node',
      ref,
      role: this.text(roles[index]),
    }));
    return { type, id, members, tags };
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
    if (type === 'OSMData') blocks.push(() => new BlockReader(inflate(readRange(file, start, blobBytes))));
  }
  return blocks;
}
