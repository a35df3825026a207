import { openApplication } from '../application';
import { connectToLockHolder } from '../runtime/folder-lock';
import type { Settings } from '../runtime/settings';
import { execute, sendOperatorCommand } from './channel';
import type { OperatorCommand } from './commands';

/** Runs a command whether or not the server is running. */
export async function runOperatorCommand(settings: Settings, ...command: OperatorCommand): Promise<string> {
  const server = settings.DATABASE_URL ? null : await connectToLockHolder(settings.DATA_DIR);
  if (server) return sendOperatorCommand(server, command);
  const application = await openApplication(settings);
  try {
    return await execute(application, command);
  } finally {
    await application.close();
  }
}
