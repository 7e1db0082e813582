import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { ApiError } from '@ride/core/api/ApiError';
import { PRODUCT_IDS } from '@ride/core/entitlements/products';
import { toInstant } from '@ride/core/time/Clock';
import { z } from 'zod';

const premiumTransactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.enum(PRODUCT_IDS),
  appAccountToken: z.guid().optional(),
  expiresDate: z.number(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().default(false),
});

export interface VerifiedTransaction {
  transactionId: string;
  originalTransactionId: string;
  /** The id of the user who was signed in at the purchase. */
  appAccountToken: string | null;
  expiresAt: string;
  gracePeriodEndsAt: string | null;
  isRevoked: boolean;
  signedAt: string;
}

interface AppStoreVerifierOptions {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  /** Asks Apple's OCSP responder whether a signing certificate has been revoked. */
  isRevocationCheckEnabled: boolean;
}

/** Null for a product that is not Premium. */
function toVerifiedTransaction(
  payload: JWSTransactionDecodedPayload,
  gracePeriodEndMs?: number,
): VerifiedTransaction | null {
  const { data } = premiumTransactionSchema.safeParse(payload);
  if (!data) return null;
  return {
    transactionId: data.transactionId,
    originalTransactionId: data.originalTransactionId,
    appAccountToken: data.appAccountToken ?? null,
    expiresAt: toInstant(data.expiresDate),
    gracePeriodEndsAt: gracePeriodEndMs === undefined ? null : toInstant(gracePeriodEndMs),
    isRevoked: data.revocationDate !== undefined || data.isUpgraded,
    signedAt: toInstant(data.signedDate),
  };
}

/** Verifies the App Store's signed data against the configured root certificates. */
export class AppStoreVerifier {
  private readonly verifiers: SignedDataVerifier[];

  constructor({ rootCertificates, bundleId, appAppleId, isRevocationCheckEnabled }: AppStoreVerifierOptions) {
    // App Review buys in the sandbox. The library checks no signature in the Xcode and LocalTesting
    // environments, so the environment is never taken from the payload.
    this.verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
      (environment) =>
        new SignedDataVerifier(rootCertificates, isRevocationCheckEnabled, environment, bundleId, appAppleId),
    );
  }

  async verifyTransaction(signedTransaction: string): Promise<VerifiedTransaction> {
    const payload = await this.verifyInAnyEnvironment((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    const transaction = toVerifiedTransaction(payload);
    if (transaction) return transaction;
    throw new ApiError(
      422,
      'invalid_transaction',
      `productId ${String(payload.productId)} is not a Premium subscription`,
    );
  }

  /** Null for a notification without a Premium transaction, such as a test notification. */
  verifyNotification(signedPayload: string): Promise<VerifiedTransaction | null> {
    return this.verifyInAnyEnvironment(async (verifier) => {
      const { signedTransactionInfo, signedRenewalInfo } =
        (await verifier.verifyAndDecodeNotification(signedPayload)).data ?? {};
      if (!signedTransactionInfo) return null;
      const renewalInfo = signedRenewalInfo
        ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
        : null;
      const payload = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
      return toVerifiedTransaction(payload, renewalInfo?.gracePeriodExpiresDate);
    });
  }

  private async verifyInAnyEnvironment<Result>(
    verify: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    const statusNames: string[] = [];
    for (const verifier of this.verifiers) {
      try {
        return await verify(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new ApiError(503, 'apple_unavailable', 'the OCSP request for the signing certificate failed');
        }
        statusNames.push(VerificationStatus[error.status]);
      }
    }
    throw new ApiError(
      422,
      'invalid_transaction',
      `verification of the signed data failed: ${statusNames.join(', ')}`,
    );
  }
}
