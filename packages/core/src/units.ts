import type { LatLon } from './geometry';

export const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };
export const FEET_PER_METRE = 3.28084;

/** `4:07`, or from an hour on `1:04:07`. */
export function formatStopwatch(durationS: number): string {
  const [hours, minutes, seconds] = [durationS / 3600, (durationS / 60) % 60, durationS % 60].map(Math.floor);
  const twoDigits = (count?: number): string => String(count).padStart(2, '0');
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${Number(lat.toFixed(5))}, ${Number(lon.toFixed(5))}`;
}
