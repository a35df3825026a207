import { SECOND_MS } from '@convoy/core';
import type { Clock, Unsubscribe } from '../ports';

/** Silence is counted in ticks, so that time for which the app itself was frozen does not count. */
const TICK_MS = 500;
/** A moving convoy is heard every 3 s, and needs no ping. */
const PING_AFTER_MS = 4 * SECOND_MS;
const GIVE_UP_AFTER_MS = PING_AFTER_MS + 5 * SECOND_MS;

/** Finds out that a connection has died without closing, as one does in a tunnel. */
export class SilenceWatch {
  private silentMs = 0;
  private cancelTick: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly connection: { ping: () => void; giveUp: () => void },
  ) {}

  expectAnswer(): void {
    this.cancelTick ??= this.clock.after(TICK_MS, () => this.count(this.silentMs + TICK_MS));
  }

  pingNow(): void {
    if (this.silentMs < PING_AFTER_MS) this.count(PING_AFTER_MS);
  }

  stop(): void {
    this.cancelTick?.();
    this.cancelTick = null;
    this.silentMs = 0;
  }

  private count(silentMs: number): void {
    this.stop();
    if (silentMs >= GIVE_UP_AFTER_MS) return this.connection.giveUp();
    this.silentMs = silentMs;
    this.expectAnswer();
    if (silentMs === PING_AFTER_MS) this.connection.ping();
  }
}
