import { devices } from '@playwright/test';
import { signUp } from '../apps/server/test/accounts';
import { noticesOf } from '../apps/server/test/notices';
import { clubOf, newEvent, say } from '../apps/server/test/social';
import { webPushService } from '../apps/server/test/web-push-service';
import { CHROMIUM_FLAGS } from '../scripts/chromium';
import { button, expect, serverUrl, test } from './support/fixtures';

// The headless shell has no notifications.
test.use({ launchOptions: { executablePath: process.env.CHROMIUM_PATH, args: CHROMIUM_FLAGS } });

/** Stands in for the browser's link to its push service. */
function fakeSubscribing(subscription) {
  let current = null;
  PushManager.prototype.getSubscription = async () => current;
  PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
    localStorage.subscribedWith = applicationServerKey;
    const unsubscribe = async () => ((current = null), delete localStorage.subscribedWith);
    return (current = { options: {}, toJSON: () => subscription, unsubscribe });
  };
}

test('push: a member turns it on, is offered the home screen, and a tapped push opens its screen', async ({
  visit,
}) => {
  // Every notice comes before the subscription, so that the server has nothing to send to a real service.
  const [owner, member, asker] = await Promise.all(
    ['owner', 'member', 'asker'].map((name) => signUp(serverUrl(), name)),
  );
  const { id } = await clubOf(owner, [member], true);
  const { page, context } = await visit('', { user: owner, path: '/manifest.json', serviceWorkers: 'allow' });
  await context.clearPermissions();
  await page.goto(`/clubs/${id}`);
  await say(member, id, 'Fuel at Ordino?');
  await asker.api.clubs.join({ id });
  const [request, message] = await noticesOf(owner);
  await page.evaluate(fakeSubscribing, webPushService.subscribe('').subscription);
  await expect(button(page, 'Turn on')).toBeVisible();
  await context.grantPermissions(['notifications']);
  const stored = page.waitForResponse('**/me/web-push', { timeout: 60_000 });
  await button(page, 'Turn on').click();
  expect((await stored).ok()).toBe(true);
  const subscribedWith = () => page.evaluate(() => localStorage.subscribedWith);
  expect(await subscribedWith()).toBe((await owner.api.notifications.webPushKey()).publicKey);

  await page.evaluate(() =>
    dispatchEvent(
      Object.assign(new Event('beforeinstallprompt'), { prompt: async () => (window.wasPrompted = true) }),
    ),
  );
  await button(page, 'Install').click();
  await page.waitForFunction(() => window.wasPrompted);

  const [worker] = context.serviceWorkers();
  const debug = await context.newCDPSession(page);
  const registered = new Promise((resolve) =>
    debug.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [first] }) => first && resolve(first),
    ),
  );
  await debug.send('ServiceWorker.enable');
  const deliver = async ({ id: notificationId, title, body, path }) =>
    debug.send('ServiceWorker.deliverPushMessage', {
      origin: serverUrl(),
      registrationId: (await registered).registrationId,
      data: JSON.stringify({ title, body, tag: path, data: { notificationId, path } }),
    });
  // Chromium can drop a notification that is listed while it is being shown, so they are noted as they appear.
  await worker.evaluate(() => {
    const show = registration.showNotification.bind(registration);
    self.shown = [];
    registration.showNotification = (title, options) =>
      show(title, options).then(() => self.shown.push({ title, body: options.body, silent: options.silent }));
  });
  const lastShown = () => worker.evaluate(() => self.shown.at(-1));
  const tap = () =>
    worker.evaluate(async () => {
      const [notification] = await registration.getNotifications();
      const click = new NotificationEvent('notificationclick', { notification });
      await new Promise((resolve) => dispatchEvent(Object.assign(click, { waitUntil: resolve })));
    });

  await deliver(message);
  await expect.poll(lastShown).toEqual({ title: message.title, body: message.body, silent: false });
  await tap();
  await expect(page).toHaveURL(message.path);
  expect(await page.evaluate(() => window.wasPrompted), 'the page was not loaded again').toBe(true);
  await deliver(message);
  await expect.poll(lastShown).toMatchObject({ silent: true });
  await expect
    .poll(() => worker.evaluate(async () => (await registration.getNotifications()).length))
    .toBe(0);

  // A page outside the signed-in app cannot change screen by itself.
  await page.addInitScript(fakeSubscribing, webPushService.subscribe('').subscription);
  await page.goto('/manifest.json');
  await deliver(request);
  await expect.poll(lastShown).toMatchObject({ body: request.body });
  await tap();
  await expect(button(page, `Approve @${asker.handle}`)).toBeVisible();
  await expect.poll(() => owner.api.notifications.countUnread()).toEqual({ count: 0 });

  await page.goto('/settings');
  await expect(page.getByText('Notifications are on.')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect.poll(subscribedWith).toBeUndefined();
});

test('push: an iPhone is shown its own steps once it has an event to hear of, until Not now', async ({
  visit,
}) => {
  const host = await signUp(serverUrl(), 'host');
  const { id } = await host.api.events.create(newEvent({ lat: -41, lon: 174 }));
  const { page } = await visit('guest', {
    path: `/events/${id}`,
    userAgent: devices['iPhone 15'].userAgent,
    viewport: { width: 375, height: 667 },
  });
  await expect(button(page, 'RSVP')).toBeVisible();
  await expect(button(page, 'Show me how')).toBeHidden();
  await button(page, 'RSVP').click();
  await button(page, 'Show me how').click();
  await expect(page.getByText('2. Choose Add to Home Screen')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Not now').click();
  await page.reload();
  await expect(button(page, 'Going')).toBeVisible();
  await expect(button(page, 'Show me how')).toBeHidden();
});

test('notifications: a request opens the Requests tab, though the club was last seen with none', async ({
  visit,
}) => {
  const [owner, asker] = await Promise.all(['owner', 'asker'].map((name) => signUp(serverUrl(), name)));
  const { id, name } = await clubOf(owner, [], true);
  const { page } = await visit('', { user: owner, path: `/clubs/${id}` });
  await page.waitForFunction((text) => localStorage.queries?.includes(text), name);
  await page.goto('about:blank');
  await asker.api.clubs.join({ id });
  await page.goto('/notifications');
  await button(page, /asks to join/).click();
  await expect(button(page, `Approve @${asker.handle}`)).toBeVisible();
});
