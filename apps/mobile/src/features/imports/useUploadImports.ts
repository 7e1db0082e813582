import { uploadImport } from '@ride/client/imports/uploadImport';
import {
  getMaxUploadBytes,
  MAX_ACTIVITY_FILE_MEGABYTES,
  MAX_ARCHIVE_MEGABYTES,
} from '@ride/core/imports/importLimits';
import { MAX_IMPORT_FILE_NAME_LENGTH, type ImportOptions } from '@ride/core/imports/importRoutes';
import { SKIP_REASON_LABELS } from '@ride/core/imports/skipReason';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../platform/AppDependencies';
import type { PickedDocument } from '../../platform/PickDocuments';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { IMPORT_QUERY_KEY } from './useImportStatus';

export type ImportChoices = Pick<ImportOptions, 'horseId' | 'kindRule'>;

export interface UploadState {
  fileName: string;
  /** Of all chosen files, from 0 to 1. */
  fraction: number;
}

/** An upload continues after the rider leaves the screen, so its progress is kept in the query cache. */
const PROGRESS_QUERY_KEY = ['importUploadProgress'];

const isTooLarge = ({ name, byteCount }: PickedDocument) => (byteCount ?? 0) > getMaxUploadBytes(name);

/** Opens the Files picker and uploads the chosen files in turn. `progress` is null unless it is uploading. */
export function useUploadImports() {
  const { dialogs, fileStorage, pickDocuments } = useDependencies();
  const { apiClient, syncStore } = useAccountServices();
  const { preferences, timeZone } = useRider();
  const visibility = preferences.areNewRidesPrivate ? 'private' : 'visible';
  const queryClient = useQueryClient();
  const { data: progress = null } = useQuery<UploadState | null>({
    queryKey: PROGRESS_QUERY_KEY,
    queryFn: skipToken,
  });
  const setProgress = (value: UploadState | null) => queryClient.setQueryData(PROGRESS_QUERY_KEY, value);

  async function reportOversizedDocuments(documents: PickedDocument[]) {
    if (documents.length === 0) return;
    await dialogs.showAlert({
      title: 'Too large to import',
      message: `We’ll leave out ${documents.map(({ name }) => name).join(', ')}. The limit is ${MAX_ACTIVITY_FILE_MEGABYTES} MB a file and ${MAX_ARCHIVE_MEGABYTES} MB a ZIP. You can open a larger ZIP in Files and choose the rides inside.`,
    });
  }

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
      try {
        await reportOversizedDocuments(documents.filter(isTooLarge));
        await uploadDocuments(
          documents.filter((document) => !isTooLarge(document)),
          choices,
        );
      } finally {
        await queryClient.invalidateQueries({ queryKey: [IMPORT_QUERY_KEY] });
        setProgress(null);
        await Promise.all(documents.map((document) => document.deleteCopy()));
      }
    },
  });
  return { progress, isPending: upload.isPending, startUpload: upload.mutate };
}
