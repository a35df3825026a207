import { MINUTE_MS } from '../time';
import { secondsBetween, type TrackPoint } from './track';

/** No road lets a car average 250 km/h for ten minutes. A train does. */
const FASTEST_AVERAGE_MPS = 250 / 3.6;
const AVERAGED_MS = 10 * MINUTE_MS;

/** The way between two points of the line, which counts only in a drive that makes `paceMps` believable. */
interface Doubt {
  from: number;
  to: number;
  paceMps: number;
}

/** A line and its length, less the parts that were not driven. */
export class Tally {
  private readonly points: TrackPoint[] = [];
  private readonly lengthsM: number[] = [];
  /** In order, and never overlapping. */
  private readonly doubts: Doubt[] = [];
  private windowStart = 0;

  add({ ts, lat, lon }: TrackPoint, lengthM: number): void {
    this.points.push({ ts, lat, lon });
    this.lengthsM.push(lengthM);
  }

  takeBack(): void {
    this.points.pop();
    this.lengthsM.pop();
    const [last, doubt] = [this.points.length - 1, this.doubts.at(-1)];
    this.windowStart = Math.min(this.windowStart, last);
    if (doubt?.from === last) this.doubts.pop();
    else if (doubt) doubt.to = Math.min(doubt.to, last);
  }

  /** With a pace of `Infinity`, it will never count. */
  doubtLastLeg(paceMps: number): void {
    const to = this.points.length - 1;
    this.doubts.push({ from: to - 1, to, paceMps });
    if (paceMps === Infinity) this.windowStart = to;
  }

  /** Leaves out the last ten minutes if they were too fast for a car, and then gives their start. */
  cutIfTooFast(): TrackPoint | null {
    const { points, doubts } = this;
    const to = points.length - 1;
    const end = points[to];
    if (!end) return null;
    while (end.ts - (points[this.windowStart + 1] ?? end).ts >= AVERAGED_MS) this.windowStart++;
    let from = this.windowStart;
    const start = points[from] ?? end;
    const isTooFast = this.betweenM(from, to) > FASTEST_AVERAGE_MPS * secondsBetween(start, end);
    if (end.ts - start.ts < AVERAGED_MS || !isTooFast) return null;
    while ((doubts.at(-1)?.to ?? 0) > from) from = Math.min(from, doubts.pop()?.from ?? from);
    doubts.push({ from, to, paceMps: Infinity });
    return start;
  }

  drivenM(believableMps: number): number {
    return this.cuts(believableMps).reduce(
      (leftM, { from, to }) => leftM - this.betweenM(from, to),
      this.lengthsM.at(-1) ?? 0,
    );
  }

  drivenTrack(believableMps: number): TrackPoint[] {
    const { points } = this;
    const cuts = this.cuts(believableMps);
    if (cuts.length === 0) return points;
    return [0, ...cuts.map(({ to }) => to)]
      .map((start, index) => points.slice(start, (cuts[index]?.from ?? points.length) + 1))
      .filter((stretch) => stretch.length > 1)
      .flatMap((stretch, order) =>
        stretch.map((point, index) => (order > 0 && index === 0 ? { ...point, isAfterBreak: true } : point)),
      );
  }

  private cuts(believableMps: number): Doubt[] {
    return this.doubts.filter(({ paceMps }) => paceMps > believableMps);
  }

  private betweenM(from: number, to: number): number {
    return (this.lengthsM[to] ?? 0) - (this.lengthsM[from] ?? 0);
  }
}
