import { spawnSync } from 'node:child_process';
import { ensureChromium } from './chromium';
import { ensureWebApp } from './web-build/ensure-web-app';

/** A test of a promised delay runs by itself, since other tests' maps would take the cores that it needs. */
const WHOLE_SUITE = [
  ['--grep', '@deadline', '--workers', '1'],
  ['--grep-invert', '@deadline'],
];

await ensureWebApp();
const env = { ...process.env, CHROMIUM_PATH: ensureChromium() };
const given = process.argv.slice(2);
for (const args of given.length > 0 ? [given] : WHOLE_SUITE) {
  const { status } = spawnSync('playwright', ['test', ...args], { stdio: 'inherit', env });
  process.exitCode ||= status ?? 1;
}
