import { existsSync } from 'node:fs';
import { cp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { LANGUAGES } from '@convoy/words';
import { build } from 'esbuild';
import { MOBILE_DIR, runExpo } from '../expo';
import { filesUnder, hashFiles } from './files';

const DIST_DIR = join(MOBILE_DIR, 'dist');
const BUILD_ID_FILE = 'build-id.txt';
const RELOADER = `setInterval(async () => (await (await fetch('/${BUILD_ID_FILE}')).text()) !== 'BUILD_ID' && location.reload(), 1000);`;

export const WEB_SOURCES = [
  ...['app', 'src', 'web', 'public', 'index.ts', 'app.config.ts'].map((name) => join(MOBILE_DIR, name)),
  ...['core', 'words', 'contract', 'client'].map((name) => `packages/${name}/src`),
  'packages/words/catalogues',
  'scripts/web-build',
  'package-lock.json',
];

async function addServiceWorker(outDir: string): Promise<void> {
  // The app downloads, and keeps, only the language in use.
  const isCatalogue = (file: string): boolean =>
    LANGUAGES.some((language) => basename(file).startsWith(`${language}-`));
  const appFiles = filesUnder(outDir)
    .filter((file) => !isCatalogue(file))
    .map((file) => ({
      url: `/${relative(outDir, file)}`,
      revision: hashFiles([file]),
    }));
  await build({
    entryPoints: [join(MOBILE_DIR, 'web/service-worker.ts')],
    outdir: outDir,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(appFiles) },
  });
}

async function addMapLibre(outDir: string): Promise<void> {
  const folder = join(outDir, 'maplibre');
  for (const name of ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs', 'maplibre-gl.css'])
    await cp(join('node_modules/maplibre-gl/dist', name), join(folder, name));
  const loader = `import * as maplibre from './maplibre-gl.mjs';
maplibre.setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');
window.maplibre = maplibre;`;
  await writeFile(join(folder, 'load.mjs'), loader);
}

async function addReloader(outDir: string, buildId: string): Promise<void> {
  const page = join(outDir, 'index.html');
  await writeFile(join(outDir, 'reloader.js'), RELOADER.replace('BUILD_ID', buildId));
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace('</body>', '<script src="/reloader.js"></script></body>'),
  );
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

/** Builds the web app unless the last build was made from these very sources. */
export async function ensureWebApp({ reloadsOnChange = false } = {}): Promise<void> {
  const sources = WEB_SOURCES.flatMap(filesUnder).filter((file) => !file.includes('.test.'));
  const buildId = hashFiles(sources) + (reloadsOnChange ? '-dev' : '');
  const idFile = join(DIST_DIR, BUILD_ID_FILE);
  if (existsSync(idFile) && (await readFile(idFile, 'utf8')) === buildId) return;

  console.error('Building the web app…');
  // Built aside, so that a running server keeps serving the old one and a failed build leaves it whole.
  const outDir = resolve(MOBILE_DIR, '.cache/web');
  await runExpo(['export', '--platform', 'web', '--output-dir', outDir]);
  await rm(join(outDir, 'metadata.json'));
  if (reloadsOnChange) await addReloader(outDir, buildId);
  await addMapLibre(outDir);
  await addServiceWorker(outDir);
  await Promise.all(
    filesUnder(outDir)
      .filter((file) => /\.(m?js|css|html|json|ttf)$/.test(file))
      .map(precompress),
  );
  await writeFile(join(outDir, BUILD_ID_FILE), buildId);
  await rm(DIST_DIR, { recursive: true, force: true });
  await rename(outDir, DIST_DIR);
}
