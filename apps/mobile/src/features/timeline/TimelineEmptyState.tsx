import { observer } from 'mobx-react-lite';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { RecordIcon } from 'phosphor-react-native/src/icons/Record';
import { useAppNavigation } from '../../navigation/routes';
import { useAccountServices } from '../../state/AccountServices';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { EmptyState } from '../../ui/states';
import { useOpenRecording } from '../recording/useOpenRecording';

/** The Timeline without any session: the first download on this phone, or else first use. */
export const TimelineEmptyState = observer(function TimelineEmptyState() {
  const navigation = useAppNavigation();
  const openRecording = useOpenRecording();
  const { firstSyncFraction, isOnline, hasFailed } = useAccountServices().syncStore;
  if (firstSyncFraction !== null && isOnline && !hasFailed) {
    return (
      <EmptyState
        subject={CloudArrowDownIcon}
        title="Getting your timeline"
        message="Your rides appear here as they arrive."
      >
        <ProgressBar fraction={firstSyncFraction} label="Downloading your history" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="Your story starts here"
      message="Press record and put your phone in your pocket. Walk, trot and canter are picked up for you."
    >
      <Button label="Record your first ride" icon={RecordIcon} onPress={() => openRecording()} />
      <Button
        label="Import rides from another app"
        variant="plain"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
});
