import type { MotionSample, SensorBatch } from '@ride/core/analysis/samples';

export interface SensorOptions {
  /** The offset at which the first batch begins: 0, or later for a recovered session. */
  startOffsetSec: number;
  isLocationEnabled: boolean;
  /** Also starts the system's background accelerometer log, which readRecordedMotion reads. */
  isMotionEnabled: boolean;
}

export interface SensorRecorder {
  /** Delivers one batch a second until stop(). Offsets come from a monotonic clock that also runs during suspension. */
  start(options: SensorOptions, onBatch: (batch: SensorBatch) => void): Promise<void>;
  stop(): Promise<void>;
  /**
   * Logged acceleration from `startMs` to `endMs` (wall-clock time, at most 10 minutes apart), with offsets
   * counted from `originMs`. The most recent 3 minutes may not be available yet.
   */
  readRecordedMotion(range: { originMs: number; startMs: number; endMs: number }): Promise<MotionSample[]>;
  /** Keeps the screen on, and so the app running when location is denied. */
  setKeepAwake(isEnabled: boolean): void;
}
