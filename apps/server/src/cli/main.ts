import { ORPCError } from '@orpc/server';
import { Command } from 'commander';
import { OperatorError } from '../runtime/errors';
import { backupCommand, restoreCommand } from './backup';
import { demoCommand } from './demo';
import { doctorCommand } from './doctor';
import { moderatorCommand, unsuspendCommand } from './moderator';
import { postalCommand } from './postal';
import { premiumCommand } from './premium';
import { regionCommand } from './region';
import { serveCommand } from './serve';

function loadSettings(file: string): void {
  try {
    process.loadEnvFile(file);
  } catch (cause) {
    throw new OperatorError(`Cannot read the settings in ${file}.`, { cause });
  }
}

const program = new Command('convoy')
  .description('Run and look after a Car Convoy Social server')
  .option(
    '--settings <file>',
    'read settings from NAME=value lines; the environment comes first',
    loadSettings,
  )
  .addCommand(serveCommand)
  .addCommand(doctorCommand)
  .addCommand(demoCommand)
  .addCommand(regionCommand)
  .addCommand(postalCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(premiumCommand)
  .addCommand(moderatorCommand)
  .addCommand(unsuspendCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError || error instanceof ORPCError ? error.message : error);
  process.exitCode = 1;
}
