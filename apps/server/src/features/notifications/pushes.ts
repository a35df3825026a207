import type { Infrastructure } from '../../infrastructure';
import { findRecipients } from './due-pushes';
import type { ExpoPushes } from './expo-pushes';
import type { WebPushes } from './web-pushes';

/** One request to Expo, so that a retry repeats nothing that it has accepted. */
const PUSHES_PER_JOB = 100;

interface Dependencies extends Pick<Infrastructure, 'database'> {
  expoPushes: ExpoPushes;
  webPushes: WebPushes;
}

/** Hands each notice to the sender for every device that wants it. */
export class Pushes {
  constructor(private readonly deps: Dependencies) {}

  async queue(notificationIds: string[]): Promise<void> {
    const { database, expoPushes, webPushes } = this.deps;
    const recipients = await findRecipients(database, notificationIds);
    for (const sender of [expoPushes, webPushes]) {
      const deliveries = recipients
        .filter(({ device }) => sender === (device.browserKeys ? webPushes : expoPushes))
        .map(({ delivery }) => delivery);
      while (deliveries.length > 0) await sender.enqueue(deliveries.splice(0, PUSHES_PER_JOB));
    }
  }
}
