import { ACCESS_ROLES, calendarAccessSchema, horseAccessSchema, riderSchema } from '@ride/core/access/access';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineSyncedTable } from '../sync/SyncedTable';

const grantColumns = {
  id: text().primaryKey(),
  ownerId: text().notNull(),
  granteeId: text().notNull(),
  grantedAt: text(),
};

export const horseAccess = sqliteTable('horse_access', {
  ...grantColumns,
  horseId: text().notNull(),
  role: text({ enum: ACCESS_ROLES }).notNull(),
});

export const calendarAccess = sqliteTable('calendar_access', grantColumns);

export const riders = sqliteTable('riders', {
  id: text().primaryKey(),
  handle: text().notNull(),
  displayName: text().notNull(),
  premiumEndsAt: text(),
});

export const accessSyncedTables = [
  defineSyncedTable('horseAccess', horseAccess, horseAccessSchema),
  defineSyncedTable('calendarAccess', calendarAccess, calendarAccessSchema),
  defineSyncedTable('rider', riders, riderSchema),
];
