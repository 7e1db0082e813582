import {
  IMPORT_RESULT_PAGE_SIZE,
  type ImportOutcome,
  type ImportResult,
  type ImportStatus,
} from '@ride/core/imports/importRoutes';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { sessions } from '../sessions/sessionSchema';
import { importResults, imports } from './importSchema';

export async function getImportStatus(database: Database, userId: string): Promise<ImportStatus> {
  // The imports are read first, so the counts of one that reads as finished are complete.
  const rows = await database
    .select({ fileCount: imports.fileCount, isFinished: imports.isFinished })
    .from(imports)
    .where(eq(imports.userId, userId));
  const groups = await database
    .select({ outcome: importResults.outcome, fileCount: count() })
    .from(importResults)
    .innerJoin(imports, eq(imports.id, importResults.importId))
    .where(eq(imports.userId, userId))
    .groupBy(importResults.outcome);
  const outcomeCounts = { imported: 0, duplicate: 0, skipped: 0 };
  for (const { outcome, fileCount } of groups) outcomeCounts[outcome] = fileCount;
  return {
    isRunning: rows.some((row) => !row.isFinished),
    fileCount: rows.reduce((sum, row) => sum + row.fileCount, 0),
    outcomeCounts,
  };
}

export function listImportResults(
  database: Database,
  userId: string,
  { outcome, pageIndex }: { outcome: ImportOutcome; pageIndex: number },
): Promise<ImportResult[]> {
  const { id, kind, localStartDate, distanceM } = sessions;
  return database
    .select({
      id: sql<string>`${importResults.importId} || '/' || ${importResults.fileIndex}`,
      fileName: importResults.fileName,
      skipReason: importResults.skipReason,
      session: { id, kind, localStartDate, distanceM },
    })
    .from(importResults)
    .innerJoin(imports, eq(imports.id, importResults.importId))
    .leftJoin(sessions, and(eq(sessions.id, importResults.sessionId), eq(sessions.userId, userId)))
    .where(and(eq(imports.userId, userId), eq(importResults.outcome, outcome)))
    .orderBy(imports.sequenceNumber, importResults.fileIndex)
    .limit(IMPORT_RESULT_PAGE_SIZE)
    .offset(pageIndex * IMPORT_RESULT_PAGE_SIZE);
}

export async function clearFinishedImports(database: Database, userId: string): Promise<void> {
  await database.delete(imports).where(and(eq(imports.userId, userId), eq(imports.isFinished, true)));
}
