import type { Duplex } from 'node:stream';
import { CLOSE_CODES, FRAMES_PER_ACK, POS_FRAME_TYPE, VOICE_FIELD } from '@convoy/contract';
import { WebSocket } from 'ws';
import { blockedWith, mayUseVoice } from '../../access/convoys';
import type { Caller } from '../../features/account/sessions';
import { memberOf, type Roster } from '../../features/convoys/roster';
import type { Bus } from '../bus';
import { allocateWireFrame } from '../connection';
import { convoyTopic, type RoomMessage } from '../convoy/bus-messages';
import { Floor } from './floor';

/** A listener this far behind with its acknowledgements is skipped until it catches up. */
const MAX_UNACKNOWLEDGED_FRAMES = 4 * FRAMES_PER_ACK;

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

  cut(member: VoiceMember): void {
    member.seat = -1;
    this.members.delete(member);
    member.socket.close(CLOSE_CODES.unauthenticated, 'Not allowed');
  }

  close(): void {
    for (const stop of this.stops) stop();
  }

  private forward(frame: Buffer): void {
    const seat = frame.readUInt16BE(VOICE_FIELD.seat);
    if (!this.floor.admits(seat, frame[VOICE_FIELD.level] ?? 0, performance.now())) return;
    const wireFrame = allocateWireFrame(frame.length);
    wireFrame.set(frame, wireFrame.length - frame.length);
    for (const member of this.members) {
      if (
        member.seat === seat ||
        member.seat < 0 ||
        member.unacknowledged >= MAX_UNACKNOWLEDGED_FRAMES ||
        member.blockedSeats.has(seat)
      )
        continue;
      // A listener could acknowledge what it never read, so the socket's own backlog counts too.
      if (member.stream.writableNeedDrain || member.socket.readyState !== WebSocket.OPEN) continue;
      member.unacknowledged++;
      member.stream.write(wireFrame);
    }
  }
}
