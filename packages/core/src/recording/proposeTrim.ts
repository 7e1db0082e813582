import type { GaitSegment } from '../sessions/gait';
import type { OffsetRange } from '../sessions/offsetRange';
import type { SessionKind } from '../sessions/session';
import type { TrackPoint } from '../sessions/trackPoint';
import { SECONDS_PER_MINUTE } from '../time/durations';
import { InactivityDetector, type ActivitySample, type InactivityEpisode } from './InactivityDetector';

/** A shorter stretch before a drive is preparation, such as loading the horse, rather than the session. */
const MIN_SESSION_STRETCH_SEC = 10 * SECONDS_PER_MINUTE;
const MAX_SPEED_AGE_SEC = 5;

interface RecordedSession {
  kind: SessionKind;
  durationSec: number;
  pauses: readonly OffsetRange[];
  points: readonly TrackPoint[];
  gaitSegments: readonly GaitSegment[];
}

/** The range to keep. */
export interface TrimProposal extends OffsetRange {
  cause: InactivityEpisode['cause'];
}

/** Returns a function that finds the range at an offset. The offsets passed to it must not decrease. */
function createRangeCursor<Range extends OffsetRange>(ranges: readonly Range[]) {
  let index = 0;
  return (offsetSec: number) => {
    while ((ranges[index]?.endOffsetSec ?? Infinity) <= offsetSec) index++;
    const range = ranges[index];
    return range && range.startOffsetSec <= offsetSec ? range : undefined;
  };
}

function listActivitySamples({ durationSec, pauses, points, gaitSegments }: RecordedSession) {
  const findPause = createRangeCursor(pauses);
  const findSegment = createRangeCursor(gaitSegments);
  const findSpeed = createRangeCursor(
    points.flatMap(({ offsetSec, speedMps }) =>
      speedMps === null || speedMps < 0
        ? []
        : [
            {
              startOffsetSec: offsetSec - MAX_SPEED_AGE_SEC,
              endOffsetSec: Math.floor(offsetSec) + 1,
              speedMps,
            },
          ],
    ),
  );
  const samples: ActivitySample[] = [];
  for (let offsetSec = 0; offsetSec < durationSec; offsetSec++) {
    if (findPause(offsetSec)) continue;
    const gait = findSegment(offsetSec)?.gait ?? null;
    samples.push({ offsetSec, gait, speedMps: findSpeed(offsetSec)?.speedMps ?? null });
  }
  return samples;
}

function detectInactivity(kind: SessionKind, samples: ActivitySample[], range: OffsetRange) {
  const detector = new InactivityDetector(kind);
  for (const sample of samples) {
    if (sample.offsetSec >= range.startOffsetSec && sample.offsetSec < range.endOffsetSec)
      detector.addSample(sample);
  }
  return detector;
}

function selectStretchBetweenDrives(drives: InactivityEpisode[], durationSec: number): OffsetRange {
  const stretches = [0, ...drives.map((drive) => drive.endOffsetSec)].map((startOffsetSec, index) => ({
    startOffsetSec,
    endOffsetSec: drives[index]?.startOffsetSec ?? durationSec,
  }));
  const getScoreSec = (stretch: OffsetRange) =>
    Math.min(stretch.endOffsetSec - stretch.startOffsetSec, MIN_SESSION_STRETCH_SEC);
  return stretches.reduce((best, stretch) => (getScoreSec(stretch) > getScoreSec(best) ? stretch : best));
}

/** Leaves out every drive, and a long halt at the end. Null when there is neither, or nothing else. */
export function proposeTrim(session: RecordedSession): TrimProposal | null {
  const { kind, durationSec } = session;
  const samples = listActivitySamples(session);
  const { drives } = detectInactivity(kind, samples, { startOffsetSec: 0, endOffsetSec: durationSec });
  const stretch = selectStretchBetweenDrives(drives, durationSec);
  const finalHalt = detectInactivity(kind, samples, stretch).longHalt;
  const hasActivityBeforeHalt = finalHalt !== null && finalHalt.startOffsetSec > stretch.startOffsetSec;
  const range = hasActivityBeforeHalt ? { ...stretch, endOffsetSec: finalHalt.startOffsetSec } : stretch;
  const keptSec = range.endOffsetSec - range.startOffsetSec;
  if (keptSec <= 0 || keptSec >= durationSec) return null;
  return { ...range, cause: drives.length > 0 ? 'vehicle' : 'halt' };
}
