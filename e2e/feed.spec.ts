import { signUp } from '../apps/server/test/accounts';
import { NEW_CAR, postAs } from '../apps/server/test/social';
import { button, expect, serverUrl, test } from './support/fixtures';
import { chooseFiles, photoFile, shown, tab } from './support/scenes';
import { touch } from './support/touch';

test('feed: a car’s page holds its posts, whose photos open whole, zoom and swipe', async ({ visit }) => {
  const user = await signUp(serverUrl());
  await user.api.garage.create(NEW_CAR);
  await postAs(user, { caption: 'About nothing' });
  const { page } = await visit('', { user, path: '/me', hasTouch: true });
  await button(page, /^1994 · Mazda/).click();
  await button(page, 'Post about this car').click();
  await page.getByLabel('Caption').fill('New wheels');
  await chooseFiles(page, 'Add photos or a clip', [await photoFile(), await photoFile()]);
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await button(page, 'Post').click();
  await button(page, '1994 Mazda MX-5').click();
  await expect(page.getByTestId('post').filter({ visible: true })).toHaveText([/New wheels/]);

  await button(page, /^Open: .*1 of 2/).click();
  const photo = (number) => page.getByRole('img', { name: `Photo ${number} of 2` });
  await expect(photo(1)).toBeVisible();
  await touch(page, [300, 300, 100, 300]);
  const widthOf = async () => Math.round((await photo(2).boundingBox()).width);
  await expect.poll(widthOf).toBe(390);
  await touch(page, [170, 300, 120, 300], [220, 300, 270, 300]);
  await expect.poll(widthOf).toBe(3 * 390);
  await page.keyboard.press('ArrowLeft');
  await expect(photo(1)).toBeVisible();
  await touch(page, [200, 300, 200, 600]);
  await expect(shown(page, 'New wheels')).toBeVisible();

  await page.goto(`/photos?urls=${serverUrl()}/healthz`);
  await expect(page.getByText('There is no photo here')).toBeVisible();
});

test('feed: pulling down refreshes, and a follow shows on every screen', async ({ visit }) => {
  const star = await signUp(serverUrl(), 'star');
  const { page } = await visit('fan', { hasTouch: true });
  await button(page, 'Find drivers').click();
  await page.getByLabel('Search by handle').fill(star.handle);
  await button(page, new RegExp(`^@${star.handle}`)).click();
  await expect(button(page, 'Message')).toBeVisible();
  const reloaded = page.waitForResponse(/\/feed\?/);
  await button(page, `Follow @${star.handle}`).click();
  await reloaded;
  await button(page, 'Back').click();
  await expect(page.getByLabel('Search by handle')).toBeVisible();
  await expect(button(page, `Unfollow @${star.handle}`)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Your feed is empty')).toBeVisible();
  await postAs(star, { caption: 'Just now' });
  await touch(page, [20, 150, 20, 450]);
  await expect(page.getByTestId('post')).toContainText('Just now');
});

test('feed: what was saved for offline goes when the server refuses it, and at sign-out', async ({
  visit,
}) => {
  const user = await signUp(serverUrl());
  const { id } = await postAs(user, { caption: 'Deleted later' });
  const { page } = await visit('', { user, path: `/posts/${id}` });
  const saved = () => page.evaluate(() => localStorage.queries ?? '');
  await expect.poll(saved).toContain('Deleted later');
  await user.api.posts.delete({ id });
  await page.clock.install({ time: Date.now() + 10_000 });
  await page.reload();
  await expect(page.getByText('This post was deleted')).toBeVisible();
  await expect.poll(saved).not.toContain('Deleted later');

  await button(page, 'Back').click();
  await tab(page, 'Profile').click();
  await expect.poll(saved).toContain(user.handle);
  // Opening Settings loads more, so a save is still due at the sign-out.
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await page.clock.runFor(3000);
  expect(await saved()).toBe('');
});

test('feed: Back returns to the same place, by the app’s button or the browser’s', async ({ visit }) => {
  const user = await signUp(serverUrl());
  for (let number = 0; number < 15; number++) await postAs(user, { caption: `Post ${number}` });
  const { page } = await visit('', { user });
  await page.getByTestId('post').first().hover();
  const oldest = page.getByRole('link', { name: 'Post 0' });
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();
  for (const back of [() => page.goBack(), () => button(page, 'Back').click()]) {
    await oldest.click();
    await expect(page.getByText('No comments yet.')).toBeVisible();
    for (const caption of ['New', 'Newer']) await postAs(user, { caption });
    const caughtUp = page.waitForResponse(/\/feed\?/);
    await back();
    const [newest] = (await (await caughtUp).json()).items;
    await page.waitForFunction((id) => localStorage.queries.includes(id), newest.id);
    await expect(oldest).toBeInViewport();
  }
});

test('garage: the browser’s Back asks before it drops what was typed', async ({ visit }) => {
  const { page, context } = await visit('typist', { path: '/me' });
  await button(page, 'Add a car').click();
  await page.getByLabel('Make').fill('Lancia');
  // `goBack` would wait for a navigation that is called off.
  const devtools = await context.newCDPSession(page);
  const { entries } = await devtools.send('Page.getNavigationHistory');
  const pressBack = () => devtools.send('Page.navigateToHistoryEntry', { entryId: entries.at(-2).id });
  await pressBack();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Make')).toHaveValue('Lancia');
  await pressBack();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/me');
});
