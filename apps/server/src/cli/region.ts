import { clamp, MINUTE_MS, SECOND_MS } from '@convoy/core';
import { Command } from 'commander';
import { type AddOptions, addRegion, type ReportProgress } from '../geo/regions/add-region';
import { listRegions, removeRegions, updateRegions } from '../geo/regions/manage-regions';
import { OperatorError } from '../runtime/errors';
import { readSettings } from '../runtime/settings';

const BAR_WIDTH = 20;
/** Before this, a stage's pace says too little. */
const ESTIMATE_AFTER_MS = 2 * SECOND_MS;

function describeTimeLeft(spentMs: number, fraction: number): string {
  if (spentMs < ESTIMATE_AFTER_MS || fraction <= 0 || fraction >= 1) return '';
  const leftMs = (spentMs * (1 - fraction)) / fraction;
  return leftMs < 1.5 * MINUTE_MS
    ? `, about ${5 * Math.ceil(leftMs / SECOND_MS / 5)} s left`
    : `, about ${Math.round(leftMs / MINUTE_MS)} min left`;
}

/** A bar for each stage on a terminal, and a line now and then anywhere else. */
export function progressBar(
  output: Pick<NodeJS.WriteStream, 'isTTY' | 'write'> = process.stderr,
): ReportProgress {
  let shown = { stage: '', startedAt: 0, at: 0, isOpen: false };
  return (stage, fraction) => {
    const now = performance.now();
    const isNew = stage !== shown.stage;
    const isDue = output.isTTY ? fraction === 1 || now - shown.at > 100 : now - shown.at > 10 * SECOND_MS;
    if (!isNew && !isDue) return;
    const start = isNew && shown.isOpen ? '\n' : '\r';
    shown = { stage, startedAt: isNew ? now : shown.startedAt, at: now, isOpen: fraction < 1 };
    const status = `${Math.floor(100 * fraction)}%${describeTimeLeft(now - shown.startedAt, fraction)}`;
    const bar = '█'.repeat(Math.round(clamp(fraction, 0, 1) * BAR_WIDTH)).padEnd(BAR_WIDTH, '░');
    if (output.isTTY)
      output.write(`${start}${stage.padEnd(24)} ${bar} ${status.padEnd(24)}${shown.isOpen ? '' : '\n'}`);
    else output.write(isNew ? `${stage}…\n` : `${stage}: ${status}\n`);
  };
}

async function run(command: (dataDir: string, options: AddOptions) => Promise<string[]>): Promise<void> {
  const { DATA_DIR, DISK_RESERVE_MB, GEOFABRIK_URL } = readSettings(process.env);
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopping.abort());
  try {
    const lines = await command(DATA_DIR, {
      onProgress: progressBar(),
      signal: stopping.signal,
      reserveBytes: DISK_RESERVE_MB * 1e6,
      geofabrikUrl: GEOFABRIK_URL,
    });
    console.log(lines.join('\n'));
  } catch (cause) {
    throw stopping.signal.aborted
      ? new OperatorError('\nStopped. The regions are as they were.', { cause })
      : cause;
  }
}

export const regionCommand = new Command('region').description('road maps, routes and search');

regionCommand
  .command('add <file|url|name...>')
  .description(
    'add OpenStreetMap extracts: files, URLs, or Geofabrik names such as bavaria or "north carolina"',
  )
  .option('--name <name>', 'what to call it; a region of the same name is replaced')
  .action((sources: string[], { name }: { name?: string }) =>
    run((dataDir, options) => addRegion(dataDir, sources, { ...options, name })),
  );

regionCommand
  .command('list')
  .description('show the regions, their sizes and which are joined')
  .action(() => run(listRegions));

regionCommand
  .command('update [name...]')
  .description('build again each region whose extract has changed')
  .action((names: string[]) => run((dataDir, options) => updateRegions(dataDir, names, options)));

regionCommand
  .command('remove <name...>')
  .description('delete regions')
  .action((names: string[]) => run((dataDir, options) => removeRegions(dataDir, names, options)));
