import type { SessionKind } from '@ride/core/sessions/session';
import { useQuery } from '@tanstack/react-query';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { WaveSineIcon } from 'phosphor-react-native/src/icons/WaveSine';
import { useEffect } from 'react';
import { useDependencies } from '../../../platform/AppDependencies';
import { subscribeToForeground } from '../../../platform/AppLifecycle';
import type { Permission, PermissionStatus } from '../../../platform/PermissionService';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { WatchStatusRow } from '../../watch/WatchStatusRow';
import { listRequiredPermissions } from '../sensorAccess';

const PERMISSION_ROWS = {
  location: { title: 'Location', icon: NavigationArrowIcon },
  motion: { title: 'Gait detection', icon: WaveSineIcon },
};

const STATUS_LABELS: Record<PermissionStatus, string> = {
  granted: 'On',
  denied: 'Off',
  undetermined: 'Asks at start',
};

const DENIED_NOTICES: Record<Permission, { title: string; message: string }> = {
  location: { title: 'Location is off', message: 'You can still record, but without a route or distance.' },
  motion: { title: 'Motion & Fitness is off', message: 'You can still ride, but gaits won’t be detected.' },
};

/** Reads the statuses again when the rider returns from Settings. */
function usePermissionStatuses() {
  const { permissions, appLifecycle } = useDependencies();
  const { data, refetch } = useQuery({
    queryKey: ['sensorPermissions'],
    queryFn: async () => ({
      location: await permissions.getStatus('location'),
      motion: await permissions.getStatus('motion'),
    }),
  });
  useEffect(() => subscribeToForeground(appLifecycle, () => void refetch()), [appLifecycle, refetch]);
  return data;
}

export function ReadinessSection({ kind }: { kind: SessionKind }) {
  const { links } = useDependencies();
  const statuses = usePermissionStatuses();
  const requiredPermissions = listRequiredPermissions(kind);
  const listPermissions = (status: PermissionStatus) =>
    requiredPermissions.filter((permission) => statuses?.[permission] === status);
  const footnote =
    listPermissions('undetermined').length > 0
      ? 'Your phone asks for permission when you start. Allow it to record from your pocket.'
      : undefined;
  return (
    <Section title="Ready to go" footnote={footnote}>
      {listPermissions('denied').map((permission) => (
        <Banner
          key={permission}
          {...DENIED_NOTICES[permission]}
          action={{ label: 'Settings', onPress: () => void links.openSettings() }}
        />
      ))}
      <Card variant="list">
        {requiredPermissions.map((permission) => (
          <ListRow
            key={permission}
            title={PERMISSION_ROWS[permission].title}
            leading={<Icon source={PERMISSION_ROWS[permission].icon} color="primary" />}
            value={statuses && STATUS_LABELS[statuses[permission]]}
          />
        ))}
        <WatchStatusRow />
      </Card>
    </Section>
  );
}
