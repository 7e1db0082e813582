import type { TrackPoint } from '../sessions/trackPoint';
import { AltitudeTracker } from './AltitudeTracker';
import { createTrackPoint } from './createTrackPoint';
import type { MotionAnalyzer } from './gait/MotionAnalyzer';
import type { AltitudeSample, HeartRateSample, LocationFix } from './samples';
import { isValidHeartRate, MAX_HEART_RATE_AGE_SEC } from './totals/heartRate';
import { computeCourseTurnRateDegPerSec } from './totals/turning';
import { isUsableFix } from './Track';

/** Fixes that arrive faster are dropped. */
const MIN_FIX_INTERVAL_SEC = 0.7;
const MIN_POINT_INTERVAL_SEC = 0.001;

/** Combines each fix, or a second without one, with the latest values of the other sensors. */
export class TrackPointBuilder {
  private readonly altitudeTracker: AltitudeTracker;
  private latestHeartRate: HeartRateSample | null = null;
  private latestFixOffsetSec = -Infinity;
  private latestUsableFix: LocationFix | null = null;

  /** Appends to `points`, in strictly increasing time order. */
  constructor(
    private readonly points: TrackPoint[],
    private readonly motionAnalyzer: MotionAnalyzer,
  ) {
    this.altitudeTracker = new AltitudeTracker(points);
  }

  addAltitudeSample(sample: AltitudeSample): void {
    this.altitudeTracker.addSample(sample);
  }

  addHeartRateSample(sample: HeartRateSample): void {
    if (isValidHeartRate(sample.heartRateBpm)) this.latestHeartRate = sample;
  }

  getHeartRateBpm(offsetSec: number): number | null {
    const sample = this.latestHeartRate;
    return sample && offsetSec - sample.offsetSec <= MAX_HEART_RATE_AGE_SEC
      ? Math.round(sample.heartRateBpm)
      : null;
  }

  /** Returns the appended point, or null when the fix is invalid or follows another too closely. */
  addFix(fix: LocationFix): TrackPoint | null {
    if (fix.offsetSec - this.latestFixOffsetSec < MIN_FIX_INTERVAL_SEC) return null;
    const fixValues = createTrackPoint(fix);
    if (fixValues.latitude === null) return null;
    this.latestFixOffsetSec = fix.offsetSec;
    // A fix can be delivered after the point for its second was appended without it.
    const offsetSec = Math.max(fix.offsetSec, this.getMinOffsetSec());
    const isUsable = isUsableFix(fixValues);
    const courseTurnRate =
      isUsable && this.latestUsableFix ? computeCourseTurnRateDegPerSec(this.latestUsableFix, fix) : null;
    if (isUsable) this.latestUsableFix = fix;
    const point = createTrackPoint({
      offsetSec,
      latitude: fix.latitude,
      longitude: fix.longitude,
      horizontalAccuracyM: fix.horizontalAccuracyM,
      speedMps: fix.speedMps,
      altitudeM: this.altitudeTracker.measureAltitudeM(offsetSec, isUsable ? fixValues.altitudeM : null),
      turnRateDegPerSec: this.motionAnalyzer.getTurnRateDegPerSec(offsetSec) ?? courseTurnRate,
      heartRateBpm: this.getHeartRateBpm(offsetSec),
    });
    this.points.push(point);
    return point;
  }

  /** Appends a point without a position, unless no sensor has a current value. */
  addSecondWithoutFix(offsetSec: number): void {
    if (offsetSec < this.getMinOffsetSec()) return;
    const altitudeM = this.altitudeTracker.measureAltitudeM(offsetSec, null);
    const turnRateDegPerSec = this.motionAnalyzer.getTurnRateDegPerSec(offsetSec);
    const heartRateBpm = this.getHeartRateBpm(offsetSec);
    if ((altitudeM ?? turnRateDegPerSec ?? heartRateBpm) === null) return;
    this.points.push(createTrackPoint({ offsetSec, altitudeM, turnRateDegPerSec, heartRateBpm }));
  }

  private getMinOffsetSec(): number {
    return (this.points.at(-1)?.offsetSec ?? -Infinity) + MIN_POINT_INTERVAL_SEC;
  }
}
