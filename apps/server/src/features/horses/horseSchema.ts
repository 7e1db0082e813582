import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createVersionColumn, instant } from '../../database/columns';
import { users } from '../accounts/accountSchema';

export const horses = pgTable(
  'horses',
  {
    id: uuid().primaryKey(),
    version: createVersionColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    breed: text(),
    birthYear: integer(),
    photoId: uuid(),
    isPhotoStored: boolean().notNull().default(false),
    isArchived: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
