import { sql, type SQL } from 'drizzle-orm';
import { messages, threadMembers } from '../tables/chat';
import { clubMembers } from '../tables/clubs';
import { events, rsvps } from '../tables/events';
import { comments, posts, reactions } from '../tables/feed';
import { follows } from '../tables/people';

// Whose devices probably hold a copy, each as a subquery of ids. Who merely browsed is not recorded.

/** Those whose feeds carry these posts, and those who responded to one. */
function readersOfPosts(isOne: SQL): SQL {
  const ids = sql`select id from ${posts} where ${isOne}`;
  return sql`select follower_id from ${follows} where followee_id in (select author_id from ${posts} where ${isOne})
    union select user_id from ${clubMembers} where club_id in (select club_id from ${posts} where ${isOne})
    union select user_id from ${reactions} where post_id in (${ids})
    union select author_id from ${comments} where post_id in (${ids})`;
}

export function readersOfPerson(userId: string): SQL {
  return sql`${readersOfPosts(sql`author_id = ${userId}`)}
    union select follower_id from ${follows} where followee_id = ${userId}
    union select author_id from ${posts} where id in (select post_id from ${comments} where author_id = ${userId})
    union select user_id from ${threadMembers} where thread_id in (select thread_id from ${messages} where sender_id = ${userId})`;
}

export function readersOutsideClub(clubId: string): SQL {
  return sql`${readersOfPosts(sql`club_id = ${clubId}`)}
    union select user_id from ${rsvps} where event_id in (select id from ${events} where club_id = ${clubId})
    except select user_id from ${clubMembers} where club_id = ${clubId} and status = 'active'`;
}
