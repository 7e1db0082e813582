import type { GaitSegment } from '@ride/core/sessions/gait';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import {
  RIDE_TYPES,
  SESSION_KINDS,
  SESSION_PROJECTIONS,
  SESSION_SOURCES,
  sessionSchema,
  type PlanStepRange,
} from '@ride/core/sessions/session';
import type { TrackChunk } from '@ride/core/sessions/trackChunk';
import type { RoutePoint } from '@ride/core/sessions/trackPoint';
import { BEST_METRICS } from '@ride/core/training/personalBests';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineSyncedTable } from '../sync/SyncedTable';

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    userId: text().notNull(),
    projection: text({ enum: SESSION_PROJECTIONS }).notNull(),
    kind: text({ enum: SESSION_KINDS }).notNull(),
    source: text({ enum: SESSION_SOURCES }).notNull(),
    horseId: text(),
    isInHorseHistory: integer({ mode: 'boolean' }).notNull(),
    planId: text(),
    startedAt: text().notNull(),
    timeZone: text().notNull(),
    localStartDate: text().notNull(),
    durationSec: real().notNull(),
    title: text(),
    rideType: text({ enum: RIDE_TYPES }),
    isPrivate: integer({ mode: 'boolean' }).notNull(),
    isRouteShared: integer({ mode: 'boolean' }).notNull(),
    energyKcal: integer(),
    elapsedSec: integer().notNull(),
    movingSec: integer().notNull(),
    distanceM: real().notNull(),
    climbM: real().notNull(),
    maxSpeedMps: real(),
    hasWeakGps: integer({ mode: 'boolean' }).notNull(),
    leftTurnSec: integer().notNull(),
    rightTurnSec: integer().notNull(),
    haltSec: integer().notNull(),
    walkSec: integer().notNull(),
    trotSec: integer().notNull(),
    canterSec: integer().notNull(),
    longestCanterSec: integer().notNull(),
    transitionCount: integer().notNull(),
    averageHeartRateBpm: integer(),
    maxHeartRateBpm: integer(),
    trimStartOffsetSec: real().notNull(),
    trimEndOffsetSec: real().notNull(),
    trackRevision: integer().notNull(),
    trackChunkCount: integer().notNull(),
    isTrackStored: integer({ mode: 'boolean' }).notNull(),
    // Large columns come last, so that SQLite reads the totals without their overflow pages.
    notes: text().notNull(),
    pauses: text({ mode: 'json' }).$type<OffsetRange[]>().notNull(),
    planStepRanges: text({ mode: 'json' }).$type<PlanStepRange[]>().notNull(),
    gaitSegments: text({ mode: 'json' }).$type<GaitSegment[]>().notNull(),
    trimmedGaitSegments: text({ mode: 'json' }).$type<GaitSegment[]>().notNull(),
    routePreview: text({ mode: 'json' }).$type<RoutePoint[]>().notNull(),
  },
  (table) => [
    index('sessions_by_user').on(table.userId, table.localStartDate, table.startedAt, table.id),
    index('sessions_by_horse').on(
      table.horseId,
      table.isInHorseHistory,
      table.localStartDate,
      table.startedAt,
      table.id,
    ),
    index('sessions_by_plan').on(table.planId),
    // A personal best is the last entry of its index. The movingSec index also covers a horse's level.
    ...BEST_METRICS.flatMap((metric) => [
      index(`sessions_by_user_${metric}`).on(table.userId, table.kind, table[metric]),
      index(`sessions_by_horse_${metric}`).on(table.horseId, table.isInHorseHistory, table[metric]),
    ]),
  ],
);

export const sessionSyncedTable = defineSyncedTable('session', sessions, sessionSchema);

/** Local only: the tracks that this phone recorded or has downloaded. */
export const trackChunks = sqliteTable(
  'track_chunks',
  {
    sessionId: text().notNull(),
    chunkIndex: integer().notNull(),
    trackRevision: integer().notNull(),
    chunk: text({ mode: 'json' }).$type<TrackChunk>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.chunkIndex] })],
);

/** Local only: one row for each session that is not yet completely on the server. */
export const sessionUploads = sqliteTable('session_uploads', {
  sessionId: text().primaryKey(),
  syncState: text({ enum: ['local', 'uploading', 'failed', 'rejected'] }).notNull(),
  /** True once the server has stored the session's row. Until then a pull does not replace it. */
  isAccepted: integer({ mode: 'boolean' }).notNull(),
  nextChunkIndex: integer().notNull(),
});
