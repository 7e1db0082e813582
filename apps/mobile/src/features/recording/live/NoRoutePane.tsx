import type { SessionKind } from '@ride/core/sessions/session';
import { observer } from 'mobx-react-lite';
import { BarbellIcon } from 'phosphor-react-native/src/icons/Barbell';
import { BarnIcon } from 'phosphor-react-native/src/icons/Barn';
import { GpsIcon } from 'phosphor-react-native/src/icons/Gps';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../../platform/AppDependencies';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Landscape } from '../../../ui/Landscape';
import { SESSION_KIND_ICONS } from '../../../ui/sessionKindIcons';
import { radius } from '../../../ui/tokens';
import { GaitTimes } from '../GaitTimes';
import { useRecordingStore } from '../RecordingContext';
import { PaneMessage } from './PaneMessage';

const Explanation = observer(function Explanation({ kind }: { kind: SessionKind }) {
  const { links } = useDependencies();
  const { sensorAccess, figures } = useRecordingStore();
  if (kind === 'strength') {
    const message =
      figures.heartRateBpm === null
        ? 'Wear your watch to add your heart rate and calories.'
        : 'Your watch is adding your heart rate and calories.';
    return <PaneMessage icon={BarbellIcon} title="Strength" message={message} />;
  }
  if (sensorAccess?.isLocationEnabled === false) {
    return (
      <PaneMessage
        icon={GpsSlashIcon}
        tone="warning"
        title="No route"
        message="Location is off, so the screen has to stay on. Tap the lock before you pocket your phone."
      >
        <Button
          label="Open Settings"
          variant="plain"
          size="compact"
          onPress={() => void links.openSettings()}
        />
      </PaneMessage>
    );
  }
  if (figures.gpsSignal === 'weak') {
    const message = `${kind === 'ride' ? 'Time and gaits count' : 'Time counts'} as usual. The route starts once there’s a signal.`;
    return <PaneMessage icon={BarnIcon} title="Indoors or weak GPS" message={message} />;
  }
  return (
    <PaneMessage icon={GpsIcon} title="Finding GPS" message="You can set off: the recording has started." />
  );
});

const GaitCard = observer(function GaitCard() {
  const { gaitSegments } = useRecordingStore().figures.track;
  return (
    <Card>
      <GaitTimes segments={gaitSegments} />
    </Card>
  );
});

/** Replaces the map while there is no route: it says why, and leads with the gaits. */
export const NoRoutePane = observer(function NoRoutePane({ kind }: { kind: SessionKind }) {
  const { sensorAccess, interruption } = useRecordingStore();
  return (
    <>
      {interruption ? (
        <Landscape
          subject={kind === 'ride' ? 'horseAndRider' : SESSION_KIND_ICONS[kind]}
          style={styles.illustration}
        />
      ) : (
        <Explanation kind={kind} />
      )}
      {kind === 'ride' && sensorAccess?.isMotionEnabled !== false && <GaitCard />}
    </>
  );
});

const styles = StyleSheet.create({ illustration: { flex: 1, borderRadius: radius.card } });
