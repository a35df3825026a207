import { driver } from '@/driver';
import { restorePurchases, STORE } from '@/platform/purchases';

/** Hands the server a payment that cleared while the app was closed. Google refunds one that is left for three days. */
export async function settlePurchases(): Promise<void> {
  const store = STORE;
  if (!store) return;
  const { stores, productId } = await driver.api.premium.status();
  if (stores.includes(store))
    await restorePurchases(productId, (receipt) => driver.api.premium.verify({ store, receipt }));
}
