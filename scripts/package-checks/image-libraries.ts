import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** What any Debian has, however slim, because dpkg, apt and login need it. */
const IN_EVERY_DEBIAN = /^lib(c|m|dl|rt|pthread|resolv|gcc_s|stdc\+\+|md|selinux|pcre2-8|crypt)\.so/;

/** No Docker engine runs in CI, so the image is held against what Valhalla takes from this system. */
export function checkImageLibraries(program: string): void {
  const toolsDir = join(program, '../../@valhallajs/valhallajs/linux', process.arch);
  const listing = execFileSync('ldd', ['./valhalla_node.node', './valhalla_build_tiles'], {
    cwd: toolsDir,
    encoding: 'utf8',
  });
  const installed =
    /apt-get install (.*?) &&/.exec(readFileSync('Dockerfile', 'utf8'))?.[1]?.split(' ') ?? [];
  for (const [, library = ''] of listing.matchAll(/(\S+) => (?:not found|(?:\/usr)?\/lib)/g))
    assert.ok(
      IN_EVERY_DEBIAN.test(library) || installed.includes(library.replace('.so.', '')),
      `The Dockerfile installs nothing for ${library}`,
    );
}
