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

/** Seven copies, each missing another fifth of its time, as in a tunnel. */
export function withGaps(fixes: Fix[]): Fix[][] {
  const startTs = fixes[0]?.ts ?? 0;
  const tenthMs = ((fixes.at(-1)?.ts ?? 0) - startTs) / 10;
  return [2, 3, 4, 5, 6, 7, 8].map((middle) =>
    fixes.filter(({ ts }) => Math.abs(ts - startTs - middle * tenthMs) > tenthMs),
  );
}

/** As from an Android that gives 0 for two speeds in three. */
export function withFalseZeros(fixes: Fix[]): Fix[] {
  return fixes.map((fix, index) => (index % 3 === 0 ? fix : { ...fix, speedMps: 0 }));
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
