import type { RecordingSetup } from '@ride/client/recording/RecordingSetup';
import { observer } from 'mobx-react-lite';
import { BarbellIcon } from 'phosphor-react-native/src/icons/Barbell';
import { BarnIcon } from 'phosphor-react-native/src/icons/Barn';
import { GpsIcon } from 'phosphor-react-native/src/icons/Gps';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../../platform/AppDependencies';
import { IconBadge } from '../../../ui/badges';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { GaitTimes } from '../GaitTimes';
import { useRecordingStore } from '../RecordingContext';
import type { RecordingStore } from '../RecordingStore';

const ICON_SIZE = 64;

const EXPLANATIONS = {
  strength: {
    icon: BarbellIcon,
    title: 'Strength',
    message: 'Wear your watch to record your heart rate too.',
  },
  denied: {
    icon: GpsSlashIcon,
    title: 'No route',
    message: 'Location is off, so the screen stays on while you record. Use the lock before you pocket it.',
  },
  searching: { icon: GpsIcon, title: 'Finding GPS', message: 'You can set off: the recording has started.' },
  weak: {
    icon: BarnIcon,
    title: 'Indoors or weak GPS',
    message: 'Everything but the route and distance is recording as usual.',
  },
};

function getCause({ sensorAccess, figures }: RecordingStore, { kind }: RecordingSetup) {
  if (kind === 'strength') return 'strength';
  if (sensorAccess?.isLocationEnabled === false) return 'denied';
  return figures.gpsSignal === 'weak' ? 'weak' : 'searching';
}

const GaitCard = observer(function GaitCard() {
  const { gaitSegments } = useRecordingStore().figures.track;
  return (
    <Card>
      <GaitTimes segments={gaitSegments} />
    </Card>
  );
});

/** Replaces the map while there is no route: it says why, and leads with the gaits. */
export const NoRoutePane = observer(function NoRoutePane({ setup }: { setup: RecordingSetup }) {
  const { links } = useDependencies();
  const store = useRecordingStore();
  const cause = getCause(store, setup);
  const { icon, title, message } = EXPLANATIONS[cause];
  return (
    <>
      <Column align="center" justify="center" gap="sm" style={styles.explanation}>
        <IconBadge icon={icon} size={ICON_SIZE} tone={cause === 'denied' ? 'warning' : 'primary'} />
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary" align="center">
          {message}
        </Text>
        {cause === 'denied' && (
          <Button
            label="Open Settings"
            variant="plain"
            size="compact"
            onPress={() => void links.openSettings()}
          />
        )}
      </Column>
      {setup.kind === 'ride' && store.sensorAccess?.isMotionEnabled !== false && <GaitCard />}
    </>
  );
});

const styles = StyleSheet.create({ explanation: { flexGrow: 1 } });
