import { User } from '@convoy/contract';
import { streamText, type ZipEntry } from '../../runtime/streams';
import { type Accounts, toUser } from './accounts';

/** How many ordinary rows an export reads at once. */
export const EXPORT_PAGE_SIZE = 200;

type Part = (userId: string) => Promise<unknown> | AsyncIterable<unknown>;
type Files = (userId: string) => AsyncIterable<ZipEntry>;

/** "Export my data". Each feature adds what it holds about an account. */
export class DataExport {
  private readonly parts = new Map<string, Part>();
  private readonly fileSources: Files[] = [];

  constructor({ accounts }: { accounts: Accounts }) {
    this.add('account', async (userId) => User.parse(toUser(await accounts.get(userId))));
  }

  /**
   * `part` gives JSON, or the rows of a list that can grow without limit. It has no secrets, and names only what the
   * account may still see.
   */
  add(name: string, part: Part): void {
    if (this.parts.has(name)) throw new Error(`The export already has a part named ${name}`);
    this.parts.set(name, part);
  }

  addFiles(files: Files): void {
    this.fileSources.push(files);
  }

  async *json(userId: string): AsyncIterable<string> {
    let beforePart = '{';
    for (const [name, part] of this.parts) {
      yield `${beforePart}\n${JSON.stringify(name)}: `;
      beforePart = ',';
      const value = part(userId);
      if (Symbol.asyncIterator in value) yield* jsonList(value);
      else yield JSON.stringify(await value, null, 2);
    }
    yield '\n}\n';
  }

  async *files(userId: string): AsyncIterable<ZipEntry> {
    yield { name: 'account.json', content: streamText(this.json(userId)) };
    for (const files of this.fileSources) yield* files(userId);
  }
}

async function* jsonList(rows: AsyncIterable<unknown>): AsyncIterable<string> {
  let beforeRow = '';
  yield '[';
  for await (const row of rows) {
    yield `${beforeRow}\n  ${JSON.stringify(row)}`;
    beforeRow = ',';
  }
  yield '\n]';
}
