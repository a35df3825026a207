import { RouteLine } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { signUp } from '../apps/server/test/accounts';
import { join, NEW_CONVOY } from '../apps/server/test/convoys';
import { planOf } from '../apps/server/test/plans';
import { button, expect, serverUrl, test } from './support/fixtures';
import { rowOf, shown, tab } from './support/scenes';

const { harbour, summit } = ISLAND_PLACES;

/** Runs in a page, which has no voices. */
function recordSpeech() {
  window.spoken = [];
  speechSynthesis.speak = (utterance) => {
    window.spoken.push(`${utterance.lang}: ${utterance.text}`);
    setTimeout(() => utterance.dispatchEvent(new Event('end')));
  };
  Object.defineProperty(speechSynthesis, 'speaking', { value: true });
}

/** Opens nothing of the app yet, and gathers the languages that it, or its service worker, will download. */
async function visitIn(visit, locale, options) {
  const visitor = await visit('driver', { locale, path: '/healthz', ...options });
  const downloaded = new Set();
  visitor.context.on('request', (request) => {
    const [, language] = /\/(de|fr|es)-\w+\.js/.exec(request.url()) ?? [];
    if (language) downloaded.add(language);
  });
  await visitor.context.addInitScript(recordSpeech);
  return { ...visitor, downloaded, spoken: () => visitor.page.evaluate(() => window.spoken) };
}

test('languages: a German leader and a French member each read and hear one drive in their own, with no signal too', async ({
  visit,
}) => {
  const user = await signUp(serverUrl(), 'lead');
  const plan = await planOf(user, harbour, [], summit);
  const line = new RouteLine(plan.route);
  const destination = { destName: summit.name, destLat: summit.lat, destLon: summit.lon };
  const { id, code } = await user.api.convoys.create({ name: 'Sunday run', ...destination, plan });
  const leader = await visitIn(visit, 'de-DE', { user, at: line.at(200) });
  const member = await visitIn(visit, 'fr-FR', { at: line.at(100), serviceWorkers: 'allow' });
  await join(member, code);
  await user.api.convoys.start({ id });
  await Promise.all([leader, member].map(({ page }) => page.goto(`/convoys/${id}`)));

  await expect(leader.page.getByTestId('turn-card')).toContainText('2. Ausfahrt · Pass Road');
  await expect(member.page.getByTestId('turn-card')).toContainText('Sortie 2 · Pass Road');
  await expect(shown(leader.page, /\d,\d km/)).toBeVisible();
  await expect(member.page.locator('html')).toHaveAttribute('lang', 'fr');
  await expect(rowOf(member, leader)).not.toContainText('Sans partage');

  await button(leader.page, 'Meldung').click();
  await button(leader.page, 'Anhalten').click();
  await expect(shown(member.page, `Arrêtez-vous · @${leader.handle}`)).toBeVisible();
  await expect
    .poll(member.spoken)
    .toContainEqual(expect.stringMatching(/^fr: Arrêtez-vous, de la part de lead/));
  for (const [{ page }, alert] of [
    [leader, 'Anhalten'],
    [member, 'Arrêtez-vous'],
  ]) {
    await button(page, /^Chat/).click();
    await expect(page.getByRole('dialog').getByText(new RegExp(`^${alert} · @`))).toBeVisible();
  }
  await leader.page.close();

  await member.page.waitForFunction(() => navigator.serviceWorker.controller);
  // Only what the app kept may be used.
  await (await member.context.newCDPSession(member.page)).send('Network.clearBrowserCache');
  await member.context.setOffline(true);
  await member.moveTo(line.at(line.stepsM[1] - 250));
  await member.page.reload();
  await expect(member.page.getByTestId('turn-card')).toContainText('Sortie 2 · Pass Road');
  await expect
    .poll(member.spoken)
    .toContain('fr: Dans 250 mètres, Au rond-point, prenez la deuxième sortie sur Pass Road');
  expect([[...leader.downloaded], [...member.downloaded]]).toEqual([['de'], ['fr']]);
});

test('languages: Settings changes it in place, for what the server words too, and the account remembers', async ({
  visit,
}) => {
  const { page, api, id, downloaded } = await visitIn(visit, 'en-GB');
  const host = await signUp(serverUrl(), 'host');
  const convoy = await host.api.convoys.create(NEW_CONVOY);
  await host.api.convoys.invite({ id: convoy.id, userIds: [id] });
  await page.goto('/');
  await button(page, /^Notifications/).click();
  await expect(shown(page, `@${host.handle} invites you to drive.`)).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Profile').click();
  await button(page, 'Settings').click();
  await button(page, /Language|Same as this device/).click();
  expect([...downloaded]).toEqual([]);

  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await expect(page).toHaveURL(/\/settings$/);
  expect(await api.account.get()).toMatchObject({ language: 'es', deviceLocale: 'en-GB' });
  await button(page, 'Atrás').click();
  await tab(page, 'Muro').click();
  await button(page, /^Notificaciones/).click();
  await expect(shown(page, `@${host.handle} te invita a rodar.`)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Notificaciones' })).toBeVisible();
  expect([...downloaded]).toEqual(['es']);
});
