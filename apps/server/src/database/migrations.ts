import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../runtime/errors';
import { MIGRATIONS_DIR } from '../runtime/paths';

export const EXTENSIONS_SQL =
  'create extension if not exists pg_trgm; create extension if not exists unaccent';

export function migrations(): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
}

/** Stored data's version is the number of migrations that it has had. */
export function requireKnownVersion(version: number, what: string): void {
  if (version > migrations().length)
    throw new OperatorError(`${what} comes from a newer release. Upgrade to open it; nothing was changed.`);
}

/** Checked before the embedded database is opened, since even opening it writes to it. */
export async function stampDataDir(dataDir: string): Promise<void> {
  const file = join(dataDir, 'version');
  const version = existsSync(file) ? Number(await readFile(file, 'utf8')) : 0;
  requireKnownVersion(version, dataDir);
  if (version !== migrations().length) await writeFile(file, `${migrations().length}\n`);
}
