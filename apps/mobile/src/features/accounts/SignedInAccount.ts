import { ApiClient, NetworkError, type AccessTokenSource } from '@ride/client/api/ApiClient';
import type { Account, Credentials, Tokens } from '@ride/core/accounts/account';
import type { AppleCredential, Profile } from '@ride/core/accounts/accountFields';
import {
  deleteAccountRoute,
  linkAppleRoute,
  refreshAccountRoute,
  setPasswordRoute,
  setRidePrivacyRoute,
  updateProfileRoute,
} from '@ride/core/accounts/accountRoutes';
import { hasErrorCode } from '@ride/core/api/ApiError';
import { submitTransactionRoute } from '@ride/core/entitlements/subscriptionRoutes';
import { Mutex } from 'async-mutex';
import { makeObservable, observableRef, runInAction } from 'mobx';
import type { AppDependencies } from '../../platform/AppDependencies';

export type SignedInAccountDependencies = Pick<
  AppDependencies,
  'apiBaseUrl' | 'sendRequest' | 'authClient' | 'tokenStorage' | 'clock'
>;

export type SignOutReason = 'requested' | 'expired' | 'deleted';

/** One sign-in of one account. It only ever holds that account's tokens, and refreshes none after sign-out. */
export class SignedInAccount implements AccessTokenSource {
  account: Account;

  private tokens: Tokens;
  private isSignedOut = false;
  private isExpiryDeferred = false;
  /** True after a deletion request without a response, until the server shows that the account still exists. */
  private isDeletionUnconfirmed = false;
  private pendingRefresh: Promise<string> | null = null;
  private readonly accountMutex = new Mutex();
  private readonly apiClient: ApiClient;

  constructor(
    private readonly dependencies: SignedInAccountDependencies,
    { account, accessToken, refreshToken }: Credentials,
    private readonly onSignedOut: (reason: SignOutReason) => void,
  ) {
    this.account = account;
    this.tokens = { accessToken, refreshToken };
    this.apiClient = new ApiClient(dependencies.apiBaseUrl, dependencies.sendRequest, this);
    makeObservable(this, { account: observableRef });
  }

  getAccessToken(): string {
    return this.tokens.accessToken;
  }

  /** Concurrent callers share one request. */
  async refreshAccessToken(rejectedToken: string): Promise<string> {
    if (this.isSignedOut) throw new Error(`account ${this.account.id} is signed out`);
    if (rejectedToken !== this.tokens.accessToken) return this.tokens.accessToken;
    this.pendingRefresh ??= this.rotateTokens().finally(() => (this.pendingRefresh = null));
    return this.pendingRefresh;
  }

  /** While deferred, a refused refresh fails its request but does not sign out. The next one after that does. */
  setExpiryDeferred(isDeferred: boolean): void {
    this.isExpiryDeferred = isDeferred;
  }

  refreshAccount(): Promise<void> {
    const body = { timeZone: this.dependencies.clock.getTimeZone() };
    return this.replaceAccount(() => this.apiClient.request(refreshAccountRoute, { body }));
  }

  updateProfile(profile: Profile): Promise<void> {
    return this.replaceAccount(() => this.apiClient.request(updateProfileRoute, { body: profile }));
  }

  setRidePrivacy(areNewRidesPrivate: boolean): Promise<void> {
    const body = { areNewRidesPrivate };
    return this.replaceAccount(() => this.apiClient.request(setRidePrivacyRoute, { body }));
  }

  setPassword(password: string): Promise<void> {
    const body = { password, refreshToken: this.tokens.refreshToken };
    return this.replaceAccount(() => this.apiClient.request(setPasswordRoute, { body }));
  }

  linkApple(credential: AppleCredential): Promise<void> {
    return this.replaceAccount(() => this.apiClient.request(linkAppleRoute, { body: credential }));
  }

  submitTransaction(signedTransaction: string): Promise<void> {
    const body = { signedTransaction };
    return this.replaceAccount(() => this.apiClient.request(submitTransactionRoute, { body }));
  }

  /** Works offline: a refresh token that could not be revoked is on no phone, and expires. */
  async signOut(): Promise<void> {
    // A keychain failure rejects here, so that the rider is not signed in again by the next launch.
    await this.dependencies.tokenStorage.clear();
    void Promise.allSettled([this.dependencies.authClient.signOut(this.tokens.refreshToken)]);
    await this.endSignIn('requested');
  }

  async deleteAccount(): Promise<void> {
    const wasUnconfirmed = this.isDeletionUnconfirmed;
    try {
      await this.apiClient.request(deleteAccountRoute, {});
    } catch (error) {
      if (error instanceof NetworkError) this.isDeletionUnconfirmed = true;
      // The earlier request has deleted the account, which is why this one was refused.
      if (wasUnconfirmed && this.isSignedOut) return;
      throw error;
    }
    await this.endSignIn('deleted');
  }

  /** Requests run in turn, so that an older record never replaces a newer one. */
  private replaceAccount(fetchAccount: () => Promise<Account>): Promise<void> {
    return this.accountMutex.runExclusive(async () => {
      const account = await fetchAccount();
      this.isDeletionUnconfirmed = false;
      runInAction(() => (this.account = account));
      await this.saveCredentials();
    });
  }

  private async rotateTokens(): Promise<string> {
    try {
      this.tokens = await this.dependencies.authClient.refreshTokens(this.tokens.refreshToken);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token') && !this.isExpiryDeferred) {
        await this.endSignIn(this.isDeletionUnconfirmed ? 'deleted' : 'expired');
      }
      throw error;
    }
    this.isDeletionUnconfirmed = false;
    await this.saveCredentials();
    return this.tokens.accessToken;
  }

  private async saveCredentials(): Promise<void> {
    // After sign-out the keychain may hold another account's credentials.
    if (this.isSignedOut) return;
    await this.dependencies.tokenStorage.save({ account: this.account, ...this.tokens });
  }

  private async endSignIn(reason: SignOutReason): Promise<void> {
    if (this.isSignedOut) return;
    this.isSignedOut = true;
    const { tokenStorage } = this.dependencies;
    try {
      if (reason === 'deleted')
        await tokenStorage.save({ account: this.account, ...this.tokens, isErasurePending: true });
      else await tokenStorage.clear();
    } finally {
      this.onSignedOut(reason);
    }
  }
}
