import { Point } from '@convoy/contract';
import type { LatLon } from '@convoy/core';
import { currentReader, type Language } from '@convoy/words';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const SIZE = String.raw`((?:\d+ ){0,2}${NUMBER})`;
const BETWEEN = ' ?[,;/]? ?';
/** Each gives a sign or side before, a size and a side after, twice over. Marks such as ° have become spaces. */
const PAIRS = [
  `([NSEW]) ?${SIZE}()${BETWEEN}([NSEW]) ?${SIZE}()`,
  `()${SIZE} ?([NSEW])${BETWEEN}()${SIZE} ?([NSEW])`,
  `([-+]?)(${NUMBER})()(?: ?[,;/] ?| )([-+]?)(${NUMBER})()`,
  `([-+]?)${SIZE}() ?[,;] ([-+]?)${SIZE}()`,
].map((pattern) => new RegExp(`^${pattern}$`));

/** Ost, ouest and oeste. To an English reader it could be either, so it stays unread. */
const MEANING_OF_O: Record<Language, string> = { en: 'O', de: 'E', fr: 'W', es: 'W' };

function angleOf(sign: string, size: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = size.replace(',', '.').split(' ').map(Number);
  return Math.max(minutes, seconds) > 60
    ? NaN
    : (/[-SW]/.test(sign) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Reads decimal degrees, and degrees with minutes and seconds, as people paste them. */
export function parseCoordinates(text: string): LatLon | null {
  // Two bare numbers are the start of an address, such as 10 12th Street.
  if (/^\d+ \d+$/.test(text)) return null;
  const plain = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/(LAT(ITUDE)?|LON(G|GITUDE)?|LNG)\b|[\s\p{Cf}°º˚'′’"″”():=]/gu, ' ')
    .replace(/O/g, MEANING_OF_O[currentReader().language])
    .replace(/ +/g, ' ')
    .trim();
  const parts = PAIRS.map((pattern) => pattern.exec(plain)?.slice(1)).find(Boolean);
  if (!parts) return null;
  const [first, second] = [parts.slice(0, 3), parts.slice(3)].map(([before = '', size = '', after = '']) => ({
    isLongitude: /[EW]/.test(before + after),
    value: angleOf(before + after, size),
  }));
  const [lat, lon] = first?.isLongitude ? [second, first] : [first, second];
  return Point.safeParse({ lat: lat?.value, lon: lon?.value }).data ?? null;
}
