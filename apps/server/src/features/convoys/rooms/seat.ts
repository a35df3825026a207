import {
  packAge,
  POS_ENTRY_BYTES,
  POS_FIELD,
  POS_FRAME_TYPE,
  POS_HEADER_BYTES,
  REPORT_BYTES,
  REPORT_TS_AT,
  STEPS_PER_DEGREE,
  STOPPED_BIT,
  unpackAge,
  unpackSpeed,
} from '@convoy/contract';
import { isStoppedAt, nextSlowSince, supersedes } from '@convoy/core';
import { allocateWireFrame } from '../../../live/connection';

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

/** One sharing member's newest position, kept in the frame's own steps. */
export class Seat {
  hasPosition = false;
  isUnsent = false;
  isStopped = false;
  heardAt = 0;
  private takenAt = 0;
  private phoneTs = -Infinity;
  private slowSinceTs = Infinity;
  private lat = 0;
  private lon = 0;
  private speed = 0;
  private heading = 0;
  private remaining = 0;
  private eta = 0;
  private progress = 0;

  constructor(
    readonly userId: string,
    readonly number: number,
    readonly sessionId: string,
  ) {}

  /** False for a report that a newer one has overtaken. */
  take(report: Buffer, now: number): boolean {
    const phoneTs = report.readDoubleBE(REPORT_TS_AT);
    if (!supersedes(phoneTs, this.phoneTs, this.heardAt, now)) return false;
    const at = POS_HEADER_BYTES;
    this.lat = report.readInt32BE(at + POS_FIELD.lat);
    this.lon = report.readInt32BE(at + POS_FIELD.lon);
    this.speed = report.readUInt8(at + POS_FIELD.speed);
    this.heading = report.readUInt8(at + POS_FIELD.heading);
    this.remaining = report.readUIntBE(at + POS_FIELD.remaining, 3);
    this.eta = report.readUIntBE(at + POS_FIELD.eta, 3);
    this.progress = report.readUInt8(at + POS_FIELD.progress);
    this.slowSinceTs = nextSlowSince(this.slowSinceTs, phoneTs, unpackSpeed(this.speed));
    this.isStopped = isStoppedAt(this.slowSinceTs, phoneTs);
    this.takenAt = now - unpackAge(report.readUInt16BE(at + POS_FIELD.age));
    this.phoneTs = phoneTs;
    this.heardAt = now;
    this.hasPosition = true;
    return true;
  }

  writeEntry(frame: Buffer, at: number, now: number): void {
    frame.writeUInt16BE(this.isStopped ? this.number | STOPPED_BIT : this.number, at + POS_FIELD.seat);
    frame.writeInt32BE(this.lat, at + POS_FIELD.lat);
    frame.writeInt32BE(this.lon, at + POS_FIELD.lon);
    frame.writeUInt8(this.speed, at + POS_FIELD.speed);
    frame.writeUInt8(this.heading, at + POS_FIELD.heading);
    frame.writeUIntBE(this.remaining, at + POS_FIELD.remaining, 3);
    frame.writeUIntBE(this.eta, at + POS_FIELD.eta, 3);
    frame.writeUInt8(this.progress, at + POS_FIELD.progress);
    frame.writeUInt16BE(packAge(now - this.takenAt), at + POS_FIELD.age);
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
