import { credentialsSchema, type Credentials } from '@ride/core/accounts/account';
import type { TokenStorage } from '../../src/platform/TokenStorage';
import type { FakeStorage } from './FakeStorage';

const LOCK_STORAGE_KEY = 'isKeychainLocked';

export class FakeTokenStorage implements TokenStorage {
  constructor(private readonly storage: FakeStorage) {}

  isLocked(): boolean {
    return this.storage.getItem(LOCK_STORAGE_KEY) === 'true';
  }

  /** While locked, reads fail as they do before the phone's first unlock. The lock outlasts a restart of the app. */
  setLocked(isLocked: boolean): void {
    this.storage.setItem(LOCK_STORAGE_KEY, String(isLocked));
  }

  load(): Promise<Credentials | null> {
    if (this.isLocked()) return Promise.reject(new Error('keychain is locked'));
    const json = this.storage.getItem('credentials');
    return Promise.resolve(json === null ? null : credentialsSchema.parse(JSON.parse(json)));
  }

  save(credentials: Credentials): Promise<void> {
    this.storage.setItem('credentials', JSON.stringify(credentials));
    return Promise.resolve();
  }

  clear(): Promise<void> {
    this.storage.removeItem('credentials');
    return Promise.resolve();
  }
}
