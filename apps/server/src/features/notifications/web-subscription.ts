import { ECDH } from 'node:crypto';
import type { WebPushSubscription } from '@convoy/contract';
import { t } from '@convoy/words';
import { invalid } from '../../runtime/errors';

/** Chrome's, Chromium's, Firefox's, Safari's and Edge's. Any other address would let a user aim the server's requests. */
const PUSH_SERVICE =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|[a-z\d-]+\.push\.apple\.com|[a-z\d-]+\.notify\.windows\.com)\//;

export function requireUsableSubscription({ endpoint, keys }: WebPushSubscription): void {
  if (!PUSH_SERVICE.test(endpoint))
    throw invalid(t('This browser’s push service is not one that the server knows'), 'endpoint');
  try {
    ECDH.convertKey(keys.p256dh, 'prime256v1', 'base64url');
  } catch {
    throw invalid(t('That is not a browser’s push key'), 'keys');
  }
}
