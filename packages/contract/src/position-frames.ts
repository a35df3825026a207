import type { CarPosition } from '@convoy/core';
import type { PositionReport } from './convoys';

// The layout is in docs/protocol.md. Numbers are big-endian, and a field of all ones is unknown.
export const POS_FRAME_TYPE = 1;
export const POS_HEADER_BYTES = 5;
export const POS_ENTRY_BYTES = 24;
/** A phone's frame is the header, one entry and its own timestamp. */
export const REPORT_TS_AT = POS_HEADER_BYTES + POS_ENTRY_BYTES;
export const REPORT_BYTES = REPORT_TS_AT + 8;

/** Where each field starts within an entry. */
export const POS_FIELD = {
  seat: 0,
  lat: 2,
  lon: 6,
  speed: 10,
  heading: 12,
  remaining: 14,
  eta: 17,
  progress: 20,
  age: 21,
} as const;

export const STEPS_PER_DEGREE = 1e6;
export const SPEED_STEPS_PER_MPS = 100;
export const AGE_STEP_MS = 10;
export const UNKNOWN_SPEED = 0xffff;
export const MAX_UINT24 = 0xffffff;
/** The top bit of the heading field. */
export const STOPPED_BIT = 0x8000;
const UNKNOWN_HEADING = 0x7fff;
const HEADING_STEPS_PER_DEGREE = 10;
const UNKNOWN_PROGRESS = 0xff;
const PROGRESS_STEPS = 250;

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
  const heading = report.heading === null ? null : report.heading % 360;
  const progress = report.progress === null ? null : Math.min(1, report.progress);
  entry.setInt32(POS_FIELD.lat, Math.round(report.lat * STEPS_PER_DEGREE));
  entry.setInt32(POS_FIELD.lon, Math.round(report.lon * STEPS_PER_DEGREE));
  entry.setUint16(POS_FIELD.speed, pack(report.speedMps, SPEED_STEPS_PER_MPS, UNKNOWN_SPEED));
  entry.setUint16(POS_FIELD.heading, pack(heading, HEADING_STEPS_PER_DEGREE, UNKNOWN_HEADING));
  setUint24(entry, POS_FIELD.remaining, pack(report.remainingM, 1, MAX_UINT24));
  setUint24(entry, POS_FIELD.eta, pack(report.etaS, 1, MAX_UINT24));
  entry.setUint8(POS_FIELD.progress, pack(progress, PROGRESS_STEPS, UNKNOWN_PROGRESS));
  setUint24(entry, POS_FIELD.age, pack(report.ageMs, 1 / AGE_STEP_MS, MAX_UINT24));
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
    const heading = entry.getUint16(POS_FIELD.heading);
    const position: CarPosition = {
      lat: entry.getInt32(POS_FIELD.lat) / STEPS_PER_DEGREE,
      lon: entry.getInt32(POS_FIELD.lon) / STEPS_PER_DEGREE,
      speedMps: unpack(entry.getUint16(POS_FIELD.speed), SPEED_STEPS_PER_MPS, UNKNOWN_SPEED),
      heading: unpack(heading & ~STOPPED_BIT, HEADING_STEPS_PER_DEGREE, UNKNOWN_HEADING),
      remainingM: unpack(getUint24(entry, POS_FIELD.remaining), 1, MAX_UINT24),
      etaS: unpack(getUint24(entry, POS_FIELD.eta), 1, MAX_UINT24),
      progress: unpack(entry.getUint8(POS_FIELD.progress), PROGRESS_STEPS, UNKNOWN_PROGRESS),
      ts: now - getUint24(entry, POS_FIELD.age) * AGE_STEP_MS,
      isStopped: (heading & STOPPED_BIT) !== 0,
    };
    return { seat: entry.getUint16(POS_FIELD.seat), position };
  });
  return { tag: new DataView(frame.buffer, frame.byteOffset).getInt32(1), entries };
}
