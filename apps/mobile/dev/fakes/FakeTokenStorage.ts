import { credentialsSchema, type Credentials } from '@ride/core/accounts/account';
import type { TokenStorage } from '../../src/platform/TokenStorage';
import type { FakeStorage } from './FakeStorage';

export class FakeTokenStorage implements TokenStorage {
  /** While true, reads fail as they do before the phone's first unlock. */
  isLocked = false;

  constructor(private readonly storage: FakeStorage) {}

  load(): Promise<Credentials | null> {
    if (this.isLocked) return Promise.reject(new Error('keychain is locked'));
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
