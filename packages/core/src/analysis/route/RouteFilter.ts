import type { RoutePoint } from '../../sessions/trackPoint';
import { computeDistanceM } from '../geodesy';
import { findRangeAt, hasRangeBetween } from '../offsetRanges';
import { getMaxPlausibleSpeedMps, type Track, type UsableFix } from '../Track';

export interface MeasuredRoutePoint extends RoutePoint {
  /** The distance covered up to this point. */
  distanceM: number;
  /** True for the first point, and after a pause or a jump: no line leads to this point. */
  isSectionStart: boolean;
}

/** A shorter displacement is position noise. It counts once later fixes extend it. */
const MIN_STEP_M = 3;
/** At rest, the position drifts much further than between two fixes on the move. */
const MIN_STEP_AT_REST_M = 30;
/** A file with such intervals was filtered by its recorder, so nearly every step in it is real. */
const MIN_SPARSE_INTERVAL_SEC = 5;
const MIN_SPARSE_STEP_M = 1.5;
const MAX_REST_SPEED_MPS = 0.2;
/** The newest fixes have no gait yet, so they take the gait of this much earlier. */
const MAX_GAIT_LAG_SEC = 3;
/** The displacement after a section's last step counts when that step is this recent. */
const MAX_FINAL_STEP_SEC = 5;
/** This many consecutive rejected fixes that agree with each other start a new section. */
const RELOCATION_FIX_COUNT = 5;

export function isAtRest({ offsetSec, speedMps }: UsableFix, gaitSegments: Track['gaitSegments']): boolean {
  const segment =
    findRangeAt(gaitSegments, offsetSec) ?? findRangeAt(gaitSegments, offsetSec - MAX_GAIT_LAG_SEC);
  return segment?.gait === 'halt' || (speedMps !== null && speedMps < MAX_REST_SPEED_MPS);
}

/** Selects the fixes that form the route and sums their distance, at a constant cost per fix. */
export class RouteFilter {
  /** The fix that the next step is measured from. */
  private anchor: UsableFix | null = null;
  /** The latest plausible fix. It equals a new section's anchor until a second fix confirms that anchor. */
  private latestFix: UsableFix | null = null;
  private isSectionConfirmed = false;
  private hasSectionStep = false;
  private rejectedFix: UsableFix | null = null;
  private rejectedFixCount = 0;
  private distanceM = 0;

  constructor(private readonly track: Pick<Track, 'kind' | 'gaitSegments' | 'pauses'>) {}

  /** An independent copy, to measure fixes whose gait is not final. */
  clone(): RouteFilter {
    return Object.assign(new RouteFilter(this.track), this);
  }

  /** Appends the route points that `fix` completes to `route`. */
  addFix(fix: UsableFix, route: MeasuredRoutePoint[]): void {
    const { latestFix } = this;
    if (!latestFix || hasRangeBetween(this.track.pauses, latestFix.offsetSec, fix.offsetSec)) {
      this.startSection(fix, route);
    } else if (this.isPlausibleStep(latestFix, fix)) {
      this.acceptFix(fix, route);
    } else {
      this.rejectFix(fix, route);
    }
  }

  /** Appends the section's last fix to `route`, and returns the distance so far. */
  closeSection(route: MeasuredRoutePoint[]): number {
    const { anchor, latestFix } = this;
    if (anchor && latestFix && latestFix !== anchor) {
      const isMoving =
        this.hasSectionStep &&
        latestFix.offsetSec - anchor.offsetSec <= MAX_FINAL_STEP_SEC &&
        !isAtRest(latestFix, this.track.gaitSegments);
      if (isMoving) this.distanceM += computeDistanceM(anchor, latestFix);
      route.push(this.createRoutePoint(isMoving ? latestFix : { ...anchor, offsetSec: latestFix.offsetSec }));
    }
    this.anchor = null;
    this.latestFix = null;
    return this.distanceM;
  }

  private startSection(fix: UsableFix, route: MeasuredRoutePoint[]): void {
    this.closeSection(route);
    this.anchor = fix;
    this.latestFix = fix;
    this.isSectionConfirmed = false;
    this.hasSectionStep = false;
    this.rejectedFix = null;
  }

  private acceptFix(fix: UsableFix, route: MeasuredRoutePoint[]): void {
    const anchor = this.anchor ?? fix;
    const minStepM = this.getMinStepM(fix);
    if (!this.isSectionConfirmed) route.push({ ...this.createRoutePoint(anchor), isSectionStart: true });
    this.isSectionConfirmed = true;
    this.latestFix = fix;
    this.rejectedFix = null;
    const stepM = computeDistanceM(anchor, fix);
    if (stepM < minStepM) return;
    this.distanceM += stepM;
    this.anchor = fix;
    this.hasSectionStep = true;
    route.push(this.createRoutePoint(fix));
  }

  private rejectFix(fix: UsableFix, route: MeasuredRoutePoint[]): void {
    const previous = this.rejectedFix;
    this.rejectedFix = fix;
    if (!previous || !this.isPlausibleStep(previous, fix)) {
      this.rejectedFixCount = 1;
      return;
    }
    this.rejectedFixCount += 1;
    // Two fixes that agree outvote an unconfirmed anchor, which can be a stale first fix.
    if (this.isSectionConfirmed && this.rejectedFixCount < RELOCATION_FIX_COUNT) return;
    this.startSection(previous, route);
    this.acceptFix(fix, route);
  }

  private getMinStepM(fix: UsableFix): number {
    const intervalSec = fix.offsetSec - (this.latestFix ?? fix).offsetSec;
    const isSparse = fix.horizontalAccuracyM === null && intervalSec >= MIN_SPARSE_INTERVAL_SEC;
    if (isSparse && fix.speedMps !== 0) return MIN_SPARSE_STEP_M;
    return isAtRest(fix, this.track.gaitSegments) ? MIN_STEP_AT_REST_M : MIN_STEP_M;
  }

  private isPlausibleStep(start: UsableFix, end: UsableFix): boolean {
    const maxDistanceM = getMaxPlausibleSpeedMps(this.track.kind) * (end.offsetSec - start.offsetSec);
    return computeDistanceM(start, end) <= maxDistanceM;
  }

  private createRoutePoint({ offsetSec, latitude, longitude }: RoutePoint): MeasuredRoutePoint {
    return { offsetSec, latitude, longitude, distanceM: this.distanceM, isSectionStart: false };
  }
}
