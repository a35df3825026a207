import { MAX_DRIVE_FIXES } from '@convoy/contract';
import {
  byTime,
  type DriveStats,
  type Fix,
  isAccurate,
  isKept,
  type LatLon,
  measureDrive,
  type Odometer,
} from '@convoy/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Outbox } from '../outbox/outbox';
import type { Ports } from '../ports';
import { StoredValue } from '../stored-value';
import { compactFix, FixChunks } from './fix-chunks';
import { Intake } from './intake';

const Recording = z.object({ id: z.string(), convoyId: z.string().nullable(), startedAt: z.number() });
type Recording = z.output<typeof Recording>;

/** A drive as this phone measured it, for its summary before the server has it. */
export interface FinishedDrive extends DriveStats {
  id: string;
  convoyId: string | null;
  path: LatLon[];
  isKept: boolean;
}

export interface RecorderState extends DriveStats {
  recording: Recording | null;
  speedMps: number;
  /** When the latest usable fix came, by the phone's clock. */
  fixedAt: number | null;
  /** The phone's storage refused the latest fixes, so they would not survive a kill. */
  isStorageFull: boolean;
  finished: FinishedDrive | null;
}

const IDLE = {
  recording: null,
  distanceM: 0,
  durationS: 0,
  topSpeedMps: 0,
  speedMps: 0,
  fixedAt: null,
  isStorageFull: false,
};

interface Active {
  recording: Recording;
  userId: string;
  fixes: Fix[];
  latestTs: number;
  intake: Intake;
  odometer: Odometer;
  chunks: FixChunks;
}

/** Records one drive at a time, to storage as it goes, and hands it to the outbox at the end. */
export class Recorder {
  readonly state = createStore<RecorderState>(() => ({ ...IDLE, finished: null }));
  private active: Active | null = null;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly ports: Pick<Ports, 'storage' | 'clock' | 'randomUuid'>,
    private readonly outbox: Outbox,
  ) {}

  get track(): LatLon[] {
    return this.active?.odometer.track ?? [];
  }

  /** Picks up the account's recording from before a kill, if it has one. */
  restore(userId: string): Promise<void> {
    return this.inTurn(async () => {
      const recording = await this.pointer(userId).read();
      if (recording) await this.open(userId, recording);
    });
  }

  /** Carries on a recording of the same convoy, or the same solo drive. Any other is saved first. */
  begin(userId: string, convoyId: string | null): Promise<void> {
    return this.inTurn(async () => {
      if (this.active?.recording.convoyId === convoyId) return;
      await this.close();
      await this.create(userId, convoyId);
    });
  }

  takeFixes(batch: Fix[]): Promise<void> {
    return this.inTurn(async () => {
      const usable = batch
        .filter((fix) => isAccurate(fix) && Number.isFinite(fix.ts + fix.lat + fix.lon))
        .map(compactFix)
        .sort(byTime);
      if (this.active && this.active.fixes.length + usable.length > MAX_DRIVE_FIXES) {
        const { userId, recording } = this.active;
        await this.close();
        await this.create(userId, recording.convoyId);
      }
      const { active } = this;
      if (!active) return;
      const fixes = active.intake.admit(usable, this.ports.clock.now());
      const [first] = fixes;
      if (!first) return;
      for (const fix of fixes) active.fixes.push(fix);
      // A late fix is rare, and measuring again keeps the readout equal to what the server will find.
      if (first.ts <= active.latestTs) active.odometer = measureDrive(active.fixes);
      else for (const fix of fixes) active.odometer.add(fix);
      active.latestTs = Math.max(active.latestTs, fixes[fixes.length - 1]?.ts ?? 0);
      const isStorageFull = await active.chunks.append(active.fixes).then(
        () => false,
        () => true,
      );
      const { stats, speedMps } = active.odometer;
      this.state.setState({ ...stats, speedMps, isStorageFull, fixedAt: this.ports.clock.now() });
    });
  }

  /** With `convoyId`, only if that is what is being recorded. */
  finish(convoyId?: string | null): Promise<void> {
    return this.inTurn(async () => {
      if (convoyId === undefined || this.active?.recording.convoyId === convoyId) await this.close();
    });
  }

  private async create(userId: string, convoyId: string | null): Promise<void> {
    const recording = { id: this.ports.randomUuid(), convoyId, startedAt: this.ports.clock.now() };
    await this.pointer(userId).write(recording);
    await this.open(userId, recording);
  }

  private async open(userId: string, recording: Recording): Promise<void> {
    const chunks = new FixChunks(this.ports.storage, recording.id);
    const fixes = await chunks.read();
    const odometer = measureDrive(fixes);
    this.active = {
      recording,
      userId,
      fixes,
      odometer,
      chunks,
      intake: new Intake(recording.startedAt, fixes),
      latestTs: fixes.reduce((latest, { ts }) => Math.max(latest, ts), 0),
    };
    this.state.setState({ ...IDLE, ...odometer.stats, recording });
  }

  private async close(): Promise<void> {
    if (!this.active) return;
    const { recording, userId, odometer, chunks, fixes } = this.active;
    const { id, convoyId } = recording;
    const { stats, track } = odometer;
    if (isKept(stats)) {
      await chunks.append(fixes);
      await this.outbox.addFor(userId, {
        id,
        kind: 'drive',
        convoyId,
        distanceM: stats.distanceM,
        files: [],
      });
    } else await chunks.remove();
    await this.pointer(userId).remove();
    this.active = null;
    this.state.setState({
      ...IDLE,
      finished: { ...stats, id, convoyId, path: track, isKept: isKept(stats) },
    });
  }

  private pointer(userId: string): StoredValue<Recording> {
    return new StoredValue(this.ports.storage, `recording:${userId}`, Recording);
  }

  private inTurn(step: () => Promise<void>): Promise<void> {
    const result = this.lastTurn.then(step, step);
    this.lastTurn = result;
    return result;
  }
}
