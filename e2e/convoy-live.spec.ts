import { randomUUID } from 'node:crypto';
import { RouteLine } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { signUp } from '../apps/server/test/accounts';
import { planOf } from '../apps/server/test/plans';
import { button, expect, serverUrl, test } from './support/fixtures';
import { drawn } from './support/map';
import { shown, tab } from './support/scenes';

const SMALL_PHONE = { width: 375, height: 667 };
const LEADER_M = 4000;
/** The longest name that the map writes, with its distance from the car. */
const NAME_WIDTH = 140;

/** Thirty cars, of which only the leader has the app open. */
async function bigRun(visit) {
  const { harbour, eastTown, summit } = ISLAND_PLACES;
  const [user, ...others] = await Promise.all(Array.from({ length: 30 }, () => signUp(serverUrl(), 'car')));
  const plan = await planOf(user, harbour, [summit], eastTown);
  const line = new RouteLine(plan.route);
  const { name: destName, lat: destLat, lon: destLon } = eastTown;
  const { id, code } = await user.api.convoys.create({ name: 'Big run', destName, destLat, destLon, plan });
  for (const { api } of others) await api.convoys.join({ code, consent: true });
  await user.api.convoys.nameSweep({ id, userId: others.at(-1).id });
  await user.api.convoys.start({ id });
  const { page, moveTo } = await visit('', {
    user,
    at: line.at(LEADER_M),
    path: `/convoys/${id}`,
    viewport: SMALL_PHONE,
  });
  await expect(page.getByTestId('turn-card')).toContainText(/\d/);
  const place = ({ api }, behindM, more?) =>
    api.convoys.sendPosition({
      id,
      ...line.at(LEADER_M - behindM),
      ts: Date.now(),
      speedMps: 2,
      remainingM: line.lengthM - LEADER_M + behindM,
      etaS: line.secondsLeftAt(LEADER_M - behindM),
      ...more,
    });
  const inLine = (cars) =>
    Promise.all([moveTo(line.at(LEADER_M)), ...cars.map((car, index) => place(car, 40 * (index + 1)))]);
  return { id, code, user, others, page, place, inLine };
}

test('convoy live: the leader of 30 cars on a small phone sees the exceptions, every notice in turn, the tabs, and who leads next', async ({
  visit,
}) => {
  test.slow();
  const { id, code, user, others, page, place, inLine } = await bigRun(visit);
  const [silent, lagging, stopped, ...healthy] = others;
  const outlook = page.getByTestId('outlook');
  await inLine(others);
  await expect(outlook).toHaveText(/All is well.*Sweep 1\.2 km back/);

  const withTrouble = () =>
    Promise.all([inLine(healthy), place(stopped, 1700, { speedMps: 0 }), place(lagging, 2300)]);
  await test.step('the exceptions are named', async () => {
    // A car takes 15 s to count as stopped, and 18 s to count as silent.
    await expect(async () => {
      await withTrouble();
      await expect(outlook).toContainText(
        new RegExp(
          `${stopped.handle}Stopped \\+1.7 km${silent.handle}Silent \\d+ s${lagging.handle}Lagging \\+2.3 km`,
        ),
        { timeout: 3000 },
      );
    }).toPass({ timeout: 60_000 });
    await expect(outlook).toBeInViewport({ ratio: 1 });
  });

  await test.step('the overview frames the cars and cuts no name', async () => {
    await button(page, 'Overview').click();
    await expect.poll(async () => (await drawn(page, 'car-bodies')).length).toBeGreaterThanOrEqual(30);
    const [cars, map] = [await drawn(page, 'car-bodies'), await page.getByTestId('open-map').boundingBox()];
    const spanOf = (axis) =>
      Math.max(...cars.map((car) => car[axis])) - Math.min(...cars.map((car) => car[axis]));
    expect(Math.max(spanOf('x') / map.width, spanOf('y') / map.height)).toBeGreaterThan(0.5);
    const buttons = await button(page, 'Recentre').boundingBox();
    expect(cars.filter(({ x, y }) => x > buttons.x || y < map.y || y > map.y + map.height)).toEqual([]);
    const names = await drawn(page, 'car-names');
    expect(names.map(({ icon }) => icon)).toEqual(expect.arrayContaining(['lagging', 'stopped']));
    for (const { x, nameSide } of names)
      expect(nameSide === 'left' ? x : buttons.x - x).toBeGreaterThan(NAME_WIDTH);
  });

  const breakdown = shown(page, `Broken down · @${stopped.handle}`);
  await test.step('notices wait their turn, and leave half the map clear', async () => {
    const late = await signUp(serverUrl(), 'late');
    await withTrouble();
    await stopped.api.convoys.sendAlert({ id, alertId: randomUUID(), kind: 'breakdown' });
    await lagging.api.convoys.sendAlert({ id, alertId: randomUUID(), kind: 'pull-over' });
    await late.api.convoys.join({ code, consent: true });
    await user.api.convoys.sendAlert({ id, alertId: randomUUID(), kind: 'regroup' });
    await expect(button(page, '2 more notices')).toBeVisible();
    await expect(breakdown).toBeVisible();
    const heightOf = async (testId) => (await page.getByTestId(testId).boundingBox()).height;
    expect(await heightOf('notices')).toBeLessThanOrEqual((await heightOf('open-map')) / 2);
    await breakdown.click();
    await shown(page, `Pull over · @${lagging.handle}`).click();
    await button(page, /more notice/).click();
    await button(page.getByRole('dialog'), 'Let in').click();
    await button(page, 'Close').click();
  });

  await test.step('they follow to the tabs and over a sheet, and a bar leads back', async () => {
    await button(page, 'Hide the map').click();
    await tab(page, 'Feed').click();
    await silent.api.convoys.sendAlert({ id, alertId: randomUUID(), kind: 'pull-over' });
    await expect(shown(page, `Pull over · @${silent.handle}`)).toBeVisible();
    await button(page, 'Back to the convoy').click();
    await button(page, 'Chat').click();
    await expect(page.getByRole('dialog').getByRole('alert').first()).toContainText(
      `Pull over · @${silent.handle}`,
    );
    await button(page, 'Close').click();
  });

  await test.step('Leave asks first, and who leads', async () => {
    const leaderId = async () => (await silent.api.convoys.get({ id })).leaderId;
    await button(page, 'Leave').click();
    await button(page, 'Stay').click();
    expect(await leaderId()).toBe(user.id);
    await button(page, 'Leave').click();
    await button(page, /Not connected/).click();
    await button(page, new RegExp(`@${healthy[9].handle}`)).click();
    await button(page, 'Leave convoy').click();
    await expect.poll(leaderId).toBe(healthy[9].id);
  });
});
