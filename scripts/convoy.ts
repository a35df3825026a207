import { ensureWebApp } from './web-build/ensure-web-app';

// The `convoy` command, run from a checkout: the web app has to be built before it can be served.
if (['serve', 'demo'].includes(process.argv[2] ?? '')) await ensureWebApp();
await import('../apps/server/src/cli/main');
