import { randomUUID } from 'node:crypto';
import type { Page, PageQuery, RoutePlan, SavedRoute } from '@convoy/contract';
import { t } from '@convoy/words';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { pageByTime } from '../../database/paging';
import { conflict, notAllowed } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import { savedRoutes } from '../../tables/navigation';

const MAX_SAVED_ROUTES = 500;

const cardColumns = {
  id: savedRoutes.id,
  name: savedRoutes.name,
  distanceM: savedRoutes.distanceM,
  createdAt: savedRoutes.createdAt,
};
const ownRoute = (userId: string, id: string): SQL | undefined =>
  and(eq(savedRoutes.id, id), eq(savedRoutes.userId, userId));

/** Routes that a driver planned and kept for another day. */
export class SavedRoutes {
  constructor(private readonly deps: Pick<Infrastructure, 'database' | 'clock'>) {}

  async list(userId: string, query: PageQuery): Promise<Page<z.input<typeof SavedRoute>>> {
    const pager = pageByTime(query, [savedRoutes.createdAt, savedRoutes.id]);
    const rows = await this.deps.database.db
      .select(cardColumns)
      .from(savedRoutes)
      .where(and(eq(savedRoutes.userId, userId), pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.toPage(rows, (row) => [row.createdAt, row.id]);
  }

  async get(userId: string, id: string): Promise<RoutePlan> {
    const [row] = await this.deps.database.db.select().from(savedRoutes).where(ownRoute(userId, id));
    if (!row) throw notAllowed(t('that route is not yours'));
    return { ...row.plan, name: row.name };
  }

  async save(
    userId: string,
    { id = randomUUID(), name, plan }: { id?: string; name: string; plan: RoutePlan },
  ): Promise<z.input<typeof SavedRoute>> {
    const { database, clock } = this.deps;
    const others = and(eq(savedRoutes.userId, userId), ne(savedRoutes.id, id));
    if ((await database.db.$count(savedRoutes, others)) >= MAX_SAVED_ROUTES)
      throw conflict(
        t('You have {limit} saved routes. Delete one to save another.', { limit: MAX_SAVED_ROUTES }),
      );
    const details = { name, plan: { ...plan, name }, distanceM: plan.route.distanceM };
    const [saved] = await database.db
      .insert(savedRoutes)
      .values({ ...details, id, userId, createdAt: clock.now() })
      .onConflictDoUpdate({ target: savedRoutes.id, set: details, setWhere: eq(savedRoutes.userId, userId) })
      .returning(cardColumns);
    if (!saved) throw conflict(t('That already exists'));
    return saved;
  }

  async delete(userId: string, id: string): Promise<void> {
    await this.get(userId, id);
    await this.deps.database.db.delete(savedRoutes).where(ownRoute(userId, id));
  }
}
