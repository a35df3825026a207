import { ACCELERATION_MPS2, CORNERING_MPS2, measureDrive, RADIANS_PER_DEGREE, wrapDeg } from '@convoy/core';
import { describe, expect, test } from 'vitest';
import { readRecordings, withFalseZeros, withGaps } from './recordings';

const folder = process.env.REAL_DATA_DIR;

const ALTERATIONS = {
  'as they are': (fixes) => fixes,
  reversed: (fixes) => fixes.map((fix) => ({ ...fix, ts: fixes[0].ts + fixes.at(-1).ts - fix.ts })),
  'with no speed': (fixes) => fixes.map((fix) => ({ ...fix, speedMps: null })),
  'with a speed of 0': (fixes) => fixes.map((fix) => ({ ...fix, speedMps: 0 })),
  'with a speed that is often 0': withFalseZeros,
  'at half the rate': (fixes) => fixes.filter((_, index) => index % 2 === 0 || index === fixes.length - 1),
};

describe.runIf(folder)('real recordings', () => {
  const recordings = folder ? readRecordings(`${folder}/traces`) : [];

  test.each(Object.keys(ALTERATIONS))('are as long as their targets allow, %s', (alteration) => {
    expect(recordings.length).toBeGreaterThan(0);
    for (const { name, fixes, truth } of recordings) {
      const { distanceM } = measureDrive(ALTERATIONS[alteration](fixes)).stats;
      expect(Math.abs(distanceM - truth.distanceM), name).toBeLessThanOrEqual(
        truth.distanceM * (truth.distanceM > 10_000 ? 0.025 : 0.04),
      );
    }
  });

  test('keep their top speed within 10% when the speed is often 0', () => {
    for (const { name, fixes } of recordings) {
      const [wholeMps, zeroedMps] = [fixes, withFalseZeros(fixes)].map(
        (each) => measureDrive(each).stats.topSpeedMps,
      );
      expect(Math.abs(zeroedMps - wholeMps), name).toBeLessThanOrEqual(0.1 * wholeMps);
    }
  });

  test('lose less to a gap, taken together, than its straight line would', () => {
    const meanError = (alter) =>
      recordings
        .filter(({ truth }) => truth.distanceM > 0)
        .flatMap(({ fixes, truth }) =>
          withGaps(fixes.map(alter)).map((each) =>
            Math.abs(measureDrive(each).stats.distanceM / truth.distanceM - 1),
          ),
        )
        .reduce((mean, error, _, all) => mean + error / all.length, 0);
    expect(meanError((fix) => fix)).toBeLessThan(meanError((fix) => ({ ...fix, heading: null })));
  });

  test('corner, brake and gather speed about as hard as route times assume', () => {
    const moments = recordings.flatMap(({ fixes }) =>
      fixes.slice(1).flatMap((fix, index) => {
        const before = fixes[index];
        const elapsedS = (fix.ts - before.ts) / 1000;
        const isMeasured = [before, fix].every(({ speedMps, heading }) => speedMps > 3 && heading);
        if (!isMeasured || elapsedS < 0.9 || elapsedS > 7) return [];
        const turnRate = (Math.abs(wrapDeg(fix.heading - before.heading)) * RADIANS_PER_DEGREE) / elapsedS;
        return {
          radiusM: fix.speedMps / turnRate,
          sidewaysMps2: fix.speedMps * turnRate,
          forwardsMps2: Math.abs(fix.speedMps - before.speedMps) / elapsedS,
        };
      }),
    );
    const quantile = (values, share) => values.sort((a, b) => a - b)[Math.floor(share * values.length)];
    const inBends = moments.filter(({ radiusM }) => radiusM >= 15 && radiusM <= 175);
    const sidewaysMps2 = quantile(
      inBends.map((moment) => moment.sidewaysMps2),
      0.9,
    );
    const forwardsMps2 = quantile(
      moments.map((moment) => moment.forwardsMps2),
      0.95,
    );
    console.log(`${inBends.length} fixes in bends:`, { sidewaysMps2, forwardsMps2 });
    expect(Math.abs(sidewaysMps2 / CORNERING_MPS2 - 1)).toBeLessThan(0.25);
    expect(Math.abs(forwardsMps2 / ACCELERATION_MPS2 - 1)).toBeLessThan(0.25);
  });

  test('have a top speed within 2%', () => {
    for (const { name, fixes, truth } of recordings.filter((each) => each.truth.topSpeedMps !== null)) {
      const { topSpeedMps } = measureDrive(fixes).stats;
      expect(Math.abs(topSpeedMps - truth.topSpeedMps), name).toBeLessThanOrEqual(0.02 * truth.topSpeedMps);
    }
  });
});
