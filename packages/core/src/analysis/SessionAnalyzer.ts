import type { Gait, GaitSegment } from '../sessions/gait';
import { MAX_SESSION_DURATION_SEC, type OffsetRange } from '../sessions/offsetRange';
import type { SessionKind } from '../sessions/session';
import type { SessionAnalysis } from '../sessions/sessionAnalysis';
import { roundTrackValue } from '../sessions/trackChunk';
import type { TrackPoint } from '../sessions/trackPoint';
import { analyzeTrack } from './analyzeTrack';
import { MotionAnalyzer } from './gait/MotionAnalyzer';
import {
  isAtWalkSpeed,
  MIN_WALK_SPEED_DURATION_SEC,
  reconcileGaitSegments,
} from './gait/reconcileGaitSegments';
import { hasRangeBetween, sumDurationSec } from './offsetRanges';
import { LiveRoute } from './route/LiveRoute';
import type { MeasuredRoutePoint } from './route/RouteFilter';
import { SampleQueue } from './SampleQueue';
import type { AltitudeSample, HeartRateSample, LocationFix, MotionSample, SensorBatch } from './samples';
import { isUsableFix, type UsableFix } from './Track';
import { TrackPointBuilder } from './TrackPointBuilder';

/** What a recorder stores so that analysis can continue after the app is killed. */
export interface AnalyzerCheckpoint {
  offsetSec: number;
  points: readonly TrackPoint[];
  gaitSegments: readonly GaitSegment[];
  pauses: readonly OffsetRange[];
  /** The start of the pause in progress, or null. */
  pausedAtOffsetSec: number | null;
}

export interface LiveFigures {
  /** Time without pauses, not rounded. */
  elapsedSec: number;
  distanceM: number;
  /** Null while paused and without a recent fix. */
  speedMps: number | null;
  /** Null while paused, without recent motion data, and for a fitness session. */
  gait: Gait | null;
  heartRateBpm: number | null;
  /** Seconds since the last usable fix, or null before the first. */
  fixAgeSec: number | null;
  position: MeasuredRoutePoint | null;
}

export interface FinishedSession {
  durationSec: number;
  points: TrackPoint[];
  pauses: OffsetRange[];
  analysis: SessionAnalysis;
}

interface SampleQueues {
  motion: SampleQueue<MotionSample>;
  altitude: SampleQueue<AltitudeSample>;
  heartRate: SampleQueue<HeartRateSample>;
}

const MAX_LIVE_VALUE_AGE_SEC = 5;
/** A sample can be this much later than the end of its batch. */
const MAX_SAMPLE_LEAD_SEC = 1;

/** Turns sensor batches into track points, gait segments and live figures, at a constant cost per second. */
export class SessionAnalyzer implements AnalyzerCheckpoint {
  private readonly track: {
    kind: SessionKind;
    points: TrackPoint[];
    gaitSegments: GaitSegment[];
    pauses: OffsetRange[];
  };
  private readonly motionAnalyzer: MotionAnalyzer;
  private readonly pointBuilder: TrackPointBuilder;
  private readonly route: LiveRoute;
  private currentOffsetSec: number;
  private pauseStartOffsetSec: number | null;
  private pausedSec: number;
  private openSecond: number;
  private hasFixInOpenSecond = false;
  private latestFix: UsableFix | null;
  private latestFastOffsetSec = -Infinity;

  constructor(kind: SessionKind, checkpoint?: AnalyzerCheckpoint) {
    this.track = {
      kind,
      points: [...(checkpoint?.points ?? [])],
      gaitSegments: [...(checkpoint?.gaitSegments ?? [])],
      pauses: [...(checkpoint?.pauses ?? [])],
    };
    this.currentOffsetSec = checkpoint?.offsetSec ?? 0;
    this.pauseStartOffsetSec = checkpoint?.pausedAtOffsetSec ?? null;
    this.pausedSec = sumDurationSec(this.track.pauses);
    this.openSecond = Math.floor(this.currentOffsetSec);
    this.latestFix = this.track.points.filter(isUsableFix).at(-1) ?? null;
    this.motionAnalyzer = new MotionAnalyzer(this.track.gaitSegments);
    this.pointBuilder = new TrackPointBuilder(this.track.points, this.motionAnalyzer);
    this.route = new LiveRoute(this.track);
    this.route.updateRoute(this.currentOffsetSec);
  }

  /** The latest time seen, pauses included. It never decreases, and stops at the 48-hour limit. */
  get offsetSec(): number {
    return this.currentOffsetSec;
  }

  /** Append-only. */
  get points(): readonly TrackPoint[] {
    return this.track.points;
  }

  /** Append-only, except that the last element is replaced while its segment grows. */
  get gaitSegments(): readonly GaitSegment[] {
    return this.track.gaitSegments;
  }

  /** The pauses that have ended. Append-only. */
  get pauses(): readonly OffsetRange[] {
    return this.track.pauses;
  }

  get pausedAtOffsetSec(): number | null {
    return this.pauseStartOffsetSec;
  }

  /** The route for a live map. Append-only; it ends a few seconds before LiveFigures.position. */
  get routePoints(): readonly MeasuredRoutePoint[] {
    return this.route.points;
  }

  /** Accepts a batch of any length. Samples that are invalid or fall in a pause are ignored. */
  addBatch(batch: SensorBatch): void {
    this.advanceClock(batch.endOffsetSec);
    const queues: SampleQueues = {
      motion: new SampleQueue(this.track.kind === 'ride' ? batch.motionSamples : []),
      altitude: new SampleQueue(batch.altitudeSamples),
      heartRate: new SampleQueue(batch.heartRateSamples),
    };
    for (const fix of batch.locationFixes) {
      if (!this.isRecordedAt(fix.offsetSec)) continue;
      this.closeSecondsUntil(queues, fix.offsetSec);
      this.addSamplesUntil(queues, fix.offsetSec);
      this.addFix(fix);
    }
    this.closeSecondsUntil(queues, this.currentOffsetSec);
    this.addSamplesUntil(queues, Infinity);
    this.route.updateRoute(this.currentOffsetSec);
  }

  /** Has no effect while paused. */
  pause(offsetSec: number): void {
    this.advanceClock(offsetSec);
    this.pauseStartOffsetSec ??= this.currentOffsetSec;
  }

  /** Has no effect unless paused. */
  resume(offsetSec: number): void {
    this.advanceClock(offsetSec);
    const startOffsetSec = this.pauseStartOffsetSec;
    this.pauseStartOffsetSec = null;
    if (startOffsetSec === null || startOffsetSec === this.currentOffsetSec) return;
    this.track.pauses.push({ startOffsetSec, endOffsetSec: this.currentOffsetSec });
    this.pausedSec += this.currentOffsetSec - startOffsetSec;
  }

  finish(offsetSec: number): FinishedSession {
    this.resume(offsetSec);
    this.motionAnalyzer.flushSamples();
    const { kind, pauses } = this.track;
    const durationSec = this.currentOffsetSec;
    const points = this.track.points.filter((point) => point.offsetSec <= durationSec);
    const gaitSegments = reconcileGaitSegments(this.track.gaitSegments, points);
    const range = { startOffsetSec: 0, endOffsetSec: durationSec };
    const analysis = analyzeTrack({ kind, points, gaitSegments, pauses, range });
    return { durationSec, points, pauses: [...pauses], analysis };
  }

  getLiveFigures(): LiveFigures {
    const fixAgeSec = this.latestFix && Math.max(0, this.currentOffsetSec - this.latestFix.offsetSec);
    const isPaused = this.pauseStartOffsetSec !== null;
    const currentFix = !isPaused && (fixAgeSec ?? Infinity) <= MAX_LIVE_VALUE_AGE_SEC ? this.latestFix : null;
    return {
      elapsedSec: (this.pauseStartOffsetSec ?? this.currentOffsetSec) - this.pausedSec,
      distanceM: this.route.distanceM,
      speedMps: currentFix && (currentFix.speedMps ?? this.route.speedMps),
      gait: isPaused ? null : this.getLiveGait(currentFix),
      heartRateBpm: this.pointBuilder.getHeartRateBpm(this.currentOffsetSec),
      fixAgeSec,
      position: this.route.latestPoint,
    };
  }

  private getLiveGait(currentFix: UsableFix | null): Gait | null {
    const segment = this.track.gaitSegments.at(-1);
    if (!segment || this.currentOffsetSec - segment.endOffsetSec > MAX_LIVE_VALUE_AGE_SEC) return null;
    const isLimitedToWalk =
      currentFix !== null && currentFix.offsetSec - this.latestFastOffsetSec >= MIN_WALK_SPEED_DURATION_SEC;
    return isLimitedToWalk && segment.gait !== 'halt' ? 'walk' : segment.gait;
  }

  private advanceClock(offsetSec: number): void {
    if (!Number.isFinite(offsetSec) || offsetSec <= this.currentOffsetSec) return;
    this.currentOffsetSec = roundTrackValue('offsetSec', Math.min(offsetSec, MAX_SESSION_DURATION_SEC));
  }

  private isRecordedAt(offsetSec: number): boolean {
    return (
      offsetSec >= 0 &&
      offsetSec <= (this.pauseStartOffsetSec ?? this.currentOffsetSec + MAX_SAMPLE_LEAD_SEC) &&
      !hasRangeBetween(this.track.pauses, offsetSec, offsetSec)
    );
  }

  private addSamplesUntil({ motion, altitude, heartRate }: SampleQueues, endOffsetSec: number): void {
    for (const sample of motion.takeSamplesUntil(endOffsetSec))
      if (this.isRecordedAt(sample.offsetSec)) this.motionAnalyzer.addSample(sample);
    for (const sample of altitude.takeSamplesUntil(endOffsetSec))
      if (this.isRecordedAt(sample.offsetSec)) this.pointBuilder.addAltitudeSample(sample);
    for (const sample of heartRate.takeSamplesUntil(endOffsetSec))
      if (this.isRecordedAt(sample.offsetSec)) this.pointBuilder.addHeartRateSample(sample);
  }

  /** Reads each whole second that ends by `endOffsetSec`, and gives it a point if no fix did. */
  private closeSecondsUntil(queues: SampleQueues, endOffsetSec: number): void {
    for (; this.openSecond + 1 <= endOffsetSec; this.openSecond += 1) {
      this.addSamplesUntil(queues, this.openSecond + 1);
      if (!this.hasFixInOpenSecond && this.isRecordedAt(this.openSecond))
        this.pointBuilder.addSecondWithoutFix(this.openSecond);
      this.hasFixInOpenSecond = false;
    }
  }

  private addFix(fix: LocationFix): void {
    const point = this.pointBuilder.addFix(fix);
    if (!point) return;
    this.hasFixInOpenSecond = true;
    if (!isAtWalkSpeed(point)) this.latestFastOffsetSec = point.offsetSec;
    if (isUsableFix(point)) this.latestFix = point;
  }
}
