import { IMPORT_OUTCOMES, type ImportOptions } from '@ride/core/imports/importRoutes';
import { SKIP_REASONS } from '@ride/core/imports/skipReason';
import {
  bigserial,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { users } from '../accounts/accountSchema';

/** One uploaded file or archive. */
export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey(),
    sequenceNumber: bigserial({ mode: 'number' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    options: json().$type<ImportOptions>().notNull(),
    byteCount: integer().notNull(),
    fileCount: integer().notNull().default(1),
    isFinished: boolean().notNull().default(false),
    /** The time of the upload, then the start of the latest job. */
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type ImportRow = typeof imports.$inferSelect;

/** Written in one transaction with the file's session, so that a retried job continues after it. */
export const importResults = pgTable(
  'import_results',
  {
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    fileIndex: integer().notNull(),
    fileName: text().notNull(),
    outcome: text({ enum: IMPORT_OUTCOMES }).notNull(),
    skipReason: text({ enum: SKIP_REASONS }),
    /** Not a foreign key: the result outlives a deleted session. */
    sessionId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.fileIndex] })],
);
