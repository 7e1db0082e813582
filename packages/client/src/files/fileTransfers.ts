import { createResponseError, NetworkError, REQUEST_TIMEOUT_MS, type ApiClient } from '../api/ApiClient';
import type { FileStorage, FileTransfer, StoredFile, TransferResponse } from './FileStorage';

const FIRST_NON_SUCCESS_STATUS = 300;

export interface TransferServices {
  apiClient: ApiClient;
  fileStorage: FileStorage;
}

interface TransferOptions {
  /** With its query string, such as /v1/export. */
  path: string;
  /** From 0 to 1. Not called when the size is unknown. */
  onProgress?: (fraction: number) => void;
}

interface UploadOptions extends TransferOptions {
  method: 'PUT' | 'POST';
  sourceUri: string;
  contentType: string;
}

/** A proxy's error page is not JSON, and gives null. */
function parseBody(bodyText: string): unknown {
  try {
    return JSON.parse(bodyText);
  } catch {
    return null;
  }
}

/** Authorizes the transfer, and aborts it after REQUEST_TIMEOUT_MS without progress. Returns the JSON body. */
function runTransfer(
  apiClient: ApiClient,
  { path, onProgress }: TransferOptions,
  send: (transfer: FileTransfer) => Promise<TransferResponse>,
): Promise<unknown> {
  return apiClient.runAuthorized(async (headers) => {
    const abortController = new AbortController();
    const startTimeout = () => setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    let timeout = startTimeout();
    let response: TransferResponse;
    try {
      response = await send({
        url: apiClient.baseUrl + path,
        headers,
        signal: abortController.signal,
        onProgress(transferredByteCount, totalByteCount) {
          clearTimeout(timeout);
          timeout = startTimeout();
          if (totalByteCount > 0) onProgress?.(transferredByteCount / totalByteCount);
        },
      });
    } catch (error) {
      throw new NetworkError(`transfer of ${path} failed: ${String(error)}`);
    } finally {
      clearTimeout(timeout);
    }
    const body = parseBody(response.bodyText);
    if (response.statusCode >= FIRST_NON_SUCCESS_STATUS) throw createResponseError(response.statusCode, body);
    return body;
  });
}

/** Sends the file as the request body, and returns the response's JSON. Throws ApiError or NetworkError. */
export function uploadFile(
  { apiClient, fileStorage }: TransferServices,
  { method, sourceUri, contentType, ...options }: UploadOptions,
): Promise<unknown> {
  return runTransfer(apiClient, options, (transfer) =>
    fileStorage.upload({
      ...transfer,
      method,
      sourceUri,
      headers: { ...transfer.headers, 'content-type': contentType },
    }),
  );
}

/** Stores the response to a GET request as `file`. Throws ApiError or NetworkError. */
export async function downloadFile(
  { apiClient, fileStorage }: TransferServices,
  { file, ...options }: TransferOptions & { file: StoredFile },
): Promise<void> {
  await runTransfer(apiClient, options, (transfer) => fileStorage.download(transfer, file));
}
