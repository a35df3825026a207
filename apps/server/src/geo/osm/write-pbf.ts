import { appendFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { ELEMENT_TYPES, type OsmElement, type OsmNode, type OsmRelation, type OsmWay } from './elements';

// The numbers of fields are those of the format's fileformat.proto and osmformat.proto.

const ELEMENTS_PER_BLOCK = 2000;

type Intern = (text?: string) => number;

function encode(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const deltasOf = (values: number[]): number[] =>
  values.map((value, index) => (index === 0 ? value : value - (values[index - 1] ?? 0)));

function writeDenseNodes(pbf: PbfWriter, nodes: OsmNode[], intern: Intern): void {
  pbf.writePackedSVarint(1, deltasOf(nodes.map(({ id }) => id)));
  pbf.writePackedSVarint(8, deltasOf(nodes.map(({ latE7 }) => latE7)));
  pbf.writePackedSVarint(9, deltasOf(nodes.map(({ lonE7 }) => lonE7)));
  const keysAndValues: number[] = [];
  for (const { tags } of nodes) {
    if (tags) for (const key in tags) keysAndValues.push(intern(key), intern(tags[key]));
    keysAndValues.push(0);
  }
  pbf.writePackedVarint(10, keysAndValues);
}

function writeElement(pbf: PbfWriter, element: OsmWay | OsmRelation, intern: Intern): void {
  pbf.writeVarintField(1, element.id);
  pbf.writePackedVarint(2, Object.keys(element.tags).map(intern));
  pbf.writePackedVarint(3, Object.values(element.tags).map(intern));
  if (element.type === 'way') return pbf.writePackedSVarint(8, deltasOf(element.refs));
  const roles = element.members.map(({ role }) => intern(role));
  const types = element.members.map(({ type }) => ELEMENT_TYPES.indexOf(type));
  pbf.writePackedVarint(8, roles);
  pbf.writePackedSVarint(9, deltasOf(element.members.map(({ ref }) => ref)));
  pbf.writePackedVarint(10, types);
}

/** Of elements that are all of one type. */
function encodeBlock(elements: OsmElement[]): Uint8Array {
  const strings = new Map<string, number>();
  // Index 0 ends a node's tags, so no text may have it.
  const intern: Intern = (text = '') => strings.get(text) ?? strings.set(text, strings.size + 1).size;
  const group = encode((pbf) => {
    const nodes = elements.filter((element) => element.type === 'node');
    if (nodes.length > 0) pbf.writeMessage(2, () => writeDenseNodes(pbf, nodes, intern), null);
    for (const element of elements) {
      if (element.type !== 'node')
        pbf.writeMessage(element.type === 'way' ? 3 : 4, () => writeElement(pbf, element, intern), null);
    }
  });
  return encode((pbf) => {
    pbf.writeMessage(1, () => ['', ...strings.keys()].forEach((text) => pbf.writeStringField(1, text)), null);
    pbf.writeBytesField(2, group);
  });
}

/** Appends blocks to an .osm.pbf file. Elements must come in the format's order. */
export class OsmPbfWriter {
  private waiting: OsmElement[] = [];

  constructor(readonly file: string) {}

  /** A whole file starts with this. */
  writeHeader(): this {
    const features = ['OsmSchema-V0.6', 'DenseNodes'];
    const header = encode((pbf) => features.forEach((feature) => pbf.writeStringField(4, feature)));
    this.append('OSMHeader', header);
    return this;
  }

  add(element: OsmElement): void {
    if (this.waiting.length === ELEMENTS_PER_BLOCK || this.waiting[0]?.type !== element.type) this.flush();
    this.waiting.push(element);
  }

  flush(): void {
    if (this.waiting.length > 0) this.append('OSMData', encodeBlock(this.waiting));
    this.waiting = [];
  }

  private append(type: string, content: Uint8Array): void {
    const blob = encode((pbf) => {
      pbf.writeVarintField(2, content.length);
      pbf.writeBytesField(3, deflateSync(content, { level: 1 }));
    });
    const header = encode((pbf) => {
      pbf.writeStringField(1, type);
      pbf.writeVarintField(3, blob.length);
    });
    const length = Buffer.alloc(4);
    length.writeUInt32BE(header.length);
    appendFileSync(this.file, Buffer.concat([length, header, blob]));
  }
}
