import { uploadImport } from '@ride/client/imports/uploadImport';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_MEGABYTES } from '@ride/core/imports/importLimits';
import { MAX_IMPORT_FILE_NAME_LENGTH, type ImportOptions } from '@ride/core/imports/importRoutes';
import { SKIP_REASON_LABELS } from '@ride/core/imports/skipReason';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import type { PickedDocument } from '../../platform/PickDocuments';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { IMPORT_QUERY_KEY } from './useImportStatus';

export type ImportChoices = Pick<ImportOptions, 'horseId' | 'kindRule'>;

const isTooLarge = ({ byteCount }: PickedDocument) => (byteCount ?? 0) > MAX_ARCHIVE_BYTES;

/** Opens the Files picker and uploads the chosen files in turn. `progress` is null unless it is uploading. */
export function useUploadImports() {
  const { dialogs, fileStorage, pickDocuments } = useDependencies();
  const { apiClient, syncStore } = useAccountServices();
  const { preferences, timeZone } = useRider();
  const visibility = preferences.areNewRidesPrivate ? 'private' : 'visible';
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<{ fileName: string; fraction: number } | null>(null);

  async function uploadDocuments(documents: PickedDocument[], choices: ImportChoices) {
    for (const [index, { uri, name }] of documents.entries()) {
      const fileName = name.slice(0, MAX_IMPORT_FILE_NAME_LENGTH);
      const reportProgress = (fraction: number) =>
        setProgress({ fileName, fraction: (index + fraction) / documents.length });
      reportProgress(0);
      // The server must know the horse, which may have been added offline.
      if (index === 0) await syncStore.syncNow();
      await uploadImport(
        { apiClient, fileStorage },
        uri,
        { ...choices, fileName, visibility, timeZone },
        reportProgress,
      );
    }
  }

  const upload = useAction({
    errorTitle: 'Couldn’t upload every file',
    errorMessages: {
      archive_too_large: SKIP_REASON_LABELS.archive_too_large,
      import_queue_full: 'Let your earlier files finish importing, then choose the rest.',
      not_found: 'You can no longer add rides to this horse. Choose another one.',
    },
    async run(choices: ImportChoices) {
      const documents = await pickDocuments();
      const oversizedNames = documents.filter(isTooLarge).map((document) => document.name);
      if (oversizedNames.length > 0) {
        await dialogs.showAlert({
          title: `Over the ${MAX_ARCHIVE_MEGABYTES} MB limit`,
          message: `We’ll leave out ${oversizedNames.join(', ')}. Unzip it in Files and choose the rides inside.`,
        });
      }
      try {
        await uploadDocuments(
          documents.filter((document) => !isTooLarge(document)),
          choices,
        );
      } finally {
        await queryClient.invalidateQueries({ queryKey: [IMPORT_QUERY_KEY] });
        setProgress(null);
      }
    },
  });
  return { progress, isPending: upload.isPending, startUpload: upload.mutate };
}
