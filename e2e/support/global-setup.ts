import { appendFileSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { preparedDatabase, preparedIsland } from '../../apps/server/test/prepared-data';
import { spawnServer } from '../../apps/server/test/server-process';

export default async function startServer() {
  const folder = await mkdtemp(join(tmpdir(), 'convoy-e2e-'));
  const dataDir = join(folder, 'data');
  const terminal = join(folder, 'terminal.txt');
  for (const part of await Promise.all([preparedDatabase(), preparedIsland()]))
    await cp(part, dataDir, { recursive: true });
  const server = await spawnServer(['serve'], { DATA_DIR: dataDir }, (text) =>
    appendFileSync(terminal, text),
  );
  Object.assign(process.env, { E2E_URL: server.url, E2E_DATA_DIR: dataDir, E2E_TERMINAL: terminal });
  return async () => {
    await server.stop();
    await rm(folder, { recursive: true, force: true });
  };
}
