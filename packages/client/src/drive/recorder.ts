import { MAX_DRIVE_FIXES } from '@convoy/contract';
import {
  byTime,
  type DriveNeeds,
  type DriveStats,
  type Fix,
  isAccurate,
  isKept,
  type TracePoint,
  measureDrive,
  type Odometer,
} from '@convoy/core';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Outbox } from '../outbox/outbox';
import type { Ports } from '../ports';
import { type Recording, storedRecordings } from '../storage/drive-values';
import { compactFix, FixChunks } from '../storage/fix-chunks';
import type { StoredValue } from '../stored-value';
import { Intake } from './intake';

/** A drive as this phone measured it, for its summary before the server has it. */
export interface FinishedDrive extends DriveStats {
  id: string;
  convoyId: string | null;
  path: TracePoint[];
  isKept: boolean;
  /** False until storage has let it into the outbox. */
  isHandedOver: boolean;
}

export interface RecorderState extends DriveStats {
  recording: Recording | null;
  speedMps: number;
  /** When the latest usable fix came, by the phone's clock. */
  fixedAt: number | null;
  /** The last drive, after any earlier parts of the same convoy. */
  finished: FinishedDrive[];
}

const IDLE = { recording: null, distanceM: 0, durationS: 0, topSpeedMps: 0, speedMps: 0, fixedAt: null };

interface Tape {
  recording: Recording;
  userId: string;
  fixes: Fix[];
  latestTs: number;
  intake: Intake;
  odometer: Odometer;
  chunks: FixChunks;
}

/** Records one drive at a time in memory, so that storage which fails for a while costs nothing. `store` catches up. */
export class Recorder {
  readonly state = createStore<RecorderState>(() => ({ ...IDLE, finished: [] }));
  /** The one being recorded, and those that have yet to reach the outbox. */
  private tapes: Tape[] = [];
  private readonly lists = new Map<string, StoredValue<Recording[]>>();
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly ports: Pick<Ports, 'storage' | 'clock' | 'randomUuid' | 'log'>,
    private readonly outbox: Outbox,
  ) {}

  get track(): TracePoint[] {
    return this.active?.odometer.track ?? [];
  }

  /** Picks up the account's recordings from before a kill. */
  async restore(userId: string): Promise<void> {
    const report = this.ports.log.failure('read the recording');
    const stored = await this.listOf(userId).readOrSetAside(report);
    for (const recording of stored ?? []) {
      if (this.tapes.some((tape) => tape.recording.id === recording.id)) continue;
      const chunks = new FixChunks(this.ports.storage, recording.id);
      this.open(userId, recording, chunks, await chunks.read(report));
    }
  }

  /** Records this drive, or none for null. The same drive carries on, whichever convoy it is now in. */
  match(userId: string, wanted: DriveNeeds['recording']): void {
    const { active } = this;
    if (active && active.recording.number === wanted?.number) {
      if (active.recording.convoyId === wanted.convoyId) return;
      active.recording = { ...active.recording, ...wanted };
      return this.state.setState({ recording: active.recording });
    }
    if (active) this.close(active);
    if (wanted) this.begin(userId, wanted);
  }

  takeFixes(batch: readonly Fix[]): void {
    const usable = batch
      .filter((fix) => isAccurate(fix) && Number.isFinite(fix.ts + fix.lat + fix.lon))
      .map(compactFix)
      .sort(byTime);
    if (this.active && this.active.fixes.length + usable.length > MAX_DRIVE_FIXES) {
      const { userId, recording } = this.active;
      this.close(this.active);
      this.begin(userId, recording);
    }
    const { active } = this;
    const fixes = active?.intake.admit(usable, this.ports.clock.now()) ?? [];
    const [first] = fixes;
    if (!active || !first) return;
    for (const fix of fixes) active.fixes.push(fix);
    // A late fix is rare, and measuring again keeps the readout equal to what the server will find.
    if (first.ts <= active.latestTs) active.odometer = measureDrive(active.fixes);
    else for (const fix of fixes) active.odometer.add(fix);
    active.latestTs = Math.max(active.latestTs, fixes[fixes.length - 1]?.ts ?? 0);
    const { stats, speedMps } = active.odometer;
    this.state.setState({ ...stats, speedMps, fixedAt: this.ports.clock.now() });
  }

  /** Writes what storage lacks, and hands finished drives to the outbox. After a failure, call it again. */
  store(): Promise<void> {
    return this.inTurn(async () => {
      // Listed first, so that no fix is stored where a launch would not find it.
      await this.storeLists();
      for (const tape of this.tapes) {
        if (tape.recording.number === null) await this.handOver(tape);
        else await tape.chunks.append(tape.fixes);
      }
      await this.storeLists();
    });
  }

  private get active(): Tape | undefined {
    return this.tapes.find(({ recording }) => recording.number !== null);
  }

  private begin(userId: string, { number, convoyId }: Pick<Recording, 'number' | 'convoyId'>): void {
    const { randomUuid, clock, storage } = this.ports;
    const recording = { id: randomUuid(), number, convoyId, startedAt: clock.now() };
    this.open(userId, recording, new FixChunks(storage, recording.id), []);
  }

  private open(userId: string, recording: Recording, chunks: FixChunks, fixes: Fix[]): void {
    const odometer = measureDrive(fixes);
    const intake = new Intake(recording.startedAt, fixes);
    const latestTs = fixes.reduce((latest, { ts }) => Math.max(latest, ts), 0);
    this.tapes = [...this.tapes, { recording, userId, fixes, odometer, chunks, intake, latestTs }];
    if (recording.number !== null) this.state.setState({ ...IDLE, ...odometer.stats, recording });
  }

  private close(tape: Tape): void {
    tape.recording = { ...tape.recording, number: null };
    const { id, convoyId } = tape.recording;
    const { stats, track } = tape.odometer;
    const earlier = this.state.getState().finished.filter((part) => convoyId && part.convoyId === convoyId);
    this.state.setState({
      ...IDLE,
      finished: [
        ...earlier,
        { ...stats, id, convoyId, path: track, isKept: isKept(stats), isHandedOver: false },
      ],
    });
  }

  private async handOver(tape: Tape): Promise<void> {
    const { recording, userId, odometer, chunks, fixes } = tape;
    const { id, convoyId } = recording;
    if (isKept(odometer.stats)) {
      await chunks.append(fixes);
      const { distanceM } = odometer.stats;
      await this.outbox.addFor(userId, { id, kind: 'drive', convoyId, distanceM, files: [] });
    } else await chunks.remove();
    this.tapes = this.tapes.filter((other) => other !== tape);
    this.state.setState(({ finished }) => ({
      finished: finished.map((part) => (part.id === id ? { ...part, isHandedOver: true } : part)),
    }));
  }

  private async storeLists(): Promise<void> {
    for (const [userId, list] of this.lists) {
      // A second browser tab is in the convoy too, but hidden it gets no fixes, and must not displace the first's.
      const recordings = this.tapes.flatMap((tape) =>
        tape.userId === userId && tape.fixes.length > 0 ? tape.recording : [],
      );
      await list.keep(recordings.length > 0 ? recordings : null);
    }
  }

  private listOf(userId: string): StoredValue<Recording[]> {
    const list = this.lists.get(userId) ?? storedRecordings(this.ports.storage, userId);
    this.lists.set(userId, list);
    return list;
  }
}
