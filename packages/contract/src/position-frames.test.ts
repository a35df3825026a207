import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodePositions, encodeReport, REPORT_TS_AT } from './position-frames';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const reports = fc.record({
  lat: between(-90, 90),
  lon: between(-180, 180),
  ts: fc.nat(),
  ageMs: between(0, 43_200_000),
  speedMps: fc.option(between(0, 200)),
  heading: fc.option(between(0, 359.9)),
  remainingM: fc.option(between(0, 16_000_000)),
  etaS: fc.option(between(0, 1_000_000)),
  progress: fc.option(between(0, 1)),
});
const STEPS = { lat: 1e-6, lon: 1e-6, speedMps: 0.01, heading: 0.1, remainingM: 1, etaS: 1, progress: 0.004 };

test('a position survives the wire to within its steps, and unknown stays unknown', () => {
  const property = fc.property(reports, fc.uuid(), (report, convoyId) => {
    const [{ position }] = decodePositions(
      encodeReport(convoyId, report).subarray(0, REPORT_TS_AT),
      0,
    ).entries;
    for (const [field, step] of Object.entries(STEPS)) {
      expect(position[field] === null).toBe(report[field] === null);
      expect(Math.abs(position[field] - report[field])).toBeLessThanOrEqual(step);
    }
    expect(Math.abs(position.ts + report.ageMs)).toBeLessThanOrEqual(10);
  });
  fc.assert(property, { seed: 1 });
});
