import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getPhotoFileName } from '@ride/core/horses/horsePhoto';
import { eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../ServerDependencies';
import { careEvents } from '../care/careSchema';
import { horses } from '../horses/horseSchema';
import { getPhotoDirectory } from '../photos/photoPaths';
import { createTableEntry, type ExportEntry } from './ExportEntry';

export type ExportDependencies = Pick<ServerDependencies, 'database' | 'storageDirectory'>;

const getPhotoEntryPath = (horseId: string) => `photos/${horseId}.jpg`;

/** The user's own horses, with their care logs and photos. */
export async function listHorseEntries(
  { database, storageDirectory }: ExportDependencies,
  userId: string,
): Promise<ExportEntry[]> {
  const isOwnHorse = eq(horses.ownerId, userId);
  const ownHorses = await database.select().from(horses).where(isOwnHorse).orderBy(horses.createdAt);
  const careRows = await database
    .select({ event: careEvents, horseName: horses.name })
    .from(careEvents)
    .innerJoin(horses, eq(horses.id, careEvents.horseId))
    .where(isOwnHorse)
    .orderBy(careEvents.doneOn);
  const photos = ownHorses.flatMap(({ id: horseId, photoId }) => {
    if (photoId === null) return [];
    const filePath = join(
      getPhotoDirectory(storageDirectory, userId),
      getPhotoFileName({ horseId, photoId }),
    );
    return existsSync(filePath) ? [{ horseId, filePath }] : [];
  });
  return [
    createTableEntry('horses.csv', ownHorses, {
      id: (horse) => horse.id,
      name: (horse) => horse.name,
      breed: (horse) => horse.breed,
      birth_year: (horse) => horse.birthYear,
      archived: (horse) => horse.isArchived,
      photo_file: ({ id }) => (photos.some((photo) => photo.horseId === id) ? getPhotoEntryPath(id) : null),
    }),
    createTableEntry('care.csv', careRows, {
      horse: ({ horseName }) => horseName,
      horse_id: ({ event }) => event.horseId,
      type: ({ event }) => event.type,
      done_on: ({ event }) => event.doneOn,
      next_due_date: ({ event }) => event.nextDueDate,
      remind_days_before: ({ event }) => event.remindDaysBefore,
      note: ({ event }) => event.note,
    }),
    ...photos.map(({ horseId, filePath }) => ({
      path: getPhotoEntryPath(horseId),
      async *readContent() {
        yield await readFile(filePath);
      },
    })),
  ];
}
