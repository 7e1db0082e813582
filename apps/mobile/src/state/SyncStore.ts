import type { ApiClient } from '@ride/client/api/ApiClient';
import type { OpenClientDatabase } from '@ride/client/database/ClientDatabase';
import { uploadPhotos } from '@ride/client/photos/uploadPhotos';
import { SyncClient } from '@ride/client/sync/SyncClient';
import { getLastSequenceNumber, hasPulledAllBuckets } from '@ride/client/sync/syncQueries';
import { SyncScheduler } from '@ride/client/sync/SyncScheduler';
import { getNowInstant } from '@ride/core/time/Clock';
import { makeAutoObservable, runInAction } from 'mobx';
import type { AppDependencies } from '../platform/AppDependencies';
import { subscribeToForeground } from '../platform/AppLifecycle';

type SyncDependencies = Pick<
  AppDependencies,
  'appVersion' | 'fileStorage' | 'clock' | 'networkMonitor' | 'appLifecycle'
>;

/** Runs the sync of one account, and holds what screens show of it. */
export class SyncStore {
  isOnline: boolean;
  /** True from a failed sync until the next successful one. */
  hasFailed = false;
  lastSyncedAt: string | null = null;
  /** From 0 to 1 while this phone downloads the account for the first time, else null. */
  firstSyncFraction: number | null = null;

  private readonly client: SyncClient;
  private readonly scheduler: SyncScheduler;
  private lastSequenceNumber = 0;

  constructor(
    private readonly database: OpenClientDatabase,
    apiClient: ApiClient,
    private readonly dependencies: SyncDependencies,
  ) {
    this.isOnline = dependencies.networkMonitor.isOnline();
    this.client = new SyncClient({
      database,
      apiClient,
      appVersion: dependencies.appVersion,
      uploadFiles: () => uploadPhotos({ database, apiClient, fileStorage: dependencies.fileStorage }),
      onPullProgress: (fraction) => this.setPullProgress(fraction),
    });
    this.scheduler = new SyncScheduler({
      sync: () => this.client.sync(),
      onResult: (result) => this.setResult(result),
    });
    makeAutoObservable<this, 'database' | 'dependencies' | 'client' | 'scheduler'>(this, {
      database: false,
      dependencies: false,
      client: false,
      scheduler: false,
    });
  }

  /** Syncs now, and after each edit, reconnection and return to the foreground. Returns the function that stops. */
  async start(): Promise<() => void> {
    const { networkMonitor, appLifecycle } = this.dependencies;
    const isFirstSync = !(await hasPulledAllBuckets(this.database));
    runInAction(() => (this.firstSyncFraction = isFirstSync ? 0 : null));
    const unsubscribers = [
      this.database.subscribeToChanges(
        () =>
          void this.syncNewMutations().catch((reason: unknown) =>
            this.setResult({ status: 'rejected', reason }),
          ),
      ),
      networkMonitor.subscribe(() => this.updateConnectivity()),
      subscribeToForeground(appLifecycle, () => this.scheduler.requestSync()),
    ];
    this.updateConnectivity();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      this.scheduler.setEnabled(false);
    };
  }

  /** For pull to refresh, and around a request that changes synced rows. A failure shows in `hasFailed`. */
  async syncNow(): Promise<void> {
    if (!this.isOnline) return;
    const [result] = await Promise.allSettled([this.client.sync()]);
    this.setResult(result);
  }

  private async syncNewMutations(): Promise<void> {
    const sequenceNumber = await getLastSequenceNumber(this.database);
    if (sequenceNumber <= this.lastSequenceNumber) return;
    runInAction(() => (this.lastSequenceNumber = sequenceNumber));
    this.scheduler.requestSync();
  }

  private updateConnectivity(): void {
    this.isOnline = this.dependencies.networkMonitor.isOnline();
    this.scheduler.setEnabled(this.isOnline);
  }

  private setPullProgress(fraction: number): void {
    if (this.firstSyncFraction !== null) this.firstSyncFraction = fraction < 1 ? fraction : null;
  }

  private setResult(result: PromiseSettledResult<void>): void {
    this.hasFailed = result.status === 'rejected';
    if (!this.hasFailed) this.lastSyncedAt = getNowInstant(this.dependencies.clock);
  }
}
