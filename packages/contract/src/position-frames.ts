import type { CarPosition } from '@convoy/core';
import type { PositionReport } from './convoys';

// The layout is in docs/protocol.md. Numbers are big-endian, and a field of all ones is unknown.
export const POS_FRAME_TYPE = 1;
export const POS_HEADER_BYTES = 5;
export const POS_ENTRY_BYTES = 21;
/** A phone's frame is the header, one entry and its own timestamp. */
export const REPORT_TS_AT = POS_HEADER_BYTES + POS_ENTRY_BYTES;
export const REPORT_BYTES = REPORT_TS_AT + 8;

/** Where each field starts within an entry. */
export const POS_FIELD = {
  seat: 0,
  lat: 2,
  lon: 6,
  speed: 10,
  heading: 11,
  remaining: 12,
  eta: 15,
  progress: 18,
  age: 19,
} as const;

export const STEPS_PER_DEGREE = 1e6;
/** The top bit of the seat field. */
export const STOPPED_BIT = 0x8000;
const UNKNOWN_BYTE = 0xff;
const MAX_UINT24 = 0xffffff;
// A phone's GPS knows speed and heading no better than these steps.
const SPEED_STEPS_PER_MPS = 2.5;
const HEADING_STEPS = 240;
const PROGRESS_STEPS = 250;
/** An age counts fine steps, for gliding, until it needs its top bit; then coarse ones, to outlast a convoy. */
const AGE = { fineMs: 10, coarseMs: 2000, coarseBit: 0x8000 };

export function packAge(ageMs: number): number {
  const fine = Math.max(0, Math.round(ageMs / AGE.fineMs));
  return fine < AGE.coarseBit ? fine : Math.min(0xffff, AGE.coarseBit + Math.round(ageMs / AGE.coarseMs));
}

export function unpackAge(packed: number): number {
  return packed < AGE.coarseBit ? packed * AGE.fineMs : (packed - AGE.coarseBit) * AGE.coarseMs;
}

export function unpackSpeed(packed: number): number | null {
  return unpack(packed, SPEED_STEPS_PER_MPS, UNKNOWN_BYTE);
}

/** Names a convoy in a binary frame: the first four bytes of its id. */
export function convoyTag(convoyId: string): number {
  return parseInt(convoyId.slice(0, 8), 16) | 0;
}

function pack(value: number | null, steps: number, unknown: number): number {
  return value === null ? unknown : Math.min(unknown - 1, Math.round(value * steps));
}

function unpack(packed: number, steps: number, unknown: number): number | null {
  return packed === unknown ? null : packed / steps;
}

function setUint24(view: DataView, at: number, value: number): void {
  view.setUint8(at, value >> 16);
  view.setUint16(at + 1, value & 0xffff);
}

function getUint24(view: DataView, at: number): number {
  return (view.getUint8(at) << 16) | view.getUint16(at + 1);
}

export function encodeReport(convoyId: string, report: PositionReport): Uint8Array<ArrayBuffer> {
  const frame = new Uint8Array(REPORT_BYTES);
  const header = new DataView(frame.buffer);
  header.setUint8(0, POS_FRAME_TYPE);
  header.setInt32(1, convoyTag(convoyId));
  header.setFloat64(REPORT_TS_AT, report.ts);

  const entry = new DataView(frame.buffer, POS_HEADER_BYTES);
  const heading =
    report.heading === null
      ? UNKNOWN_BYTE
      : Math.round((report.heading / 360) * HEADING_STEPS) % HEADING_STEPS;
  const progress = report.progress === null ? null : Math.min(1, report.progress);
  entry.setInt32(POS_FIELD.lat, Math.round(report.lat * STEPS_PER_DEGREE));
  entry.setInt32(POS_FIELD.lon, Math.round(report.lon * STEPS_PER_DEGREE));
  entry.setUint8(POS_FIELD.speed, pack(report.speedMps, SPEED_STEPS_PER_MPS, UNKNOWN_BYTE));
  entry.setUint8(POS_FIELD.heading, heading);
  setUint24(entry, POS_FIELD.remaining, pack(report.remainingM, 1, MAX_UINT24));
  setUint24(entry, POS_FIELD.eta, pack(report.etaS, 1, MAX_UINT24));
  entry.setUint8(POS_FIELD.progress, pack(progress, PROGRESS_STEPS, UNKNOWN_BYTE));
  entry.setUint16(POS_FIELD.age, packAge(report.ageMs));
  return frame;
}

export interface PositionsFrame {
  tag: number;
  entries: { seat: number; position: CarPosition }[];
}

/** Ages become times on the reader's clock, which reads `now`. Null for a frame of another kind. */
export function decodePositions(frame: Uint8Array, now: number): PositionsFrame | null {
  const count = (frame.length - POS_HEADER_BYTES) / POS_ENTRY_BYTES;
  if (frame[0] !== POS_FRAME_TYPE || !Number.isInteger(count)) return null;
  const entries = Array.from({ length: count }, (_, index) => {
    const entry = new DataView(frame.buffer, frame.byteOffset + POS_HEADER_BYTES + index * POS_ENTRY_BYTES);
    const seat = entry.getUint16(POS_FIELD.seat);
    const position: CarPosition = {
      lat: entry.getInt32(POS_FIELD.lat) / STEPS_PER_DEGREE,
      lon: entry.getInt32(POS_FIELD.lon) / STEPS_PER_DEGREE,
      speedMps: unpackSpeed(entry.getUint8(POS_FIELD.speed)),
      heading: unpack(entry.getUint8(POS_FIELD.heading), HEADING_STEPS / 360, UNKNOWN_BYTE),
      remainingM: unpack(getUint24(entry, POS_FIELD.remaining), 1, MAX_UINT24),
      etaS: unpack(getUint24(entry, POS_FIELD.eta), 1, MAX_UINT24),
      progress: unpack(entry.getUint8(POS_FIELD.progress), PROGRESS_STEPS, UNKNOWN_BYTE),
      ts: now - unpackAge(entry.getUint16(POS_FIELD.age)),
      isStopped: (seat & STOPPED_BIT) !== 0,
    };
    return { seat: seat & ~STOPPED_BIT, position };
  });
  return { tag: new DataView(frame.buffer, frame.byteOffset).getInt32(1), entries };
}
