import { Id, type PremiumStatus, type Store, STORES } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, desc, eq, gt, isNull, lt, or } from 'drizzle-orm';
import type { z } from 'zod';
import type { Devices } from '../../live/devices';
import { conflict, invalid, notAllowed } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Queue } from '../../database/jobs';
import type { Limit } from '../../throttle/throttle';
import type { DataExport } from '../account/data-export';
import { lockUser } from '../account/people';
import { users } from '../../tables/account';
import { AppleStore } from './apple';
import { GoogleStore, purchaseIn } from './google';
import { subscriptions } from '../../tables/premium';

const CHECKS_PER_ACCOUNT: Limit = { name: 'purchase-checks', max: 30, windowMs: HOUR_MS };
const UNKNOWN_PURCHASES: Limit = { name: 'unknown-purchases', max: 600, windowMs: HOUR_MS };

type Subscription = typeof subscriptions.$inferSelect;

/** What a store says of one subscription. */
export interface Entitlement {
  store: Store;
  key: string;
  /** The account that the app put into the purchase. */
  accountId: string | undefined;
  /** Of the subscription that this one follows on from. */
  formerKey?: string;
  expiresAt: Date;
  statedAt: Date;
  /** Set while the store waits to hear that it was granted. Google refunds it after three days. */
  acknowledge?: (userId: string) => Promise<void>;
}

interface Dependencies extends Pick<
  Infrastructure,
  'database' | 'clock' | 'jobs' | 'settings' | 'log' | 'throttle'
> {
  dataExport: DataExport;
  devices: Devices;
}

/** The only code that sets an account's premium flag. */
export class Premium {
  private readonly stores: { apple?: AppleStore; google?: GoogleStore };
  private readonly lapses: Queue<{ userId: string }>;

  constructor(private readonly deps: Dependencies) {
    const { APPLE_ROOT_CERT_FILE, GOOGLE_KEY_FILE } = deps.settings;
    this.stores = {
      ...(APPLE_ROOT_CERT_FILE && { apple: new AppleStore(deps.settings, APPLE_ROOT_CERT_FILE) }),
      ...(GOOGLE_KEY_FILE && { google: new GoogleStore(deps, GOOGLE_KEY_FILE) }),
    };
    this.lapses = deps.jobs.define('review-premium', ({ userId }) => this.review(userId));
    deps.dataExport.add('premium', (userId) => this.status(userId));
  }

  async status(userId: string): Promise<z.input<typeof PremiumStatus>> {
    const { database, clock, settings } = this.deps;
    const isCurrent = or(isNull(subscriptions.expiresAt), gt(subscriptions.expiresAt, clock.now()));
    const [longest] = await database.db
      .select()
      .from(subscriptions)
      .where(and(eq(subscriptions.userId, userId), isCurrent))
      .orderBy(desc(subscriptions.expiresAt));
    return {
      isPremium: longest !== undefined,
      expiresAt: longest?.expiresAt ?? null,
      stores: STORES.filter((store) => this.stores[store]),
      productId: settings.PREMIUM_PRODUCT_ID,
    };
  }

  async verify(userId: string, store: Store, receipt: string): Promise<z.input<typeof PremiumStatus>> {
    await this.deps.throttle.spend([CHECKS_PER_ACCOUNT, userId]);
    const entitlement = await this.requireStore(store).readReceipt(receipt);
    if (!entitlement) throw invalid(t('That purchase is not Premium'), 'receipt');
    if (await this.isAnothers(userId, entitlement))
      throw notAllowed(t('that purchase belongs to another account'));
    // A receipt tells of one period, and nothing of a grace period after it, so only a notification shortens Premium.
    if (entitlement.expiresAt > this.deps.clock.now()) await this.grant(userId, entitlement);
    const status = await this.status(userId);
    if (!status.isPremium) throw conflict(t('That subscription has ended or was refunded'));
    return status;
  }

  async hearFromApple(signedPayload: string): Promise<void> {
    await this.hear(await this.requireStore('apple').readNotification(signedPayload));
  }

  async hearFromGoogle(base64: string): Promise<void> {
    const google = this.requireStore('google');
    const purchase = purchaseIn(base64);
    if (!purchase) return;
    // Anyone can post here, so of purchases that are not known Google is asked only about new ones, and not too often.
    if (!(await this.subscriptionOf('google', purchase.token))) {
      if (!purchase.isNew) return;
      await this.deps.throttle.spend([UNKNOWN_PURCHASES, 'google']);
    }
    await this.hear(await google.readReceipt(purchase.token));
  }

  setGranted(userId: string, isGranted: boolean): Promise<void> {
    const { database, clock } = this.deps;
    return database.transaction(async () => {
      await database.db
        .delete(subscriptions)
        .where(and(eq(subscriptions.store, 'operator'), eq(subscriptions.key, userId)));
      if (isGranted)
        await database.db
          .insert(subscriptions)
          .values({ store: 'operator', key: userId, userId, statedAt: clock.now() });
      await this.review(userId);
    });
  }

  private async hear(entitlement: Entitlement | null): Promise<void> {
    if (!entitlement) return;
    const { store, key, accountId } = entitlement;
    const known = (await this.subscriptionOf(store, key)) ?? (await this.formerOf(entitlement));
    const userId = Id.safeParse(accountId ?? known?.userId).data;
    if (userId && (await this.deps.database.db.$count(users, eq(users.id, userId))) > 0)
      await this.grant(userId, entitlement);
  }

  /** One that names no account and follows no other, such as an offer code, is for the first who brings it. */
  private async isAnothers(userId: string, entitlement: Entitlement): Promise<boolean> {
    const { store, key, accountId } = entitlement;
    const ownerId = accountId ?? (await this.formerOf(entitlement))?.userId;
    if (ownerId) return ownerId !== userId;
    const known = await this.subscriptionOf(store, key);
    return known?.expiresAt != null && known.userId !== userId && known.expiresAt > this.deps.clock.now();
  }

  private async formerOf({ store, formerKey }: Entitlement): Promise<Subscription | undefined> {
    return formerKey ? this.subscriptionOf(store, formerKey) : undefined;
  }

  private async subscriptionOf(store: Store, key: string): Promise<Subscription | undefined> {
    const [subscription] = await this.deps.database.db
      .select()
      .from(subscriptions)
      .where(and(eq(subscriptions.store, store), eq(subscriptions.key, key)));
    return subscription;
  }

  private async grant(userId: string, entitlement: Entitlement): Promise<void> {
    await this.record(userId, entitlement);
    if (entitlement.expiresAt <= this.deps.clock.now()) return;
    // Or one payment could be signed up again for account after account, and each would keep it.
    const former = await this.formerOf(entitlement);
    if (former) await this.record(former.userId, { ...entitlement, key: former.key, expiresAt: new Date(0) });
    await entitlement.acknowledge?.(userId);
  }

  private record(userId: string, { store, key, expiresAt, statedAt }: Entitlement): Promise<void> {
    const { database, clock } = this.deps;
    // Apple keeps a subscription's key when it is bought again after lapsing, even for another account.
    const mayTake = or(eq(subscriptions.userId, userId), lt(subscriptions.expiresAt, clock.now()));
    return database.transaction(async () => {
      await lockUser(database, userId);
      const changed = await database.db
        .insert(subscriptions)
        .values({ store, key, userId, expiresAt, statedAt })
        .onConflictDoUpdate({
          target: [subscriptions.store, subscriptions.key],
          set: { userId, expiresAt, statedAt },
          setWhere: and(mayTake, lt(subscriptions.statedAt, statedAt)),
        })
        .returning();
      if (changed.length === 0) return;
      await this.review(userId);
      await this.lapses.enqueue({ userId }, { at: expiresAt });
    });
  }

  private async review(userId: string): Promise<void> {
    const { database, devices } = this.deps;
    const { isPremium } = await this.status(userId);
    await database.db.update(users).set({ isPremium }).where(eq(users.id, userId));
    devices.sendToUser(userId, { type: 'account-changed' });
  }

  private requireStore<Name extends Store>(name: Name): NonNullable<Premium['stores'][Name]> {
    const store = this.stores[name];
    if (!store) throw conflict(t('This server is not set up for that store'));
    return store;
  }
}
