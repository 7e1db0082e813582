import { getPhotoFileName, type PhotoReference } from '@ride/core/horses/horsePhoto';
import { v4 as createUuid } from 'uuid';
import type { ClientDatabase } from '../database/ClientDatabase';
import type { FileStorage, StoredFile } from '../files/FileStorage';
import type { TransferServices } from '../files/fileTransfers';
import { horses } from '../horses/horseSchema';
import { updateHorse } from '../horses/horseWrites';

export interface PhotoServices extends TransferServices {
  database: ClientDatabase;
}

export function getPhotoFile(accountId: string, photo: PhotoReference): StoredFile {
  return { accountId, fileName: getPhotoFileName(photo) };
}

/** The current photo of every horse that has one. */
export async function listPhotos({ orm }: ClientDatabase) {
  const rows = await orm.select().from(horses).orderBy(horses.id);
  return rows.flatMap(({ id, photoId, ownerId, isPhotoStored }) =>
    photoId === null ? [] : [{ horseId: id, photoId, ownerId, isPhotoStored }],
  );
}

/** Copies the image inside the transaction, so that reconcilePhotoCache never sees the file without its row. */
export function setHorsePhoto(
  database: ClientDatabase,
  fileStorage: FileStorage,
  horseId: string,
  sourceUri: string,
): Promise<void> {
  const photoId = createUuid();
  return database.write(async (transaction) => {
    await updateHorse(transaction, horseId, { photoId });
    await fileStorage.copyFrom(sourceUri, getPhotoFile(database.accountId, { horseId, photoId }));
  });
}
