import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodePositions, encodeReport, REPORT_TS_AT } from './position-frames';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const reports = fc.record({
  lat: between(-90, 90),
  lon: between(-180, 180),
  ts: fc.nat(),
  ageMs: fc.oneof(fc.nat(400_000), fc.nat(43_200_000)),
  speedMps: fc.option(between(0, 100)),
  heading: fc.option(between(0, 359.9)),
  remainingM: fc.option(between(0, 16_000_000)),
  etaS: fc.option(between(0, 1_000_000)),
  progress: fc.option(between(0, 1)),
});
const STEPS = { lat: 1e-6, lon: 1e-6, speedMps: 0.4, heading: 1.5, remainingM: 1, etaS: 1, progress: 0.004 };

test('a position survives the wire to within its steps, and unknown stays unknown', () => {
  const property = fc.property(reports, fc.uuid(), (report, convoyId) => {
    const [{ position }] = decodePositions(
      encodeReport(convoyId, report).subarray(0, REPORT_TS_AT),
      0,
    ).entries;
    for (const [field, step] of Object.entries(STEPS)) {
      expect(position[field] === null).toBe(report[field] === null);
      const error = Math.abs(position[field] - report[field]);
      expect(field === 'heading' ? Math.min(error, 360 - error) : error).toBeLessThanOrEqual(step);
    }
    expect(Math.abs(position.ts + report.ageMs)).toBeLessThanOrEqual(report.ageMs < 300_000 ? 10 : 1000);
  });
  fc.assert(property, { seed: 1 });
});
