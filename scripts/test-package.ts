import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signUp } from '../apps/server/test/accounts';
import { spawnServer } from '../apps/server/test/server-process';
import manifest from '../package.json' with { type: 'json' };
import { checkHosting } from './package-checks/hosting';
import { checkImageLibraries } from './package-checks/image-libraries';

// Installs the product as an operator would, from `npm pack` and from git, and uses what only a bundle could break.
const root = await mkdtemp(join(tmpdir(), 'convoy-package-'));
const npm = (cwd: string, ...args: string[]): string =>
  execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

async function install(name: string, source: string): Promise<string> {
  const folder = join(root, name);
  await mkdir(folder);
  npm(folder, 'install', '--prefix', folder, '--no-audit', '--no-fund', '--prefer-offline', source);
  return join(folder, 'node_modules/.bin/convoy');
}

async function checkServer(program: string): Promise<void> {
  const server = await spawnServer(['serve'], { DATA_DIR: await mkdtemp(join(root, 'data-')) }, undefined, [
    program,
  ]);
  try {
    const script = /src="([^"]+\.js)"/.exec(await (await fetch(server.url)).text())?.[1];
    assert.equal((await fetch(server.url + script)).status, 200);
    const body = new FormData();
    body.append('file', new Blob(['<gpx><wpt lat="46" lon="8"/></gpx>']));
    const headers = { authorization: `Bearer ${(await signUp(server.url)).token}` };
    assert.equal(
      (await fetch(`${server.url}/api/v1/routes/import`, { method: 'POST', headers, body })).status,
      200,
    );
    for (const path of ['postal/US/90210', 'maps/world/0/0/0', 'maps/fonts/Noto/0-255', 'places?q=zurich'])
      assert.equal((await fetch(`${server.url}/api/v1/${path}`, { headers })).status, 200);
  } finally {
    await server.stop();
  }
}

async function checkDemo(program: string): Promise<void> {
  const demo = await spawnServer(['demo'], {}, undefined, [program]);
  try {
    assert.match(await (await fetch(`${demo.url}/demo/fix`)).text(), /"lat":4[34]\./);
  } finally {
    await demo.stop();
  }
}

try {
  npm('.', 'pack', '--pack-destination', root);
  const tarball = join(root, `${manifest.name}-${manifest.version}.tgz`);
  for (const [name, source] of [
    ['tarball', tarball],
    ['git', `git+file://${process.cwd()}`],
  ] as const) {
    const program = await install(name, source);
    await Promise.all([checkServer(program), checkDemo(program)]);
    console.log(`Installed from ${name}: the server, web app and demo run.`);
    if (name === 'git') continue;
    if (process.platform === 'linux') checkImageLibraries(program);
    await checkHosting(program, root);
    console.log('Behind Caddy: routes, positions, voice and the largest clip get through.');
  }
} finally {
  await rm(root, { recursive: true, force: true });
}
