import { observer } from 'mobx-react-lite';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { Banner } from '../../ui/Banner';
import { useRecordingStore } from './RecordingContext';
import { STORAGE_ERROR_NOTICE } from './recordingText';

export const StorageErrorBanner = observer(function StorageErrorBanner() {
  const { hasStorageError } = useRecordingStore();
  return hasStorageError ? <Banner tone="danger" icon={WarningIcon} {...STORAGE_ERROR_NOTICE} /> : null;
});
