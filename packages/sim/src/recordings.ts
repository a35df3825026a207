import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Fix } from '@convoy/core';

export interface Recording {
  name: string;
  fixes: Fix[];
  truth: { distanceM: number; topSpeedMps: number | null };
}

interface Manifest {
  files: { file: string; truth: { distance_m: number; top_speed_mps: number | null } }[];
}

/** Reads a folder's `manifest.json` and its CSV files of `ts,lat,lon,accuracy,speed,heading`. */
export function readRecordings(folder: string): Recording[] {
  const { files } = JSON.parse(readFileSync(join(folder, 'manifest.json'), 'utf8')) as Manifest;
  return files.map(({ file, truth }) => ({
    name: basename(file, '.csv'),
    truth: { distanceM: truth.distance_m, topSpeedMps: truth.top_speed_mps },
    fixes: readFileSync(join(folder, file), 'utf8')
      .trim()
      .split(/\r?\n/)
      .slice(1)
      .map((row) => {
        const [ts, lat, lon, accuracyM = null, speedMps = null, heading = null] = row
          .split(',')
          .map((cell) => (cell === '' ? null : Number(cell)));
        return { ts: ts ?? 0, lat: lat ?? 0, lon: lon ?? 0, accuracyM, speedMps, heading };
      }),
  }));
}
