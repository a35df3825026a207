import { expect, serverUrl, test } from './support/fixtures';

test('media: opening the app gives the browser a cookie that only media addresses receive', async ({
  visit,
}) => {
  const { context } = await visit('ann');
  await expect
    .poll(() => context.cookies(`${serverUrl()}/api/v1/media/any`))
    .toMatchObject([{ name: 'convoy_media', httpOnly: true, sameSite: 'Strict' }]);
  expect(await context.cookies(`${serverUrl()}/api/v1/me`)).toEqual([]);
});
