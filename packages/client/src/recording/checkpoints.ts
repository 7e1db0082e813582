import type { AnalyzerCheckpoint } from '@ride/core/analysis/SessionAnalyzer';
import type { GaitSegment } from '@ride/core/sessions/gait';
import { decodeTrack, encodeTrackChunk } from '@ride/core/sessions/trackChunk';
import type { ClientDatabase } from '../database/ClientDatabase';
import { recordingIncrements, recordings } from './recordingSchema';
import type { RecordingSetup } from './RecordingSetup';

export interface Checkpoint {
  setup: RecordingSetup;
  isFinished: boolean;
  /** The wall-clock time at `analyzer.offsetSec`. */
  offsetEpochMs: number;
  analyzer: AnalyzerCheckpoint;
}

/** How much of a recording the database holds. */
export interface StoredCounts {
  pointCount: number;
  /** Excludes the last segment, which may still grow. */
  finalSegmentCount: number;
  pauseCount: number;
}

export function countStoredItems({ points, gaitSegments, pauses }: AnalyzerCheckpoint): StoredCounts {
  return {
    pointCount: points.length,
    finalSegmentCount: Math.max(0, gaitSegments.length - 1),
    pauseCount: pauses.length,
  };
}

/** Writes only what follows `storedCounts`, so its cost does not grow with the recording. Returns the new counts. */
export async function writeCheckpoint(
  database: ClientDatabase,
  { analyzer, ...header }: Checkpoint,
  storedCounts: StoredCounts,
): Promise<StoredCounts> {
  // Everything is read before the first await, because batches keep arriving during the write.
  const counts = countStoredItems(analyzer);
  const row = { ...header, offsetSec: analyzer.offsetSec, pausedAtOffsetSec: analyzer.pausedAtOffsetSec };
  const increment = {
    points: encodeTrackChunk(analyzer.points.slice(storedCounts.pointCount)),
    firstSegmentIndex: storedCounts.finalSegmentCount,
    gaitSegments: analyzer.gaitSegments.slice(storedCounts.finalSegmentCount),
    pauses: analyzer.pauses.slice(storedCounts.pauseCount),
  };
  await database.writeSilently(async ({ orm }) => {
    await orm
      .insert(recordings)
      .values({ id: header.setup.id, ...row })
      .onConflictDoUpdate({ target: recordings.id, set: row });
    await orm.insert(recordingIncrements).values(increment);
  });
  return counts;
}

export async function findCheckpoint({ orm }: ClientDatabase): Promise<Checkpoint | null> {
  const [row] = await orm.select().from(recordings);
  if (!row) return null;
  const increments = await orm.select().from(recordingIncrements).orderBy(recordingIncrements.sequenceNumber);
  const gaitSegments: GaitSegment[] = [];
  for (const increment of increments)
    gaitSegments.splice(increment.firstSegmentIndex, Infinity, ...increment.gaitSegments);
  const { setup, isFinished, offsetEpochMs, offsetSec, pausedAtOffsetSec } = row;
  const points = decodeTrack(increments.map((increment) => increment.points));
  const pauses = increments.flatMap((increment) => increment.pauses);
  return {
    setup,
    isFinished,
    offsetEpochMs,
    analyzer: { offsetSec, pausedAtOffsetSec, points, gaitSegments, pauses },
  };
}

export async function deleteCheckpoint(transaction: ClientDatabase): Promise<void> {
  await transaction.orm.delete(recordings);
  await transaction.orm.delete(recordingIncrements);
}
