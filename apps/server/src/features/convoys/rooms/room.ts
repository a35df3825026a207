import { randomUUID } from 'node:crypto';
import {
  type ClosedReason,
  convoyChannel,
  convoyTag,
  decodePositions,
  type LivePosition,
  POS_FRAME_TYPE,
} from '@convoy/contract';
import type { Roster } from '../../../access/roster';
import type { Infrastructure } from '../../../infrastructure';
import { convoyTopic, publishToRooms, type RoomMessage } from './bus-messages';
import { reusingMembersOf } from './changes';
import type { Listener } from './listener';
import { Presence } from './presence';
import { RecentAlerts } from './recent-alerts';
import { positionsPayloadBytes, positionsWireFrame, REPORT_SEAT_AT, type Seat } from './seat';
import { Seats } from './seats';

/** At Start every phone claims its drive at once, so changes are gathered up. A change of access never waits. */
const GATHER_CHANGES_MS = 50;

/** One convoy on one node. Everything reaches it by the bus, so the rooms on all nodes agree. */
export class Room {
  readonly convoyId: string;
  readonly tag: number;
  readonly channel: string;
  readonly seats: Seats;
  readonly alerts: RecentAlerts;
  usedAt: number;
  private readonly now = (): number => this.deps.clock.now().getTime();
  private readonly id = randomUUID();
  private readonly topic: string;
  private readonly listeners = new Set<Listener>();
  private readonly presence = new Presence();
  private cancelChanges: (() => void) | null = null;

  constructor(
    private readonly deps: Pick<Infrastructure, 'bus' | 'clock'>,
    public roster: Roster,
  ) {
    this.convoyId = roster.details.id;
    this.tag = convoyTag(this.convoyId);
    this.topic = convoyTopic(this.convoyId);
    this.channel = convoyChannel(this.convoyId);
    this.usedAt = this.now();
    this.seats = new Seats(deps.clock, (seats) => this.sendPositions(seats, this.listeners));
    this.seats.match(roster);
    this.alerts = new RecentAlerts(this.now);
  }

  get isEmpty(): boolean {
    return this.listeners.size === 0;
  }

  askOtherNodes(): void {
    publishToRooms(this.deps.bus, this.convoyId, { type: 'opened', roomId: this.id });
  }

  add(listener: Listener): ClosedReason | null {
    const refusal = listener.review();
    if (refusal) return refusal;
    this.listeners.add(listener);
    listener.connection.subscribe(listener);
    this.announcePresence();
    listener.sendState(this.presence.userIds);
    this.sendPositions(this.seats.located(), [listener]);
    for (const { alert, heardByIds } of this.alerts.toRepeat(this.roster.calledStop?.id)) {
      listener.sendAlert(alert);
      for (const userId of heardByIds) listener.sendHeard(alert, userId);
    }
    return null;
  }

  remove(listener: Listener): void {
    this.listeners.delete(listener);
    this.usedAt = this.now();
    this.announcePresence();
  }

  publishReport(seat: Seat, report: Buffer): void {
    report.writeUInt16BE(seat.number, REPORT_SEAT_AT);
    this.deps.bus.publish(this.topic, report);
  }

  positionsOf(userIds: Set<string>): LivePosition[] {
    const now = this.now();
    const seats = this.seats.located().filter((seat) => userIds.has(seat.userId));
    const payload = positionsWireFrame(this.tag, seats, now).subarray(-positionsPayloadBytes(seats));
    const entries = decodePositions(payload, now)?.entries ?? [];
    return seats.flatMap(({ userId }, index) => {
      const position = entries[index]?.position;
      return position ? [{ ...position, userId, convoyId: this.convoyId }] : [];
    });
  }

  announcePresence(): void {
    const userIds = [...this.listeners].filter((each) => each.isAboard).map((each) => each.caller.userId);
    publishToRooms(this.deps.bus, this.convoyId, { type: 'presence', roomId: this.id, userIds });
  }

  hear(data: Buffer): void {
    if (data[0] === POS_FRAME_TYPE) return this.seats.take(data);
    const message = JSON.parse(data.toString()) as RoomMessage;
    switch (message.type) {
      case 'roster':
        return this.apply(message.roster);
      case 'alert':
        if (this.alerts.find(message.alert.id)) return;
        this.alerts.add(message.alert, message.isCall);
        return this.listeners.forEach((listener) => listener.sendAlert(message.alert));
      case 'heard':
        return this.tellSenderHeard(message.alertId, message.userId);
      case 'presence':
        if (this.presence.hear(message.roomId, message.userIds, this.now())) this.sendChangesSoon();
        return;
      case 'opened':
        if (message.roomId === this.id) return;
        for (const seat of this.seats.located()) this.publishReport(seat, seat.toReport(this.now()));
        return this.announcePresence();
    }
  }

  close(): void {
    this.seats.close();
    this.cancelChanges?.();
  }

  apply(roster: Roster): void {
    if (roster.revision <= this.roster.revision) return;
    this.roster = reusingMembersOf(this.roster, roster);
    this.seats.match(roster);
    if (roster.details.state === 'ended') this.alerts.clear();
    for (const listener of this.listeners) {
      const reason = listener.review();
      if (!reason) continue;
      listener.connection.unsubscribe(listener.channel);
      listener.connection.send({ type: 'closed', channel: listener.channel, reason });
    }
    this.announcePresence();
    this.sendChangesSoon();
  }

  private tellSenderHeard(alertId: string, userId: string): void {
    const kept = this.alerts.find(alertId);
    if (!kept || kept.heardByIds.has(userId)) return;
    kept.heardByIds.add(userId);
    for (const listener of this.listeners) listener.sendHeard(kept.alert, userId);
  }

  private sendChangesSoon(): void {
    this.cancelChanges ??= this.deps.clock.after(GATHER_CHANGES_MS, () => {
      this.cancelChanges = null;
      for (const listener of this.listeners) listener.sendChanges(this.presence.userIds, this.now());
    });
  }

  private sendPositions(seats: Seat[], listeners: Iterable<Listener>): void {
    const now = this.now();
    const frame = positionsWireFrame(this.tag, seats, now);
    for (const listener of listeners) listener.sendPositions(seats, frame, now);
  }
}
