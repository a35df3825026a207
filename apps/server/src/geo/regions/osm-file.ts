import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { text } from 'node:stream/consumers';
import { DOMParser } from '@xmldom/xmldom';
import { OSMTransform } from 'osm-pbf-parser-node';
import { OperatorError } from '../../runtime/errors';

export type Tags = Record<string, string | undefined>;

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

/** XML is parsed whole. It is for the small areas that openstreetmap.org exports. */
const MAX_XML_BYTES = 60_000_000;

export async function osmFormatOf(file: string): Promise<'osm.pbf' | 'osm'> {
  const head = await text(createReadStream(file, { end: 500 })).catch(() => {
    throw new OperatorError(`Cannot read ${file}.`);
  });
  if (head.includes('OSMHeader')) return 'osm.pbf';
  if (head.includes('<osm')) return 'osm';
  throw new OperatorError(
    `${basename(file)} is not an OpenStreetMap extract. It needs to be an .osm.pbf or .osm file.`,
  );
}

/** Visits each element in the file's order: nodes, then ways, then relations. */
export async function readOsm(
  file: string,
  visit: (element: OsmElement) => void,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const format = await osmFormatOf(file);
  const { size } = await stat(file);
  if (format === 'osm' && size > MAX_XML_BYTES)
    throw new OperatorError('An XML extract can be at most 60 MB. Use an .osm.pbf file.');
  try {
    if (format === 'osm') return readXml(await readFile(file, 'utf8'), visit);
    const parser = new OSMTransform();
    // Fed by hand: the parser throws from inside its stream on a bad block, where a pipeline could not catch it.
    const feed = (chunk: Buffer): void => parser._transform(chunk, 'binary', () => {});
    parser.push = (elements: OsmElement[]) => (elements.forEach(visit), true);
    const source = createReadStream(file, { highWaterMark: 2 ** 20 });
    for await (const chunk of source) {
      feed(chunk as Buffer);
      onProgress(source.bytesRead / size);
    }
    parser._flush(() => {});
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`${basename(file)} is damaged or cut off. Download it again.`, { cause: error });
  }
}

function readXml(xml: string, visit: (element: OsmElement) => void): void {
  const document = new DOMParser({
    onError: (level, message) => {
      if (level !== 'warning') throw new Error(message);
    },
  }).parseFromString(xml, 'text/xml');
  for (const type of ['node', 'way', 'relation'] as const) {
    for (const element of document.getElementsByTagName(type)) {
      const read = (name: string, ...attributes: string[]): string[][] =>
        [...element.getElementsByTagName(name)].map((child) =>
          attributes.map((each) => child.getAttribute(each) ?? ''),
        );
      const number = (name: string): number => Number(element.getAttribute(name));
      const base = { id: number('id'), tags: Object.fromEntries(read('tag', 'k', 'v')) as Tags };
      if (type === 'node') visit({ ...base, type, lat: number('lat'), lon: number('lon') });
      else if (type === 'way') visit({ ...base, type, refs: read('nd', 'ref').map(Number) });
      else {
        const members = read('member', 'type', 'ref', 'role').map(([kind = '', ref, role = '']) => ({
          type: kind,
          ref: Number(ref),
          role,
        }));
        visit({ ...base, type, members });
      }
    }
  }
}
