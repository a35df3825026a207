import { travel } from '@convoy/core';
import { button, expect, test } from './support/fixtures';

const DESTINATION = { destName: 'Simplon Pass', destLat: 46.25, destLon: 8.03 };
const southBy = (lengthM) => travel({ lat: 46.25, lon: 8.03 }, 180, lengthM);
const rowOf = (viewer, member) => viewer.page.getByTestId(`member-${member.handle}`);

async function underWay(visit, memberOptions) {
  const leader = await visit('lead', { at: southBy(10_000) });
  const member = await visit('tail', memberOptions);
  const { id, code } = await leader.api.convoys.create({ name: 'Sunday run', ...DESTINATION });
  await member.api.convoys.join({ code, consent: true });
  await leader.api.convoys.start({ id });
  for (const { page } of [leader, member]) await page.goto(`/convoys/${id}`);
  return { leader, member, id };
}

test('acceptance 3: joining by code puts a driver in the leader’s lobby', async ({ visit }) => {
  const leader = await visit('lead');
  await button(leader.page, 'Start a convoy').click();
  await leader.page.getByLabel('Convoy name').fill('Sunday run');
  await leader.page.getByLabel('Destination').fill('andorra la v');
  await button(leader.page, /Andorra la Vella/).click();
  await button(leader.page, 'Create convoy').click();
  const code = await leader.page.getByText(/^[A-Z\d]{6}$/).innerText();

  const member = await visit('tail');
  await button(member.page, 'Join with a code').click();
  await member.page.getByLabel('Convoy code').fill(`${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
  await button(member.page, 'Find convoy').click();
  await button(member.page, 'Agree and join').click();
  await expect(leader.page.getByText(`@${member.handle}`)).toBeVisible({ timeout: 5000 });
  await leader.page.screenshot({ path: test.info().outputPath('lobby.png') });
  await button(leader.page, 'Start').click();
  await expect(button(member.page, 'Alert')).toBeVisible();
});

test('acceptance 5: a member 3 km behind the leader is lagging until they catch up', async ({ visit }) => {
  const { leader, member } = await underWay(visit, { at: southBy(13_000) });
  await expect(rowOf(leader, member)).toContainText('Lagging +3.0 km');
  await leader.page.screenshot({ path: test.info().outputPath('live.png') });
  await member.moveTo(southBy(11_000));
  await expect(rowOf(leader, member)).toContainText('11.0 km to go');
  await expect(rowOf(leader, member)).not.toContainText('Lagging');
});

test('convoy: an alert arrives, Leave takes a member off the others’ screens, and End stops it', async ({
  visit,
}) => {
  const { leader, member, id } = await underWay(visit, { at: southBy(10_100) });
  await expect(rowOf(leader, member)).toContainText('to go');
  await button(member.page, 'Alert').click();
  await button(member.page, 'Fuel stop').click();
  await expect(leader.page.getByText(`Fuel stop · @${member.handle}`)).toBeVisible();
  await button(member.page, 'Leave').click();
  await expect(rowOf(leader, member)).toBeHidden({ timeout: 10_000 });
  expect((await leader.api.convoys.positions({ id })).items.map(({ userId }) => userId)).not.toContain(
    member.id,
  );
  await button(leader.page, 'End').click();
  await button(leader.page, 'End convoy').click();
  await expect(leader.page.getByText('The convoy has ended')).toBeVisible();
});

test('convoy: without location a member watches, and is told why they do not share', async ({ visit }) => {
  const { leader, member } = await underWay(visit, {});
  await expect(member.page.getByText(/Sharing (is unavailable|needs your location)/)).toBeVisible();
  await expect(rowOf(member, leader)).toContainText('10.0 km to go');
  await expect(rowOf(leader, member)).toContainText('Not sharing');
});

test('convoy: who can see you stays on screen away from the convoy', async ({ visit }) => {
  const { leader, member } = await underWay(visit, { at: southBy(10_100) });
  await expect(rowOf(leader, member)).toContainText('to go');
  await member.page.goto('/me');
  await expect(member.page.getByText(`Seen by @${leader.handle}`)).toBeVisible();
  await button(member.page, 'Back to the convoy').click();
  await button(member.page, 'Pause').click();
  await expect(rowOf(leader, member)).toContainText('Not sharing');
});
