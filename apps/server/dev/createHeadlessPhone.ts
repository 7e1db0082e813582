import { ApiClient, type SendRequest } from '@ride/client/api/ApiClient';
import { openClientDatabase } from '@ride/client/database/openClientDatabase';
import { FakeFileStorage } from '@ride/client/dev/FakeFileStorage';
import { SqlJsConnection } from '@ride/client/dev/SqlJsConnection';
import { uploadPhotos } from '@ride/client/photos/uploadPhotos';
import { SyncClient } from '@ride/client/sync/SyncClient';
import initSqlJs from 'sql.js';
import { signAccessToken } from '../src/features/accounts/accessTokens';
import type { ServerDependencies } from '../src/ServerDependencies';

export interface ServerAddress {
  baseUrl: string;
  dependencies: Pick<ServerDependencies, 'clock' | 'tokenSecret'>;
}

/** The phone's real data layer without screens, signed in as `userId`. Replace `network.send` to inject faults. */
export async function createHeadlessPhone(server: ServerAddress, userId: string) {
  const connection = new SqlJsConnection(new (await initSqlJs()).Database());
  const database = await openClientDatabase(connection, userId);
  const network: { send: SendRequest } = { send: fetch };
  let accessToken = await signAccessToken(server.dependencies, userId);
  const apiClient = new ApiClient(server.baseUrl, (url, init) => network.send(url, init), {
    getAccessToken: () => accessToken,
    refreshAccessToken: async () => (accessToken = await signAccessToken(server.dependencies, userId)),
  });
  const fileStorage = new FakeFileStorage((url, init) => network.send(url, init));
  const uploadFiles = () => uploadPhotos({ database, apiClient, fileStorage });
  /** Starts the sync client afresh on the same database, as a launch of the app does. */
  const createSyncClient = () => new SyncClient({ database, apiClient, uploadFiles, appVersion: 'headless' });
  const syncClient = createSyncClient();
  return {
    userId,
    connection,
    database,
    apiClient,
    fileStorage,
    network,
    createSyncClient,
    sync: () => syncClient.sync(),
  };
}

export type HeadlessPhone = Awaited<ReturnType<typeof createHeadlessPhone>>;
