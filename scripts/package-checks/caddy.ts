import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Its own certificate authority, on loopback alone: it asks no outside host, and changes no trust store. */
const TEST_OPTIONS = [
  'admin off',
  'local_certs',
  'skip_install_trust',
  'auto_https disable_redirects',
  'ocsp_stapling off',
];

export interface Caddy {
  authorityFile: string;
  /** Gives all that it logged. */
  stop(): Promise<string>;
}

/** Runs a Caddyfile as it is shipped, but for its two addresses and where its certificate comes from. */
export async function startCaddy(
  caddyfile: string,
  home: string,
  port: number,
  serverPort: string,
): Promise<Caddy> {
  const config = (await readFile(caddyfile, 'utf8'))
    .replace('{', ['{', ...TEST_OPTIONS].join('\n\t'))
    .replace('convoy.example.org {', `localhost:${port} {\n\tbind 127.0.0.1`)
    .replace('127.0.0.1:3000', `127.0.0.1:${serverPort}`);
  await writeFile(join(home, 'Caddyfile'), config);
  const child = spawn('caddy', ['run'], {
    cwd: home,
    env: { PATH: process.env.PATH, HOME: home, XDG_DATA_HOME: home },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const closed = once(child, 'close');
  let log = '';
  await new Promise<void>((resolve, reject) => {
    child.stderr.setEncoding('utf8').on('data', (text: string) => {
      log += text;
      if (log.includes('certificate obtained successfully') && log.includes('serving initial configuration'))
        resolve();
    });
    closed.then(
      () => reject(new Error(`Caddy stopped:\n${log}`)),
      (cause: unknown) => reject(new Error('This test needs caddy on the PATH.', { cause })),
    );
  });
  return {
    authorityFile: join(home, 'caddy/pki/authorities/local/root.crt'),
    async stop() {
      child.kill();
      await closed;
      return log;
    },
  };
}
