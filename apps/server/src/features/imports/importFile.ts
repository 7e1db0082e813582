import { randomUUID } from 'node:crypto';
import { ActivityFileError, parseSport, type Activity } from '@ride/activity-files/Activity';
import { analyzeActivityTrack } from '@ride/activity-files/analyzeActivityTrack';
import { convertActivity } from '@ride/activity-files/convertActivity';
import { readActivity, readFileBytes } from '@ride/activity-files/readActivityFile';
import type { ImportOptions } from '@ride/core/imports/importRoutes';
import { sessionDetailsSchema, sessionFieldsSchema } from '@ride/core/sessions/session';
import { encodeTrack } from '@ride/core/sessions/trackChunk';
import { toLocalDate } from '@ride/core/time/localDates';
import { acquireTransactionLock } from '../../database/acquireTransactionLock';
import type { Database } from '../../database/Database';
import { enqueueAchievementRefresh } from '../feed/enqueueAchievementRefresh';
import { insertSession } from '../sessions/insertSession';
import { findDuplicateSessionId } from './findDuplicateSessionId';
import { importResults, type ImportRow } from './importSchema';
import { isSystemError, type UploadedFile } from './UploadedFile';

/** Exporters name a track after its date when the rider gave it no name. */
const GENERATED_NAME_PATTERN = /\d{4}[-/.]?\d\d[-/.]?\d\d|\d\d?[/.]\d\d?[/.]\d\d|\d\d?-[a-z]{3}-\d{4}/i;
/** Stands for the letters of a file that is not UTF-8. */
const REPLACEMENT_CHARACTER = '\ufffd';

/** A name or an energy that a session cannot hold is left out, and the activity is still imported. */
function getDetails({ name, energyKcal }: Activity) {
  const { title: titleSchema, energyKcal: energySchema } = sessionDetailsSchema.shape;
  const isTitle =
    name !== null && !GENERATED_NAME_PATTERN.test(name) && !name.includes(REPLACEMENT_CHARACTER);
  return {
    title: isTitle ? titleSchema.catch(null).parse(name) : null,
    energyKcal: energyKcal ? energySchema.catch(null).parse(Math.round(energyKcal)) : null,
  };
}

async function readSession(file: UploadedFile, { horseId, kindRule, visibility, timeZone }: ImportOptions) {
  const activity = await readActivity(await readFileBytes(await file.openStream()));
  const track = convertActivity(activity);
  const statedKind = activity.kind ?? parseSport(file.sport ?? '');
  const kind = kindRule === 'always_ride' ? 'ride' : (statedKind ?? 'ride');
  if (kind === 'other_sport') throw new ActivityFileError('other_sport', 'The sport is not a session kind');
  const chunks = encodeTrack(track.points);
  const fields = sessionFieldsSchema.parse({
    ...analyzeActivityTrack(track, kind),
    ...getDetails(activity),
    kind,
    source: 'import',
    horseId: kind === 'ride' ? (horseId ?? null) : null,
    planId: null,
    planStepRanges: [],
    startedAt: new Date(track.startTimeMs).toISOString(),
    timeZone,
    localStartDate: toLocalDate(track.startTimeMs, timeZone),
    durationSec: track.durationSec,
    pauses: track.pauses,
    rideType: null,
    notes: '',
    isPrivate: visibility === 'private',
    isRouteShared: false,
    trackRevision: 0,
    trackChunkCount: chunks.length,
  });
  return { fields, chunks };
}

/** The ZIP and zlib libraries report a damaged entry as a plain Error. */
function getSkipReason(error: unknown) {
  if (error instanceof ActivityFileError) return error.reason;
  return isSystemError(error) ? 'server_error' : 'damaged';
}

/** Stores the file's session, if it has a new one, and its result. Idempotent. Only a database failure throws. */
export async function importFile(
  database: Database,
  { id: importId, userId, options }: ImportRow,
  file: UploadedFile,
  fileIndex: number,
): Promise<void> {
  const result = { importId, fileIndex, fileName: file.name };
  const session = await readSession(file, options).catch(getSkipReason);
  await database.transaction(async (transaction) => {
    const insertResult = (values: Omit<typeof importResults.$inferInsert, keyof typeof result>) =>
      transaction
        .insert(importResults)
        .values({ ...result, ...values })
        .onConflictDoNothing()
        .returning();
    if (typeof session === 'string') {
      await insertResult({ outcome: 'skipped', skipReason: session });
      return;
    }
    // The lock keeps two concurrent copies of a file from both passing the duplicate check.
    await acquireTransactionLock(transaction, `imports/${userId}`);
    const duplicateId = await findDuplicateSessionId(transaction, userId, session.fields);
    const sessionId = duplicateId ?? randomUUID();
    const insertedRows = await insertResult({ outcome: duplicateId ? 'duplicate' : 'imported', sessionId });
    if (duplicateId || insertedRows.length === 0) return;
    await insertSession(transaction, { ...session.fields, id: sessionId, userId }, session.chunks);
    await enqueueAchievementRefresh(transaction, userId);
  });
}
