import type { AlertKind, NewAlert } from '@convoy/contract';
import { DAY_MS, type LatLon, MINUTE_MS, SECOND_MS } from '@convoy/core';
import timeZoneAt from '@photostructure/tz-lookup';
import { isSharing, requireAboard } from '../../access/convoys';
import { publishToRooms } from './rooms/bus-messages';
import type { Rooms } from './rooms/rooms';
import type { Infrastructure } from '../../infrastructure';
import type { Limit } from '../../throttle/throttle';
import type { ConvoyHooks } from './hooks';
import type { Rosters } from './rosters';
import { convoyAlerts } from '../../tables/convoys';

const LATE_AFTER_MS = 2 * MINUTE_MS;
const PROMPT_WITHIN_MS = 5 * SECOND_MS;
const KINDS_WITH_A_STOP: AlertKind[] = ['fuel', 'regroup'];
const MAX_AGE_MS = 30 * DAY_MS;
const ALERTS_PER_ACCOUNT: Limit = { name: 'alerts-per-account', max: 20, windowMs: MINUTE_MS };

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'bus' | 'throttle' | 'settings'> {
  rosters: Rosters;
  rooms: Rooms;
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

export class ConvoyAlerts {
  /** Time zones stand in for borders, since their map is already here. */
  private readonly zonesWithoutPoliceAlerts: Set<string>;

  constructor(private readonly deps: Dependencies) {
    this.zonesWithoutPoliceAlerts = new Set(deps.settings.NO_POLICE_ALERTS_IN.flatMap(timeZonesOf));
  }

  async send(
    senderId: string,
    convoyId: string,
    { alertId: id, kind: wanted, ageMs, stop, place: tappedPlace }: NewAlert,
  ): Promise<void> {
    const { database, clock, bus, throttle, rosters, rooms, hooks } = this.deps;
    const room = await rooms.open(convoyId);
    const roster = room?.roster ?? (await rosters.get(convoyId));
    const member = requireAboard(roster, senderId);
    await throttle.spend([ALERTS_PER_ACCOUNT, senderId]);

    const { details: convoy } = roster;
    const [position] = room?.positionsOf(new Set([senderId])) ?? [];
    // A car has moved on from where an alert that waited for a signal was tapped.
    const lastPlace = position && ageMs <= PROMPT_WITHIN_MS ? { lat: position.lat, lon: position.lon } : null;
    const place = isSharing(roster, member) ? (tappedPlace ?? lastPlace) : null;
    const isBanned =
      wanted === 'police' &&
      this.bansPoliceAlerts(place ?? position ?? { lat: convoy.destLat, lon: convoy.destLon });
    const kind = isBanned ? 'hazard' : wanted;
    const sentAt = new Date(clock.now().getTime() - Math.min(ageMs, MAX_AGE_MS));
    const alert = { id, kind, sender: member.person, sentAt: sentAt.toISOString() };
    const isLate = ageMs > LATE_AFTER_MS;

    await database.transaction(async () => {
      const added = await database.db
        .insert(convoyAlerts)
        .values({ id, convoyId, senderId, kind, sentAt })
        .onConflictDoNothing()
        .returning();
      if (added.length === 0) return;
      await hooks.alerted.run({ convoy, alert, isLate });
      if (!isLate)
        database.afterCommit(() =>
          publishToRooms(bus, convoyId, {
            type: 'alert',
            alert: { ...alert, place, stop: (KINDS_WITH_A_STOP.includes(kind) && stop) || null },
          }),
        );
    });
  }

  async confirm(userId: string, convoyId: string, alertId: string): Promise<void> {
    const { bus, rosters, rooms } = this.deps;
    requireAboard((await rooms.open(convoyId))?.roster ?? (await rosters.get(convoyId)), userId);
    publishToRooms(bus, convoyId, { type: 'heard', alertId, userId });
  }

  private bansPoliceAlerts({ lat, lon }: LatLon): boolean {
    return this.zonesWithoutPoliceAlerts.has(timeZoneAt(lat, lon));
  }
}
