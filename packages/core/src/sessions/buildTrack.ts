import { fillGaitGaps } from '../analysis/gait/gaitSegments';
import type { Track } from '../analysis/Track';
import type { OffsetRange } from './offsetRange';
import type { Session } from './session';
import type { TrackPoint } from './trackPoint';

type TrimOffsets = Pick<Session, 'trimStartOffsetSec' | 'trimEndOffsetSec'>;

export function getTrimRange({ trimStartOffsetSec, trimEndOffsetSec }: TrimOffsets): OffsetRange {
  return { startOffsetSec: trimStartOffsetSec, endOffsetSec: trimEndOffsetSec };
}

/** The analyzer's input for a stored session and its untrimmed points. */
export function buildTrack(
  session: TrimOffsets & Pick<Session, 'kind' | 'gaitSegments' | 'trimmedGaitSegments' | 'pauses'>,
  points: readonly TrackPoint[],
): Track {
  const { kind, pauses } = session;
  const gaitSegments = fillGaitGaps(session.gaitSegments, session.trimmedGaitSegments);
  return { kind, points, gaitSegments, pauses, range: getTrimRange(session) };
}
