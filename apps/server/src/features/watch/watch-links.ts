import { randomUUID } from 'node:crypto';
import type { ConvoyDetails, LivePosition, NewWatchLink, PositionReport, WatchView } from '@convoy/contract';
import { HOUR_MS, MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { requireAboard } from '../../access/convoys';
import { notAllowed, notFound } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import { hashToken, newToken } from '../../runtime/secrets';
import type { Accounts } from '../account/accounts';
import type { Caller } from '../../access/caller';
import type { ConvoyServices } from '../convoys/convoy-services';
import { requireNotEnded } from '../../access/roster';
import { convoyMembers } from '../../tables/convoys';
import { watchLinks } from '../../tables/watch';

const LIFE_MS = 12 * HOUR_MS;
const TOPIC = 'watch-positions';
/** A solo drive's phone may have stopped with no signal to say so. */
const POSITION_KEPT_MS = 30 * MINUTE_MS;

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'bus' | 'onClose'> {
  accounts: Accounts;
  convoys: ConvoyServices;
}

type Sighting = Pick<LivePosition, 'lat' | 'lon' | 'heading' | 'remainingM' | 'etaS' | 'ts'>;

/** Links that show one driver to someone with no account. Positions stay in memory. */
export class WatchLinks {
  private readonly soloPositions = new Map<string, Sighting>();

  constructor(private readonly deps: Dependencies) {
    const { database, clock, bus, convoys, onClose } = deps;
    const ofConvoy = (convoy: ConvoyDetails): SQL => eq(watchLinks.convoyId, convoy.id);
    convoys.hooks.ended.add(({ convoy }) => database.db.delete(watchLinks).where(ofConvoy(convoy)));
    convoys.hooks.left.add(({ convoy, userId }) =>
      database.db.delete(watchLinks).where(and(ofConvoy(convoy), eq(watchLinks.userId, userId))),
    );
    bus.subscribe(TOPIC, (message) => {
      const [id, sighting] = JSON.parse(message.toString()) as [string, Sighting | null];
      if (sighting) this.soloPositions.set(id, sighting);
      else this.soloPositions.delete(id);
    });
    const sweeper = setInterval(() => {
      for (const [id, { ts }] of this.soloPositions)
        if (clock.now().getTime() - ts > POSITION_KEPT_MS) this.soloPositions.delete(id);
    }, MINUTE_MS).unref();
    onClose(() => clearInterval(sweeper));
  }

  async create(
    { userId, sessionId }: Caller,
    { convoyId = null, destName = null }: NewWatchLink,
  ): Promise<{ id: string; token: string }> {
    const { database, clock, convoys } = this.deps;
    if (convoyId) {
      const roster = await convoys.rosters.get(convoyId);
      requireAboard(roster, userId);
      requireNotEnded(roster);
    }
    const token = newToken();
    const link = {
      id: randomUUID(),
      sessionId,
      convoyId,
      destName,
      tokenHash: hashToken(token),
      expiresAt: new Date(clock.now().getTime() + LIFE_MS),
    };
    await database.db
      .insert(watchLinks)
      .values({ ...link, userId })
      .onConflictDoUpdate({ target: watchLinks.userId, set: link });
    return { id: link.id, token };
  }

  async revoke(userId: string, id: string): Promise<void> {
    const removed = await this.deps.database.db
      .delete(watchLinks)
      .where(and(eq(watchLinks.id, id), eq(watchLinks.userId, userId)))
      .returning();
    if (removed.length > 0) this.publish(id, null);
  }

  async report(
    userId: string,
    id: string,
    { lat, lon, heading, remainingM, etaS, ageMs }: PositionReport,
  ): Promise<void> {
    const { database, clock } = this.deps;
    const isOwnSoloLink = and(
      eq(watchLinks.id, id),
      eq(watchLinks.userId, userId),
      isNull(watchLinks.convoyId),
      gt(watchLinks.expiresAt, clock.now()),
    );
    if ((await database.db.$count(watchLinks, isOwnSoloLink)) === 0)
      throw notAllowed(t('that link has ended'));
    this.publish(id, { lat, lon, heading, remainingM, etaS, ts: clock.now().getTime() - ageMs });
  }

  async view(token: string): Promise<WatchView> {
    const { database, clock, accounts, convoys } = this.deps;
    const [found] = await database.db
      .select({ link: watchLinks, driveSessionId: convoyMembers.driveSessionId })
      .from(watchLinks)
      .leftJoin(
        convoyMembers,
        and(eq(convoyMembers.convoyId, watchLinks.convoyId), eq(convoyMembers.userId, watchLinks.userId)),
      )
      .where(and(eq(watchLinks.tokenHash, hashToken(token)), gt(watchLinks.expiresAt, clock.now())));
    // A phone that takes the drive over knows nothing of the link, and its badge would not count it.
    if (!found || (found.driveSessionId ?? found.link.sessionId) !== found.link.sessionId)
      throw notFound(t('This link has ended'));
    const { link } = found;
    const inConvoy = link.convoyId ? await convoys.live.sightingOf(link.convoyId, link.userId) : null;
    const sighting = inConvoy ? inConvoy.position : this.soloPositions.get(link.id);
    return {
      handle: (await accounts.get(link.userId)).handle,
      destName: inConvoy?.destName ?? link.destName,
      position: sighting ? { ...sighting, ageMs: clock.now().getTime() - sighting.ts } : null,
    };
  }

  private publish(id: string, sighting: Sighting | null): void {
    this.deps.bus.publish(TOPIC, Buffer.from(JSON.stringify([id, sighting])));
  }
}
