import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { ExpoPushErrorReceipt, ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';

type Message = ExpoPushMessage & { to: string };
type Failure = NonNullable<ExpoPushErrorReceipt['details']>['error'];
type Reply = [status: number, body: object];

const failure = (error: Failure): ExpoPushErrorReceipt => ({
  status: 'error',
  message: `${error}`,
  details: { error },
});

/** A stand-in for Expo's push service, with its documented limits and errors. */
class PushService {
  readonly accepted: Message[] = [];
  readonly requests: { messages: Message[]; authorization?: string }[] = [];
  isDown = false;
  hangs = false;
  areReceiptsReady = true;
  /** These three are keyed by token. */
  readonly ticketFailures = new Map<string, Failure>();
  readonly receiptFailures = new Map<string, Failure>();
  readonly projects = new Map<string, string>();
  private readonly receipts = new Map<string, ExpoPushReceipt>();
  private readonly http = createServer((request, response) => {
    void this.answer(request).then(([status, body]) => response.writeHead(status).end(JSON.stringify(body)));
  });

  async open(): Promise<string> {
    await once(this.http.listen(0, '127.0.0.1').unref(), 'listening');
    return `http://127.0.0.1:${(this.http.address() as AddressInfo).port}`;
  }

  sentTo(token: string): Message[] {
    return this.accepted.filter(({ to }) => to === token);
  }

  private async answer(request: IncomingMessage): Promise<Reply> {
    const body = await json(
      request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request,
    );
    if (request.url === '/--/api/v2/push/getReceipts') {
      const ids = this.areReceiptsReady ? (body as { ids: string[] }).ids : [];
      return [200, { data: Object.fromEntries(ids.map((id) => [id, this.receipts.get(id)])) }];
    }
    if (request.url !== '/--/api/v2/push/send') return [404, {}];
    const messages = body as Message[];
    this.requests.push({ messages, authorization: request.headers.authorization });
    if (this.isDown) return [503, {}];
    if (this.hangs) return new Promise(() => {});
    if (messages.length > 100) return [400, { errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] }];
    const details: Record<string, string[]> = {};
    for (const { to } of messages) (details[this.projects.get(to) ?? '@example/convoy'] ??= []).push(to);
    if (Object.keys(details).length > 1)
      return [400, { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details }] }];
    return [200, { data: messages.map((message) => this.take(message)) }];
  }

  private take(message: Message): ExpoPushTicket {
    if (Buffer.byteLength(JSON.stringify(message)) > 4096) return failure('MessageTooBig');
    if (this.ticketFailures.has(message.to)) return failure(this.ticketFailures.get(message.to));
    const id = randomUUID();
    const error = this.receiptFailures.get(message.to);
    this.receipts.set(id, error ? failure(error) : { status: 'ok' });
    this.accepted.push(message);
    return { status: 'ok', id };
  }
}

export const pushService = new PushService();

export function newPushToken(): string {
  return `ExponentPushToken[${randomUUID()}]`;
}
