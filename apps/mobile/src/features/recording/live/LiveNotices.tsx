import type { SessionKind } from '@ride/core/sessions/session';
import { observer } from 'mobx-react-lite';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { WaveSineIcon } from 'phosphor-react-native/src/icons/WaveSine';
import { useDependencies } from '../../../platform/AppDependencies';
import { Banner } from '../../../ui/Banner';
import { useRecordingStore } from '../RecordingContext';
import { getInactivityNotice } from '../recordingText';
import { StorageErrorBanner } from '../StorageErrorBanner';
import { RecoveryCard } from './RecoveryCard';

export const LiveNotices = observer(function LiveNotices({ kind }: { kind: SessionKind }) {
  const { links } = useDependencies();
  const { interruption, inactivityCause, sensorAccess, status, figures } = useRecordingStore();
  const settingsAction = { label: 'Settings', onPress: () => void links.openSettings() };
  return (
    <>
      <StorageErrorBanner />
      {interruption && <RecoveryCard kind={kind} wasPaused={interruption.wasPaused} />}
      {inactivityCause && (
        <Banner icon={ClockCountdownIcon} {...getInactivityNotice(kind, inactivityCause)} />
      )}
      {status === 'recording' && sensorAccess?.isLocationEnabled && figures.gpsSignal === 'lost' && (
        <Banner
          icon={GpsSlashIcon}
          title="No GPS signal"
          message={kind === 'ride' ? 'Time and gaits are still recording.' : 'Time is still recording.'}
        />
      )}
      {sensorAccess?.isLocationEnabled === false && figures.hasRoute && (
        <Banner
          icon={GpsSlashIcon}
          title="Location is off"
          message="Your route has stopped. Leave the screen on to record the rest."
          action={settingsAction}
        />
      )}
      {kind === 'ride' && sensorAccess?.isMotionEnabled === false && (
        <Banner
          icon={WaveSineIcon}
          title="No gaits"
          // iOS terminates the app when this permission changes, so the ride comes back as a recovered one.
          message="Motion & Fitness is off. Turn it on, then come back and tap Resume."
          action={settingsAction}
        />
      )}
    </>
  );
});
