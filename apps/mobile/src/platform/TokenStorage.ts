import type { Credentials } from '@ride/core/accounts/account';

export interface TokenStorage {
  /** Null when nobody is signed in. Rejects when the keychain cannot be read, which is not a sign-out. */
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}
