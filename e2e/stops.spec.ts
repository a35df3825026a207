import { randomUUID } from 'node:crypto';
import { RouteLine } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { signUp } from '../apps/server/test/accounts';
import { join, NEW_CONVOY } from '../apps/server/test/convoys';
import { planOf } from '../apps/server/test/plans';
import { button, expect, serverUrl, test } from './support/fixtures';
import { choosePlace, shown, underWay } from './support/scenes';

test('run day: the card keeps a roundabout’s exit, and the leader moves and cancels a regroup for everyone', async ({
  visit,
}) => {
  const { harbour, summit, eastTown } = ISLAND_PLACES;
  const { route } = await planOf(await signUp(serverUrl()), harbour, [summit], eastTown);
  const entry = route.steps.findIndex(({ type }) => type === 'roundabout');
  const insideM = new RouteLine(route).stepsM[entry] + 20;
  const { leader, member, id, line } = await underWay(visit, { leaderM: insideM, memberM: insideM - 200 });
  const card = leader.page.getByTestId('turn-card');
  await expect(card).toContainText(`Exit ${route.steps[entry].roundaboutExit}`);
  await expect(card.getByTestId('roundabout-icon')).toBeVisible();

  const { lat, lon } = line.at(insideM + 200);
  await leader.api.convoys.sendAlert({
    id,
    alertId: randomUUID(),
    kind: 'regroup',
    stop: { name: 'The lay-by', lat, lon },
  });
  const [leaderRoll, memberRoll] = [leader, member].map(({ page }) => page.getByTestId('roll-call'));
  for (const roll of [leaderRoll, memberRoll]) await expect(roll).toContainText(/1 of 2 here.*The lay-by/s);
  await leaderRoll.click();
  await button(leader.page, 'Move stop').click();
  await choosePlace(leader.page, 'Somewhere else', 'north tap', 'North Tappet');
  await expect(member.page.getByText('The regroup has moved to North Tappet.')).toBeVisible();
  await expect(memberRoll).toContainText(/0 of 2 here.*North Tappet/s);
  await leader.api.convoys.sendAlert({ id, alertId: randomUUID(), kind: 'breakdown', ageMs: 40_000 });
  await expect(member.page.getByRole('alert').filter({ hasText: 'Broken down' })).toContainText(/\d+ s ago/);
  await leaderRoll.click();
  await button(leader.page, 'Cancel stop').click();
  await expect(memberRoll).toBeHidden();
  await member.page.getByText(`Broken down · @${leader.handle}`).click();
  await expect(member.page.getByText('The convoy is no longer stopping at North Tappet.')).toBeVisible();
});

test('convoy: a lobby called off, a wait that End cuts short and a leader’s leaving each end in their own words', async ({
  visit,
}) => {
  const [user, other] = await Promise.all(['lead', 'other'].map((name) => signUp(serverUrl(), name)));
  const [calledOff, awaited, handedOn] = [
    await user.api.convoys.create(NEW_CONVOY),
    await other.api.convoys.create(NEW_CONVOY),
    await user.api.convoys.create(NEW_CONVOY),
  ];
  await user.api.convoys.end(calledOff);
  const { page } = await visit('', { user, path: `/convoys/${calledOff.id}` });
  await expect(shown(page, 'This convoy was called off')).toBeVisible();

  await other.api.convoys.start({ id: awaited.id });
  await join(user, awaited.code);
  await page.goto(`/convoys/${awaited.id}`);
  await button(page, 'Convoy').click();
  await expect(page.getByRole('dialog')).toContainText(`@${other.handle}`);
  await expect(page.getByRole('dialog')).not.toContainText('Not sharing');
  await expect(page.getByTestId('convoy-strip')).toHaveCount(0);
  await other.api.convoys.end(awaited);
  await expect(shown(page, 'The convoy ended before you were let in')).toBeVisible();

  await join(other, handedOn.code);
  await page.goto(`/convoys/${handedOn.id}`);
  await expect(shown(page, /^Leader/)).toBeVisible();
  await user.api.convoys.leave({ id: handedOn.id });
  await expect(shown(page, /^Left$/)).toBeVisible();
  await expect(shown(page, /^Leader/)).toBeHidden();
});
