import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import type { Bounds } from '@convoy/core';
import type * as Valhalla from '@valhallajs/valhallajs';
import { OperatorError } from '../../runtime/errors';
import { packageEntryDir } from '../../runtime/paths';
import { osmFormatOf } from './osm-file';
import template from './valhalla-config.json' with { type: 'json' };

const PACKAGE = '@valhallajs/valhallajs';
export const NO_VALHALLA = `Valhalla has no build for ${process.platform} on ${process.arch}, so routes are direct lines. Set VALHALLA_URL for road routes.`;

const DRIVES_ON_LEFT = new Set(
  `AG AI AU BB BD BM BN BS BT BW CC CK CX CY DM FJ FK GB GD GG GY HK ID IE IM IN JE JM JP KE KI KN KY LC LK LS MO MS MT
  MU MV MW MY MZ NA NF NP NR NU NZ PG PK PN SB SC SG SH SR SZ TC TH TK TL TO TT TV TZ UG VC VG VI WS ZA ZM ZW`.split(
    /\s+/,
  ),
);

function findToolsDir(): string | null {
  try {
    const folder = join(packageEntryDir(PACKAGE), process.platform, process.arch);
    return existsSync(folder) ? folder : null;
  } catch {
    // The package is optional, and is not installed where it has no binaries.
    return null;
  }
}

const TOOLS_DIR = findToolsDir();
export const HAS_VALHALLA = TOOLS_DIR !== null;

function configFor(regionDir: string, more: object = {}): object {
  return { ...template, mjolnir: { ...template.mjolnir, tile_dir: join(regionDir, 'roads'), ...more } };
}

export function openValhalla(regionDir: string): Valhalla.Actor {
  const { Actor } = createRequire(import.meta.url)(PACKAGE) as typeof Valhalla;
  return new Actor(configFor(regionDir));
}

/** Valhalla takes the side of the road from a country's boundary, which most extracts hold only in part. */
function boundaryXml([west, south, east, north]: Bounds, country: string): string {
  const corners = [
    [west - 1, south - 1],
    [east + 1, south - 1],
    [east + 1, north + 1],
    [west - 1, north + 1],
  ];
  // It goes by the name alone, in spellings of its own, and ignores a boundary that is named France.
  const name = DRIVES_ON_LEFT.has(country) ? 'Australia' : 'Canada';
  const tags = {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: 2,
    'ISO3166-1:alpha2': country,
    name,
    'name:en': name,
  };
  return `<?xml version="1.0"?><osm version="0.6">
${corners.map(([lon, lat], index) => `<node id="${index + 1}" lat="${lat}" lon="${lon}"/>`).join('')}
<way id="1">${[1, 2, 3, 4, 1].map((ref) => `<nd ref="${ref}"/>`).join('')}</way>
<relation id="1"><member type="way" ref="1" role="outer"/>
${Object.entries(tags)
  .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
  .join('')}</relation></osm>`;
}

export async function buildRoads(
  regionDir: string,
  extractFile: string,
  bounds: Bounds,
  country: string,
): Promise<void> {
  const workDir = join(regionDir, 'work');
  await mkdir(workDir);
  // The tools go by a file's extension, which a download may lack.
  const source = join(workDir, `extract.${await osmFormatOf(extractFile)}`);
  await symlink(resolve(extractFile), source);
  await writeFile(join(workDir, 'boundary.osm'), boundaryXml(bounds, country));
  await writeFile(
    join(workDir, 'config.json'),
    JSON.stringify(configFor(regionDir, { admin: join(workDir, 'admin.sqlite') })),
  );
  for (const [tool, input] of [
    ['valhalla_build_admins', 'boundary.osm'],
    ['valhalla_build_tiles', source],
  ] as const) {
    const options = { cwd: workDir, maxBuffer: Infinity };
    await promisify(execFile)(join(TOOLS_DIR ?? '', tool), ['--config', 'config.json', input], options).catch(
      (error: Error) => {
        throw new OperatorError(
          `Valhalla could not build the roads: ${error.message.trim().split('\n').at(-1)}`,
        );
      },
    );
  }
  await rm(workDir, { recursive: true });
}
