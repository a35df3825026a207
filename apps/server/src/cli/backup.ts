import { resolve } from 'node:path';
import { Command } from 'commander';
import { restore } from '../operator/restore';
import { runOperatorCommand } from '../operator/run';
import { readSettings } from '../runtime/settings';

export const backupCommand = new Command('backup')
  .description('write the database and media to one file')
  .argument('<file>')
  .action(async (file: string) =>
    console.log(await runOperatorCommand(readSettings(process.env), 'backUp', resolve(file))),
  );

export const restoreCommand = new Command('restore')
  .description('load a backup; the server must be stopped')
  .argument('<file>')
  .option('--force', 'replace the data that is already here')
  .action(async (file: string, { force }: { force?: boolean }) =>
    console.log(await restore(readSettings(process.env), file, { isForced: force })),
  );
