import {
  countTrialDaysLeft,
  describeTrialEnd,
  isTrialEndingSoon,
} from '@ride/core/entitlements/describeTrial';
import { FREE_HISTORY_DAY_COUNT } from '@ride/core/entitlements/getEntitlement';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { useAppNavigation } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { Banner } from '../../ui/Banner';

/** Renders nothing except in the last days of the trial. */
export function TrialWarning() {
  const navigation = useAppNavigation();
  const { entitlement, today, timeZone } = useRider();
  const dayCount = countTrialDaysLeft(entitlement, today, timeZone);
  if (dayCount === null || !isTrialEndingSoon(dayCount)) return null;
  return (
    <Banner
      icon={HourglassMediumIcon}
      title={describeTrialEnd(dayCount)}
      message={`Nothing is deleted. Free covers one horse and ${FREE_HISTORY_DAY_COUNT} days of history.`}
      action={{ label: 'Premium', onPress: () => navigation.navigate('Premium') }}
    />
  );
}
