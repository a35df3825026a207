const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

// A process of its own, since Jest would load the server through React Native's Babel preset.
module.exports = async () => {
  const script = join(__dirname, 'server.mts');
  const server = spawn(process.execPath, ['--import', 'tsx', script], {
    cwd: join(__dirname, '../../../..'),
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const [url] = await Promise.race([once(server, 'message'), once(server, 'exit').then(() => [])]);
  if (!url) throw new Error('The server did not start');
  process.env.TEST_SERVER_URL = url;
  globalThis.testServer = server;
};
