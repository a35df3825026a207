import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from './errors';

// The lock is a listening socket inside the folder. The system closes it however the process dies, so a restart
// never waits, and it doubles as the way for a `convoy` command to reach the running server.

export interface FolderLock {
  onConnection(listener: (socket: Socket) => void): void;
  release(): Promise<void>;
}

/** A reset comes from a holder that let go while it was being asked. */
const NOBODY_THERE = ['ECONNREFUSED', 'ECONNRESET', 'ENOENT', 'ENOTSOCK'];

const lockDirOf = (dataDir: string): string => join(dataDir, 'lock');

/** Socket paths are limited to about 100 bytes, so the lock folder is reached through a short link. */
async function throughShortPath<Result>(
  dataDir: string,
  use: (lockDir: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(lockDirOf(dataDir), { recursive: true, mode: 0o700 });
  const linkDir = await mkdtemp(join(tmpdir(), 'convoy-'));
  try {
    await symlink(lockDirOf(dataDir), join(linkDir, 'l'));
    return await use(join(linkDir, 'l'));
  } finally {
    await rm(linkDir, { recursive: true });
  }
}

async function connectToOther(lockDir: string, ownName?: string): Promise<Socket | null> {
  for (const name of await readdir(lockDir)) {
    if (name === ownName) continue;
    const socket = connect(join(lockDir, name));
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      if (!NOBODY_THERE.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
      if (ownName) await rm(join(lockDir, name), { force: true });
    }
  }
  return null;
}

export function connectToLockHolder(dataDir: string): Promise<Socket | null> {
  return throughShortPath(dataDir, connectToOther);
}

/** Each contender listens before it looks for others, so two that start together can never both win. */
export function lockFolder(dataDir: string): Promise<FolderLock> {
  return throughShortPath(dataDir, async (lockDir) => {
    const name = randomBytes(6).toString('hex');
    let listener = (socket: Socket): void => void socket.destroy();
    const server = createServer({ allowHalfOpen: true }, (socket) => listener(socket.on('error', () => {})));
    await once(server.listen(join(lockDir, name)), 'listening');
    const release = async (): Promise<void> => {
      server.close();
      await rm(join(lockDirOf(dataDir), name), { force: true });
    };
    const other = await connectToOther(lockDir, name);
    if (other) {
      other.destroy();
      await release();
      throw new OperatorError(
        `Another server is already using ${dataDir}. Stop it, or set DATA_DIR to another folder.`,
      );
    }
    return { onConnection: (next) => void (listener = next), release };
  });
}
