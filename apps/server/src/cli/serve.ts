import { Command } from 'commander';
import QRCode from 'qrcode';
import { readSettings } from '../runtime/settings';
import { startServer } from '../server';
import { lanAddresses, lanCertificate } from './lan';
import { closeOnSignal } from './signals';

async function serve({ lan }: { lan?: boolean }): Promise<void> {
  const settings = readSettings({ ...process.env, ...(lan && { HOST: '0.0.0.0' }) });
  const addresses = lan ? lanAddresses() : [];
  const tls = lan ? await lanCertificate(settings.DATA_DIR, addresses) : undefined;
  const server = await startServer(settings, { tls });
  closeOnSignal(server.close);

  console.log(`\nCar Convoy Social is running at ${settings.PUBLIC_URL ?? server.url}`);
  for (const address of addresses) {
    const url = `https://${address}:${server.port}`;
    console.log(`\nOn a phone on this network, open ${url} and accept the certificate:`);
    console.log(await QRCode.toString(url, { type: 'terminal', small: true }));
  }
  if (lan && addresses.length === 0) console.log('This machine is on no network that a phone could reach.');
  if (!settings.SMTP_URL) console.log('SMTP_URL is not set, so sign-in codes are printed here.');
}

export const serveCommand = new Command('serve')
  .description('serve the API, sockets and web app')
  .option('--lan', 'open the server to phones on this network, over HTTPS')
  .action(serve);
