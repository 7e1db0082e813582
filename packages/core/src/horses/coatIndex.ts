import { v4 as createUuid } from 'uuid';

const COAT_COUNT = 8;

/** Selects the horse's color, which is therefore the same on every phone. */
export function getCoatIndex(horseId: string): number {
  return Number.parseInt(horseId.slice(0, 2), 16) % COAT_COUNT;
}

/** A random id whose coat differs from those of `existingIds`, as long as an unused coat remains. */
export function createHorseId(existingIds: readonly string[]): string {
  const usedIndexes = new Set(existingIds.map(getCoatIndex));
  let horseId = createUuid();
  while (usedIndexes.size < COAT_COUNT && usedIndexes.has(getCoatIndex(horseId))) horseId = createUuid();
  return horseId;
}
