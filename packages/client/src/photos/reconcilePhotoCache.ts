import { hasErrorCode } from '@ride/core/api/ApiError';
import { getPhotoFileName, getPhotoPath, PHOTO_FILE_PREFIX } from '@ride/core/horses/horsePhoto';
import { downloadFile } from '../files/fileTransfers';
import { getPhotoFile, listPhotos, type PhotoServices } from './photoFiles';

/** Deletes the files of replaced, deleted and revoked photos, then downloads the missing ones. Idempotent. */
export async function reconcilePhotoCache(services: PhotoServices): Promise<void> {
  const { database, fileStorage } = services;
  const { accountId } = database;
  // Files are listed before rows, so a photo that is being saved is either unlisted or has its row.
  const fileNames = (await fileStorage.listFileNames(accountId)).filter((name) =>
    name.startsWith(PHOTO_FILE_PREFIX),
  );
  const photos = await listPhotos(database);
  const usedFileNames = photos.map(getPhotoFileName);
  for (const fileName of fileNames.filter((name) => !usedFileNames.includes(name))) {
    await fileStorage.deleteFile({ accountId, fileName });
  }

  for (const photo of photos) {
    const file = getPhotoFile(accountId, photo);
    if (!photo.isPhotoStored || fileNames.includes(file.fileName)) continue;
    try {
      await downloadFile(services, { path: getPhotoPath(photo), file });
    } catch (error) {
      // The photo changed after the last pull, and the next pull brings its row.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }
}
