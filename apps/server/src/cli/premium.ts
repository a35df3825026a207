import { Argument, Command } from 'commander';
import { runOperatorCommand } from '../operator/run';
import { readSettings } from '../runtime/settings';

export const premiumCommand = new Command('premium')
  .description('give or take away Premium without a store')
  .addArgument(new Argument('<change>').choices(['grant', 'revoke']))
  .argument('<handle>')
  .action(async (change: string, handle: string) => {
    console.log(await runOperatorCommand(readSettings(process.env), 'setPremium', handle, change));
  });
