import type { MotionSample, SensorBatch } from '@ride/core/analysis/samples';
import { buildStep, type Movement } from '@ride/core/test/simulator/movements';
import { buildScript, type ScriptName } from '@ride/core/test/simulator/scripts';
import { SensorSimulator } from '@ride/core/test/simulator/SensorSimulator';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@ride/core/time/durations';
import type { SensorOptions, SensorRecorder } from '../../src/platform/SensorRecorder';
import type { FakeDeviceClock } from './FakeDeviceClock';

const SEED = 7;
const SCRIPT_DURATION_SEC = 3000;
const MOTION_LOG_DELAY_MS = 3 * MS_PER_MINUTE;

/** Returns the samples of the second that starts at `startOffsetSec`. */
export type BatchSource = (startOffsetSec: number) => SensorBatch;

/** Has no timer: a test or the device panel makes time pass. */
export class FakeSensorRecorder implements SensorRecorder {
  hasGpsSignal = true;
  hasHeartRate = false;
  /** While true no batch arrives and motion goes to the system's log, as when iOS suspends the app. */
  isSuspended = false;
  isKeptAwake = false;

  private readonly simulator = new SensorSimulator({ seed: SEED });
  private source: BatchSource = (offsetSec) => this.simulator.createBatch(buildStep('halt'), offsetSec);
  private listener: (SensorOptions & { onBatch: (batch: SensorBatch) => void }) | null = null;
  private offsetSec = 0;
  private readonly motionLog: { epochMs: number; sample: MotionSample }[] = [];

  constructor(private readonly clock: FakeDeviceClock) {}

  get isRunning(): boolean {
    return this.listener !== null;
  }

  setSource(source: BatchSource): void {
    this.source = source;
  }

  setMovement(movement: Movement, turnRateDegPerSec = 0): void {
    const step = buildStep(movement, { turnRateDegPerSec });
    this.source = (offsetSec) => this.simulator.createBatch(step, offsetSec);
  }

  /** Plays the script from its beginning, then stands at halt. */
  setScript(name: ScriptName, durationSec = SCRIPT_DURATION_SEC): void {
    const steps = buildScript(name, durationSec, SEED).values();
    this.source = (offsetSec) =>
      this.simulator.createBatch(steps.next().value ?? buildStep('halt'), offsetSec);
  }

  /** Delivers `durationSec` batches at once, and moves the wall clock with them. */
  advance(durationSec: number): void {
    for (let second = 0; second < durationSec; second++) {
      this.clock.advanceMs(MS_PER_SECOND);
      this.emitBatch();
    }
  }

  /** Delivers the second that has just ended on the wall clock. */
  emitBatch(): void {
    if (!this.listener) return;
    const { isLocationEnabled, isMotionEnabled, onBatch } = this.listener;
    const batch = this.source(this.offsetSec++);
    const motionSamples = isMotionEnabled ? batch.motionSamples : [];
    if (this.isSuspended) {
      this.logMotion(this.clock.getNowMs() - batch.endOffsetSec * MS_PER_SECOND, motionSamples);
      return;
    }
    onBatch({
      ...batch,
      motionSamples,
      locationFixes: isLocationEnabled && this.hasGpsSignal ? batch.locationFixes : [],
      heartRateSamples: this.hasHeartRate ? batch.heartRateSamples : [],
    });
  }

  /** Adds samples, whose offsets count from `originMs`, to the system's log. */
  logMotion(originMs: number, samples: MotionSample[]): void {
    for (const sample of samples)
      this.motionLog.push({ epochMs: originMs + sample.offsetSec * MS_PER_SECOND, sample });
  }

  start(options: SensorOptions, onBatch: (batch: SensorBatch) => void): Promise<void> {
    this.listener = { ...options, onBatch };
    this.offsetSec = options.startOffsetSec;
    return Promise.resolve();
  }

  stop(): Promise<void> {
    this.listener = null;
    return Promise.resolve();
  }

  readRecordedMotion(range: { originMs: number; startMs: number; endMs: number }): Promise<MotionSample[]> {
    const endMs = Math.min(range.endMs, this.clock.getNowMs() - MOTION_LOG_DELAY_MS);
    return Promise.resolve(
      this.motionLog
        .filter(({ epochMs }) => epochMs >= range.startMs && epochMs < endMs)
        .map(({ epochMs, sample }) => ({
          ...sample,
          offsetSec: (epochMs - range.originMs) / MS_PER_SECOND,
          rotationXRadPerSec: null,
          rotationYRadPerSec: null,
          rotationZRadPerSec: null,
        })),
    );
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }
}
