import { readFile } from 'node:fs/promises';
import { t } from '@convoy/words';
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

const SUBSCRIPTION_PURCHASED = 4;

const AboutPurchase = z
  .object({ purchaseToken: z.string(), notificationType: z.int().optional() })
  .optional();
const PlayNotification = z.object({
  subscriptionNotification: AboutPurchase,
  voidedPurchaseNotification: AboutPurchase,
});

/** A notification is only a prompt to ask Google, so it needs no signature. */
export function purchaseIn(base64: string): { token: string; isNew: boolean } | undefined {
  try {
    const message = PlayNotification.parse(JSON.parse(Buffer.from(base64, 'base64').toString()));
    const about = message.subscriptionNotification ?? message.voidedPurchaseNotification;
    return about && { token: about.purchaseToken, isNew: about.notificationType === SUBSCRIPTION_PURCHASED };
  } catch {
    throw invalid(t('That is not a Google Play notification'));
  }
}

export class GoogleStore {
  private publisher: Promise<androidpublisher_v3.Androidpublisher> | undefined;

  constructor(
    private readonly deps: Pick<Infrastructure, 'settings' | 'clock' | 'log'>,
    private readonly keyFile: string,
  ) {}

  async readReceipt(token: string): Promise<Entitlement | null> {
    const { settings, clock } = this.deps;
    const statedAt = clock.now();
    const { purchases } = await (this.publisher ??= this.connect());
    const purchase = { packageName: settings.APP_ID, token };
    const { data } = await purchases.subscriptionsv2.get(purchase).catch((err: { status?: number }) => {
      if ([400, 404, 410].includes(err.status ?? 0))
        throw invalid(t('Google Play does not know that purchase'), 'receipt');
      return this.fail(err);
    });
    const item = data.lineItems?.find(({ productId }) => productId === settings.PREMIUM_PRODUCT_ID);
    if (!item || (data.testPurchase && !settings.ALLOW_TEST_PURCHASES)) return null;
    const expiresAt = new Date(
      ENTITLING_STATES.includes(data.subscriptionState ?? '') ? (item.expiryTime ?? 0) : 0,
    );
    const expired = data.outOfAppPurchaseContext;
    const acknowledge = async (userId: string): Promise<void> => {
      // Google takes an account here only for a resubscription.
      const requestBody = expired ? { externalAccountIds: { obfuscatedAccountId: userId } } : {};
      await purchases.subscriptions
        .acknowledge({ ...purchase, subscriptionId: settings.PREMIUM_PRODUCT_ID, requestBody })
        .catch(this.fail);
    };
    return {
      store: 'google',
      key: token,
      accountId: data.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
      expiresAt,
      statedAt,
      formerKey: expired?.expiredPurchaseToken ?? data.linkedPurchaseToken ?? undefined,
      ...(data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledge }),
    };
  }

  private readonly fail = (err: unknown): never => {
    this.deps.log.warn({ err }, 'asking Google Play failed');
    throw unavailable(t('Google Play is not answering. Try again in a moment.'));
  };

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
