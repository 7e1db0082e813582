import type { ClientDatabase } from '@ride/client/database/ClientDatabase';
import { findCheckpoint } from '@ride/client/recording/checkpoints';
import { Recorder, type RecordingResult } from '@ride/client/recording/Recorder';
import type { RecordingDetails, RecordingSetup } from '@ride/client/recording/RecordingSetup';
import type { HeartRateSample, SensorBatch } from '@ride/core/analysis/samples';
import type { GuideClock, PlanGuide } from '@ride/core/plans/planGuide';
import type { InactivityEpisode } from '@ride/core/recording/InactivityDetector';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import type { SessionKind } from '@ride/core/sessions/session';
import { getNowInstant } from '@ride/core/time/Clock';
import { Mutex } from 'async-mutex';
import { compareShallow, makeAutoObservable, observableRef, runInAction } from 'mobx';
import { v4 as createUuid } from 'uuid';
import type { DeviceClock } from '../../platform/DeviceClock';
import type { PermissionService } from '../../platform/PermissionService';
import type { SensorRecorder } from '../../platform/SensorRecorder';
import { LiveFigureStore } from './LiveFigureStore';
import { findSensorAccess, requestSensorPermissions, type SensorAccess } from './sensorAccess';

export type RecordingStatus = 'restoring' | 'idle' | 'recording' | 'paused' | 'finished';

interface StartOptions extends Partial<RecordingDetails> {
  kind: SessionKind;
  planGuide?: PlanGuide | null;
}

interface RecordingDependencies {
  clock: DeviceClock;
  sensorRecorder: SensorRecorder;
  permissions: PermissionService;
}

const DEFAULT_SETUP = {
  horseId: null,
  title: null,
  rideType: null,
  notes: '',
  isPrivate: false,
  isRouteShared: false,
  planGuide: null,
};

/** Connects the sensors to a Recorder, and holds what screens show of it. Commands run one at a time. */
export class RecordingStore {
  status: RecordingStatus = 'restoring';
  setup: RecordingSetup | null = null;
  readonly figures = new LiveFigureStore();
  /** Null while the sensors are stopped. */
  sensorAccess: SensorAccess | null = null;
  /** Non-null while the status is `finished`. */
  result: RecordingResult | null = null;
  /** Non-null from the recovery of a killed recording until the rider continues or finishes it. */
  interruption: { wasPaused: boolean } | null = null;
  inactivityCause: InactivityEpisode['cause'] | null = null;
  hasStorageError = false;
  /** Not observable. */
  recorder: Recorder | null = null;

  private readonly commandMutex = new Mutex();
  private readonly queuedHeartRateSamples: HeartRateSample[] = [];

  constructor(
    private readonly database: ClientDatabase,
    private readonly dependencies: RecordingDependencies,
  ) {
    makeAutoObservable<this, 'database' | 'dependencies' | 'commandMutex' | 'queuedHeartRateSamples'>(this, {
      database: false,
      dependencies: false,
      commandMutex: false,
      queuedHeartRateSamples: false,
      recorder: false,
      figures: false,
      setup: observableRef,
      sensorAccess: observableRef,
      result: observableRef,
    });
  }

  /** True while recording or paused. */
  get isActive(): boolean {
    return this.status === 'recording' || this.status === 'paused';
  }

  /** Without location updates, iOS suspends the app when the screen turns off. */
  get shouldKeepAwake(): boolean {
    return this.isActive && this.sensorAccess?.isLocationEnabled === false;
  }

  get guideClock(): GuideClock {
    const { offsetSec } = this.figures;
    const { pauses = [], pausedAtOffsetSec = null } = this.recorder?.analyzer ?? {};
    const isPaused = this.status === 'paused' && pausedAtOffsetSec !== null;
    const openPauses = isPaused ? [{ startOffsetSec: pausedAtOffsetSec, endOffsetSec: offsetSec }] : [];
    return { offsetSec, pauses: [...pauses, ...openPauses] };
  }

  /** Loads the recording that a kill left behind, if there is one. */
  restore(): Promise<void> {
    return this.commandMutex.runExclusive(() => this.loadCheckpoint());
  }

  /** Has no effect while another recording exists. */
  start(options: StartOptions): Promise<void> {
    return this.commandMutex.runExclusive(async () => {
      await this.loadCheckpoint();
      if (this.recorder) return;
      const { clock } = this.dependencies;
      const identity = { id: createUuid(), startedAt: getNowInstant(clock), timeZone: clock.getTimeZone() };
      const recorder = this.createRecorder({ setup: { ...DEFAULT_SETUP, ...options, ...identity } });
      await this.startSensors(recorder, 0);
      this.recorder = recorder;
      await recorder.writeCheckpoint();
    });
  }

  pause(): Promise<void> {
    return this.runCommand((recorder) => recorder.pause());
  }

  /** With `isInterruptionCounted`, the time for which the app was closed is riding time instead of a pause. */
  resume({ isInterruptionCounted = false } = {}): Promise<void> {
    return this.runCommand(async (recorder) => {
      if (this.sensorAccess) return recorder.resume();
      if (!recorder.canContinue()) return recorder.finish();
      // Location access that was allowed once has expired when the app is launched again.
      await requestSensorPermissions(this.dependencies.permissions, recorder.setup.kind);
      const offsetSec = recorder.estimateOffsetSec();
      await this.startSensors(recorder, offsetSec);
      return isInterruptionCounted ? recorder.resume() : recorder.resume(offsetSec);
    });
  }

  finish(): Promise<void> {
    return this.runCommand((recorder) => recorder.finish());
  }

  /** Saves a finished recording as the session with the id `setup.id`. */
  save(trim: OffsetRange | null): Promise<void> {
    return this.runCommand(async (recorder) => {
      const { isMotionEnabled } = await findSensorAccess(this.dependencies.permissions, recorder.setup.kind);
      await recorder.save({ trim, hasMotionLog: isMotionEnabled });
      this.releaseRecorder();
    });
  }

  discard(): Promise<void> {
    return this.runCommand(async (recorder) => {
      await recorder.discard();
      this.releaseRecorder();
    });
  }

  /** Restarts the sensors when the rider has changed a permission in Settings. */
  applyPermissionChanges(): Promise<void> {
    return this.runCommand(async (recorder) => {
      const access = await findSensorAccess(this.dependencies.permissions, recorder.setup.kind);
      if (!this.sensorAccess || compareShallow(access, this.sensorAccess)) return;
      this.stopSensors();
      try {
        await this.startSensors(recorder, recorder.estimateOffsetSec());
      } catch (error) {
        // The live view must not claim to record without sensors. Resume starts them again.
        await recorder.pause();
        throw error;
      }
    });
  }

  updateSetup(changes: Partial<RecordingDetails & Pick<RecordingSetup, 'planGuide'>>): void {
    void this.recorder?.updateSetup(changes);
  }

  /** A finished recording has no batch that would retry a failed checkpoint. */
  retryCheckpoint(): void {
    if (this.hasStorageError) void this.recorder?.writeCheckpoint();
  }

  /** The watch's samples join the next batch. */
  addHeartRateSamples(samples: HeartRateSample[]): void {
    if (this.sensorAccess) this.queuedHeartRateSamples.push(...samples);
  }

  /** Stops the sensors at sign-out. The recording is recovered at the account's next sign-in. */
  close(): void {
    this.stopSensors();
  }

  private runCommand(command: (recorder: Recorder) => Promise<void>): Promise<void> {
    return this.commandMutex.runExclusive(() => (this.recorder ? command(this.recorder) : undefined));
  }

  private createRecorder(origin: ConstructorParameters<typeof Recorder>[1]): Recorder {
    const { database, dependencies } = this;
    return new Recorder({ database, clock: dependencies.clock, onChange: () => this.publishState() }, origin);
  }

  private async loadCheckpoint(): Promise<void> {
    if (this.status !== 'restoring') return;
    const checkpoint = await findCheckpoint(this.database);
    runInAction(() => {
      this.recorder = checkpoint && this.createRecorder(checkpoint);
      this.interruption = checkpoint && { wasPaused: checkpoint.analyzer.pausedAtOffsetSec !== null };
      this.publishState();
    });
  }

  private async startSensors(recorder: Recorder, startOffsetSec: number): Promise<void> {
    const { permissions, sensorRecorder } = this.dependencies;
    const access = await findSensorAccess(permissions, recorder.setup.kind);
    const addBatch = (batch: SensorBatch) => {
      const heartRateSamples = [...batch.heartRateSamples, ...this.queuedHeartRateSamples.splice(0)];
      recorder.addBatch({ ...batch, heartRateSamples });
    };
    await sensorRecorder.start({ startOffsetSec, ...access }, addBatch);
    runInAction(() => (this.sensorAccess = access));
  }

  private stopSensors(): void {
    if (!this.sensorAccess) return;
    this.sensorAccess = null;
    this.queuedHeartRateSamples.length = 0;
    void this.dependencies.sensorRecorder.stop();
  }

  private releaseRecorder(): void {
    this.recorder = null;
    this.publishState();
  }

  private publishState(): void {
    const { recorder } = this;
    const state = recorder?.state;
    this.status = state?.status ?? 'idle';
    this.setup = recorder?.setup ?? null;
    this.result = state?.status === 'finished' ? state.result : null;
    this.hasStorageError = Boolean(recorder?.storageError);
    this.inactivityCause =
      this.status === 'recording' ? (recorder?.inactivityDetector.currentEpisode?.cause ?? null) : null;
    if (this.status !== 'paused') this.interruption = null;
    if (!this.isActive) this.stopSensors();
    this.figures.update(recorder?.analyzer ?? null);
  }
}
