import { sql } from 'drizzle-orm';
import { bigint, customType } from 'drizzle-orm/pg-core';

/** A timestamptz that is read and written as the contract's ISO instant. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

const RANDOM_VERSION = sql`(random() * 9007199254740991)::bigint`;

/** The version of a synced row. Drizzle assigns a new random one on every insert, update and upsert. */
export function createVersionColumn() {
  return bigint({ mode: 'number' })
    .notNull()
    .default(RANDOM_VERSION)
    .$onUpdate(() => RANDOM_VERSION);
}
