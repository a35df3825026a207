import { MINUTE_MS } from '@convoy/core';
import { spawnServer } from '../apps/server/test/server-process';
import { button, expect, test } from './support/fixtures';
import { tab } from './support/scenes';

test('demo: it opens on eight simulated cars under way, one falling behind, with the visitor’s car driven for them', async ({
  page,
}) => {
  const demo = await spawnServer(['demo'], {});
  try {
    await page.goto(demo.url);
    await expect(page.getByText('Simulated drivers', { exact: true })).toBeVisible();
    await expect(page.getByText('Test Island is fictional')).toBeVisible();
    await expect(page.getByTestId(/^member-sim_/)).toHaveCount(8);
    await expect(page.getByTestId('member-sim_mini')).toContainText('Lagging');
    const turn = await page.getByTestId('turn-card').innerText();
    await expect(page.getByTestId('turn-card')).not.toHaveText(turn, { useInnerText: true });
    // The red light and the regrouping take minutes of real time.
    if (process.env.LONG_TESTS) {
      test.setTimeout(8 * MINUTE_MS);
      await expect(page.getByText(/Split behind @sim_m3: 2 cars/)).toBeVisible({ timeout: 3 * MINUTE_MS });
      await expect(page.getByText('5 of 8 here')).toBeVisible({ timeout: 2 * MINUTE_MS });
      await expect(page.getByText('The split has closed')).toBeVisible({ timeout: 4 * MINUTE_MS });
    }
    await button(page, 'Hide the map').click();
    await tab(page, 'Feed').click();
    await expect(page.getByTestId('post').first()).toContainText('Simulated');

    await tab(page, 'Profile').click();
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await page.getByRole('link', { name: 'Back to the demo' }).click();
    await expect(page.getByText(/^Seen by @sim_/)).toBeVisible();
    await expect(page.getByTestId('turn-card')).toBeVisible();
  } finally {
    await demo.stop();
  }
});

test('demo: none of it exists on an ordinary server', async ({ request, visit }) => {
  expect((await request.get('/demo/visitor.js')).status()).toBe(404);
  expect((await (await visit('real')).api.people.search({ q: 'sim_' })).items).toEqual([]);
});
