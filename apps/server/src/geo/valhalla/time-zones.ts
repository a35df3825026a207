import { type Bounds, clamp, cheapest } from '@convoy/core';
import timeZoneAt from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';

/** The zones are sampled about every 500 m, and more coarsely in a region over 200 km across. */
const LEAST_STEP_DEG = 0.005;
const MAX_STEPS = 400;

export interface ZoneBox {
  timeZone: string;
  bounds: Bounds;
}

/** Node 20 has the property, and later releases the method. */
interface LocaleZones {
  timeZones?: string[];
  getTimeZones?(): string[] | undefined;
}

function zonesOf(country: string): string[] {
  const locale = new Intl.Locale(`und-${country}`) as LocaleZones;
  return locale.getTimeZones?.() ?? locale.timeZones ?? [];
}

/** The lookup is coarse near borders, so a neighbour's zone gives way to the commonest of the country's own. */
function corrected(sample: string, counts: Map<string, number>): string {
  const [country = '', found = ''] = sample.split(' ');
  const own = country ? zonesOf(country) : [];
  const isOwn = (timeZone: string): boolean =>
    own.includes(timeZone) ||
    own.includes(Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  if (own.length === 0 || isOwn(found)) return found;
  const others = [...counts.keys()].flatMap((each) => (each.startsWith(`${country} `) ? each.slice(3) : []));
  return (
    cheapest(others.filter(isOwn), (zone) => -(counts.get(`${country} ${zone}`) ?? 0)) ?? own[0] ?? found
  );
}

function edgesBetween(from: number, to: number): number[] {
  const steps = clamp(Math.ceil((to - from) / LEAST_STEP_DEG), 1, MAX_STEPS);
  return Array.from({ length: steps + 1 }, (_, step) => from + ((to - from) * step) / steps);
}

/** Boxes that fill the bounds, each with the time zone of its own country. */
export function timeZoneBoxes([west, south, east, north]: Bounds): ZoneBox[] {
  const [lons, lats] = [edgesBetween(west, east), edgesBetween(south, north)];
  const middlesOf = (edges: number[]): number[] =>
    edges.slice(1).map((edge, index) => (edge + (edges[index] ?? edge)) / 2);
  const rows = middlesOf(lats).map((lat) =>
    middlesOf(lons).map(
      (lon) =>
        `${iso1A2Code([lon, lat], { level: 'territory' }) ?? ''} ${timeZoneAt(lat, clamp(lon, -180, 180))}`,
    ),
  );
  const counts = new Map<string, number>();
  for (const sample of rows.flat()) counts.set(sample, (counts.get(sample) ?? 0) + 1);
  const zones = new Map([...counts.keys()].map((sample) => [sample, corrected(sample, counts)]));
  const boxes: ZoneBox[] = [];
  const growing = new Map<string, ZoneBox>();
  for (const [row, samples] of rows.entries()) {
    const [bottom = 0, top = 0] = lats.slice(row);
    let left = west;
    for (const [column, sample] of samples.entries()) {
      const [timeZone = '', right = east] = [zones.get(sample), lons[column + 1]];
      if (zones.get(samples[column + 1] ?? '') === timeZone) continue;
      const key = `${timeZone} ${left} ${right}`;
      const below = growing.get(key);
      if (below?.bounds[3] === bottom) below.bounds[3] = top;
      else {
        const box: ZoneBox = { timeZone, bounds: [left, bottom, right, top] };
        boxes.push(box);
        growing.set(key, box);
      }
      left = right;
    }
  }
  return boxes;
}
