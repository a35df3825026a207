import { Argument, Command } from 'commander';
import { runOperatorCommand } from '../operator/run';
import { readSettings } from '../runtime/settings';

export const moderatorCommand = new Command('moderator')
  .description('name who sees reports and can remove and suspend')
  .addArgument(new Argument('<change>').choices(['add', 'remove']))
  .argument('<handle>')
  .action(async (change: string, handle: string) => {
    console.log(await runOperatorCommand(readSettings(process.env), 'setModerator', handle, change));
  });

export const unsuspendCommand = new Command('unsuspend')
  .description('lift a moderator’s suspension')
  .argument('<handle>')
  .action(async (handle: string) =>
    console.log(await runOperatorCommand(readSettings(process.env), 'unsuspend', handle)),
  );
