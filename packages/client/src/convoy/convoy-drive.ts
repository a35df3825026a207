import { Convoy } from '@convoy/contract';
import { type Fix, HOUR_MS, isShareable, MINUTE_MS } from '@convoy/core';
import { z } from 'zod';
import type { Api } from '../api';
import { isTemporary } from '../errors';
import type { LiveSocket } from '../live/live-socket';
import type { Clock, LocationAccess, LocationSource, Unsubscribe } from '../ports';
import type { Companions, DriveEnding } from './companions';
import type { ConvoyChannel } from './convoy-channel';
import { LocationSwitch } from './location-switch';
import { Publisher } from './publisher';
import { type SharingState, type SharingStatus, sharingStatusOf } from './sharing';
import type { UnsentActions } from './unsent-actions';

const READY_LASTS_MS = HOUR_MS;
/** What "approximate location" gives, where the system does not say that it is on. */
const COARSE_BEYOND_M = 500;
const COARSE_FIXES_TO_REPORT = 3;
const HTTP_CONFLICT = 409;

/** Enough to carry on after a kill with no network. It holds no position. Times are on this phone's clock. */
export const SavedDrive = z.object({
  convoy: Convoy,
  stopAt: z.number().nullable(),
  readyUntil: z.number(),
  hasBegun: z.boolean(),
});
export type SavedDrive = z.output<typeof SavedDrive>;

export interface DriveDependencies {
  clock: Clock;
  location: LocationSource;
  socket: LiveSocket;
  api: Api;
  userId: string;
  channel: ConvoyChannel;
  companions: Companions;
  unsent: UnsentActions;
  save: (drive: SavedDrive) => void;
  onStatus: (sharing: SharingState) => void;
  onOver: (ending: DriveEnding) => void;
}

/** This phone's part in one convoy, from the lobby to the end: when its GPS runs, and when positions go out. */
export class ConvoyDrive {
  private status: SharingStatus = 'no-convoy';
  private isHeldElsewhere = false;
  private coarseFixCount = 0;
  private hasBegunSinceLaunch = false;
  private isStopped = false;
  private readonly publisher: Publisher;
  private readonly gps: LocationSwitch;
  private stops: Unsubscribe[] = [];
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly deps: DriveDependencies,
    private saved: SavedDrive,
    private access: LocationAccess,
  ) {
    this.publisher = new Publisher({ ...deps, onRefused: (status) => void this.onRefused(status) });
    const mayBeOn = saved.hasBegun || saved.readyUntil > 0;
    this.gps = new LocationSwitch(
      deps.location,
      (fixes) => this.takeFixes(fixes),
      () => void this.review(),
      mayBeOn,
    );
  }

  get convoy(): Convoy {
    return this.saved.convoy;
  }

  get isUnderWay(): boolean {
    return this.saved.hasBegun;
  }

  start(): Promise<void> {
    const { channel, socket, unsent } = this.deps;
    channel.apply(this.saved.convoy);
    this.deps.save(this.saved);
    this.stops = [
      channel.hold(),
      channel.state.subscribe((state, before) => {
        if (state.convoy !== before.convoy || state.closed !== before.closed) void this.review();
        if (state.isLive && !before.isLive) void this.publisher.publishNow();
      }),
      unsent.state.subscribe(() => void this.review()),
      socket.on(
        'drive-held',
        (frame) => void (frame.channel.endsWith(channel.id) && this.onRefused(HTTP_CONFLICT)),
      ),
    ];
    return this.review();
  }

  /** Android cannot start its GPS from a pocket, so Ready starts it early. */
  setReady(isReady: boolean): Promise<void> {
    this.remember({ readyUntil: isReady ? this.deps.clock.now() + READY_LASTS_MS : 0 });
    return this.review();
  }

  setAccess(access: LocationAccess): Promise<void> {
    this.access = access;
    this.gps.hasFailed = false;
    return this.review();
  }

  /** Stops sharing before it returns; the promise is for the GPS and the companions. */
  async finish(ending: DriveEnding): Promise<void> {
    const { convoy, hasBegun } = this.saved;
    this.dispose();
    await this.gps.set(false);
    if (hasBegun) await this.deps.companions.each((companion) => companion.end(convoy, ending));
  }

  dispose(): void {
    this.isStopped = true;
    this.publisher.stop();
    this.cancelTimer?.();
    for (const stop of this.stops.splice(0)) stop();
    this.deps.channel.setOwnPosition(null);
  }

  /** Brings the GPS, the companions and the status into line with what is known now. */
  private async review(): Promise<void> {
    if (this.isStopped) return;
    const { clock, channel, onStatus, onOver } = this.deps;
    if (channel.convoy && channel.convoy !== this.saved.convoy) {
      if (channel.convoy.drive === 'this-device') this.isHeldElsewhere = false;
      this.remember({ convoy: channel.convoy });
    }
    // It lasts until a takeover: a laptop left at home must not start sharing when the phone signs out.
    if (this.saved.convoy.drive === 'other-device') this.isHeldElsewhere = true;
    this.noteDeadline();
    const ending = this.ending();
    if (ending) return onOver(ending);

    const { convoy, stopAt, readyUntil } = this.saved;
    const { access } = this;
    this.status = sharingStatusOf(convoy, {
      access,
      isPaused: this.isPaused(),
      isPassenger: convoy.members.some((member) => member.userId === this.deps.userId && member.isPassenger),
      isHeldElsewhere: this.isHeldElsewhere,
      hasCoarseFixes: this.coarseFixCount >= COARSE_FIXES_TO_REPORT,
      hasLocationFailed: this.gps.hasFailed,
    });
    if (this.status !== 'sharing') {
      this.publisher.stop();
      channel.setOwnPosition(null);
    }
    onStatus({ convoyId: convoy.id, status: this.status, access });

    const isReady = clock.now() < readyUntil;
    this.cancelTimer?.();
    const wakeAt = Math.min(stopAt ?? Infinity, isReady ? readyUntil : Infinity);
    if (wakeAt < Infinity) this.cancelTimer = clock.after(wakeAt - clock.now(), () => void this.review());

    const isBeforeDrive = this.status === 'lobby' || this.status === 'waiting';
    const isDriving = !isBeforeDrive && this.status !== 'other-device' && this.status !== 'passenger';
    const hasAccess = access === 'foreground' || access === 'background';
    await Promise.all([
      this.setDriving(isDriving),
      this.gps.set(hasAccess && (isDriving || (isBeforeDrive && isReady))),
    ]);
  }

  /** Fixes the 12 hours on this phone's own clock, so that it stops even if it never hears End. */
  private noteDeadline(): void {
    const { convoy, stopAt } = this.saved;
    const { socket } = this.deps;
    // Until the socket has connected, how far this phone's clock is out is unknown.
    if (convoy.state !== 'active' || (stopAt !== null && !socket.isLive)) return;
    const deadline = Date.parse(convoy.expiresAt) - socket.clockOffsetMs;
    if (stopAt === null || Math.abs(deadline - stopAt) > MINUTE_MS) this.remember({ stopAt: deadline });
  }

  private ending(): DriveEnding | null {
    const { convoy, stopAt } = this.saved;
    const { closed } = this.deps.channel.state.getState();
    if (closed === 'left' || convoy.role === 'left') return 'left';
    if (closed) return 'removed';
    if (convoy.state === 'ended') return 'ended';
    return stopAt !== null && this.deps.clock.now() >= stopAt ? 'expired' : null;
  }

  private isPaused(): boolean {
    const { unsent, userId } = this.deps;
    const { id, members } = this.saved.convoy;
    for (const action of unsent.actions) {
      if (action.type === 'pause' && action.convoyId === id) return action.isPaused;
    }
    return members.find((member) => member.userId === userId)?.isPaused ?? false;
  }

  private async setDriving(isDriving: boolean): Promise<void> {
    const { convoy, hasBegun } = this.saved;
    if (isDriving ? this.hasBegunSinceLaunch : !hasBegun) return;
    this.hasBegunSinceLaunch = isDriving;
    this.remember({ hasBegun: isDriving });
    await this.deps.companions.each((companion) =>
      isDriving ? companion.begin(convoy) : companion.end(convoy, 'taken-over'),
    );
  }

  private remember(changes: Partial<SavedDrive>): void {
    this.saved = { ...this.saved, ...changes };
    this.deps.save(this.saved);
  }

  private async takeFixes(fixes: Fix[]): Promise<void> {
    const { socket, companions, channel, userId } = this.deps;
    socket.checkDeadline();
    const fix = fixes.filter(isShareable).sort((a, b) => b.ts - a.ts)[0];
    const coarseCount = fixes.filter(({ accuracyM }) => (accuracyM ?? 0) > COARSE_BEYOND_M).length;
    this.coarseFixCount = fix ? 0 : this.coarseFixCount + coarseCount;
    await this.review();
    if (this.isStopped || !this.hasBegunSinceLaunch) return;
    await companions.each((companion) => companion.takeFixes(fixes));
    if (this.isStopped || this.status !== 'sharing' || !fix) return;
    const position = this.publisher.take(fix, companions.progress());
    if (position) channel.setOwnPosition({ userId, position });
    await this.publisher.publishIfDue();
  }

  /** With no socket, a refused position is how a phone learns of End, removal or a takeover. */
  private async onRefused(httpStatus: number): Promise<void> {
    const { api, channel } = this.deps;
    if (httpStatus === HTTP_CONFLICT) this.isHeldElsewhere = true;
    else
      await api.convoys.get({ id: channel.id }).then(
        (convoy) => channel.apply(convoy),
        (error: unknown) => {
          if (!isTemporary(error)) channel.close('removed');
        },
      );
    await this.review();
  }
}
