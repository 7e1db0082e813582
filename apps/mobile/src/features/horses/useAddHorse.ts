import { canActivateHorse } from '@ride/client/horses/activeHorse';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { useVisibleHorses } from './useVisibleHorses';

/** False when adding or restoring a horse needs Premium, and on the free tier until the horses are read. */
export function useCanActivateHorse(): boolean {
  const { hasPremium } = useRider();
  const { data: horses } = useVisibleHorses();
  return horses ? canActivateHorse(horses, hasPremium) : hasPremium;
}

/** Returns the function that opens the empty horse form, or Premium at the free tier's limit. */
export function useAddHorse(): () => void {
  const navigation = useAppNavigation();
  const canAddHorse = useCanActivateHorse();
  return () => (canAddHorse ? navigation.navigate('HorseForm', {}) : navigation.navigate('Premium'));
}
