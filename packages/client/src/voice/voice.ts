import {
  CODEC_IMA_ADPCM,
  FRAMES_PER_ACK,
  VOICE_FIELD,
  VOICE_FRAME_BYTES,
  VOICE_PATH,
  VOICE_REPLACED_CODE,
} from '@convoy/contract';
import { Adpcm, JitterBuffer, MINUTE_MS, SECOND_MS, VOICE_FRAME_MS } from '@convoy/core';
import { t } from '@convoy/words';
import pLimit from 'p-limit';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import type { Announcer } from '../announcer';
import type { ConvoyChannel } from '../convoy/convoy-channel';
import { type LiveSocket, retryDelayMs } from '../live/live-socket';
import type { Socket } from '../live/socket-port';
import type { Ports, Unsubscribe } from '../ports';
import type { Session } from '../session';
import { StoredValue } from '../stored-value';
import { AirCheck } from './air-check';
import { Transmitter } from './transmitter';

/** Where the phone has no echo cancellation, it stays silent for this long after playing someone else. */
const ECHO_TAIL_MS = 400;
const SPEAKING_SHOWN_MS = 400;
/** A release can be lost, so no press outlasts this. */
const LONGEST_PRESS_MS = MINUTE_MS;
const CONNECT_TIMEOUT_MS = 8 * SECOND_MS;

export interface VoiceState {
  /** `elsewhere` is in another tab of this browser. */
  status: 'off' | 'connecting' | 'live' | 'unavailable' | 'elsewhere';
  /** Unmuted, the microphone is hands-free. Every drive starts muted. */
  isMuted: boolean;
  isPressed: boolean;
  isMusicMode: boolean;
  hasMicrophoneFailed: boolean;
  /** The last speech could not be played, as in a browser before its first tap. */
  isOutputBlocked: boolean;
  /** This driver is among them only while the server is known to hear the phone. */
  speakingUserIds: string[];
}

const OFF: VoiceState = {
  status: 'off',
  isMuted: true,
  isPressed: false,
  isMusicMode: false,
  hasMicrophoneFailed: false,
  isOutputBlocked: false,
  speakingUserIds: [],
};

interface Dependencies {
  ports: Pick<Ports, 'audio' | 'clock' | 'openSocket' | 'log' | 'storage'>;
  live: LiveSocket;
  session: Session;
  announcer: Announcer;
}

/** The convoy's voice channel on this phone. */
export class Voice {
  readonly state = createStore<VoiceState>(() => OFF);
  private channel: ConvoyChannel | null = null;
  private socket: Socket | null = null;
  /** Stands for the present try at connecting; anything that finds it replaced is out of date. */
  private attempt: object | null = null;
  private failures = 0;
  private receivedCount = 0;
  private pressedAt = 0;
  private playedAt = -Infinity;
  private microphone: 'closed' | 'push-to-talk' | 'hands-free' = 'closed';
  private readonly inTurn = pLimit(1);
  private cancelRetry: Unsubscribe | null = null;
  private cancelSpeakingCheck: Unsubscribe | null = null;
  private readonly buffers = new Map<number, JitterBuffer>();
  private readonly spokeAt = new Map<string, number>();
  private readonly decoder = new Adpcm();
  private air = new AirCheck();
  /** The convoy in which music mode is on. */
  private readonly storedMusicMode: StoredValue<string>;

  constructor(private readonly deps: Dependencies) {
    const { ports, session } = deps;
    this.storedMusicMode = new StoredValue(ports.storage, 'music-mode', z.string());
    session.state.subscribe(() => {
      if (this.state.getState().isMusicMode && !session.user?.isPremium) this.setMusicMode(false);
    });
  }

  /** Enters a convoy's room, or with null leaves it. */
  use(channel: ConvoyChannel | null): void {
    if (channel === this.channel) return;
    this.channel = channel;
    this.disconnect();
    this.cancelSpeakingCheck?.();
    this.cancelSpeakingCheck = null;
    this.failures = 0;
    this.set({ ...OFF, status: channel ? 'connecting' : 'off' });
    if (!channel) return this.settleOutput();
    this.restoreMusicMode(channel).catch(this.deps.ports.log.failure('read music mode'));
    void this.connect(channel);
  }

  setMuted(isMuted: boolean): void {
    this.set({ isMuted, hasMicrophoneFailed: false });
  }

  /** Call with false also when the app loses focus, since no release comes then. */
  setPressed(isPressed: boolean): void {
    this.pressedAt = this.deps.ports.clock.now();
    this.set({ isPressed, ...(isPressed && { hasMicrophoneFailed: false }) });
  }

  /** Either way it mutes, so that leaving it never opens the microphone unasked. */
  setMusicMode(isMusicMode: boolean): void {
    const { session, ports } = this.deps;
    if (isMusicMode && !session.user?.isPremium) throw new Error(t('Music mode comes with Premium.'));
    this.set({ isMusicMode, isMuted: true });
    this.settleOutput();
    this.storedMusicMode
      .keep(isMusicMode && this.channel ? this.channel.id : null)
      .catch(ports.log.failure('store music mode'));
  }

  /** For when the network or the convoy's own socket returns, which needs no timer. */
  reconnect(): void {
    if (!this.channel) return;
    this.disconnect();
    void this.connect(this.channel);
  }

  private async restoreMusicMode(channel: ConvoyChannel): Promise<void> {
    const convoyId = await this.storedMusicMode.read();
    if (convoyId === channel.id && channel === this.channel)
      this.setMusicMode(this.deps.session.user?.isPremium ?? false);
  }

  private set(changes: Partial<VoiceState>): void {
    this.state.setState(changes);
    void this.inTurn(() => this.settleMicrophone());
  }

  /** An output takes a moment to start, so it is opened before anyone speaks. */
  private settleOutput(): void {
    const { audio } = this.deps.ports;
    if (this.channel && !this.state.getState().isMusicMode) audio.outputTimeS();
    else audio.closeOutput();
  }

  private async settleMicrophone(): Promise<void> {
    const { audio, log } = this.deps.ports;
    const { status, isMuted, isPressed, isMusicMode } = this.state.getState();
    const isHandsFree = !isMuted && !isMusicMode;
    const wanted =
      status === 'off' ? 'closed' : isHandsFree ? 'hands-free' : isPressed ? 'push-to-talk' : 'closed';
    if (wanted === this.microphone) return;
    if (this.microphone !== 'closed')
      await audio.closeMicrophone().catch(log.failure('close the microphone'));
    this.microphone = wanted;
    if (wanted === 'closed') return;
    const transmitter = new Transmitter();
    this.air = new AirCheck();
    const onStopped = (reason: 'muted' | 'failed'): void =>
      this.set({ hasMicrophoneFailed: reason === 'failed', isMuted: true, isPressed: false });
    await audio
      .openMicrophone((samples, rateHz) => this.transmit(transmitter, samples, rateHz), {
        isHandsFree,
        onStopped,
      })
      .catch((error: unknown) => {
        log.note('open the microphone', error);
        onStopped('failed');
      });
  }

  private transmit(transmitter: Transmitter, samples: Float32Array, rateHz: number): void {
    const { ports, announcer, session } = this.deps;
    const now = ports.clock.now();
    if (this.state.getState().isPressed && now - this.pressedAt > LONGEST_PRESS_MS) this.setPressed(false);
    this.checkAir(now);
    const { status, isPressed, isMuted, isMusicMode } = this.state.getState();
    const wouldEcho = !ports.audio.cancelsEcho && now - this.playedAt < ECHO_TAIL_MS;
    const mode =
      status !== 'live' || announcer.isSpeaking
        ? 'closed'
        : isPressed
          ? 'open'
          : isMuted || isMusicMode || wouldEcho
            ? 'closed'
            : 'gated';
    for (const frame of transmitter.encode(samples, rateHz, mode, now)) {
      this.socket?.send(frame);
      if (this.air.verdict === 'on-air') this.noteSpeaking(session.user?.id);
    }
  }

  private checkAir(now: number): void {
    if (this.state.getState().status !== 'live' || !this.air.takePing(now)) return;
    if (this.air.verdict === 'doubtful') this.deps.live.doubt();
    if (this.air.verdict === 'dead') this.retryLater();
    else this.socket?.send('ping');
  }

  private retryLater(): void {
    this.disconnect();
    this.state.setState({ status: 'unavailable' });
    const delayMs = retryDelayMs(this.failures++, Math.random());
    this.cancelRetry = this.deps.ports.clock.after(delayMs, () => this.reconnect());
  }

  private receive(frame: Uint8Array): void {
    const { clock, audio } = this.deps.ports;
    if (++this.receivedCount % FRAMES_PER_ACK === 0) this.socket?.send('ack');
    if (frame.length !== VOICE_FRAME_BYTES || frame[VOICE_FIELD.codec] !== CODEC_IMA_ADPCM) return;
    const view = new DataView(frame.buffer, frame.byteOffset);
    const seat = view.getUint16(VOICE_FIELD.seat);
    this.noteSpeaking(this.channel?.convoy?.members.find((member) => member.seat === seat)?.userId);
    const { isMusicMode, isOutputBlocked } = this.state.getState();
    if (isMusicMode) return;
    const outputS = audio.outputTimeS();
    if (isOutputBlocked !== (outputS === null)) this.state.setState({ isOutputBlocked: outputS === null });
    if (outputS === null) return;
    const buffer = this.buffers.get(seat) ?? new JitterBuffer();
    this.buffers.set(seat, buffer);
    const now = clock.now();
    const atS = buffer.schedule(
      view.getUint16(VOICE_FIELD.seq),
      (now - view.getInt32(VOICE_FIELD.sentAt)) | 0,
      now,
      outputS,
    );
    if (atS === null) return;
    this.playedAt = now + (atS - outputS) * SECOND_MS + VOICE_FRAME_MS;
    audio.play(this.decoder.decode(frame.subarray(VOICE_FIELD.audio)), atS);
  }

  private noteSpeaking(userId?: string): void {
    const { clock } = this.deps.ports;
    if (userId) this.spokeAt.set(userId, clock.now());
    for (const [id, at] of this.spokeAt) if (clock.now() - at >= SPEAKING_SHOWN_MS) this.spokeAt.delete(id);
    const speakingUserIds = [...this.spokeAt.keys()];
    if (!shallow(speakingUserIds, this.state.getState().speakingUserIds))
      this.state.setState({ speakingUserIds });
    if (speakingUserIds.length === 0) return;
    this.cancelSpeakingCheck ??= clock.after(SPEAKING_SHOWN_MS, () => {
      this.cancelSpeakingCheck = null;
      this.noteSpeaking();
    });
  }

  private async connect(channel: ConvoyChannel): Promise<void> {
    const { ports, session } = this.deps;
    const attempt = (this.attempt = {});
    const fail = (): void => {
      if (attempt === this.attempt) this.retryLater();
    };
    this.cancelRetry = ports.clock.after(CONNECT_TIMEOUT_MS, fail);
    const reply = await session.api.voice.token({ id: channel.id }).catch(fail);
    if (!reply || attempt !== this.attempt) return;
    this.receivedCount = 0;
    this.socket = ports.openSocket(session.serverUrl.replace(/^http/, 'ws') + VOICE_PATH, {
      onOpen: () => this.socket?.send(reply.token),
      onClose: (code) => {
        if (code !== VOICE_REPLACED_CODE) return fail();
        this.disconnect();
        this.set({ status: 'elsewhere', isMuted: true });
      },
      onMessage: (data) => {
        if (typeof data !== 'string') return this.receive(data);
        if (data === 'pong') return this.air.takePong();
        this.air = new AirCheck();
        this.cancelRetry?.();
        this.failures = 0;
        this.state.setState({ status: 'live' });
        this.settleOutput();
      },
    });
  }

  private disconnect(): void {
    this.cancelRetry?.();
    this.socket?.close();
    this.socket = this.attempt = null;
    this.buffers.clear();
    if (this.state.getState().status === 'live') this.state.setState({ status: 'connecting' });
  }
}
