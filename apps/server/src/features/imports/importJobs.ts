import { statSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { getNowInstant } from '@ride/core/time/Clock';
import { MS_PER_DAY, MS_PER_MINUTE } from '@ride/core/time/durations';
import { idSchema } from '@ride/core/validation/commonSchemas';
import { and, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../database/Database';
import { enqueueJob, type Job } from '../../jobs/Job';
import { importNextFiles } from './importNextFiles';
import { getImportDirectory, getPartialUploadDirectory, getUploadPath } from './importPaths';
import { imports } from './importSchema';

const STALL_TIMEOUT_MS = 5 * MS_PER_MINUTE;
const RETENTION_MS = 7 * MS_PER_DAY;
const PARTIAL_UPLOAD_RETENTION_MS = MS_PER_DAY;
const payloadSchema = z.object({ importId: idSchema });

const importActivitiesJob: Job = {
  name: 'import_activities',
  async run({ database, clock, storageDirectory }, payload) {
    const isImport = eq(imports.id, payloadSchema.parse(payload).importId);
    const [row] = await database
      .update(imports)
      .set({ updatedAt: getNowInstant(clock) })
      .where(isImport)
      .returning();
    if (!row) return;
    const directory = getImportDirectory(storageDirectory, row);
    if (!row.isFinished && !(await importNextFiles(database, row, getUploadPath(directory)))) {
      await enqueueImport(database, row.id);
      return;
    }
    await rm(directory, { recursive: true, force: true });
    await database.update(imports).set({ isFinished: true }).where(isImport);
  },
};

async function deleteAbandonedUploads(storageDirectory: string, nowMs: number): Promise<void> {
  const directory = getPartialUploadDirectory(storageDirectory);
  await mkdir(directory, { recursive: true });
  for (const name of await readdir(directory)) {
    const path = join(directory, name);
    // An upload that completes meanwhile leaves the directory.
    const stats = statSync(path, { throwIfNoEntry: false });
    if (stats && nowMs - stats.mtimeMs > PARTIAL_UPLOAD_RETENTION_MS) await rm(path, { force: true });
  }
}

/** graphile-worker keeps the job of a killed instance locked for 4 hours, so a stalled import gets a new job. */
export const maintainImportsJob: Job = {
  name: 'maintain_imports',
  schedule: '*/5 * * * *',
  async run({ database, clock, storageDirectory }) {
    const isOlderThan = (ageMs: number) =>
      lt(imports.updatedAt, new Date(clock.getNowMs() - ageMs).toISOString());
    await database.delete(imports).where(and(eq(imports.isFinished, true), isOlderThan(RETENTION_MS)));
    const stalledImports = await database
      .select({ id: imports.id })
      .from(imports)
      .where(and(eq(imports.isFinished, false), isOlderThan(STALL_TIMEOUT_MS)));
    for (const { id } of stalledImports) await enqueueImport(database, id);
    await deleteAbandonedUploads(storageDirectory, clock.getNowMs());
  },
};

export const importJobs: Job[] = [importActivitiesJob, maintainImportsJob];

export function enqueueImport(database: Database, importId: string): Promise<void> {
  return enqueueJob(database, importActivitiesJob.name, { importId }, { jobKey: `import_${importId}` });
}
