import { type Alert, type CalledStop, LATE_ALERT_MS, type NewAlert, STOP_KINDS } from '@convoy/contract';
import { DAY_MS, type LatLon, MINUTE_MS, placeOfReport, SECOND_MS } from '@convoy/core';
import { t } from '@convoy/words';
import timeZoneAt from '@photostructure/tz-lookup';
import { isSharing, requireAboard } from '../../access/convoys';
import { publishToRooms } from './rooms/bus-messages';
import type { Rooms } from './rooms/rooms';
import type { Infrastructure } from '../../infrastructure';
import type { Roster } from '../../access/roster';
import { tooMany } from '../../runtime/errors';
import type { Limit } from '../../throttle/throttle';
import type { ConvoyHooks } from './hooks';
import type { Room } from './rooms/room';
import type { ConvoyStops } from './stops';
import { convoyAlerts } from '../../tables/convoys';

const PROMPT_WITHIN_MS = 5 * SECOND_MS;
const MAX_AGE_MS = 30 * DAY_MS;
const ALERTS_PER_ACCOUNT: Limit = { name: 'alerts-per-account', max: 20, windowMs: MINUTE_MS };

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'bus' | 'throttle' | 'settings'> {
  rooms: Rooms;
  stops: ConvoyStops;
  hooks: ConvoyHooks;
}

function timeZonesOf(country: string): string[] {
  // Node 20 has the property, and later releases the method.
  const locale = new Intl.Locale('und', { region: country }) as {
    timeZones?: string[];
    getTimeZones?(): string[];
  };
  return locale.getTimeZones?.() ?? locale.timeZones ?? [];
}

function stopCalledBy({ id, kind, sender, sentAt, stop }: Alert, { details }: Roster): CalledStop | null {
  const stopKind = STOP_KINDS.find((each) => each === kind);
  if (!stop || !stopKind || sender.id !== details.leaderId || details.state === 'ended') return null;
  return { ...stop, id, kind: stopKind, calledById: sender.id, calledAt: sentAt };
}

/** An alert goes out from memory, before the database hears of it, so that no query can hold it up. */
export class ConvoyAlerts {
  /** Time zones stand in for borders, since their map is already here. */
  private readonly zonesWithoutPoliceAlerts: Set<string>;

  constructor(private readonly deps: Dependencies) {
    this.zonesWithoutPoliceAlerts = new Set(deps.settings.NO_POLICE_ALERTS_IN.flatMap(timeZonesOf));
  }

  async send(senderId: string, convoyId: string, input: NewAlert): Promise<void> {
    const { database, throttle, rooms, stops, hooks } = this.deps;
    const room = await rooms.require(convoyId);
    const alert = this.toAlert(room, senderId, input);
    const isLate = input.ageMs > LATE_ALERT_MS;
    const calledStop = isLate ? null : stopCalledBy(alert, room.roster);
    if (isLate) await throttle.spend([ALERTS_PER_ACCOUNT, senderId]);
    else this.publish(room, alert, calledStop !== null);

    const { id, kind, sender, sentAt } = alert;
    await database.transaction(async () => {
      const added = await database.db
        .insert(convoyAlerts)
        .values({ id, convoyId, senderId, kind, sentAt: new Date(sentAt) })
        .onConflictDoNothing()
        .returning();
      if (added.length === 0) return;
      if (calledStop) await stops.call(convoyId, calledStop);
      await hooks.alerted.run({ convoy: room.roster.details, alert: { id, kind, sender, sentAt }, isLate });
    });
  }

  async confirm(userId: string, convoyId: string, alertId: string): Promise<void> {
    const { bus, rooms } = this.deps;
    requireAboard((await rooms.require(convoyId)).roster, userId);
    publishToRooms(bus, convoyId, { type: 'heard', alertId, userId });
  }

  private publish({ convoyId, alerts }: Room, alert: Alert, isCall: boolean): void {
    if (alerts.find(alert.id)) return;
    if (alerts.countFrom(alert.sender.id) >= ALERTS_PER_ACCOUNT.max)
      throw tooMany(t('Too many alerts. Try again in a minute.'));
    publishToRooms(this.deps.bus, convoyId, { type: 'alert', alert, isCall });
  }

  private toAlert(
    room: Room,
    senderId: string,
    { alertId, kind, ageMs, stop, place: tappedPlace }: NewAlert,
  ): Alert {
    const { roster } = room;
    const member = requireAboard(roster, senderId);
    const [position] = room.positionsOf(new Set([senderId]));
    const now = this.deps.clock.now().getTime();
    // A car has moved on from where an alert that waited for a signal was tapped.
    const lastPlace = ageMs <= PROMPT_WITHIN_MS ? placeOfReport(position, now) : null;
    const place = isSharing(roster, member) ? (tappedPlace ?? lastPlace) : null;
    const { destLat, destLon } = roster.details;
    const isBanned =
      kind === 'police' && this.bansPoliceAlerts(place ?? position ?? { lat: destLat, lon: destLon });
    return {
      id: alertId,
      kind: isBanned ? 'hazard' : kind,
      sender: member.person,
      sentAt: new Date(now - Math.min(ageMs, MAX_AGE_MS)).toISOString(),
      place,
      stop: (STOP_KINDS.some((each) => each === kind) && stop) || null,
    };
  }

  private bansPoliceAlerts({ lat, lon }: LatLon): boolean {
    return this.zonesWithoutPoliceAlerts.has(timeZoneAt(lat, lon));
  }
}
