import type { ClientDatabase } from '@ride/client/database/ClientDatabase';
import { reconcileWatchSessions } from '@ride/client/watch/reconcileWatchSessions';
import { storeWatchReport } from '@ride/client/watch/storeWatchReport';
import type { Clock } from '@ride/core/time/Clock';
import {
  SEQUENCE_NUMBERS_PER_PART,
  type PhoneContext,
  type PhoneRecording,
  type WatchReport,
} from '@ride/core/watch/watchMessages';
import { Mutex } from 'async-mutex';
import { reaction } from 'mobx';
import { subscribeToForeground, type AppLifecycle } from '../../platform/AppLifecycle';
import type { WatchSession } from '../../platform/WatchSession';
import type { RecordingStatus, RecordingStore } from '../recording/RecordingStore';

interface WatchDependencies {
  database: ClientDatabase;
  recordingStore: RecordingStore;
  watchSession: WatchSession;
  appLifecycle: AppLifecycle;
  clock: Clock;
  /** Called for the first of consecutive failures. The reports stay stored, and the next run retries them. */
  onError: (error: unknown) => void;
}

function buildPhoneRecording({
  status,
  setup,
  guideClock: { pauses },
}: RecordingStore): PhoneRecording | null {
  if (!setup || status === 'idle' || status === 'restoring') return null;
  return {
    sessionId: setup.id,
    kind: setup.kind,
    horseId: setup.horseId,
    startedAtMs: Date.parse(setup.startedAt),
    status,
    pauses: [...pauses],
    // Resuming a finished recording adds a pause, so each part gets its own range of numbers.
    firstSequenceNumber: pauses.length * SEQUENCE_NUMBERS_PER_PART,
  };
}

/** Tells the watch about the account and the phone's recording, and processes the watch's reports. */
export class WatchCoordinator {
  private account: PhoneContext['account'] = null;
  private hasFailed = false;
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: WatchDependencies) {}

  /** Returns the function that stops it, which also signs the watch out. */
  start(): () => void {
    const { recordingStore, watchSession, appLifecycle, clock } = this.dependencies;
    const processReports = () => void this.processReports();
    const unsubscribers = [
      watchSession.subscribe(processReports),
      subscribeToForeground(appLifecycle, processReports),
      reaction(
        () => recordingStore.status,
        (_status, previousStatus) => this.followRecording(previousStatus),
      ),
    ];
    processReports();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      watchSession.updateContext({ sentAtMs: clock.getNowMs(), account: null, recording: null });
    };
  }

  setAccount(account: NonNullable<PhoneContext['account']>): void {
    this.account = account;
    this.sendContext();
  }

  /** Resolves after every run that was requested before it. */
  processReports(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.drainInbox();
        this.hasFailed = false;
      } catch (error) {
        if (!this.hasFailed) this.dependencies.onError(error);
        this.hasFailed = true;
      }
    });
  }

  private followRecording(previousStatus: RecordingStatus): void {
    const { recordingStore, watchSession } = this.dependencies;
    const { setup, isActive } = recordingStore;
    this.sendContext();
    // The watch ends its workout at a finish, so it has to join a resumed recording again.
    const wasWatchStopped = previousStatus === 'idle' || previousStatus === 'finished';
    if (setup && isActive && wasWatchStopped) watchSession.launchWatchApp(setup.kind);
    void this.processReports();
  }

  private sendContext(): void {
    const { recordingStore, watchSession, clock } = this.dependencies;
    // A context without the recording would end the watch's part of it.
    if (!this.account || recordingStore.status === 'restoring') return;
    const recording = buildPhoneRecording(recordingStore);
    watchSession.updateContext({ sentAtMs: clock.getNowMs(), account: this.account, recording });
  }

  private async drainInbox(): Promise<void> {
    const { database, recordingStore, watchSession, clock } = this.dependencies;
    if (recordingStore.status === 'restoring') return;
    const reports = await watchSession.listReports(database.accountId);
    for (const report of reports.sort((first, second) => first.sequenceNumber - second.sequenceNumber)) {
      await this.receiveReport(report);
      await watchSession.acknowledgeReport(report);
    }
    await reconcileWatchSessions(database, {
      nowMs: clock.getNowMs(),
      unsavedSessionId: recordingStore.setup?.id ?? null,
    });
  }

  private async receiveReport(report: WatchReport): Promise<void> {
    const { database, recordingStore, clock } = this.dependencies;
    const storedReport = await storeWatchReport(database, report, clock.getNowMs());
    if (!storedReport || report.sessionId !== recordingStore.setup?.id) return;
    recordingStore.addHeartRateSamples(report.heartRateSamples);
    // After a kill, the rider decides on the recovery screen whether the time in between counts.
    if (storedReport.isLatestCommand && recordingStore.isActive && !recordingStore.interruption) {
      await this.applyCommand(report);
    }
  }

  private applyCommand({ status, offsetSec }: WatchReport): Promise<void> {
    const { recordingStore } = this.dependencies;
    // The report may have woken the app, whose recording then still ends where iOS suspended it.
    recordingStore.recorder?.advanceTo(offsetSec);
    switch (status) {
      case 'recording':
        return recordingStore.resume();
      case 'paused':
        return recordingStore.pause();
      case 'finished':
        return recordingStore.finish();
    }
  }
}
