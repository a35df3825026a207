import type { Store } from '@convoy/contract';
import { t } from '@convoy/words';

export const STORE: Store | null = null;

const refuse = (): Promise<never> => Promise.reject(new Error(t('Premium is bought in the phone app.')));
export const priceOf = refuse;
export const buy = refuse;
export const restorePurchases = refuse;
export const manageSubscription = refuse;
