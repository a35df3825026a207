import { ensureWorldAtlas } from '../apps/server/src/geo/world/world-atlas';
import { ensureWebApp } from './web-build/ensure-web-app';

// The `convoy` command, run from a checkout: the web app and the world's atlas have to be built before they can be served.
if (['serve', 'demo'].includes(process.argv[2] ?? '')) {
  // Only search and the map wait for the atlas, and they try again if this fails.
  ensureWorldAtlas().catch(console.error);
  await ensureWebApp();
}
await import('../apps/server/src/cli/main');
