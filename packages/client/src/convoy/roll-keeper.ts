import type { Convoy, RoutePlan, Visits } from '@convoy/contract';
import {
  AT_STOP_WITHIN_M,
  callRoll,
  type CarPosition,
  cheapest,
  type Checkpoint,
  distanceM,
  isNear,
  isNearBySharedRoad,
  nextVisit,
  placeAlong,
  type RollCall,
  type RouteLine,
  type RoutePlace,
} from '@convoy/core';
import type { GuidanceState } from '../navigation/guidance';
import type { Marker } from './markers';
import { carsOf } from './news';

/** A convoy's present plan as this phone holds it. Both are null for a convoy with only a destination. */
export interface HeldPlan {
  plan: RoutePlan | null;
  line: RouteLine | null;
}

function plannedCheckpoints(convoy: Convoy, { plan, line }: HeldPlan): Checkpoint[] {
  const { planRevision, destName, destLat, destLon } = convoy;
  const stops = (line?.stopsM ?? []).flatMap((stopM, index): Checkpoint[] =>
    line
      ? [
          {
            id: `${planRevision}:${index}`,
            kind: 'planned',
            name: plan?.stops[index]?.name ?? '',
            ...placeAlong(line, stopM),
          },
        ]
      : [],
  );
  const end = line ? placeAlong(line, line.lengthM) : { lat: destLat, lon: destLon, remainingM: 0, etaS: 0 };
  return [...stops, { id: `${planRevision}:finish`, kind: 'finish', name: destName, ...end }];
}

function findOnRoute(checkpoint: Checkpoint, { line, alongM, nextStop }: GuidanceState): RoutePlace | null {
  if (!line || checkpoint.kind === 'finish') return null;
  if (checkpoint.kind === 'called')
    return nextStop?.isUnplanned && nextStop.name === checkpoint.name
      ? placeAlong(line, alongM + nextStop.inM)
      : null;
  const stops = line.stopsM.map((stopM) => placeAlong(line, stopM));
  return cheapest(
    stops.filter((stop) => distanceM(stop, checkpoint) <= AT_STOP_WITHIN_M),
    ({ remainingM }) => Math.abs((remainingM ?? 0) - (checkpoint.remainingM ?? 0)),
  );
}

/** Knows where one convoy counts its cars, works out this car's answers, and reads everyone's. */
export class RollKeeper {
  checkpoints: Checkpoint[] = [];
  private planned: { of: HeldPlan; checkpoints: Checkpoint[] } | null = null;
  /** Where this car's own route last had each stop. That is on the road, which a pin may not be. */
  private readonly onRoute = new Map<string, RoutePlace>();
  /** This car's answers since the app started, which the server may not have yet. */
  private readonly answers: Visits = {};

  constructor(private readonly userId: string) {}

  /** `held` is null while this phone has yet to fetch the convoy's present plan. */
  locate(convoy: Convoy, held: HeldPlan | null, guidance: GuidanceState): void {
    if (held !== (this.planned?.of ?? null))
      this.planned = held && { of: held, checkpoints: plannedCheckpoints(convoy, held) };
    const all = [...(this.planned?.checkpoints ?? [])];
    if (convoy.calledStop) {
      const { id, name, lat, lon } = convoy.calledStop;
      all.push({ id, kind: 'called', name, lat, lon, remainingM: null, etaS: null });
    }
    this.checkpoints = all.map((checkpoint) => {
      const place = findOnRoute(checkpoint, guidance);
      if (place) this.onRoute.set(checkpoint.id, place);
      return { ...checkpoint, ...this.onRoute.get(checkpoint.id) };
    });
  }

  /** All of this car's answers, or null when the convoy's state already has them. `remainingM` is by its present route. */
  answer(
    convoy: Convoy,
    { position, aligned }: Marker,
    remainingM: number | null,
    road: RouteLine | null,
  ): Visits | null {
    if (!position || !aligned) return null;
    const stored = convoy.members.find(({ userId }) => userId === this.userId)?.visits ?? {};
    const visits: Visits = {};
    for (const checkpoint of this.checkpoints) {
      const { id } = checkpoint;
      const hasPassed = (remainingM ?? Infinity) < (this.onRoute.get(id)?.remainingM ?? 0);
      // A car can be at the finish while its own route still leads back to a stop.
      const car = checkpoint.kind === 'finish' ? aligned : position;
      const anyWayRound = { ...checkpoint, remainingM: null };
      const shared = this.planned?.checkpoints.find((each) => each.id === id) ?? anyWayRound;
      const place = road && isNearBySharedRoad(shared, aligned, road) ? anyWayRound : checkpoint;
      const visit = nextVisit(this.answers[id] ?? stored[id], place, car, hasPassed);
      if (visit) visits[id] = this.answers[id] = visit;
    }
    return this.checkpoints.every(({ id }) => visits[id] === stored[id]) ? null : visits;
  }

  /** The roll of the stop where `viewer` is, and otherwise of the called one. */
  call(
    convoy: Convoy,
    markers: Record<string, Marker>,
    viewer: CarPosition | null,
    now: number,
  ): RollCall | null {
    const aligned = markers[this.userId]?.aligned;
    const latestFirst = [...this.checkpoints].reverse();
    const checkpoint =
      latestFirst.find((each) => viewer && isNear(each, (each.kind === 'finish' && aligned) || viewer)) ??
      latestFirst.find(({ kind }) => kind === 'called');
    if (!checkpoint) return null;
    const cars = carsOf(convoy).map(({ userId, visits }) => ({
      userId,
      position: markers[userId]?.position ?? null,
      visit: visits[checkpoint.id],
    }));
    return callRoll(checkpoint, cars, now);
  }
}
