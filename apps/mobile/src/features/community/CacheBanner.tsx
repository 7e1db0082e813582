import { toLocalDate } from '@ride/core/time/localDates';
import { observer } from 'mobx-react-lite';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useAccountServices } from '../../state/AccountServices';
import { useRider } from '../../state/RiderContext';
import { Banner } from '../../ui/Banner';
import type { CachedRequest } from './useCachedRequest';

/** Says that the screen shows a stored response, and from when. */
export const CacheBanner = observer(function CacheBanner({ request }: { request: CachedRequest<unknown> }) {
  const { syncStore } = useAccountServices();
  const { formatter, timeZone, today } = useRider();
  const { fetchedAt, isError } = request;

  function describeAge(): string {
    if (fetchedAt === undefined) return '';
    const localDate = toLocalDate(Date.parse(fetchedAt), timeZone);
    return localDate === today
      ? ` Last updated at ${formatter.formatTime(fetchedAt, timeZone)}.`
      : ` Last updated on ${formatter.formatDate(localDate, 'short')}.`;
  }

  if (!syncStore.isOnline)
    return <Banner icon={CloudSlashIcon} message={`You’re offline.${describeAge()}`} />;
  if (!isError || fetchedAt === undefined) return null;
  return (
    <Banner
      icon={CloudSlashIcon}
      message={`Can’t reach the server.${describeAge()}`}
      action={{ label: 'Retry', onPress: () => void request.refetch() }}
    />
  );
});
