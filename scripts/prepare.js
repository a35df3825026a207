// npm runs this for `npm pack` and for an install from git, which both need the package built, and for an install in
// a checkout, which does not.
import { execSync } from 'node:child_process';

const isLocalInstall =
  ['ci', 'install', 'uninstall'].includes(process.env.npm_command) &&
  process.env.npm_config_local_prefix === process.cwd();
if (!isLocalInstall) execSync('tsx scripts/build-package.ts', { stdio: ['ignore', 2, 2] });
