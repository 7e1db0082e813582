import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';

/** Returns the function that goes back to a rider's calendar, with `date` selected. */
export function useOpenCalendar(): (ownerId: string, date: string) => void {
  const navigation = useAppNavigation();
  const { account } = useRider();
  return (ownerId, date) => {
    if (ownerId === account.id) navigation.popTo('Tabs', { screen: 'Plans', params: { date } });
    else navigation.popTo('RiderCalendar', { riderId: ownerId, date });
  };
}
