import { observer } from 'mobx-react-lite';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { Banner } from '../../ui/Banner';
import { useRecordingStore } from './RecordingContext';

export const STORAGE_ERROR_NOTICE = {
  title: 'Your phone can’t store this recording',
  message: 'Nothing is lost yet, and we keep trying. Free up some storage, and don’t close the app.',
};

export const StorageErrorBanner = observer(function StorageErrorBanner() {
  const { hasStorageError } = useRecordingStore();
  return hasStorageError ? <Banner tone="danger" icon={WarningIcon} {...STORAGE_ERROR_NOTICE} /> : null;
});
