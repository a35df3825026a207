import { MINUTE_MS } from '@convoy/core';
import { describe, expect, test } from 'vitest';
import { apiAs, TEST_PASSWORD as password } from '../../../test/accounts';
import { useTestServer } from '../../../test/test-server';
import { runOperatorCommand } from '../../operator/run';

const server = useTestServer();
const me = (token) => apiAs(server.url, token).account.get();
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(email) {
  await server.signedOut.auth.requestCode({ email });
  return server.mailbox.nextCode(email);
}

async function verifiedUser() {
  const user = await server.signUp();
  await user.api.auth.verifyEmail({ code: await server.mailbox.nextCode(user.email) });
  return user;
}

describe('passwords', () => {
  test('an email ignores case and surrounding spaces', async () => {
    const first = await server.signedOut.auth.signUp({ email: 'Ann@Example.com', password });
    const second = await server.signedOut.auth.signIn({ email: 'ann@example.com ', password });
    expect((await me(second.token)).id).toBe((await me(first.token)).id);
    await expect(server.signedOut.auth.signUp({ email: ' ANN@example.com', password })).rejects.toMatchObject(
      { status: 409 },
    );
  });

  test('wrong passwords are throttled, even when sent at once, and the limit lifts', async () => {
    const { email } = await server.signUp();
    const guesses = Array.from({ length: 14 }, () =>
      server.signedOut.auth.signIn({ email, password: 'wrong' }).catch((e) => e.status),
    );
    expect((await Promise.all(guesses)).filter((status) => status === 401)).toHaveLength(10);
    await expect(server.signedOut.auth.signIn({ email, password })).rejects.toMatchObject({ status: 429 });
    await server.advanceClock(16 * MINUTE_MS);
    await expect(server.signedOut.auth.signIn({ email, password })).resolves.toHaveProperty('token');
  });

  test('a reset replaces the password and ends every session', async () => {
    const { email, token } = await verifiedUser();
    await server.signedOut.auth.resetPassword({
      email,
      code: await mailedCode(email),
      password: 'a new password',
    });
    await expect(me(token)).rejects.toMatchObject({ status: 401 });
    await expect(server.signedOut.auth.signIn({ email, password })).rejects.toMatchObject({ status: 401 });
    await expect(server.signedOut.auth.signIn({ email, password: 'a new password' })).resolves.toHaveProperty(
      'token',
    );
  });

  test('changing a password takes the current one', async () => {
    const { api } = await server.signUp();
    await expect(api.auth.changePassword({ password: 'a new password' })).rejects.toMatchObject({
      status: 400,
    });
    await expect(
      api.auth.changePassword({ password: 'a new password', currentPassword: password }),
    ).resolves.toEqual({});
  });

  test('no token, code or password is stored in clear', async () => {
    const { email, token } = await server.signUp();
    const code = await server.mailbox.nextCode(email);
    const { rows } = await server.infrastructure.database.pool.query(
      'select token_hash as secret from sessions union select code_hash from one_time_codes union select password_hash from users',
    );
    for (const secret of [token, code, password]) expect(JSON.stringify(rows)).not.toContain(secret);
  });
});

describe('one-time codes', () => {
  test('a code signs a new address up, once', async () => {
    const email = 'new@example.com';
    const code = await mailedCode(email);
    const { token } = await server.signedOut.auth.signInWithCode({
      email,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(await me(token)).toMatchObject({
      isEmailVerified: true,
      needsPassword: false,
      hasChosenHandle: false,
    });
    await expect(server.signedOut.auth.signInWithCode({ email, code })).rejects.toThrow(/no longer works/);
  });

  test('a code allows five tries', async () => {
    const email = 'guessed@example.com';
    const code = await mailedCode(email);
    for (let tries = 0; tries < 5; tries++) {
      await expect(server.signedOut.auth.signInWithCode({ email, code: otherThan(code) })).rejects.toThrow(
        /not the code/,
      );
    }
    await expect(server.signedOut.auth.signInWithCode({ email, code })).rejects.toThrow(/no longer works/);
  });

  test('a code lasts ten minutes', async () => {
    const email = 'slow@example.com';
    const code = await mailedCode(email);
    await server.advanceClock(10 * MINUTE_MS + 1);
    await expect(server.signedOut.auth.signInWithCode({ email, code })).rejects.toThrow(/no longer works/);
  });

  test('the real owner of an unverified address locks out whoever signed up with it', async () => {
    const { email, token: strangersToken } = await server.signUp();
    const { token } = await server.signedOut.auth.signInWithCode({
      email,
      code: await server.mailbox.nextCode(email),
    });
    expect(await me(token)).toMatchObject({ needsPassword: true });
    await expect(me(strangersToken)).rejects.toMatchObject({ status: 401 });
    await expect(server.signedOut.auth.signIn({ email, password })).rejects.toMatchObject({ status: 401 });
  });

  test('a code sign-in to a verified address leaves its sessions and password alone', async () => {
    const { email, token } = await verifiedUser();
    await server.signedOut.auth.signInWithCode({ email, code: await mailedCode(email) });
    expect(await me(token)).toMatchObject({ needsPassword: false });
  });
});

describe('the account', () => {
  test('handles are unique whatever their case', async () => {
    const [first, second] = await Promise.all([server.signUp(), server.signUp()]);
    expect(await first.api.account.update({ handle: ' Turbo ' })).toMatchObject({ handle: 'Turbo' });
    await expect(second.api.account.update({ handle: 'turbo' })).rejects.toMatchObject({
      status: 409,
      data: { handle: 'That handle is taken' },
    });
  });

  test('a postal code sets the home area, an unknown one changes nothing, and null clears it', async () => {
    const { api } = await server.signUp();
    const home = { homePostal: '02210', homePlace: 'Boston' };
    expect(await api.account.update({ homeCountry: 'us', homePostal: '02210-1234' })).toMatchObject(home);
    await expect(api.account.update({ homePostal: '00000', units: 'mi' })).rejects.toThrow(
      /not found in United States/,
    );
    expect(await api.account.update({})).toMatchObject({ ...home, units: 'km' });
    expect(await api.account.update({ homePostal: null })).toMatchObject({ homePlace: null, homeLat: null });
  });

  test('the reply holds no password hash, and a refusal is a code and a message', async () => {
    const { token } = await server.signUp();
    expect(await (await server.request('GET', '/me', { token })).text()).not.toMatch(/argon2|passwordHash/);
    const refusal = await server.request('PATCH', '/me', { token, body: { handle: 'no' } });
    expect(refusal.status).toBe(400);
    expect(await refusal.json()).toMatchObject({
      code: 'BAD_REQUEST',
      message: expect.stringContaining('3 to 20'),
    });
  });

  test('signing out with no signal takes effect at once and reaches the server later', async () => {
    const user = await server.signUp();
    const { phone, driver } = await server.phoneOf(user);
    phone.network.setOnline(false);
    await driver.session.signOut();
    expect((await phone.launch()).session.user).toBeNull();
    await expect(me(user.token)).resolves.toBeDefined();
    phone.network.setOnline(true);
    await expect.poll(() => me(user.token).catch((error) => error.status)).toBe(401);
  });

  test('a deleted account cannot sign in', async () => {
    const { api, email } = await server.signUp();
    await api.account.delete();
    await expect(server.signedOut.auth.signIn({ email, password })).rejects.toMatchObject({ status: 401 });
  });

  test('a suspended account can still be deleted, with a mailed code', async () => {
    const { id, email } = await verifiedUser();
    await server.services.moderation.setSuspended(id, true);
    const code = await mailedCode(email);
    await expect(server.signedOut.auth.deleteAccount({ email, code: otherThan(code) })).rejects.toThrow(
      /not the code/,
    );
    await server.signedOut.auth.deleteAccount({ email, code });
    expect(await server.services.accounts.findByEmail(email)).toBeUndefined();
  });

  test('the operator names a moderator while the server runs', async () => {
    const { api, handle } = await server.signUp();
    await runOperatorCommand(server.settings, 'setModerator', handle.toUpperCase(), 'add');
    expect(await api.account.get()).toMatchObject({ isModerator: true });
    await expect(runOperatorCommand(server.settings, 'setModerator', 'nobody', 'add')).rejects.toThrow(
      /Nobody has/,
    );
  });
});
