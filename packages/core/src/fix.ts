import type { LatLon } from './geometry';

/** One GPS reading as the device gave it. Unknown values are null. */
export interface Fix extends LatLon {
  /** Epoch milliseconds, by the device's clock. */
  ts: number;
  accuracyM: number | null;
  speedMps: number | null;
  heading: number | null;
}

export const MAX_ACCURACY_M = 30;

export function isAccurate({ accuracyM }: Fix): boolean {
  return accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}
