import { HOUR_MS, RouteLine } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { signUp } from '../apps/server/test/accounts';
import { join, NEW_CONVOY } from '../apps/server/test/convoys';
import { fixesOf, uploadDrive } from '../apps/server/test/drives';
import { planOf } from '../apps/server/test/plans';
import { button, expect, serverUrl, test } from './support/fixtures';
import { drawn } from './support/map';
import { choosePlace, shown } from './support/scenes';

const { harbour, summit, eastTown, lighthouse } = ISLAND_PLACES;

const roadCount = (page) => async () => (await drawn(page, 'roads', 'main-roads')).length;
const readyOffline = (page) => page.getByText('Ready offline', { exact: true });

test('no signal: a member sets off from one of two lobbies, and is shared once Start comes through', async ({
  visit,
}) => {
  const leader = await signUp(serverUrl(), 'lead');
  const member = await visit('tail', { at: harbour, path: '/terms', serviceWorkers: 'allow' });
  const { page, context } = member;
  const lobbies = [];
  for (const [from, to] of [
    [harbour, summit],
    [eastTown, lighthouse],
  ]) {
    const plan = await planOf(leader, from, [], to);
    const destination = { destName: to.name, destLat: to.lat, destLon: to.lon };
    const { id, code } = await leader.api.convoys.create({ name: `To ${to.name}`, ...destination, plan });
    await join(member, code);
    await page.goto(`/convoys/${id}`);
    await expect(readyOffline(page)).toBeVisible();
    lobbies.push({ id, line: new RouteLine(plan.route) });
  }
  const [{ id, line }] = lobbies;
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.goto(`/convoys/${id}`);
  await expect(readyOffline(page)).toBeVisible();
  await button(page, 'I’m ready').click();
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  await button(page, 'Set off').click();
  await member.moveTo(line.at(40));
  await expect(page.getByTestId('turn-card')).toContainText(/\d+ (km|m)/);
  await expect(page.getByText('Nobody sees you yet.')).toBeVisible();
  await expect.poll(roadCount(page)).toBeGreaterThan(0);

  await leader.api.convoys.start({ id });
  await context.setOffline(false);
  await expect.poll(async () => (await leader.api.convoys.positions({ id })).items).toHaveLength(1);
  await context.setOffline(true);
  await button(page, 'Pause').click();
  await expect(page.getByText('Paused. This phone has stopped sending.')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Paused. Nobody sees you.')).toBeVisible();
});

test('no signal: a solo drive’s map comes when the signal does, and a solo route is kept beforehand', async ({
  visit,
}) => {
  const { page, context } = await visit('solo', {
    at: harbour,
    path: '/drives/record',
    serviceWorkers: 'allow',
  });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await button(page, 'Start recording').click();
  // The drive's own line has somewhere to be drawn.
  await expect
    .poll(() => page.getByTestId('map').evaluate(({ map }) => !!map?.getSource('route')))
    .toBe(true);
  expect(await roadCount(page)()).toBe(0);
  await context.setOffline(false);
  await expect.poll(roadCount(page)).toBeGreaterThan(0);

  const planner = await visit('solo', { at: harbour, path: '/drives/record', serviceWorkers: 'allow' });
  await choosePlace(planner.page, 'Destination', 'camshaft', summit.name);
  await expect(readyOffline(planner.page)).toBeVisible();
  await planner.page.waitForFunction(() => navigator.serviceWorker.controller);
  await planner.context.setOffline(true);
  await button(planner.page, 'Start recording').click();
  await expect(planner.page.getByTestId('turn-card')).toContainText(/\d+ (km|m)/);
  await expect.poll(roadCount(planner.page)).toBeGreaterThan(0);
});

test('convoy: a member who is removed is offered a Summary of both parts that they drove', async ({
  visit,
}) => {
  const [leader, user] = await Promise.all(['lead', 'tail'].map((name) => signUp(serverUrl(), name)));
  const { id, code } = await leader.api.convoys.create(NEW_CONVOY);
  await join(user, code);
  await leader.api.convoys.start({ id, ageMs: HOUR_MS / 2 });
  await uploadDrive(user, fixesOf(2000, { from: harbour, startTs: Date.now() - HOUR_MS / 2 }), id);
  await uploadDrive(user, fixesOf(3000, { from: summit, startTs: Date.now() - HOUR_MS / 6 }), id);
  const { page } = await visit('', { user, at: harbour });
  await expect(page.getByText(`Seen by @${leader.handle}`)).toBeVisible();
  await leader.api.convoys.remove({ id, userId: user.id });
  await expect(page.getByText('You were removed from the convoy.')).toBeVisible();
  await button(page, 'Summary').click();
  for (const text of ['You drove 5.0 km, in 2 parts.', '+20 XP', '+30 XP'])
    await expect(shown(page, text)).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Summary')).toBeHidden();
});
