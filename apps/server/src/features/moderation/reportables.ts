import type { ReportKind } from '@convoy/contract';
import { t } from '@convoy/words';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { requireRole } from '../../access/convoys';
import { wasSentTo } from '../../access/threads';
import { notAllowed } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import { type Accounts, placeholderHandle } from '../account/accounts';
import { users } from '../../tables/account';
import type { Messages } from '../chat/messages';
import { messages } from '../../tables/chat';
import type { Clubs } from '../clubs/clubs';
import { clubMembers, clubs } from '../../tables/clubs';
import type { ConvoyServices } from '../convoys/convoy-services';
import { convoys } from '../../tables/convoys';
import type { EventLists } from '../events/event-lists';
import type { EventNotices } from '../events/event-notices';
import { events } from '../../tables/events';
import type { Feeds } from '../feed/feeds';
import type { Posts } from '../feed/posts';
import { comments, posts } from '../../tables/feed';
import type { Garage } from '../garage/garage';
import { cars } from '../../tables/garage';
import type { OWNER_KINDS } from '../../tables/media';
import type { People } from '../people/people';

export interface Reportable {
  /** Selects `id`, `author_id` and `text` for every such thing. */
  source: SQL;
  mediaOwner?: (typeof OWNER_KINDS)[number];
  /** Refuses a reporter who cannot see it, so that reporting reveals nothing. */
  requireVisible(viewerId: string, id: string): Promise<unknown>;
  remove(id: string): Promise<unknown>;
}

export interface ReportableServices extends Pick<Infrastructure, 'database' | 'clock'> {
  accounts: Accounts;
  clubs: Clubs;
  convoys: ConvoyServices;
  eventLists: EventLists;
  eventNotices: EventNotices;
  feeds: Feeds;
  garage: Garage;
  messages: Messages;
  people: People;
  posts: Posts;
}

/** Everything that a user can write, and how a moderator takes it down. */
export function reportablesOf(services: ReportableServices): Record<ReportKind, Reportable> {
  const { db } = services.database;
  const { rosters } = services.convoys;
  return {
    user: {
      source: sql`select id, id as author_id, '@' || handle as text from ${users}`,
      mediaOwner: 'avatar',
      // Someone who has just been blocked can still be reported.
      requireVisible: (_viewerId, id) => services.accounts.get(id),
      async remove(id) {
        await services.people.setAvatar(id, null);
        await services.accounts.write(id, { handle: placeholderHandle(), hasChosenHandle: false });
      },
    },
    post: {
      source: sql`select id, author_id, caption as text from ${posts}`,
      mediaOwner: 'post',
      requireVisible: (viewerId, id) => services.feeds.get(viewerId, id),
      remove: (id) => services.posts.removeWhere(eq(posts.id, id)),
    },
    comment: {
      source: sql`select id, author_id, body as text from ${comments}`,
      async requireVisible(viewerId, id) {
        const [comment] = await db.select().from(comments).where(eq(comments.id, id));
        await services.feeds.get(viewerId, comment?.postId ?? id);
      },
      remove: (id) => db.delete(comments).where(eq(comments.id, id)),
    },
    message: {
      source: sql`select id, sender_id as author_id, coalesce(alert_kind, body) as text from ${messages}`,
      mediaOwner: 'message',
      async requireVisible(viewerId, id) {
        if ((await db.$count(messages, and(eq(messages.id, id), wasSentTo(viewerId)))) === 0)
          throw notAllowed();
      },
      remove: (id) => services.messages.remove(id),
    },
    car: {
      source: sql`select id, owner_id as author_id, concat_ws(' · ', make, model, nickname, array_to_string(tags, ', ')) as text from ${cars}`,
      mediaOwner: 'car',
      requireVisible: (viewerId, id) => services.garage.get(viewerId, id),
      remove: (id) => services.garage.remove(id),
    },
    club: {
      source: sql`select id, user_id as author_id, name || ' · ' || description as text from ${clubs} join ${clubMembers} on club_id = id and role = 'owner'`,
      mediaOwner: 'club',
      requireVisible: (viewerId, id) => services.clubs.get(viewerId, id),
      remove: (id) => services.clubs.remove(id),
    },
    event: {
      source: sql`select id, creator_id as author_id, concat_ws(' · ', title, place_name, description) as text from ${events}`,
      requireVisible: (viewerId, id) => services.eventLists.get(viewerId, id),
      async remove(id) {
        const [event] = await db.select().from(events).where(eq(events.id, id));
        if (event && !event.cancelledAt && event.endsAt > services.clock.now())
          await services.eventNotices.cancelled(event);
        await db.delete(events).where(eq(events.id, id));
      },
    },
    convoy: {
      source: sql`select id, leader_id as author_id, name as text from ${convoys} where leader_id is not null`,
      requireVisible: async (viewerId, id) => requireRole(await rosters.get(id), viewerId),
      // Only the name goes: ending it could strand cars on the road.
      remove: (id) => rosters.change(id, () => rosters.writeConvoy(id, { name: t('Convoy') })),
    },
  };
}
