import { readFileSync } from 'node:fs';
import {
  Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { invalid } from '../../runtime/errors';
import type { Settings } from '../../runtime/settings';
import type { Entitlement } from './premium';

export class AppleStore {
  private readonly verifiers: SignedDataVerifier[];

  /** Only these two environments: the library checks no signature in its other ones. */
  constructor(
    private readonly settings: Settings,
    rootCertificateFile: string,
  ) {
    const roots = [readFileSync(rootCertificateFile)];
    const environments = [
      ...(settings.APPLE_APP_ID ? [Environment.PRODUCTION] : []),
      ...(settings.ALLOW_TEST_PURCHASES ? [Environment.SANDBOX] : []),
    ];
    this.verifiers = environments.map(
      (environment) =>
        new SignedDataVerifier(roots, false, environment, settings.APP_ID, settings.APPLE_APP_ID),
    );
  }

  async readReceipt(signed: string): Promise<Entitlement | null> {
    return this.toEntitlement(await this.verify((verifier) => verifier.verifyAndDecodeTransaction(signed)));
  }

  /** Every kind of notification carries the subscription's latest transaction, which says all that is needed. */
  async readNotification(signed: string): Promise<Entitlement | null> {
    const { data } = await this.verify((verifier) => verifier.verifyAndDecodeNotification(signed));
    return data?.signedTransactionInfo ? this.readReceipt(data.signedTransactionInfo) : null;
  }

  private verify<Result>(read: (verifier: SignedDataVerifier) => Promise<Result>): Promise<Result> {
    return Promise.any(this.verifiers.map(read)).catch(() => {
      throw invalid('The App Store did not sign that for this app', 'receipt');
    });
  }

  private toEntitlement({
    productId,
    originalTransactionId,
    appAccountToken,
    expiresDate,
    revocationDate,
    signedDate,
  }: JWSTransactionDecodedPayload): Entitlement | null {
    if (productId !== this.settings.PREMIUM_PRODUCT_ID || !originalTransactionId) return null;
    return {
      store: 'apple',
      key: originalTransactionId,
      accountId: appAccountToken?.toLowerCase(),
      expiresAt: new Date(revocationDate ?? expiresDate ?? 0),
      statedAt: new Date(signedDate ?? 0),
    };
  }
}
