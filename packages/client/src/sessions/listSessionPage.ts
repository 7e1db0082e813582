import { and, desc, eq, gte, inArray, lt, or, sql } from 'drizzle-orm';
import { riders } from '../access/accessSchema';
import type { ClientDatabase } from '../database/ClientDatabase';
import { listRideableHorses } from '../horses/horseQueries';
import { horses } from '../horses/horseSchema';
import type { SyncState } from '../sync/syncQueries';
import { sessions, sessionUploads } from './sessionSchema';
import { buildScopeCondition, type SessionScope } from './sessionScope';

const PAGE_SIZE = 20;

const LIST_COLUMNS = {
  id: sessions.id,
  userId: sessions.userId,
  projection: sessions.projection,
  kind: sessions.kind,
  source: sessions.source,
  horseId: sessions.horseId,
  startedAt: sessions.startedAt,
  timeZone: sessions.timeZone,
  localStartDate: sessions.localStartDate,
  title: sessions.title,
  rideType: sessions.rideType,
  movingSec: sessions.movingSec,
  distanceM: sessions.distanceM,
  climbM: sessions.climbM,
  hasWeakGps: sessions.hasWeakGps,
  transitionCount: sessions.transitionCount,
  averageHeartRateBpm: sessions.averageHeartRateBpm,
  trimStartOffsetSec: sessions.trimStartOffsetSec,
  trimEndOffsetSec: sessions.trimEndOffsetSec,
  pauses: sessions.pauses,
  gaitSegments: sessions.gaitSegments,
  routePreview: sessions.routePreview,
};

/** Who and which horse. `horse` is null for a deleted horse too, where `horseId` is still set. */
const RELATED_COLUMNS = {
  horse: { id: horses.id, name: horses.name, photoId: horses.photoId },
  riderName: riders.displayName,
  syncState: sql<SyncState>`coalesce(${sessionUploads.syncState}, 'synced')`,
};

/** The sort key of the previous page's last session. */
export type SessionCursor = Pick<typeof sessions.$inferSelect, 'localStartDate' | 'startedAt' | 'id'>;

export interface SessionPageRequest {
  scope: SessionScope;
  /** The first local date to list, or null for the whole history. */
  startDate: string | null;
  cursor: SessionCursor | null;
}

/** Newest first. The order is that of the scope's index, so a page costs the same at any depth. */
export async function listSessionPage(
  { orm, accountId }: ClientDatabase,
  { scope, startDate, cursor }: SessionPageRequest,
) {
  const sortKey = sql`(${sessions.localStartDate}, ${sessions.startedAt}, ${sessions.id})`;
  const rows = await orm
    .select({ ...LIST_COLUMNS, ...RELATED_COLUMNS })
    .from(sessions)
    .leftJoin(horses, eq(horses.id, sessions.horseId))
    .leftJoin(riders, eq(riders.id, sessions.userId))
    .leftJoin(sessionUploads, eq(sessionUploads.sessionId, sessions.id))
    .where(
      and(
        buildScopeCondition(scope, accountId),
        startDate === null ? undefined : gte(sessions.localStartDate, startDate),
        cursor ? sql`${sortKey} < (${cursor.localStartDate}, ${cursor.startedAt}, ${cursor.id})` : undefined,
      ),
    )
    .orderBy(desc(sessions.localStartDate), desc(sessions.startedAt), desc(sessions.id))
    .limit(PAGE_SIZE);
  const lastRow = rows[PAGE_SIZE - 1];
  const nextCursor: SessionCursor | null = lastRow
    ? { localStartDate: lastRow.localStartDate, startedAt: lastRow.startedAt, id: lastRow.id }
    : null;
  return { sessions: rows, nextCursor };
}

export type ListedSession = Awaited<ReturnType<typeof listSessionPage>>['sessions'][number];

/** The number of sessions that a list from `startDate` leaves out. */
export async function countSessionsBefore(
  { orm, accountId }: ClientDatabase,
  scope: SessionScope,
  startDate: string,
): Promise<number> {
  return orm.$count(
    sessions,
    and(buildScopeCondition(scope, accountId), lt(sessions.localStartDate, startDate)),
  );
}

/** True when any filter chip has a session to list. Horses that the rider only trains have no chip. */
export async function hasAnySession(database: ClientDatabase): Promise<boolean> {
  const horseIds = (await listRideableHorses(database)).map(({ id }) => id);
  const isInChipHistory = and(inArray(sessions.horseId, horseIds), eq(sessions.isInHorseHistory, true));
  const rows = await database.orm
    .select({ id: sessions.id })
    .from(sessions)
    .where(or(eq(sessions.userId, database.accountId), isInChipHistory))
    .limit(1);
  return rows.length > 0;
}

/** A whole session with the related values of a listed one. */
export async function findSessionWithRelations({ orm }: ClientDatabase, sessionId: string) {
  const [row] = await orm
    .select({ session: sessions, ...RELATED_COLUMNS })
    .from(sessions)
    .leftJoin(horses, eq(horses.id, sessions.horseId))
    .leftJoin(riders, eq(riders.id, sessions.userId))
    .leftJoin(sessionUploads, eq(sessionUploads.sessionId, sessions.id))
    .where(eq(sessions.id, sessionId));
  if (!row) return null;
  const { session, ...relations } = row;
  return { ...session, ...relations };
}

export type SessionWithRelations = NonNullable<Awaited<ReturnType<typeof findSessionWithRelations>>>;
