import type { SendRequest } from '../src/api/ApiClient';
import type {
  FileStorage,
  FileTransfer,
  FileUpload,
  StoredFile,
  TransferResponse,
} from '../src/files/FileStorage';

/** A Map in tests. The preview passes a store that survives a reload. */
export interface BlobStore {
  get(key: string): Blob | undefined | Promise<Blob | undefined>;
  set(key: string, blob: Blob): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

const getKey = ({ accountId, fileName }: StoredFile) => `${accountId}/${fileName}`;

/** `uri` is a blob: or data: URL. */
async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export class FakeFileStorage implements FileStorage {
  private readonly objectUrls = new Map<string, string>();

  constructor(
    private readonly sendRequest: SendRequest,
    private readonly blobs: BlobStore = new Map<string, Blob>(),
  ) {}

  async listFileNames(accountId: string): Promise<string[]> {
    const prefix = getKey({ accountId, fileName: '' });
    const keys = [...(await this.blobs.keys())];
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async findUri(file: StoredFile): Promise<string | null> {
    const blob = await this.blobs.get(getKey(file));
    if (!blob) return null;
    const objectUrl = this.objectUrls.get(getKey(file)) ?? URL.createObjectURL(blob);
    this.objectUrls.set(getKey(file), objectUrl);
    return objectUrl;
  }

  writeBase64(file: StoredFile, base64: string): Promise<void> {
    return this.copyFrom(`data:application/octet-stream;base64,${base64}`, file);
  }

  async copyFrom(sourceUri: string, file: StoredFile): Promise<void> {
    await this.writeBlob(file, await readBlob(sourceUri));
  }

  async deleteFile(file: StoredFile): Promise<void> {
    await this.blobs.delete(getKey(file));
  }

  async deleteDirectory(accountId: string): Promise<void> {
    for (const fileName of await this.listFileNames(accountId))
      await this.deleteFile({ accountId, fileName });
  }

  async upload({
    url,
    method,
    headers,
    signal,
    sourceUri,
    onProgress,
  }: FileUpload): Promise<TransferResponse> {
    const body = await readBlob(sourceUri);
    const response = await this.sendRequest(url, { method, headers, signal, body });
    onProgress(body.size, body.size);
    return { statusCode: response.status, bodyText: await response.text() };
  }

  async download(
    { url, headers, signal, onProgress }: FileTransfer,
    file: StoredFile,
  ): Promise<TransferResponse> {
    const response = await this.sendRequest(url, { method: 'GET', headers, signal });
    if (!response.ok) return { statusCode: response.status, bodyText: await response.text() };
    const blob = await response.blob();
    onProgress(blob.size, blob.size);
    await this.writeBlob(file, blob);
    return { statusCode: response.status, bodyText: '' };
  }

  private async writeBlob(file: StoredFile, blob: Blob): Promise<void> {
    await this.blobs.set(getKey(file), blob);
    this.objectUrls.delete(getKey(file));
  }
}
