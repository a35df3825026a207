import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** A new, empty database on the server that `npm run test:cluster` started. Undefined outside that command. */
export async function freshPostgresUrl(): Promise<string | undefined> {
  const serverUrl = process.env.TEST_POSTGRES_URL;
  if (!serverUrl) return undefined;
  const name = `test_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, serverUrl).href;
}
