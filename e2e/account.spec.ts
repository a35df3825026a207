import { signUp, TEST_PASSWORD } from '../apps/server/test/accounts';
import { button, expect, mailedCodes, serverUrl, test } from './support/fixtures';
import { convoyCommand } from './support/operator';

const unique = (name) => `${name}_${Date.now().toString(36)}`;
const driveTab = (page) => page.getByRole('tab', { name: 'Drive' });

test('account: sign up, pick a handle and a home area, and stay signed in', async ({ page }) => {
  const handle = unique('ann');
  const taken = await signUp(serverUrl(), 'Turbo');
  await page.goto('/');
  await page.getByLabel('Email').first().fill(` ${handle}@Example.com `);
  await page.getByLabel('Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByText('Use at least 8 characters')).toBeVisible();
  await page.getByLabel('Password').fill('long enough');
  await button(page, 'Create account').click();

  await button(page, /United Kingdom/).click();
  await page.getByLabel('Search countries').fill('united st');
  await button(page, 'United States').click();
  await page.getByLabel('Handle').fill(handle);
  await page.getByLabel('Postal code').fill('00000');
  await button(page, 'Finish').click();
  await expect(page.getByText('That postal code was not found in United States')).toBeVisible();
  await page.getByLabel('Handle').fill(taken.handle.toLowerCase());
  await page.getByLabel('Postal code').fill('02210');
  await expect(page.getByText('Boston, Massachusetts')).toBeVisible();
  await button(page, 'Finish').click();
  await expect(page.getByText('That handle is taken')).toBeVisible();
  await page.getByLabel('Handle').fill(handle);
  await button(page, 'Finish').click();

  await expect(driveTab(page)).toBeVisible();
  await page.reload();
  await expect(driveTab(page)).toBeVisible();
});

test('account: a forgotten password is reset by code, and the link that was opened survives it', async ({
  page,
}) => {
  const { email } = await signUp(serverUrl());
  await expect.poll(() => mailedCodes(email)).toHaveLength(1);
  await page.goto('/me');
  await page.getByRole('tab', { name: 'I have an account' }).click();
  await page.getByLabel('Email').first().fill(email);
  await button(page, 'Forgot password').click();
  await button(page, 'Send code').click();
  await expect.poll(() => mailedCodes(email)).toHaveLength(2);
  await page.getByLabel('6-digit code').fill(mailedCodes(email)[1]);
  await page.getByLabel('New password').fill('a new password');
  await button(page, 'Set password').click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toHaveAttribute('aria-selected', 'true');
});

test('account: an unreachable server shows an error with Retry', async ({ page, context }) => {
  await page.goto('/');
  await page
    .getByLabel('Email')
    .first()
    .fill(`${unique('retry')}@example.com`);
  await page.getByLabel('Password').fill('long enough');
  await context.setOffline(true);
  await button(page, 'Create account').click();
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Retry').click();
  await expect(page.getByLabel('Handle')).toBeVisible();
});

test('account: Chromium offers to install the web app', async ({ playwright, launchOptions }) => {
  // Only the whole browser can install an app, and not from a private window.
  const context = await playwright.chromium.launchPersistentContext('', {
    ...launchOptions,
    executablePath: process.env.CHROMIUM_PATH,
  });
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  const errors = async () => (await devtools.send('Page.getInstallabilityErrors')).installabilityErrors;
  await page.goto(`${serverUrl()}/healthz`);
  expect(await errors()).not.toEqual([]);
  await page.goto(serverUrl());
  await expect.poll(errors).toEqual([]);
  await context.close();
});

test('account: a reported driver is suspended by a moderator, and can still delete the account', async ({
  page,
  visit,
}) => {
  const troll = await signUp(serverUrl(), 'troll');
  const moderator = await visit('moderator', { path: `/report?kind=user&targetId=${troll.id}` });
  await moderator.page.getByLabel('Details').fill(`Sent by ${troll.handle}`);
  await moderator.page.getByRole('radio', { name: 'Spam' }).click();
  await button(moderator.page, 'Send report').click();
  await expect(moderator.page.getByText('Reported.')).toBeVisible();
  await convoyCommand('moderator', 'add', moderator.handle);
  await moderator.page.goto('/settings/reports');
  const report = moderator.page.getByTestId('report').filter({ hasText: `Spam: Sent by ${troll.handle}` });
  await button(report, 'Suspend').click();
  await button(moderator.page, 'Confirm').click();
  await expect(report).toBeHidden();

  await page.goto('/');
  await page.getByRole('tab', { name: 'I have an account' }).click();
  await page.getByLabel('Email').first().fill(troll.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await button(page, 'Sign in').click();
  await button(page, 'Delete this account').click();
  await button(page, 'Send code').click();
  await expect.poll(() => mailedCodes(troll.email)).toHaveLength(2);
  await page.getByLabel('6-digit code').fill(mailedCodes(troll.email)[1]);
  await button(page, 'Delete for good').click();
  await expect(page.getByText('The account is deleted')).toBeVisible();
});
