import type { Socket } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Application } from '../application';
import { OperatorError } from '../runtime/errors';
import { type OperatorCommand, operatorCommands } from './commands';

// The embedded database has one user, so a command is sent to the process that holds it.

type Reply = { output: string } | { error: string };

export function execute(application: Application, [name, ...args]: OperatorCommand): Promise<string> {
  const command: (application: Application, ...args: string[]) => Promise<string> = operatorCommands[name];
  return command(application, ...args);
}

export async function answerOperatorCommands(socket: Socket, application: Application): Promise<void> {
  let reply: Reply;
  try {
    const command = await json(socket.iterator({ destroyOnReturn: false }));
    reply = { output: await execute(application, command as OperatorCommand) };
  } catch (error) {
    reply = { error: (error as Error).message };
  }
  socket.end(JSON.stringify(reply));
}

export async function sendOperatorCommand(socket: Socket, command: OperatorCommand): Promise<string> {
  socket.end(JSON.stringify(command));
  const reply = (await json(socket).catch(() => ({
    error: 'The server is starting or stopping. Try again.',
  }))) as Reply;
  if ('error' in reply) throw new OperatorError(reply.error);
  return reply.output;
}
