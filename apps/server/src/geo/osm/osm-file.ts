import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { text } from 'node:stream/consumers';
import { OperatorError } from '../../runtime/errors';
import type { OsmBlocks } from './elements';
import { pbfBlocks } from './read-pbf';
import { xmlBlocks } from './read-xml';

/** XML is parsed whole. It is for the small areas that openstreetmap.org exports. */
const MAX_XML_BYTES = 60_000_000;

/** Opens an extract in either format, whatever the file is called. */
export async function openOsm(file: string): Promise<OsmBlocks> {
  const head = await text(createReadStream(file, { end: 500 })).catch((cause: unknown) => {
    throw new OperatorError(`Cannot read ${file}.`, { cause });
  });
  const checked = <Value>(read: () => Value): Value => {
    try {
      return read();
    } catch (cause) {
      throw new OperatorError(`${basename(file)} is damaged or cut off. Download it again.`, { cause });
    }
  };
  if (head.includes('OSMHeader')) return checked(() => pbfBlocks(file)).map((block) => () => checked(block));
  if (!head.includes('<osm'))
    throw new OperatorError(
      `${basename(file)} is not an OpenStreetMap extract. It needs to be an .osm.pbf or .osm file.`,
    );
  if ((await stat(file)).size > MAX_XML_BYTES)
    throw new OperatorError('An XML extract can be at most 60 MB. Use an .osm.pbf file.');
  const xml = await readFile(file, 'utf8');
  return checked(() => xmlBlocks(xml));
}
