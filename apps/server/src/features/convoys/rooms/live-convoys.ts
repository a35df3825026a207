import {
  type ClosedReason,
  encodeReport,
  type LivePosition,
  type NewAlert,
  type PositionReport,
} from '@convoy/contract';
import { t } from '@convoy/words';
import {
  maySendPosition,
  requireMaySeePositions,
  requireMaySendPosition,
  visibleTo,
} from '../../../access/convoys';
import type { Caller } from '../../../access/caller';
import type { ConvoyAlerts } from '../alerts';
import type { DriveHolds } from '../drive-holds';
import type { Roster } from '../../../access/roster';
import { conflict } from '../../../runtime/errors';
import type { Clock } from '../../../runtime/clock';
import type { Log } from '../../../runtime/log';
import type { ChannelFrame, Connection } from '../../../live/connection';
import type { ChannelKind } from '../../../live/gateway';
import { Listener, type ListenerHandlers } from './listener';
import type { Room } from './room';
import type { Rooms } from './rooms';

/** Positions in and out, by the channel `convoy:{id}` and by HTTP. */
export class LiveConvoys implements ChannelKind, ListenerHandlers {
  constructor(
    private readonly deps: { rooms: Rooms; holds: DriveHolds; alerts: ConvoyAlerts; clock: Clock; log: Log },
  ) {}

  async subscribe(connection: Connection, caller: Caller, convoyId: string): Promise<ClosedReason | null> {
    const room = await this.deps.rooms.open(convoyId);
    if (!room || !connection.isOpen) return 'not-allowed';
    if (connection.subscriptions.some(({ tag }) => tag === room.tag)) return 'too-many';
    return room.add(new Listener(room, connection, caller, this));
  }

  rostersInUse(): Roster[] {
    return this.deps.rooms.rosters();
  }

  async report(caller: Caller, convoyId: string, report: PositionReport): Promise<void> {
    const room = await this.deps.rooms.require(convoyId);
    requireMaySendPosition(room.roster, caller.userId);
    if (!(await this.claimAndPublish(room, caller, () => Buffer.from(encodeReport(convoyId, report))))) {
      throw conflict(
        t('Another of your devices is sharing your location. Take over to share from this one.'),
      );
    }
  }

  async positions({ userId }: Caller, convoyId: string): Promise<LivePosition[]> {
    const room = await this.deps.rooms.require(convoyId);
    requireMaySeePositions(room.roster, userId);
    return room.positionsOf(visibleTo(room.roster, userId));
  }

  /** One member's position, for a link that they made. The caller has checked the link. */
  async sightingOf(convoyId: string, userId: string): Promise<{ destName: string; position?: LivePosition }> {
    const room = await this.deps.rooms.require(convoyId);
    return { destName: room.roster.details.destName, position: room.positionsOf(new Set([userId]))[0] };
  }

  onFrame({ room, caller }: Listener, frame: ChannelFrame): void {
    const { alerts, log } = this.deps;
    const done =
      frame.type === 'alert'
        ? alerts.send(caller.userId, room.convoyId, this.withWait(frame))
        : alerts.confirm(caller.userId, room.convoyId, frame.alertId);
    // The same alert comes by HTTP, which tells its sender of a refusal.
    done.catch((err: unknown) => log.warn({ err }, 'an alert by socket failed'));
  }

  onFirstReport(listener: Listener, report: Buffer): void {
    const { room, caller, connection, channel } = listener;
    if (!maySendPosition(room.roster, caller.userId)) return;
    const isClaiming = listener.unclaimedReport !== null;
    listener.unclaimedReport = report;
    if (isClaiming) return;
    this.claimAndPublish(room, caller, () => listener.unclaimedReport ?? report)
      .then((isHolder) => isHolder || connection.send({ type: 'drive-held', channel }))
      .catch((err: unknown) => this.deps.log.warn({ err }, 'claiming a drive failed'))
      .finally(() => (listener.unclaimedReport = null));
  }

  /** A stalled socket can hold a frame for half a minute, which its alert's age must include. */
  private withWait({ alert, sentAt = Infinity }: ChannelFrame & { type: 'alert' }): NewAlert {
    return { ...alert, ageMs: alert.ageMs + Math.max(0, this.deps.clock.now().getTime() - sentAt) };
  }

  /** False when another device holds the account's drive. */
  private async claimAndPublish(room: Room, caller: Caller, newestReport: () => Buffer): Promise<boolean> {
    if (!room.seats.heldBy(caller.sessionId)) {
      const roster = await this.deps.holds.claim(caller, room.convoyId);
      if (!roster) return false;
      room.apply(roster);
    }
    const seat = room.seats.heldBy(caller.sessionId);
    if (seat) room.publishReport(seat, newestReport());
    return true;
  }
}
