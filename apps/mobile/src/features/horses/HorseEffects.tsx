import { isActiveHorseChoicePending } from '@ride/client/horses/activeHorse';
import { isFreeTierConfirmed } from '@ride/core/entitlements/getEntitlement';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useRootNavigation } from '../../navigation/AppNavigationContainer';
import { useAccountServices } from '../../state/AccountServices';
import { useRider } from '../../state/RiderContext';
import { usePhotoCache } from './usePhotoCache';
import { useVisibleHorses } from './useVisibleHorses';

/** Keeps photos cached, and asks for the active horse when Premium has lapsed. */
export const HorseEffects = observer(function HorseEffects() {
  usePhotoCache();
  const navigation = useRootNavigation();
  const { syncStore } = useAccountServices();
  const { account, preferences } = useRider();
  const { data: horses = [] } = useVisibleHorses();
  const shouldAsk =
    isFreeTierConfirmed(account) &&
    syncStore.firstSyncFraction === null &&
    isActiveHorseChoicePending(horses, preferences.activeHorseId);

  useEffect(() => {
    // An open screen, such as a recording, is not interrupted. The horse list's banner offers the choice.
    if (shouldAsk && navigation.getRootState()?.routes.length === 1) navigation.navigate('ActiveHorse');
  }, [shouldAsk, navigation]);
  return null;
});
