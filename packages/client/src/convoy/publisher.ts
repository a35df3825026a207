import { encodeReport } from '@convoy/contract';
import {
  type CarPosition,
  type Fix,
  isStoppedAt,
  motionOf,
  MOVING_INTERVAL_MS,
  nextPublishAt,
  nextSlowSince,
  type RouteProgress,
  SIGNAL_LOST_AFTER_MS,
  supersedes,
} from '@convoy/core';
import type { Api } from '../api';
import { isApiError, isTemporary } from '../errors';
import type { LiveSocket } from '../live/live-socket';
import type { Clock, Unsubscribe } from '../ports';
import type { ConvoyChannel } from './convoy-channel';

/** A slot is normally met by the first fix inside it; this is the wait for one before an earlier fix is sent. */
const SLOT_GRACE_MS = 900;

interface Dependencies {
  clock: Clock;
  socket: LiveSocket;
  api: Api;
  channel: ConvoyChannel;
  /** The server said no to a position sent by HTTP. */
  onRefused: (status: number) => void;
}

interface Reading {
  fix: Fix;
  heardAt: number;
  position: CarPosition;
}

/** Sends the newest position in the convoy's slot: every 3 s while moving and 15 s when stopped. It never queues. */
export class Publisher {
  private newest: Reading | null = null;
  private published: { reading: Reading; at: number } | null = null;
  private slowSinceTs = Infinity;
  private cancelTimer: Unsubscribe | null = null;

  constructor(private readonly deps: Dependencies) {}

  /** The car's position by this fix, or null for a fix that is overtaken or too old to be where the car is. */
  take(fix: Fix, progress: RouteProgress): CarPosition | null {
    const { clock, socket } = this.deps;
    const now = clock.now();
    if (this.newest && !supersedes(fix.ts, this.newest.fix.ts, this.newest.heardAt, now)) return null;
    // A fix may be dated by the satellites, which the server's clock follows and a phone's may not.
    const ageMs = Math.max(0, Math.min(now - fix.ts, Math.abs(now + socket.clockOffsetMs - fix.ts)));
    if (ageMs > SIGNAL_LOST_AFTER_MS) return null;
    const motion = motionOf(fix, this.published?.reading.fix ?? null);
    this.slowSinceTs = nextSlowSince(this.slowSinceTs, fix.ts, motion.speedMps);
    const isStopped = isStoppedAt(this.slowSinceTs, fix.ts);
    const heading = motion.heading ?? this.newest?.position.heading ?? null;
    const position = {
      lat: fix.lat,
      lon: fix.lon,
      ...motion,
      heading,
      ...progress,
      ts: now - ageMs,
      isStopped,
    };
    this.newest = { fix, heardAt: now, position };
    return position;
  }

  async publishIfDue(): Promise<void> {
    const { clock, socket, channel } = this.deps;
    const { newest, published } = this;
    if (!newest || newest === published?.reading) return;
    // The server needs a second slow position to see that the car has stopped, so the first comes on time.
    const isStopped = newest.position.isStopped && published?.reading.position.isStopped === true;
    const phaseMs = channel.slotPhaseMs - socket.clockOffsetMs;
    const waitMs =
      published && published.at <= clock.now()
        ? nextPublishAt(published.at, phaseMs, isStopped) - clock.now()
        : 0;
    if (waitMs <= 0) return this.publishNow();
    this.cancelTimer?.();
    this.cancelTimer = clock.after(waitMs + SLOT_GRACE_MS, () => void this.publishNow());
  }

  /** Also after a reconnect, when the others should not wait for the next slot. */
  async publishNow(): Promise<void> {
    const { clock, socket, api, channel, onRefused } = this.deps;
    const reading = this.newest;
    this.cancelTimer?.();
    if (!reading) return;
    const report = {
      ...reading.position,
      ts: reading.fix.ts,
      ageMs: Math.max(0, clock.now() - reading.position.ts),
    };
    if (report.ageMs > SIGNAL_LOST_AFTER_MS) return;
    this.published = { reading, at: clock.now() };
    if (channel.state.getState().isLive && socket.send(encodeReport(channel.id, report))) return;
    try {
      await api.convoys.sendPosition(
        { ...report, id: channel.id },
        { context: { timeoutMs: MOVING_INTERVAL_MS } },
      );
    } catch (error) {
      if (isApiError(error) && !isTemporary(error)) onRefused(error.status);
    }
  }

  stop(): void {
    this.cancelTimer?.();
    this.newest = this.published = null;
    this.slowSinceTs = Infinity;
  }
}
