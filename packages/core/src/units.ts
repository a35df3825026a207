import type { LatLon } from './geometry';

export const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };
const SPEED_UNIT: Record<Units, string> = { km: 'km/h', mi: 'mph' };

/** A number and its unit kept apart, since screens set them in different sizes. */
export interface Measure {
  value: string;
  unit: string;
}

export function formatMeasure({ value, unit }: Measure): string {
  return `${value} ${unit}`;
}

/** A length of road: one decimal below 100, whole units above. */
export function measureDistance(lengthM: number, units: Units): Measure {
  const amount = lengthM / METRES_PER_UNIT[units];
  return { value: amount < 99.95 ? amount.toFixed(1) : Math.round(amount).toLocaleString('en'), unit: units };
}

export function measureSpeed(speedMps: number, units: Units): Measure {
  return { value: String(Math.round((speedMps * 3600) / METRES_PER_UNIT[units])), unit: SPEED_UNIT[units] };
}

export function formatDistance(lengthM: number, units: Units): string {
  return formatMeasure(measureDistance(lengthM, units));
}

export function formatDuration(durationS: number): string {
  if (Math.round(durationS) < 60) return `${Math.round(durationS)} s`;
  const minutes = Math.round(durationS / 60);
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** `4:07`, or from an hour on `1:04:07`. */
export function formatStopwatch(durationS: number): string {
  const [hours, minutes, seconds] = [durationS / 3600, (durationS / 60) % 60, durationS % 60].map(Math.floor);
  const twoDigits = (count?: number): string => String(count).padStart(2, '0');
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${Number(lat.toFixed(5))}, ${Number(lon.toFixed(5))}`;
}
