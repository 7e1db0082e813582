import { useAppNavigation, type RootRoutes } from '../../navigation/routes';

/** Returns the function that opens Record setup, or the session in progress when there is one. */
export function useOpenRecording() {
  const navigation = useAppNavigation();
  return (setup: RootRoutes['RecordSetup'] = {}) => navigation.navigate('RecordSetup', setup);
}
