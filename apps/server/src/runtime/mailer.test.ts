import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from './log';
import { createMailer } from './mailer';
import { readSettings } from './settings';

/** Sends one mail through a real SMTP server on loopback, whose certificate is its own. */
async function sendThrough(options) {
  const logins = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ password, secure });
      done(null, { user: username });
    },
    onData: (stream, _session, done) => stream.resume().on('end', done),
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const SMTP_URL = `smtp://club:secret@127.0.0.1:${smtp.server.address().port}?tls.rejectUnauthorized=false`;
  const settings = readSettings({ SMTP_URL, LOG_LEVEL: 'silent' });
  const error = await createMailer(settings, createLog(settings))
    .send({ to: 'driver@example.com', subject: 'Code', text: '123456' })
    .catch((refusal) => refusal);
  return { logins, error };
}

test('the mail password is sent only once the connection is encrypted', async () => {
  expect(await sendThrough({})).toEqual({ logins: [{ password: 'secret', secure: true }] });
  expect(await sendThrough({ disabledCommands: ['STARTTLS'] })).toMatchObject({
    logins: [],
    error: { status: 503 },
  });
});

test.each([
  ['onRcptTo', 550, 400, /refused that address/],
  ['onRcptTo', 450, 503, /Try again/],
  ['onMailFrom', 550, 503, /whoever runs this server/],
])('a refusal at %s with %i says what can be done', async (step, responseCode, status, words) => {
  const refuse = (_address, _session, done) => done(Object.assign(new Error('No'), { responseCode }));
  expect((await sendThrough({ [step]: refuse })).error).toMatchObject({
    status,
    message: expect.stringMatching(words),
  });
});

test('Compose does not start a public server that would log its sign-in codes', async () => {
  const compose = await readFile(new URL('../../../../compose.yaml', import.meta.url), 'utf8');
  expect(compose).toMatch(/SMTP_URL: \$\{SMTP_URL:\?/);
});

test('compose.yaml keeps requests, which can hold a place, out of its proxy’s log', async () => {
  const compose = await readFile(new URL('../../../../compose.yaml', import.meta.url), 'utf8');
  expect(compose).toMatch(/target: \/etc\/caddy\/Caddyfile.*request delete/s);
});
