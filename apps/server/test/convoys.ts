import type { Convoy, NewConvoyInput } from '@convoy/contract';
import { TEST_PASSWORD, apiAs, type TestUser } from './accounts';
import type { TestServer } from './test-server';

export const NEW_CONVOY = { name: 'Sunday run', destName: 'Simplon Pass', destLat: 46.25, destLon: 8.03 };

export interface TestConvoy {
  id: string;
  code: string;
  leader: TestUser;
  members: TestUser[];
}

export function join(user: TestUser, code: string): Promise<Convoy> {
  return user.api.convoys.join({ code, consent: true });
}

export async function lobbyOf(
  server: TestServer,
  memberCount = 1,
  details: Partial<NewConvoyInput> = {},
): Promise<TestConvoy> {
  const leader = await server.signUp('leader');
  const { id, code } = await leader.api.convoys.create({ ...NEW_CONVOY, ...details });
  const members: TestUser[] = [];
  while (members.length < memberCount) {
    const member = await server.signUp('member');
    await join(member, code ?? '');
    members.push(member);
  }
  return { id, code: code ?? '', leader, members };
}

export async function activeConvoyOf(server: TestServer, memberCount = 1): Promise<TestConvoy> {
  const convoy = await lobbyOf(server, memberCount);
  await convoy.leader.api.convoys.start({ id: convoy.id });
  return convoy;
}

/** The same account, signed in on another device. */
export async function secondDeviceOf(server: TestServer, user: TestUser): Promise<TestUser> {
  const { token } = await server.signedOut.auth.signIn({ email: user.email, password: TEST_PASSWORD });
  return { ...user, token, api: apiAs(server.url, token) };
}
