import { randomUUID } from 'node:crypto';
import type { Club, EventDetails, Message, NewPost, Post } from '@convoy/contract';
import { DAY_MS, HOUR_MS } from '@convoy/core';
import type { TestUser } from './accounts';
import type { TestServer } from './test-server';

export const NEW_CAR = { make: 'Mazda', model: 'MX-5', year: 1994 };

export function newEvent(more: Partial<EventDetails> = {}): EventDetails {
  const startTs = Date.parse(more.startsAt ?? '') || Date.now() + DAY_MS;
  const times = {
    startsAt: new Date(startTs).toISOString(),
    endsAt: new Date(startTs + HOUR_MS).toISOString(),
  };
  return {
    title: 'Cars and coffee',
    type: 'coffee',
    lat: 46,
    lon: 8,
    placeName: 'The café',
    description: '',
    visibility: 'public',
    ...times,
    ...more,
  };
}

export async function clubOf(owner: TestUser, members: TestUser[], isPrivate = false): Promise<Club> {
  const club = await owner.api.clubs.create({ name: 'Alpine Drivers', isPrivate });
  for (const member of members)
    await member.api.clubs.join({ id: club.id, inviteCode: club.inviteCode ?? '' });
  return club;
}

export function postAs(user: TestUser, details: Partial<NewPost> = {}): Promise<Post> {
  return user.api.posts.create({ id: randomUUID(), caption: 'Sunday', ...details });
}

export function say(user: TestUser, threadId: string, body: string): Promise<Message> {
  return user.api.chat.send({ id: threadId, messageId: randomUUID(), body });
}

export async function signUpAll<const Name extends string>(
  server: TestServer,
  ...names: Name[]
): Promise<Record<Name, TestUser>> {
  return Object.fromEntries(
    await Promise.all(names.map(async (name) => [name, await server.signUp(name)])),
  ) as Record<Name, TestUser>;
}

/** Every row of every table, the job queue's included, as text by table. */
export async function dumpDatabase({
  infrastructure: { database },
}: TestServer): Promise<Record<string, string>> {
  const { rows } = await database.pool.query(
    `select schemaname || '.' || quote_ident(tablename) as name from pg_tables where schemaname in ('public', 'pgboss')`,
  );
  const dump: Record<string, string> = {};
  for (const { name } of rows as { name: string }[])
    dump[name] = JSON.stringify((await database.pool.query(`select * from ${name}`)).rows);
  return dump;
}

export function tablesHolding(dump: Record<string, string>, text: string): string[] {
  return Object.keys(dump).filter((name) => dump[name]?.includes(text));
}

export const REFUSED = { status: 403 };
