import { existsSync } from 'node:fs';
import { embeddedDirOf } from '../database/embedded';
import { OperatorError } from '../runtime/errors';
import { connectToLockHolder } from '../runtime/folder-lock';
import type { Settings } from '../runtime/settings';
import { execute, sendOperatorCommand } from './channel';
import type { OperatorCommand } from './commands';

/** Runs a command whether or not the server is running. */
export async function runOperatorCommand(settings: Settings, ...command: OperatorCommand): Promise<string> {
  // Run from the wrong folder, a backup would otherwise be of a new and empty database.
  if (!settings.DATABASE_URL && !existsSync(embeddedDirOf(settings.DATA_DIR)))
    throw new OperatorError(
      `There is no database in ${settings.DATA_DIR}. Set DATA_DIR, and any DATABASE_URL, as the server has them.`,
    );
  const server = settings.DATABASE_URL ? null : await connectToLockHolder(settings.DATA_DIR);
  if (server) return sendOperatorCommand(server, command);
  // Loaded only now, since it takes seconds that a command to a running server need not wait.
  const { openApplication } = await import('../application');
  const application = await openApplication(settings);
  try {
    return await execute(application, command);
  } finally {
    await application.close();
  }
}
