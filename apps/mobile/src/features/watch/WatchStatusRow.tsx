import { useQuery } from '@tanstack/react-query';
import { WatchIcon } from 'phosphor-react-native/src/icons/Watch';
import { useEffect } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import type { WatchStatus } from '../../platform/WatchSession';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

const STATUS_LABELS: Record<WatchStatus, string> = {
  unpaired: 'Not paired',
  not_installed: 'Not installed',
  installed: 'Ready',
};

/** Record setup's row for the watch. */
export function WatchStatusRow() {
  const { watchSession, dialogs } = useDependencies();
  const { data: status, refetch } = useQuery({
    queryKey: ['watchStatus'],
    queryFn: () => watchSession.getStatus(),
  });
  useEffect(() => watchSession.subscribe(() => void refetch()), [watchSession, refetch]);

  const explainInstallation = () =>
    void dialogs.showAlert({
      title: 'Add Ride Tracker to your watch',
      message:
        'Open the Watch app on this iPhone and install Ride Tracker. Your sessions will then include heart rate and calories.',
    });
  return (
    <ListRow
      title="Watch"
      leading={<Icon source={WatchIcon} color={status === 'installed' ? 'primary' : 'textSecondary'} />}
      value={status && STATUS_LABELS[status]}
      onPress={status === 'not_installed' ? explainInstallation : undefined}
    />
  );
}
