import { encodeReport } from '@convoy/contract';
import { type CarPosition, MOVING_INTERVAL_MS, nextPublishAt, SIGNAL_LOST_AFTER_MS } from '@convoy/core';
import type { Api } from '../api';
import type { ConvoyChannel } from '../convoy/convoy-channel';
import { isApiError, isTemporary } from '../errors';
import type { LiveSocket } from '../live/live-socket';
import type { PhoneLog } from '../phone-log';
import type { Clock, Unsubscribe } from '../ports';

/** A slot is normally met by the first fix inside it; this is the wait for one before an earlier fix is sent. */
const SLOT_GRACE_MS = 900;

interface Dependencies {
  clock: Clock;
  log: PhoneLog;
  socket: LiveSocket;
  api: Api;
  channel: ConvoyChannel;
  /** The server said no to a position sent by HTTP. */
  onRefused: (status: number) => void;
}

interface Sighting {
  position: CarPosition;
  /** The fix's own date, by which the server orders this phone's positions. */
  fixTs: number;
}

/** Sends the newest position in the convoy's slot: every 3 s while moving and 15 s when stopped. It never queues. */
export class Publisher {
  private newest: Sighting | null = null;
  private published: { sighting: Sighting; at: number } | null = null;
  private cancelTimer: Unsubscribe | null = null;

  constructor(private readonly deps: Dependencies) {}

  async take(position: CarPosition, fixTs: number): Promise<void> {
    const { clock, socket, channel } = this.deps;
    const { published } = this;
    this.newest = { position, fixTs };
    // The server needs a second slow position to see that the car has stopped, so the first comes on time.
    const isStopped = position.isStopped && published?.sighting.position.isStopped === true;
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
    const { clock, log, socket, api, channel, onRefused } = this.deps;
    const sighting = this.newest;
    this.cancelTimer?.();
    if (!sighting) return;
    const report = {
      ...sighting.position,
      ts: sighting.fixTs,
      ageMs: Math.max(0, clock.now() - sighting.position.ts),
    };
    if (report.ageMs > SIGNAL_LOST_AFTER_MS) return;
    this.published = { sighting, at: clock.now() };
    if (channel.state.getState().isLive && socket.send(encodeReport(channel.id, report))) return;
    try {
      await api.convoys.sendPosition(
        { ...report, id: channel.id },
        { context: { timeoutMs: MOVING_INTERVAL_MS } },
      );
    } catch (error) {
      if (isApiError(error) && !isTemporary(error)) onRefused(error.status);
      else log.note('send a position', error);
    }
  }

  stop(): void {
    this.cancelTimer?.();
    this.newest = this.published = null;
  }
}
