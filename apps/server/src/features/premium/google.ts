import { readFile } from 'node:fs/promises';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { invalid, unavailable } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Entitlement } from './premium';

const TIMEOUT_MS = 10_000;
/** A cancelled subscription runs to the end of what was paid for. */
const ENTITLING_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);

const AboutPurchase = z.object({ purchaseToken: z.string() }).optional();
const PlayNotification = z.object({
  subscriptionNotification: AboutPurchase,
  voidedPurchaseNotification: AboutPurchase,
});

/** A notification is only a prompt to ask Google, so it needs no signature. */
export function purchaseTokenIn(base64: string): string | undefined {
  try {
    const message = PlayNotification.parse(JSON.parse(Buffer.from(base64, 'base64').toString()));
    return (message.subscriptionNotification ?? message.voidedPurchaseNotification)?.purchaseToken;
  } catch {
    throw invalid('That is not a Google Play notification');
  }
}

export class GoogleStore {
  private publisher: Promise<androidpublisher_v3.Androidpublisher> | undefined;

  constructor(
    private readonly deps: Pick<Infrastructure, 'settings' | 'clock' | 'log'>,
    private readonly keyFile: string,
  ) {}

  async readReceipt(token: string): Promise<Entitlement | null> {
    const { settings, clock, log } = this.deps;
    const statedAt = clock.now();
    const { data } = await (
      await (this.publisher ??= this.connect())
    ).purchases.subscriptionsv2
      .get({ packageName: settings.APP_ID, token })
      .catch((err: { status?: number }) => {
        if ([400, 404, 410].includes(err.status ?? 0))
          throw invalid('Google Play does not know that purchase', 'receipt');
        log.warn({ err }, 'asking Google Play failed');
        throw unavailable('Google Play is not answering. Try again in a moment.');
      });
    const item = data.lineItems?.find(({ productId }) => productId === settings.PREMIUM_PRODUCT_ID);
    if (!item || (data.testPurchase && !settings.ALLOW_TEST_PURCHASES)) return null;
    const expiresAt = new Date(
      ENTITLING_STATES.includes(data.subscriptionState ?? '') ? (item.expiryTime ?? 0) : 0,
    );
    return {
      store: 'google',
      key: token,
      accountId: data.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
      expiresAt,
      statedAt,
    };
  }

  /** Loaded only where it is used: the library is large. */
  private async connect(): Promise<androidpublisher_v3.Androidpublisher> {
    const { androidpublisher, auth } = await import('@googleapis/androidpublisher');
    // A plain service-account client, since the general one looks for a cloud metadata server.
    const credentials = new auth.JWT({ scopes: ['https://www.googleapis.com/auth/androidpublisher'] });
    credentials.fromJSON(JSON.parse(await readFile(this.keyFile, 'utf8')));
    const { GOOGLE_PLAY_URL: proxy } = this.deps.settings;
    credentials.transporter.interceptors.request.add({
      resolved: async (request) =>
        proxy ? { ...request, url: new URL(request.url.pathname + request.url.search, proxy) } : request,
    });
    return androidpublisher({ version: 'v3', auth: credentials, timeout: TIMEOUT_MS, retry: false });
  }
}
