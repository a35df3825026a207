import { ORPCError } from '@orpc/server';
import { Command } from 'commander';
import { OperatorError } from '../runtime/errors';
import { moderatorCommand } from './moderator';
import { postalCommand } from './postal';
import { serveCommand } from './serve';

const program = new Command('convoy')
  .description('Run and look after a Car Convoy Social server')
  .addCommand(serveCommand)
  .addCommand(postalCommand)
  .addCommand(moderatorCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError || error instanceof ORPCError ? error.message : error);
  process.exitCode = 1;
}
