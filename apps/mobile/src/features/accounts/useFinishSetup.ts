import { useAppNavigation } from '../../navigation/routes';
import { useAccountStore } from './accountContexts';

/** Returns the function that replaces a setup screen with the tabs. */
export function useFinishSetup(): () => void {
  const accountStore = useAccountStore();
  const navigation = useAppNavigation();
  return () => {
    accountStore.setSetupRouteName(null);
    navigation.replace('Tabs');
  };
}
