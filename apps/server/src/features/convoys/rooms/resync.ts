import { SECOND_MS } from '@convoy/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../../../access/caller';
import { sessions } from '../../../tables/account';
import type { Roster } from '../../../access/roster';
import type { Rosters } from '../rosters';
import { convoys } from '../../../tables/convoys';
import type { Infrastructure } from '../../../infrastructure';
import { publishToRooms } from './bus-messages';
import { ENDED_SESSIONS_TOPIC } from '../../../live/devices';

const EVERY_MS = 2 * SECOND_MS;
/** Other nodes may take this long to find Valkey again, and what they publish until then is lost too. */
const RECOVERY_GRACE_MS = 1500;

/** Something that holds sockets open on the strength of a session or a roster. */
export interface LiveHolder {
  sessionsInUse?(): Caller[];
  rostersInUse?(): Roster[];
}

interface Dependencies extends Pick<Infrastructure, 'database' | 'bus' | 'log' | 'onClose'> {
  rosters: Rosters;
  holders: LiveHolder[];
  /** Makes every device fetch what it may have missed. */
  welcomeAgain: () => void;
}

/**
 * With several nodes, word of a change is lost if Valkey is down or its node dies just after the commit. So each node
 * also compares what it holds with the database, and a removal or a sign-out takes effect within seconds regardless.
 */
export function keepInSync({
  database,
  bus,
  log,
  onClose,
  rosters,
  holders,
  welcomeAgain,
}: Dependencies): void {
  const anyOf = (ids: string[]): SQL => sql`any(${sql.param(ids)}::uuid[])`;
  const compare = async (): Promise<void> => {
    const callers = holders.flatMap((holder) => holder.sessionsInUse?.() ?? []);
    const { rows: ended } = await database.db.execute<{ id: string }>(
      sql`select unnest(${sql.param(callers.map(({ sessionId }) => sessionId))}::uuid[]) as id except select id from ${sessions} where id = ${anyOf(callers.map(({ sessionId }) => sessionId))}`,
    );
    for (const { id } of ended)
      bus.publish(
        ENDED_SESSIONS_TOPIC,
        Buffer.from(JSON.stringify(callers.find(({ sessionId }) => sessionId === id))),
      );

    const held = holders.flatMap((holder) => holder.rostersInUse?.() ?? []);
    const stored = await database.db
      .select({ id: convoys.id, revision: convoys.revision })
      .from(convoys)
      .where(sql`${convoys.id} = ${anyOf(held.map(({ details }) => details.id))}`);
    const revisions = new Map(stored.map(({ id, revision }) => [id, revision]));
    for (const { details, revision } of held) {
      if (revision < (revisions.get(details.id) ?? 0))
        publishToRooms(bus, details.id, { type: 'roster', roster: await rosters.get(details.id) });
    }
  };
  let running: Promise<void> | null = null;
  const timer = setInterval(() => {
    running ??= compare()
      .catch((err: unknown) => log.warn({ err }, 'comparing with the database failed'))
      .finally(() => (running = null));
  }, EVERY_MS).unref();
  bus.onRecovered(() => void setTimeout(welcomeAgain, RECOVERY_GRACE_MS).unref());
  onClose(() => (clearInterval(timer), running));
}
