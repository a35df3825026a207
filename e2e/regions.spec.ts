import { mkdir } from 'node:fs/promises';
import { RouteLine } from '@convoy/core';
import { islandPoint } from '@convoy/sim';
import { addRegion } from '../apps/server/src/geo/regions/add-region';
import { BORDER_LON, borderExtract, borderland } from '../apps/server/test/osm-maps';
import { planOf } from '../apps/server/test/plans';
import { button, expect, test } from './support/fixtures';
import { drawn, markerOf } from './support/map';
import { driveAlong, rewind, rowOf } from './support/scenes';

test('regions: a convoy drives across the border between two regions', async ({ visit }, { outputDir }) => {
  await mkdir(outputDir, { recursive: true });
  // Other tests share the server, so these are fictional too, and come after Test Island by name.
  for (const side of ['west', 'east']) {
    const file = await borderExtract(outputDir, side, borderland(side === 'east'));
    await addRegion(process.env.E2E_DATA_DIR, file, { name: `Twin ${side}`, isFictional: true });
  }
  const [start, finish] = [98.5, 98.53].map((lon, index) => ({
    name: `Lay-by ${index + 1}`,
    lat: 16.69,
    lon,
  }));
  const cars = await Promise.all(
    ['lead', 'tail'].map((name) => visit(name, { at: start, path: '/healthz' })),
  );
  const [leader, member] = cars;
  const plan = await planOf(leader, start, [], finish);
  expect(plan.route.kind).toBe('road');
  const destination = { destName: finish.name, destLat: finish.lat, destLon: finish.lon };
  const { id, code } = await leader.api.convoys.create({ name: 'Over the border', ...destination, plan });
  await member.api.convoys.join({ code, consent: true });
  await leader.api.convoys.start({ id });
  await Promise.all(cars.map((car) => rewind(car, `/convoys/${id}`)));
  for (const { page } of cars) await expect(page.getByTestId('turn-card')).toContainText(/\d (km|m)/);

  const line = new RouteLine(plan.route);
  const borderM = (line.lengthM * (BORDER_LON - start.lon)) / (finish.lon - start.lon);
  await Promise.all(cars.map((car) => driveAlong(car, line, 0, borderM)));
  await expect.poll(async () => (await drawn(leader.page, 'main-roads')).length).toBeGreaterThan(0);
  await Promise.all(cars.map((car) => driveAlong(car, line, borderM, line.lengthM)));
  for (const { page } of cars) await expect(page.getByTestId('turn-card')).toContainText('Arrived');
  await expect(rowOf(leader, member)).toContainText('Arrived');
  await expect.poll(async () => (await markerOf(leader, member))?.lon).toBeGreaterThan(BORDER_LON);
});

test('search: distances are from the phone itself, and pasted directions become a plan with stops on the way', async ({
  visit,
}) => {
  const { page } = await visit('lead', { at: islandPoint(-4400, 25), path: '/convoys/new' });
  const searches = [];
  page.on('request', (request) => request.url().includes('/places?') && searches.push(request.url()));
  await button(page, /Plan the route/).click();
  const field = page.getByLabel('Add the meeting point', { exact: true });
  await field.fill('Tankstelle');
  await expect(button(page, /^Pinion Fuel/)).toContainText('· 0.0 km');
  expect(searches.at(-1)).toContain('lat=44&lon=-25.06');

  await field.fill('https://www.google.com/maps/dir/Port+Pinion/Camshaft+Pass/Gasket+Bay/@44.02,-25.01,12z');
  await expect(button(page, /^Gasket Bay/)).toBeVisible();
  await button(page, /^Use all 3 places/).click();
  await expect(button(page, 'Remove Camshaft Pass')).toBeVisible();
  await button(page, 'More').click();
  await button(page, 'Food').click();
  await button(page, /^The Big End/).click();
  await expect(button(page, 'Remove The Big End')).toBeVisible();
});
