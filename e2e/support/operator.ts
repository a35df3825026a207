import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs a `convoy` command against the tests' server, as its operator would. */
export const convoyCommand = (...args) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'apps/server/src/cli/main.ts', ...args], {
    env: { ...process.env, DATA_DIR: process.env.E2E_DATA_DIR },
  });
