import type { Application } from '../application';
import { backUp } from './backup';

/** Operator actions that need the database. Each takes plain strings and returns a line to print. */
export const operatorCommands = {
  async setModerator({ services }: Application, typed: string, change: string): Promise<string> {
    const { handle } = await services.accounts.getByHandle(typed);
    const isModerator = change === 'add';
    await services.accounts.setModerator(handle, isModerator);
    return `@${handle} is ${isModerator ? 'now' : 'no longer'} a moderator.`;
  },

  backUp,

  async measureDatabase({ infrastructure }: Application): Promise<string> {
    const { rows } = await infrastructure.database.pool.query(
      'select pg_size_pretty(pg_database_size(current_database())) as size',
    );
    return (rows[0] as { size: string }).size;
  },

  async setPremium({ services }: Application, typed: string, change: string): Promise<string> {
    const { id, handle } = await services.accounts.getByHandle(typed);
    await services.premium.setGranted(id, change === 'grant');
    const { isPremium } = await services.premium.status(id);
    return isPremium
      ? `@${handle} has Premium${change === 'grant' ? '' : ' through a store subscription'}.`
      : `@${handle} no longer has Premium.`;
  },

  async unsuspend({ services }: Application, typed: string): Promise<string> {
    const { id, handle } = await services.accounts.getByHandle(typed);
    await services.moderation.setSuspended(id, false);
    return `@${handle} can sign in again.`;
  },
} satisfies Record<string, (application: Application, ...args: string[]) => Promise<string>>;

export type OperatorCommand = [name: keyof typeof operatorCommands, ...args: string[]];
