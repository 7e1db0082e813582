import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';
import type { ClientDatabase } from '../database/ClientDatabase';

// A session has about 45 columns, and SQLite binds at most 32,766 parameters in one statement.
const INSERT_BATCH_ROW_COUNT = 100;

type TableWithId = SQLiteTable & { id: SQLiteColumn };

/** A table whose rows pulls replace. It has no foreign keys and no unique constraint other than `id`. */
export interface SyncedTable {
  kind: string;
  table: TableWithId;
  insertRows(transaction: ClientDatabase, rowData: unknown[]): Promise<void>;
}

export function defineSyncedTable<Table extends TableWithId>(
  kind: string,
  table: Table,
  rowSchema: z.ZodType<SQLiteInsertValue<Table>>,
): SyncedTable {
  return {
    kind,
    table,
    async insertRows(transaction, rowData) {
      // A row that only a newer release can read is skipped. The upgrade pulls every bucket again.
      const rows = rowData.flatMap((data) => {
        const parsed = rowSchema.safeParse(data);
        return parsed.success ? [parsed.data] : [];
      });
      for (let index = 0; index < rows.length; index += INSERT_BATCH_ROW_COUNT) {
        await transaction.orm
          .insert(table)
          .values(rows.slice(index, index + INSERT_BATCH_ROW_COUNT))
          .onConflictDoNothing();
      }
    },
  };
}
