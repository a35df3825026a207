import type { Duplex } from 'node:stream';
import {
  CLOSE_CODES,
  CODEC_IMA_ADPCM,
  FRAMES_PER_ACK,
  HEARTBEAT_MS,
  VOICE_FIELD,
  VOICE_FRAME_BYTES,
  VOICE_PATH,
  VOICE_REPLACED_CODE,
} from '@convoy/contract';
import { MINUTE_MS, SECOND_MS, VOICE_FRAME_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, eq, gt } from 'drizzle-orm';
import { WebSocket } from 'ws';
import { mayUseVoice } from '../../access/convoys';
import type { Caller } from '../../access/caller';
import { sessions } from '../../tables/account';
import type { Roster } from '../../access/roster';
import type { Rosters } from '../convoys/rosters';
import { notAllowed } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import { hashToken, newToken } from '../../runtime/secrets';
import { ENDED_SESSIONS_TOPIC } from '../../live/devices';
import type { SocketPath } from '../../live/socket-paths';
import { voiceTokens } from '../../tables/voice';
import { type VoiceMember, VoiceRoom } from './voice-room';

const TOKEN_LIFE_MS = MINUTE_MS;
const HELLO_TIMEOUT_MS = 10 * SECOND_MS;
/** Twice what a speaker sends with its acknowledgements, which leaves room for a backlog after a stall. */
const MAX_FRAMES_PER_BEAT = (2.5 * HEARTBEAT_MS) / VOICE_FRAME_MS;

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'bus' | 'log' | 'onClose'> {
  rosters: Rosters;
}

/** The voice socket. Its first frame is a token, which works once and only for a minute. */
export class VoiceRelay implements SocketPath {
  readonly path = VOICE_PATH;
  readonly maxFrameBytes = 1024;
  private readonly rooms = new Map<string, VoiceRoom>();
  /** How many frames and pongs each socket has sent since the last heartbeat. */
  private readonly activity = new Map<WebSocket, { count: number }>();

  constructor(private readonly deps: Dependencies) {
    deps.bus.subscribe(ENDED_SESSIONS_TOPIC, (message) => {
      const { sessionId } = JSON.parse(message.toString()) as Caller;
      for (const room of this.rooms.values())
        for (const member of room.members) if (member.caller.sessionId === sessionId) room.cut(member);
    });
    const heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS).unref();
    deps.onClose(() => clearInterval(heartbeat));
  }

  async issueToken({ userId, sessionId }: Caller, convoyId: string): Promise<{ token: string }> {
    const { database, clock, rosters } = this.deps;
    if (!mayUseVoice(await rosters.get(convoyId), userId))
      throw notAllowed(t('voice is for the members of a convoy that is under way'));
    const token = newToken();
    const row = {
      userId,
      convoyId,
      tokenHash: hashToken(token),
      expiresAt: new Date(clock.now().getTime() + TOKEN_LIFE_MS),
    };
    await database.db
      .insert(voiceTokens)
      .values({ ...row, sessionId })
      .onConflictDoUpdate({ target: voiceTokens.sessionId, set: row });
    return { token };
  }

  sessionsInUse(): Caller[] {
    return [...this.rooms.values()].flatMap((room) => [...room.members].map(({ caller }) => caller));
  }

  rostersInUse(): Roster[] {
    return [...this.rooms.values()].flatMap((room) => room.roster ?? []);
  }

  accept(socket: WebSocket, stream: Duplex): void {
    const timer = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS).unref();
    socket.once('message', (token: Buffer) => {
      clearTimeout(timer);
      this.enter(socket, stream, token.toString()).catch((err: unknown) => {
        this.deps.log.error({ err }, 'entering voice failed');
        socket.close(CLOSE_CODES.serverError, 'Server error');
      });
    });
  }

  private async enter(socket: WebSocket, stream: Duplex, token: string): Promise<void> {
    const { database, clock, bus, rosters } = this.deps;
    const isValid = and(eq(voiceTokens.tokenHash, hashToken(token)), gt(voiceTokens.expiresAt, clock.now()));
    const [grant] = await database.db.delete(voiceTokens).where(isValid).returning();
    if (!grant || socket.readyState !== WebSocket.OPEN)
      return socket.close(CLOSE_CODES.unauthenticated, 'Bad token');

    const { convoyId } = grant;
    const room = this.rooms.get(convoyId) ?? new VoiceRoom(bus, convoyId);
    this.rooms.set(convoyId, room);
    for (const other of room.members)
      if (other.caller.sessionId === grant.sessionId) room.cut(other, VOICE_REPLACED_CODE);
    // In the room before anything is read, so that no removal or sign-out falls between. With no seat it is deaf and mute.
    const member: VoiceMember = {
      caller: { userId: grant.userId, sessionId: grant.sessionId },
      socket,
      stream,
      seat: -1,
      blockedSeats: new Set(),
      unacknowledged: 0,
    };
    const activity = { count: 1 };
    room.members.add(member);
    this.activity.set(socket, activity);
    socket.on('pong', () => activity.count++);
    socket.on('close', () => {
      this.activity.delete(socket);
      room.members.delete(member);
      if (room.members.size > 0 || this.rooms.get(convoyId) !== room) return;
      room.close();
      this.rooms.delete(convoyId);
    });
    socket.on('message', (frame: Buffer, isBinary) => {
      const isPing = !isBinary && frame.toString() === 'ping';
      // Never an acknowledgement: losing those would leave its sender deaf.
      if ((++activity.count > MAX_FRAMES_PER_BEAT && (isBinary || isPing)) || member.seat < 0) return;
      if (isPing) socket.send('pong');
      else if (!isBinary) member.unacknowledged = Math.max(0, member.unacknowledged - FRAMES_PER_ACK);
      else if (frame.length !== VOICE_FRAME_BYTES || frame[VOICE_FIELD.codec] !== CODEC_IMA_ADPCM)
        socket.close(CLOSE_CODES.badFrame, 'Bad frame');
      else {
        frame.writeUInt16BE(member.seat, VOICE_FIELD.seat);
        bus.publish(room.topic, frame);
      }
    });
    await bus.settled();
    if ((await database.db.$count(sessions, eq(sessions.id, grant.sessionId))) === 0) return room.cut(member);
    room.apply(await rosters.get(convoyId));
    if (member.seat >= 0) socket.send('ready');
  }

  private beat(): void {
    for (const [socket, activity] of this.activity) {
      if (activity.count === 0) socket.terminate();
      else socket.ping();
      activity.count = 0;
    }
  }
}
