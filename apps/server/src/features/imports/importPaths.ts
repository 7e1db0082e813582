import { join } from 'node:path';

/** Holds the upload and the archives unpacked from it, until the import has finished. */
export function getImportDirectory(
  storageDirectory: string,
  { userId, id }: { userId: string; id: string },
): string {
  return join(storageDirectory, 'users', userId, 'imports', id);
}

export function getUploadPath(importDirectory: string): string {
  return join(importDirectory, 'upload');
}

/** Holds the uploads that are still arriving, so that those of a killed instance can be found. */
export function getPartialUploadDirectory(storageDirectory: string): string {
  return join(storageDirectory, 'partial-uploads');
}
