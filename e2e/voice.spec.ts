import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CHROMIUM_FLAGS, findHeadlessShell } from '../scripts/chromium';
import { button, expect, test } from './support/fixtures';
import { convoyCommand } from './support/operator';
import { rowOf, tab, underWay } from './support/scenes';

const RATE_HZ = 48_000;

/** A vowel-like syllable of 0.4 s in each 1.5 s: a voice's pitch and harmonics, shaped by two formants. */
function writeSpeech() {
  const samples = Int16Array.from({ length: 1.5 * RATE_HZ }, (_, index) => {
    const timeS = index / RATE_HZ - 0.6;
    if (timeS < 0 || timeS > 0.4) return 0;
    const phase = 2 * Math.PI * (140 * timeS - 30 * timeS ** 2);
    const harmonics = Array.from(
      { length: 16 },
      (_, each) =>
        Math.sin((each + 1) * phase) *
        (Math.exp(-((each - 4) ** 2) / 4) + 0.5 * Math.exp(-((each - 9) ** 2) / 4)),
    );
    return (
      3000 * Math.min(1, timeS / 0.01, (0.4 - timeS) / 0.05) * harmonics.reduce((sum, value) => sum + value)
    );
  });
  const header = Buffer.from(
    'RIFF\0\0\0\0WAVEfmt \x10\0\0\0\x01\0\x01\0\0\0\0\0\0\0\0\0\x02\0\x10\0data\0\0\0\0',
    'latin1',
  );
  for (const [at, value] of [
    [4, 36 + samples.byteLength],
    [24, RATE_HZ],
    [28, 2 * RATE_HZ],
    [40, samples.byteLength],
  ])
    header.writeUInt32LE(value, at);
  const file = join(tmpdir(), 'convoy-test-speech.wav');
  writeFileSync(file, Buffer.concat([header, Buffer.from(samples.buffer)]));
  return file;
}

test.use({
  launchOptions: {
    executablePath: findHeadlessShell() ?? process.env.CHROMIUM_PATH,
    args: [
      ...CHROMIUM_FLAGS,
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${writeSpeech()}`,
    ],
  },
});

/** Notes when a syllable begins, at the microphone and at whatever is connected to the loudspeaker. */
function listen() {
  window.onsets = { mouth: [], ear: [] };
  const connect = AudioNode.prototype.connect;
  const taps = new Map();
  const tapOf = (context, side) => {
    if (taps.has(context)) return taps.get(context);
    const analyser = new AnalyserNode(context, { fftSize: 2048 });
    const samples = new Float32Array(analyser.fftSize);
    let loudAt = 0;
    setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      const first = context.state === 'running' ? samples.findIndex((sample) => Math.abs(sample) > 0.03) : -1;
      if (first < 0) return;
      if (Date.now() - loudAt > 500)
        window.onsets[side].push(Date.now() - (1000 * (samples.length - first)) / context.sampleRate);
      loudAt = Date.now();
    }, 5);
    return taps.set(context, analyser).get(context);
  };
  AudioNode.prototype.connect = function (to, ...rest) {
    if (this instanceof MediaStreamAudioSourceNode) connect.call(this, tapOf(this.context, 'mouth'));
    if (to instanceof AudioDestinationNode) connect.call(this, tapOf(this.context, 'ear'));
    return connect.call(this, to, ...rest);
  };
}

const onsetsOf = ({ page }, side) => page.evaluate((name) => window.onsets[name], side);

async function expectSilence(listener) {
  await listener.page.waitForTimeout(1000);
  const before = await onsetsOf(listener, 'ear');
  await listener.page.waitForTimeout(3200);
  expect(await onsetsOf(listener, 'ear')).toEqual(before);
}

async function expectSpeech(listener, count = 1) {
  const { length } = await onsetsOf(listener, 'ear');
  await expect
    .poll(async () => (await onsetsOf(listener, 'ear')).length, { timeout: 15_000 + count * 2000 })
    .toBeGreaterThanOrEqual(length + count);
}

async function inVoice(visit) {
  const scene = await underWay(visit);
  for (const { page } of [scene.leader, scene.member]) await page.evaluate(listen);
  await button(scene.leader.page, 'Unmute').click();
  await expectSpeech(scene.member, 2);
  return scene;
}

test('voice: speech crosses, and is silent under mute, music mode and after Leave', async ({ visit }) => {
  const { leader, member } = await inVoice(visit);
  await expect(rowOf(member, leader)).toContainText('Speaking');
  await button(leader.page, 'Mute').click();
  await expectSilence(member);

  await button(leader.page, 'Talk').hover();
  await leader.page.mouse.down();
  await expectSpeech(member);
  await leader.page.evaluate(() => window.dispatchEvent(new Event('blur')));
  await expectSilence(member);
  await leader.page.mouse.up();

  await button(leader.page, 'Unmute').click();
  await button(member.page, 'Convoy').click();
  await member.page.getByRole('switch', { name: /Music mode/ }).click();
  await expect(member.page).toHaveURL(/premium$/);
  await button(member.page, 'Back').click();
  await convoyCommand('premium', 'grant', member.handle);
  await button(member.page, 'Convoy').click();
  await expect(member.page.getByText('Silences voice')).toBeVisible();
  await member.page.getByRole('switch', { name: /Music mode/ }).click();
  await button(member.page, 'Close').click();
  await expectSilence(member);
  await button(member.page, 'Leave music mode').click();
  await expectSpeech(member);
  await button(member.page, 'Leave').click();
  await button(member.page, 'Leave convoy').click();
  await expectSilence(member);
});

test('voice: on the tabs the speaker is named and an open microphone shows, with Mute; an unplugged one says so', async ({
  visit,
}) => {
  const { leader, member } = await underWay(visit);
  const { page } = leader;
  await page.evaluate(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wishes) => (window.microphone = await open(wishes));
  });
  await button(page, 'Unmute').click();
  const speaker = member.page.getByRole('img', { name: `Speaking: @${leader.handle}` });
  await expect(speaker).toBeInViewport();
  for (const each of [leader, member]) {
    await button(each.page, 'Hide the map').click();
    await tab(each.page, 'Clubs').click();
  }
  await expect(speaker).toBeInViewport();
  await expect(page.getByText('Your microphone is on')).toBeVisible();
  await button(page, 'Mute').click();
  await expect.poll(() => page.evaluate(() => window.microphone.active)).toBe(false);
  await expect(speaker).toBeHidden();

  await button(page, 'Back to the convoy').click();
  await button(page, 'Unmute').click();
  await expect(speaker).toBeInViewport();
  await page.evaluate(() => window.microphone.getTracks()[0].dispatchEvent(new Event('ended')));
  await expect(page.getByText('The microphone is not working')).toBeVisible();
  await expect(button(page, 'Unmute')).toBeVisible();
});

test('voice: a removed member hears no more', async ({ visit }) => {
  const { leader, member, id } = await inVoice(visit);
  await leader.api.convoys.remove({ id, userId: member.id });
  await expectSilence(member);
});

// A timing, so it runs with the long tests and not on every change.
if (process.env.LONG_TESTS) {
  test('voice: mouth to ear takes at most 300 ms at p95', async ({ visit }) => {
    const { leader, member } = await inVoice(visit);
    await expectSpeech(member, 40);
    const mouth = await onsetsOf(leader, 'mouth');
    const delaysMs = (await onsetsOf(member, 'ear'))
      .slice(-40)
      .map((at) => at - mouth.findLast((spokenAt) => spokenAt < at))
      .sort((a, b) => a - b);
    console.log(`Mouth to ear: median ${Math.round(delaysMs[20])} ms, p95 ${Math.round(delaysMs[37])} ms`);
    expect(delaysMs[37]).toBeLessThanOrEqual(300);
  });
}
