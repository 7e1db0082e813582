import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useKeepAwake } from '../../platform/useKeepAwake';
import { useAccountServices } from '../../state/AccountServices';
import { describeError } from '../../state/queries';
import { ScrollScreen } from '../../ui/screens';
import { ErrorState, Skeleton } from '../../ui/states';
import { useRideableHorses } from '../horses/useRideableHorses';
import { ServerProgress, UploadProgress } from './ImportProgress';
import { ImportResults } from './ImportResults';
import { ImportSetup } from './ImportSetup';
import { useImportStatus } from './useImportStatus';
import { useUploadImports, type ImportChoices } from './useUploadImports';

const SKELETON_HEIGHTS = [172, 96, 148];

/** The server keeps the progress and the results, so they are still here after leaving the screen. */
export const ImportScreen = observer(function ImportScreen() {
  const { isOnline } = useAccountServices().syncStore;
  const { data: status, error, refetch } = useImportStatus(isOnline);
  const upload = useUploadImports();
  const defaultHorseId = useRideableHorses().data?.find((horse) => !horse.isLocked)?.id;
  // The choices outlive the form, so that a retry after a failed upload goes to the same horse.
  const [choices, setChoices] = useState<ImportChoices | null>(null);
  // iOS suspends the app when the phone locks itself, which would abort the upload.
  useKeepAwake(upload.progress !== null);

  if (upload.progress) return <UploadProgress {...upload.progress} />;
  if (status?.isRunning) return <ServerProgress status={status} />;
  if (status && status.fileCount > 0) return <ImportResults status={status} />;
  if (!status && isOnline) {
    return (
      <ScrollScreen>
        {error ? (
          <ErrorState message={describeError(error)} onRetry={() => void refetch()} />
        ) : (
          <Skeleton heights={SKELETON_HEIGHTS} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <ImportSetup
      choices={choices ?? { horseId: defaultHorseId, kindRule: 'from_file' }}
      onChange={setChoices}
      isBusy={upload.isPending}
      onChooseFiles={upload.startUpload}
    />
  );
});
