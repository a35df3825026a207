import type { Convoy, Person } from '@convoy/contract';
import {
  type Advice,
  type Checkpoint,
  type Concern,
  FormationWatch,
  outlookOf,
  type RollCall,
  type RouteLine,
} from '@convoy/core';
import { type Marker, orderOf, runningCarsOf } from './markers';
import { carsOf, type News, peopleIn } from './news';

/** The exceptions that the leader's and the sweep's screens lead with. All is well with no concern and no gap. */
export interface RunOutlook {
  /** The gravest first, and then the furthest behind. */
  concerns: (Concern & { person: Person })[];
  gap: { ahead: Person; behindCount: number; gapS: number } | null;
  /** Its marker says how far behind the leader it is. Null when the convoy has no sweep. */
  sweep: { person: Person; marker: Marker } | null;
}

export interface Surroundings {
  convoy: Convoy;
  markers: Record<string, Marker>;
  checkpoints: Checkpoint[];
  rollCall: RollCall | null;
  sharedLine: RouteLine | null;
  ownLine: RouteLine | null;
  isLocated: boolean;
}

/** Reads one convoy's positions for its leader or its sweep: what has just gone wrong, and how things stand. */
export class Lookout {
  private readonly formation = new FormationWatch();
  /** Stops that were seen with a car missing. One that was full from the first has been told before a restart. */
  private readonly awaitedIds = new Set<string>();
  private readonly completedIds = new Set<string>();

  constructor(private readonly userId: string) {}

  observe(surroundings: Surroundings, now: number): { news: News[]; outlook: RunOutlook } {
    const { convoy, markers, checkpoints, sharedLine, ownLine } = surroundings;
    // Only a phone that is navigating knows the way to a stop outside the plan.
    const knowsWay = ownLine !== null || !convoy.calledStop;
    const way = {
      lines: knowsWay ? [sharedLine, ownLine].flatMap((line) => line ?? []) : [],
      stops: checkpoints,
      destination: { lat: convoy.destLat, lon: convoy.destLon },
      leaderId: convoy.leaderId,
    };
    const advice = this.formation.observe(runningCarsOf(markers), way, now);
    return {
      news: [...advice.flatMap((each) => this.toNews(each, convoy)), ...this.completion(surroundings)],
      outlook: this.outlook(surroundings),
    };
  }

  private toNews(advice: Advice, convoy: Convoy): News[] {
    const others = (userIds: string[]): Person[] =>
      peopleIn(
        convoy,
        userIds.filter((id) => id !== this.userId),
      );
    if (advice.kind === 'split') {
      const { aheadId, behindIds, gapS } = advice;
      const isListenerBehind = behindIds.includes(this.userId);
      return [
        {
          kind: 'split',
          ahead: others([aheadId])[0] ?? null,
          behindCount: behindIds.length,
          gapS,
          isListenerBehind,
        },
      ];
    }
    if (advice.kind === 'regrouped') {
      const apart = carsOf(convoy).filter(
        ({ userId, status }) => status === 'sharing' && !advice.togetherIds.includes(userId),
      );
      return [{ kind: 'regrouped', apart: apart.map(({ person }) => person) }];
    }
    const people = others(advice.userIds);
    return people.length > 0 ? [{ kind: advice.kind, people }] : [];
  }

  private completion({ convoy, checkpoints, rollCall }: Surroundings): News[] {
    const cars = carsOf(convoy);
    for (const { id } of checkpoints)
      if (cars.some(({ visits }) => visits[id] !== 'here')) this.awaitedIds.add(id);
    if (!rollCall || rollCall.missing.length > 0 || rollCall.hereCount < 2) return [];
    const { id } = rollCall.checkpoint;
    if (!this.awaitedIds.has(id) || this.completedIds.has(id)) return [];
    this.completedIds.add(id);
    return [
      {
        kind: 'all-here',
        count: rollCall.hereCount,
        unheard: peopleIn(
          convoy,
          rollCall.unheardIds.filter((each) => each !== this.userId),
        ),
      },
    ];
  }

  private outlook({ convoy, markers, rollCall, isLocated }: Surroundings): RunOutlook {
    const members = new Map(convoy.members.map((member) => [member.userId, member]));
    const isHere = (userId: string): boolean =>
      members.get(userId)?.visits[rollCall?.checkpoint.id ?? ''] === 'here';
    const { concerns, gap } = outlookOf({
      cars: markers,
      order: orderOf(markers),
      viewerId: this.userId,
      isLocated,
      isAtStop: (userId) => isHere(userId) && markers[userId]?.state !== 'lagging',
      isOffRoute: (userId) => this.formation.isOffRoute(userId),
    });
    const [ahead, sweep] = [gap?.aheadId, convoy.sweepId].map((id) => members.get(id ?? '')?.person);
    const marker = markers[convoy.sweepId ?? ''];
    return {
      concerns: concerns.flatMap((concern) =>
        peopleIn(convoy, [concern.userId]).map((person) => ({ ...concern, person })),
      ),
      gap: gap && ahead ? { ahead, behindCount: gap.behindCount, gapS: gap.gapS } : null,
      sweep: sweep && marker ? { person: sweep, marker } : null,
    };
  }
}
