import { analyzeTrack } from '@ride/core/analysis/analyzeTrack';
import { fillGaitGaps } from '@ride/core/analysis/gait/gaitSegments';
import { reconcileGaitSegments } from '@ride/core/analysis/gait/reconcileGaitSegments';
import type { HeartRateSample, LocationFix } from '@ride/core/analysis/samples';
import { SessionAnalyzer } from '@ride/core/analysis/SessionAnalyzer';
import { fillTrackGaps } from '@ride/core/recording/fillTrackGaps';
import { buildTrack } from '@ride/core/sessions/buildTrack';
import type { GaitSegment } from '@ride/core/sessions/gait';
import type { Session } from '@ride/core/sessions/session';
import { encodeTrack } from '@ride/core/sessions/trackChunk';
import type { ClientDatabase } from '../database/ClientDatabase';
import { findSession } from '../sessions/findSession';
import { replaceSessionAnalysis, replaceSessionTrack } from '../sessions/sessionWrites';
import { findLocalTrack } from '../sessions/trackStorage';

/** Offsets count from the session's start, and each list is in time order. */
export interface LateData {
  heartRateSamples?: HeartRateSample[];
  locationFixes?: LocationFix[];
  gaitSegments?: GaitSegment[];
}

function buildLatePoints({ kind, pauses, durationSec }: Session, lateData: LateData) {
  const emptyTrack = { offsetSec: 0, points: [], gaitSegments: [], pausedAtOffsetSec: null };
  const analyzer = new SessionAnalyzer(kind, { ...emptyTrack, pauses });
  analyzer.addBatch({
    endOffsetSec: durationSec,
    motionSamples: [],
    altitudeSamples: [],
    locationFixes: lateData.locationFixes ?? [],
    heartRateSamples: lateData.heartRateSamples ?? [],
  });
  return analyzer.points.filter((point) => point.offsetSec <= durationSec);
}

const isSameJson = (first: unknown, second: unknown) => JSON.stringify(first) === JSON.stringify(second);

/** Fills only the gaps of a saved session, so a trim or a correction stays. Does nothing for a deleted session. */
export function applyLateData(
  database: ClientDatabase,
  sessionId: string,
  lateData: LateData,
): Promise<void> {
  return database.write(async (transaction) => {
    const session = await findSession(transaction, sessionId);
    const storedPoints = session && (await findLocalTrack(transaction, session));
    if (!session || !storedPoints) return;

    const points = fillTrackGaps(storedPoints, buildLatePoints(session, lateData));
    const lateSegments = reconcileGaitSegments(lateData.gaitSegments ?? [], points);
    const track = buildTrack(session, points);
    const analysis = analyzeTrack({ ...track, gaitSegments: fillGaitGaps(track.gaitSegments, lateSegments) });
    if (!isSameJson(encodeTrack(points), encodeTrack(storedPoints)))
      await replaceSessionTrack(transaction, session, analysis, points);
    else if (!isSameJson(analysis.gaitSegments, session.gaitSegments))
      await replaceSessionAnalysis(transaction, sessionId, analysis);
  });
}
