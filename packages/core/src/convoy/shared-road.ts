import { distanceM } from '../geometry';
import { disagreement, furthestRejoinM, isFacingAgainst, OFF_ROUTE_M } from '../navigation/navigator';
import { cheapest, type RouteLine } from '../navigation/route-line';
import { ARRIVED_WITHIN_M, type CarPosition } from '../navigation/position';
import type { AlignedPosition } from './road-order';

/** A car whose own distance left puts it this close to where it is, is going by the shared road. */
const AGREES_WITHIN_M = 30;
/** Between two positions a car moves along the road by up to this much, plus a multiple of the straight way. */
const SLACK_M = 100;
const WINDING_RATIO = 5;
const WAY_BACK = { windingRatio: 1.5, speedMps: 10 };
const WRONG_WAY_COST_M = 25;

interface Place {
  position: CarPosition;
  alongM: number;
}

interface Sighting {
  position: CarPosition;
  /** With the distance and time left by the shared road. Null while the car is off it. */
  onRoad: CarPosition | null;
  lastPlace: Place | null;
}

const less = (value: number | null, extra: number): number | null => value && Math.max(0, value - extra);

/** The median of how much more these cars have left by their own routes than by the shared road. */
function usualExtra(placed: Sighting[], field: 'remainingM' | 'etaS'): number {
  const extras = placed.map(({ position, onRoad }) => (position[field] ?? 0) - (onRoad?.[field] ?? 0));
  return extras.sort((a, b) => a - b)[extras.length >> 1] ?? 0;
}

/** Null where the road passes more than once, and on a loop, whose last stretch is also the way to its start. */
function onlyPlaceOn(line: RouteLine, position: CarPosition): number | null {
  if (distanceM(line.at(0), line.at(line.lengthM)) <= ARRIVED_WITHIN_M) return null;
  const matches = line
    .matchesNear(position, AGREES_WITHIN_M)
    .filter((match) => disagreement(position, match) < 0.25);
  const nearestM = cheapest(matches, ({ offM }) => offM)?.alongM ?? null;
  return matches.every(({ alongM }) => Math.abs(alongM - (nearestM ?? 0)) <= SLACK_M) ? nearestM : null;
}

function placeOn(line: RouteLine, position: CarPosition, last: Place | null): number | null {
  if (position.remainingM === null) return null;
  const claimedM = line.lengthM - position.remainingM;
  if (claimedM >= -AGREES_WITHIN_M && distanceM(line.at(claimedM), position) <= AGREES_WITHIN_M)
    return claimedM;
  if (!last) return onlyPlaceOn(line, position);
  const reachM = SLACK_M + WINDING_RATIO * distanceM(last.position, position);
  const match = cheapest(
    line.matchesBetween(position, Math.max(0, last.alongM - reachM), last.alongM + reachM),
    (each) =>
      each.offM +
      WRONG_WAY_COST_M * disagreement(position, each) +
      (10 * Math.abs(each.alongM - last.alongM)) / reachM,
  );
  return match && match.offM <= OFF_ROUTE_M ? match.alongM : null;
}

/**
 * Makes cars comparable. Each reports what is left of its own route, so one that is going by way of a stop reads
 * kilometres behind its neighbour that is not. This measures them all along one road instead.
 */
export class SharedRoad {
  line: RouteLine | null = null;
  private readonly sightings = new Map<string, Sighting>();

  use(line: RouteLine | null): void {
    if (line === this.line) return;
    this.line = line;
    this.sightings.clear();
  }

  /** By user id, positions whose distance and time left differ from each other's by the cars' real gaps. */
  align(cars: ReadonlyMap<string, CarPosition>): ReadonlyMap<string, AlignedPosition> {
    const { line, sightings } = this;
    if (line?.route.kind !== 'road') return cars;
    for (const userId of sightings.keys()) if (!cars.has(userId)) sightings.delete(userId);
    cars.forEach((position, userId) => {
      const before = sightings.get(userId);
      if (before?.position !== position)
        sightings.set(userId, sight(line, position, before?.lastPlace ?? null));
    });
    const placed = [...sightings.values()].filter(({ onRoad }) => onRoad);
    if (placed.length === cars.size && placed.every(({ position, onRoad }) => position === onRoad))
      return cars;
    const extra = { extraM: usualExtra(placed, 'remainingM'), extraS: usualExtra(placed, 'etaS') };
    const aligned = new Map<string, AlignedPosition>();
    sightings.forEach((sighting, userId) =>
      aligned.set(userId, sighting.onRoad ?? offRoad(line, sighting, extra)),
    );
    return aligned;
  }
}

/**
 * A car that is off the road is taken to be going by way of whatever most are, unless its route is too short for that.
 * It is no further behind than turning back would leave it, although its own route may go far round to avoid that.
 */
function offRoad(
  line: RouteLine,
  { position, lastPlace }: Omit<Sighting, 'onRoad'>,
  { extraM, extraS }: { extraM: number; extraS: number },
): AlignedPosition {
  const byOwnRoute: AlignedPosition = {
    ...position,
    isAside: true,
    remainingM: less(position.remainingM, extraM),
    etaS: less(position.etaS, extraS),
  };
  // A car that has yet to join the road, and stands near its start, joins it there.
  const { position: joint, alongM } = lastPlace ?? { position: line.at(0), alongM: 0 };
  const awayM = distanceM(joint, position);
  if (!lastPlace && awayM > ARRIVED_WITHIN_M) return byOwnRoute;
  const backM = WAY_BACK.windingRatio * awayM;
  const remainingM = line.lengthM - alongM + backM;
  if (extraM > 0 && (byOwnRoute.remainingM ?? 0) < distanceM(position, line.at(line.lengthM)))
    return offRoad(line, { position, lastPlace }, { extraM: 0, extraS: 0 });
  if (remainingM >= (byOwnRoute.remainingM ?? 0)) return byOwnRoute;
  return { ...byOwnRoute, remainingM, etaS: line.secondsLeftAt(alongM) + backM / WAY_BACK.speedMps };
}

/** A car that faces back along the road has skipped a stretch, if the road soon comes by again in its direction. */
function pastAnySkippedM(line: RouteLine, position: CarPosition, alongM: number): number {
  const laterM = isFacingAgainst(position, line, alongM) ? onlyPlaceOn(line, position) : null;
  const furthestM = furthestRejoinM({ furthestM: alongM, strayM: 0 });
  return laterM !== null && laterM > alongM && laterM <= furthestM ? laterM : alongM;
}

function sight(line: RouteLine, position: CarPosition, lastPlace: Place | null): Sighting {
  const placeM = placeOn(line, position, lastPlace);
  if (placeM === null) return { position, onRoad: null, lastPlace };
  const alongM = pastAnySkippedM(line, position, placeM);
  const remainingM = line.lengthM - alongM;
  const agrees = Math.abs(remainingM - (position.remainingM ?? 0)) <= AGREES_WITHIN_M;
  const onRoad = agrees ? position : { ...position, remainingM, etaS: line.secondsLeftAt(alongM) };
  return { position, onRoad, lastPlace: { position, alongM } };
}
