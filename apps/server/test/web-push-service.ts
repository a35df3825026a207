import {
  createDecipheriv,
  createECDH,
  type ECDH,
  hkdfSync,
  randomBytes,
  randomUUID,
  verify,
} from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import https from 'node:https';
import { type AddressInfo, connect } from 'node:net';
import type { Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { WebPushPayload, WebPushSubscription } from '@convoy/contract';

const MAX_BODY_BYTES = 4096;
const REAL_SERVICES = /\.(googleapis|google|mozilla|apple|windows)\.com$/;

export interface SubscribedBrowser {
  subscription: WebPushSubscription;
  received: (WebPushPayload & { ttlS: number })[];
  /** What its push service answers in place of 201. */
  failure?: number | 'connection lost';
  serverKey: string;
  ownKey: ECDH;
}

/** RFC 8291, as a browser does it. It shares no code with the library that encrypts. */
function decrypt(body: Buffer, { ownKey, subscription }: SubscribedBrowser): WebPushPayload {
  const derive = (secret: Buffer, salt: Buffer, info: Buffer | string, length: number): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, salt, info, length));
  const [salt, senderKey, record] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), ownKey.getPublicKey(), senderKey]);
  const secret = derive(
    ownKey.computeSecret(senderKey),
    Buffer.from(subscription.keys.auth, 'base64url'),
    info,
    32,
  );
  const decipher = createDecipheriv(
    'aes-128-gcm',
    derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
    derive(secret, salt, 'Content-Encoding: nonce\0', 12),
  ).setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString()) as WebPushPayload;
}

/** RFC 8292: signed with the key that the browser subscribed with, for this service, for at most a day. */
function isAuthorised({ headers }: IncomingMessage, serverKey: string): boolean {
  const [, signed = '', claims = '', signature = '', namedKey] =
    /^vapid t=([\w-]+\.([\w-]+))\.([\w-]+), ?k=([\w-]+)$/.exec(headers.authorization ?? '') ?? [];
  if (namedKey !== serverKey) return false;
  const point = Buffer.from(serverKey, 'base64url');
  const key = {
    kty: 'EC',
    crv: 'P-256',
    x: point.toString('base64url', 1, 33),
    y: point.toString('base64url', 33),
  };
  const { aud, exp, sub } = JSON.parse(Buffer.from(claims, 'base64url').toString()) as {
    aud: string;
    exp: number;
    sub: string;
  };
  const leftS = exp - Date.now() / 1000;
  return (
    verify(
      'sha256',
      Buffer.from(signed),
      { key, format: 'jwk', dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url'),
    ) &&
    aud === `https://${headers.host}` &&
    leftS > 0 &&
    leftS <= 86_400 &&
    /^(https|mailto):(?!.*localhost)/.test(sub)
  );
}

/** A stand-in for the browsers' push services, and for the browsers behind them. */
class WebPushService {
  private readonly browsers = new Map<string, SubscribedBrowser>();
  private readonly http = createServer((request, response) => {
    void this.answer(request).then((status) =>
      status === 'connection lost'
        ? response.destroy()
        : response.writeHead(status, { 'retry-after': '120' }).end(),
    );
  });

  /** From here on, this process's requests to a real push service end here instead. */
  async takeOverHttps(): Promise<void> {
    if (this.http.listening) return;
    await once(this.http.listen(0, '127.0.0.1').unref(), 'listening');
    const { port } = this.http.address() as AddressInfo;
    const agent = https.globalAgent as https.Agent & { createConnection(options: { host: string }): Duplex };
    const connectForReal = agent.createConnection.bind(agent);
    agent.createConnection = (options: { host: string }): Duplex =>
      REAL_SERVICES.test(options.host) ? connect(port, '127.0.0.1') : connectForReal(options);
  }

  subscribe(serverKey: string, origin = 'https://fcm.googleapis.com'): SubscribedBrowser {
    const ownKey = createECDH('prime256v1');
    const keys = { p256dh: ownKey.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') };
    const endpoint = `${origin}/send/${randomUUID()}`;
    const browser: SubscribedBrowser = { subscription: { endpoint, keys }, received: [], serverKey, ownKey };
    this.browsers.set(endpoint, browser);
    return browser;
  }

  private async answer(request: IncomingMessage): Promise<number | 'connection lost'> {
    const [body, { headers }] = [await buffer(request), request];
    const browser = this.browsers.get(`https://${headers.host}${request.url}`);
    if (!browser) return 404;
    if (!isAuthorised(request, browser.serverKey)) return 403;
    if (!headers.ttl || headers['content-encoding'] !== 'aes128gcm') return 400;
    if (body.length > MAX_BODY_BYTES) return 413;
    if (browser.failure) return browser.failure;
    browser.received.push({ ...decrypt(body, browser), ttlS: Number(headers.ttl) });
    return 201;
  }
}

export const webPushService = new WebPushService();
