import type { GaitSegment } from '@ride/core/sessions/gait';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import type { TrackChunk } from '@ride/core/sessions/trackChunk';
import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordingSetup } from './RecordingSetup';

/** Local only: the recording that is neither saved nor discarded, as of its last checkpoint. */
export const recordings = sqliteTable('recordings', {
  id: text().primaryKey(),
  isFinished: integer({ mode: 'boolean' }).notNull(),
  offsetSec: real().notNull(),
  /** The wall-clock time at offsetSec. */
  offsetEpochMs: real().notNull(),
  pausedAtOffsetSec: real(),
  setup: text({ mode: 'json' }).$type<RecordingSetup>().notNull(),
});

/** Local only: what each checkpoint added to the one before it. */
export const recordingIncrements = sqliteTable('recording_increments', {
  sequenceNumber: integer().primaryKey(),
  points: text({ mode: 'json' }).$type<TrackChunk>().notNull(),
  /** gaitSegments replaces the segments from this index on, because the last stored one may have grown. */
  firstSegmentIndex: integer().notNull(),
  gaitSegments: text({ mode: 'json' }).$type<GaitSegment[]>().notNull(),
  pauses: text({ mode: 'json' }).$type<OffsetRange[]>().notNull(),
});

/** Local only: the late sensor data that a session still waits for. */
export const pendingData = sqliteTable(
  'pending_data',
  {
    sessionId: text().notNull(),
    source: text({ enum: ['motion', 'watch'] }).notNull(),
    expiresAtMs: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.source] })],
);
