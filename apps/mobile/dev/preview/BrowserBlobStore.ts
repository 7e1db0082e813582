import type { BlobStore } from '@ride/client/dev/FakeFileStorage';

const openCache = () => caches.open('files');
const toCacheUrl = (key: string) => `/${encodeURIComponent(key)}`;
const toKey = (request: Request) => decodeURIComponent(new URL(request.url).pathname.slice(1));

/** Keeps the fake phone's files in the browser's Cache Storage. */
export class BrowserBlobStore implements BlobStore {
  async get(key: string): Promise<Blob | undefined> {
    const response = await (await openCache()).match(toCacheUrl(key));
    return response?.blob();
  }

  async set(key: string, blob: Blob): Promise<void> {
    await (await openCache()).put(toCacheUrl(key), new Response(blob));
  }

  async delete(key: string): Promise<void> {
    await (await openCache()).delete(toCacheUrl(key));
  }

  async keys(): Promise<string[]> {
    return (await (await openCache()).keys()).map(toKey);
  }
}
