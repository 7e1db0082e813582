import type { GaitSegment } from '@ride/core/sessions/gait';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import { RIDE_TYPES, SESSION_KINDS, SESSION_SOURCES, type PlanStepRange } from '@ride/core/sessions/session';
import type { TrackChunk } from '@ride/core/sessions/trackChunk';
import type { RoutePoint } from '@ride/core/sessions/trackPoint';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createVersionColumn, instant } from '../../database/columns';
import { users } from '../accounts/accountSchema';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    version: createVersionColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: SESSION_KINDS }).notNull(),
    source: text({ enum: SESSION_SOURCES }).notNull(),
    // horseId and planId are not foreign keys: a session outlives both, and is never rejected for them.
    horseId: uuid(),
    isInHorseHistory: boolean().notNull(),
    planId: uuid(),
    startedAt: instant().notNull(),
    timeZone: text().notNull(),
    localStartDate: date().notNull(),
    durationSec: doublePrecision().notNull(),
    title: text(),
    rideType: text({ enum: RIDE_TYPES }),
    isPrivate: boolean().notNull(),
    isRouteShared: boolean().notNull(),
    energyKcal: integer(),
    elapsedSec: integer().notNull(),
    movingSec: integer().notNull(),
    distanceM: doublePrecision().notNull(),
    climbM: doublePrecision().notNull(),
    maxSpeedMps: doublePrecision(),
    hasWeakGps: boolean().notNull(),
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
    trimStartOffsetSec: doublePrecision().notNull(),
    trimEndOffsetSec: doublePrecision().notNull(),
    trackRevision: integer().notNull(),
    trackChunkCount: integer().notNull(),
    isTrackStored: boolean().notNull(),
    notes: text().notNull(),
    pauses: json().$type<OffsetRange[]>().notNull(),
    planStepRanges: json().$type<PlanStepRange[]>().notNull(),
    gaitSegments: json().$type<GaitSegment[]>().notNull(),
    trimmedGaitSegments: json().$type<GaitSegment[]>().notNull(),
    routePreview: json().$type<RoutePoint[]>().notNull(),
  },
  (table) => [
    index().on(table.userId, table.startedAt),
    // A pull reads the user's own rows from this index alone.
    index().on(table.userId, table.id, table.version),
    index().on(table.horseId, table.userId),
    index().on(table.planId),
  ],
);
export type SessionRow = typeof sessions.$inferSelect;

/** Holds only chunks of the session's current trackRevision. */
export const trackChunks = pgTable(
  'track_chunks',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    chunkIndex: integer().notNull(),
    chunk: json().$type<TrackChunk>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.chunkIndex] })],
);
