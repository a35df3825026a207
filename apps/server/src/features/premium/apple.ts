import { readFileSync } from 'node:fs';
import { t } from '@convoy/words';
import {
  Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  Status,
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
      ...(settings.ALLOW_TEST_PURCHASES === false ? [] : [Environment.SANDBOX]),
    ];
    this.verifiers = environments.map(
      (environment) =>
        new SignedDataVerifier(roots, false, environment, settings.APP_ID, settings.APPLE_APP_ID),
    );
  }

  async readReceipt(signed: string): Promise<Entitlement | null> {
    return this.toEntitlement(await this.verify((verifier) => verifier.verifyAndDecodeTransaction(signed)));
  }

  /** Its transaction may be an old period's, as when that is refunded, so a running subscription goes by its renewal. */
  async readNotification(signed: string): Promise<Entitlement | null> {
    const { data } = await this.verify((verifier) => verifier.verifyAndDecodeNotification(signed));
    const { status, signedTransactionInfo, signedRenewalInfo } = data ?? {};
    const entitlement = signedTransactionInfo ? await this.readReceipt(signedTransactionInfo) : null;
    const isRunning = status === Status.ACTIVE || status === Status.BILLING_GRACE_PERIOD;
    if (!entitlement || !isRunning || !signedRenewalInfo) return entitlement;
    const renewal = await this.verify((verifier) => verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo));
    const expiresAt = new Date(
      Math.max(
        renewal.renewalDate ?? 0,
        renewal.gracePeriodExpiresDate ?? 0,
        entitlement.expiresAt.getTime(),
      ),
    );
    return { ...entitlement, expiresAt };
  }

  private verify<Result>(read: (verifier: SignedDataVerifier) => Promise<Result>): Promise<Result> {
    return Promise.any(this.verifiers.map(read)).catch(() => {
      throw invalid(t('The App Store did not sign that for this app'), 'receipt');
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
