import type { StoredFile } from '@ride/client/files/FileStorage';
import { Dirs } from 'react-native-file-access';

/** Not in Caches, because iOS may purge that while a photo still waits for its upload. */
export function getDirectoryPath(accountId: string): string {
  return `${Dirs.DocumentDir}/accounts/${accountId}`;
}

export function getFilePath({ accountId, fileName }: StoredFile): string {
  return `${getDirectoryPath(accountId)}/${fileName}`;
}

function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function getFileUri(file: StoredFile): string {
  return toFileUri(getFilePath(file));
}

/** A file that the Xcode target copies into the app's bundle. */
export function getResourceUri(fileName: string): string {
  return toFileUri(`${Dirs.MainBundleDir}/${fileName}`);
}
