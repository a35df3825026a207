import { clamp, distanceM, type LatLon, RADIANS_PER_DEGREE, travel, wrapDeg } from '../geometry';
import { disagreement } from '../navigation/navigator';
import { cheapest, type RouteLine } from '../navigation/route-line';
import { SECOND_MS } from '../time';
import type { CarPosition } from '../navigation/position';

/** A marker runs ahead of its last position for this long, then waits for news. */
export const MAX_AHEAD_S = 5;
/** Off the route a straight guess soon leaves the road. */
const MAX_AHEAD_OFF_ROAD_S = 3;
const ON_ROAD_WITHIN_M = 30;
/** A new position's correction is eased in over this time, unless it is too big to pass for driving. */
const CORRECTION_MS = 700;
const MAX_CORRECTION_M = 300;
/** Drivers slow for bends, to about this sideways acceleration, and regain speed at about this rate. */
const CORNERING_MPS2 = 2.5;
const SPEED_CHANGE_MPS2 = 2;
const STEP_S = 0.5;
const BEND_SPAN_M = 20;
const BEND_LOOK_AHEAD_M = [0, 20, 40, 70, 100];

export type Pose = LatLon & { heading: number };

function bendSpeedMps(line: RouteLine, alongM: number): number {
  const turnDeg = wrapDeg(
    line.at(alongM + BEND_SPAN_M / 2).heading - line.at(alongM - BEND_SPAN_M / 2).heading,
  );
  return Math.sqrt((CORNERING_MPS2 * BEND_SPAN_M) / Math.abs(turnDeg * RADIANS_PER_DEGREE));
}

/** How far along the line a car will be after each half second. */
function forecast(line: RouteLine, startM: number, startMps: number, topMps: number): number[] {
  const placesM = [startM];
  let [alongM, speedMps] = [startM, startMps];
  while (placesM.length <= MAX_AHEAD_S / STEP_S) {
    const allowedMps = Math.min(
      topMps,
      ...BEND_LOOK_AHEAD_M.map((aheadM) =>
        Math.sqrt(bendSpeedMps(line, alongM + aheadM) ** 2 + 2 * SPEED_CHANGE_MPS2 * aheadM),
      ),
    );
    const changeMps = clamp(
      allowedMps - speedMps,
      -SPEED_CHANGE_MPS2 * STEP_S,
      (SPEED_CHANGE_MPS2 * STEP_S) / 2,
    );
    placesM.push((alongM += (speedMps + changeMps / 2) * STEP_S));
    speedMps += changeMps;
  }
  return placesM;
}

/** Where to draw a car between its positions: carried on along the road, slowing for bends. */
export class Glide {
  private road: { line: RouteLine; placesM: number[] } | null = null;
  private readonly correction = { lat: 0, lon: 0 };

  constructor(
    readonly position: CarPosition,
    line: RouteLine | null,
    private readonly heardAt: number,
    earlier?: Glide,
  ) {
    const speedMps = position.isStopped ? 0 : (position.speedMps ?? 0);
    const match =
      line &&
      cheapest(
        line.matchesNear(position, ON_ROAD_WITHIN_M),
        (each) => each.offM + 100 * disagreement(position, each),
      );
    if (line && match && disagreement(position, match) < 0.25) {
      // A car that was faster a moment ago has slowed for a bend, and will pick up again. One at a crawl is stopping.
      const topMps = speedMps < 3 ? speedMps : Math.max(speedMps, earlier?.position.speedMps ?? 0);
      this.road = { line, placesM: forecast(line, match.alongM, speedMps, topMps) };
    }
    const [drawn, due] = [earlier?.at(heardAt), this.predict(heardAt)];
    if (drawn && distanceM(drawn, due) <= MAX_CORRECTION_M)
      this.correction = { lat: drawn.lat - due.lat, lon: wrapDeg(drawn.lon - due.lon) };
  }

  at(now: number): Pose {
    const { lat, lon, heading } = this.predict(now);
    const share = clamp(1 - (now - this.heardAt) / CORRECTION_MS, 0, 1);
    return { lat: lat + this.correction.lat * share, lon: lon + this.correction.lon * share, heading };
  }

  private predict(now: number): Pose {
    const { position, road } = this;
    const ageS = Math.max(0, now - position.ts) / SECOND_MS;
    if (road) {
      const steps = Math.min(ageS, MAX_AHEAD_S) / STEP_S;
      const [fromM = 0, toM = fromM] = road.placesM.slice(Math.floor(steps));
      return road.line.at(fromM + (toM - fromM) * (steps % 1));
    }
    const speedMps = position.heading === null || position.isStopped ? 0 : (position.speedMps ?? 0);
    const heading = position.heading ?? 0;
    return { ...travel(position, heading, speedMps * Math.min(ageS, MAX_AHEAD_OFF_ROAD_S)), heading };
  }
}
