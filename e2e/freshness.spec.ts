import { randomUUID } from 'node:crypto';
import { signUp } from '../apps/server/test/accounts';
import { clubOf, NEW_CAR, postAs, say } from '../apps/server/test/social';
import { button, expect, serverUrl, test } from './support/fixtures';
import { convoyCommand } from './support/operator';
import { shown, tab } from './support/scenes';
import { touch } from './support/touch';

const people = (...names) => Promise.all(names.map((name) => signUp(serverUrl(), name)));
const pull = (page) => touch(page, [8, 300, 8, 600]);
const savedOn = (page) => page.evaluate(() => localStorage.queries ?? '');
const follow = (fan, star) => fan.api.people.setFollow({ id: star.id, isOn: true });

test('fresh: a reload, a return, a pull and a grant each bring a screen up to date', async ({ visit }) => {
  const { page, api, handle } = await visit('owner', { path: '/me', hasTouch: true });
  await expect(page.getByText('The garage is empty')).toBeVisible();
  await expect.poll(() => savedOn(page)).toContain('"garage"');
  await api.garage.create(NEW_CAR);
  // However long that took, what was saved is as young as can be.
  const { queries } = JSON.parse(await savedOn(page)).clientState;
  await page.clock.setFixedTime(
    queries.find(({ queryKey }) => queryKey[0][0] === 'garage').state.dataUpdatedAt,
  );
  await page.reload();
  await expect(shown(page, /^1 car$/)).toBeVisible();
  await page.clock.setSystemTime(Date.now());

  await tab(page, 'Drive').click();
  await api.garage.create(NEW_CAR);
  await tab(page, 'Profile').click();
  await expect(shown(page, '2 cars')).toBeVisible();

  await api.garage.create(NEW_CAR);
  await pull(page);
  await expect(shown(page, '3 cars')).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, /^Premium/).click();
  await expect(page.getByText('This server has no store set up')).toBeVisible();
  await convoyCommand('premium', 'grant', handle);
  await expect(page.getByText('You have Premium')).toBeVisible();
});

test('fresh: a tap gives way to the server’s next answer, and a removed post leaves the Feed', async ({
  visit,
}) => {
  const [user, star] = await people('fan', 'star');
  await follow(user, star);
  const removed = await postAs(star, { caption: 'Removed later' });
  const { page } = await visit('', { user, hasTouch: true });
  const reacted = page.waitForResponse(/\/reaction$/);
  await button(page, 'React, 0').click();
  await (await reacted).finished();
  await expect(button(page, 'Remove reaction, 1')).toBeVisible();
  await user.api.posts.setReaction({ id: removed.id, isOn: false });
  await pull(page);
  await expect(button(page, 'React, 0')).toBeVisible();

  await button(page, new RegExp(`^@${star.handle}`)).click();
  await button(page, `Unfollow @${star.handle}`).click();
  await expect(button(page, /0.*Followers|Followers.*0/i)).toBeVisible();
  await button(page, `Follow @${star.handle}`).click();
  await expect(button(page, /1.*Followers|Followers.*1/i)).toBeVisible();
  await star.api.posts.delete({ id: removed.id });
  await postAs(star, { caption: 'Still here' });
  await button(page, 'Back').click();
  await expect(page.getByTestId('post').filter({ visible: true })).toHaveText([/Still here/]);

  await button(page, new RegExp(`^@${star.handle}`)).click();
  for (const isOn of [true, false]) await user.api.people.setBlock({ id: star.id, isOn });
  await expect(button(page, `Follow @${star.handle}`)).toBeVisible();
});

test('fresh: what a block or a removal hides leaves the phone, even one that was away', async ({ visit }) => {
  const [user, owner, blocker] = await people('member', 'owner', 'blocker');
  const club = await clubOf(owner, [user], true);
  await postAs(owner, { caption: 'Secret meet', clubId: club.id });
  await say(owner, club.id, 'Secret gate code');
  for (const author of [owner, blocker]) await follow(user, author);
  await postAs(blocker, { caption: 'Hidden post' });
  await say(blocker, (await blocker.api.chat.openDirect({ id: user.id })).id, 'Hidden words');
  const { page } = await visit('', { user });
  await button(page, 'Messages, 2 unread').click();
  await button(page, /^Alpine Drivers/).click();
  await expect(page.getByTestId('message')).toContainText('Secret gate code');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/threads');
  await page.goBack();
  await expect(button(page, 'Messages, 1 unread')).toBeVisible();
  await expect.poll(() => savedOn(page)).toContain('Hidden words');

  await blocker.api.people.setBlock({ id: user.id, isOn: true });
  await expect(page.getByTestId('post').filter({ visible: true })).toHaveText([/Secret meet/]);
  await expect(button(page, 'Messages')).toBeVisible();
  await expect.poll(() => savedOn(page)).not.toContain('Hidden');

  await page.goto(`/threads/${club.id}`);
  await expect.poll(() => savedOn(page)).toContain('Secret gate code');
  await page.goto('/healthz');
  await owner.api.clubs.manage({ id: club.id, userId: user.id, action: 'remove' });
  await page.goto('/me');
  await expect.poll(() => savedOn(page)).not.toContain('Secret');
  await tab(page, 'Feed').click();
  await expect(page.getByText('Your feed is empty')).toBeVisible();
});

test('fresh: offline, a listed post opens, its comments are not said to be none, and unsent items show', async ({
  visit,
}) => {
  const [user, friend] = await people('driver', 'friend');
  await follow(user, friend);
  await postAs(friend, { caption: 'At the pass' });
  await say(friend, (await friend.api.chat.openDirect({ id: user.id })).id, 'Coming?');
  const { page, context } = await visit('', { user });
  await expect(page.getByTestId('post')).toBeVisible();
  await tab(page, 'Profile').click();
  await tab(page, 'Posts').click();
  await expect(page.getByText('No posts yet')).toBeVisible();
  await tab(page, 'Feed').click();
  await button(page, /^Messages/).click();
  await button(page, new RegExp(`^@${friend.handle}`)).click();
  await expect(page.getByTestId('message')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('On my way');
  await button(page, 'Send').click();
  await expect(page.getByTestId('waiting-message')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('unsent-message')).toContainText(/On my way.*Queued/s);
  await expect(shown(page, 'This is what you last saw')).toBeVisible();

  await page.goBack();
  await page.getByRole('link', { name: 'At the pass' }).click();
  await expect(shown(page, 'That didn’t load')).toBeVisible();
  await expect(shown(page, 'At the pass')).toBeVisible();
  await expect(page.getByText('No comments yet')).toBeHidden();
  await page.goBack();

  await button(page, 'New post').click();
  await page.getByLabel('Caption').fill('From the tunnel');
  await button(page, 'Post').click();
  await expect(shown(page, 'Queued')).toBeVisible();
  await tab(page, 'Profile').click();
  await expect(page.getByText('No posts yet')).toBeHidden();
  await expect(page.getByTestId('waiting-post')).toHaveCount(2);
  await tab(page, 'Feed').click();

  await friend.api.people.setBlock({ id: user.id, isOn: true });
  await context.setOffline(false);
  await expect(page.getByText('A message was not sent')).toBeVisible();
  await button(page, 'Messages, 1 not sent').click();
  await expect(page.getByTestId('unsent-message')).toContainText(
    new RegExp(`@${friend.handle}.*On my way.*Failed`, 's'),
  );
});

test('fresh: a pushed message fetches nothing, and a long thread jumps to its first unread', async ({
  visit,
}) => {
  const [user, talker] = await people('reader', 'talker');
  const { id } = await clubOf(talker, [user]);
  await say(user, id, 'Read long ago');
  for (let number = 1; number <= 60; number++) await say(talker, id, `Line ${number}.`);
  const { page } = await visit('', { user });
  await button(page, 'Messages, 1 unread').click();
  await expect(button(page, /60 unread/)).toBeVisible();
  // Once this shows, the socket is open and the app has done its catching up.
  await say(talker, id, 'Line 61.');
  await expect(button(page, /61 unread/)).toBeVisible();
  const fetched = [];
  page.on('request', (request) => request.url().includes('/api/') && fetched.push(request.url()));
  for (const number of [62, 63, 64]) {
    await say(talker, id, `Line ${number}.`);
    await expect(
      button(page, new RegExp(`${number} unread, @${talker.handle}: Line ${number}`)),
    ).toBeVisible();
  }
  expect(fetched).toEqual([]);

  await button(page, /^Alpine Drivers/).click();
  await button(page, /first unread/).click();
  await expect(page.getByText('Line 1.')).toBeInViewport();
  await expect(page.getByText('New messages')).toBeInViewport();
  await button(page, 'Back').click();
  await expect(button(page, /^Alpine Drivers, @/)).toBeVisible();
});

test('fresh: a comment beyond the first page is scrolled to, and one unsent outlasts an upgrade and a block', async ({
  visit,
}) => {
  const [user, troll] = await people('writer', 'troll');
  const { id } = await postAs(user);
  const comment = (author, body) => author.api.posts.comment({ id, commentId: randomUUID(), body });
  await comment(troll, 'Rude');
  await Promise.all(Array.from({ length: 120 }, (_, index) => comment(user, `Comment ${index}`)));
  const { page } = await visit('', { user, path: `/posts/${id}` });
  const box = page.getByLabel('Comment', { exact: true });
  await box.fill('The last word');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('The last word'));
  // As an earlier release might have left it: under its own label, with a post of another shape.
  await page.goto('/healthz');
  await page.evaluate(() => {
    localStorage.queries = localStorage.queries
      .replace('"buster":"', '$&0.1.0:')
      .replaceAll('"media":', '"photos":');
  });
  await page.goto(`/posts/${id}`);
  await button(page, new RegExp(`^@${troll.handle}`)).click();
  await button(page, `More: @${troll.handle}`).click();
  await button(page, `Block @${troll.handle}`).click();
  await button(page, 'Block').click();
  await expect(page).toHaveURL(`/posts/${id}`);
  await expect(page.getByText('Rude')).toBeHidden();
  await expect(box).toHaveValue('The last word');

  await box.fill('The very last word');
  await button(page, 'Send').click();
  await expect(box).toHaveValue('');
  await expect(page.getByText('The very last word')).toBeInViewport();
});
