import { createReadStream, existsSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { ActivityFileError } from '@ride/activity-files/Activity';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { ActivityArchive } from './ActivityArchive';
import { importFile } from './importFile';
import { importResults, imports, type ImportRow } from './importSchema';
import { createUnreadableFile, type UploadedFile } from './UploadedFile';

/** A large archive takes many short jobs, so that other jobs run in between. */
export const MAX_FILE_COUNT_PER_JOB = 50;
const ZIP_SIGNATURE = 'PK';

async function listFiles(
  uploadPath: string,
  name: string,
  archive: ActivityArchive,
): Promise<UploadedFile[]> {
  const signature = await buffer(createReadStream(uploadPath, { end: ZIP_SIGNATURE.length - 1 }));
  if (signature.toString() !== ZIP_SIGNATURE)
    return [{ name, openStream: () => Promise.resolve(createReadStream(uploadPath)) }];
  await archive.listFiles();
  return archive.files;
}

/** Imports the next files that have no result yet. Returns true when every file has one. */
export async function importNextFiles(
  database: Database,
  row: ImportRow,
  uploadPath: string,
): Promise<boolean> {
  const { fileName } = row.options;
  const startIndex = await database.$count(importResults, eq(importResults.importId, row.id));
  if (!existsSync(uploadPath)) {
    // No retry can bring back a lost upload, so one result stands for the remaining files.
    const error = new ActivityFileError('server_error', `The upload of import ${row.id} is missing`);
    if (startIndex < row.fileCount)
      await importFile(database, row, createUnreadableFile(fileName, error), startIndex);
    return true;
  }
  const archive = new ActivityArchive(uploadPath);
  try {
    const files = await listFiles(uploadPath, fileName, archive).catch((error: unknown) => {
      // An archive that was listed before is intact, so the job is retried.
      if (startIndex > 0 && startIndex < row.fileCount) throw error;
      return [createUnreadableFile(fileName, error)];
    });
    await database
      .update(imports)
      .set({ fileCount: sql`greatest(${imports.fileCount}, ${files.length})` })
      .where(eq(imports.id, row.id));
    const endIndex = startIndex + MAX_FILE_COUNT_PER_JOB;
    for (const [index, file] of files.slice(startIndex, endIndex).entries())
      await importFile(database, row, file, startIndex + index);
    return endIndex >= files.length;
  } finally {
    archive.close();
  }
}
