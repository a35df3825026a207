import { measureDrive } from '@convoy/core';
import { expect, test } from 'vitest';
import { readRecordings } from './recordings';

const folder = process.env.REAL_DATA_DIR;

test.runIf(folder)('real recordings are measured within their targets', () => {
  const recordings = readRecordings(`${folder}/traces`);
  expect(recordings.length).toBeGreaterThan(0);
  for (const { name, fixes, truth } of recordings) {
    const { distanceM, topSpeedMps } = measureDrive(fixes).stats;
    expect(Math.abs(distanceM - truth.distanceM), name).toBeLessThanOrEqual(
      truth.distanceM * (truth.distanceM > 10_000 ? 0.025 : 0.04),
    );
    if (truth.topSpeedMps !== null)
      expect(Math.abs(topSpeedMps - truth.topSpeedMps), name).toBeLessThanOrEqual(0.02 * truth.topSpeedMps);
  }
});
