import type { Store } from '@convoy/contract';
import { t } from '@convoy/words';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

export const STORE: Store | null = Platform.OS === 'ios' ? 'apple' : 'google';

type Verify = (receipt: string) => Promise<unknown>;

const PERIOD_UNITS: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** The store is told only after the server has the purchase, so one that was missed comes back next time. */
async function settle(purchase: Iap.Purchase, verify: Verify): Promise<void> {
  if (purchase.purchaseState === 'pending' || !purchase.purchaseToken)
    throw new Error(
      t('The store is still processing the payment. Premium starts when you open the app after that.'),
    );
  await verify(purchase.purchaseToken);
  await Iap.finishTransaction({ purchase, isConsumable: false });
}

async function findProduct(productId: string): Promise<Iap.ProductSubscription> {
  await Iap.initConnection();
  const [product] = (await Iap.fetchProducts({ skus: [productId], type: 'subs' })) ?? [];
  if (!product) throw new Error(t('The store does not offer Premium right now.'));
  return product as Iap.ProductSubscription;
}

/** What each renewal costs and how often it comes, which both stores require beside the button: "€3.99 a month". */
export async function priceOf(productId: string): Promise<string> {
  const product = await findProduct(productId);
  // Any trial comes first.
  const phase = product.subscriptionOffers?.[0]?.pricingPhasesAndroid?.pricingPhaseList.slice(-1)[0];
  const [count, unit] =
    product.platform === 'ios'
      ? [product.subscriptionPeriodNumberIOS, product.subscriptionPeriodUnitIOS]
      : [phase?.billingPeriod.slice(1, -1), PERIOD_UNITS[phase?.billingPeriod.slice(-1) ?? '']];
  const values = { price: phase?.formattedPrice ?? product.displayPrice, count: Number(count) };
  if (unit === 'day') return t('{price} {count, plural, one {a day} other {every # days}}', values);
  if (unit === 'week') return t('{price} {count, plural, one {a week} other {every # weeks}}', values);
  if (unit === 'year') return t('{price} {count, plural, one {a year} other {every # years}}', values);
  return t('{price} {count, plural, one {a month} other {every # months}}', values);
}

/** The account's id goes into the purchase, which binds it to that account. */
export async function buy(productId: string, userId: string, verify: Verify): Promise<void> {
  const offerToken = (await findProduct(productId)).subscriptionOffers?.[0]?.offerTokenAndroid;
  const subscriptions: { remove(): void }[] = [];
  const purchase = await new Promise<Iap.Purchase | null>((resolve, reject) => {
    const onError = ({ code, message }: { code?: Iap.ErrorCode; message: string }): void =>
      code === Iap.ErrorCode.UserCancelled ? resolve(null) : reject(new Error(message));
    subscriptions.push(Iap.purchaseUpdatedListener(resolve), Iap.purchaseErrorListener(onError));
    const google = {
      skus: [productId],
      obfuscatedAccountId: userId,
      subscriptionOffers: offerToken ? [{ sku: productId, offerToken }] : [],
    };
    Iap.requestPurchase({
      type: 'subs',
      request: { apple: { sku: productId, appAccountToken: userId }, google },
    }).catch(onError);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
  if (purchase) await settle(purchase, verify);
}

/** It shows no prompt, so it can also run at launch. */
export async function restorePurchases(productId: string, verify: Verify): Promise<void> {
  await Iap.initConnection();
  const purchases = (await Iap.getAvailablePurchases()).filter(
    (purchase) => purchase.productId === productId,
  );
  if (purchases.length === 0) throw new Error(t('This store account has no Premium subscription.'));
  for (const purchase of purchases) await settle(purchase, verify);
}

export function manageSubscription(productId: string): Promise<void> {
  return Iap.deepLinkToSubscriptions({
    skuAndroid: productId,
    packageNameAndroid: Constants.expoConfig?.android?.package,
  });
}
