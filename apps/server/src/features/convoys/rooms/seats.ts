import { MOVING_INTERVAL_MS } from '@convoy/core';
import { isSharing } from '../../../access/convoys';
import type { Roster } from '../../../access/roster';
import type { Clock } from '../../../runtime/clock';
import { REPORT_SEAT_AT, Seat } from './seat';

const MAX_WAIT_MS = 1000;
/** A car heard this recently is expected in the next slot. */
const EXPECTED_WITHIN_MS = MOVING_INTERVAL_MS + MAX_WAIT_MS;

/** A convoy's positions. They go out together once every moving car has reported, or 1 s after the first. */
export class Seats {
  private byNumber = new Map<number, Seat>();
  private unsent: Seat[] = [];
  private expectedCount = 0;
  private cancelWait: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly send: (seats: Seat[]) => void,
  ) {}

  /** Drops the position of anyone who no longer shares, or who shares from another device. */
  match(roster: Roster): void {
    const previous = this.byNumber;
    this.byNumber = new Map();
    for (const member of roster.members) {
      if (!member.driveSessionId || !isSharing(roster, member)) continue;
      const seat = previous.get(member.seat);
      const isSameDevice = seat?.sessionId === member.driveSessionId;
      this.byNumber.set(
        member.seat,
        isSameDevice ? seat : new Seat(member.userId, member.seat, member.driveSessionId),
      );
    }
    this.unsent = this.unsent.filter((seat) => this.byNumber.get(seat.number) === seat);
  }

  heldBy(sessionId: string): Seat | null {
    return [...this.byNumber.values()].find((seat) => seat.sessionId === sessionId) ?? null;
  }

  located(): Seat[] {
    return [...this.byNumber.values()].filter((seat) => seat.hasPosition);
  }

  take(report: Buffer): void {
    const seat = this.byNumber.get(report.readUInt16BE(REPORT_SEAT_AT));
    if (!seat?.take(report, this.clock.now().getTime()) || seat.isUnsent) return;
    seat.isUnsent = true;
    const unsentCount = this.unsent.push(seat);
    if (unsentCount >= this.expectedCount) this.flush();
    else if (unsentCount === 1) this.cancelWait = this.clock.after(MAX_WAIT_MS, () => this.flush());
  }

  close(): void {
    this.cancelWait?.();
  }

  private flush(): void {
    this.cancelWait?.();
    if (this.unsent.length === 0) return;
    this.send(this.unsent);
    this.unsent.length = 0;
    const expectedSince = this.clock.now().getTime() - EXPECTED_WITHIN_MS;
    this.expectedCount = 0;
    for (const seat of this.byNumber.values()) {
      seat.isUnsent = false;
      if (!seat.isStopped && seat.heardAt >= expectedSince) this.expectedCount++;
    }
  }
}
