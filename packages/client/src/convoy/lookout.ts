import type { Convoy, NamedPoint } from '@convoy/contract';
import {
  type Advice,
  Attendance,
  type Checkpoint,
  describeAdvice,
  FormationWatch,
  type RollCall,
  RouteLine,
} from '@convoy/core';
import { type Course, courseKeyOf, destinationOf } from '../navigation/course';
import type { Guidance } from '../navigation/guidance';
import { type Marker, orderOf, runningCarsOf } from './markers';

export interface News {
  kind: Advice['kind'] | 'alert' | 'all-here' | 'roster' | 'request';
  text: string;
}

export function handleIn(convoy: Convoy, userId: string | null): string {
  return `@${convoy.members.find((member) => member.userId === userId)?.person.handle}`;
}

/** Reads one convoy's positions for one member: who is at the stop, and for the leader and sweep, what has gone wrong. */
export class Lookout {
  private readonly formation = new FormationWatch();
  private readonly attendance = new Attendance();
  private readonly completed = new WeakSet<Checkpoint>();
  private readonly calledStops: Checkpoint[] = [];
  private planned: { key: string; line: RouteLine | null; checkpoints: Checkpoint[] } | null = null;

  constructor(
    private readonly deps: { courseOf: (convoy: Convoy) => Course | null; guidance: Guidance },
    private readonly userId: string,
  ) {}

  /** A place where the leader has told everyone to stop. */
  addStop(stop: NamedPoint): void {
    this.calledStops.push({ ...stop, remainingM: null });
  }

  observe(
    convoy: Convoy,
    markers: Record<string, Marker>,
    now: number,
  ): { rollCall: RollCall | null; news: News[] } {
    const { userId } = this;
    const { leaderId, sweepId } = convoy;
    const planned = this.plannedFor(convoy);
    const checkpoints = [...(planned?.checkpoints ?? []), ...this.calledStops];
    const cars = Object.entries(markers).map(([id, { position }]) => ({ userId: id, position }));
    const { line: ownLine, position: ownPosition } = this.deps.guidance.state.getState();
    // A passenger has no place of their own, and goes by the leader's car or the foremost.
    const caller =
      markers[userId]?.position ??
      ownPosition ??
      markers[leaderId ?? '']?.position ??
      orderOf(markers)[0]?.position;
    const rollCall = this.attendance.call(checkpoints, cars, caller ?? null, now);
    if (userId !== leaderId && userId !== sweepId) return { rollCall, news: [] };

    // Only a phone that is navigating knows the way to a stop outside the plan.
    const knowsWay = ownLine !== null || this.calledStops.length === 0;
    const way = {
      lines: knowsWay ? [planned?.line, ownLine].flatMap((line) => line ?? []) : [],
      stops: checkpoints,
      destination: destinationOf(convoy),
      leaderId,
    };
    const news = this.formation.observe(runningCarsOf(markers), way, now).flatMap((advice): News[] => {
      const text = describeAdvice(advice, userId, (id) => (id === userId ? 'you' : handleIn(convoy, id)));
      return text ? [{ kind: advice.kind, text }] : [];
    });
    if (rollCall?.missing.length === 0 && cars.length > 1 && !this.completed.has(rollCall.checkpoint)) {
      this.completed.add(rollCall.checkpoint);
      news.push({
        kind: 'all-here',
        text: `${cars.length === 2 ? 'Both' : `All ${cars.length}`} cars are here.`,
      });
    }
    return { rollCall, news };
  }

  /** Null while this phone has yet to fetch the convoy's present plan. */
  private plannedFor(convoy: Convoy): Lookout['planned'] {
    const [key, course] = [courseKeyOf(convoy), this.deps.courseOf(convoy)];
    if (!course) return null;
    if (this.planned?.key === key) return this.planned;
    const { plan, destination } = course;
    const line = plan && new RouteLine(plan.route);
    const stops =
      line?.stopsM.map((stopM, index) => ({
        ...line.at(stopM),
        name: plan?.stops[index]?.name ?? '',
        remainingM: line.lengthM - stopM,
      })) ?? [];
    const finish = { ...destination, ...line?.at(line.lengthM), remainingM: 0 };
    return (this.planned = { key, line, checkpoints: [...stops, finish] });
  }
}
