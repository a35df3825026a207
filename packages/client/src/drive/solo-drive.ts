import { DAY_MS, type Fix } from '@convoy/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Guidance } from '../navigation/guidance';
import { Course } from '../navigation/trip';
import type { LocationAccess, Ports } from '../ports';
import type { Session } from '../session';
import { StoredValue } from '../stored-value';
import type { Tracking } from '../tracking';
import type { Recorder } from './recorder';

/** A recording that someone forgot stops by itself. */
const LONGEST_MS = DAY_MS;

const Saved = z.object({ course: Course.nullable(), key: z.string() });

interface Dependencies {
  ports: Pick<Ports, 'clock' | 'storage' | 'randomUuid'>;
  session: Session;
  tracking: Tracking;
  recorder: Recorder;
  guidance: Guidance;
  /** Whether a convoy has this phone's drive. */
  isInConvoy: () => boolean;
}

/** A drive with no convoy: recorded, guided if it has a course, and seen by nobody. */
export class SoloDrive {
  readonly state = createStore<{ isActive: boolean; access: LocationAccess }>(() => ({
    isActive: false,
    access: 'undetermined',
  }));
  private readonly source;
  private readonly stored;

  constructor(private readonly deps: Dependencies) {
    this.source = deps.tracking.source('background');
    this.stored = new StoredValue(deps.ports.storage, 'solo-drive', Saved);
  }

  get isActive(): boolean {
    return this.state.getState().isActive;
  }

  /** Call after the recorder has restored. */
  async restore(): Promise<void> {
    if (this.deps.recorder.state.getState().recording?.convoyId !== null) return;
    const saved = await this.stored.read().catch(() => null);
    this.state.setState({ isActive: true });
    if (saved?.course) await this.deps.guidance.follow(saved.key, saved.course);
    // Android refuses from the background; `recheckLocation` tries again when the app is opened.
    await this.recheckLocation().catch(() => {});
  }

  /** On a drive under way it changes the course. */
  async start(course: Course | null): Promise<void> {
    const { ports, session, recorder, guidance, isInConvoy } = this.deps;
    if (isInConvoy()) throw new Error('You are driving in a convoy, which already records this drive.');
    const access = this.isActive ? await this.source.access() : await this.source.requestAccess('foreground');
    if (access === 'approximate')
      throw new Error(
        'Your location is only approximate. Turn on precise location in your settings to record a drive.',
      );
    if (access === 'denied' || access === 'undetermined' || !session.user)
      throw new Error('Recording needs your location. Allow it in your settings.');
    const saved = { course, key: ports.randomUuid() };
    if (!this.isActive) await guidance.stop();
    await this.stored.write(saved);
    await recorder.begin(session.user.id, null);
    this.state.setState({ isActive: true });
    await (course ? guidance.follow(saved.key, course) : guidance.stop());
    await this.recheckLocation();
  }

  async requestBackground(): Promise<void> {
    this.state.setState({ access: await this.source.requestAccess('background') });
  }

  async recheckLocation(): Promise<void> {
    const access = await this.source.access();
    if (!this.isActive) return;
    this.state.setState({ access });
    await this.source.start((fixes) => this.takeFixes(fixes));
  }

  async stop(): Promise<void> {
    if (!this.isActive) return;
    await this.source.stop();
    await this.deps.recorder.finish(null);
    this.state.setState({ isActive: false });
    await Promise.all([this.deps.guidance.stop(), this.stored.remove()]);
  }

  private async takeFixes(fixes: Fix[]): Promise<void> {
    const { ports, recorder, guidance } = this.deps;
    if (ports.clock.now() - (recorder.state.getState().recording?.startedAt ?? 0) > LONGEST_MS)
      return this.stop();
    guidance.takeFixes(fixes);
    await recorder.takeFixes(fixes);
  }
}
