import { once } from 'node:events';
import startServer from '../../../../e2e/support/global-setup';

const stop = await startServer();
process.send(process.env.E2E_URL);
await once(process, 'disconnect');
await stop();
