import { CARE_TYPES, careEventSchema } from '@ride/core/care/careEvent';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineSyncedTable } from '../sync/SyncedTable';

export const careEvents = sqliteTable(
  'care_events',
  {
    id: text().primaryKey(),
    horseId: text().notNull(),
    type: text({ enum: CARE_TYPES }).notNull(),
    doneOn: text().notNull(),
    nextDueDate: text(),
    remindDaysBefore: integer().notNull(),
    createdAt: text().notNull(),
    note: text().notNull(),
  },
  (table) => [
    index('care_events_by_horse').on(table.horseId, table.type, table.doneOn, table.createdAt, table.id),
  ],
);

export const careSyncedTables = [defineSyncedTable('careEvent', careEvents, careEventSchema)];
