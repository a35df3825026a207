import { HOUR_MS, RouteLine } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { taggedPhoto } from '../../apps/server/test/media';
import { planOf } from '../../apps/server/test/plans';
import { button, expect } from './fixtures';
import { worded } from './language';

export const rowOf = (viewer, member) => viewer.page.getByTestId(`member-${member.handle}`);
export const tab = (page, name) => page.getByRole('tab', { name }).filter({ visible: true }).first();
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** A started convoy on Test Island, open in both browsers. `leaderM` and `memberM` are how far along each car is. */
export async function underWay(
  visit,
  { leaderM = 4000, memberM = 3900, stops = [], leaderOptions = {}, ...options } = {},
) {
  const { harbour, eastTown, summit } = ISLAND_PLACES;
  const leader = await visit('lead', { at: harbour, path: null, ...options, ...leaderOptions });
  const plan = await planOf(leader, harbour, stops.length > 0 ? stops : [summit], eastTown);
  const line = new RouteLine(plan.route);
  await leader.moveTo(line.at(leaderM));
  const member = await visit('tail', {
    path: null,
    ...(memberM !== null && { at: line.at(memberM) }),
    ...options,
  });
  const { id, code } = await leader.api.convoys.create({
    name: 'Sunday run',
    destName: eastTown.name,
    destLat: eastTown.lat,
    destLon: eastTown.lon,
    plan,
  });
  await member.api.convoys.join({ code, consent: true });
  await leader.api.convoys.start({ id });
  await Promise.all([leader, member].map(({ page }) => page.goto(`/convoys/${id}`)));
  await expect(rowOf(member, leader)).not.toContainText(worded('Not sharing'));
  return { leader, member, id, line };
}

/** A drive cannot lie in the future, so the page's clock starts some hours back. */
export async function rewind({ page }, path) {
  await page.clock.install({ time: Date.now() - 3 * HOUR_MS });
  await page.goto(path);
}

/** Drives a visitor whose page has a fake clock, which jumps by each step's driving time. */
export async function driveAlong(visitor, line, fromM, toM, { stepM = 100, speedMps = 25 } = {}) {
  let ts = await visitor.page.evaluate(() => Date.now());
  for (let alongM = fromM; alongM < toM;) {
    const nextM = Math.min(toM, alongM + stepM);
    await visitor.page.clock.setSystemTime((ts += (1000 * (nextM - alongM)) / speedMps));
    await visitor.moveTo(line.at((alongM = nextM)));
    await visitor.page.waitForTimeout(40);
  }
}

export async function choosePlace(page, label, text, name) {
  await page.getByLabel(label, { exact: true }).fill(text);
  await button(page, new RegExp(`^${name}`))
    .first()
    .click();
}

/** Two taps on one spot, the second landing on whatever is there by then. */
export async function doubleTap(page, target) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 50 });
}

export async function chooseFiles(page, opener, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles(files);
}

export const photoFile = async (name = 'car.jpg') => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await taggedPhoto(),
});
