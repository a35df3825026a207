import { ISLAND_PLACES } from '@convoy/sim';
import { planOf } from '../apps/server/test/plans';
import { button, expect, test } from './support/fixtures';

test('offline map: where the tiles’ terms say so, it waits for a tap and keeps within their size', async ({
  visit,
}) => {
  const { harbour, summit } = ISLAND_PLACES;
  const visitor = await visit('lead', { at: harbour, path: '/terms' });
  const { page, api } = visitor;
  const downloadLimit = { tiles: 16, bytes: 50e6 };
  const coverage = { ...(await api.geo.coverage()), downloadLimit };
  await page.route('**/maps/coverage*', (route) => route.fulfill({ json: coverage }));
  const keptCount = () => page.evaluate(async () => (await (await caches.open('route-map')).keys()).length);
  const plan = await planOf(visitor, harbour, [], summit);
  const destination = { destName: summit.name, destLat: summit.lat, destLon: summit.lon };
  const { id } = await api.convoys.create({ name: 'Pass run', ...destination, plan });
  await page.goto(`/convoys/${id}`);
  await expect(page.getByText('The map is not on this phone yet.')).toBeVisible();
  expect(await keptCount()).toBe(0);
  await button(page, 'Offline map: Download').click();
  await expect(button(page, 'Offline map: Next part')).toBeVisible();
  expect(await keptCount()).toBe(16);
  Object.assign(downloadLimit, { tiles: 3000, bytes: 1 });
  await button(page, 'Offline map: Next part').click();
  await expect.poll(keptCount).toBe(24);
  await expect(button(page, 'Offline map: Next part')).toBeVisible();
  downloadLimit.bytes = 50e6;
  await button(page, 'Offline map: Next part').click();
  await expect(page.getByText('Ready offline', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('Ready offline', { exact: true })).toBeVisible();
});

test('home area: a town can be picked in a country that has postal codes', async ({ visit }) => {
  const { page, api } = await visit('mover', { path: '/settings/profile', locale: 'en-US' });
  await button(page, 'Pick a town instead').click();
  await page.getByRole('textbox', { name: 'Town', exact: true }).fill('Asheville');
  await button(page, /^Asheville/)
    .first()
    .click();
  await button(page, 'Save').click();
  await expect.poll(() => api.account.get()).toMatchObject({ homeCountry: 'US', homePlace: 'Asheville' });
});
