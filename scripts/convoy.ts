import { ensureWorldAtlas } from '../apps/server/src/geo/world/world-atlas';
import { ensureWebApp } from './web-build/ensure-web-app';

// The `convoy` command, run from a checkout: the web app and the world's atlas have to be built before they can be served.
if (['serve', 'demo'].includes(process.argv[2] ?? ''))
  await Promise.all([ensureWebApp(), ensureWorldAtlas()]);
await import('../apps/server/src/cli/main');
