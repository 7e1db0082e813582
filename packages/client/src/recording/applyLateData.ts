import { analyzeTrack } from '@ride/core/analysis/analyzeTrack';
import { fillGaitGaps } from '@ride/core/analysis/gait/gaitSegments';
import { reconcileGaitSegments } from '@ride/core/analysis/gait/reconcileGaitSegments';
import { fillTrackGaps } from '@ride/core/recording/fillTrackGaps';
import { buildTrack } from '@ride/core/sessions/buildTrack';
import type { GaitSegment } from '@ride/core/sessions/gait';
import { encodeTrack } from '@ride/core/sessions/trackChunk';
import { analyzeWatchSamples, type WatchSamples } from '@ride/core/watch/analyzeWatchSamples';
import type { ClientDatabase } from '../database/ClientDatabase';
import { findSession } from '../sessions/findSession';
import { replaceSessionAnalysis, replaceSessionTrack } from '../sessions/sessionWrites';
import { findLocalTrack } from '../sessions/trackStorage';

/** Offsets count from the session's start, and each list is in time order. */
interface LateData extends Partial<WatchSamples> {
  gaitSegments?: GaitSegment[];
}

const isSameJson = (first: unknown, second: unknown) => JSON.stringify(first) === JSON.stringify(second);

/** Fills only the gaps of a saved session, so a trim or a correction stays. Does nothing for a deleted session. */
export function applyLateData(
  database: ClientDatabase,
  sessionId: string,
  { heartRateSamples = [], locationFixes = [], gaitSegments = [] }: LateData,
): Promise<void> {
  return database.write(async (transaction) => {
    const session = await findSession(transaction, sessionId);
    const storedPoints = session && (await findLocalTrack(transaction, session));
    if (!session || !storedPoints) return;

    const latePoints = analyzeWatchSamples(session, { heartRateSamples, locationFixes }).points;
    const points = fillTrackGaps(storedPoints, latePoints);
    const lateSegments = reconcileGaitSegments(gaitSegments, points);
    const track = buildTrack(session, points);
    const analysis = analyzeTrack({ ...track, gaitSegments: fillGaitGaps(track.gaitSegments, lateSegments) });
    if (!isSameJson(encodeTrack(points), encodeTrack(storedPoints)))
      await replaceSessionTrack(transaction, session, analysis, points);
    else if (!isSameJson(analysis.gaitSegments, session.gaitSegments))
      await replaceSessionAnalysis(transaction, sessionId, analysis);
  });
}
