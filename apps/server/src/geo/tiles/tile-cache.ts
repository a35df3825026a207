import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { Infrastructure } from '../../infrastructure';
import { freeBytesAt } from '../../runtime/disk';

/** Goes up whenever the same atlases would give different tiles. */
const CUT_VERSION = 1;

/** Keeps each tile once it is cut, until the atlases that it came from change. */
export class TileCache {
  private readonly root: string;
  private edition = '';

  constructor(private readonly deps: Pick<Infrastructure, 'settings' | 'log'>) {
    this.root = join(deps.settings.DATA_DIR, 'tile-cache');
  }

  async get(
    atlasFiles: string[],
    name: string,
    cut: () => Promise<Uint8Array | null>,
  ): Promise<Buffer | null> {
    const sources = [CUT_VERSION, ...atlasFiles.map((file) => relative(this.root, file))];
    const edition = createHash('sha256').update(sources.join()).digest('hex').slice(0, 16);
    const file = join(this.root, edition, name);
    if (existsSync(file)) return readFile(file);
    const tile = await cut();
    if (!tile) return null;
    await this.keep(edition, file, tile).catch((err: unknown) =>
      this.deps.log.warn({ err }, 'keeping a tile failed'),
    );
    return Buffer.from(tile);
  }

  private async keep(edition: string, file: string, tile: Uint8Array): Promise<void> {
    await mkdir(join(this.root, edition), { recursive: true, mode: 0o700 });
    if (this.edition !== edition) {
      this.edition = edition;
      for (const other of await readdir(this.root))
        if (other !== edition) await rm(join(this.root, other), { recursive: true, force: true });
    }
    if ((await freeBytesAt(this.root)) < this.deps.settings.DISK_RESERVE_MB * 1e6) return;
    const draft = `${file}.${randomUUID()}`;
    await writeFile(draft, tile);
    await rename(draft, file);
  }
}
