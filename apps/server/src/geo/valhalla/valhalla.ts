import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type * as Valhalla from '@valhallajs/valhallajs';
import { packageEntryDir } from '../../runtime/paths';
import { whyItCannotRun } from './load-fault';
import template from './valhalla-config.json' with { type: 'json' };
import { ValhallaProcess } from './valhalla-process';

const PACKAGE = '@valhallajs/valhallajs';

function findToolsDir(): string | null {
  try {
    const folder = join(packageEntryDir(PACKAGE), process.platform, process.arch);
    return existsSync(folder) ? folder : null;
  } catch {
    // The package is optional, and is not installed where it has no binaries.
    return null;
  }
}

export const TOOLS_DIR = findToolsDir();
const fault = TOOLS_DIR
  ? whyItCannotRun(TOOLS_DIR)
  : `Valhalla has no build for ${process.platform} on ${process.arch}, so routes are direct lines. Set VALHALLA_URL for road routes.`;
export const HAS_VALHALLA = fault === null;
export const NO_VALHALLA = fault ?? '';

export function configFor(groupDir: string, more: object = {}): object {
  return { ...template, mjolnir: { ...template.mjolnir, tile_dir: join(groupDir, 'roads'), ...more } };
}

const running = new Map<string, ValhallaProcess>();

/** Gives back the memory of each graph that has been replaced or removed. */
export function closeRemovedGraphs(): void {
  for (const [dir, valhalla] of running)
    if (!existsSync(dir) && running.delete(dir)) valhalla.end('its roads are gone');
}

function processFor(groupDir: string): ValhallaProcess {
  if (running.get(groupDir)?.hasEnded) running.delete(groupDir);
  const valhalla =
    running.get(groupDir) ??
    new ValhallaProcess(createRequire(import.meta.url).resolve(PACKAGE), configFor(groupDir));
  running.set(groupDir, valhalla);
  return valhalla;
}

type Method = keyof Pick<Valhalla.Actor, 'route' | 'traceRoute' | 'traceAttributes' | 'locate'>;

export function openValhalla(groupDir: string): Record<Method, (request: object) => Promise<unknown>> {
  const asking =
    (method: Method) =>
    (request: object): Promise<unknown> =>
      processFor(groupDir).ask(method, request);
  return {
    route: asking('route'),
    traceRoute: asking('traceRoute'),
    traceAttributes: asking('traceAttributes'),
    locate: asking('locate'),
  };
}
