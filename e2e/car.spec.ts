import { ISLAND_PLACES } from '@convoy/sim';
import { button, expect, test } from './support/fixtures';
import { drawn } from './support/map';

test('car: alone, the map shows where you are, and Coffee guides you to the nearest café', async ({
  visit,
}) => {
  const { page } = await visit('solo', {
    at: ISLAND_PLACES.harbour,
    path: '/car',
    viewport: { width: 844, height: 390 },
  });
  await expect.poll(async () => (await drawn(page, 'roads', 'main-roads')).length).toBeGreaterThan(0);
  // A parked car gives no new position, so a start that asked for one would wait.
  await page.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => {}));
  await button(page, 'Search').click();
  await button(page, 'Coffee').click();
  await button(page, /^The Idle Cup 0\.\d km away/).click();
  await expect(page.getByTestId('turn-card')).toContainText(/\d+ m/);
  await button(page, 'Stop').click();
  await button(page, 'Keep driving').click();
  await button(page, 'Stop').click();
  await button(page, 'Stop drive').click();
  await expect(page.getByText('Too short to keep')).toBeVisible();
  await expect(page.getByText(/reaches 200 m\. This one was 1?\d?\d m\./)).toBeVisible();
});
