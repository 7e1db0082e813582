import { hasErrorCode } from '@ride/core/api/ApiError';
import { BUCKET_COUNT, pullRoute } from '@ride/core/api/syncRoutes';
import { Mutex } from 'async-mutex';
import { and, eq, ne } from 'drizzle-orm';
import type { ApiClient } from '../api/ApiClient';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessionUploads } from '../sessions/sessionSchema';
import { applyPull } from './applyPull';
import { findLastAppliedMutationId, requeueAppliedMutations } from './mutationHistory';
import { pushMutations } from './pushMutations';
import { bucketHashes, syncQueue } from './syncSchema';
import { uploadTracks } from './uploadTracks';

interface SyncClientOptions {
  database: ClientDatabase;
  apiClient: ApiClient;
  appVersion: string;
  /** Uploads the files that are queued outside the database. */
  uploadFiles: () => Promise<void>;
  /** Called after each pulled page, with the share of buckets that are up to date. */
  onPullProgress?: (fraction: number) => void;
}

export class SyncClient {
  private readonly mutex = new Mutex();

  constructor(private readonly options: SyncClientOptions) {}

  /** Pushes, uploads and pulls until this phone equals its authorized view. One sync runs at a time. */
  sync(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        do {
          await this.setUploadStates('uploading');
          await this.runRound().catch((error: unknown) => this.recoverLostMutations(error));
        } while (await this.hasPendingWork());
      } catch (error) {
        await this.setUploadStates('failed');
        throw error;
      }
    });
  }

  private async runRound(): Promise<void> {
    const { database, apiClient, uploadFiles } = this.options;
    await pushMutations(database, apiClient);
    try {
      await uploadTracks(database, apiClient);
      await uploadFiles();
    } finally {
      // An upload that the server cannot store must not keep other riders' changes from arriving.
      await this.pullBuckets();
    }
  }

  private async recoverLostMutations(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'mutations_lost')) throw error;
    await requeueAppliedMutations(this.options.database);
  }

  private async pullBuckets(): Promise<void> {
    const { database, apiClient, appVersion, onPullProgress } = this.options;
    while ((await database.orm.$count(syncQueue)) === 0) {
      const hashes = new Array<string | null>(BUCKET_COUNT).fill(null);
      for (const { bucketIndex, hash } of await database.orm
        .select()
        .from(bucketHashes)
        .where(eq(bucketHashes.appVersion, appVersion))) {
        hashes[bucketIndex] = hash;
      }
      const response = await apiClient.request(pullRoute, {
        body: { bucketHashes: hashes, lastAppliedMutationId: await findLastAppliedMutationId(database) },
      });
      if (response.buckets.length > 0) await applyPull(database, response, appVersion);
      onPullProgress?.(1 - response.remainingBucketCount / BUCKET_COUNT);
      if (response.remainingBucketCount === 0) return;
    }
  }

  private async hasPendingWork(): Promise<boolean> {
    const { orm } = this.options.database;
    return (
      (await orm.$count(syncQueue)) +
        (await orm.$count(sessionUploads, eq(sessionUploads.isAccepted, true))) >
      0
    );
  }

  private async setUploadStates(syncState: 'uploading' | 'failed'): Promise<void> {
    const { database } = this.options;
    const isAffected = and(ne(sessionUploads.syncState, 'rejected'), ne(sessionUploads.syncState, syncState));
    if ((await database.orm.$count(sessionUploads, isAffected)) === 0) return;
    await database.write(async ({ orm }) => orm.update(sessionUploads).set({ syncState }).where(isAffected));
  }
}
