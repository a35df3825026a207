import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { CountryCode } from '@convoy/contract';
import { unzipSync } from 'fflate';
import { OperatorError } from '../../runtime/errors';
import { userAgent } from '../outside/user-agent';
import { countryName } from './countries';
import { parseGeoNames, type PostalTable } from './geonames';
import { postalTablePath } from './postal-tables';

const DOWNLOADS_URL = 'https://download.geonames.org/export/zip';

async function load(source: string): Promise<Uint8Array> {
  if (existsSync(source)) return readFile(source);
  const country = CountryCode.safeParse(source).data;
  if (!country) throw new OperatorError(`${source} is neither a file nor a two-letter country code.`);
  const url = `${DOWNLOADS_URL}/${country}.zip`;
  const fail = (reason: string): never => {
    throw new OperatorError(`Could not download ${url} (${reason}). Fetch it yourself and pass the file.`);
  };
  const response = await fetch(url, { headers: { 'user-agent': userAgent() } }).catch((error: Error) =>
    fail(String(error.cause ?? error.message)),
  );
  if (!response.ok) fail(`HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

function unpack(bytes: Uint8Array): Uint8Array {
  if (bytes[0] !== 0x50 || bytes[1] !== 0x4b || bytes[2] !== 0x03) return bytes;
  try {
    const filter = ({ name }: { name: string }): boolean =>
      /\.txt$/i.test(name) && !/readme|__MACOSX/i.test(name);
    return Object.values(unzipSync(bytes, { filter }))[0] ?? new Uint8Array();
  } catch {
    throw new OperatorError('That zip file is damaged or cut off.');
  }
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError('That file is not UTF-8 text, as GeoNames publishes it.');
  }
}

function toGeoNames(country: string, table: PostalTable): string {
  const lines = [...table.values()].flatMap(({ code, places }) =>
    places.map(({ name, state, lat, lon }) =>
      [country, code, name, state, '', '', '', '', '', lat, lon, ''].join('\t'),
    ),
  );
  return lines.join('\n');
}

/** Adds or replaces countries' tables from a GeoNames file, or downloads one. Returns a line for each. */
export async function addPostalTable(dataDir: string, source: string): Promise<string[]> {
  const tables = parseGeoNames(decode(unpack(await load(source))));
  if (tables.size === 0) throw new OperatorError('That file holds no postal codes.');
  const report: string[] = [];
  for (const [country, table] of tables) {
    const path = postalTablePath(dataDir, country);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await writeFile(`${path}.new`, toGeoNames(country, table));
    await rename(`${path}.new`, path);
    report.push(`Added ${table.size.toLocaleString('en')} postal codes for ${countryName(country)}.`);
  }
  return report;
}
