import { Command } from 'commander';
import QRCode from 'qrcode';
import type { Application } from '../application';
import { PUBLIC_MAPS } from '../geo/outside/terms';
import { HAS_VALHALLA, NO_VALHALLA } from '../geo/valhalla/valhalla';
import { hasWorldAtlas } from '../geo/world/world-atlas';
import { readSettings } from '../runtime/settings';
import { closeOnSignal } from './signals';

const PUBLIC_MAPS_WARNING = `Outside your regions, maps come from public servers, which are for trying the product and not for a club's daily use.
They see this server's address, and: valhalla1.openstreetmap.de, where each route starts and ends, which includes
drivers' live positions; photon.komoot.io, what is searched for and near where; tiles.openfreemap.org, which areas are viewed.`;

async function describeMaps({ services, infrastructure }: Application): Promise<string> {
  const names = (await services.regions.all()).map(({ name }) => name);
  const program = process.env.npm_lifecycle_event === 'convoy' ? 'npm run convoy --' : 'convoy';
  const command = `Add your own area with: ${program} region add <an .osm.pbf file, or a name like bavaria>`;
  if (names.length > 0) return `Regions: ${names.join(', ')}.${HAS_VALHALLA ? '' : ` ${NO_VALHALLA}`}`;
  return infrastructure.settings.VALHALLA_URL
    ? command
    : `There is no road data yet, so routes are direct lines.\n${command}`;
}

async function serve({ lan, publicMaps }: { lan?: boolean; publicMaps?: boolean }): Promise<void> {
  const settings = readSettings({
    ...(publicMaps && PUBLIC_MAPS),
    ...process.env,
    ...(lan && { HOST: '0.0.0.0' }),
  });
  const { startServer } = await import('../server');
  const { AUTHORITY_PATH, lanAddresses, lanOptions } = await import('./lan');
  const addresses = lan ? lanAddresses() : [];
  const server = await startServer(settings, lan ? await lanOptions(settings.DATA_DIR, addresses) : {});
  closeOnSignal(server.close);
  const warming = server.services.places.warmUp();
  // A checkout's first start also builds the world's atlas, for which only search and the map wait.
  if (hasWorldAtlas()) await warming;
  else warming.catch((err: unknown) => server.infrastructure.log.error({ err }, 'preparing search failed'));

  console.log(`\nCar Convoy Social is running at ${settings.PUBLIC_URL ?? server.url}`);
  for (const address of addresses) {
    const url = `https://${address}:${server.port}`;
    console.log(`\nOn a phone on this network, open ${url} and accept the certificate:`);
    console.log(await QRCode.toString(url, { type: 'terminal', small: true }));
    console.log(
      `For an iPhone, or to open the app with no signal, also install and trust ${url}${AUTHORITY_PATH}`,
    );
  }
  if (lan && addresses.length === 0) console.log('This machine is on no network that a phone could reach.');
  console.log(publicMaps ? PUBLIC_MAPS_WARNING : await describeMaps(server));
  if (!settings.SMTP_URL) console.log('SMTP_URL is not set, so sign-in codes are printed here.');
}

export const serveCommand = new Command('serve')
  .description('serve the API, sockets and web app')
  .option('--lan', 'open the server to phones on this network, over HTTPS')
  .option('--public-maps', 'use public servers for routes, search and tiles outside your regions')
  .action(serve);
