import type { AuthClient } from '@ride/client/api/AuthClient';
import type { Credentials, Tokens } from '@ride/core/accounts/account';
import { ApiError } from '@ride/core/api/ApiError';
import { buildCredentials } from './buildCredentials';

export const VALID_CODE = '482913';
export const VALID_PASSWORD = 'bridle path 42';

/** Accepts VALID_CODE and VALID_PASSWORD for any address, and signs in with `credentials`. */
export class FakeAuthClient implements AuthClient {
  credentials = buildCredentials();
  /** While set, every request rejects with it. */
  error: Error | null = null;
  refreshCount = 0;
  readonly codeRecipients: string[] = [];
  readonly revokedTokens: string[] = [];

  async requestCode(email: string): Promise<void> {
    await this.sendRequest();
    this.codeRecipients.push(email);
  }

  async signInWithCode(_email: string, code: string): Promise<Credentials> {
    await this.sendRequest();
    if (code !== VALID_CODE) throw new ApiError(401, 'invalid_code', 'code does not match');
    return this.credentials;
  }

  async signInWithPassword(_email: string, password: string): Promise<Credentials> {
    await this.sendRequest();
    if (password !== VALID_PASSWORD) throw new ApiError(401, 'invalid_password', 'password does not match');
    return this.credentials;
  }

  async signInWithApple(): Promise<Credentials> {
    await this.sendRequest();
    return this.credentials;
  }

  async refreshTokens(): Promise<Tokens> {
    await this.sendRequest();
    this.refreshCount += 1;
    return {
      accessToken: `access token ${this.refreshCount}`,
      refreshToken: `refresh token ${this.refreshCount}`,
    };
  }

  async signOut(refreshToken: string): Promise<void> {
    await this.sendRequest();
    this.revokedTokens.push(refreshToken);
  }

  private sendRequest(): Promise<void> {
    return this.error ? Promise.reject(this.error) : Promise.resolve();
  }
}
