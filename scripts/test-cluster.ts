import { spawnSync } from 'node:child_process';
import { startPostgres } from '../apps/server/test/backing-services';

// Runs the server's tests on real Postgres, and the tests of several nodes.
const postgres = await startPostgres();
const { status } = spawnSync('vitest', ['run', '--project', 'server', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
});
await postgres.remove();
process.exitCode = status ?? 1;
