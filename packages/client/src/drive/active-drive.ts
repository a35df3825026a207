import {
  ARRIVED_WITHIN_M,
  type ConvoyEnding,
  type ConvoyEvent,
  type DriveEvent,
  type DriveNeeds,
  type DrivePhase,
  type DriveState,
  type DriveStep,
  type Fix,
  IDLE_DRIVE,
  isPrecise,
  type LocationAccess,
  type LocationScope,
  mayDriveSolo,
  MINUTE_MS,
  needsOf,
  nextDriveState,
  NO_DRIVE,
  phaseOf,
  type SharingStatus,
  sharingStatusOf,
  STOPPED_BELOW_MPS,
} from '@convoy/core';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Announcer } from '../announcer';
import { Chore } from '../chore';
import { type ConvoyAccount, endingOf } from '../convoy/convoy-account';
import type { ConvoyChannel } from '../convoy/convoy-channel';
import type { Ports, Unsubscribe } from '../ports';
import { type Course, storedDrive } from '../storage/drive-values';
import { factsOf } from './convoy-facts';
import { ConvoyLink, type LinkDependencies } from './convoy-link';
import { describeEnding, describeNoLocation, describeSoloRefusal, describeTakeover } from './drive-words';
import type { Recorder } from './recorder';
import type { Tracking } from './tracking';
import type { WatchLink } from './watch-link';

/** An End that a parked phone hears later than this is history, and nothing is said or guided for it. */
const RECENT_END_MS = 15 * MINUTE_MS;

/** The state with what follows from it, so that every reader draws the same conclusions. */
export interface DriveView extends DriveState {
  phase: DrivePhase;
  /** The convoy that this phone drives in, or waits to. */
  convoyId: string | null;
  status: SharingStatus;
}

interface Dependencies extends LinkDependencies {
  ports: Pick<Ports, 'clock' | 'storage' | 'log' | 'location' | 'randomUuid'>;
  tracking: Tracking;
  recorder: Recorder;
  watchLink: WatchLink;
  announcer: Announcer;
  /** Resolves once the signed-in account has been loaded. */
  whenLoaded: () => Promise<void>;
}

function viewOf(state: DriveState): DriveView {
  const convoyId = state.membership?.convoyId ?? null;
  return { ...state, phase: phaseOf(state), convoyId, status: sharingStatusOf(state) };
}

/** The drive that this phone is on. Events change its state, and all that runs is made to match that state. */
export class ActiveDrive {
  readonly state = createStore<DriveView>(() => viewOf(IDLE_DRIVE));
  private opened: { account: ConvoyAccount; chores: Chore[]; stops: Unsubscribe[] } | null = null;
  private link: ConvoyLink | null = null;
  /** The number of the drive that guidance is on, or what it does with none. */
  private guided: number | 'locating' | 'nothing' | 'unknown' = 'unknown';
  private cancelWaking: Unsubscribe | null = null;

  constructor(private readonly deps: Dependencies) {}

  /** Loads the account's drive and matches it, which is all that a restart takes. */
  async open(account: ConvoyAccount): Promise<void> {
    const { ports, guidance, recorder, tracking, session } = this.deps;
    const { log, location, storage } = ports;
    const stored = storedDrive(storage, account.userId);
    const drive = (await stored.readOrSetAside(log.failure('read the stored drive'))) ?? NO_DRIVE;
    const access = await location.access();
    await recorder.restore(account.userId);
    if (needsOf({ ...IDLE_DRIVE, ...drive }).isGuided) {
      await guidance.restore();
      this.guided = drive.number;
    }
    const store = (): Promise<void> => {
      const { number, own, membership, readiedIds, lastConvoy } = this.state.getState();
      const isSignedIn = session.user?.id === account.userId;
      return stored.keep(isSignedIn ? { number, own, membership, readiedIds, lastConvoy } : null);
    };
    const track = (): Promise<void> => tracking.follow(this.needs.gps, (fixes) => this.takeFixes(fixes));
    const hearAgain = (): void => void (this.link && this.hear(this.link.channel));
    this.opened = {
      account,
      chores: [
        this.step('gps', track, log.failure('start or stop the GPS')),
        this.step('storage', store, log.failure('store the drive')),
        this.step('recording', () => recorder.store(), log.failure('store the recording')),
      ],
      stops: [
        account.onHeard((channel) => void this.hear(channel)),
        account.unsent.state.subscribe(hearAgain),
        account.kept.state.subscribe(hearAgain),
      ],
    };
    const loaded = this.send({ type: 'access', access }, { type: 'loaded', drive });
    hearAgain();
    await loaded;
  }

  /** At sign-out. Sharing stops before this returns, and the recording goes to its own account's outbox. */
  async close(): Promise<void> {
    await this.send({ type: 'loaded', drive: NO_DRIVE });
    this.deps.recorder.state.setState({ finished: [] });
    this.dispose();
  }

  /** Lets go of timers and subscriptions, and leaves storage and the GPS as they are, as when the app is killed. */
  dispose(): void {
    for (const chore of this.opened?.chores ?? []) chore.stop();
    for (const stop of this.opened?.stops ?? []) stop();
    this.cancelWaking?.();
    this.link?.close();
    this.opened = this.link = null;
  }

  /** Starts recording with no convoy. On a solo drive under way it changes the course. */
  async startSolo(course: Course | null): Promise<void> {
    const { guidance, ports } = this.deps;
    await this.beginSolo('solo-started');
    if (course) guidance.follow(ports.randomUuid(), course);
    else if (guidance.state.getState().course) guidance.stop();
  }

  /** Starts recording with no convoy, and keeps any guidance that went on after End. */
  carryOn(): Promise<void> {
    return this.beginSolo('carried-on');
  }

  /** Ends a solo drive, or the guidance that went on after End. A convoy is left through `Convoys`. */
  stop(): Promise<void> {
    return this.send({ type: 'stopped' });
  }

  /** Takes back the offer of its Summary, and ends any guidance that outlasted it. */
  dismissLastConvoy(): Promise<void> {
    return this.send({ type: 'dismissed' });
  }

  /** Keeps the car on a car display's map with no drive under way, if location is already allowed. */
  connectDisplay(): Unsubscribe {
    void this.send({ type: 'display', isConnected: true });
    return () => void this.send({ type: 'display', isConnected: false });
  }

  async requestLocation(scope: LocationScope): Promise<LocationAccess> {
    return this.useAccess(await this.deps.ports.location.requestAccess(scope));
  }

  /** For when the app returns to the screen: permission may have changed, and the GPS may start now. */
  async recheckLocation(): Promise<LocationAccess> {
    return this.useAccess(await this.deps.ports.location.access());
  }

  /** Takes what a channel says of its convoy, with the tap on this phone that led to it, if there was one. */
  async hear(channel: ConvoyChannel, type: ConvoyEvent['type'] = 'heard'): Promise<void> {
    const { live, session } = this.deps;
    const { id: convoyId, convoy } = channel;
    const account = this.opened?.account;
    if (!account || account.userId !== session.user?.id) return;
    const ending = endingOf(channel.state.getState());
    if (ending) return this.end(channel, ending);
    if (!convoy || convoy.role === 'watcher') return;
    const facts = factsOf(convoy, account.userId, account.unsent.actions, live);
    const { membership } = this.state.getState();
    // A Start that comes very late pauses everyone, and is not meant for those who had set off.
    const hadSetOff =
      membership?.convoyId === convoyId && membership.stage === 'lobby' && membership.setOffAt;
    // Once another device has the drive, the pause is its driver's own.
    const isPausedByStart = facts.isPaused && !membership?.isPaused && facts.holder === 'free';
    if (hadSetOff && facts.stage === 'active' && isPausedByStart)
      return account.unsent.add({ type: 'pause', convoyId, isPaused: false });
    await this.send({ type, convoy: facts });
  }

  /** Resolves once the GPS and storage have had a try at matching the state. */
  async settle(): Promise<void> {
    await Promise.all((this.opened?.chores ?? []).map((chore) => chore.run()));
  }

  private get needs(): DriveNeeds {
    return needsOf(this.state.getState());
  }

  /** A fix's whole way. A step that fails is logged or tried again, and never stops those after it. */
  private async takeFixes(fixes: Fix[]): Promise<void> {
    const { live, guidance, recorder, watchLink, ports } = this.deps;
    if (!this.opened) return;
    // Android runs no timers in the background, so each batch also does their work.
    live.checkDeadline();
    this.advance({ type: 'fixes', fixes });
    const position = this.needs.isLocated ? guidance.takeFixes(fixes) : null;
    recorder.takeFixes(fixes);
    if (position && this.needs.isShared) this.advance({ type: 'published' });
    const link = this.needs.isShared ? this.link : null;
    const published =
      position &&
      Promise.all([link?.publish(position, guidance.reading?.fix.ts ?? 0), watchLink.report(position)]);
    if (this.state.getState().phase === 'alone' && guidance.state.getState().hasArrived)
      this.advance({ type: 'stopped' });
    await Promise.all([this.settle(), published?.catch(ports.log.failure('publish'))]);
  }

  private async end({ id: convoyId, convoy }: ConvoyChannel, ending: ConvoyEnding): Promise<void> {
    const { guidance, announcer, live, ports } = this.deps;
    if (convoyId !== this.state.getState().convoyId) return;
    const { position, remainingM, etaS } = guidance.state.getState();
    const agoMs = convoy?.endedAt ? ports.clock.now() + live.clockOffsetMs - Date.parse(convoy.endedAt) : 0;
    const isAtTheWheel =
      this.state.getState().phase === 'convoy' &&
      (agoMs < RECENT_END_MS || (position?.speedMps ?? 0) >= STOPPED_BELOW_MPS);
    const isOnTheRoad = isAtTheWheel && (remainingM ?? 0) > ARRIVED_WITHIN_M;
    if (isAtTheWheel && ending !== 'left') announcer.say(describeEnding(ending, isOnTheRoad));
    const hadStarted = Boolean(convoy?.startedAt) || this.state.getState().membership?.stage === 'active';
    await this.send({ type: 'convoy-over', convoyId, ending, hadStarted, etaS: isOnTheRoad ? etaS : null });
  }

  private async beginSolo(type: 'solo-started' | 'carried-on'): Promise<void> {
    await this.deps.whenLoaded();
    const requireFree = (): void => {
      const state = this.state.getState();
      if (!this.opened || !mayDriveSolo(state)) throw new Error(describeSoloRefusal(state.status));
    };
    requireFree();
    if (this.state.getState().phase === 'solo') return;
    const access = await this.requestLocation('foreground');
    if (!isPrecise(access)) throw new Error(describeNoLocation(access));
    await this.send({ type });
    // The convoy may have started while the system was asking.
    requireFree();
  }

  private async useAccess(access: LocationAccess): Promise<LocationAccess> {
    this.deps.tracking.distrust();
    await this.send({ type: 'access', access });
    return access;
  }

  /** The state changes before this returns. */
  private send(...events: DriveEvent[]): Promise<void> {
    this.advance(...events);
    return this.settle();
  }

  private advance(...events: DriveEvent[]): void {
    const { ports, announcer } = this.deps;
    const before = this.state.getState();
    const now = ports.clock.now();
    const after = viewOf(
      events.reduce<DriveState>((state, event) => nextDriveState(state, event, now), before),
    );
    if (!shallow(before, after)) this.state.setState(after);
    if (before.phase === 'convoy' && after.status === 'other-device') announcer.say(describeTakeover());
    if (before.phase === 'convoy' && after.lastConvoy?.ending === 'expired')
      announcer.say(describeEnding('expired'));
    if (this.opened) this.match(this.opened.account);
  }

  private match(account: ConvoyAccount): void {
    const { ports, guidance, recorder, watchLink } = this.deps;
    const { number, phase, convoyId, membership } = this.state.getState();
    const { needs } = this;
    if (convoyId !== (this.link?.channel.id ?? null)) {
      this.link?.close();
      this.link = convoyId
        ? new ConvoyLink(this.deps, account, convoyId, (event) => void this.send(event))
        : null;
    }
    const guided = needs.isGuided ? number : needs.isLocated ? 'locating' : 'nothing';
    if (guided !== this.guided) guidance.stop();
    this.guided = guided;
    if (phase === 'alone') guidance.heed(null);
    recorder.match(account.userId, needs.recording);
    watchLink.match(convoyId, phase === 'solo');
    this.cancelWaking?.();
    this.cancelWaking =
      needs.wakeAt === null
        ? null
        : ports.clock.after(needs.wakeAt - ports.clock.now(), () => void this.send({ type: 'time-passed' }));
    this.link?.match(needs, membership?.setOffAt ?? null);
  }

  /** A chore whose failing is part of the state. */
  private step(step: DriveStep, work: () => Promise<void>, report: (error: unknown) => void): Chore {
    const note = (hasFailed: boolean): void => {
      if (this.state.getState().failing.includes(step) !== hasFailed)
        void this.send({ type: 'step', step, hasFailed });
    };
    return new Chore(
      this.deps.ports.clock,
      () => work().then(() => note(false)),
      (error) => (report(error), note(true)),
    );
  }
}
