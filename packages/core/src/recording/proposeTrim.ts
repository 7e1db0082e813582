import { findRangeAt } from '../analysis/offsetRanges';
import type { GaitSegment } from '../sessions/gait';
import type { OffsetRange } from '../sessions/offsetRange';
import type { SessionKind } from '../sessions/session';
import type { TrackPoint } from '../sessions/trackPoint';
import { SECONDS_PER_MINUTE } from '../time/durations';
import { InactivityDetector, type ActivitySample, type InactivityEpisode } from './InactivityDetector';

/** A shorter stretch before a drive is preparation, such as loading the horse, rather than the session. */
const MIN_SESSION_STRETCH_SEC = 10 * SECONDS_PER_MINUTE;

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

function listActivitySamples({ durationSec, pauses, points, gaitSegments }: RecordedSession) {
  const speedsBySecond = new Map(points.map((point) => [Math.floor(point.offsetSec), point.speedMps]));
  const samples: ActivitySample[] = [];
  for (let offsetSec = 0; offsetSec < durationSec; offsetSec++) {
    if (findRangeAt(pauses, offsetSec)) continue;
    const gait = findRangeAt(gaitSegments, offsetSec)?.gait ?? null;
    // Jitter in the fixes' timing leaves single seconds without one.
    const speedMps = speedsBySecond.get(offsetSec) ?? speedsBySecond.get(offsetSec - 1) ?? null;
    samples.push({ offsetSec, gait, speedMps });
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
