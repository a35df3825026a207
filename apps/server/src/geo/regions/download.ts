import { existsSync, statSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { OperatorError } from '../../runtime/errors';
import { userAgent } from '../outside/user-agent';
import { formatBytes } from './disk-room';
import { regionsDirOf } from './layout';
import type { Workspace } from './workspace';

const STAGE = 'Downloading';
/** Before each further try that follows one which fetched nothing new. */
const PAUSES_MS = [250, 1000, 3000];
const KEPT_FOLDER = '.broken-download';

interface Progress {
  url: string;
  edition: string | null;
}

class DownloadError extends OperatorError {
  constructor(url: string, cause: unknown) {
    const { message } = ((cause as Error).cause ?? cause) as Error;
    super(`Could not download ${url} (${message}).`, { cause });
  }
}

export async function request(url: string, init: RequestInit = {}): Promise<Response> {
  try {
    const response = await fetch(url, { ...init, headers: { ...init.headers, 'user-agent': userAgent() } });
    if (response.ok) return response;
    await response.body?.cancel();
    throw new Error(`HTTP ${response.status}`);
  } catch (cause) {
    init.signal?.throwIfAborted();
    throw new DownloadError(url, cause);
  }
}

/** As an If-Range header needs it, which takes no weak tag. */
export function editionOf({ headers }: Response): string | null {
  const tag = headers.get('etag');
  return tag && !tag.startsWith('W/') ? tag : headers.get('last-modified');
}

const sizeOf = (file: string): number => statSync(file, { throwIfNoEntry: false })?.size ?? 0;

/** Fetches what `file` lacks, or all of it again if the extract has changed meanwhile. */
async function fetchRest(
  { signal, onProgress }: Workspace,
  progress: Progress,
  file: string,
  admit: (bytes: number) => Promise<void>,
): Promise<void> {
  const { url, edition } = progress;
  const rest = sizeOf(file) > 0 && {
    range: `bytes=${sizeOf(file)}-`,
    ...(edition && { 'if-range': edition }),
  };
  const response = await request(url, { signal, headers: { 'accept-encoding': 'identity', ...rest } });
  const isRest = response.status === 206;
  if (isRest && editionOf(response) !== edition) {
    await Promise.all([response.body?.cancel(), rm(file)]);
    throw new DownloadError(url, new Error('it changed meanwhile'));
  }
  progress.edition = editionOf(response);
  const output = await open(file, isRest ? 'a' : 'w');
  const reader = response.body?.getReader();
  const next = async (): Promise<Uint8Array | undefined> => {
    const read = await reader?.read().catch((cause: unknown) => {
      signal.throwIfAborted();
      throw new DownloadError(url, cause);
    });
    return read?.value;
  };
  try {
    let bytes = sizeOf(file);
    const totalBytes = bytes + Number(response.headers.get('content-length'));
    await admit(totalBytes).catch(async (refusal: unknown) => {
      await reader?.cancel();
      throw refusal;
    });
    for (let chunk = await next(); chunk; chunk = await next()) {
      await output.appendFile(chunk);
      bytes += chunk.length;
      if (bytes < totalBytes) onProgress(STAGE, bytes / totalBytes);
    }
  } finally {
    await output.close();
  }
}

/** Gives the edition that was fetched. `admit` may refuse the size. A download that fails is kept for the next try. */
export async function download(
  workspace: Workspace,
  url: string,
  target: string,
  admit: (bytes: number) => Promise<void>,
): Promise<string | null> {
  const [kept, folder] = [
    join(regionsDirOf(workspace.dataDir), KEPT_FOLDER),
    join(workspace.folder, KEPT_FOLDER),
  ];
  const [file, note] = [join(folder, 'part'), join(folder, 'progress.json')];
  let progress: Progress = { url, edition: null };
  if (existsSync(kept)) {
    await rename(kept, folder);
    const earlier = JSON.parse(await readFile(note, 'utf8')) as Progress;
    if (earlier.url === url) progress = earlier;
    else await rm(file);
  } else await mkdir(folder);
  for (let failures = 0, furthestBytes = sizeOf(file); ; failures++) {
    try {
      await fetchRest(workspace, progress, file, admit);
      break;
    } catch (error) {
      if (!(error instanceof DownloadError)) throw error;
      if (sizeOf(file) > furthestBytes) [failures, furthestBytes] = [0, sizeOf(file)];
      if (furthestBytes > 0 && failures < PAUSES_MS.length) {
        await setTimeout(PAUSES_MS[failures], undefined, { signal: workspace.signal });
        continue;
      }
      if (sizeOf(file) === 0)
        throw new OperatorError(`${error.message} Fetch it yourself and pass the file.`);
      const advice = `Run the command again to go on from ${formatBytes(sizeOf(file))}.`;
      await writeFile(note, JSON.stringify(progress));
      await rename(folder, kept);
      throw new OperatorError(`${error.message} ${advice}`);
    }
  }
  await rename(file, target);
  await rm(folder, { recursive: true });
  await workspace.checkpoint(STAGE, 1);
  return progress.edition;
}
