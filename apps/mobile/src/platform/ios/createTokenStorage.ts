import { credentialsSchema } from '@ride/core/accounts/account';
import type * as Keychain from 'react-native-keychain';
import type { TokenStorage } from '../TokenStorage';

type KeychainModule = Pick<
  typeof Keychain,
  'ACCESSIBLE' | 'getGenericPassword' | 'setGenericPassword' | 'resetGenericPassword'
>;

const service = 'credentials';

export function createTokenStorage(keychain: KeychainModule): TokenStorage {
  return {
    async load() {
      const entry = await keychain.getGenericPassword({ service });
      if (!entry) return null;
      // An entry outlives updates and reinstalls. One in another format counts as signed out, not as unreadable.
      return credentialsSchema.safeParse(JSON.parse(entry.password)).data ?? null;
    },
    async save(credentials) {
      // A ride syncs while the phone is locked, and a backup must not carry the tokens to another phone.
      const accessible = keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      const result = await keychain.setGenericPassword(credentials.account.id, JSON.stringify(credentials), {
        service,
        accessible,
      });
      if (!result) throw new Error(`setGenericPassword returned false for service ${service}`);
    },
    async clear() {
      await keychain.resetGenericPassword({ service });
    },
  };
}
