import { inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Matches the UUIDs whose last byte is one of `bucketIndexes`. */
export function buildBucketCondition(idColumn: SQLiteColumn, bucketIndexes: number[]): SQL {
  return inArray(
    sql`substr(${idColumn}, -2)`,
    bucketIndexes.map((bucketIndex) => bucketIndex.toString(16).padStart(2, '0')),
  );
}
