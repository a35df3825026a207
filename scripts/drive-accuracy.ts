import {
  distanceM,
  type DriveStats,
  type Fix,
  formatDistance,
  isAccurate,
  measureDrive,
  SECOND_MS,
} from '@convoy/core';
import { readRecordings } from '@convoy/sim';

// Prints the accuracy table of docs/drives.md: `npm run accuracy -- <folder of recordings>`.

/** The rule taken at its word: every segment between fixes of 30 m or better that is under 90 m/s. */
function measureLiterally(fixes: Fix[]): Pick<DriveStats, 'distanceM' | 'topSpeedMps'> {
  const stats = { distanceM: 0, topSpeedMps: 0 };
  fixes.filter(isAccurate).forEach((fix, index, kept) => {
    const last = kept[index - 1] ?? fix;
    const speedMps = (distanceM(last, fix) * SECOND_MS) / (fix.ts - last.ts);
    if (!(speedMps >= 0 && speedMps <= 90)) return;
    stats.distanceM += distanceM(last, fix);
    stats.topSpeedMps = Math.max(stats.topSpeedMps, speedMps);
  });
  return stats;
}

function errorOf(measured: number, truth: number | null, unit: string): string {
  if (truth === null) return '–';
  return truth === 0 ? `${Math.round(measured)} ${unit}` : `${(100 * (measured / truth - 1)).toFixed(1)}%`;
}

console.log('| Recording | True distance | Ours | Literal rule | Top speed, ours | Top speed, literal |');
console.log('|---|---|---|---|---|---|');
for (const { name, fixes, truth } of readRecordings(process.argv[2] ?? '.')) {
  const results = [measureDrive(fixes).stats, measureLiterally(fixes)];
  const cells = [
    name,
    formatDistance(truth.distanceM, 'km'),
    ...results.map((stats) => errorOf(stats.distanceM, truth.distanceM, 'm')),
    ...results.map((stats) => errorOf(stats.topSpeedMps, truth.topSpeedMps, 'm/s')),
  ];
  console.log(`| ${cells.join(' | ')} |`);
}
