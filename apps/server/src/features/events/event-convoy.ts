import type { EventView } from '@convoy/contract';
import { and, desc, eq, inArray, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isEventConvoyOfferedTo } from '../../access/convoy-offers';
import type { Database } from '../../database/database';
import { convoyMembers, convoys } from '../../tables/convoys';
import { events } from '../../tables/events';

const founder = alias(convoyMembers, 'founder');
const viewer = alias(convoyMembers, 'viewer');

/**
 * Where "Convoy there" leads. Whose convoy it is goes by who made it, and not by who leads it now: the organiser's
 * stays on offer when they hand it on.
 */
export async function findConvoyTo(
  { db }: Database,
  eventId: string,
  viewerId: string,
): Promise<EventView['convoy']> {
  const isMember = sql<boolean>`coalesce(${inArray(viewer.status, ['joined', 'sharing'])}, false)`;
  const isOnOffer = isEventConvoyOfferedTo(viewerId, viewer.status, founder.userId);
  const [convoy] = await db
    .select({ id: convoys.id, name: convoys.name, code: sql<string>`${convoys.code}`, isMember })
    .from(convoys)
    .innerJoin(events, eq(events.id, convoys.eventId))
    .leftJoin(founder, and(eq(founder.convoyId, convoys.id), eq(founder.seat, 1)))
    .leftJoin(viewer, and(eq(viewer.convoyId, convoys.id), eq(viewer.userId, viewerId)))
    .where(and(eq(convoys.eventId, eventId), ne(convoys.state, 'ended'), or(isMember, isOnOffer)))
    .orderBy(desc(isMember), desc(convoys.createdAt))
    .limit(1);
  return convoy ?? null;
}
