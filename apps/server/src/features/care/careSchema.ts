import { CARE_TYPES } from '@ride/core/care/careEvent';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createVersionColumn, instant } from '../../database/columns';
import { horses } from '../horses/horseSchema';

/** An entry belongs to the horse, whoever logged it. */
export const careEvents = pgTable(
  'care_events',
  {
    id: uuid().primaryKey(),
    version: createVersionColumn(),
    horseId: uuid()
      .notNull()
      .references(() => horses.id, { onDelete: 'cascade' }),
    type: text({ enum: CARE_TYPES }).notNull(),
    doneOn: date().notNull(),
    nextDueDate: date(),
    remindDaysBefore: integer().notNull(),
    note: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.horseId)],
);
