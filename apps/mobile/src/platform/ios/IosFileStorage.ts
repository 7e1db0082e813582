import type {
  FileStorage,
  FileTransfer,
  FileUpload,
  StoredFile,
  TransferResponse,
} from '@ride/client/files/FileStorage';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';
import { getDirectoryPath, getFilePath, getFileUri } from './iosFilePaths';

async function deleteIfPresent(path: string): Promise<void> {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

/** Creates the file's directory, and returns the file's path. */
async function prepareFilePath(file: StoredFile): Promise<string> {
  await FileSystem.mkdir(getDirectoryPath(file.accountId));
  return getFilePath(file);
}

export class IosFileStorage implements FileStorage {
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

  /** React Native reads a `{ uri }` body natively, so the file never enters the JavaScript heap. */
  upload({ url, method, headers, signal, sourceUri, onProgress }: FileUpload): Promise<TransferResponse> {
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(method, url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded, total);
      request.onload = () => resolve({ statusCode: request.status, bodyText: request.responseText });
      request.onerror = () => reject(new Error(`${method} ${url} received no response`));
      request.ontimeout = request.onerror;
      request.onabort = request.onerror;
      signal.addEventListener('abort', () => request.abort());
      request.send({ uri: sourceUri });
    });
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
