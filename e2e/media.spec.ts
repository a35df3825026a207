import { button, expect, serverUrl, test } from './support/fixtures';
import { chooseFiles } from './support/scenes';

test('media: opening the app gives the browser a cookie that only media addresses receive', async ({
  visit,
}) => {
  const { context } = await visit('ann');
  await expect
    .poll(() => context.cookies(`${serverUrl()}/api/v1/media/any`))
    .toMatchObject([{ name: 'convoy_media', httpOnly: true, sameSite: 'Strict' }]);
  expect(await context.cookies(`${serverUrl()}/api/v1/me`)).toEqual([]);
});

test('media: a clip from the composer plays muted in the feed', async ({ visit }) => {
  const { page } = await visit('clip', { path: '/posts/new' });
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
});
