import { intersectRanges } from '../analysis/offsetRanges';
import { isUsableFix, listActivePoints } from '../analysis/Track';
import type { SessionFields } from '../sessions/session';
import type { TrackPoint } from '../sessions/trackPoint';
import { MS_PER_SECOND } from '../time/durations';
import type { HealthWorkout } from './HealthStore';

/** The workout covers the session's trim. */
export function buildHealthWorkout(
  session: SessionFields & { id: string },
  points: TrackPoint[],
): HealthWorkout {
  const { id, kind, timeZone, pauses, gaitSegments, distanceM, climbM } = session;
  const range = { startOffsetSec: session.trimStartOffsetSec, endOffsetSec: session.trimEndOffsetSec };
  const originMs = Date.parse(session.startedAt);
  const toEpochMs = (offsetSec: number) => originMs + Math.round(offsetSec * MS_PER_SECOND);
  return {
    sessionId: id,
    kind,
    startMs: toEpochMs(range.startOffsetSec),
    endMs: toEpochMs(range.endOffsetSec),
    timeZone,
    pauses: intersectRanges(pauses, [range]).map((pause) => ({
      startMs: toEpochMs(pause.startOffsetSec),
      endMs: toEpochMs(pause.endOffsetSec),
    })),
    distanceM,
    climbM,
    route: listActivePoints({ kind, points, gaitSegments, pauses, range })
      .filter(isUsableFix)
      .map(({ offsetSec, latitude, longitude, altitudeM, horizontalAccuracyM, speedMps }) => ({
        timestampMs: toEpochMs(offsetSec),
        latitude,
        longitude,
        altitudeM,
        horizontalAccuracyM: horizontalAccuracyM ?? 0,
        speedMps,
      })),
  };
}
