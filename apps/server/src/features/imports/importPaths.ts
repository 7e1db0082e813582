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
