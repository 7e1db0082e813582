import { observer } from 'mobx-react-lite';
import { useAccountServices } from '../../state/AccountServices';
import { ScrollScreen } from '../../ui/screens';
import { Skeleton } from '../../ui/states';
import { ImportProgress } from './ImportProgress';
import { ImportResults } from './ImportResults';
import { ImportSetup } from './ImportSetup';
import { useImportStatus } from './useImportStatus';
import { useUploadImports } from './useUploadImports';

/** The server keeps the progress and the results, so they are still here after leaving the screen. */
export const ImportScreen = observer(function ImportScreen() {
  const { syncStore } = useAccountServices();
  const { data: status, isPending } = useImportStatus();
  const upload = useUploadImports();

  if (upload.progress) {
    return (
      <ImportProgress
        title="Uploading"
        detail={upload.progress.fileName}
        fraction={upload.progress.fraction}
        note="Keep the app open until the upload has finished."
      />
    );
  }
  if (status?.isRunning) {
    const { imported, duplicate, skipped } = status.outcomeCounts;
    const processedCount = imported + duplicate + skipped;
    return (
      <ImportProgress
        title="Importing"
        detail={status.fileCount > 1 ? `${processedCount} of ${status.fileCount} files` : 'Opening your file'}
        fraction={processedCount / status.fileCount}
        note="You can leave this screen or close the app. The import carries on, and the result will be here."
      />
    );
  }
  if (status && status.fileCount > 0) return <ImportResults status={status} />;
  if (isPending && syncStore.isOnline) {
    return (
      <ScrollScreen>
        <Skeleton />
      </ScrollScreen>
    );
  }
  return <ImportSetup isBusy={upload.isPending} onChooseFiles={upload.startUpload} />;
});
