import { Command } from 'commander';
import { addPostalTable } from '../geo/postal/add-postal-table';
import { readSettings } from '../runtime/settings';

export const postalCommand = new Command('postal').description('postal codes for home areas');

postalCommand
  .command('add <file|country>')
  .description('add a GeoNames postal file (.zip or .txt), or download one by its two-letter country code')
  .action(async (source: string) => {
    console.log((await addPostalTable(readSettings(process.env).DATA_DIR, source)).join('\n'));
  });
