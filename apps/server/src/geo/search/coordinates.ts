import { Point } from '@convoy/contract';
import type { LatLon } from '@convoy/core';

const DECIMAL = String.raw`(-?\d+\.\d+)`;
/** The marked place comes before the middle of the view, which a link often holds too. */
const IN_MAP_LINK = [
  String.raw`.*!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`(?:[?&](?:q|query|coordinate|daddr|destination)=|to=ll\.|/(?:place|search)/)${DECIMAL},[+ ]*${DECIMAL}`,
  String.raw`(?:[?&]ll=|@|^geo:)${DECIMAL},${DECIMAL}`,
  String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern));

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

function angleOf(sign: string, size: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = size.replace(',', '.').split(' ').map(Number);
  return Math.max(minutes, seconds) > 60
    ? NaN
    : (/[-SW]/.test(sign) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

const firstMatch = (patterns: RegExp[], text: string): string[] | undefined =>
  patterns.map((pattern) => pattern.exec(text)?.slice(1)).find(Boolean);

export function isLink(text: string): boolean {
  return /https?:\/\/|^geo:/.test(text);
}

/** Reads decimal degrees, degrees with minutes and seconds, and map links, as people paste them. */
export function parseCoordinates(text: string): LatLon | null {
  const pair = isLink(text)
    ? firstMatch(IN_MAP_LINK, text.replace(/%2C/gi, ',').replace(/%20/g, ' '))?.join(' ')
    : text;
  // Two bare numbers are the start of an address, such as 10 12th Street.
  if (!pair || /^\d+ \d+$/.test(pair)) return null;
  const plain = pair
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/(LAT(ITUDE)?|LON(G|GITUDE)?|LNG)\b|[\s\p{Cf}°º˚'′’"″”():=]/gu, ' ')
    .replace(/ +/g, ' ')
    .trim();
  const parts = firstMatch(PAIRS, plain);
  if (!parts) return null;
  const [first, second] = [parts.slice(0, 3), parts.slice(3)].map(([before = '', size = '', after = '']) => ({
    isLongitude: /[EW]/.test(before + after),
    value: angleOf(before + after, size),
  }));
  const [lat, lon] = first?.isLongitude ? [second, first] : [first, second];
  return Point.safeParse({ lat: lat?.value, lon: lon?.value }).data ?? null;
}
