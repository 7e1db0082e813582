import type { SensorBatch } from '@ride/core/analysis/samples';
import { SessionAnalyzer, type FinishedSession } from '@ride/core/analysis/SessionAnalyzer';
import { InactivityDetector } from '@ride/core/recording/InactivityDetector';
import { PositionTracker } from '@ride/core/recording/PositionTracker';
import { proposeTrim, type TrimProposal } from '@ride/core/recording/proposeTrim';
import { MAX_SESSION_DURATION_SEC, type OffsetRange } from '@ride/core/sessions/offsetRange';
import type { Clock } from '@ride/core/time/Clock';
import { MS_PER_SECOND } from '@ride/core/time/durations';
import type { ClientDatabase } from '../database/ClientDatabase';
import { countStoredItems, type Checkpoint } from './checkpoints';
import { CheckpointWriter } from './CheckpointWriter';
import { deletePendingData } from './pendingData';
import type { RecordingSetup } from './RecordingSetup';
import { saveSession } from './saveSession';

const CHECKPOINT_INTERVAL_SEC = 5;
const NO_SAMPLES = { motionSamples: [], locationFixes: [], altitudeSamples: [], heartRateSamples: [] };

export interface RecordingResult extends FinishedSession {
  trimProposal: TrimProposal | null;
}

type RecorderState =
  { status: 'recording' } | { status: 'paused' } | { status: 'finished'; result: RecordingResult };

interface RecorderDependencies {
  database: ClientDatabase;
  clock: Clock;
  /** Called after every batch, transition and checkpoint. */
  onChange: () => void;
}

/** The state machine of one recording, from its first batch until it is saved or discarded. It has no timer. */
export class Recorder {
  state: RecorderState;
  setup: RecordingSetup;
  readonly analyzer: SessionAnalyzer;
  inactivityDetector: InactivityDetector;
  readonly positionTracker = new PositionTracker();
  private readonly writer: CheckpointWriter;
  private offsetEpochMs: number;

  /** A recording that continues from a checkpoint is paused or finished, because its sensors have stopped. */
  constructor(
    private readonly dependencies: RecorderDependencies,
    origin: Checkpoint | { setup: RecordingSetup },
  ) {
    const checkpoint = 'analyzer' in origin ? origin : null;
    this.setup = origin.setup;
    this.state = { status: 'recording' };
    this.offsetEpochMs = checkpoint?.offsetEpochMs ?? Date.parse(origin.setup.startedAt);
    this.analyzer = new SessionAnalyzer(origin.setup.kind, checkpoint?.analyzer);
    this.inactivityDetector = new InactivityDetector(origin.setup.kind);
    const getCheckpoint = () => ({
      setup: this.setup,
      isFinished: this.state.status === 'finished',
      offsetEpochMs: this.offsetEpochMs,
      analyzer: this.analyzer,
    });
    this.writer = new CheckpointWriter(dependencies.database, getCheckpoint, countStoredItems(this.analyzer));
    if (checkpoint?.isFinished || (checkpoint && !this.canContinue())) this.enterFinishedState();
    else if (checkpoint) this.enterPausedState();
  }

  /** Non-null while checkpoints fail. The recording continues in memory, and every checkpoint retries. */
  get storageError(): unknown {
    return this.writer.error;
  }

  /** The offset at which stopped sensors continue. A wall clock that was set back adds no time. */
  estimateOffsetSec(): number {
    const stoppedMs = Math.max(0, this.dependencies.clock.getNowMs() - this.offsetEpochMs);
    return this.analyzer.offsetSec + stoppedMs / MS_PER_SECOND;
  }

  canContinue(): boolean {
    return this.estimateOffsetSec() < MAX_SESSION_DURATION_SEC;
  }

  addBatch(batch: SensorBatch): void {
    if (this.state.status === 'finished') return;
    const getIntervalIndex = () => Math.floor(this.analyzer.offsetSec / CHECKPOINT_INTERVAL_SEC);
    const previousIntervalIndex = getIntervalIndex();
    this.analyzer.addBatch(batch);
    this.offsetEpochMs = this.dependencies.clock.getNowMs();
    batch.locationFixes.forEach((fix) => this.positionTracker.addFix(fix));
    if (this.state.status === 'recording') {
      const { gait, speedMps } = this.analyzer.getLiveFigures();
      this.inactivityDetector.addSample({ offsetSec: this.analyzer.offsetSec, gait, speedMps });
    }
    if (this.analyzer.offsetSec >= MAX_SESSION_DURATION_SEC) this.enterFinishedState();
    if (getIntervalIndex() > previousIntervalIndex) void this.writeCheckpoint();
    else this.dependencies.onChange();
  }

  /** Accounts for a suspension of the app whose batch has not arrived yet, up to `offsetSec` at most. */
  advanceTo(offsetSec: number): void {
    const endOffsetSec = Math.min(offsetSec, this.estimateOffsetSec());
    if (endOffsetSec <= this.analyzer.offsetSec) return;
    const offsetEpochMs = this.getEpochMs(endOffsetSec);
    this.addBatch({ ...NO_SAMPLES, endOffsetSec });
    this.offsetEpochMs = offsetEpochMs;
  }

  pause(): Promise<void> {
    if (this.state.status === 'recording') this.enterPausedState();
    return this.writeCheckpoint();
  }

  /** Also reopens a finished recording. The time from the pause or the finish to `offsetSec` is a pause. */
  resume(offsetSec = this.analyzer.offsetSec): Promise<void> {
    this.offsetEpochMs = this.getEpochMs(offsetSec);
    // Resuming answers "Still riding?", so the same halt or drive must not ask again.
    this.inactivityDetector = new InactivityDetector(this.setup.kind);
    this.analyzer.pause(this.analyzer.offsetSec);
    this.analyzer.resume(offsetSec);
    this.state = { status: 'recording' };
    return this.writeCheckpoint();
  }

  finish(): Promise<void> {
    if (this.state.status !== 'finished') this.enterFinishedState();
    return this.writeCheckpoint();
  }

  updateSetup(changes: Partial<RecordingSetup>): Promise<void> {
    this.setup = { ...this.setup, ...changes };
    return this.writeCheckpoint();
  }

  /** Never rejects: a failure shows in `storageError`. */
  async writeCheckpoint(): Promise<void> {
    this.dependencies.onChange();
    await this.writer.write();
    this.dependencies.onChange();
  }

  /** Rejects when the database does, and then keeps the recording. */
  async save(options: { trim: OffsetRange | null; hasMotionLog: boolean }): Promise<void> {
    const { state, setup } = this;
    if (state.status !== 'finished')
      throw new Error(`recording ${setup.id} is ${state.status}, not finished`);
    const nowMs = this.dependencies.clock.getNowMs();
    await this.writer.close((transaction) =>
      saveSession(transaction, { setup, finished: state.result, nowMs, ...options }),
    );
  }

  discard(): Promise<void> {
    return this.writer.close((transaction) => deletePendingData(transaction, this.setup.id));
  }

  private getEpochMs(offsetSec: number): number {
    return this.offsetEpochMs + (offsetSec - this.analyzer.offsetSec) * MS_PER_SECOND;
  }

  private enterPausedState(): void {
    this.analyzer.pause(this.analyzer.offsetSec);
    this.state = { status: 'paused' };
  }

  private enterFinishedState(): void {
    const finished = this.analyzer.finish(this.analyzer.offsetSec);
    const { gaitSegments } = finished.analysis;
    const trimProposal = proposeTrim({ ...finished, kind: this.setup.kind, gaitSegments });
    this.state = { status: 'finished', result: { ...finished, trimProposal } };
  }
}
