import { FREE_HISTORY_DAY_COUNT } from '@ride/core/entitlements/getEntitlement';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { LockedCard } from '../../ui/states';

/** The free tier's prompt, which counts the sessions before its history limit. */
export function HiddenSessionsCard({ sessionCount }: { sessionCount: number }) {
  const navigation = useAppNavigation();
  const { formatter } = useRider();
  return (
    <LockedCard
      title={`${formatter.formatNumber(sessionCount)} older ${sessionCount === 1 ? 'session is' : 'sessions are'} stored`}
      message={`The free plan lists the last ${FREE_HISTORY_DAY_COUNT} days. Premium shows your whole history.`}
      onUpgrade={() => navigation.navigate('Premium')}
    />
  );
}
