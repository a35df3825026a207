import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { copyFile, truncate } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { dataDirWithIsland, useIslandServer } from '../../test/regions';
import { scratchDir } from '../../test/test-server';
import { Region } from '../geo/regions/region';
import { whyItCannotRun } from '../geo/valhalla/load-fault';
import { TOOLS_DIR } from '../geo/valhalla/valhalla';
import { examine } from './doctor';

const server = useIslandServer();

function examineWith(changes, mailTo) {
  const { DATA_DIR, SMTP_URL, DATABASE_URL } = server.settings;
  const healthy = {
    DATA_DIR,
    SMTP_URL,
    DATABASE_URL,
    PORT: String(server.running.port),
    PUBLIC_URL: server.url,
  };
  return examine({ ...healthy, ...changes }, mailTo);
}

const failuresWith = async (changes) =>
  (await examineWith(changes))
    .filter(({ verdict }) => verdict === 'FAIL')
    .map(({ subject, found, remedy }) => `${subject}: ${found} ${remedy}`);

const matching = (...patterns) => patterns.map((pattern) => expect.stringMatching(pattern));

async function listen(standIn) {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => standIn.close().closeAllConnections());
  return `127.0.0.1:${standIn.address().port}`;
}

test('a healthy server passes, having really routed and sent mail', async () => {
  const findings = await examineWith({}, 'volunteer@example.com');
  expect(findings.filter(({ verdict }) => verdict === 'FAIL')).toEqual([]);
  expect(findings.map(({ found }) => found)).toEqual(
    expect.arrayContaining(
      matching(
        /free in/,
        /^(Embedded, \d+|Postgres \d+)/,
        /gives routes/,
        /test was sent/,
        /voice get through/,
      ),
    ),
  );
});

test('each wrong setting is named', async () => {
  expect(await failuresWith({ PORT: 'http', SMTP_URL: 'mail' })).toEqual(
    matching(/PORT: must/, /SMTP_URL: must/),
  );
});

test('whatever does not answer gets its remedy, and no password is printed', async () => {
  const dead = await listen(createServer().on('connection', (socket) => socket.destroy()));
  const failures = await failuresWith({
    DISK_RESERVE_MB: '1e9',
    DATABASE_URL: `postgres://convoy:hush@${dead}/convoy`,
    VALHALLA_URL: `http://${dead}`,
    TILES_URL: `http://${dead}/{z}/{x}/{y}?key=hush`,
    SMTP_URL: `smtp://club:hush@${dead}`,
    PUBLIC_URL: `https://${dead}`,
  });
  expect(failures).toEqual(
    matching(
      /^Settings.*TRUST_PROXY=1/,
      /^Disk.*uploads are refused/,
      /^Database.*DATABASE_URL/,
      /^Maps.*VALHALLA_URL/,
      /^Maps.*TILES_URL/,
      /^Mail.*SMTP_URL/,
      /^Address.*Start the proxy/,
    ),
  );
  expect(failures.join()).not.toContain('hush');
});

test('a proxy that passes pages, but no sockets or large uploads, is found out', async () => {
  const proxy = createServer((request, response) => response.end('{"status":"ok"}'));
  proxy.on('checkContinue', (request, response) => response.writeHead(413).end());
  expect(await failuresWith({ PUBLIC_URL: `http://${await listen(proxy)}` })).toEqual(
    matching(/pass WebSockets/, /over 200 MB/),
  );
});

test('a half-copied region, a wrong data folder and a public server without mail are found out', async () => {
  const DATA_DIR = await dataDirWithIsland();
  await truncate(Region.allIn(DATA_DIR)[0].atlasFile, 1000);
  expect(await failuresWith({ DATA_DIR, SMTP_URL: '' })).toEqual(
    matching(/Finish copying/, /codes are printed/),
  );
  const elsewhere = join(DATA_DIR, 'elsewhere');
  expect(await failuresWith({ DATA_DIR: elsewhere })).toEqual(matching(/does not exist/));
  expect(existsSync(elsewhere)).toBe(false);
});

test.runIf(process.platform === 'linux')('a Valhalla that lacks a library says which', async () => {
  const bare = await scratchDir();
  await copyFile(join(TOOLS_DIR, 'valhalla_build_tiles'), join(bare, 'valhalla_build_tiles'));
  expect(whyItCannotRun(bare)).toMatch(/^Valhalla needs lib\S+\.so.*apt install lib/);
  expect(whyItCannotRun(TOOLS_DIR)).toBeNull();
});
