import { createImportRoute, IMPORT_CONTENT_TYPE, type ImportOptions } from '@ride/core/imports/importRoutes';
import { uploadFile, type TransferServices } from '../files/fileTransfers';

/** Sends one file or archive, which the server then imports in the background. */
export async function uploadImport(
  services: TransferServices,
  sourceUri: string,
  { horseId, ...options }: ImportOptions,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const query = new URLSearchParams(horseId === undefined ? options : { ...options, horseId });
  await uploadFile(services, {
    method: createImportRoute.method,
    path: `${createImportRoute.url}?${query.toString()}`,
    contentType: IMPORT_CONTENT_TYPE,
    sourceUri,
    onProgress,
  });
}
