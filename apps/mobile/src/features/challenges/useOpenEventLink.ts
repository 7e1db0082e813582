import { useEffect } from 'react';
import { useRootNavigation } from '../../navigation/AppNavigationContainer';
import { usePendingEventLink } from './EventLinkProvider';

/** Opens the pending event link above the tabs. For a new account it waits until they replace the setup screen. */
export function useOpenEventLink() {
  const navigation = useRootNavigation();
  const { slug, clearSlug } = usePendingEventLink();
  useEffect(() => {
    function openEvent() {
      if (slug === null || navigation.getRootState()?.routes[0]?.name !== 'Tabs') return;
      unsubscribe();
      clearSlug();
      navigation.navigate('ChallengeDetail', { slug });
    }
    const unsubscribe = navigation.addListener('state', openEvent);
    openEvent();
    return unsubscribe;
  }, [slug, clearSlug, navigation]);
}
