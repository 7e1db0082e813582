import { hasErrorCode } from '@ride/core/api/ApiError';
import { getPhotoPath, PHOTO_CONTENT_TYPE, type PhotoReference } from '@ride/core/horses/horsePhoto';
import type { ClientDatabase } from '../database/ClientDatabase';
import { uploadFile } from '../files/fileTransfers';
import { findHorse } from '../horses/horseQueries';
import { updateHorse } from '../horses/horseWrites';
import { rejectedMutations } from '../sync/syncSchema';
import { getPhotoFile, listPhotos, type PhotoServices } from './photoFiles';

/** Removes a photo that the server can never store, and has the rider told. */
function rejectPhoto(database: ClientDatabase, { horseId, photoId }: PhotoReference): Promise<void> {
  return database.write(async (transaction) => {
    if ((await findHorse(transaction, horseId))?.photoId !== photoId) return;
    await updateHorse(transaction, horseId, { photoId: null });
    await transaction.orm
      .insert(rejectedMutations)
      .values({ id: photoId, type: 'horse.update', code: 'invalid_photo' });
  });
}

/** Uploads each own photo that this phone holds and the server lacks. It runs after a push and before a pull. */
export async function uploadPhotos(services: PhotoServices): Promise<void> {
  const { database, fileStorage } = services;
  for (const photo of await listPhotos(database)) {
    if (photo.isPhotoStored || photo.ownerId !== database.accountId) continue;
    const sourceUri = await fileStorage.findUri(getPhotoFile(database.accountId, photo));
    if (sourceUri === null) continue;
    try {
      await uploadFile(services, {
        method: 'PUT',
        path: getPhotoPath(photo),
        sourceUri,
        contentType: PHOTO_CONTENT_TYPE,
      });
    } catch (error) {
      // The server's row has another photoId. The next push or pull makes the two rows equal.
      if (hasErrorCode(error, 'not_found')) continue;
      if (!hasErrorCode(error, 'invalid_photo') && !hasErrorCode(error, 'photo_too_large')) throw error;
      await rejectPhoto(database, photo);
    }
  }
}
