import { Point } from '@convoy/contract';
import type { LatLon } from '@convoy/core';

const ANGLE = String.raw`([NSEW])?\s*([-−+]?\d+(?:[.,]\d+)?)\s*(?:°\s*(?:(\d+(?:\.\d+)?)\s*['′’]\s*(?:(\d+(?:\.\d+)?)\s*(?:["″”]|''))?)?)?\s*([NSEW])?`;
const PAIR = new RegExp(String.raw`^(?:geo:)?\(?${ANGLE}\s*[,; ]\s*${ANGLE}\)?$`, 'i');
const IN_MAP_LINK = /^https?:.*?(?:@|[?&](?:q|ll|query)=)(-?\d+\.\d+,-?\d+\.\d+)/;

function angleOf([before, degrees = '', minutes = '0', seconds = '0', after]: (string | undefined)[]): {
  value: number;
  side: string;
} {
  const side = (before ?? after ?? '').toUpperCase();
  const size =
    Number(degrees.replace(/^[-−+]/, '').replace(',', '.')) + Number(minutes) / 60 + Number(seconds) / 3600;
  return { value: /^[-−]/.test(degrees) || side === 'S' || side === 'W' ? -size : size, side };
}

/** Reads decimal degrees, degrees with minutes and seconds, and map links, as people paste them. */
export function parseCoordinates(text: string): LatLon | null {
  const match = PAIR.exec((IN_MAP_LINK.exec(text)?.[1] ?? text).replace(/\s+/g, ' '));
  if (!match) return null;
  const [first, second] = [angleOf(match.slice(1, 6)), angleOf(match.slice(6))];
  const [lat, lon] = first.side === 'E' || first.side === 'W' ? [second, first] : [first, second];
  return Point.safeParse({ lat: lat.value, lon: lon.value }).data ?? null;
}
