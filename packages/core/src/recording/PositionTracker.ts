import { computeDistanceM, isValidPosition } from '../analysis/geodesy';
import type { LocationFix } from '../analysis/samples';
import { MIN_MOVING_SPEED_MPS } from '../analysis/Track';
import type { LocationSnapshot } from '../api/locationShareRoutes';

/** Position noise stays within this radius, or within the fix's accuracy when that is worse. */
const STATIONARY_RADIUS_M = 30;
/** One fast reading is noise. */
const MIN_MOVING_FIX_COUNT = 3;
const MAX_ACCURACY_M = 5000;

/** The last known position for a live link. Unlike the route, it follows pauses and inaccurate fixes too. */
export class PositionTracker {
  private latestFix: LocationFix | null = null;
  private stationaryFix: LocationFix | null = null;
  private movingFixCount = 0;

  addFix(fix: LocationFix): void {
    const accuracyM = fix.horizontalAccuracyM ?? 0;
    if (!isValidPosition(fix) || !(accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M)) return;
    this.latestFix = fix;
    this.movingFixCount = (fix.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS ? this.movingFixCount + 1 : 0;
    const isStationary =
      this.stationaryFix !== null &&
      this.movingFixCount < MIN_MOVING_FIX_COUNT &&
      computeDistanceM(this.stationaryFix, fix) <= Math.max(STATIONARY_RADIUS_M, accuracyM);
    if (!isStationary) this.stationaryFix = fix;
  }

  getPosition(offsetSec: number): LocationSnapshot['position'] {
    const { latestFix, stationaryFix } = this;
    if (!latestFix || !stationaryFix) return null;
    return {
      latitude: latestFix.latitude,
      longitude: latestFix.longitude,
      accuracyM: latestFix.horizontalAccuracyM ?? 0,
      ageSec: Math.max(0, offsetSec - latestFix.offsetSec),
      stationarySec: Math.max(0, offsetSec - stationaryFix.offsetSec),
    };
  }
}
