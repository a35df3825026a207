import { FEET_PER_METRE, METRES_PER_UNIT, type Units } from '@convoy/core';
import { formatNumber } from './formats';
import { t } from './reader';

/** Metres or feet that would round to a thousand are given in the larger unit. */
const SHORT_UNIT_BELOW = 975;

/** A number and its unit kept apart, since screens set them in different sizes. */
export interface Measure {
  value: string;
  unit: string;
}

export interface Length extends Measure {
  unit: Units | 'm' | 'ft';
  /** `value` as a number, for speech and for a car's own display. */
  amount: number;
}

function length(exact: number, unit: Length['unit'], decimals: number): Length {
  const amount = Number(exact.toFixed(decimals));
  return { amount, value: formatNumber(amount, { minimumFractionDigits: decimals }), unit };
}

export function formatMeasure({ value, unit }: Measure): string {
  return `${value} ${unit}`;
}

/** A length of road: one decimal below 100, whole units above. */
export function measureDistance(lengthM: number, units: Units): Length {
  const amount = lengthM / METRES_PER_UNIT[units];
  return length(amount, units, amount < 99.95 ? 1 : 0);
}

/** The distance to a turn, rounded so that it changes no faster than it can be read. */
export function measureApproach(lengthM: number, units: Units): Length {
  const short = units === 'km' ? lengthM : lengthM * FEET_PER_METRE;
  if (short >= SHORT_UNIT_BELOW) return measureDistance(lengthM, units);
  const step = short < 200 ? 10 : 50;
  return length(Math.round(short / step) * step, units === 'km' ? 'm' : 'ft', 0);
}

export function measureSpeed(speedMps: number, units: Units): Measure {
  const value = formatNumber(Math.round((speedMps * 3600) / METRES_PER_UNIT[units]));
  return { value, unit: units === 'km' ? 'km/h' : 'mph' };
}

export function formatDistance(lengthM: number, units: Units): string {
  return formatMeasure(measureDistance(lengthM, units));
}

export function formatDuration(durationS: number): string {
  const seconds = Math.round(durationS);
  if (seconds < 60) return t('{seconds} s', { seconds });
  const allMinutes = Math.round(durationS / 60);
  const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
  if (hours === 0) return t('{minutes} min', { minutes });
  return minutes === 0 ? t('{hours} h', { hours }) : t('{hours} h {minutes} min', { hours, minutes });
}
