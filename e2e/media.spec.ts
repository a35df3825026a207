import sharp from 'sharp';
import { signUp } from '../apps/server/test/accounts';
import { postAs } from '../apps/server/test/social';
import { button, expect, serverUrl, test } from './support/fixtures';
import { chooseFiles, tab } from './support/scenes';

test('media: opening the app gives the browser a cookie that only media addresses receive', async ({
  visit,
}) => {
  const { context } = await visit('ann');
  await expect
    .poll(() => context.cookies(`${serverUrl()}/api/v1/media/any`))
    .toMatchObject([{ name: 'convoy_media', httpOnly: true, sameSite: 'Strict' }]);
  expect(await context.cookies(`${serverUrl()}/api/v1/me`)).toEqual([]);
});

const png = (buffer) => ({ name: 'photo.png', mimeType: 'image/png', buffer });
const plain = (width, height, background) => sharp({ create: { width, height, channels: 4, background } });
/** Red above blue. */
const tallPhoto = async () =>
  png(await plain(300, 400, 'red').extend({ bottom: 400, background: 'blue' }).png().toBuffer());

/** Each of red, green and blue as 0 or 1. */
async function colourOf(url) {
  const { channels } = await sharp(await (await fetch(serverUrl() + url)).arrayBuffer()).stats();
  return channels.map(({ mean }) => Math.round(mean / 25.5) / 10);
}

test('media: a crop keeps the part that was chosen, and transparency turns white', async ({ visit }) => {
  const { page, api, id } = await visit('cropper', { path: '/garage/new' });
  await chooseFiles(page, 'Add photos', [
    await tallPhoto(),
    png(await plain(400, 300, '#0000').png().toBuffer()),
  ]);
  await button(page, 'Crop photo 1').click();
  await page.getByTestId('crop').dragTo(page.getByText('Drag the frame'));
  await button(page, 'Use this crop').click();
  await button(page, 'Move photo 2 earlier').click();
  for (const [label, text] of Object.entries({ Make: 'Lotus', Model: 'Elise', Year: '1999' }))
    await page.getByLabel(label).fill(text);
  await button(page, 'Save car').click();
  await expect(button(page, 'Save car')).toBeHidden();
  const [car] = (await api.garage.list({ id })).items;
  expect(await Promise.all(car.photoUrls.map(colourOf))).toEqual([
    [1, 1, 1],
    [0, 0, 1],
  ]);

  await page.goto('/settings/profile');
  await chooseFiles(page, 'Change photo', await tallPhoto());
  await button(page, 'Move the frame up').dblclick();
  await button(page, 'Use this crop').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  expect(await colourOf((await api.account.get()).avatarUrl)).toEqual([1, 0, 0]);
});

test('media: a post cannot go while its photo is still being prepared', async ({ visit }) => {
  const { page } = await visit('hasty', { path: '/posts/new' });
  await page.getByLabel('Caption').fill('With a photo');
  await page.evaluate(() => {
    const decode = window.createImageBitmap;
    const released = new Promise((resolve) => (window.release = resolve));
    window.createImageBitmap = (blob) => released.then(() => decode(blob));
  });
  await chooseFiles(page, 'Add photos or a clip', await tallPhoto());
  await expect(button(page, 'Post')).toBeDisabled();
  await page.evaluate(() => window.release());
  await button(page, 'Post').click();
  await expect(page.getByTestId('post').getByRole('img')).toHaveJSProperty('naturalHeight', 800);
});

test('media: a clip from the composer goes as H.264 with a poster, and plays muted in the open feed', async ({
  visit,
}) => {
  const user = await signUp(serverUrl());
  await postAs(user);
  const { page } = await visit('', { user });
  await expect(page.getByTestId('post')).toBeVisible();
  await button(page, 'New post').click();
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 240 });
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm;codecs=vp8' });
    const recorded = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
    recorder.start();
    for (let frame = 0; frame < 30; frame++) {
      Object.assign(canvas.getContext('2d'), { fillStyle: `hsl(${frame * 12} 80% 50%)` }).fillRect(
        0,
        0,
        320,
        240,
      );
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    recorder.stop();
    return [...new Uint8Array(await (await recorded).arrayBuffer())];
  });
  await chooseFiles(page, 'Add photos or a clip', {
    name: 'lap.webm',
    mimeType: 'video/webm',
    buffer: Buffer.from(bytes),
  });
  await button(page, 'Post').click();
  const video = page.getByTestId('post').locator('video');
  await expect
    .poll(() =>
      video.evaluate(({ currentTime, muted, videoWidth }) => ({
        isPlaying: currentTime > 0.2,
        muted,
        videoWidth,
      })),
    )
    .toEqual({ isPlaying: true, muted: true, videoWidth: 320 });
  await expect(page.locator('img[src$="poster.jpg"]').first()).toHaveJSProperty('naturalWidth', 320);
  const [post] = (await user.api.posts.ofUser({ id: user.id })).items;
  const clip = await (await fetch(serverUrl() + post.media[0].url)).blob();
  expect(await clip.text()).toContain('avcC');

  // One that takes its place plays too, although the same rows are in view.
  const body = new FormData();
  body.append('file', clip);
  const headers = { authorization: `Bearer ${user.token}` };
  const next = await (await fetch(`${serverUrl()}/api/v1/media`, { method: 'POST', headers, body })).json();
  await user.api.posts.delete({ id: post.id });
  await postAs(user, { caption: '', mediaIds: [next.id] });
  await tab(page, 'Feed').click();
  await expect(video).toHaveAttribute('src', new RegExp(next.id));
});

test('media: a clip whose picture this browser cannot decode says so', async ({ visit }) => {
  const { page } = await visit('hevc', { path: '/posts/new' });
  const canPlay = await page.evaluate(() =>
    document.createElement('video').canPlayType('video/mp4; codecs="hvc1.1.6.L93.B0"'),
  );
  test.skip(
    !process.env.REAL_DATA_DIR || canPlay !== '',
    'It needs a real HEVC clip, and a browser with no decoder for it',
  );
  await chooseFiles(
    page,
    'Add photos or a clip',
    `${process.env.REAL_DATA_DIR}/media/samsung-hevc-portrait.mp4`,
  );
  await button(page, 'Post').click();
  await expect(page.getByTestId('post')).toContainText('can’t show this clip’s video format');
});
