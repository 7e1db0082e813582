import { createTrackPoint } from '@ride/core/analysis/createTrackPoint';
import { isValidPosition, type Position } from '@ride/core/analysis/geodesy';
import type { LocationFix } from '@ride/core/analysis/samples';
import { computeCourseTurnRateDegPerSec } from '@ride/core/analysis/totals/turning';
import { isUsableFix } from '@ride/core/analysis/Track';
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

interface TimedPoint {
  point: ActivityPoint;
  segmentIndex: number;
  timeMs: number;
}

type OffsetPoint = Omit<TimedPoint, 'timeMs'> & { offsetSec: number };

// Route planners and devices without a clock write dates such as 1970 or 1989.
const MIN_TIME_MS = Date.UTC(2000, 0, 1);
const MAX_TIME_MS = Date.UTC(2100, 0, 1);

/** A device without a fix can write (0, 0). */
function hasPosition(point: ActivityPoint): point is ActivityPoint & Position {
  const { latitude, longitude } = point;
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
        points.push({ point, segmentIndex, timeMs });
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

/** A change of segment is a pause when it takes at least `minPauseSec`. */
function listPauses(offsetPoints: readonly OffsetPoint[], minPauseSec: number): OffsetRange[] {
  const pauses: OffsetRange[] = [];
  offsetPoints.forEach(({ offsetSec, segmentIndex }, index) => {
    const previous = offsetPoints[index - 1];
    if (previous && previous.segmentIndex !== segmentIndex && offsetSec - previous.offsetSec >= minPauseSec)
      pauses.push({ startOffsetSec: previous.offsetSec, endOffsetSec: offsetSec });
  });
  return pauses;
}

function convertPoints(offsetPoints: readonly OffsetPoint[]): Pick<ActivityTrack, 'points' | 'fixes'> {
  // Some exporters write a speed of 0 on every point.
  const hasSpeeds = offsetPoints.some(({ point }) => point.speedMps !== 0);
  const points: TrackPoint[] = [];
  const fixes: LocationFix[] = [];
  for (const { offsetSec, point } of offsetPoints) {
    const { altitudeM, horizontalAccuracyM, courseDeg, heartRateBpm } = point;
    const speedMps = hasSpeeds ? point.speedMps : null;
    if (!hasPosition(point)) {
      points.push(createTrackPoint({ offsetSec, altitudeM, speedMps, heartRateBpm }));
      continue;
    }
    const { latitude, longitude } = point;
    const fix = { offsetSec, latitude, longitude, altitudeM, horizontalAccuracyM, speedMps, courseDeg };
    const previousFix = fixes.at(-1);
    const turnRateDegPerSec = previousFix ? computeCourseTurnRateDegPerSec(previousFix, fix) : null;
    fixes.push(fix);
    const trackPoint = createTrackPoint({
      offsetSec,
      latitude,
      longitude,
      altitudeM,
      horizontalAccuracyM,
      speedMps,
      turnRateDegPerSec,
      heartRateBpm,
    });
    // As in a recording, an inaccurate fix adds no climb and no turn.
    points.push(
      isUsableFix(trackPoint) ? trackPoint : { ...trackPoint, altitudeM: null, turnRateDegPerSec: null },
    );
  }
  return { points, fixes };
}

/** Converts a file's records to the track of a session. Throws ActivityFileError. */
export function convertActivity(activity: Activity): ActivityTrack {
  const timedPoints = listTimedPoints(activity);
  const startTimeMs = timedPoints[0]?.timeMs ?? 0;
  const offsetPoints = timedPoints.map(({ point, segmentIndex, timeMs }) => ({
    point,
    segmentIndex,
    offsetSec: (timeMs - startTimeMs) / MS_PER_SECOND,
  }));
  const durationSec = offsetPoints.at(-1)?.offsetSec ?? 0;
  if (durationSec > MAX_SESSION_DURATION_SEC)
    throw new ActivityFileError('too_long', `The duration of ${durationSec} s exceeds 48 hours`);
  return {
    startTimeMs,
    durationSec,
    pauses: listPauses(offsetPoints, activity.minPauseSec),
    ...convertPoints(offsetPoints),
  };
}
