import type { CareDetails, CareFields } from '@ride/core/care/careEvent';
import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { ClientDatabase } from '../database/ClientDatabase';
import { writeMutation } from '../sync/writeMutation';
import { careEvents } from './careSchema';

/** Returns the new entry's id. */
export async function createCareEvent(database: ClientDatabase, fields: CareFields): Promise<string> {
  const id = createUuid();
  await writeMutation(database, { type: 'careEvent.create', rowId: id, fields }, ({ orm }) =>
    orm.insert(careEvents).values({ ...fields, id }),
  );
  return id;
}

/** `changes` holds only the changed fields, so that another device's edit of the others survives. */
export async function updateCareEvent(
  database: ClientDatabase,
  careEventId: string,
  changes: Partial<CareDetails>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await writeMutation(database, { type: 'careEvent.update', rowId: careEventId, changes }, ({ orm }) =>
    orm.update(careEvents).set(changes).where(eq(careEvents.id, careEventId)),
  );
}

export function deleteCareEvent(database: ClientDatabase, careEventId: string): Promise<void> {
  return writeMutation(database, { type: 'careEvent.delete', rowId: careEventId }, ({ orm }) =>
    orm.delete(careEvents).where(eq(careEvents.id, careEventId)),
  );
}
