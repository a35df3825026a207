import { distanceM, type DriveStats, type Fix, isAccurate, measureDrive, SECOND_MS } from '@convoy/core';
import { readRecordings, withFalseZeros, withGaps } from '@convoy/sim';
import { formatDistance } from '@convoy/words';

// Prints the accuracy tables of docs/drives.md: `npm run accuracy -- <folder of recordings>`.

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

const recordings = readRecordings(process.argv[2] ?? '.');
const MEASURES = [(fixes: Fix[]): DriveStats => measureDrive(fixes).stats, measureLiterally];

console.log('| Recording | True distance | Ours | Literal rule | Top speed, ours | Top speed, literal |');
console.log('|---|---|---|---|---|---|');
for (const { name, fixes, truth } of recordings) {
  const results = MEASURES.map((measure) => measure(fixes));
  const cells = [
    name,
    formatDistance(truth.distanceM, 'km'),
    ...results.map((stats) => errorOf(stats.distanceM, truth.distanceM, 'm')),
    ...results.map((stats) => errorOf(stats.topSpeedMps, truth.topSpeedMps, 'm/s')),
  ];
  console.log(`| ${cells.join(' | ')} |`);
}

console.log('\n| Recording | With a gap, ours | With a gap, literal | Top speed with false zeros |');
console.log('|---|---|---|---|');
for (const { name, fixes, truth } of recordings.filter((each) => each.truth.distanceM > 0)) {
  const copies = withGaps(fixes);
  const meansM = MEASURES.map(
    (measure) => copies.reduce((sumM, copy) => sumM + measure(copy).distanceM, 0) / copies.length,
  );
  const topOf = (each: Fix[]): number => measureDrive(each).stats.topSpeedMps;
  const cells = [
    name,
    ...meansM.map((meanM) => errorOf(meanM, truth.distanceM, 'm')),
    errorOf(topOf(withFalseZeros(fixes)), topOf(fixes), 'm/s'),
  ];
  console.log(`| ${cells.join(' | ')} |`);
}
