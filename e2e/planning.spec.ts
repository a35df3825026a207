import { ISLAND_PLACES } from '@convoy/sim';
import { button, expect, test } from './support/fixtures';
import { drawn } from './support/map';
import { chooseFiles, shown } from './support/scenes';

const { harbour, eastTown } = ISLAND_PLACES;

test('navigation: the planner finds a loop from a meeting point, and routes for bends and for a date', async ({
  visit,
}) => {
  const { page } = await visit('planner', { at: harbour, path: '/convoys/new' });
  const nextRequest = async (action) => {
    const [request] = await Promise.all([page.waitForRequest(/\/routes$/), action.click()]);
    return request.postDataJSON();
  };
  await button(page, /Plan the route/).click();
  await button(page, 'A loop from here').click();
  await page.getByRole('radio', { name: '30 min' }).click();
  await expect(button(page, /^Pinion Fuel/)).toBeVisible();
  await button(page, /^Pinion Fuel/).click();
  await expect(button(page, 'Choose this loop')).toBeVisible();
  await page.waitForTimeout(2500);
  await button(page, 'Choose this loop').click();
  await expect(shown(page, /^[\d.]+ km · (2[5-9]|3[0-5]) min$/)).toBeVisible();
  await button(page, 'Remove line').click();
  await expect(button(page, 'Use this route')).toBeHidden();

  const points = [harbour, eastTown].map(
    ({ name, lat, lon }) => `<rtept lat="${lat}" lon="${lon}"><name>${name}</name></rtept>`,
  );
  const buffer = Buffer.from(`<gpx><rte><name>Across</name>${points.join('')}</rte></gpx>`);
  await chooseFiles(page, 'Import a file', { name: 'across.gpx', mimeType: 'application/gpx+xml', buffer });
  await button(page, 'Replace').click();
  await expect(button(page, `Remove ${eastTown.name}`)).toBeVisible();
  await expect(shown(page, /km of toll road/)).toBeVisible();
  await expect.poll(async () => (await drawn(page, 'warning-casing')).length).toBeGreaterThan(0);
  await page.getByRole('radio', { name: 'Twisty' }).scrollIntoViewIfNeeded();

  await button(page, /^Setting off now/).click();
  await page.waitForTimeout(700);
  const { departAt } = await nextRequest(button(page, 'Plan for this date'));
  expect(Date.parse(departAt)).toBeGreaterThan(Date.now());
  expect(await nextRequest(page.getByRole('radio', { name: 'Twisty' }))).toMatchObject({
    style: 'twisty',
    departAt,
  });
  await expect(shown(page, /m of bends$/)).toBeVisible();
  await page.waitForTimeout(1500);
  await button(page, 'Use this route').click();
  await button(page, /^Across/).click();
  await expect(page.getByRole('radio', { name: 'Twisty' })).toBeChecked();
  await expect(button(page, /^Setting off: /)).toBeVisible();
});
