import type { LatLon } from '@convoy/core';
import type { RoadPiece } from './survey';
import type { Journey } from './valhalla-request';

const [START, FINISH] = ['start', 'finish'];

/** What a drive is judged by. */
export interface Tally {
  lengthM: number;
  durationS: number;
  bendsM: number;
  backStreetM: number;
  /** Unpaved, a ferry, or what the journey avoids. */
  unwantedM: number;
  /** Driven more than once, in either direction. Every pass counts. */
  repeatedM: number;
}

/** A piece of road in one direction. */
interface Arc extends Omit<Tally, 'repeatedM'> {
  from: string;
  to: string;
  /** The same in both directions. */
  roadId: string;
  path: LatLon[];
}

/** The road from one fork of the web to the next. */
export interface Strand extends Arc {
  index: number;
  /** The index of this strand or of its twin in the other direction, whichever is lower. */
  roadIndex: number;
  firstRoadId: string;
  lastRoadId: string;
  onward: Strand[];
}

interface Reached {
  strand: Strand;
  cost: number;
  by?: Reached;
}

const nodeAt = (point?: LatLon): string => `${point?.lat},${point?.lon}`;

export function arcsOf(trip: RoadPiece[], { avoidMotorways, avoidTolls }: Journey): Arc[] {
  return trip.map(({ path, wayId, kind, fromM, toM, durationS, bendsM, isUnpaved, isTolled }, index) => {
    const [from, to, lengthM] = [nodeAt(path[0]), nodeAt(path.at(-1)), toM - fromM];
    const isUnwanted = [
      isUnpaved,
      kind === 'ferry',
      avoidTolls && isTolled,
      avoidMotorways && kind === 'motorway',
    ].some(Boolean);
    return {
      from: index === 0 ? START : from,
      to: index === trip.length - 1 ? FINISH : to,
      roadId: [wayId, ...[from, to].sort()].join(' '),
      backStreetM: kind === 'back-street' ? lengthM : 0,
      unwantedM: isUnwanted ? lengthM : 0,
      ...{ path, lengthM, durationS, bendsM },
    };
  });
}

export function tallyOf(arcs: Arc[]): Tally {
  const passes = new Map<string, number>();
  for (const { roadId } of arcs) passes.set(roadId, (passes.get(roadId) ?? 0) + 1);
  const sum = (valueOf: (arc: Arc) => number): number => arcs.reduce((total, arc) => total + valueOf(arc), 0);
  return {
    lengthM: sum((arc) => arc.lengthM),
    durationS: sum((arc) => arc.durationS),
    bendsM: sum((arc) => (passes.get(arc.roadId) === 1 ? arc.bendsM : 0)),
    backStreetM: sum((arc) => arc.backStreetM),
    unwantedM: sum((arc) => arc.unwantedM),
    repeatedM: sum((arc) => (passes.get(arc.roadId) === 1 ? 0 : arc.lengthM)),
  };
}

/** What may follow an arc: any that leaves its end, but for the way back. */
function onwardAmong<Each extends Arc>(arcs: Iterable<Each>): (arc: Pick<Arc, 'to' | 'roadId'>) => Each[] {
  const leaving = new Map<string, Each[]>();
  for (const arc of arcs) leaving.set(arc.from, [...(leaving.get(arc.from) ?? []), arc]);
  return ({ to, roadId }) => leaving.get(to)?.filter((next) => next.roadId !== roadId) ?? [];
}

/** The roads that some trips drove, as a graph small enough to search thousands of times. */
export class RoadWeb {
  readonly strands: Strand[] = [];
  private readonly first: Strand[];

  constructor(trips: RoadPiece[][], journey: Journey) {
    const arcs = new Map<string, Arc>();
    const roadsAt = new Map<string, Set<string>>();
    for (const trip of trips) {
      arcsOf(trip, journey).forEach((arc, index) => {
        const { from, to, roadId, path } = arc;
        for (const node of [from, to])
          roadsAt.set(node, (roadsAt.get(node) ?? new Set<string>()).add(roadId));
        arcs.set(`${from} ${to} ${roadId}`, arc);
        if (trip[index]?.isTwoWay && from !== START && to !== FINISH)
          arcs.set(`${to} ${from} ${roadId}`, { ...arc, from: to, to: from, path: path.toReversed() });
      });
    }
    const isFork = (node: string): boolean => node === START || roadsAt.get(node)?.size !== 2;
    const arcsAfter = onwardAmong(arcs.values());
    const roadIndices = new Map<string, number>();
    for (const head of arcs.values()) {
      if (!isFork(head.from)) continue;
      const run = [head];
      for (const arc of run)
        if (!isFork(arc.to))
          run.push(
            ...arcsAfter(arc)
              .filter((next) => !run.includes(next))
              .slice(0, 1),
          );
      const tail = run.at(-1) ?? head;
      const [index, roadId] = [this.strands.length, head.roadId < tail.roadId ? head.roadId : tail.roadId];
      const roadIndex = roadIndices.get(roadId) ?? index;
      roadIndices.set(roadId, roadIndex);
      const { lengthM, durationS, bendsM, backStreetM, unwantedM } = tallyOf(run);
      this.strands.push({
        index,
        roadIndex,
        roadId,
        lengthM,
        durationS,
        bendsM,
        backStreetM,
        unwantedM,
        from: head.from,
        to: tail.to,
        firstRoadId: head.roadId,
        lastRoadId: tail.roadId,
        path: run.flatMap(({ path }, index) => path.slice(Math.min(1, index))),
        onward: [],
      });
    }
    const strandsAfter = onwardAmong(this.strands);
    for (const strand of this.strands) strand.onward = strandsAfter(strand);
    this.first = strandsAfter({ to: START, roadId: '' });
  }

  /** The cheapest way from the start to the finish by these strands in order, or null if there is none. */
  wayBy(musts: Strand[], costOf: (strand: Strand, isRepeat: boolean) => number): Strand[] | null {
    const way: Strand[] = [];
    const isTaken = new Uint8Array(this.strands.length);
    for (const { roadIndex } of musts) isTaken[roadIndex] = 1;
    for (const must of [...musts, null]) {
      const part = this.cheapestWay(way.at(-1)?.onward ?? this.first, must, (strand) =>
        strand === must ? 0 : costOf(strand, isTaken[strand.roadIndex] === 1),
      );
      if (!part) return null;
      for (const { roadIndex } of part) isTaken[roadIndex] = 1;
      way.push(...part);
    }
    return way;
  }

  /** Takes a turn of the way as banned if a car that was told to follow the way came to it and went elsewhere. */
  learnBannedTurns(way: Strand[], driven: Arc[]): void {
    const leftBy = new Map(driven.map(({ roadId, to }, index) => [roadId + to, driven[index + 1]?.roadId]));
    way.forEach((strand, index) => {
      const [next, taken] = [way[index + 1], leftBy.get(strand.lastRoadId + strand.to)];
      if (taken && taken !== next?.firstRoadId) strand.onward = strand.onward.filter((each) => each !== next);
    });
  }

  /** Dijkstra's search. A strand costs the same however it is entered, so the first way to it is the best. */
  private cheapestWay(
    first: Strand[],
    goal: Strand | null,
    costOf: (strand: Strand) => number,
  ): Strand[] | null {
    const isSeen = new Uint8Array(this.strands.length);
    const dearestFirst: Reached[] = [];
    const reach = (strand: Strand, by?: Reached): void => {
      if (isSeen[strand.index]) return;
      isSeen[strand.index] = 1;
      const cost = (by?.cost ?? 0) + costOf(strand);
      let at = dearestFirst.length;
      for (let other; at > 0 && (other = dearestFirst[at - 1]) && other.cost < cost; at--)
        dearestFirst[at] = other;
      dearestFirst[at] = { strand, cost, by };
    };
    for (const strand of first) reach(strand);
    for (let reached = dearestFirst.pop(); reached; reached = dearestFirst.pop()) {
      if (goal ? reached.strand === goal : reached.strand.to === FINISH) {
        const way: Strand[] = [];
        for (let step: Reached | undefined = reached; step; step = step.by) way.push(step.strand);
        return way.reverse();
      }
      for (const strand of reached.strand.onward) reach(strand, reached);
    }
    return null;
  }
}
