import { User } from '@convoy/contract';
import { type Accounts, toUser } from './accounts';

type Part = (userId: string) => Promise<unknown>;

/** "Export my data". Each feature adds what it holds about an account. */
export class DataExport {
  private readonly parts = new Map<string, Part>();

  constructor({ accounts }: { accounts: Accounts }) {
    this.add('account', async (userId) => User.parse(toUser(await accounts.get(userId))));
  }

  /** `part` gives JSON, with no secrets and nothing private to anyone else. */
  add(name: string, part: Part): void {
    if (this.parts.has(name)) throw new Error(`The export already has a part named ${name}`);
    this.parts.set(name, part);
  }

  async collect(userId: string): Promise<Record<string, unknown>> {
    const collected: Record<string, unknown> = {};
    for (const [name, part] of this.parts) collected[name] = await part(userId);
    return collected;
  }
}
