import { distanceM, RouteLine } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { signUp } from '../apps/server/test/accounts';
import { NEW_CONVOY } from '../apps/server/test/convoys';
import { planOf } from '../apps/server/test/plans';
import { button, expect, serverUrl, test } from './support/fixtures';
import { drawn, markerOf } from './support/map';
import { choosePlace, rowOf, underWay } from './support/scenes';

test('acceptance 3: joining by code puts a driver in the leader’s lobby', async ({ visit }) => {
  const leader = await visit('lead', { path: '/drive' });
  await button(leader.page, 'Start a convoy').click();
  await leader.page.getByLabel('Convoy name').fill('Sunday run');
  await choosePlace(leader.page, 'Destination', 'gasket b', 'Gasket Bay');
  await button(leader.page, 'Create convoy').click();
  const code = await leader.page.getByText(/^[A-Z\d]{6}$/).innerText();

  const member = await visit('tail', { path: '/drive' });
  await button(member.page, 'Join with a code').click();
  await member.page.getByLabel('Convoy code').fill(`${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
  await button(member.page, 'Find convoy').click();
  await button(member.page, 'Agree and join').click();
  await expect(leader.page.getByText(`@${member.handle}`).last()).toBeVisible({ timeout: 5000 });
  await button(leader.page, 'Start').click();
  await expect(button(member.page, 'Alert')).toBeVisible();
});

test('convoy: after Start the leader turns a stranger away, and an invitation outlives the change of code', async ({
  visit,
}) => {
  const [user, stranger, guest] = await Promise.all(
    ['lead', 'who', 'guest'].map((name) => signUp(serverUrl(), name)),
  );
  const { id, code } = await user.api.convoys.create(NEW_CONVOY);
  await user.api.convoys.invite({ id, userIds: [guest.id] });
  await user.api.convoys.start({ id });
  await stranger.api.convoys.join({ code, consent: true });
  const leader = await visit('', { user, path: `/convoys/${id}` });
  await button(leader.page, `Turn @${stranger.handle} away`).click();
  await button(leader.page, 'Remove').click();
  await expect(leader.page.getByText('asks to join')).toBeHidden();
  const { page } = await visit('', { user: guest, path: `/convoys/${id}` });
  await button(page, 'Agree and join').click();
  await expect(button(page, 'Alert')).toBeVisible();
});

test(
  'acceptance 4: a member’s marker moves on the leader’s map within 5 s',
  { tag: '@deadline' },
  async ({ visit }) => {
    const { leader, member, line } = await underWay(visit, {
      memberM: 4050,
      leaderOptions: { reducedMotion: 'no-preference' },
    });
    await expect.poll(() => markerOf(leader, member)).toBeDefined();
    await expect(leader.page.getByTestId('turn-card')).toContainText(/km|m/);
    const before = await markerOf(leader, member);
    await member.moveTo(line.at(4110));
    await expect
      .poll(async () => distanceM((await markerOf(leader, member)) ?? before, before), {
        timeout: 5000,
        intervals: [100],
      })
      .toBeGreaterThan(40);
    await expect.poll(async () => (await drawn(leader.page, 'main-roads')).length).toBeGreaterThan(0);
  },
);

test('acceptance 5: a member 3 km behind the leader is lagging until they catch up', async ({ visit }) => {
  const { leader, member, line } = await underWay(visit, { memberM: 1000 });
  await expect(rowOf(leader, member)).toContainText('Lagging +3.0 km');
  await button(leader.page, 'Overview').click();
  await expect.poll(async () => (await markerOf(leader, member))?.icon).toBe('lagging');
  await member.moveTo(line.at(3000));
  await expect(rowOf(leader, member)).not.toContainText('Lagging');
});

test('acceptance 6: Leave takes a member’s marker off the others’ maps', async ({ visit }) => {
  const { leader, member, id } = await underWay(visit, { memberM: 4050 });
  await expect.poll(() => markerOf(leader, member)).toBeDefined();
  await button(member.page, 'Leave').click();
  await button(member.page, 'Leave convoy').click();
  await expect.poll(() => markerOf(leader, member), { timeout: 10_000 }).toBeUndefined();
  expect(
    (await leader.api.convoys.get({ id })).members.find(({ userId }) => userId === member.id).status,
  ).toBe('left');
  await expect(member.page.getByText('You have left')).toBeVisible();
});

test('acceptance 7: End shows everyone the Summary, and positions stop', async ({ visit }) => {
  const { leader, member, id, line } = await underWay(visit);
  await expect(rowOf(leader, member)).not.toContainText('Not sharing');
  await button(leader.page, 'End').click();
  await expect(leader.page.getByText(`Still on the road: @${member.handle}`)).toBeVisible();
  await button(leader.page, 'End convoy').click();
  for (const { page } of [leader, member])
    await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
  const turn = await member.page.getByTestId('turn-card').innerText();
  await member.moveTo(line.at(4300));
  await expect(member.page.getByTestId('turn-card')).not.toHaveText(turn, { useInnerText: true });
  expect((await leader.api.convoys.positions({ id })).items).toEqual([]);
});

test('acceptance 12: with location denied the map shows, and sharing is explained', async ({ visit }) => {
  const { leader, member } = await underWay(visit, { memberM: null });
  await expect(member.page.getByText(/Sharing (is unavailable|needs your location)/)).toBeVisible();
  await expect.poll(() => markerOf(member, leader)).toBeDefined();
  await expect(rowOf(leader, member)).toContainText('Not sharing');
});

test('convoy: offline it says Reconnecting and greys the last positions; the badge follows to other screens', async ({
  visit,
}) => {
  const { leader, member } = await underWay(visit);
  await expect.poll(async () => (await markerOf(member, leader))?.opacity).toBe(1);
  await member.context.setOffline(true);
  await expect(member.page.getByText('Reconnecting')).toBeVisible();
  await expect.poll(async () => (await markerOf(member, leader))?.opacity).toBeLessThan(0.5);
  await member.context.setOffline(false);
  await member.page.goto('/me');
  await expect(member.page.getByText(`Seen by @${leader.handle}`)).toBeVisible();
  await button(member.page, 'Back to the convoy').click();
  await button(member.page, 'Pause').click();
  await expect(rowOf(leader, member)).toContainText('Not sharing');

  await button(leader.page, 'Convoy').click();
  await button(leader.page, `Manage @${member.handle}`).click();
  await button(leader.page, 'Remove from convoy').click();
  await button(leader.page, 'Remove').click();
  await expect(member.page.getByText('You were removed')).toBeVisible();
});

test('run day: strip, roll call, receipt, watch link and route sheet', async ({ visit, page }) => {
  const { harbour, summit, eastTown } = ISLAND_PLACES;
  const [summitM] = new RouteLine(
    (await planOf(await signUp(serverUrl()), harbour, [summit], eastTown)).route,
  ).stopsM;
  const { leader, member, id, line } = await underWay(visit, {
    leaderM: summitM - 20,
    memberM: summitM - 700,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(leader.page.getByTestId('convoy-strip')).toContainText(
    new RegExp(`${member.handle}.*700 m.*You.*1/2`, 's'),
  );
  const rollCall = leader.page.getByTestId('roll-call');
  await expect(rollCall).toContainText(
    new RegExp(`1 of 2 here.*Camshaft Pass.*@${member.handle}\u00a0\\d+:\\d+`, 's'),
  );
  await member.moveTo(line.at(summitM - 60));
  await expect(rollCall).toContainText('2 of 2 here');

  await button(member.page, 'Alert').click();
  await button(member.page, 'Broken down').click();
  await expect(leader.page.getByText(`Broken down · @${member.handle}`)).toBeVisible();
  await expect(member.page.getByText('heard by 1 of 1')).toBeVisible();
  await button(leader.page, 'Chat').click();
  await leader.page.getByLabel('Message', { exact: true }).fill('On my way');
  await button(leader.page, 'Send').click();
  await expect(leader.page.getByRole('dialog')).toContainText(
    /On my way.*Broken down|Broken down.*On my way/s,
  );

  await button(member.page, /Seen by/).click();
  await button(member.page, /Make a watch link/).click();
  await expect(member.page.getByText('Link copied')).toBeVisible();
  await page.goto(await member.page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByText('Arrives at Gasket Bay')).toBeVisible();
  await expect
    .poll(async () => (await drawn(page, 'car-bodies')).map(({ label }) => label))
    .toEqual([`@${member.handle}`]);
  await expect(member.page.getByText(/Seen by.*your watch link/)).toBeAttached();
  await button(member.page, 'Revoke the watch link').click();
  await expect(page.getByText('This link has ended')).toBeVisible();

  await leader.page.goto(`/convoys/${id}/sheet`);
  const sheet = leader.page.frameLocator('iframe').locator('body');
  await expect(sheet).toContainText(
    new RegExp(`Join with.*Camshaft Pass.*roundabout.*@${member.handle}`, 's'),
  );
  await expect(sheet.locator('header svg')).toBeVisible();
  await expect
    .poll(() => sheet.getByAltText('Map of the route').evaluate((map) => map.naturalWidth))
    .toBeGreaterThan(0);
});

test('run day: a moving driver gets no keyboard, and a passenger does', async ({ visit }) => {
  const { leader, member, line, id } = await underWay(visit);
  await member.api.convoys.updateMe({ id, isPassenger: true });
  for (const { page } of [leader, member]) await button(page, 'Chat').click();
  let alongM = 4000;
  await expect
    .poll(
      async () => (
        await leader.moveTo(line.at((alongM += 20))),
        leader.page.getByText('No typing while you drive').isVisible()
      ),
    )
    .toBe(true);
  await expect(member.page.getByLabel('Message', { exact: true })).toBeEditable();
});

test('car: the landscape screen shows the convoy, sends an alert and changes the destination', async ({
  visit,
}) => {
  const { leader, member, id } = await underWay(visit, {
    memberM: 4050,
    viewport: { width: 900, height: 480 },
  });
  await leader.page.goto('/car');
  await expect(leader.page.getByTestId('turn-card')).toBeVisible();
  await expect(rowOf(leader, member)).toBeVisible();
  await expect.poll(() => markerOf(leader, member)).toBeDefined();
  for (const name of ['Search', 'Alert', 'Overview'])
    expect((await button(leader.page, name).boundingBox()).height).toBeGreaterThanOrEqual(76);
  await button(leader.page, 'Alert').click();
  await button(leader.page, 'Regroup').click();
  await expect(member.page.getByText(`Regroup · @${leader.handle}`)).toBeVisible();
  await button(leader.page, 'Search').click();
  await choosePlace(leader.page, 'Destination', 'north tap', 'North Tappet');
  await expect(leader.page.getByText('Gasket Bay and all stops are dropped')).toBeVisible();
  expect((await member.api.convoys.get({ id })).destName).toBe('Gasket Bay');
  await button(leader.page, /^Replace everyone’s route/).click();
  await expect.poll(async () => (await member.api.convoys.get({ id })).destName).toBe('North Tappet');
  const late = await signUp(serverUrl(), 'late');
  await late.api.convoys.join({ code: (await leader.api.convoys.get({ id })).code, consent: true });
  await button(leader.page, 'Let in').click();
  await expect(rowOf(leader, late)).toBeAttached();
});

test('run day: in a convoy of 25 the strip shows you and the car ahead', async ({ visit }) => {
  const { leader, member, id, line } = await underWay(visit);
  const others = await Promise.all(Array.from({ length: 23 }, () => signUp(serverUrl(), 'longer_handle')));
  const { code } = await leader.api.convoys.get({ id });
  for (const [index, { api, id: userId }] of others.entries()) {
    await api.convoys.join({ code, consent: true });
    await leader.api.convoys.admit({ id, userId });
    const alongM = 4500 + 100 * index;
    await api.convoys.sendPosition({
      id,
      ...line.at(alongM),
      ts: Date.now(),
      speedMps: 0,
      remainingM: line.lengthM - alongM,
      etaS: line.secondsLeftAt(alongM) / 2,
    });
  }
  await expect(member.page.getByTestId(/^member-/)).toHaveCount(25);
  // Scrolling stops on whole pixels, so a fraction of one may be out of view.
  for (const car of [leader, member]) await expect(rowOf(member, car)).toBeInViewport({ ratio: 0.98 });
});
