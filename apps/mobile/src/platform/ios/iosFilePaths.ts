import type { StoredFile } from '@ride/client/files/FileStorage';
import { Dirs } from 'react-native-file-access';

/** Not in Caches, because iOS may purge that while a photo still waits for its upload. */
export function getDirectoryPath(accountId: string): string {
  return `${Dirs.DocumentDir}/accounts/${accountId}`;
}

export function getFilePath({ accountId, fileName }: StoredFile): string {
  return `${getDirectoryPath(accountId)}/${fileName}`;
}

export function getFileUri(file: StoredFile): string {
  return `file://${getFilePath(file).split('/').map(encodeURIComponent).join('/')}`;
}
