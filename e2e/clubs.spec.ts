import { randomUUID } from 'node:crypto';
import { signUp } from '../apps/server/test/accounts';
import { clubOf, newEvent, say } from '../apps/server/test/social';
import { button, expect, serverUrl, test } from './support/fixtures';
import { shown } from './support/scenes';

test('links: a private club’s invite link survives sign-up, and a ban closes the open chat', async ({
  page,
}) => {
  const owner = await signUp(serverUrl());
  const { id, inviteCode } = await clubOf(owner, [], true);
  await say(owner, id, 'The gate code is 4711');
  await page.goto(`/clubs/${id}?invite=${inviteCode}`);
  await page.getByLabel('Email').first().fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Password').fill('long enough');
  await button(page, 'Create account').click();
  await page.getByLabel('Handle').fill(`new_${randomUUID().slice(0, 8)}`);
  await button(page, 'Finish').click();
  await button(page, 'Join').click();
  await button(page, 'Chat').click();
  await expect(page.getByTestId('message')).toContainText('4711');

  const [, { userId }] = (await owner.api.clubs.members({ id })).items;
  await owner.api.clubs.manage({ id, userId, action: 'ban' });
  await expect(page.getByText('This chat is closed to you')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('You are banned from this club.')).toBeVisible();
});

test('chat: a draft is kept, a reply quotes, an admin deletes, and a hidden page reads nothing', async ({
  visit,
}) => {
  const [owner, member] = await Promise.all(['owner', 'member'].map((name) => signUp(serverUrl(), name)));
  const { id } = await clubOf(owner, [member]);
  const link = `${serverUrl()}/drivers/${member.id}`;
  await say(member, id, `<b>Me</b> (${link}).`);
  const { page } = await visit('', { user: owner, path: '/threads' });
  const box = page.getByRole('textbox', { name: 'Message' });
  await button(page, /Alpine Drivers, 1 unread/).click();
  await expect(page.getByText('New messages')).toBeVisible();
  await box.fill('Welcome');
  await button(page, 'Back').click();
  await button(page, /^Alpine Drivers, @/).click();
  await expect(box).toHaveValue('Welcome');

  const options = button(page, new RegExp(`from @${member.handle}`));
  await options.click();
  await button(page, 'Reply').click();
  await box.press('Enter');
  await expect(page.getByTestId('message').getByTestId('quote')).toContainText('<b>Me</b>');
  await page.getByRole('link', { name: link, exact: true }).click();
  await expect(page).toHaveURL(link);
  await button(page, 'Back').click();
  await options.click();
  await button(page, 'Delete').click();
  await button(page, 'Delete message').click();
  await expect(page.getByTestId('message')).toHaveText([/This message is not available.*Welcome/]);

  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  const unreadCount = async () => (await owner.api.chat.get({ id })).unreadCount;
  await setVisibility('hidden');
  for (const body of ['Still there?', 'Hello?']) {
    await say(member, id, body);
    await expect(shown(page, body)).toBeVisible();
  }
  expect(await unreadCount()).toBe(2);
  await setVisibility('visible');
  await expect.poll(unreadCount).toBe(0);
});

test('events: a Denver event reads and is edited in Denver time from London, and its end moves with its start', async ({
  visit,
}) => {
  const user = await signUp(serverUrl());
  const day = `${new Date().getUTCFullYear() + 1}-04-04`;
  const { id } = await user.api.events.create(
    newEvent({ lat: 39.74, lon: -104.99, startsAt: `${day}T15:00:00Z` }),
  );
  const { page } = await visit('', { user, path: `/events/${id}` });
  await expect(page.getByText('09:00 – 10:00 Denver time')).toBeVisible();
  await button(page, /^More/).click();
  await button(page, 'Edit').click();
  await page.getByLabel('Start time').fill('7 pm');
  await button(page, 'Save event').click();
  await expect(page.getByText('19:00 – 20:00 Denver time')).toBeVisible();
  expect((await user.api.events.get({ id })).startsAt).toMatch(/04-05T01:00/);
});
