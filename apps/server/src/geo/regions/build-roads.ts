import { spawn } from 'node:child_process';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Bounds } from '@convoy/core';
import { OperatorError } from '../../runtime/errors';
import { writeJurisdictions } from '../valhalla/jurisdictions';
import { configFor, TOOLS_DIR } from '../valhalla/valhalla';
import type { Workspace } from './workspace';

const STAGE = 'Building roads';
/** Each thread holds a tile of the graph, so more of them need more memory. */
const MAX_THREADS = 4;
/** For each thread. With the server's own small cache, a build would read each tile again and again. */
const CACHE_BYTES = 200e6;
/** Words of Valhalla's log, and how far along a large build is when they appear. */
const MILESTONES: [words: string, fraction: number][] = [
  ['Parsing relations', 0.3],
  ['Creating graph edges', 0.48],
  ['Reclassifying ferry', 0.52],
  ['Enhancing local graph', 0.57],
  ['GraphFilter', 0.64],
  ['Aggregating edges', 0.7],
  ['HierarchyBuilder', 0.77],
  ['Creating shortcuts', 0.81],
  ['Adding complex turn restrictions', 0.91],
  ['Validating, finishing', 0.94],
];

/** Builds a road graph in a group's folder. */
export async function buildRoads(
  workspace: Workspace,
  groupDir: string,
  roadsFile: string,
  bounds: Bounds,
): Promise<void> {
  await workspace.checkpoint(STAGE, 0);
  const cwd = await mkdtemp(join(workspace.folder, 'valhalla-'));
  const jurisdictions = join(cwd, 'jurisdictions.sqlite');
  writeJurisdictions(jurisdictions, bounds);
  const concurrency = Math.min(MAX_THREADS, availableParallelism());
  const config = configFor(groupDir, {
    admin: jurisdictions,
    timezone: jurisdictions,
    concurrency,
    max_cache_size: CACHE_BYTES,
  });
  await writeFile(
    join(cwd, 'config.json'),
    JSON.stringify({ ...config, logging: { type: 'std_err', color: false } }),
  );
  const tool = spawn(join(TOOLS_DIR ?? '', 'valhalla_build_tiles'), ['--config', 'config.json', roadsFile], {
    cwd,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let [lastLine, done] = ['', 0];
  createInterface(tool.stderr).on('line', (line) => {
    lastLine = line;
    done = Math.max(done, MILESTONES.find(([words]) => line.includes(words))?.[1] ?? 0);
    workspace.onProgress(STAGE, done);
  });
  await workspace.supervise(tool);
  if (tool.signalCode === 'SIGKILL')
    throw new OperatorError(
      'The system stopped Valhalla, most likely for lack of memory. Build the region on a larger machine, and copy it here.',
    );
  if (tool.exitCode !== 0) throw new OperatorError(`Valhalla could not build the roads: ${lastLine}`);
  await workspace.checkpoint(STAGE, 1);
}
