import { writeCsvHeader, writeCsvRows, type CsvColumns } from '@ride/activity-files/writeCsv';
import { getGpxFileName, writeGpx } from '@ride/activity-files/writeGpx';
import type { GaitSegment } from '@ride/core/sessions/gait';
import { decodeTrack } from '@ride/core/sessions/trackChunk';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { horses } from '../horses/horseSchema';
import { sessions, trackChunks, type SessionRow } from '../sessions/sessionSchema';
import type { ExportEntry } from './ExportEntry';

const PAGE_SIZE = 200;
const ID_PREFIX_LENGTH = 8;

type ExportedSession = SessionRow & { horseName: string | null };

/** The id's prefix keeps apart two sessions with the same date and title. */
function getRoutePath(session: Parameters<typeof getGpxFileName>[0] & { id: string }): string {
  return `routes/${getGpxFileName(session).replace(/\.gpx$/, `-${session.id.slice(0, ID_PREFIX_LENGTH)}.gpx`)}`;
}

const roundToHundredths = (value: number | null) => value && Math.round(value * 100) / 100;

const SESSION_COLUMNS: CsvColumns<ExportedSession> = {
  id: (session) => session.id,
  date: (session) => session.localStartDate,
  started_at: (session) => session.startedAt,
  time_zone: (session) => session.timeZone,
  kind: (session) => session.kind,
  ride_type: (session) => session.rideType,
  title: (session) => session.title,
  horse: (session) => session.horseName,
  horse_id: (session) => session.horseId,
  source: (session) => session.source,
  elapsed_sec: (session) => session.elapsedSec,
  moving_sec: (session) => session.movingSec,
  distance_m: (session) => roundToHundredths(session.distanceM),
  climb_m: (session) => roundToHundredths(session.climbM),
  max_speed_mps: (session) => roundToHundredths(session.maxSpeedMps),
  weak_gps: (session) => session.hasWeakGps,
  halt_sec: (session) => session.haltSec,
  walk_sec: (session) => session.walkSec,
  trot_sec: (session) => session.trotSec,
  canter_sec: (session) => session.canterSec,
  transition_count: (session) => session.transitionCount,
  left_turn_sec: (session) => session.leftTurnSec,
  right_turn_sec: (session) => session.rightTurnSec,
  average_heart_rate_bpm: (session) => session.averageHeartRateBpm,
  max_heart_rate_bpm: (session) => session.maxHeartRateBpm,
  energy_kcal: (session) => session.energyKcal,
  private: (session) => session.isPrivate,
  plan_id: (session) => session.planId,
  notes: (session) => session.notes,
  route_file: (session) =>
    session.isTrackStored && session.routePreview.length > 0 ? getRoutePath(session) : null,
};

const GAIT_COLUMNS: CsvColumns<GaitSegment & { sessionId: string }> = {
  session_id: (segment) => segment.sessionId,
  start_offset_sec: (segment) => segment.startOffsetSec,
  end_offset_sec: (segment) => segment.endOffsetSec,
  gait: (segment) => segment.gait,
};

async function* writeSessionTable<Row>(
  database: Database,
  sessionIds: readonly string[],
  columns: CsvColumns<Row>,
  listRows: (session: ExportedSession) => Row[],
): AsyncIterable<string> {
  yield writeCsvHeader(columns);
  for (let startIndex = 0; startIndex < sessionIds.length; startIndex += PAGE_SIZE) {
    const page = await database
      .select({ session: sessions, horseName: horses.name })
      .from(sessions)
      .leftJoin(horses, sql`${horses.id} = ${sessions.horseId} and ${sessions.isInHorseHistory}`)
      .where(inArray(sessions.id, sessionIds.slice(startIndex, startIndex + PAGE_SIZE)))
      .orderBy(sessions.startedAt, sessions.id);
    yield writeCsvRows(
      page.flatMap(({ session, horseName }) => listRows({ ...session, horseName })),
      columns,
    );
  }
}

async function* writeRoute(database: Database, sessionId: string): AsyncIterable<string> {
  const [session] = await database.select().from(sessions).where(eq(sessions.id, sessionId));
  const rows = await database
    .select({ chunk: trackChunks.chunk })
    .from(trackChunks)
    .where(eq(trackChunks.sessionId, sessionId))
    .orderBy(trackChunks.chunkIndex);
  const gpx = session && writeGpx(session, decodeTrack(rows.map((row) => row.chunk)));
  if (gpx) yield gpx;
}

/** The user's own sessions and their gaits as tables, and a GPX file for each route. */
export async function listSessionEntries(database: Database, userId: string): Promise<ExportEntry[]> {
  const { id, kind, title, rideType, startedAt, timeZone, localStartDate } = sessions;
  const hasRoute = sql<boolean>`${sessions.isTrackStored} and json_array_length(${sessions.routePreview}) > 0`;
  const summaries = await database
    .select({ id, kind, title, rideType, startedAt, timeZone, localStartDate, hasRoute })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(startedAt, id);
  const ids = summaries.map((summary) => summary.id);
  return [
    {
      path: 'sessions.csv',
      readContent: () => writeSessionTable(database, ids, SESSION_COLUMNS, (session) => [session]),
    },
    {
      path: 'gaits.csv',
      readContent: () =>
        writeSessionTable(database, ids, GAIT_COLUMNS, (session) =>
          session.gaitSegments.map((segment) => ({ ...segment, sessionId: session.id })),
        ),
    },
    ...summaries
      .filter((summary) => summary.hasRoute)
      .map((summary) => ({
        path: getRoutePath(summary),
        readContent: () => writeRoute(database, summary.id),
      })),
  ];
}
