import { setImmediate } from 'node:timers/promises';
import type { WebPushPayload } from '@convoy/contract';
import { SECOND_MS } from '@convoy/core';
import pLimit from 'p-limit';
import { generateVAPIDKeys, sendNotification, type VapidKeys, WebPushError } from 'web-push';
import type { Queue } from '../../database/jobs';
import { onlyRow } from '../../database/queries';
import type { Infrastructure } from '../../infrastructure';
import { vapidKeys } from '../../tables/notifications';
import { type Delivery, findDuePushes, type Push, type SendJob } from './due-pushes';
import type { PushTokens } from './push-tokens';

const REQUESTS_AT_ONCE = 25;
const ANSWER_TIMEOUT_MS = 10_000;
const FIRST_RESEND_DELAY_MS = 10_000;
const MAX_RESENDS = 8;

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'jobs' | 'log' | 'settings'> {
  pushTokens: PushTokens;
}

/** Sends to browsers as durable jobs, encrypted so that their push services cannot read the words. */
export class WebPushes {
  private readonly sends: Queue<SendJob>;
  private readonly inTurn = pLimit(REQUESTS_AT_ONCE);

  constructor(private readonly deps: Dependencies) {
    this.sends = deps.jobs.define('send-web-pushes', (job: SendJob) => this.send(job));
  }

  enqueue(deliveries: Delivery[]): Promise<void> {
    return this.sends.enqueue({ deliveries, resends: 0 });
  }

  async publicKey(): Promise<string> {
    return (await this.keys()).publicKey;
  }

  /** Made when first asked for. If two nodes do so at once, the first to store its pair wins. */
  private async keys(): Promise<VapidKeys> {
    const { db } = this.deps.database;
    const [stored] = await db.select().from(vapidKeys);
    if (stored) return stored;
    await db.insert(vapidKeys).values(generateVAPIDKeys()).onConflictDoNothing();
    return onlyRow(await db.select().from(vapidKeys));
  }

  private async send({ deliveries, resends }: SendJob): Promise<void> {
    const [due, keys] = [await findDuePushes(this.deps, deliveries), await this.keys()];
    const failures: [Push, unknown][] = [];
    const requests: Promise<unknown>[] = [];
    for (const push of due) {
      requests.push(this.inTurn(() => this.post(push, keys)).catch((error) => failures.push([push, error])));
      // Encrypting takes milliseconds each, on the thread that relays voice.
      await setImmediate();
    }
    await Promise.all(requests);
    for (const [push, error] of failures) await this.handleFailure(error, push, resends);
  }

  private async post(push: Push, keys: VapidKeys): Promise<void> {
    const { delivery, device, topic, title, body, path, ttlS } = push;
    if (!device.browserKeys) throw new Error('Only a browser takes a web push');
    const { notificationId } = delivery;
    // As in the list, a busy thread is one entry. Any other tag only keeps a repeated push from showing twice.
    const tag = topic === 'messages' ? path : notificationId;
    const payload: WebPushPayload = { title, body, tag, data: { notificationId, path } };
    await sendNotification({ endpoint: device.token, keys: device.browserKeys }, JSON.stringify(payload), {
      vapidDetails: { ...keys, subject: this.contact() },
      TTL: ttlS,
      urgency: 'high',
      timeout: ANSWER_TIMEOUT_MS,
    });
  }

  /** Apple refuses a push that names no way to reach its sender, or names `localhost`. */
  private contact(): string {
    const { PUBLIC_URL } = this.deps.settings;
    return PUBLIC_URL?.startsWith('https:') ? PUBLIC_URL : 'mailto:no-reply@example.org';
  }

  private async handleFailure(error: unknown, { delivery, device }: Push, resends: number): Promise<void> {
    const { clock, log, pushTokens } = this.deps;
    const answer = error instanceof WebPushError ? error : undefined;
    const status = answer?.statusCode;
    if (status === 404 || status === 410) return pushTokens.reject(delivery.tokenId);
    // A refusal quotes the browser's address, which is a secret.
    const cause = answer ? { status } : { err: error };
    log.warn({ ...cause, service: new URL(device.token).host, resends }, 'a web push was not delivered');
    const mayPassLater = status === undefined || status === 429 || status >= 500;
    if (!mayPassLater || resends >= MAX_RESENDS) return;
    const askedMs = (Number(answer?.headers['retry-after']) || 0) * SECOND_MS;
    const at = new Date(clock.now().getTime() + Math.max(askedMs, FIRST_RESEND_DELAY_MS * 2 ** resends));
    await this.sends.enqueue({ deliveries: [delivery], resends: resends + 1 }, { at });
  }
}
