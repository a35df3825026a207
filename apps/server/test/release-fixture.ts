import { fileURLToPath } from 'node:url';
import { expect } from 'vitest';
import { apiAs, TEST_PASSWORD } from './accounts';
import { TestServer } from './test-server';

/** A backup made by 0.1.0 at migration 0001. It is never regenerated: every later release must open it. */
export const RELEASE_BACKUP = fileURLToPath(new URL('./fixtures/0.1.0.tar.gz', import.meta.url));

export async function expectReleaseData(environment: Record<string, string>): Promise<void> {
  const server = new TestServer();
  await server.start(environment);
  try {
    const api = apiAs(
      server.url,
      (await server.signedOut.auth.signIn({ email: 'first@example.com', password: TEST_PASSWORD })).token,
    );
    const { id, xp, isOnboarded } = await api.account.get();
    const {
      items: [post],
    } = await api.posts.ofUser({ id });
    const {
      items: [club],
    } = await api.clubs.ofUser({ id });
    expect(xp).toBe(52);
    expect(isOnboarded).toBe(true);
    expect(post).toMatchObject({
      caption: 'Première 🏁',
      reactionCount: 1,
      car: { model: 'MX-5' },
      drive: { polylines: [expect.any(String)] },
    });
    expect((await fetch(server.url + post?.media[0]?.url)).status).toBe(200);
    expect(club).toMatchObject({ memberCount: 2, role: 'owner' });
    expect((await api.chat.messages({ id: club?.id ?? '' })).items).toMatchObject([
      { body: 'Line one\nline two' },
    ]);
    expect((await api.drives.leaderboard({ period: 'all' })).own).toMatchObject({ distanceM: 5200 });
    expect((await api.savedRoutes.list({})).items).toHaveLength(1);
  } finally {
    await server.stop();
  }
}
