import type { SensorBatch } from '../analysis/samples';
import { SessionAnalyzer, type FinishedSession } from '../analysis/SessionAnalyzer';
import type { OffsetRange } from '../sessions/offsetRange';
import type { SessionKind } from '../sessions/session';

export type WatchSamples = Pick<SensorBatch, 'heartRateSamples' | 'locationFixes'>;

/** Analyzes what the watch measured during a whole session, as if it had been recorded live. */
export function analyzeWatchSamples(
  { kind, durationSec, pauses }: { kind: SessionKind; durationSec: number; pauses: OffsetRange[] },
  { heartRateSamples, locationFixes }: WatchSamples,
): FinishedSession {
  const emptyTrack = { offsetSec: 0, points: [], gaitSegments: [], pausedAtOffsetSec: null };
  const analyzer = new SessionAnalyzer(kind, { ...emptyTrack, pauses });
  analyzer.addBatch({
    endOffsetSec: durationSec,
    motionSamples: [],
    altitudeSamples: [],
    heartRateSamples,
    locationFixes,
  });
  return analyzer.finish(durationSec);
}
