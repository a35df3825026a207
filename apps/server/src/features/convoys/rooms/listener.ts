import { type Alert, CLOSE_CODES, type ClosedReason } from '@convoy/contract';
import { MOVING_INTERVAL_MS } from '@convoy/core';
import { channelRefusal, isAboardRole, isSharing, roleIn, visibleTo } from '../../../access/convoys';
import type { Caller } from '../../../access/caller';
import { toConvoy } from '../views';
import type { Roster } from '../../../access/roster';
import { changesBetween } from './changes';
import type { ChannelFrame, Connection, Subscription } from '../../../live/connection';
import type { Room } from './room';
import { isValidReport, positionsWireFrame, type Seat } from './seat';

const NOBODY: string[] = [];

export interface ListenerHandlers {
  /** Gets a report from a device that does not hold the drive yet. */
  onFirstReport(listener: Listener, report: Buffer): void;
  onFrame(listener: Listener, frame: ChannelFrame): void;
}

/** One socket in one convoy, with what it may see and send worked out in advance. */
export class Listener implements Subscription {
  readonly tag: number;
  readonly channel: string;
  isAboard = false;
  /** The newest position to have come while the drive is being claimed for this device. */
  unclaimedReport: Buffer | null = null;
  private seat: Seat | null = null;
  /** What this socket was last sent. Both are shared with the room's other listeners. */
  private sentRoster: Roster;
  private sentPresence: string[] = NOBODY;
  /** Null when they see everyone, as nearly all do, and so can share one frame. */
  private visibleUserIds: Set<string> | null = null;

  constructor(
    readonly room: Room,
    readonly connection: Connection,
    readonly caller: Caller,
    private readonly handlers: ListenerHandlers,
  ) {
    this.tag = room.tag;
    this.channel = room.channel;
    this.sentRoster = room.roster;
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
    else this.handlers.onFirstReport(this, report);
  }

  hear(frame: ChannelFrame): void {
    if (this.isAboard) this.handlers.onFrame(this, frame);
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

  sendState(presence: string[]): void {
    const { connection, channel } = this;
    const slotPhaseMs = (this.tag >>> 0) % MOVING_INTERVAL_MS;
    connection.send({ type: 'state', channel, convoy: toConvoy(this.sentRoster, this.caller), slotPhaseMs });
    if (!this.isAboard) return;
    connection.send({ type: 'presence', channel, userIds: presence });
    this.sentPresence = presence;
  }

  sendChanges(presence: string[], now: number): void {
    if (this.room.roster !== this.sentRoster) this.sendRosterChanges(now);
    this.sendPresenceChanges(this.isAboard ? presence : NOBODY);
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

  private sendRosterChanges(now: number): void {
    const { room, caller, connection, channel } = this;
    const changes = changesBetween(toConvoy(this.sentRoster, caller), toConvoy(room.roster, caller));
    this.sentRoster = room.roster;
    connection.send({ type: 'state-changed', channel, changes });
    // A phone drops the position of a car that it does not yet know it may see.
    const shownIds = new Set(
      changes.members?.filter(({ isVisible }) => isVisible).map(({ userId }) => userId),
    );
    const shown = room.seats.located().filter(({ userId }) => shownIds.has(userId));
    this.sendPositions(shown, positionsWireFrame(this.tag, shown, now), now);
  }

  private sendPresenceChanges(presence: string[]): void {
    if (presence === this.sentPresence) return;
    const [before, after] = [new Set(this.sentPresence), new Set(presence)];
    const came = presence.filter((userId) => !before.has(userId));
    const went = this.sentPresence.filter((userId) => !after.has(userId));
    this.sentPresence = presence;
    if (came.length + went.length > 0)
      this.connection.send({ type: 'presence-changed', channel: this.channel, came, went });
  }
}
