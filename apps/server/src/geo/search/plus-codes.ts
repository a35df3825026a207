import { createRequire } from 'node:module';
import type { LatLon } from '@convoy/core';
import type * as PlusCodes from 'pluscodes';

// Node cannot find this package's named exports by itself.
const { decode, expand } = createRequire(import.meta.url)('pluscodes') as typeof PlusCodes;

const DIGIT = '[2-9CFGHJMPQRVWX]';
/** Digits beyond the two after the plus are finer than a car needs. */
const PLUS_CODE = new RegExp(
  String.raw`(?<![\w+])((?:${DIGIT}{2}){2,4}\+${DIGIT}{2})${DIGIT}*(?![\w+])`,
  'i',
);
const FULL_LENGTH = 11;

export interface PlusCode {
  code: string;
  /** A short code repeats every 100 km, so a town comes with it. */
  town: string;
}

export function readPlusCode(text: string): PlusCode | null {
  const code = PLUS_CODE.exec(text)?.[1]?.toUpperCase();
  if (!code) return null;
  return {
    code,
    town: code.length === FULL_LENGTH ? '' : text.replace(PLUS_CODE, '').replace(/^[\s,]+/, ''),
  };
}

/** Null for a short code with nowhere to be near, and for one that is not on Earth. */
export function pointOfPlusCode(code: string, near: LatLon | null): LatLon | null {
  const full =
    code.length === FULL_LENGTH ? code : near && expand(code, { latitude: near.lat, longitude: near.lon });
  const { latitude: lat = NaN, longitude: lon = NaN } = (full && decode(full)) || {};
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
