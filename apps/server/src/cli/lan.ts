import { X509Certificate } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@convoy/core';
import { generate } from 'selfsigned';

interface Certificate {
  key: string;
  cert: string;
}

const ALT_NAME_DNS = 2;
const ALT_NAME_IP = 7;

export function lanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function covers({ cert }: Certificate, addresses: string[]): boolean {
  const certificate = new X509Certificate(cert);
  return (
    Date.parse(certificate.validTo) > Date.now() + 7 * DAY_MS &&
    addresses.every((ip) => certificate.checkIP(ip))
  );
}

/** Browsers give location and microphone only over HTTPS. The certificate is kept, so each phone accepts it once. */
export async function lanCertificate(dataDir: string, addresses: string[]): Promise<Certificate> {
  const path = join(dataDir, 'lan-certificate.json');
  const kept = await readFile(path, 'utf8')
    .then<Certificate>(JSON.parse)
    .catch(() => null);
  if (kept && covers(kept, addresses)) return kept;

  const ips = ['127.0.0.1', ...addresses].map((ip) => ({ type: ALT_NAME_IP, ip }) as const);
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'Car Convoy Social' }], {
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: ALT_NAME_DNS, value: 'localhost' }, ...ips] },
      { name: 'extKeyUsage', serverAuth: true },
    ],
  });
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeFile(path, JSON.stringify({ key, cert }), { mode: 0o600 });
  return { key, cert };
}
