import {
  bearingDeg,
  clamp,
  distanceM,
  interpolate,
  type LatLon,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDeg,
} from '../geometry';
import { decodePolyline } from '../polyline';
import type { Route, TimeMark } from '../route';
import { type Manoeuvre, manoeuvresOf } from './manoeuvres';

/** Cells of the index are about 550 m tall. */
const CELL_DEG = 0.005;
const CELL_COLUMNS = 360 / CELL_DEG;
/** Segments enter the index at points this far apart, which is less than a cell's width up to 75° of latitude. */
const INDEX_STEP_M = 120;

const SHORTEST_HEADED_M = 0.5;

/** A place on a line that is close to some point. */
export interface LineMatch {
  alongM: number;
  /** From the line to the point. */
  offM: number;
  /** The line's direction there. */
  heading: number;
}

/** How many of an ascending list's values are at most `value`. */
export function countUpTo(ascending: ArrayLike<number>, value: number): number {
  let [low, high] = [0, ascending.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((ascending[middle] ?? 0) <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}

function cellOf(lat: number, lon: number): number {
  return Math.floor(lat / CELL_DEG) * CELL_COLUMNS + Math.floor((wrapDeg(lon) + 180) / CELL_DEG);
}

/** A route measured once, so that asking where something is on it costs the same however long it is. */
export class RouteLine {
  readonly path: LatLon[];
  readonly lengthM: number;
  readonly manoeuvres: Manoeuvre[];
  /** How far along each manoeuvre and each stop is. */
  readonly stepsM: number[];
  readonly stopsM: number[];
  private readonly pointsM: number[] = [];
  private readonly headings: number[] = [];
  /** How far along, and how long after the start, each step and each of its time marks is, and lastly the end. */
  private readonly marksM: number[] = [];
  private readonly marksS: number[] = [];
  private readonly durationS: number;
  private cells: Map<number, number[]> | null = null;

  constructor(readonly route: Route) {
    this.path = decodePolyline(route.polyline);
    let lengthM = 0;
    this.path.forEach((point, index) => {
      const next = this.path[index + 1] ?? point;
      this.pointsM.push(lengthM);
      this.headings.push(bearingDeg(point, next));
      lengthM += distanceM(point, next);
    });
    this.lengthM = lengthM;
    this.manoeuvres = manoeuvresOf(route, this.path);
    this.stepsM = route.steps.map(({ pointIndex }) => this.pointsM[pointIndex] ?? lengthM);
    this.stopsM = route.stopPointIndices.map((pointIndex) => this.pointsM[pointIndex] ?? lengthM);
    let startS = 0;
    route.steps.forEach(({ timeMarks = [], durationS }, index) => {
      const [startM = 0, endM = lengthM] = [this.stepsM[index], this.stepsM[index + 1]];
      for (const [afterM, afterS] of [[0, 0] as const, ...timeMarks]) {
        this.marksM.push(Math.min(endM, startM + afterM));
        this.marksS.push(startS + Math.min(durationS, afterS));
      }
      startS += durationS;
    });
    this.durationS = startS;
    this.marksM.push(lengthM);
    this.marksS.push(startS);
  }

  /** The index of the point that begins the segment holding this distance. */
  segmentAt(alongM: number): number {
    return clamp(countUpTo(this.pointsM, alongM) - 1, 0, Math.max(0, this.path.length - 2));
  }

  at(alongM: number): LatLon & { heading: number } {
    const index = this.segmentAt(alongM);
    const [from = { lat: 0, lon: 0 }, to = from] = [this.path[index], this.path[index + 1]];
    const [fromM = 0, toM = fromM] = [this.pointsM[index], this.pointsM[index + 1]];
    const fraction = toM > fromM ? clamp((alongM - fromM) / (toM - fromM), 0, 1) : 0;
    return { ...interpolate(from, to, fraction), heading: this.headings[index] ?? 0 };
  }

  pathBetween(fromM: number, toM: number): LatLon[] {
    const inner = this.path.slice(this.segmentAt(fromM) + 1, this.segmentAt(toM) + 1);
    return [this.at(fromM), ...inner, this.at(toM)];
  }

  /** How far the line turns over a stretch, clockwise. Going most of the way round is more than 180. */
  turnDegBetween(fromM: number, toM: number): number {
    let [turnDeg, heading] = [0, this.at(fromM).heading];
    for (let index = this.segmentAt(fromM) + 1, last = this.segmentAt(toM); index <= last; index++) {
      // Where two routes were joined, a segment may be too short to point anywhere.
      if ((this.pointsM[index + 1] ?? 0) - (this.pointsM[index] ?? 0) < SHORTEST_HEADED_M) continue;
      const next = this.headings[index] ?? heading;
      turnDeg += wrapDeg(next - heading);
      heading = next;
    }
    return turnDeg;
  }

  secondsLeftAt(alongM: number): number {
    const index = Math.max(0, countUpTo(this.marksM, alongM) - 1);
    const [startM = 0, endM = startM] = [this.marksM[index], this.marksM[index + 1]];
    const [startS = 0, endS = startS] = [this.marksS[index], this.marksS[index + 1]];
    const share = endM > startM ? clamp((alongM - startM) / (endM - startM), 0, 1) : 1;
    return Math.max(0, this.durationS - startS - share * (endS - startS));
  }

  /** The time marks of a step that would run over this stretch. */
  timeMarksBetween(fromM: number, toM: number): TimeMark[] {
    return this.marksM
      .slice(countUpTo(this.marksM, fromM), countUpTo(this.marksM, toM - 1))
      .map((atM) => [
        Math.floor(atM - fromM),
        Math.floor(this.secondsLeftAt(fromM) - this.secondsLeftAt(atM)),
      ]);
  }

  /** The closest place of each segment within a stretch of the line. */
  matchesBetween(point: LatLon, fromM: number, toM: number): LineMatch[] {
    const matches: LineMatch[] = [];
    for (let index = this.segmentAt(fromM), last = this.segmentAt(toM); index <= last; index++) {
      matches.push(this.matchSegment(index, point, fromM, toM));
    }
    return matches;
  }

  /** The same for every segment that passes within `withinM`, which must be under 130 m. */
  matchesNear(point: LatLon, withinM: number): LineMatch[] {
    const cells = (this.cells ??= this.buildIndex());
    const segments = new Set<number>();
    for (const north of [-CELL_DEG, 0, CELL_DEG]) {
      for (const east of [-CELL_DEG, 0, CELL_DEG]) {
        for (const index of cells.get(cellOf(point.lat + north, point.lon + east)) ?? []) segments.add(index);
      }
    }
    return [...segments]
      .map((index) => this.matchSegment(index, point, 0, this.lengthM))
      .filter(({ offM }) => offM <= withinM);
  }

  private matchSegment(index: number, point: LatLon, fromM: number, toM: number): LineMatch {
    const from = this.path[index] ?? point;
    const to = this.path[index + 1] ?? from;
    const startM = this.pointsM[index] ?? 0;
    const spanM = (this.pointsM[index + 1] ?? startM) - startM;
    const eastScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
    const segmentEast = wrapDeg(to.lon - from.lon) * eastScale;
    const segmentNorth = to.lat - from.lat;
    const pointEast = wrapDeg(point.lon - from.lon) * eastScale;
    const pointNorth = point.lat - from.lat;
    const projected =
      (pointEast * segmentEast + pointNorth * segmentNorth) / (segmentEast ** 2 + segmentNorth ** 2);
    const alongM = clamp(
      startM + (projected || 0) * spanM,
      Math.max(startM, fromM),
      Math.min(startM + spanM, toM),
    );
    const fraction = spanM > 0 ? (alongM - startM) / spanM : 0;
    const offDeg = Math.sqrt(
      (pointEast - fraction * segmentEast) ** 2 + (pointNorth - fraction * segmentNorth) ** 2,
    );
    return { alongM, offM: offDeg * METRES_PER_DEGREE, heading: this.headings[index] ?? 0 };
  }

  private buildIndex(): Map<number, number[]> {
    const cells = new Map<number, number[]>();
    this.path.forEach((from, index) => {
      const to = this.path[index + 1];
      if (!to) return;
      const count = Math.ceil(distanceM(from, to) / INDEX_STEP_M) || 1;
      for (let step = 0; step <= count; step++) {
        const { lat, lon } = interpolate(from, to, step / count);
        const segments = cells.get(cellOf(lat, lon)) ?? [];
        if (segments[segments.length - 1] !== index) segments.push(index);
        cells.set(cellOf(lat, lon), segments);
      }
    });
    return cells;
  }
}

/** The item with the lowest cost. */
export function cheapest<Item>(items: Iterable<Item>, costOf: (item: Item) => number): Item | null {
  let [best, bestCost]: [Item | null, number] = [null, Infinity];
  for (const item of items) {
    const cost = costOf(item);
    if (cost < bestCost) [best, bestCost] = [item, cost];
  }
  return best;
}
