import {
  bearingDeg,
  clamp,
  distanceM,
  interpolate,
  type LatLon,
  RADIANS_PER_DEGREE,
  wrapDeg,
} from '@convoy/core';

const SAMPLE_M = 10;
const CORNERING_MPS2 = 2.5;
export const BRAKING_MPS2 = 2.5;
const CRAWL_MPS = 2;

/** A path as a driver meets it: a point every 10 m, each with the speed that the bends ahead allow. */
export class Track {
  readonly lengthM: number;
  private readonly points: LatLon[] = [];
  private readonly limitsMps: number[];

  constructor(path: readonly LatLon[]) {
    let startM = 0;
    path.forEach((to, index) => {
      const from = path[index - 1] ?? to;
      const segmentM = distanceM(from, to);
      while (this.points.length * SAMPLE_M < startM + segmentM) {
        this.points.push(interpolate(from, to, (this.points.length * SAMPLE_M - startM) / segmentM));
      }
      startM += segmentM;
    });
    if (startM === 0) throw new Error('A track needs two different points');
    this.lengthM = startM;
    this.points.push(...path.slice(-1));

    this.limitsMps = this.points.map((_, index) => this.corneringSpeedAt(index));
    let aheadMps = CRAWL_MPS;
    for (let index = this.points.length - 1; index >= 0; index--) {
      const brakingFromMps = Math.sqrt(aheadMps ** 2 + 2 * BRAKING_MPS2 * SAMPLE_M);
      aheadMps = this.limitsMps[index] = Math.min(this.limitsMps[index] ?? 0, brakingFromMps);
    }
  }

  at(alongM: number): LatLon & { heading: number; limitMps: number } {
    const index = clamp(Math.floor(alongM / SAMPLE_M), 0, this.points.length - 2);
    const [from, to] = this.points.slice(index, index + 2) as [LatLon, LatLon];
    const spanM = Math.min(SAMPLE_M, this.lengthM - index * SAMPLE_M);
    const point = interpolate(from, to, clamp((alongM - index * SAMPLE_M) / spanM, 0, 1));
    return { ...point, heading: bearingDeg(from, to), limitMps: this.limitsMps[index + 1] ?? CRAWL_MPS };
  }

  private corneringSpeedAt(index: number): number {
    const [before, here, after] = [this.points[index - 1], this.points[index], this.points[index + 1]];
    if (!before || !here || !after) return Infinity;
    const turnRadians =
      Math.abs(wrapDeg(bearingDeg(here, after) - bearingDeg(before, here))) * RADIANS_PER_DEGREE;
    return Math.max(CRAWL_MPS, Math.sqrt((CORNERING_MPS2 * SAMPLE_M) / turnRadians));
  }
}
