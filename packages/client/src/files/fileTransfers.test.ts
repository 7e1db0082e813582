import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { FakeFileStorage } from '../../dev/FakeFileStorage';
import { ApiClient, NetworkError, type SendRequest } from '../api/ApiClient';
import type { FileUpload, TransferResponse } from './FileStorage';
import { downloadFile, uploadFile } from './fileTransfers';

const FILE = { accountId: 'account', fileName: 'export.zip' };
const UPLOAD = { path: '/file', method: 'PUT', sourceUri: 'data:,abc', contentType: 'image/jpeg' } as const;

function createServices(send: SendRequest) {
  const tokenSource = { getAccessToken: () => 'expired', refreshAccessToken: () => Promise.resolve('fresh') };
  return {
    apiClient: new ApiClient('http://127.0.0.1', send, tokenSource),
    fileStorage: new FakeFileStorage(send),
  };
}

function createErrorResponse(status: number, code: string) {
  return Response.json({ error: { code, message: code } }, { status });
}

/** An upload that stays pending until it is aborted. */
function startPendingUpload() {
  const services = createServices(fetch);
  const uploads: FileUpload[] = [];
  services.fileStorage.upload = (upload) =>
    new Promise<TransferResponse>((_, reject) => {
      uploads.push(upload);
      upload.signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
  const result = uploadFile(services, UPLOAD).catch((error: unknown) => error);
  return { upload: uploads[0], result };
}

describe('uploadFile', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('throws NetworkError after 15 s without progress', async () => {
    const { result } = startPendingUpload();
    vi.advanceTimersByTime(15_000);
    expect(await result).toBeInstanceOf(NetworkError);
  });

  it('restarts the timeout on progress', () => {
    const { upload } = startPendingUpload();
    vi.advanceTimersByTime(14_000);
    upload?.onProgress(1, 3);
    vi.advanceTimersByTime(14_000);
    expect(upload?.signal.aborted).toBe(false);
  });
});

describe('downloadFile', () => {
  it('retries with a refreshed token after a 401', async () => {
    const services = createServices((_, init) => {
      const isFresh = new Headers(init.headers).get('authorization') === 'Bearer fresh';
      return Promise.resolve(isFresh ? new Response('zip') : createErrorResponse(401, 'unauthorized'));
    });
    await downloadFile(services, { path: '/file', file: FILE });
    expect(await services.fileStorage.listFileNames('account')).toEqual(['export.zip']);
  });

  it('throws the ApiError of an error response', async () => {
    const services = createServices(() => Promise.resolve(createErrorResponse(404, 'not_found')));
    await expect(downloadFile(services, { path: '/file', file: FILE })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
