import type { FeedRide } from '@ride/core/feed/feedItem';
import { createPrivacyOffset, hideRouteEnds, type PrivacyOffset } from '@ride/core/feed/hideRouteEnds';
import type { GaitSegment } from '@ride/core/sessions/gait';
import { layOutGaitBar } from '@ride/core/sessions/layOutGaitBar';
import { decodeTrack } from '@ride/core/sessions/trackChunk';
import { and, eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Database } from '../../database/Database';
import { sessions, trackChunks, type SessionRow } from '../sessions/sessionSchema';
import { privacyOffsets, sharedRoutes } from './feedSchema';

const MAX_GAIT_SEGMENT_COUNT = 240;
const RANDOM_RESOLUTION = 2 ** 32;

export const FEED_RIDE_COLUMNS = {
  id: sessions.id,
  version: sessions.version,
  userId: sessions.userId,
  isRouteShared: sessions.isRouteShared,
  isTrackStored: sessions.isTrackStored,
  distanceM: sessions.distanceM,
  movingSec: sessions.movingSec,
  climbM: sessions.climbM,
  transitionCount: sessions.transitionCount,
  hasWeakGps: sessions.hasWeakGps,
  trimStartOffsetSec: sessions.trimStartOffsetSec,
  trimEndOffsetSec: sessions.trimEndOffsetSec,
  gaitSegments: sessions.gaitSegments,
};
type RideRow = Pick<SessionRow, keyof typeof FEED_RIDE_COLUMNS>;

/** Bounds the response: a feed card cannot show more segments than this. */
function limitGaitSegments({ gaitSegments, trimStartOffsetSec, trimEndOffsetSec }: RideRow): GaitSegment[] {
  if (gaitSegments.length <= MAX_GAIT_SEGMENT_COUNT) return gaitSegments;
  const range = { startOffsetSec: trimStartOffsetSec, endOffsetSec: trimEndOffsetSec };
  const toOffsetSec = (fraction: number) =>
    Math.round(trimStartOffsetSec + fraction * Math.max(0, trimEndOffsetSec - trimStartOffsetSec));
  return layOutGaitBar(gaitSegments, range, MAX_GAIT_SEGMENT_COUNT).flatMap(
    ({ gait, startFraction, widthFraction }) =>
      gait
        ? [
            {
              gait,
              startOffsetSec: toOffsetSec(startFraction),
              endOffsetSec: toOffsetSec(startFraction + widthFraction),
            },
          ]
        : [],
  );
}

async function getOrCreatePrivacyOffset(database: Database, userId: string): Promise<PrivacyOffset> {
  const [offset] = await database
    .insert(privacyOffsets)
    .values({ userId, ...createPrivacyOffset(() => randomInt(RANDOM_RESOLUTION) / RANDOM_RESOLUTION) })
    .onConflictDoUpdate({ target: privacyOffsets.userId, set: { userId } })
    .returning();
  if (!offset) throw new Error(`upsert of the privacy offset of user ${userId} returned no row`);
  return offset;
}

function computeSharedRoute(database: Database, session: RideRow): Promise<FeedRide['routeLines']> {
  return database.transaction(async (transaction) => {
    // The lock keeps the chunks in step with the trim, and the session in existence for the cache row.
    const [unchangedSession] = await transaction
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(eq(sessions.id, session.id), eq(sessions.version, session.version)))
      .for('share');
    if (!unchangedSession) return [];
    const rows = await transaction
      .select({ chunk: trackChunks.chunk })
      .from(trackChunks)
      .where(eq(trackChunks.sessionId, session.id))
      .orderBy(trackChunks.chunkIndex);
    const offset = await getOrCreatePrivacyOffset(transaction, session.userId);
    const routeLines = hideRouteEnds(decodeTrack(rows.map(({ chunk }) => chunk)), session, offset);
    const sharedRoute = { sessionVersion: session.version, routeLines };
    await transaction
      .insert(sharedRoutes)
      .values({ sessionId: session.id, ...sharedRoute })
      .onConflictDoUpdate({ target: sharedRoutes.sessionId, set: sharedRoute });
    return routeLines;
  });
}

export async function buildFeedRide(
  database: Database,
  session: RideRow,
  cachedRouteLines: FeedRide['routeLines'] | null,
): Promise<FeedRide> {
  const { id, version, userId, isRouteShared, isTrackStored, ...summary } = session;
  const hasRoute = isRouteShared && isTrackStored;
  return {
    ...summary,
    gaitSegments: limitGaitSegments(session),
    routeLines: hasRoute ? (cachedRouteLines ?? (await computeSharedRoute(database, session))) : [],
  };
}
