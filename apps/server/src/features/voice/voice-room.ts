import type { Duplex } from 'node:stream';
import { CLOSE_CODES, FRAMES_PER_ACK, POS_FRAME_TYPE, VOICE_FIELD } from '@convoy/contract';
import { VOICE_FRAME_MS } from '@convoy/core';
import { WebSocket } from 'ws';
import { blockedWith, mayUseVoice } from '../../access/convoys';
import type { Caller } from '../../access/caller';
import { memberOf, type Roster } from '../../access/roster';
import type { Bus } from '../../runtime/bus';
import { allocateWireFrame } from '../../live/connection';
import { convoyTopic, type RoomMessage } from '../convoys/rooms/bus-messages';
import { Floor } from './floor';

/** A listener this far behind with its acknowledgements is skipped until it catches up. */
const MAX_UNACKNOWLEDGED_FRAMES = 4 * FRAMES_PER_ACK;

/** A write costs the same for one frame as for four, so a frame waits this long at most for another speaker's. */
const MAX_HOLD_MS = VOICE_FRAME_MS / 2;
const JITTER_MS = 5;

export interface VoiceMember {
  caller: Caller;
  socket: WebSocket;
  stream: Duplex;
  seat: number;
  blockedSeats: Set<number>;
  unacknowledged: number;
}

/** One convoy's voice on one node. Frames are passed on and never kept. */
export class VoiceRoom {
  readonly members = new Set<VoiceMember>();
  readonly topic: string;
  roster: Roster | null = null;
  private readonly floor = new Floor();
  private held: { seat: number; wireFrame: Buffer }[] = [];
  private heldSince = 0;
  private holdTimer: NodeJS.Timeout | undefined;
  private readonly stops: (() => void)[];

  constructor(bus: Bus, convoyId: string) {
    this.topic = `voice:${convoyId}`;
    this.stops = [
      bus.subscribe(this.topic, (frame) => this.forward(frame)),
      bus.subscribe(convoyTopic(convoyId), (data) => {
        const message = data[0] === POS_FRAME_TYPE ? null : (JSON.parse(data.toString()) as RoomMessage);
        if (message?.type === 'roster') this.apply(message.roster);
      }),
    ];
  }

  /** Seats everyone by the newest roster, and cuts off whoever it no longer admits. */
  apply(heard: Roster): void {
    const roster = (this.roster = this.roster && this.roster.revision > heard.revision ? this.roster : heard);
    const seatOf = (userId: string | null): number => memberOf(roster, userId ?? '')?.seat ?? -1;
    this.floor.leaderSeat = seatOf(roster.details.leaderId);
    for (const member of this.members) {
      const { userId } = member.caller;
      member.seat = seatOf(userId);
      member.blockedSeats = new Set([...blockedWith(roster, userId)].map(seatOf));
      if (!mayUseVoice(roster, userId)) this.cut(member);
    }
  }

  cut(member: VoiceMember, code: number = CLOSE_CODES.unauthenticated): void {
    member.seat = -1;
    this.members.delete(member);
    member.socket.close(code);
  }

  close(): void {
    for (const stop of this.stops) stop();
    clearTimeout(this.holdTimer);
  }

  private forward(frame: Buffer): void {
    const seat = frame.readUInt16BE(VOICE_FIELD.seat);
    const now = performance.now();
    if (!this.floor.admits(seat, frame[VOICE_FIELD.level] ?? 0, now)) return;
    const wireFrame = allocateWireFrame(frame.length);
    wireFrame.set(frame, wireFrame.length - frame.length);
    if (this.held.push({ seat, wireFrame }) === 1) this.heldSince = now;
    if (!this.floor.expectsFrame(now - JITTER_MS, this.heldSince + MAX_HOLD_MS)) this.flush();
    else this.holdTimer ??= setTimeout(() => this.flush(), MAX_HOLD_MS + JITTER_MS);
  }

  private flush(): void {
    const { held } = this;
    clearTimeout(this.holdTimer);
    [this.held, this.holdTimer] = [[], undefined];
    const join = (frames: typeof held): Buffer => Buffer.concat(frames.map(({ wireFrame }) => wireFrame));
    const all = join(held);
    for (const member of this.members) {
      if (member.seat < 0 || member.unacknowledged >= MAX_UNACKNOWLEDGED_FRAMES) continue;
      // A listener could acknowledge what it never read, so the socket's own backlog counts too.
      if (member.stream.writableNeedDrain || member.socket.readyState !== WebSocket.OPEN) continue;
      const heard = held.filter(({ seat }) => seat !== member.seat && !member.blockedSeats.has(seat));
      member.unacknowledged += heard.length;
      if (heard.length > 0) member.stream.write(heard.length === held.length ? all : join(heard));
    }
  }
}
