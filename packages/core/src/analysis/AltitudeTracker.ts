import type { TrackPoint } from '../sessions/trackPoint';
import type { AltitudeSample } from './samples';
import { isUsableFix } from './Track';

const MAX_BAROMETER_AGE_SEC = 10;

/** Gives the barometric altitude, calibrated once by GPS, or the GPS altitude without a barometer. */
export class AltitudeTracker {
  private latestSample: AltitudeSample | null = null;
  private latestAltitudeM: number | null = null;
  private barometerOriginM = 0;
  private isCalibrated = false;

  constructor(restoredPoints: readonly TrackPoint[]) {
    for (const point of restoredPoints) {
      this.latestAltitudeM = point.altitudeM ?? this.latestAltitudeM;
      this.isCalibrated ||= point.altitudeM !== null && isUsableFix(point);
    }
  }

  addSample(sample: AltitudeSample): void {
    if (!Number.isFinite(sample.relativeAltitudeM)) return;
    // A restarted altimeter has a new origin, so the series continues from the last altitude.
    if (!this.getCurrentSample(sample.offsetSec))
      this.barometerOriginM = (this.latestAltitudeM ?? 0) - sample.relativeAltitudeM;
    this.latestSample = sample;
  }

  /** `gpsAltitudeM` is the altitude of a usable fix at `offsetSec`, if there is one. */
  measureAltitudeM(offsetSec: number, gpsAltitudeM: number | null): number | null {
    const sample = this.getCurrentSample(offsetSec);
    if (sample && gpsAltitudeM !== null && !this.isCalibrated)
      this.barometerOriginM = gpsAltitudeM - sample.relativeAltitudeM;
    this.isCalibrated ||= gpsAltitudeM !== null;
    const altitudeM = sample ? this.barometerOriginM + sample.relativeAltitudeM : gpsAltitudeM;
    this.latestAltitudeM = altitudeM ?? this.latestAltitudeM;
    return altitudeM;
  }

  private getCurrentSample(offsetSec: number): AltitudeSample | null {
    const sample = this.latestSample;
    return sample && offsetSec - sample.offsetSec <= MAX_BAROMETER_AGE_SEC ? sample : null;
  }
}
