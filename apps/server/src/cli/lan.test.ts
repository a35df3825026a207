import { createPrivateKey, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from 'node:tls';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { AUTHORITY_PATH, lanOptions } from './lan';

test('a phone that installs the certificate on offer trusts this server, whose key can vouch for nothing else', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'convoy-lan-'));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  const { tls, extend } = await lanOptions(dataDir, ['192.168.1.20']);
  const http = Fastify({ https: tls });
  extend(http);
  await http.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => http.close());

  const { body: ca, headers } = await http.inject(AUTHORITY_PATH);
  expect(headers['content-type']).toBe('application/x-x509-ca-cert');
  const socket = connect({ host: '127.0.0.1', port: http.server.address().port, ca });
  await once(socket, 'secureConnect');
  socket.destroy();
  const [authority, server] = [ca, tls.cert].map((pem) => new X509Certificate(pem));
  expect([authority.ca, server.ca, server.checkIP('192.168.1.20')]).toEqual([true, false, '192.168.1.20']);

  const path = join(dataDir, 'lan-certificate.json');
  expect((await readFile(path, 'utf8')).match(/BEGIN [\w ]*PRIVATE KEY/g)).toHaveLength(1);
  expect(authority.checkPrivateKey(createPrivateKey(tls.key))).toBe(false);
  expect((await lanOptions(dataDir, ['192.168.1.20'])).tls).toEqual(tls);
  // As 0.1.0 stored it, with nothing to install.
  await writeFile(path, JSON.stringify(tls));
  expect((await lanOptions(dataDir, ['192.168.1.20'])).tls).not.toEqual(tls);
});
