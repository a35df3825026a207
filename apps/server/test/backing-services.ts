import { type ChildProcess, execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

export async function freePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A Postgres or Valkey of our own, on loopback and in a temporary folder. */
export interface BackingService {
  url: string;
  start(): Promise<void>;
  stop(): Promise<void>;
  remove(): Promise<void>;
}

function findProgram(...names: string[]): string {
  const debian = existsSync('/usr/lib/postgresql')
    ? readdirSync('/usr/lib/postgresql').map((version) => `/usr/lib/postgresql/${version}/bin`)
    : [];
  const folders = [...(process.env.PATH ?? '').split(':'), ...debian];
  const found = names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
  if (!found)
    throw new Error(
      `Install ${names.join(' or ')} first. On Debian: apt-get install postgresql redis-server`,
    );
  return found;
}

export async function startPostgres(): Promise<BackingService> {
  const [port, folder] = [await freePort(), await mkdtemp(join(tmpdir(), 'convoy-postgres-'))];
  // Postgres refuses to run as root.
  const owner =
    process.getuid?.() === 0
      ? {
          uid: Number(execFileSync('id', ['-u', 'postgres'])),
          gid: Number(execFileSync('id', ['-g', 'postgres'])),
        }
      : null;
  if (owner) await chown(folder, owner.uid, owner.gid);
  const run = async (program: string, ...args: string[]): Promise<void> =>
    void (await promisify(execFile)(findProgram(program), ['-D', folder, ...args], {
      cwd: folder,
      ...owner,
    }));
  await run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  const start = (): Promise<void> =>
    run(
      'pg_ctl',
      'start',
      '--wait',
      `--log=${folder}/log`,
      '-o',
      `-h 127.0.0.1 -p ${port} -k ${folder} -c max_connections=200`,
    );
  const stop = (): Promise<void> => run('pg_ctl', 'stop', '--mode=fast');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop().then(() => rm(folder, { recursive: true })),
  };
}

export async function startValkey(): Promise<BackingService> {
  const port = await freePort();
  let child: ChildProcess;
  const answers = async (): Promise<boolean> => {
    const socket = connect(port, '127.0.0.1');
    return once(socket, 'connect')
      .then(
        () => true,
        () => false,
      )
      .finally(() => socket.destroy());
  };
  const start = async (): Promise<void> => {
    child = spawn(
      findProgram('valkey-server', 'redis-server'),
      ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
      { stdio: 'ignore', cwd: tmpdir() },
    );
    while (!(await answers())) await setTimeout(50);
  };
  const stop = async (): Promise<void> => void (child.kill('SIGKILL') && (await once(child, 'exit')));
  await start();
  return { url: `redis://127.0.0.1:${port}`, start, stop, remove: stop };
}
