import type { Application } from '../application';

/** Operator actions that need the database. Each takes plain strings and returns a line to print. */
export const operatorCommands = {
  async setModerator({ services }: Application, handle: string, change: string): Promise<string> {
    const isModerator = change === 'add';
    await services.accounts.setModerator(handle, isModerator);
    return `@${handle} is ${isModerator ? 'now' : 'no longer'} a moderator.`;
  },
} satisfies Record<string, (application: Application, ...args: string[]) => Promise<string>>;

export type OperatorCommand = [name: keyof typeof operatorCommands, ...args: string[]];
