import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { OperatorError } from '../../runtime/errors';
import { type FolderLock, lockFolder } from '../../runtime/folder-lock';
import { regionsDirOf, WORKSPACE_PREFIX } from './layout';

/** A stage ends with a fraction of 1. */
export type ReportProgress = (stage: string, fraction: number) => void;

export interface WorkOptions {
  onProgress?: ReportProgress;
  signal?: AbortSignal;
}

/** The one place where regions are being changed. Whatever is left in its folder goes, however the work ends. */
export interface Workspace extends Required<WorkOptions> {
  dataDir: string;
  folder: string;
  /** Reports progress, and throws if the work has been called off. */
  checkpoint(stage: string, fraction: number): Promise<void>;
  /** Waits for a program to end, and sees that it does not outlive the work. */
  supervise(program: ChildProcess): Promise<void>;
  /** Removes a folder in one step, so that a running server never sees half of it. */
  discard(dir: string): Promise<void>;
}

/** Its input closes when this process ends, even by SIGKILL or for lack of memory. The last line names a program to stop. */
const JANITOR = `
const { readFileSync, rmSync } = require('node:fs');
const pid = Number(readFileSync(0, 'utf8').split('\\n').at(-1));
try {
  if (pid) process.kill(pid, 'SIGKILL');
} finally {
  rmSync(process.argv[1], { recursive: true, force: true, maxRetries: 5 });
}`;

/** Null while another process is changing the regions. */
export async function tryLockRegions(dataDir: string): Promise<FolderLock | null> {
  try {
    return await lockFolder(resolve(dataDir, 'regions-lock'));
  } catch (error) {
    if (error instanceof OperatorError) return null;
    throw error;
  }
}

/** Two that ask at the same moment are both refused, so each waits a time of its own. */
export const pauseBeforeRetry = (signal?: AbortSignal): Promise<void> =>
  setTimeout(200 + 600 * Math.random(), undefined, { signal });

/** Its files reach the disk first, or a power cut could leave them empty once what they replace has gone. */
export async function moveIntoPlace(draft: string, dir: string): Promise<void> {
  for (const entry of await readdir(draft, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const file = await open(join(entry.parentPath, entry.name), 'r+');
    await file.sync().finally(() => file.close());
  }
  await rename(draft, dir);
}

/** Also takes those that a power cut left. */
async function removeWorkspaces(regionsDir: string): Promise<void> {
  for (const name of await readdir(regionsDir))
    if (name.startsWith(WORKSPACE_PREFIX)) await rm(join(regionsDir, name), { recursive: true, force: true });
}

/** Releases the lock afterwards. */
export async function workUnder<Result>(
  lock: FolderLock,
  dataDir: string,
  { onProgress = () => {}, signal = new AbortController().signal }: WorkOptions,
  work: (workspace: Workspace) => Promise<Result>,
): Promise<Result> {
  const regionsDir = regionsDirOf(dataDir);
  const folder = resolve(regionsDir, WORKSPACE_PREFIX + randomUUID());
  const janitor = spawn(process.execPath, ['--input-type=commonjs', '-e', JANITOR, folder], {
    detached: true,
    env: { ...process.env, NODE_OPTIONS: '' },
    stdio: ['pipe', 'ignore', 'ignore'],
    windowsHide: true,
  });
  try {
    await mkdir(regionsDir, { recursive: true, mode: 0o700 });
    await removeWorkspaces(regionsDir);
    await mkdir(folder);
    return await work({
      ...{ dataDir, folder, onProgress, signal },
      async checkpoint(stage, fraction) {
        onProgress(stage, fraction);
        await setImmediate();
        signal.throwIfAborted();
      },
      async supervise(program) {
        const stop = (): boolean => program.kill('SIGKILL');
        signal.addEventListener('abort', stop);
        if (signal.aborted) stop();
        janitor.stdin.write(`\n${program.pid}`);
        await once(program, 'close');
        janitor.stdin.write('\n');
        signal.removeEventListener('abort', stop);
        signal.throwIfAborted();
      },
      discard: (dir) => rename(dir, join(folder, randomUUID())),
    });
  } finally {
    await removeWorkspaces(regionsDir).finally(() => (janitor.stdin.end(), lock.release()));
  }
}

/** Waits for its turn, so that regions added at the same time still find each other. */
export async function inWorkspace<Result>(
  dataDir: string,
  options: WorkOptions,
  work: (workspace: Workspace) => Promise<Result>,
): Promise<Result> {
  for (;;) {
    const lock = await tryLockRegions(dataDir);
    if (lock) return workUnder(lock, dataDir, options, work);
    options.onProgress?.('Waiting for another region command', 0);
    await pauseBeforeRetry(options.signal);
  }
}
