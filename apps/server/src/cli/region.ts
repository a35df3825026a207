import { clamp } from '@convoy/core';
import { Command } from 'commander';
import { addRegion, type ReportProgress } from '../geo/regions/add-region';
import { readSettings } from '../runtime/settings';

const BAR_WIDTH = 30;

/** A bar on a terminal, and one line for each stage anywhere else. */
export function progressBar(): ReportProgress {
  let lastStage: string | null = null;
  return (stage, fraction) => {
    const filled = Math.round(clamp(fraction, 0, 1) * BAR_WIDTH);
    if (process.stderr.isTTY) {
      const end = stage === 'Building roads' && fraction === 1 ? '\n' : '';
      process.stderr.write(`\r${stage.padEnd(16)} ${'█'.repeat(filled).padEnd(BAR_WIDTH, '░')}${end}`);
    } else if (stage !== lastStage) console.error(`${stage}…`);
    lastStage = stage;
  };
}

export const regionCommand = new Command('region').description('road maps, routes and search');

regionCommand
  .command('add <file|url|name>')
  .description('add an OpenStreetMap extract: a file, a URL, or a Geofabrik name such as europe/andorra')
  .option('--name <name>', 'what to call it; a region of the same name is replaced')
  .action(async (source: string, { name }: { name?: string }) => {
    const lines = await addRegion(readSettings(process.env).DATA_DIR, source, {
      name,
      onProgress: progressBar(),
    });
    console.log(lines.join('\n'));
  });
