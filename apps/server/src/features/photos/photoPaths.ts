import { join } from 'node:path';

export function getPhotoDirectory(storageDirectory: string, ownerId: string): string {
  return join(storageDirectory, 'users', ownerId, 'photos');
}
