import type { Convoy, ConvoyDetails, NamedPoint } from '@convoy/contract';
import { ARRIVED_WITHIN_M, type Fix, type RouteProgress, SECOND_MS } from '@convoy/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DriveCompanion, DriveEnding } from '../convoy/companions';
import type { Ports, Unsubscribe } from '../ports';
import type { Session } from '../session';
import { StoredValue } from '../stored-value';
import type { Tracking } from '../tracking';
import type { Guidance } from './guidance';
import { Course } from './trip';

const SavedCourse = z.object({ key: z.string(), course: Course });
type SavedCourse = z.output<typeof SavedCourse>;

const RETRY_MS = 5 * SECOND_MS;

interface Dependencies {
  ports: Pick<Ports, 'clock' | 'storage'>;
  session: Session;
  guidance: Guidance;
  tracking: Tracking;
}

export function destinationOf({ destName, destLat, destLon }: ConvoyDetails): NamedPoint {
  return { name: destName, lat: destLat, lon: destLon };
}

export function courseKeyOf({ id, planRevision }: ConvoyDetails): string {
  return `${id}:${planRevision}`;
}

/** Keeps the convoy's course on the phone from the lobby on, and guides by it during the drive. */
export class ConvoyCourse implements DriveCompanion {
  /** `isPrivate` is set when End found this car still on the road, and its guidance goes on for it alone. */
  readonly state = createStore<{ saved: SavedCourse | null; isPrivate: boolean }>(() => ({
    saved: null,
    isPrivate: false,
  }));
  private convoy: Convoy | null = null;
  private isDriving = false;
  private loading: Promise<void> = Promise.resolve();
  private cancelRetry: Unsubscribe | null = null;
  private readonly stored;

  constructor(private readonly deps: Dependencies) {
    this.stored = new StoredValue(deps.ports.storage, 'convoy-course', SavedCourse);
  }

  /** Call with each new state of the convoy that this phone is in, and with null when there is none. */
  sync(convoy: Convoy | null): Promise<void> {
    this.convoy = convoy;
    this.cancelRetry?.();
    this.loading = this.loading
      .then(() => this.load())
      .catch(() => {
        if (this.convoy)
          this.cancelRetry = this.deps.ports.clock.after(RETRY_MS, () => void this.sync(this.convoy));
      });
    return this.loading;
  }

  /** For a convoy with no plan: fetches this car's route while there is a signal. False without a location. */
  async fetchSpare(): Promise<boolean> {
    const { saved } = this.state.getState();
    if (!saved || saved.course.plan || saved.course.spare) return saved !== null;
    const from = await this.deps.tracking.locate();
    const spare = from && (await this.deps.session.api.geo.route({ from, to: saved.course.destination }));
    if (spare && saved === this.state.getState().saved)
      await this.keep({ ...saved, course: { ...saved.course, spare } });
    return spare !== null;
  }

  async begin(convoy: Convoy): Promise<void> {
    if (this.state.getState().isPrivate) await this.stopGuiding();
    this.isDriving = true;
    const loaded = this.sync(convoy);
    // A plan may need the network, and sharing does not wait for that.
    if (!convoy.hasPlan) await loaded;
  }

  async takeFixes(fixes: Fix[]): Promise<void> {
    this.deps.guidance.takeFixes(fixes);
  }

  progress(): RouteProgress {
    return this.deps.guidance.progress();
  }

  async end(_convoy: Convoy, ending: DriveEnding): Promise<void> {
    this.isDriving = false;
    if (ending === 'ended' && (this.progress().remainingM ?? 0) > ARRIVED_WITHIN_M)
      this.state.setState({ isPrivate: true });
    else await this.stopGuiding();
  }

  /** Feeds private guidance while a screen shows it. Nothing is shared or recorded, and nothing runs in the background. */
  guidePrivately(): Unsubscribe {
    const source = this.deps.tracking.source('foreground');
    source.start((fixes) => this.takeFixes(fixes)).catch(() => {});
    return () => void source.stop().catch(() => {});
  }

  async stopGuiding(): Promise<void> {
    this.state.setState({ isPrivate: false });
    await this.deps.guidance.stop();
  }

  /** At sign-out: a spare route starts where its owner stood. */
  async forget(): Promise<void> {
    this.state.setState({ saved: null });
    await Promise.all([this.sync(null).then(() => this.stored.remove()), this.stopGuiding()]);
  }

  private async load(): Promise<void> {
    const { convoy } = this;
    if (!convoy || convoy.role === 'waiting') return;
    const key = courseKeyOf(convoy);
    let saved = this.state.getState().saved ?? (await this.stored.read().catch(() => null));
    if (saved?.key === key) this.state.setState({ saved });
    else {
      const { plan } = convoy.hasPlan
        ? await this.deps.session.api.convoys.plan({ id: convoy.id })
        : { plan: null };
      await this.keep((saved = { key, course: { destination: destinationOf(convoy), plan } }));
    }
    if (!this.isDriving || this.convoy?.id !== convoy.id) return;
    const startedAt = convoy.startedAt === null ? undefined : Date.parse(convoy.startedAt);
    await this.deps.guidance.follow(key, { ...saved.course, startedAt });
  }

  private async keep(saved: SavedCourse): Promise<void> {
    this.state.setState({ saved });
    await this.stored.write(saved).catch(() => {});
  }
}
