import { spawnSync } from 'node:child_process';
import { ensureChromium } from './chromium';
import { ensureWebApp } from './web-build/ensure-web-app';

await ensureWebApp();
const { status } = spawnSync('playwright', ['test', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, CHROMIUM_PATH: ensureChromium() },
});
process.exitCode = status ?? 1;
