import { SYNCED_TABLES } from '@ride/client/sync/syncedTables';
import { createHeadlessPhone, type HeadlessPhone, type ServerAddress } from '../dev/createHeadlessPhone';

/** Every synced row on the phone, by kind and in id order. */
export async function readSyncedRows({ database }: Pick<HeadlessPhone, 'database'>) {
  const rowsByKind: Record<string, unknown[]> = {};
  for (const { kind, table } of SYNCED_TABLES) {
    rowsByKind[kind] = await database.orm.select().from(table).orderBy(table.id);
  }
  return rowsByKind;
}

/** The user's authorized view: what a new phone holds after its first sync. */
export async function readAuthorizedRows(server: ServerAddress, userId: string) {
  const newPhone = await createHeadlessPhone(server, userId);
  await newPhone.sync();
  return readSyncedRows(newPhone);
}
