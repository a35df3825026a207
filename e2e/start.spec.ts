import { spawnServer } from '../apps/server/test/server-process';
import { expect, test } from './support/fixtures';

test('npm start serves the app, and SIGTERM sent to npm stops the server', async ({ page, request }) => {
  const environment = { DATA_DIR: test.info().outputPath('data') };
  const server = await spawnServer(['start'], environment, undefined, [process.env.npm_execpath]);
  try {
    await page.goto(server.url);
    await expect(page.getByRole('heading', { name: 'Drive together.' })).toBeVisible();
    await page.close();
  } finally {
    await server.stop();
  }
  await expect(request.get(server.url)).rejects.toThrow(/ECONNREFUSED/);
});
