import { z } from 'zod';
import { Done, get, post, publicEndpoint, Timestamp } from './common';

export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

export const PremiumStatus = z.object({
  isPremium: z.boolean(),
  /** Null without a subscription, as when the operator granted it. */
  expiresAt: Timestamp.nullable(),
  /** Those that this server is set up for. */
  stores: z.array(z.enum(STORES)),
  productId: z.string(),
});

const StoreMessage = z.string().max(100_000);

export const premiumContract = {
  status: get('/premium').output(PremiumStatus),
  /** `receipt` is Apple's signed transaction or Google's purchase token. */
  verify: post('/premium/purchases')
    .input(z.object({ store: z.enum(STORES), receipt: StoreMessage.min(1) }))
    .output(PremiumStatus),
  appleNotification: publicEndpoint
    .route({ method: 'POST', path: '/premium/apple' })
    .input(z.object({ signedPayload: StoreMessage }))
    .output(Done),
  googleNotification: publicEndpoint
    .route({ method: 'POST', path: '/premium/google' })
    .input(z.object({ message: z.object({ data: StoreMessage }) }))
    .output(Done),
};
