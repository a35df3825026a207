import * as Iap from 'expo-iap';
import { buy, priceOf, restorePurchases } from '@/platform/purchases';

const mockStore = { listeners: new Set(), finished: [], requests: [] };
jest.mock('expo-iap', (): Partial<typeof Iap> => {
  const purchase = { productId: 'premium', purchaseToken: 'signed', purchaseState: 'purchased' };
  const pricingPhaseList = [
    { billingPeriod: 'P7D', formattedPrice: 'Free' },
    { billingPeriod: 'P1M', formattedPrice: '€3.99' },
  ];
  return {
    ErrorCode: { UserCancelled: 'user-cancelled' },
    initConnection: async () => true,
    fetchProducts: async () => [
      {
        id: 'premium',
        displayPrice: '€3.99',
        platform: require('react-native').Platform.OS,
        subscriptionPeriodNumberIOS: '1',
        subscriptionPeriodUnitIOS: 'month',
        subscriptionOffers: [{ offerTokenAndroid: 'monthly', pricingPhasesAndroid: { pricingPhaseList } }],
      },
    ],
    purchaseUpdatedListener: (listener) => (
      mockStore.listeners.add(listener),
      { remove: () => mockStore.listeners.delete(listener) }
    ),
    purchaseErrorListener: () => ({ remove() {} }),
    requestPurchase: jest.fn(
      async ({ request }) => (
        mockStore.requests.push(request),
        mockStore.listeners.forEach((listener) => listener(purchase))
      ),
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

test('the price is that of a renewal, with its period', async () => {
  expect(await priceOf('premium')).toBe('€3.99 a month');
});

test('closing the store’s sheet is no error', async () => {
  const verify = jest.fn();
  Iap.requestPurchase.mockRejectedValueOnce({ code: 'user-cancelled', message: 'Cancelled' });
  await buy('premium', 'account-id', verify);
  expect(verify).not.toHaveBeenCalled();
});
