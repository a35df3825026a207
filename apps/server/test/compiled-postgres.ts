import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { packageEntryDir } from '../src/runtime/paths';

declare const WebAssembly: { compile(bytes: Uint8Array): Promise<object> };

/** While one thread holds this, V8 shares its machine code with each test's database, which would otherwise compile it anew. */
export const compiledPostgres = await WebAssembly.compile(
  await readFile(join(packageEntryDir('@electric-sql/pglite'), 'pglite.wasm')),
);
