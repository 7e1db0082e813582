import type { FileStorage, FileTransfer, StoredFile, TransferResponse } from '@ride/client/files/FileStorage';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';
import { createUploadFile } from './createUploadFile';
import { getDirectoryPath, getFilePath, getFileUri } from './iosFilePaths';
import NativeFileUploader from './specs/NativeFileUploader';

/** `path` can also be a file URI. */
export async function deleteIfPresent(path: string): Promise<void> {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

/** Creates the file's directory, and returns the file's path. */
async function prepareFilePath(file: StoredFile): Promise<string> {
  await FileSystem.mkdir(getDirectoryPath(file.accountId));
  return getFilePath(file);
}

export class IosFileStorage implements FileStorage {
  readonly upload = createUploadFile(NativeFileUploader);

  async listFileNames(accountId: string): Promise<string[]> {
    const directoryPath = getDirectoryPath(accountId);
    return (await FileSystem.exists(directoryPath)) ? FileSystem.ls(directoryPath) : [];
  }

  async findUri(file: StoredFile): Promise<string | null> {
    return (await FileSystem.exists(getFilePath(file))) ? getFileUri(file) : null;
  }

  async writeBase64(file: StoredFile, base64: string): Promise<void> {
    await FileSystem.writeFile(await prepareFilePath(file), base64, 'base64');
  }

  async copyFrom(sourceUri: string, file: StoredFile): Promise<void> {
    await FileSystem.cp(sourceUri, await prepareFilePath(file));
  }

  deleteFile(file: StoredFile): Promise<void> {
    return deleteIfPresent(getFilePath(file));
  }

  deleteDirectory(accountId: string): Promise<void> {
    return deleteIfPresent(getDirectoryPath(accountId));
  }

  /** The library also writes an error response's body to its path, so the download goes to a temporary file. */
  async download(
    { url, headers, signal, onProgress }: FileTransfer,
    file: StoredFile,
  ): Promise<TransferResponse> {
    const temporaryPath = `${Dirs.CacheDir}/${createUuid()}`;
    const request = FileSystem.fetchManaged(url, { headers, path: temporaryPath }, onProgress);
    signal.addEventListener('abort', () => void request.cancel());
    try {
      const { ok, status } = await request.result;
      if (!ok) return { statusCode: status, bodyText: await FileSystem.readFile(temporaryPath) };
      await FileSystem.mv(temporaryPath, await prepareFilePath(file));
      return { statusCode: status, bodyText: '' };
    } finally {
      await deleteIfPresent(temporaryPath);
    }
  }
}
