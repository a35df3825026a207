import { randomUUID, X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@convoy/core';
import { generate } from 'selfsigned';
import type { HttpOptions } from '../http-server';

interface Certificate {
  key: string;
  cert: string;
  /** The certificate that signed `cert`, which is what a phone installs. */
  authority?: string;
}

export const AUTHORITY_PATH = '/certificate.crt';

const ALT_NAME_DNS = 2;
const ALT_NAME_IP = 7;

export function lanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function covers({ cert, authority }: Certificate, addresses: string[]): boolean {
  const certificate = new X509Certificate(cert);
  return (
    authority !== undefined &&
    Date.parse(certificate.validTo) > Date.now() + 7 * DAY_MS &&
    addresses.every((ip) => certificate.checkIP(ip))
  );
}

/** The authority's key is never stored, so a phone that trusts it trusts this one certificate and no other, ever. */
async function createCertificate(addresses: string[]): Promise<Certificate> {
  const name = `Car Convoy Social ${randomUUID().slice(0, 8)}`;
  const authority = await generate([{ name: 'commonName', value: name }], {
    algorithm: 'sha256',
    extensions: [
      { name: 'basicConstraints', cA: true, pathLenConstraint: 0, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });
  const ips = ['127.0.0.1', ...addresses].map((ip) => ({ type: ALT_NAME_IP, ip }) as const);
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'Car Convoy Social' }], {
    algorithm: 'sha256',
    ca: { key: authority.private, cert: authority.cert },
    extensions: [
      { name: 'basicConstraints', cA: false, critical: true },
      { name: 'subjectAltName', altNames: [{ type: ALT_NAME_DNS, value: 'localhost' }, ...ips] },
      { name: 'extKeyUsage', serverAuth: true },
    ],
  });
  return { key, cert, authority: authority.cert };
}

/** It is kept, so each phone installs it once. */
async function lanCertificate(dataDir: string, addresses: string[]): Promise<Certificate> {
  const path = join(dataDir, 'lan-certificate.json');
  const kept = existsSync(path) && (JSON.parse(await readFile(path, 'utf8')) as Certificate);
  if (kept && covers(kept, addresses)) return kept;
  const created = await createCertificate(addresses);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeFile(`${path}.new`, JSON.stringify(created), { mode: 0o600, flush: true });
  await rename(`${path}.new`, path);
  return created;
}

/**
 * Browsers give location and microphone only over HTTPS. Accepting a certificate's warning is not enough for a service
 * worker, nor in Safari for sockets, so the server also hands out one to install.
 */
export async function lanOptions(dataDir: string, addresses: string[]): Promise<HttpOptions> {
  const { key, cert, authority } = await lanCertificate(dataDir, addresses);
  return {
    tls: { key, cert },
    extend: (http) =>
      void http.get(AUTHORITY_PATH, (_request, reply) =>
        reply.type('application/x-x509-ca-cert').send(authority),
      ),
  };
}
