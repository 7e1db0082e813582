import type { Credentials, Tokens } from '@ride/core/accounts/account';
import type { AppleCredential } from '@ride/core/accounts/accountFields';
import {
  refreshTokensRoute,
  requestCodeRoute,
  signInWithAppleRoute,
  signInWithCodeRoute,
  signInWithPasswordRoute,
  signOutRoute,
} from '@ride/core/accounts/authRoutes';
import { ApiClient, type SendRequest } from './ApiClient';

/** The requests that need no access token. Each rejects with an ApiError or a NetworkError. */
export interface AuthClient {
  requestCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<Credentials>;
  signInWithPassword(email: string, password: string): Promise<Credentials>;
  signInWithApple(credential: AppleCredential): Promise<Credentials>;
  /** Rejects with the code `invalid_refresh_token` when the rider must sign in again. */
  refreshTokens(refreshToken: string): Promise<Tokens>;
  signOut(refreshToken: string): Promise<void>;
}

export function createAuthClient(baseUrl: string, sendRequest: SendRequest): AuthClient {
  const apiClient = new ApiClient(baseUrl, sendRequest);
  return {
    async requestCode(email) {
      await apiClient.request(requestCodeRoute, { body: { email } });
    },
    signInWithCode: (email, code) => apiClient.request(signInWithCodeRoute, { body: { email, code } }),
    signInWithPassword: (email, password) =>
      apiClient.request(signInWithPasswordRoute, { body: { email, password } }),
    signInWithApple: (credential) => apiClient.request(signInWithAppleRoute, { body: credential }),
    refreshTokens: (refreshToken) => apiClient.request(refreshTokensRoute, { body: { refreshToken } }),
    async signOut(refreshToken) {
      await apiClient.request(signOutRoute, { body: { refreshToken } });
    },
  };
}
