import type { BillingPeriod } from '@ride/core/entitlements/products';
import { useQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useState } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { OfferPicker } from './OfferPicker';
import { OfferSkeleton } from './OfferSkeleton';
import { PurchaseNotice } from './PurchaseNotice';
import type { Purchase } from './usePurchase';

const PERIOD_UNITS = { yearly: 'year', monthly: 'month' };

export const PurchaseOptions = observer(function PurchaseOptions({ purchase }: { purchase: Purchase }) {
  const { entitlements } = useDependencies();
  const { isOnline } = useAccountServices().syncStore;
  const [period, setPeriod] = useState<BillingPeriod>('yearly');
  const query = useQuery({
    queryKey: ['subscriptionOffers'],
    queryFn: () => entitlements.listOffers(),
    enabled: isOnline,
  });
  const offers = query.data ?? [];
  const offer = offers.find((candidate) => candidate.period === period) ?? offers[0];

  if (isOnline && !offer && query.isFetching) return <OfferSkeleton />;
  if (!isOnline || !offer) {
    return (
      <>
        {isOnline ? (
          <Banner
            message="We couldn’t load prices from the App Store."
            action={{ label: 'Try again', onPress: () => void query.refetch() }}
          />
        ) : (
          <Banner icon={CloudSlashIcon} message="You’re offline. Connect to see prices and subscribe." />
        )}
        <PurchaseNotice outcome={purchase.outcome} />
      </>
    );
  }
  return (
    <>
      <OfferPicker offers={offers} selectedPeriod={offer.period} onSelect={setPeriod} />
      <PurchaseNotice outcome={purchase.outcome} />
      <Button
        label="Subscribe"
        isLoading={purchase.pendingRequest !== null && purchase.pendingRequest !== 'restore'}
        isDisabled={purchase.pendingRequest === 'restore'}
        onPress={() => purchase.startRequest(offer.period)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {`${offer.displayPrice} today, then every ${PERIOD_UNITS[offer.period]} until you cancel in the App Store, at least 24 hours before it renews.`}
      </Text>
    </>
  );
});
