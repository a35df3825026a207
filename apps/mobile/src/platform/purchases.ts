import type { Store } from '@convoy/contract';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

export const STORE: Store | null = Platform.OS === 'ios' ? 'apple' : 'google';

type Verify = (receipt: string) => Promise<unknown>;

/** The store is told only after the server has the purchase, so one that was missed comes back next time. */
async function settle(purchase: Iap.Purchase, verify: Verify): Promise<void> {
  if (purchase.purchaseState === 'pending' || !purchase.purchaseToken)
    throw new Error('The store is still processing the payment. Use Restore once it has.');
  await verify(purchase.purchaseToken);
  await Iap.finishTransaction({ purchase, isConsumable: false });
}

async function findProduct(productId: string): Promise<Iap.ProductSubscription> {
  await Iap.initConnection();
  const [product] = (await Iap.fetchProducts({ skus: [productId], type: 'subs' })) ?? [];
  if (!product) throw new Error('The store does not offer Premium right now.');
  return product as Iap.ProductSubscription;
}

export async function priceOf(productId: string): Promise<string> {
  return (await findProduct(productId)).displayPrice;
}

/** The account's id goes into the purchase, which binds it to that account. */
export async function buy(productId: string, userId: string, verify: Verify): Promise<void> {
  const offerToken = (await findProduct(productId)).subscriptionOffers?.[0]?.offerTokenAndroid;
  const subscriptions: { remove(): void }[] = [];
  const purchase = await new Promise<Iap.Purchase | null>((resolve, reject) => {
    subscriptions.push(
      Iap.purchaseUpdatedListener(resolve),
      Iap.purchaseErrorListener((error) =>
        error.code === Iap.ErrorCode.UserCancelled ? resolve(null) : reject(new Error(error.message)),
      ),
    );
    const google = {
      skus: [productId],
      obfuscatedAccountId: userId,
      subscriptionOffers: offerToken ? [{ sku: productId, offerToken }] : [],
    };
    Iap.requestPurchase({
      type: 'subs',
      request: { apple: { sku: productId, appAccountToken: userId }, google },
    }).catch(reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
  if (purchase) await settle(purchase, verify);
}

export async function restorePurchases(productId: string, verify: Verify): Promise<void> {
  await Iap.initConnection();
  const purchases = (await Iap.getAvailablePurchases()).filter(
    (purchase) => purchase.productId === productId,
  );
  if (purchases.length === 0) throw new Error('This store account has no Premium subscription.');
  for (const purchase of purchases) await settle(purchase, verify);
}
