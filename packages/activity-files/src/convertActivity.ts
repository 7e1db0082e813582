import { createTrackPoint } from '@ride/core/analysis/createTrackPoint';
import { isValidPosition } from '@ride/core/analysis/geodesy';
import type { LocationFix } from '@ride/core/analysis/samples';
import { computeCourseTurnRateDegPerSec } from '@ride/core/analysis/totals/turning';
import { MAX_SESSION_DURATION_SEC, type OffsetRange } from '@ride/core/sessions/offsetRange';
import type { TrackPoint } from '@ride/core/sessions/trackPoint';
import { MS_PER_SECOND } from '@ride/core/time/durations';
import { ActivityFileError, type Activity, type ActivityPoint } from './Activity';

export interface ActivityTrack {
  startTimeMs: number;
  durationSec: number;
  points: TrackPoint[];
  pauses: OffsetRange[];
  /** The points that have a position, as a location sensor reports them. */
  fixes: LocationFix[];
}

type TimedPoint = ActivityPoint & { timeMs: number; segmentIndex: number };

// Route planners and devices without a clock write dates such as 1970 or 1989.
const MIN_TIME_MS = Date.UTC(2000, 0, 1);
const MAX_TIME_MS = Date.UTC(2100, 0, 1);

function hasPosition({ latitude, longitude }: ActivityPoint): boolean {
  if (latitude === null || longitude === null) return false;
  return isValidPosition({ latitude, longitude }) && (latitude !== 0 || longitude !== 0);
}

/** The positioned points of an outdoor activity, or every point of an indoor one, in time order. */
function listTimedPoints({ segments }: Activity): TimedPoint[] {
  const allPoints = segments.flat();
  const positionedCount = allPoints.filter(hasPosition).length;
  const heartRateCount = allPoints.filter(
    (point) => point.heartRateBpm !== null && !Number.isNaN(point.latitude),
  ).length;
  const isIndoors = positionedCount < heartRateCount / 2;
  const pointCount = isIndoors ? allPoints.length : positionedCount;
  if (pointCount === 0) throw new ActivityFileError('no_points', 'No track point has valid coordinates');
  const points: TimedPoint[] = [];
  segments.forEach((segment, segmentIndex) => {
    for (const point of segment) {
      const timeMs = point.timeMs ?? 0;
      if (timeMs >= MIN_TIME_MS && timeMs < MAX_TIME_MS && (isIndoors || hasPosition(point)))
        points.push({ ...point, timeMs, segmentIndex });
    }
  });
  points.sort((first, second) => first.timeMs - second.timeMs);
  if (points.length < pointCount / 2 || points[0]?.timeMs === points.at(-1)?.timeMs)
    throw new ActivityFileError(
      'no_timestamps',
      `No usable timestamps: ${points.length} of ${pointCount} points have one`,
    );
  return points;
}

/** Converts a file's records to the track of a session. Throws ActivityFileError. */
export function convertActivity(activity: Activity): ActivityTrack {
  const timedPoints = listTimedPoints(activity);
  const startTimeMs = timedPoints[0]?.timeMs ?? 0;
  const getOffsetSec = (point: TimedPoint) => (point.timeMs - startTimeMs) / MS_PER_SECOND;
  const durationSec = ((timedPoints.at(-1)?.timeMs ?? 0) - startTimeMs) / MS_PER_SECOND;
  if (durationSec > MAX_SESSION_DURATION_SEC)
    throw new ActivityFileError('too_long', `The duration of ${durationSec} s exceeds 48 hours`);
  // Some exporters write a speed of 0 on every point.
  const hasSpeeds = timedPoints.some((point) => point.speedMps !== 0);
  const track: ActivityTrack = { startTimeMs, durationSec, points: [], pauses: [], fixes: [] };
  timedPoints.forEach((point, index) => {
    const offsetSec = getOffsetSec(point);
    const previous = timedPoints[index - 1] ?? point;
    if (
      previous.segmentIndex !== point.segmentIndex &&
      offsetSec - getOffsetSec(previous) >= activity.minPauseSec
    )
      track.pauses.push({ startOffsetSec: getOffsetSec(previous), endOffsetSec: offsetSec });
    const { latitude, longitude, altitudeM, horizontalAccuracyM, courseDeg, heartRateBpm } = point;
    const speedMps = hasSpeeds ? point.speedMps : null;
    const previousFix = track.fixes.at(-1);
    const fix =
      latitude !== null && longitude !== null && hasPosition(point)
        ? { offsetSec, latitude, longitude, altitudeM, horizontalAccuracyM, speedMps, courseDeg }
        : null;
    if (fix) track.fixes.push(fix);
    track.points.push(
      createTrackPoint({
        offsetSec,
        latitude: fix && latitude,
        longitude: fix && longitude,
        altitudeM,
        horizontalAccuracyM,
        speedMps,
        turnRateDegPerSec: fix && previousFix ? computeCourseTurnRateDegPerSec(previousFix, fix) : null,
        heartRateBpm,
      }),
    );
  });
  return track;
}
