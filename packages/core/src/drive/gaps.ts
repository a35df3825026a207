import type { Fix } from '../fix';
import { bearingDeg, distanceM, wrapDeg } from '../geometry';
import { secondsBetween, type TrackPoint } from './track';

/** Fixes further apart than this say nothing of each other's speed. */
export const CONSECUTIVE_S = 10;
/** Further than any receiver wanders, so a car that gets here has moved, however slowly. */
export const BEYOND_DRIFT_M = 150;
const LONGEST_TUNNEL_S = 30 * 60;
const LONGEST_TUNNEL_M = 30_000;
/** The usual limit in a tunnel, which even a drive that is otherwise all town may reach there. */
const TUNNEL_MPS = 80 / 3.6;
const MUCH_FASTER = 1.5;

export function isGap(from: Fix, to: Fix): boolean {
  return secondsBetween(from, to) > CONSECUTIVE_S && distanceM(from, to) >= BEYOND_DRIFT_M;
}

/** How fast the car must have gone unseen: 0 with no gap, and `Infinity` where no tunnel is that long. */
export function gapPaceMps(from: Fix, to: Fix): number {
  if (!isGap(from, to)) return 0;
  const [lengthM, durationS] = [distanceM(from, to), secondsBetween(from, to)];
  return lengthM <= LONGEST_TUNNEL_M && durationS <= LONGEST_TUNNEL_S ? lengthM / durationS : Infinity;
}

/** The fastest gap that can be a tunnel, in a drive with this top speed. */
export function believableMps(topSpeedMps: number): number {
  return Math.max(TUNNEL_MPS, MUCH_FASTER * topSpeedMps);
}

/**
 * The road through a gap. One that enters or leaves it at an angle to the straight line must bend, and a bend adds
 * length with the square of its angle. It is never longer than the faster end's speed allows.
 */
export function bridgeM(from: Fix, to: Fix, entryDeg: number): number {
  const straightM = distanceM(from, to);
  // Devices give -1, or the same heading throughout, when they do not know it.
  if (from.heading === null || to.heading === null || to.heading < 0) return straightM;
  if (!from.speedMps || !to.speedMps || Math.abs(wrapDeg(from.heading - entryDeg)) > 45) return straightM;
  const bendRad = (headingDeg: number): number =>
    (Math.min(90, Math.abs(wrapDeg(headingDeg - bearingDeg(from, to)))) * Math.PI) / 180;
  const arcM = straightM * (1 + (bendRad(from.heading) ** 2 + bendRad(to.heading) ** 2) / 12);
  const reachM = Math.max(from.speedMps, to.speedMps) * secondsBetween(from, to);
  return Math.max(straightM, Math.min(arcM, reachM));
}

/** Where a driver may have stayed: the start, the end, and both sides of a break too long for a tunnel. */
export function endsOf(track: readonly TrackPoint[]): TrackPoint[] {
  const atLongBreaks = track.flatMap((point, index) => {
    const before = track[index - 1];
    return point.isAfterBreak && before && secondsBetween(before, point) > LONGEST_TUNNEL_S
      ? [before, point]
      : [];
  });
  return [...track.slice(0, 1), ...track.slice(-1), ...atLongBreaks];
}
