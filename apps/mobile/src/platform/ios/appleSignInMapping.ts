import type { AppleCredential } from '@ride/core/accounts/accountFields';

/** ASAuthorizationError.canceled */
const CANCELED_ERROR_CODE = '1001';

interface AppleResponse {
  identityToken: string | null;
  authorizationCode: string | null;
  nonce: string;
  fullName: { givenName: string | null; familyName: string | null } | null;
}

export function toAppleCredential(response: AppleResponse): AppleCredential {
  const { identityToken, authorizationCode, nonce } = response;
  if (!identityToken || !authorizationCode) {
    throw new Error('the Apple authorization has no identityToken or no authorizationCode');
  }
  const fullName = [response.fullName?.givenName, response.fullName?.familyName].filter(Boolean).join(' ');
  return { identityToken, authorizationCode, nonce, fullName: fullName || null };
}

export function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELED_ERROR_CODE;
}
