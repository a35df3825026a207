import { setTimeout as sleep } from 'node:timers/promises';
import type { PushData } from '@convoy/contract';
import { DAY_MS, MINUTE_MS } from '@convoy/core';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage, type ExpoPushTicket } from 'expo-server-sdk';
import { z } from 'zod';
import type { Infrastructure } from '../../infrastructure';
import type { Queue } from '../../database/jobs';
import { type Delivery, findDuePushes, type Push, type SendJob } from './due-pushes';
import type { PushTokens } from './push-tokens';

const MAX_PUSHES_PER_SECOND = 600;
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;
const FIRST_RESEND_DELAY_MS = MINUTE_MS;
const MAX_RESENDS = 5;
const ANSWER_TIMEOUT_MS = 10_000;

/** Expo refuses a whole request whose tokens come from different builds' projects, and lists each one's tokens. */
const MixedProjects = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

interface ReceiptJob {
  tickets: { id: string; delivery: Delivery }[];
  sentAtMs: number;
  resends: number;
}

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'jobs' | 'log' | 'settings'> {
  pushTokens: PushTokens;
}

/** Sends through Expo's push service as durable jobs. The service is contacted only for a registered phone. */
export class ExpoPushes {
  private readonly expo: Expo;
  private readonly sends: Queue<SendJob>;
  private readonly receiptChecks: Queue<ReceiptJob>;

  constructor(private readonly deps: Dependencies) {
    this.expo = new Expo({ accessToken: deps.settings.EXPO_ACCESS_TOKEN });
    this.sends = deps.jobs.define('send-pushes', (job: SendJob) => this.send(job));
    this.receiptChecks = deps.jobs.define('check-push-receipts', (job: ReceiptJob) =>
      this.checkReceipts(job),
    );
  }

  /** At most 100 at a time, which is one request's worth. */
  enqueue(deliveries: Delivery[]): Promise<void> {
    return this.sends.enqueue({ deliveries, resends: 0 });
  }

  private async send({ deliveries, resends }: SendJob): Promise<void> {
    const { clock, database } = this.deps;
    const due = await findDuePushes(this.deps, deliveries);
    if (due.length === 0) return;

    let answers: ExpoPushTicket[];
    try {
      answers = await inTime(this.expo.sendPushNotificationsAsync(due.map(toExpoMessage)));
    } catch (error) {
      const tokensByProject = MixedProjects.safeParse(error).data?.details;
      if (!tokensByProject) throw error;
      return this.splitByProject(due, Object.values(tokensByProject), resends);
    }

    await database.transaction(async () => {
      const tickets: ReceiptJob['tickets'] = [];
      for (const [index, { delivery }] of due.entries()) {
        const answer = answers[index];
        if (answer?.status === 'ok') tickets.push({ id: answer.id, delivery });
        else if (answer) await this.handleFailure(answer, delivery, resends);
      }
      await this.awaitReceipts({ tickets, sentAtMs: clock.now().getTime(), resends });
    });
    await sleep((due.length / MAX_PUSHES_PER_SECOND) * 1000);
  }

  private splitByProject(pushes: Push[], tokenGroups: string[][], resends: number): Promise<void> {
    return this.deps.database.transaction(async () => {
      for (const tokens of tokenGroups) {
        const deliveries = pushes
          .filter(({ device }) => tokens.includes(device.token))
          .map(({ delivery }) => delivery);
        await this.sends.enqueue({ deliveries, resends });
      }
    });
  }

  private async awaitReceipts(job: ReceiptJob): Promise<void> {
    const nowMs = this.deps.clock.now().getTime();
    // Each wait is as long as all before it.
    const atMs = nowMs + Math.max(RECEIPT_DELAY_MS, nowMs - job.sentAtMs);
    if (job.tickets.length === 0 || atMs > job.sentAtMs + RECEIPT_LIFETIME_MS) return;
    await this.receiptChecks.enqueue(job, { at: new Date(atMs) });
  }

  /** A ticket means only that Expo took the push; its receipt tells what Apple or Google said. */
  private async checkReceipts(job: ReceiptJob): Promise<void> {
    const receipts = await inTime(
      this.expo.getPushNotificationReceiptsAsync(job.tickets.map(({ id }) => id)),
    );
    await this.deps.database.transaction(async () => {
      for (const { id, delivery } of job.tickets) {
        const receipt = receipts[id];
        if (receipt?.status === 'error') await this.handleFailure(receipt, delivery, job.resends);
      }
      await this.awaitReceipts({ ...job, tickets: job.tickets.filter(({ id }) => !receipts[id]) });
    });
  }

  private async handleFailure(
    { details }: ExpoPushErrorReceipt,
    delivery: Delivery,
    resends: number,
  ): Promise<void> {
    const { clock, log, pushTokens } = this.deps;
    const reason = details?.error;
    if (reason === 'DeviceNotRegistered') {
      await pushTokens.reject(delivery.tokenId);
    } else if (reason === 'MessageRateExceeded' && resends < MAX_RESENDS) {
      const at = new Date(clock.now().getTime() + FIRST_RESEND_DELAY_MS * 2 ** resends);
      await this.sends.enqueue({ deliveries: [delivery], resends: resends + 1 }, { at });
    } else {
      log.warn({ reason }, 'a push was not delivered');
    }
  }
}

function toExpoMessage({ delivery, device, topic, title, body, path, ttlS }: Push): ExpoPushMessage {
  const data: PushData = { notificationId: delivery.notificationId, path };
  return {
    ...{ to: device.token, title, body, data },
    // As in the list, a busy thread is one entry on the phone: Android replaces by tag, and iOS by collapse id.
    ...(topic === 'messages' && { tag: path, collapseId: path }),
    channelId: topic,
    ttl: ttlS,
    sound: 'default',
    priority: 'high',
  };
}

/** The SDK sets no deadline, and one request that hangs would hold up every push behind it. */
function inTime<Answer>(request: Promise<Answer>): Promise<Answer> {
  const deadline = sleep(ANSWER_TIMEOUT_MS, undefined, { ref: false });
  return Promise.race([request, deadline.then(() => Promise.reject(new Error('Expo did not answer')))]);
}
