import type { Mutation, MutationType } from '@ride/core/api/mutation';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const syncQueue = sqliteTable('sync_queue', {
  sequenceNumber: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull(),
  mutation: text({ mode: 'json' }).$type<Mutation>().notNull(),
});

export type QueueEntry = typeof syncQueue.$inferSelect;

/** The latest queue entries that the server applied, kept for a server that is restored from a backup. */
export const appliedMutations = sqliteTable('applied_mutations', {
  sequenceNumber: integer().primaryKey(),
  id: text().notNull(),
  mutation: text({ mode: 'json' }).$type<Mutation>().notNull(),
});

/** The server's hash of each bucket that this database holds unchanged. */
export const bucketHashes = sqliteTable('bucket_hashes', {
  bucketIndex: integer().primaryKey(),
  hash: text().notNull(),
  /** Hashes of another release are ignored, because that release may have skipped rows. */
  appVersion: text().notNull(),
});

/** Mutations that the server refused, kept until the rider has been told. */
export const rejectedMutations = sqliteTable('rejected_mutations', {
  id: text().primaryKey(),
  type: text().$type<MutationType>().notNull(),
  code: text().notNull(),
});
