import type { Convoy } from '@convoy/contract';
import type { LatLon } from '@convoy/core';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../api';
import { Chore } from '../chore';
import { type Course, courseKeyOf, destinationOf, type KeyedCourse } from '../navigation/course';
import type { Ports } from '../ports';
import { storedConvoy, storedConvoyIds, storedCourse } from '../storage/drive-values';
import type { StoredValue } from '../stored-value';

interface Kept {
  convoy: Convoy | null;
  course: KeyedCourse | null;
  stored: { convoy: StoredValue<Convoy>; course: StoredValue<KeyedCourse> };
}

export interface KeptState {
  /** Null until storage has been read. */
  convoyIds: string[] | null;
  /** By `courseKeyOf`. */
  courses: Record<string, Course | undefined>;
  /** Storage refused some of it, so it would not survive a kill. */
  isUnstored: boolean;
}

/** The account's coming convoys and their courses, kept on the phone so that any of them can be driven with no signal. */
export class KeptConvoys {
  readonly state = createStore<KeptState>(() => ({ convoyIds: null, courses: {}, isUnstored: false }));
  /** One whose `convoy` is null has been dropped. */
  private readonly kept = new Map<string, Kept>();
  private readonly storedIds;
  private readonly storing;
  private readonly fetching;

  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'storage' | 'log'>,
    private readonly api: Api,
    private readonly userId: string,
  ) {
    const { clock, storage, log } = ports;
    this.storedIds = storedConvoyIds(storage, userId);
    this.fetching = new Chore(clock, () => this.fetchPlans(), log.failure('fetch a convoy’s plan'));
    this.storing = new Chore(
      clock,
      () => this.store(),
      (error) => {
        log.note('store a convoy', error);
        this.state.setState({ isUnstored: true });
      },
    );
  }

  get convoys(): Convoy[] {
    return [...this.kept.values()].flatMap(({ convoy }) => convoy ?? []);
  }

  /** Null while this phone has yet to fetch the convoy's present plan. */
  courseOf(convoy: Convoy): Course | null {
    return this.state.getState().courses[courseKeyOf(convoy)] ?? null;
  }

  async restore(): Promise<void> {
    const report = this.ports.log.failure('read a stored convoy');
    for (const id of (await this.storedIds.readOrSetAside(report)) ?? []) {
      const kept = this.entryOf(id);
      const convoy = await kept.stored.convoy.readOrSetAside(report);
      const course = await kept.stored.course.readOrSetAside(report);
      kept.convoy ??= convoy;
      kept.course ??= course;
    }
    this.state.setState({ convoyIds: [] });
    void this.changed();
  }

  take(convoy: Convoy): void {
    const kept = this.entryOf(convoy.id);
    const key = courseKeyOf(convoy);
    kept.convoy = convoy;
    if (kept.course?.key !== key && convoy.role !== 'waiting') {
      if (convoy.hasPlan) void this.fetching.run();
      else kept.course = { key, course: { destination: destinationOf(convoy), plan: null } };
    }
    void this.changed();
  }

  /** Resolves once storage has been told. A spare route starts where its owner stood, so none may linger. */
  async drop(...convoyIds: string[]): Promise<void> {
    const dropped = convoyIds.flatMap((id) => this.kept.get(id) ?? []);
    for (const kept of dropped) kept.convoy = kept.course = null;
    if (dropped.length > 0) await this.changed();
  }

  /** For a convoy with no plan: fetches this car's route while there is a signal. */
  async fetchSpare(convoyId: string, from: LatLon): Promise<void> {
    const kept = this.kept.get(convoyId);
    const before = kept?.course;
    if (!kept || !before) return;
    const spare = await this.api.geo.route({ from, to: before.course.destination, skipChecks: true });
    if (kept.course === before) kept.course = { ...before, course: { ...before.course, spare } };
    await this.changed();
  }

  dispose(): void {
    this.storing.stop();
    this.fetching.stop();
  }

  private entryOf(convoyId: string): Kept {
    const place = [this.ports.storage, this.userId, convoyId] as const;
    const kept = this.kept.get(convoyId) ?? {
      convoy: null,
      course: null,
      stored: { convoy: storedConvoy(...place), course: storedCourse(...place) },
    };
    this.kept.set(convoyId, kept);
    return kept;
  }

  private async changed(): Promise<void> {
    if (!this.state.getState().convoyIds) return;
    const courses = [...this.kept.values()].flatMap(({ course }) => course ?? []);
    this.state.setState({
      convoyIds: this.convoys.map(({ id }) => id),
      courses: Object.fromEntries(courses.map(({ key, course }) => [key, course])),
    });
    await this.storing.run();
  }

  private async fetchPlans(): Promise<void> {
    const lacking = this.convoys.filter(
      (each) => each.hasPlan && each.role !== 'waiting' && !this.courseOf(each),
    );
    await Promise.all(
      lacking.map(async (convoy) => {
        const { plan } = await this.api.convoys.plan({ id: convoy.id });
        const [kept, key] = [this.entryOf(convoy.id), courseKeyOf(convoy)];
        if (!kept.convoy || courseKeyOf(kept.convoy) !== key) return;
        kept.course = { key, course: { destination: destinationOf(convoy), plan } };
        await this.changed();
      }),
    );
  }

  private async store(): Promise<void> {
    const ids = this.convoys.map(({ id }) => id);
    for (const { convoy, course, stored } of this.kept.values())
      await Promise.all([stored.convoy.keep(convoy), stored.course.keep(convoy && course)]);
    await this.storedIds.keep(ids.length > 0 ? ids : null);
    if (this.state.getState().isUnstored) this.state.setState({ isUnstored: false });
  }
}
