import { cp, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { ensureWorldAtlas } from '../apps/server/src/geo/world/world-atlas';
import manifest from '../package.json' with { type: 'json' };
import { ensureWebApp } from './web-build/ensure-web-app';
import { filesUnder } from './web-build/files';

// Laid out like the checkout, so that `runtime/paths.ts` finds the migrations and the web app in both.
const CODE_DIR = 'dist/server/src/runtime';

await ensureWebApp();
await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: [
    'apps/server/src/cli/main.ts',
    ...filesUnder('apps/server/src').filter((file) => file.endsWith('.worker.ts')),
  ],
  entryNames: '[name]',
  outdir: CODE_DIR,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  external: Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies }),
});
await writeFile(
  join(CODE_DIR, 'worker-bootstrap.js'),
  "await import(process.argv[2].replace(/\\.ts$/, '.js'));\n",
);
await writeFile('dist/convoy.js', "#!/usr/bin/env node\nawait import('./server/src/runtime/main.js');\n", {
  mode: 0o755,
});
await cp('apps/server/migrations', 'dist/server/migrations', { recursive: true });
const worldAtlas = await ensureWorldAtlas();
await cp(worldAtlas, join('dist/server/dist', basename(worldAtlas)));
await cp('apps/mobile/dist', 'dist/mobile/dist', { recursive: true });
