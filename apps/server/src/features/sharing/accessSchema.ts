import { ACCESS_ROLES } from '@ride/core/access/access';
import { isNull } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createVersionColumn, instant } from '../../database/columns';
import { users } from '../accounts/accountSchema';
import { horses } from '../horses/horseSchema';

function createGrantColumns() {
  return {
    id: uuid().primaryKey().defaultRandom(),
    version: createVersionColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    granteeId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    grantedAt: instant(),
  };
}

export const horseAccess = pgTable(
  'horse_access',
  {
    ...createGrantColumns(),
    horseId: uuid()
      .notNull()
      .references(() => horses.id, { onDelete: 'cascade' }),
    role: text({ enum: ACCESS_ROLES }).notNull(),
    /** An ended grant is kept, because a ride that started before this instant may still be uploaded. */
    endedAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.horseId, table.granteeId, table.role).where(isNull(table.endedAt)),
    index().on(table.granteeId),
    index().on(table.ownerId),
  ],
);

export const calendarAccess = pgTable('calendar_access', createGrantColumns(), (table) => [
  uniqueIndex().on(table.ownerId, table.granteeId),
  index().on(table.granteeId),
]);
