import { analyzeTrack } from '@ride/core/analysis/analyzeTrack';
import { fillGaitGaps } from '@ride/core/analysis/gait/gaitSegments';
import type { Track } from '@ride/core/analysis/Track';
import { buildTrack } from '@ride/core/sessions/buildTrack';
import type { GaitSegment } from '@ride/core/sessions/gait';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import type { ClientDatabase } from '../database/ClientDatabase';
import { findSession } from './findSession';
import { replaceSessionAnalysis } from './sessionWrites';
import { findLocalTrack } from './trackStorage';

/** Reads the session inside the transaction, so that data that arrived since the screen opened is kept. */
function correctSession(database: ClientDatabase, sessionId: string, correctTrack: (track: Track) => Track) {
  return database.write(async (transaction) => {
    const session = await findSession(transaction, sessionId);
    const points = session && (await findLocalTrack(transaction, session));
    if (!session || !points) throw new Error(`session ${sessionId} has no local track; call loadTrack first`);
    await replaceSessionAnalysis(
      transaction,
      sessionId,
      analyzeTrack(correctTrack(buildTrack(session, points))),
    );
  });
}

/** Keeps `range` and recomputes the totals. Points and gait segments outside it stay stored. */
export function trimSession(database: ClientDatabase, sessionId: string, range: OffsetRange): Promise<void> {
  return correctSession(database, sessionId, (track) => ({ ...track, range }));
}

/** Gives `segment`'s range its gait, and recomputes the totals. */
export function replaceGait(
  database: ClientDatabase,
  sessionId: string,
  segment: GaitSegment,
): Promise<void> {
  return correctSession(database, sessionId, (track) => ({
    ...track,
    gaitSegments: fillGaitGaps([segment], track.gaitSegments),
  }));
}
