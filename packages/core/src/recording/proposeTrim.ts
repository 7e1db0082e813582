import { findRangeAt } from '../analysis/offsetRanges';
import { MIN_MOVING_SPEED_MPS } from '../analysis/Track';
import type { GaitSegment } from '../sessions/gait';
import type { OffsetRange } from '../sessions/offsetRange';
import type { SessionKind } from '../sessions/session';
import type { TrackPoint } from '../sessions/trackPoint';
import { InactivityDetector, type ActivitySample, type InactivityEpisode } from './InactivityDetector';

/** Loading a horse or walking about at home can outlast the ride, but has no trot or canter. */
const FAST_GAIT_SCORE = 10;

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

function getActivityScore({ gait, speedMps }: ActivitySample): number {
  if (gait === 'trot' || gait === 'canter') return FAST_GAIT_SCORE;
  return gait === 'walk' || (speedMps ?? 0) >= MIN_MOVING_SPEED_MPS ? 1 : 0;
}

/** The stretch with the most activity, among those that the drives separate. */
function selectSessionStretch(
  samples: ActivitySample[],
  drives: InactivityEpisode[],
  durationSec: number,
): OffsetRange {
  const stretches = [0, ...drives.map((drive) => drive.endOffsetSec)].map((startOffsetSec, index) => ({
    startOffsetSec,
    endOffsetSec: drives[index]?.startOffsetSec ?? durationSec,
    score: 0,
  }));
  for (const sample of samples) {
    const stretch = findRangeAt(stretches, sample.offsetSec);
    if (stretch) stretch.score += getActivityScore(sample);
  }
  const { startOffsetSec, endOffsetSec } = stretches.reduce((best, stretch) =>
    stretch.score > best.score ? stretch : best,
  );
  return { startOffsetSec, endOffsetSec };
}

/** Leaves out every drive, and a long halt at the end. Null when there is neither, or nothing else. */
export function proposeTrim(session: RecordedSession): TrimProposal | null {
  const { kind, durationSec } = session;
  const samples = listActivitySamples(session);
  const { drives } = detectInactivity(kind, samples, { startOffsetSec: 0, endOffsetSec: durationSec });
  const stretch = selectSessionStretch(samples, drives, durationSec);
  const finalHalt = detectInactivity(kind, samples, stretch).longHalt;
  const hasActivityBeforeHalt = finalHalt !== null && finalHalt.startOffsetSec > stretch.startOffsetSec;
  const range = hasActivityBeforeHalt ? { ...stretch, endOffsetSec: finalHalt.startOffsetSec } : stretch;
  const keptSec = range.endOffsetSec - range.startOffsetSec;
  if (keptSec <= 0 || keptSec >= durationSec) return null;
  return { ...range, cause: drives.length > 0 ? 'vehicle' : 'halt' };
}
