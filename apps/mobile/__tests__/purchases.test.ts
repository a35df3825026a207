import type * as Iap from 'expo-iap';
import { buy, restorePurchases } from '@/platform/purchases';

const mockStore = { listeners: new Set(), finished: [], requests: [] };
jest.mock('expo-iap', (): Partial<typeof Iap> => {
  const purchase = { productId: 'premium', purchaseToken: 'signed', purchaseState: 'purchased' };
  return {
    initConnection: async () => true,
    fetchProducts: async () => [
      { id: 'premium', displayPrice: '€3.99', subscriptionOffers: [{ offerTokenAndroid: 'monthly' }] },
    ],
    purchaseUpdatedListener: (listener) => (
      mockStore.listeners.add(listener),
      { remove: () => mockStore.listeners.delete(listener) }
    ),
    purchaseErrorListener: () => ({ remove() {} }),
    requestPurchase: async ({ request }) => (
      mockStore.requests.push(request),
      mockStore.listeners.forEach((listener) => listener(purchase))
    ),
    getAvailablePurchases: async () => [purchase],
    finishTransaction: async (finished) => void mockStore.finished.push(finished),
  };
});

test('a purchase names its account, and is finished only once the server has taken it', async () => {
  await expect(buy('premium', 'account-id', () => Promise.reject(new Error('Unreachable')))).rejects.toThrow(
    'Unreachable',
  );
  expect(mockStore.requests).toMatchObject([
    {
      apple: { appAccountToken: 'account-id' },
      google: { obfuscatedAccountId: 'account-id', subscriptionOffers: [{ offerToken: 'monthly' }] },
    },
  ]);
  expect([mockStore.finished.length, mockStore.listeners.size]).toEqual([0, 0]);
  const verify = jest.fn();
  await restorePurchases('premium', verify);
  expect(verify).toHaveBeenCalledWith('signed');
  expect(mockStore.finished).toHaveLength(1);
});
