import { useAccountStore } from './accountContexts';
import type { SetupRouteName } from './AccountStore';

export function useInitialRouteName(): SetupRouteName | 'Tabs' {
  return useAccountStore().setupRouteName ?? 'Tabs';
}
