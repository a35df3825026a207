import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, randomUUID, sign, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { DAY_MS } from '@convoy/core';
import { afterAll, expect, test } from 'vitest';
import { REFUSED, signUpAll } from '../../../test/social';
import { scratchDir, useTestServer } from '../../../test/test-server';
import { runOperatorCommand } from '../../operator/run';
import { readSettings } from '../../runtime/settings';
import { AppleStore } from './apple';

const APP = { bundleId: 'app.carconvoy.social', appAppleId: 42, environment: 'Production' };

/** A chain shaped like Apple's, whose intermediate and leaf carry the extensions that its library looks for. */
async function createSigner() {
  const cwd = await scratchDir();
  const extensions = {
    root: [],
    intermediate: ['-addext', '1.2.840.113635.100.6.2.1=DER:0500'],
    leaf: ['-addext', '1.2.840.113635.100.6.11.1=DER:0500'],
  };
  const chain = Object.entries(extensions).map(([name, more], index, all) => {
    const issuer = index > 0 ? ['-CA', `${all[index - 1][0]}.pem`, '-CAkey', `${all[index - 1][0]}.key`] : [];
    const key = [
      '-newkey',
      'ec',
      '-pkeyopt',
      'ec_paramgen_curve:prime256v1',
      '-nodes',
      '-keyout',
      `${name}.key`,
    ];
    execFileSync(
      'openssl',
      [
        'req',
        '-x509',
        ...key,
        '-subj',
        `/CN=${name}`,
        '-days',
        '400',
        '-addext',
        'basicConstraints=CA:TRUE',
        ...more,
        ...issuer,
        '-out',
        `${name}.pem`,
      ],
      { cwd, stdio: 'ignore' },
    );
    return new X509Certificate(readFileSync(join(cwd, `${name}.pem`))).raw.toString('base64');
  });
  const signJws = (payload) => {
    const body = [{ alg: 'ES256', x5c: chain.toReversed() }, payload]
      .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    return `${body}.${sign('sha256', Buffer.from(body), { key: readFileSync(join(cwd, 'leaf.key')), dsaEncoding: 'ieee-p1363' }).toString('base64url')}`;
  };
  return { rootFile: join(cwd, 'root.pem'), signJws };
}

const playPurchases = new Map();
const play = createServer(async (request, response) => {
  const acknowledged = playPurchases.get(
    /\/subscriptions\/premium\/tokens\/(\w+):acknowledge$/.exec(request.url)?.[1],
  );
  if (acknowledged) {
    const { externalAccountIds } = await json(request);
    acknowledged.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    acknowledged.externalAccountIdentifiers ??= {
      obfuscatedExternalAccountId: externalAccountIds?.obfuscatedAccountId,
    };
    delete acknowledged.outOfAppPurchaseContext;
    return response.writeHead(204).end();
  }
  if (request.url.endsWith('/token'))
    return response
      .writeHead(200, { 'content-type': 'application/json' })
      .end('{"access_token":"granted","expires_in":3600}');
  const purchase = playPurchases.get(
    /\/applications\/app\.carconvoy\.social\/purchases\/subscriptionsv2\/tokens\/(\w+)$/.exec(
      request.url,
    )?.[1],
  );
  const status = request.headers.authorization !== 'Bearer granted' ? 401 : purchase ? 200 : 400;
  response
    .writeHead(status, { 'content-type': 'application/json' })
    .end(JSON.stringify(purchase ?? { error: { code: status, message: 'Invalid Value' } }));
});
afterAll(() => play.close());

let apple;
const server = useTestServer(async () => {
  apple = await createSigner();
  await once(play.listen(0, '127.0.0.1'), 'listening');
  const keyFile = join(await scratchDir(), 'key.json');
  const privateKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  await writeFile(
    keyFile,
    JSON.stringify({
      type: 'service_account',
      project_id: 'test',
      client_email: 'play@test.invalid',
      private_key: privateKey,
    }),
  );
  return {
    APPLE_ROOT_CERT_FILE: apple.rootFile,
    APPLE_APP_ID: '42',
    GOOGLE_KEY_FILE: keyFile,
    GOOGLE_PLAY_URL: `http://127.0.0.1:${play.address().port}`,
  };
});

const now = () => server.clock.now().getTime();
const isPremium = async (user) => (await user.api.account.get()).isPremium;
const transactionOf = (user, more = {}) => ({
  ...APP,
  productId: 'premium',
  originalTransactionId: user.handle,
  appAccountToken: user.id,
  signedDate: now(),
  expiresDate: now() + 30 * DAY_MS,
  ...more,
});
const redeem = (user, receipt, store = 'apple') => user.api.premium.verify({ store, receipt });
const notification = (notificationType, transaction, more) => ({
  signedPayload: apple.signJws({
    notificationType,
    notificationUUID: randomUUID(),
    signedDate: transaction.signedDate,
    data: { ...APP, signedTransactionInfo: apple.signJws(transaction), ...more },
  }),
});

test('forged, unsigned, other-product and other-account receipts are refused', async () => {
  const { buyer, thief } = await signUpAll(server, 'buyer', 'thief');
  const genuine = apple.signJws(transactionOf(buyer));
  const [header, , signature] = genuine.split('.');
  const receipts = [
    genuine,
    [header, Buffer.from(JSON.stringify(transactionOf(thief))).toString('base64url'), signature].join('.'),
    (await createSigner()).signJws(transactionOf(thief)),
    (await createSigner()).signJws(transactionOf(thief, { environment: 'Xcode' })),
    (await createSigner()).signJws(transactionOf(thief, { environment: 'Sandbox' })),
    apple.signJws(transactionOf(thief, { productId: 'other' })),
    apple.signJws(transactionOf(thief, { bundleId: 'org.other.app' })),
    'nonsense',
  ];
  for (const receipt of receipts)
    expect([400, 403]).toContain(await redeem(thief, receipt).catch(({ status }) => status));
  expect(await isPremium(thief)).toBe(false);
  await redeem(buyer, genuine);
  expect(await isPremium(buyer)).toBe(true);
});

test('a refund ends Premium, and replaying the old receipt or notification does not bring it back', async () => {
  const user = await server.signUp();
  const purchase = transactionOf(user);
  await redeem(user, apple.signJws(purchase));
  await server.signedOut.premium.appleNotification(
    notification('REFUND', { ...purchase, revocationDate: now() - 1, signedDate: now() + 1 }),
  );
  await server.signedOut.premium.appleNotification(notification('SUBSCRIBED', purchase));
  await expect(redeem(user, apple.signJws(purchase))).rejects.toThrow(/ended or was refunded/);
  expect(await isPremium(user)).toBe(false);
});

test.each([
  ['a refund of an earlier month', 'REFUND', 1, 'renewalDate'],
  ['a failed payment, within its grace period,', 'DID_FAIL_TO_RENEW', 4, 'gracePeriodExpiresDate'],
])('%s leaves Premium running', async (_, type, status, field) => {
  const user = await server.signUp();
  await redeem(user, apple.signJws(transactionOf(user)));
  const ended = transactionOf(user, { expiresDate: now() - DAY_MS, signedDate: now() + 1 });
  const until = now() + 9 * DAY_MS;
  const signedRenewalInfo = apple.signJws({ ...APP, signedDate: now(), [field]: until });
  await server.signedOut.premium.appleNotification(notification(type, ended, { status, signedRenewalInfo }));
  expect(await redeem(user, apple.signJws({ ...ended, signedDate: now() + 2 }))).toMatchObject({
    isPremium: true,
    expiresAt: new Date(until).toISOString(),
  });
});

test('a subscription moves to another account only once it has ended', async () => {
  const { first, second } = await signUpAll(server, 'first', 'second');
  const again = () =>
    apple.signJws(transactionOf(second, { originalTransactionId: first.handle, signedDate: now() + 2 }));
  await redeem(first, apple.signJws(transactionOf(first)));
  await expect(redeem(second, again())).rejects.toMatchObject({ status: 409 });
  await server.signedOut.premium.appleNotification(
    notification('EXPIRED', transactionOf(first, { expiresDate: now() - 1, signedDate: now() + 1 })),
  );
  await redeem(second, again());
  expect([await isPremium(first), await isPremium(second)]).toEqual([false, true]);
});

test('Google is asked about each purchase and each notification', async () => {
  const { buyer, thief } = await signUpAll(server, 'buyer', 'thief');
  const purchase = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    lineItems: [{ productId: 'premium', expiryTime: new Date(now() + DAY_MS).toISOString() }],
    externalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.id },
  };
  playPurchases.set('genuine', purchase);
  await expect(redeem(thief, 'genuine', 'google')).rejects.toMatchObject(REFUSED);
  await expect(redeem(buyer, 'forged', 'google')).rejects.toThrow(/does not know/);
  await redeem(buyer, 'genuine', 'google');
  const voided = {
    message: {
      data: Buffer.from(
        JSON.stringify({ voidedPurchaseNotification: { purchaseToken: 'genuine' } }),
      ).toString('base64'),
    },
  };
  await server.signedOut.premium.googleNotification(voided);
  expect(await isPremium(buyer)).toBe(true);
  purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
  await server.signedOut.premium.googleNotification(voided);
  expect(await isPremium(buyer)).toBe(false);
});

test('App Review’s sandbox purchase counts, unless the operator says no', async () => {
  const reviewer = await server.signUp();
  const receipt = apple.signJws(transactionOf(reviewer, { environment: 'Sandbox' }));
  expect(await redeem(reviewer, receipt)).toMatchObject({ isPremium: true });
  const strict = new AppleStore({ ...server.settings, ALLOW_TEST_PURCHASES: false }, apple.rootFile);
  await expect(strict.readReceipt(receipt)).rejects.toThrow(/did not sign/);
});

test('Apple’s certificate without the app’s number is refused at start', () => {
  expect(() => readSettings({ APPLE_ROOT_CERT_FILE: apple.rootFile })).toThrow(/needs APPLE_APP_ID/);
});

test('an offer code, which names no account, goes to the first who brings it, and its refund follows', async () => {
  const { first, second } = await signUpAll(server, 'first', 'second');
  const offer = transactionOf(first, { appAccountToken: undefined });
  expect(await redeem(first, apple.signJws(offer))).toMatchObject({ isPremium: true });
  await expect(redeem(second, apple.signJws({ ...offer, signedDate: now() + 1 }))).rejects.toThrow(
    /another account/,
  );
  await server.signedOut.premium.appleNotification(
    notification('REFUND', { ...offer, revocationDate: now() - 1, signedDate: now() + 2 }),
  );
  expect([await isPremium(first), await isPremium(second)]).toEqual([false, false]);
});

test('a resubscription in the Play Store is granted and acknowledged with the app closed', async () => {
  const buyer = await server.signUp();
  const running = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId: 'premium', expiryTime: new Date(now() + DAY_MS).toISOString() }],
  };
  const account = { obfuscatedExternalAccountId: buyer.id };
  const tell = (notificationType, purchaseToken) =>
    server.signedOut.premium.googleNotification({
      message: {
        data: btoa(JSON.stringify({ subscriptionNotification: { notificationType, purchaseToken } })),
      },
    });
  playPurchases.set('before', { ...running, externalAccountIdentifiers: account });
  await redeem(buyer, 'before', 'google');
  playPurchases.get('before').subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
  await tell(13, 'before');
  expect(await isPremium(buyer)).toBe(false);
  playPurchases.set('again', {
    ...running,
    outOfAppPurchaseContext: { expiredPurchaseToken: 'before', expiredExternalAccountIdentifiers: account },
  });
  await tell(4, 'again');
  expect(await isPremium(buyer)).toBe(true);
  expect(playPurchases.get('again')).toMatchObject({
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    externalAccountIdentifiers: account,
  });
  expect(await redeem(buyer, 'again', 'google')).toMatchObject({ isPremium: true });
});

test('a Play subscription that follows another serves one account, and ends the one before', async () => {
  const { payer, friend } = await signUpAll(server, 'payer', 'friend');
  const buy = (token, user, more) =>
    playPurchases.set(token, {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      lineItems: [{ productId: 'premium', expiryTime: new Date(now() + DAY_MS).toISOString() }],
      externalAccountIdentifiers: user && { obfuscatedExternalAccountId: user.id },
      ...more,
    });
  buy('paid', payer);
  await redeem(payer, 'paid', 'google');
  // Signing up again before the period is over costs nothing until it is.
  buy('replacement', friend, { linkedPurchaseToken: 'paid' });
  await redeem(friend, 'replacement', 'google');
  expect([await isPremium(payer), await isPremium(friend)]).toEqual([false, true]);

  buy('fromStore', undefined, { outOfAppPurchaseContext: { expiredPurchaseToken: 'replacement' } });
  await expect(redeem(payer, 'fromStore', 'google')).rejects.toThrow(/another account/);
  expect(await redeem(friend, 'fromStore', 'google')).toMatchObject({ isPremium: true });
});

test('a renewal carries Premium on, once however often it is sent, and it lapses by itself', async () => {
  const { renewer, lapser } = await signUpAll(server, 'renewer', 'lapser');
  for (const user of [renewer, lapser]) await redeem(user, apple.signJws(transactionOf(user)));
  const expiresDate = now() + 60 * DAY_MS;
  const renewal = notification('DID_RENEW', transactionOf(renewer, { expiresDate, signedDate: now() + 1 }));
  await Promise.all([1, 2].map(() => server.signedOut.premium.appleNotification(renewal)));
  await server.advanceClock(31 * DAY_MS);
  await expect.poll(() => isPremium(lapser)).toBe(false);
  expect(await renewer.api.premium.status()).toMatchObject({
    isPremium: true,
    expiresAt: new Date(expiresDate).toISOString(),
  });
});

test('the operator grants and revokes it while the server runs', async () => {
  const user = await server.signUp();
  await runOperatorCommand(server.settings, 'setPremium', user.handle, 'grant');
  expect(await isPremium(user)).toBe(true);
  await runOperatorCommand(server.settings, 'setPremium', user.handle, 'revoke');
  expect(await isPremium(user)).toBe(false);
});
