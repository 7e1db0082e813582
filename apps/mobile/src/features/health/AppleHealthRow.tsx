import { listPendingExports } from '@ride/client/health/healthQueries';
import { updatePreferences } from '@ride/client/preferences/preferences';
import { formatCount } from '@ride/core/formatting/text';
import { useQueryClient } from '@tanstack/react-query';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction, useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { HEALTH_PERMISSION_QUERY_KEY, useHealthPermissionStatus } from './useHealthPermissionStatus';

const TITLE = 'Apple Health';
const HEALTH_APP_URL = 'x-apple-health://';

export function AppleHealthRow() {
  const { healthStore, dialogs, links } = useDependencies();
  const { database } = useAccountServices();
  const { preferences, today } = useRider();
  const queryClient = useQueryClient();
  const permissionStatus = useHealthPermissionStatus();
  const pendingExports = useDatabaseQuery(['pendingHealthExports', today], (handle) =>
    listPendingExports(handle, today),
  );

  const setExportEnabled = useAction({
    errorTitle: 'Couldn’t change Apple Health',
    async run(isHealthExportEnabled: boolean) {
      await updatePreferences(database, { isHealthExportEnabled });
      if (isHealthExportEnabled)
        queryClient.setQueryData(HEALTH_PERMISSION_QUERY_KEY, await healthStore.requestPermission());
    },
  });
  const explainPermission = useAction({
    errorTitle: 'Couldn’t open Health',
    async run() {
      const isConfirmed = await dialogs.confirm({
        title: 'Allow access in Health',
        message: 'In the Health app, tap your picture, then Apps, then Ride Tracker, and turn on Workouts.',
        confirmLabel: 'Open Health',
      });
      if (isConfirmed) await links.openUrl(HEALTH_APP_URL);
    },
  });

  const leading = <IconBadge icon={HeartIcon} size={32} />;
  if (permissionStatus === 'unavailable')
    return <ListRow title={TITLE} leading={leading} subtitle="Not available on this phone" />;
  if (permissionStatus === 'denied') {
    return (
      <ListRow
        title={TITLE}
        leading={leading}
        subtitle="Allow access to save workouts"
        onPress={explainPermission.mutate}
      />
    );
  }
  const isOn = preferences.isHealthExportEnabled && permissionStatus === 'granted';
  const pendingCount = isOn ? (pendingExports.data?.length ?? 0) : 0;
  return (
    <SwitchRow
      title={TITLE}
      subtitle={
        pendingCount > 0
          ? `${formatCount(pendingCount, 'session')} still to save`
          : 'Save sessions as workouts'
      }
      leading={leading}
      isOn={isOn}
      onChange={setExportEnabled.mutate}
      isDisabled={permissionStatus === undefined}
    />
  );
}
