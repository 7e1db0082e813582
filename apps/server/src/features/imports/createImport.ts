import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '@ride/core/api/ApiError';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_MEGABYTES } from '@ride/core/imports/importLimits';
import type { ImportOptions } from '@ride/core/imports/importRoutes';
import { getNowInstant } from '@ride/core/time/Clock';
import { and, eq, sum } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { createNotFoundError } from '../../http/errors';
import type { ServerDependencies } from '../../ServerDependencies';
import { canAddToHorseHistory } from '../sessions/insertSession';
import { enqueueImport } from './importJobs';
import { getImportDirectory, getPartialUploadDirectory, getUploadPath } from './importPaths';
import { imports } from './importSchema';

export type ImportDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'storageDirectory'>;

/** Bounds the disk space that one user's waiting uploads take. */
const MAX_QUEUED_BYTES = 2 * MAX_ARCHIVE_BYTES;

export function assertUploadSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES)
    throw new ApiError(413, 'archive_too_large', `body exceeds ${MAX_ARCHIVE_MEGABYTES} MB`);
}

async function assertQueueCapacity(database: Database, userId: string): Promise<void> {
  const [queued] = await database
    .select({ byteCount: sum(imports.byteCount).mapWith(Number) })
    .from(imports)
    .where(and(eq(imports.userId, userId), eq(imports.isFinished, false)));
  if ((queued?.byteCount ?? 0) >= MAX_QUEUED_BYTES)
    throw new ApiError(429, 'import_queue_full', `queued uploads reach ${MAX_QUEUED_BYTES} bytes`);
}

/** Returns the byte count. A failure leaves the request open, so that it can still be answered. */
async function storeUpload(body: Readable, path: string): Promise<number> {
  let byteCount = 0;
  await pipeline(
    body.iterator({ destroyOnReturn: false }),
    async function* (chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        byteCount += chunk.length;
        assertUploadSize(byteCount);
        yield chunk;
      }
    },
    createWriteStream(path, { flush: true }),
  );
  return byteCount;
}

/** Stores the upload and queues its import. */
export async function createImport(
  { database, clock, storageDirectory }: ImportDependencies,
  userId: string,
  options: ImportOptions,
  body: Readable,
): Promise<void> {
  const now = getNowInstant(clock);
  const { horseId } = options;
  if (horseId && !(await canAddToHorseHistory(database, userId, { horseId, startedAt: now })))
    throw createNotFoundError(`horse ${horseId}`);
  await assertQueueCapacity(database, userId);
  const reference = { id: randomUUID(), userId };
  const directory = getImportDirectory(storageDirectory, reference);
  const partialPath = join(getPartialUploadDirectory(storageDirectory), reference.id);
  await mkdir(dirname(partialPath), { recursive: true });
  try {
    const byteCount = await storeUpload(body, partialPath);
    await mkdir(directory, { recursive: true });
    await rename(partialPath, getUploadPath(directory));
    await database.transaction(async (transaction) => {
      await transaction.insert(imports).values({ ...reference, options, byteCount, updatedAt: now });
      await enqueueImport(transaction, reference.id);
    });
  } catch (error) {
    await rm(partialPath, { force: true });
    await rm(directory, { recursive: true, force: true });
    throw error;
  }
}
