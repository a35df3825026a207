import { signUp } from '../apps/server/test/accounts';
import { NEW_CONVOY } from '../apps/server/test/convoys';
import { clubOf } from '../apps/server/test/social';
import { button, expect, serverUrl, test } from './support/fixtures';

test('clubs: an owner ends a member’s convoy from the Drives tab', async ({ visit }) => {
  const [owner, member] = await Promise.all(['owner', 'member'].map((name) => signUp(serverUrl(), name)));
  const { id: clubId } = await clubOf(owner, [member], true);
  const { id } = await member.api.convoys.create({ ...NEW_CONVOY, clubId, visibility: 'members_club' });
  await member.api.convoys.start({ id });
  const { page } = await visit('', { user: owner, path: `/clubs/${clubId}?tab=drives` });
  await button(page, 'More: Sunday run').click();
  await button(page, 'End convoy').click();
  await expect(page.getByText('Its cars may still be on the road.')).toBeVisible();
  await button(page, 'End for everyone').click();
  await expect(page.getByText('No drive is planned')).toBeVisible();
  expect(await member.api.convoys.get({ id })).toMatchObject({ state: 'ended' });
});
