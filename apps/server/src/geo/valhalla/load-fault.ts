import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

/** Null where it can. Its package brings most of its libraries, but takes a few from the system. */
export function whyItCannotRun(toolsDir: string): string | null {
  const { status, stderr, error } = spawnSync(join(toolsDir, 'valhalla_build_tiles'), ['--version'], {
    encoding: 'utf8',
  });
  if (status === 0) return null;
  const reason = error?.message ?? stderr.trim();
  const library = /(lib[\w.+-]+): cannot open shared object/.exec(reason)?.[1];
  return library
    ? `Valhalla needs ${library}, so routes are direct lines. Install it (on Debian, apt install ${library.replace('.so.', '')}), run convoy region update, and restart.`
    : `Valhalla does not run here (${reason}), so routes are direct lines. Set VALHALLA_URL for road routes.`;
}
