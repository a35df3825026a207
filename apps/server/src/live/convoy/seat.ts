import {
  AGE_STEP_MS,
  MAX_UINT24,
  POS_ENTRY_BYTES,
  POS_FIELD,
  POS_FRAME_TYPE,
  POS_HEADER_BYTES,
  REPORT_BYTES,
  REPORT_TS_AT,
  SPEED_STEPS_PER_MPS,
  STEPS_PER_DEGREE,
  STOPPED_BIT,
  UNKNOWN_SPEED,
} from '@convoy/contract';
import { clamp, isStoppedAt, nextSlowSince, supersedes } from '@convoy/core';
import { allocateWireFrame } from '../connection';

export const REPORT_SEAT_AT = POS_HEADER_BYTES + POS_FIELD.seat;

export function isValidReport(frame: Buffer): boolean {
  return (
    frame.length === REPORT_BYTES &&
    frame[0] === POS_FRAME_TYPE &&
    Math.abs(frame.readInt32BE(POS_HEADER_BYTES + POS_FIELD.lat)) <= 90 * STEPS_PER_DEGREE &&
    Math.abs(frame.readInt32BE(POS_HEADER_BYTES + POS_FIELD.lon)) <= 180 * STEPS_PER_DEGREE &&
    Number.isFinite(frame.readDoubleBE(REPORT_TS_AT))
  );
}

/** One sharing member's newest position, kept as the bytes that are sent on. */
export class Seat {
  hasPosition = false;
  isUnsent = false;
  isStopped = false;
  heardAt = 0;
  private takenAt = 0;
  private phoneTs = -Infinity;
  private slowSinceTs = Infinity;
  private readonly entry = Buffer.alloc(POS_ENTRY_BYTES);

  constructor(
    readonly userId: string,
    readonly number: number,
    readonly sessionId: string,
  ) {}

  /** False for a report that a newer one has overtaken. */
  take(report: Buffer, now: number): boolean {
    const phoneTs = report.readDoubleBE(REPORT_TS_AT);
    if (!supersedes(phoneTs, this.phoneTs, this.heardAt, now)) return false;
    const { entry } = this;
    // A loop, because `copy` allocates a view for part of a buffer.
    for (let index = 0; index < POS_ENTRY_BYTES; index++)
      entry[index] = report[POS_HEADER_BYTES + index] ?? 0;
    const speed = entry.readUInt16BE(POS_FIELD.speed);
    const speedMps = speed === UNKNOWN_SPEED ? null : speed / SPEED_STEPS_PER_MPS;
    this.slowSinceTs = nextSlowSince(this.slowSinceTs, phoneTs, speedMps);
    this.isStopped = isStoppedAt(this.slowSinceTs, phoneTs);
    const heading = entry.readUInt16BE(POS_FIELD.heading) & ~STOPPED_BIT;
    entry.writeUInt16BE(this.isStopped ? heading | STOPPED_BIT : heading, POS_FIELD.heading);
    this.takenAt = now - entry.readUIntBE(POS_FIELD.age, 3) * AGE_STEP_MS;
    this.phoneTs = phoneTs;
    this.heardAt = now;
    this.hasPosition = true;
    return true;
  }

  writeEntry(frame: Buffer, at: number, now: number): void {
    frame.set(this.entry, at);
    frame.writeUIntBE(
      clamp(Math.round((now - this.takenAt) / AGE_STEP_MS), 0, MAX_UINT24),
      at + POS_FIELD.age,
      3,
    );
  }

  /** The position as its phone would report it now, for a node that missed it. */
  toReport(now: number): Buffer {
    const report = Buffer.alloc(REPORT_BYTES);
    report[0] = POS_FRAME_TYPE;
    this.writeEntry(report, POS_HEADER_BYTES, now);
    report.writeDoubleBE(this.phoneTs, REPORT_TS_AT);
    return report;
  }
}

export function positionsPayloadBytes(seats: Seat[]): number {
  return POS_HEADER_BYTES + seats.length * POS_ENTRY_BYTES;
}

/** One `pos` frame holding these seats, ready for the wire. */
export function positionsWireFrame(tag: number, seats: Seat[], now: number): Buffer {
  const payloadBytes = positionsPayloadBytes(seats);
  const frame = allocateWireFrame(payloadBytes);
  let at = frame.length - payloadBytes;
  frame[at] = POS_FRAME_TYPE;
  frame.writeInt32BE(tag, at + 1);
  at += POS_HEADER_BYTES;
  for (const seat of seats) {
    seat.writeEntry(frame, at, now);
    at += POS_ENTRY_BYTES;
  }
  return frame;
}
