import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Each upload is a folder, prepared under `incoming` and renamed into place, so none is ever half there. */
export class MediaFiles {
  readonly root: string;
  private readonly incoming: string;

  constructor(dataDir: string) {
    this.root = join(dataDir, 'media');
    this.incoming = join(this.root, 'incoming');
  }

  /** Relative to `root`. The first level keeps folders small. */
  pathOf(id: string): string {
    return join(id.slice(0, 2), id);
  }

  async prepare(id: string): Promise<string> {
    const folder = join(this.incoming, id);
    await mkdir(folder, { recursive: true });
    return folder;
  }

  async publish(id: string): Promise<void> {
    const prepared = join(this.incoming, id);
    const target = join(this.root, this.pathOf(id));
    for (const name of await readdir(prepared)) await syncToDisk(join(prepared, name));
    await mkdir(dirname(target), { recursive: true });
    await rename(prepared, target);
    // Windows cannot sync a folder.
    if (process.platform !== 'win32') await Promise.all([target, dirname(target), this.root].map(syncToDisk));
  }

  async remove(id: string): Promise<void> {
    for (const folder of [join(this.incoming, id), join(this.root, this.pathOf(id))])
      await rm(folder, { recursive: true, force: true });
  }

  /** Clears what a crash in mid-upload left. */
  async removeIncomingBefore(moment: Date): Promise<void> {
    await mkdir(this.incoming, { recursive: true });
    for (const id of await readdir(this.incoming)) {
      const folder = join(this.incoming, id);
      if ((await stat(folder)).mtime < moment) await rm(folder, { recursive: true, force: true });
    }
  }
}
