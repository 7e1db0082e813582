import { HORSE_PROJECTIONS, horseSchema } from '@ride/core/horses/horse';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineSyncedTable } from '../sync/SyncedTable';

export const horses = sqliteTable('horses', {
  id: text().primaryKey(),
  ownerId: text().notNull(),
  projection: text({ enum: HORSE_PROJECTIONS }).notNull(),
  name: text().notNull(),
  breed: text(),
  birthYear: integer(),
  photoId: text(),
  isPhotoStored: integer({ mode: 'boolean' }).notNull().default(false),
  isArchived: integer({ mode: 'boolean' }).notNull(),
  createdAt: text().notNull(),
});

export const horseSyncedTable = defineSyncedTable('horse', horses, horseSchema);
