import type { ApiClient } from '@ride/client/api/ApiClient';
import type { ClientDatabase } from '@ride/client/database/ClientDatabase';
import { buildLocationShareUpdate } from '@ride/client/location-shares/buildLocationShareUpdate';
import {
  LocationSharePublisher,
  type LocationShareState,
  type SharedRecording,
} from '@ride/client/location-shares/LocationSharePublisher';
import type { UnitSystem } from '@ride/core/formatting/units';
import { MS_PER_MINUTE } from '@ride/core/time/durations';
import { action, makeObservable, observableStruct, reaction } from 'mobx';
import type { AppDependencies } from '../../platform/AppDependencies';
import { subscribeToForeground } from '../../platform/AppLifecycle';
import type { RecordingStore } from '../recording/RecordingStore';

export const PUBLISH_INTERVAL_SEC = 20;
const RETRY_INTERVAL_MS = MS_PER_MINUTE;

interface LocationShareDependencies extends Pick<
  AppDependencies,
  'clock' | 'networkMonitor' | 'appLifecycle'
> {
  database: ClientDatabase;
  apiClient: ApiClient;
  recordingStore: RecordingStore;
}

/** Decides when the live link is published, and holds what screens show of it. */
export class LocationShareStore {
  state: LocationShareState = { shareId: null, delivery: 'pending', isEndPending: false };
  readonly publisher: LocationSharePublisher;
  private unitSystem: UnitSystem = 'metric';

  constructor(private readonly dependencies: LocationShareDependencies) {
    makeObservable(this, { state: observableStruct });
    this.publisher = new LocationSharePublisher({
      ...dependencies,
      getRecording: () => this.getSharedRecording(),
      onChange: action((state) => (this.state = state)),
    });
  }

  /** Returns the function that stops it. */
  start(): () => void {
    const { recordingStore, networkMonitor, appLifecycle } = this.dependencies;
    const publishShares = () => this.publishShares();
    const retryInterval = setInterval(() => this.retryFailedUpdates(), RETRY_INTERVAL_MS);
    const unsubscribers = [
      reaction(() => recordingStore.status, publishShares),
      reaction(() => this.state.isEndPending, publishShares),
      // Batches drive the updates, so they continue in the background.
      reaction(
        () => this.state.shareId && Math.floor(recordingStore.figures.offsetSec / PUBLISH_INTERVAL_SEC),
        publishShares,
      ),
      networkMonitor.subscribe(publishShares),
      subscribeToForeground(appLifecycle, publishShares),
    ];
    return () => {
      clearInterval(retryInterval);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  setUnitSystem(unitSystem: UnitSystem): void {
    this.unitSystem = unitSystem;
  }

  private publishShares(): void {
    // Until the checkpoint is loaded, a recording that is about to be recovered would look finished.
    if (this.dependencies.recordingStore.status !== 'restoring') void this.publisher.publish();
  }

  /** After a finish, no batch drives the next attempt. */
  private retryFailedUpdates(): void {
    const { shareId, delivery, isEndPending } = this.state;
    if (isEndPending || (shareId !== null && delivery !== 'delivered')) this.publishShares();
  }

  private getSharedRecording(): SharedRecording | null {
    const { recorder } = this.dependencies.recordingStore;
    if (!recorder) return null;
    return {
      sessionId: recorder.setup.id,
      buildUpdate: () => buildLocationShareUpdate(recorder, this.unitSystem),
    };
  }
}
