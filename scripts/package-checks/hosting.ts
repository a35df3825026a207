import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, readFile, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { testIslandOsm } from '@convoy/sim';
import { freePort } from '../../apps/server/test/backing-services';
import { Mailbox } from '../../apps/server/test/mailbox';
import { spawnServer } from '../../apps/server/test/server-process';
import manifest from '../../package.json' with { type: 'json' };
import { startCaddy } from './caddy';

const UNITS = ['convoy.service', 'convoy-backup.service', 'convoy-backup.timer'];
const run = promisify(execFile);

/** The units are read, not run. */
async function verifyUnits(program: string, deployDir: string, folder: string): Promise<void> {
  for (const unit of UNITS) {
    const text = await readFile(join(deployDir, unit), 'utf8');
    await writeFile(join(folder, unit), text.replace('ExecStart=convoy', `ExecStart=${program}`));
  }
  const { stderr } = await run('systemd-analyze', ['verify', ...UNITS.map((unit) => join(folder, unit))]);
  assert.doesNotMatch(stderr, /convoy/);
}

/** Follows docs/hosting.md with the files of an installed package. */
export async function checkHosting(program: string, root: string): Promise<void> {
  const deployDir = join(program, '../..', manifest.name, 'deploy');
  const folder = await mkdtemp(join(root, 'hosting-'));
  const [mailbox, port] = [new Mailbox(), await freePort()];
  const closeSteps: (() => unknown)[] = [() => mailbox.close()];
  const settingsFile = ['--settings', join(deployDir, 'convoy.env')];
  const settings = {
    DATA_DIR: join(folder, 'data'),
    PUBLIC_URL: `https://localhost:${port}`,
    SMTP_URL: await mailbox.open(),
    PORT: String(await freePort()),
  };
  try {
    const server = await spawnServer([...settingsFile, 'serve'], settings, undefined, [program]);
    closeSteps.push(() => server.stop());
    const caddy = await startCaddy(join(deployDir, 'Caddyfile'), folder, port, settings.PORT);
    closeSteps.push(() => caddy.stop());
    const env = { ...process.env, ...settings, NODE_EXTRA_CA_CERTS: caddy.authorityFile };

    const [extract, laptop] = [join(folder, 'island.osm'), join(folder, 'built')];
    await writeFile(extract, testIslandOsm());
    await run(program, ['region', 'add', extract], { env: { ...process.env, DATA_DIR: laptop } });
    await cp(join(laptop, 'regions'), join(settings.DATA_DIR, 'regions'), { recursive: true });

    const doctor = await run(program, [...settingsFile, 'doctor'], { env });
    assert.match(doctor.stdout, /gives routes.*voice get through/s);
    console.log(doctor.stdout);
    const members = ['--import', 'tsx', join(import.meta.dirname, 'members.ts'), settings.PUBLIC_URL];
    await run(process.execPath, members, { env, timeout: 120_000 });
    await run(program, [...settingsFile, 'backup', join(folder, 'new.tar.gz')], { env });

    await server.stop();
    const search = get(`${settings.PUBLIC_URL}/api/v1/places?q=hideaway`, {
      ca: await readFile(caddy.authorityFile),
    });
    const [response] = (await once(search, 'response')) as [IncomingMessage];
    assert.equal(response.resume().statusCode, 502);
    await assert.rejects(run(program, [...settingsFile, 'doctor'], { env }), {
      code: 1,
      stdout: /FAIL +Server/,
    });
    const log = await caddy.stop();
    assert.match(log, /"status":502/);
    assert.doesNotMatch(log, /hideaway/);
    if (process.platform === 'linux') await verifyUnits(program, deployDir, folder);
  } finally {
    for (const step of closeSteps.reverse()) await step();
  }
}
