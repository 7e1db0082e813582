import {
  countTrialDaysLeft,
  describeTrialEnd,
  hasTrialJustEnded,
  isTrialEndingSoon,
} from '@ride/core/entitlements/describeTrial';
import { FREE_HISTORY_DAY_COUNT } from '@ride/core/entitlements/getEntitlement';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { Banner } from '../../ui/Banner';

function useWarningTitle(): string | null {
  const { account, entitlement, today, timeZone } = useRider();
  if (hasTrialJustEnded(account, entitlement, today, timeZone)) return 'Your trial has ended';
  const dayCount = countTrialDaysLeft(entitlement, today, timeZone);
  return dayCount !== null && isTrialEndingSoon(dayCount) ? describeTrialEnd(dayCount) : null;
}

/** Renders nothing except in the days around the end of the trial. */
export function TrialWarning() {
  const navigation = useAppNavigation();
  const title = useWarningTitle();
  if (title === null) return null;
  return (
    <Banner
      icon={HourglassMediumIcon}
      title={title}
      message={`Nothing is deleted. Free covers one horse and ${FREE_HISTORY_DAY_COUNT} days of history.`}
      action={{ label: 'Premium', onPress: () => navigation.navigate('Premium') }}
    />
  );
}
