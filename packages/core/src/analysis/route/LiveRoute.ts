import { isUsableFix, type Track } from '../Track';
import { RouteFilter, type MeasuredRoutePoint } from './RouteFilter';

/** The gait of a second, which the filter depends on, is final after this delay. */
const GAIT_DELAY_SEC = 6;

/** Measures a track while it grows, at a constant cost per second. */
export class LiveRoute {
  /** Append-only. It ends about GAIT_DELAY_SEC before the present. */
  readonly points: MeasuredRoutePoint[] = [];
  distanceM = 0;
  latestPoint: MeasuredRoutePoint | null = null;
  /** The average over the last few seconds, for fixes that report no speed. */
  speedMps: number | null = null;
  private readonly filter: RouteFilter;
  private measuredPointCount = 0;

  constructor(private readonly track: Omit<Track, 'range'>) {
    this.filter = new RouteFilter(track);
  }

  updateRoute(offsetSec: number): void {
    let point = this.track.points[this.measuredPointCount];
    while (point && point.offsetSec < offsetSec - GAIT_DELAY_SEC) {
      if (isUsableFix(point)) this.filter.addFix(point, this.points);
      this.measuredPointCount += 1;
      point = this.track.points[this.measuredPointCount];
    }
    const provisionalFilter = this.filter.clone();
    const provisionalPoints: MeasuredRoutePoint[] = [];
    for (const fix of this.track.points.slice(this.measuredPointCount).filter(isUsableFix))
      provisionalFilter.addFix(fix, provisionalPoints);
    this.distanceM = provisionalFilter.closeSection(provisionalPoints);
    this.latestPoint = provisionalPoints.at(-1) ?? this.points.at(-1) ?? null;
    const start = this.points.at(-1);
    const durationSec = (this.latestPoint?.offsetSec ?? 0) - (start?.offsetSec ?? 0);
    this.speedMps = start && durationSec > 0 ? (this.distanceM - start.distanceM) / durationSec : null;
  }
}
