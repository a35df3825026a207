import type { Store } from '@convoy/contract';

export const STORE: Store | null = null;

const refuse = (): Promise<never> => Promise.reject(new Error('Premium is bought in the phone app.'));
export const priceOf = refuse;
export const buy = refuse;
export const restorePurchases = refuse;
export const manageSubscription = refuse;
