import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { connect } from 'node:net';
import { API_PREFIX, LIVE_PATH, MAX_CLIP_BYTES, VOICE_PATH } from '@convoy/contract';
import { WebSocket } from 'ws';
import type { Settings } from '../runtime/settings';
import { failed, type Finding, passed, reasonOf, rootCauseOf, warned } from './finding';

const TIMEOUT_MS = 8000;
const LOOPBACK = ['127.0.0.1', '::1', 'localhost'];

export async function checkProxySettings({ PUBLIC_URL, TRUST_PROXY, HOST }: Settings): Promise<Finding[]> {
  if (PUBLIC_URL?.startsWith('https:') && TRUST_PROXY === 0)
    return [
      failed(
        'All members seem to come from the proxy’s address, and share its limits.',
        'Set TRUST_PROXY=1.',
      ),
    ];
  if (TRUST_PROXY > 0 && !LOOPBACK.includes(HOST))
    return [
      warned(
        `Whoever reaches ${HOST} without the proxy can claim any address.`,
        'Unset HOST, unless a firewall or a container keeps the port private.',
      ),
    ];
  return [passed('All are valid.')];
}

export async function checkListening({ HOST, PORT }: Settings): Promise<Finding[]> {
  const socket = connect(PORT, HOST);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return [passed(`Listening on ${HOST}:${PORT}.`)];
  } catch (error) {
    return [
      failed(reasonOf(error), 'Start the server. Under systemd, see why it stopped: journalctl -u convoy'),
    ];
  } finally {
    socket.destroy();
  }
}

function remedyForUnreachable(error: unknown): string {
  const code = String(rootCauseOf(error).code);
  if (/ENOTFOUND|EAI_AGAIN/.test(code))
    return 'Point the name’s DNS record at this machine, and wait for it to spread.';
  if (/CERT|SSL|TLS|SIGNATURE/.test(code))
    return 'The proxy has no valid certificate. See why: journalctl -u caddy';
  return 'Start the proxy, open ports 80 and 443, and check that the name points at this machine.';
}

async function checkAnswer(url: string): Promise<Finding> {
  try {
    const response = await fetch(`${url}/healthz`, {
      signal: AbortSignal.timeout(TIMEOUT_MS),
      redirect: 'manual',
    });
    return (await response.text()) === '{"status":"ok"}'
      ? passed(`${url} answers.`)
      : failed(
          `${url}/healthz gave ${response.status}, not this server’s all-clear.`,
          'Have the proxy pass everything to HOST and PORT, and mend what fails above.',
        );
  } catch (error) {
    return failed(`${url}: ${reasonOf(error)}`, remedyForUnreachable(error));
  }
}

async function checkSockets(url: string): Promise<Finding> {
  try {
    for (const path of [LIVE_PATH, VOICE_PATH]) {
      const socket = new WebSocket(url.replace('http', 'ws') + path, { handshakeTimeout: TIMEOUT_MS });
      await once(socket, 'open');
      socket.terminate();
    }
    return passed('Sockets for positions and voice get through.');
  } catch (error) {
    return failed(
      `Positions and voice do not get through: ${reasonOf(error)}`,
      'Have the proxy pass WebSockets.',
    );
  }
}

/** Only announces the upload: a proxy with a lower limit refuses on reading its length. */
async function checkUploads(url: string): Promise<Finding> {
  const size = `${MAX_CLIP_BYTES / 1e6} MB`;
  const request = (url.startsWith('https:') ? https : http).request(`${url}${API_PREFIX}/media`, {
    method: 'POST',
    headers: { 'content-length': MAX_CLIP_BYTES, expect: '100-continue' },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const { statusCode } = await new Promise<{ statusCode?: number }>((resolve, reject) =>
    request.on('information', resolve).on('response', resolve).on('error', reject),
  ).finally(() => request.destroy());
  return statusCode === 413
    ? failed('The proxy refuses large clips.', `Raise its limit on a request’s body to over ${size}.`)
    : passed(`An upload announced as ${size} is not refused.`);
}

export async function checkPublicAddress({ PUBLIC_URL: url }: Settings): Promise<Finding[]> {
  const putProxy = 'Put a TLS proxy in front, and set PUBLIC_URL to its https address.';
  if (!url) return [warned('PUBLIC_URL is not set.', putProxy)];
  const isSecure = url.startsWith('https:') || LOOPBACK.includes(new URL(url).hostname);
  if (!isSecure) return [failed('Browsers give no location or microphone over plain HTTP.', putProxy)];
  const answer = await checkAnswer(url);
  return answer.verdict === 'ok' ? [answer, await checkSockets(url), await checkUploads(url)] : [answer];
}
