import { readdir, rm } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { getPhotoFileName } from '@ride/core/horses/horsePhoto';
import { idSchema } from '@ride/core/validation/commonSchemas';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../database/Database';
import { enqueueJob, type Job } from '../../jobs/Job';
import { horses } from '../horses/horseSchema';
import { getPhotoDirectory } from './photoPaths';

const payloadSchema = z.object({ ownerId: idSchema });

const deleteUnusedPhotosJob: Job = {
  name: 'delete_unused_photos',
  async run({ database, storageDirectory }, payload) {
    const { ownerId } = payloadSchema.parse(payload);
    const directory = getPhotoDirectory(storageDirectory, ownerId);
    if (!existsSync(directory)) return;
    // A file is written only after its photoId is committed, so listing first cannot delete a new photo.
    const fileNames = await readdir(directory);
    const ownHorses = await database.select().from(horses).where(eq(horses.ownerId, ownerId));
    const usedFileNames = ownHorses.flatMap(({ id, photoId }) =>
      photoId === null ? [] : [getPhotoFileName({ horseId: id, photoId })],
    );
    for (const fileName of fileNames.filter((name) => !usedFileNames.includes(name))) {
      await rm(join(directory, fileName), { force: true });
    }
  },
};

export const photoJobs: Job[] = [deleteUnusedPhotosJob];

/** Deletes the owner's replaced and removed photos after `transaction` commits. */
export function enqueuePhotoCleanup(transaction: Database, ownerId: string): Promise<void> {
  return enqueueJob(transaction, deleteUnusedPhotosJob.name, { ownerId });
}
