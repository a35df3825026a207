import { Id, type PremiumStatus, type Store, STORES } from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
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
import { GoogleStore, purchaseTokenIn } from './google';
import { subscriptions } from '../../tables/premium';

const CHECKS_PER_ACCOUNT: Limit = { name: 'purchase-checks', max: 30, windowMs: HOUR_MS };

/** What a store says of one subscription. */
export interface Entitlement {
  store: Store;
  key: string;
  /** The account that the app put into the purchase. */
  accountId: string | undefined;
  expiresAt: Date;
  statedAt: Date;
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
    if (!entitlement) throw invalid('That purchase is not Premium', 'receipt');
    if (entitlement.accountId !== userId) throw notAllowed('that purchase belongs to another account');
    // A receipt tells of one period, and nothing of a grace period after it, so only a notification shortens Premium.
    if (entitlement.expiresAt > this.deps.clock.now()) await this.record(userId, entitlement);
    const status = await this.status(userId);
    if (!status.isPremium) throw conflict('That subscription has ended or was refunded');
    return status;
  }

  async hearFromApple(signedPayload: string): Promise<void> {
    await this.hear(await this.requireStore('apple').readNotification(signedPayload));
  }

  async hearFromGoogle(base64: string): Promise<void> {
    const google = this.requireStore('google');
    const token = purchaseTokenIn(base64);
    // Anyone can post here, so Google is asked only about a purchase that is already known.
    const isKnown =
      token &&
      (await this.deps.database.db.$count(
        subscriptions,
        and(eq(subscriptions.store, 'google'), eq(subscriptions.key, token)),
      )) > 0;
    if (isKnown) await this.hear(await google.readReceipt(token));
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
    const userId = Id.safeParse(entitlement?.accountId).data;
    if (entitlement && userId && (await this.deps.database.db.$count(users, eq(users.id, userId))) > 0)
      await this.record(userId, entitlement);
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
    if (!store) throw conflict('This server is not set up for that store');
    return store;
  }
}
