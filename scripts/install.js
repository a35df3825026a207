// Plain JavaScript: this runs before anything that could load TypeScript is installed.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed-lockfile';
const lockfileHash = () => createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== lockfileHash()) {
  console.error('Installing dependencies…');
  const command = existsSync('node_modules') ? 'install' : 'ci';
  execSync(`npm ${command} --include=dev --loglevel=error`, { stdio: ['ignore', 2, 2] });
  writeFileSync(STAMP, lockfileHash());
}
