import { spawn } from 'node:child_process';
import { watch } from 'node:fs';
import pLimit from 'p-limit';
import { ensureWebApp, WEB_SOURCES } from './web-build/ensure-web-app';

const SETTLE_MS = 200;

// The server restarts through tsx, the web app is rebuilt here, and open pages reload when they see a new build.
const build = (): Promise<void> => ensureWebApp({ reloadsOnChange: true });
await build();
const server = spawn('tsx', ['watch', '--clear-screen=false', 'apps/server/src/cli/main.ts', 'serve'], {
  stdio: 'inherit',
});
server.on('exit', (code) => process.exit(code ?? 0));

const inTurn = pLimit(1);
let timer: NodeJS.Timeout | undefined;
for (const source of WEB_SOURCES) {
  watch(source, { recursive: true }, () => {
    clearTimeout(timer);
    timer = setTimeout(() => inTurn(build).catch(console.error), SETTLE_MS);
  });
}
