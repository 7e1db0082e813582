import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getPhotoFileName, type PhotoReference } from '@ride/core/horses/horsePhoto';
import { and, eq } from 'drizzle-orm';
import { createForbiddenError, createNotFoundError } from '../../http/errors';
import type { ServerDependencies } from '../../ServerDependencies';
import { horses } from '../horses/horseSchema';
import { hasHorseAccess } from '../sharing/accessQueries';
import { getPhotoDirectory } from './photoPaths';
import { reencodePhoto } from './reencodePhoto';

export type PhotoDependencies = Pick<ServerDependencies, 'database' | 'storageDirectory'>;

const buildPhotoCondition = ({ horseId, photoId }: PhotoReference) =>
  and(eq(horses.id, horseId), eq(horses.photoId, photoId));

/** Throws unless `photo` is the current photo of a horse that the user may see. */
async function getVisiblePhoto({ database }: PhotoDependencies, userId: string, photo: PhotoReference) {
  const [horse] = await database
    .select({ ownerId: horses.ownerId, isPhotoStored: horses.isPhotoStored })
    .from(horses)
    .where(buildPhotoCondition(photo));
  if (horse && (await hasHorseAccess(database, userId, photo.horseId))) return horse;
  throw createNotFoundError(`photo ${photo.photoId}`);
}

/** Idempotent: a photo that is already stored is not written again. */
export async function storePhoto(
  dependencies: PhotoDependencies,
  userId: string,
  photo: PhotoReference,
  body: Buffer,
): Promise<void> {
  const { ownerId } = await getVisiblePhoto(dependencies, userId, photo);
  if (ownerId !== userId) throw createForbiddenError(`user ${userId} does not own horse ${photo.horseId}`);
  const jpeg = await reencodePhoto(body);
  // The update locks the row until the file is complete. A failed write rolls it back.
  await dependencies.database.transaction(async (transaction) => {
    const updatedRows = await transaction
      .update(horses)
      .set({ isPhotoStored: true })
      .where(and(buildPhotoCondition(photo), eq(horses.isPhotoStored, false)))
      .returning({ id: horses.id });
    if (updatedRows.length === 0) return;
    const directory = getPhotoDirectory(dependencies.storageDirectory, ownerId);
    await mkdir(directory, { recursive: true });
    await writeFile(join(directory, getPhotoFileName(photo)), jpeg, { flush: true });
  });
}

export async function readPhoto(
  dependencies: PhotoDependencies,
  userId: string,
  photo: PhotoReference,
): Promise<Buffer> {
  const { ownerId, isPhotoStored } = await getVisiblePhoto(dependencies, userId, photo);
  if (!isPhotoStored) throw createNotFoundError(`photo ${photo.photoId}`);
  const path = join(getPhotoDirectory(dependencies.storageDirectory, ownerId), getPhotoFileName(photo));
  if (existsSync(path)) return readFile(path);
  // The directory was restored from an older backup than the database. The owner's phone uploads its copy again.
  await dependencies.database.update(horses).set({ isPhotoStored: false }).where(buildPhotoCondition(photo));
  throw createNotFoundError(`photo ${photo.photoId}`);
}
