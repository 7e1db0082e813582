import type { FileStorage } from '@ride/client/files/FileStorage';
import { v4 as createUuid } from 'uuid';
import type { Spec } from './specs/NativeFileUploader';

/** The module streams from disk. React Native's XMLHttpRequest would hold the file, up to 500 MB, in memory. */
export function createUploadFile(nativeModule: Spec): FileStorage['upload'] {
  return async ({ url, method, headers, sourceUri, signal, onProgress }) => {
    const uploadId = createUuid();
    const subscription = nativeModule.onProgress((progress) => {
      if (progress.uploadId === uploadId) onProgress(progress.sentByteCount, progress.totalByteCount);
    });
    signal.addEventListener('abort', () => nativeModule.cancelUpload(uploadId));
    try {
      return await nativeModule.upload(uploadId, JSON.stringify({ url, method, headers, sourceUri }));
    } finally {
      subscription.remove();
    }
  };
}
