import { type Alert, CLOSE_CODES, type ClosedReason } from '@convoy/contract';
import { MOVING_INTERVAL_MS } from '@convoy/core';
import { channelRefusal, isAboardRole, isSharing, roleIn, visibleTo } from '../../../access/convoys';
import type { Caller } from '../../../access/caller';
import { toConvoy } from '../views';
import type { Connection, Subscription } from '../../../live/connection';
import type { Room } from './room';
import { isValidReport, positionsWireFrame, type Seat } from './seat';

/** Gets a report from a device that does not hold the drive yet. */
export type FirstReportHandler = (listener: Listener, report: Buffer) => void;

/** One socket in one convoy, with what it may see and send worked out in advance. */
export class Listener implements Subscription {
  readonly tag: number;
  readonly channel: string;
  isAboard = false;
  isClaiming = false;
  private seat: Seat | null = null;
  /** Null when they see everyone, as nearly all do, and so can share one frame. */
  private visibleUserIds: Set<string> | null = null;

  constructor(
    readonly room: Room,
    readonly connection: Connection,
    readonly caller: Caller,
    private readonly onFirstReport: FirstReportHandler,
  ) {
    this.tag = room.tag;
    this.channel = room.channel;
  }

  /** Applies the room's roster, and says why if it shuts this listener out. */
  review(): ClosedReason | null {
    const { roster, seats } = this.room;
    const { userId, sessionId } = this.caller;
    const visible = visibleTo(roster, userId);
    const sharingCount = roster.members.filter((member) => isSharing(roster, member)).length;
    this.visibleUserIds = visible.size === sharingCount ? null : visible;
    this.isAboard = isAboardRole(roleIn(roster, userId));
    this.seat = seats.heldBy(sessionId);
    return channelRefusal(roster, userId);
  }

  receive(report: Buffer): void {
    if (!isValidReport(report)) this.connection.close(CLOSE_CODES.badFrame, 'Bad position');
    else if (this.seat) this.room.publishReport(this.seat, report);
    else this.onFirstReport(this, report);
  }

  end(): void {
    this.room.remove(this);
  }

  /** `wholeFrame` holds all of `seats`. */
  sendPositions(seats: Seat[], wholeFrame: Buffer, now: number): void {
    const { visibleUserIds } = this;
    const visible = visibleUserIds ? seats.filter((seat) => visibleUserIds.has(seat.userId)) : seats;
    if (visible.length === 0) return;
    this.connection.sendPerishable(
      visible === seats ? wholeFrame : positionsWireFrame(this.tag, visible, now),
    );
  }

  sendState(): void {
    const convoy = toConvoy(this.room.roster, this.caller);
    const slotPhaseMs = (this.tag >>> 0) % MOVING_INTERVAL_MS;
    this.connection.send({ type: 'state', channel: this.channel, convoy, slotPhaseMs });
  }

  sendPresence(userIds: string[]): void {
    if (this.isAboard) this.connection.send({ type: 'presence', channel: this.channel, userIds });
  }

  /** Only an alert's sender gets its receipts. */
  sendHeard({ id, sender }: Alert, userId: string): void {
    if (sender.id === this.caller.userId)
      this.connection.send({ type: 'heard', channel: this.channel, alertId: id, userId });
  }

  sendAlert(alert: Alert): void {
    if (!this.isAboard) return;
    const seesSender = visibleTo(this.room.roster, this.caller.userId).has(alert.sender.id);
    const place = seesSender ? alert.place : null;
    this.connection.send({ type: 'alert', channel: this.channel, alert: { ...alert, place } });
  }
}
