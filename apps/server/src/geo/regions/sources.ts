import { statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { OperatorError } from '../../runtime/errors';
import { editionOf, request } from './download';
import { findAtGeofabrik, titleOf } from './geofabrik';

export const isUrl = (text: string): boolean => /^https?:\/\//i.test(text);

function nameOfFile(path: string): string {
  return titleOf(basename(path.replace(/\?.*$/, '')).replace(/(-latest|-\d{6})?(\.osm)?(\.pbf)?$/i, ''));
}

/** Where the extract that an operator means is, and what to call it. */
export async function locate(
  source: string,
  geofabrikUrl?: string,
): Promise<{ name: string; location: string; keys?: string[] }> {
  if (isUrl(source)) return { name: nameOfFile(source), location: source };
  if (statSync(source, { throwIfNoEntry: false })?.isFile())
    return { name: nameOfFile(source), location: resolve(source) };
  if (/^[./~]|\.\w+$/.test(source)) throw new OperatorError(`There is no file at ${source}.`);
  return findAtGeofabrik(source, geofabrikUrl);
}

/** Changes when the extract does. Null where its server does not say. */
export async function editionAt(location: string): Promise<string | null> {
  if (isUrl(location)) return editionOf(await request(location, { method: 'HEAD' }));
  const { size, mtimeMs } = statSync(location);
  return `${size} bytes at ${mtimeMs}`;
}
