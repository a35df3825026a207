import { sql, type SQL } from 'drizzle-orm';
import { users } from '../../tables/account';
import { threads } from '../../tables/chat';
import { clubs } from '../../tables/clubs';
import { convoys } from '../../tables/convoys';

/** The other person in a direct thread. */
export const peerIdOf = (viewerId: string): SQL =>
  sql`case when ${threads.firstUserId} = ${viewerId} then ${threads.secondUserId} else ${threads.firstUserId} end`;

/** For a query that left-joins a thread's peer, club and convoy. */
export const threadTitle = sql<string>`coalesce('@' || ${users.handle}, ${clubs.name}, ${convoys.name}, '')`;
