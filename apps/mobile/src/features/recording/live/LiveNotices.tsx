import type { RecordingSetup } from '@ride/client/recording/RecordingSetup';
import { observer } from 'mobx-react-lite';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { WaveSineIcon } from 'phosphor-react-native/src/icons/WaveSine';
import { useDependencies } from '../../../platform/AppDependencies';
import { Banner } from '../../../ui/Banner';
import { getInactivityNotice } from '../inactivityNotice';
import { useRecordingStore } from '../RecordingContext';
import { StorageErrorBanner } from '../StorageErrorBanner';
import { RecoveryCard } from './RecoveryCard';

export const LiveNotices = observer(function LiveNotices({ setup: { kind } }: { setup: RecordingSetup }) {
  const { links } = useDependencies();
  const store = useRecordingStore();
  const { interruption, inactivityCause, sensorAccess, status, figures } = store;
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
      {kind === 'ride' && sensorAccess?.isMotionEnabled === false && (
        <Banner
          icon={WaveSineIcon}
          title="No gaits"
          message="Motion & Fitness is off for this app."
          action={{ label: 'Settings', onPress: () => void links.openSettings() }}
        />
      )}
    </>
  );
});
