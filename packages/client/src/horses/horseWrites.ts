import type { HorseDetails, HorseFields } from '@ride/core/horses/horse';
import { createHorseId } from '@ride/core/horses/coatIndex';
import { eq } from 'drizzle-orm';
import type { ClientDatabase } from '../database/ClientDatabase';
import { writeMutation } from '../sync/writeMutation';
import { horses } from './horseSchema';

/** Returns the new horse's id. */
export async function createHorse(database: ClientDatabase, fields: HorseFields): Promise<string> {
  const knownHorses = await database.orm.select({ id: horses.id }).from(horses);
  const id = createHorseId(knownHorses.map((horse) => horse.id));
  await writeMutation(database, { type: 'horse.create', rowId: id, fields }, ({ orm }) =>
    orm.insert(horses).values({ ...fields, id, ownerId: database.accountId, projection: 'full' }),
  );
  return id;
}

/** `changes` holds only the changed fields, so that another device's edit of the others survives. */
export async function updateHorse(
  database: ClientDatabase,
  horseId: string,
  changes: Partial<HorseDetails>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const isPhotoStored = changes.photoId === undefined ? undefined : false;
  await writeMutation(database, { type: 'horse.update', rowId: horseId, changes }, ({ orm }) =>
    orm
      .update(horses)
      .set({ ...changes, isPhotoStored })
      .where(eq(horses.id, horseId)),
  );
}

/** The horse's sessions stay, with a horseId that no longer resolves. */
export function deleteHorse(database: ClientDatabase, horseId: string): Promise<void> {
  return writeMutation(database, { type: 'horse.delete', rowId: horseId }, ({ orm }) =>
    orm.delete(horses).where(eq(horses.id, horseId)),
  );
}
