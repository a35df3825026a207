import { readFileSync } from 'node:fs';
import { decodePolyline, drawnRoute, RouteLine, toGpx, travel } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { formatDistance } from '@convoy/words';
import { planOf } from '../apps/server/test/plans';
import { button, expect, test } from './support/fixtures';
import { drawn } from './support/map';
import { chooseFiles, choosePlace, doubleTap, driveAlong, rewind, rowOf, shown } from './support/scenes';

const { harbour, summit, northTown, southTown, eastTown } = ISLAND_PLACES;

test('acceptance 8: a solo drive of 5.2 km earns 52 XP', async ({ visit }) => {
  const line = new RouteLine(drawnRoute([southTown, travel(southTown, 10, 5200)]));
  const visitor = await visit('solo', { at: southTown, path: null });
  const { page } = visitor;
  await rewind(visitor, '/drives/record');
  await button(page, 'Start recording').click();
  await expect(button(page, 'Stop')).toBeVisible();
  await page.waitForTimeout(500);
  await driveAlong(visitor, line, 0, 2600);
  await page.reload();
  await expect(page.getByText('2.6 km')).toBeVisible();
  await driveAlong(visitor, line, 2600, 5200);
  await expect(page.getByText('5.2 km')).toBeVisible();
  await doubleTap(page, button(page, 'Stop'));
  await doubleTap(page, button(page, 'Stop drive'));
  await expect(page.getByText('52 / 100 XP')).toBeVisible();
  for (const text of ['5.2 km', '+52 XP']) await expect(shown(page, text)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'XP towards the next level' })).toHaveAttribute(
    'aria-valuenow',
    '52',
  );
  await expect.poll(async () => (await drawn(page, 'trace-line')).length).toBeGreaterThan(0);

  await button(page, 'More: This drive').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export GPX').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('<trkpt');
  await button(page, 'Post this drive').click();
  await expect(page.getByRole('img', { name: 'The line of the drive' })).toBeVisible();
  await button(page, 'Post').click();
  await expect(page.getByTestId('post')).toContainText(/[23]\.\d km/);
  await page.goto('/leaderboards');
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByTestId('own-rank')).toContainText('5.2 km');
});

test('navigation: a planned loop with two stops is driven, offline for its middle third', async ({
  visit,
}) => {
  test.slow();
  const visitor = await visit('lead', { at: harbour, path: '/terms', serviceWorkers: 'allow' });
  const { page, context } = visitor;
  await rewind(visitor, '/convoys/new');
  await page.getByLabel('Convoy name').fill('Island loop');
  await button(page, /Plan the route/).click();
  await choosePlace(page, 'Add the meeting point', 'port pin', harbour.name);
  await choosePlace(page, 'Add a place', 'north tap', northTown.name);
  await choosePlace(page, 'Add a place', 'camshaft', summit.name);
  await button(page, `Move ${summit.name} earlier`).click();
  await page.getByRole('switch', { name: 'Make it a loop' }).click();
  await button(page, 'Save').click();
  await expect(page.getByLabel('Route name')).toHaveValue(`Loop from ${harbour.name} by ${summit.name}`);
  await button(page, 'Save route').click();
  await button(page, 'Use this route').click();
  await expect(page.getByText(/km · .* · 2 stops/)).toBeVisible();
  await button(page, 'Create convoy').click();
  await expect(page.getByText('Ready offline', { exact: true })).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await button(page, 'Start').click();

  const [{ id }] = (await visitor.api.convoys.mine({})).items;
  const line = new RouteLine((await visitor.api.convoys.plan({ id })).plan.route);
  const thirdM = line.lengthM / 3;
  const progress = rowOf(visitor, visitor).getByRole('progressbar');
  await expect(page.getByTestId('turn-card')).toContainText(/\d+ (km|m)/);
  await expect(progress).toHaveAttribute('aria-valuenow', '0');
  await driveAlong(visitor, line, 0, thirdM, { stepM: 60 });
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByTestId('turn-card')).toContainText(/\d+ (km|m)/);
  await driveAlong(visitor, line, thirdM, 2 * thirdM, { stepM: 60 });
  await expect(progress).toHaveAttribute('aria-valuenow', '67');
  await expect(page.getByTestId('turn-card')).not.toContainText('unavailable');
  await expect.poll(async () => (await drawn(page, 'roads', 'main-roads')).length).toBeGreaterThan(0);
  await context.setOffline(false);
  await driveAlong(visitor, line, 2 * thirdM, line.lengthM, { stepM: 60 });
  await expect(page.getByTestId('turn-card')).toContainText('Arrived');
  await button(page, 'End').click();
  await button(page, 'End convoy').click();
  await expect(button(page, 'Post this drive')).toBeVisible();
  const [drive] = (await visitor.api.drives.list({})).items;
  expect(drive.distanceM / line.lengthM).toBeCloseTo(1, 1);
  expect((await visitor.api.savedRoutes.list({})).items).toHaveLength(1);
});

test('navigation: the planner takes a file’s line or places, a pin and a saved route', async ({ visit }) => {
  const visitor = await visit('lead', { path: '/convoys/new' });
  const { page } = visitor;
  const plan = await planOf(visitor, southTown, [], eastTown);
  const { route } = plan;
  const gpx = toGpx('Coast', decodePolyline(route.polyline)).replace(
    '</gpx>',
    '<rte><name>Other</name><rtept lat="46" lon="8"/><rtept lat="47" lon="8"/></rte></gpx>',
  );
  const file = (text) => ({
    name: 'RUN.GPX',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
  await button(page, /Plan the route/).click();
  await chooseFiles(page, 'Import a file', file('<gpx/>'));
  await expect(page.getByText('That file holds no route, track or place.').first()).toBeVisible();
  await chooseFiles(page, 'Import a file', file(gpx));
  await button(page, /^Coast/).click();
  await expect(
    page.getByText(new RegExp(`^${formatDistance(route.distanceM, 'km').slice(0, 2)}.* min$`)).last(),
  ).toBeVisible();
  await expect(page.getByText(/no road data/i)).toBeHidden();
  await button(page, 'Remove line').click();
  await page.getByTestId('map').click({ delay: 900 });
  await expect(button(page, /^Remove (Near \w+|Flywheel Expressway|Coast Road)/)).toBeVisible();

  await chooseFiles(page, 'Import a file', file(toGpx('Sights', [], [northTown, summit])));
  await button(page, /^Use its 2 places as stops/).click();
  await button(page, 'Replace').click();
  await expect(button(page, `Remove ${summit.name}`)).toBeVisible();
  await visitor.api.savedRoutes.save({ name: 'South coast', plan });
  await button(page, 'Saved routes').click();
  await button(page, /^South coast/).click();
  await expect(button(page, `Remove ${southTown.name}`)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep the route').click();
  await expect(button(page, /^South coast/)).toContainText(`To ${eastTown.name}`);
});
