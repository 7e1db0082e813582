import { z } from 'zod';
import { idSchema } from '../validation/commonSchemas';

export const MAX_PHOTO_MEGABYTE_COUNT = 15;
export const MAX_PHOTO_BYTE_COUNT = MAX_PHOTO_MEGABYTE_COUNT * 1024 * 1024;
export const MAX_PHOTO_SIDE_PX = 1600;
export const PHOTO_CONTENT_TYPE = 'image/jpeg';
export const PHOTO_FILE_PREFIX = 'photo_';

export const photoReferenceSchema = z.object({ horseId: idSchema, photoId: idSchema });
export type PhotoReference = z.infer<typeof photoReferenceSchema>;

/** PUT stores the image, and GET returns it. */
export function getPhotoPath({ horseId, photoId }: PhotoReference): string {
  return `/v1/horses/${horseId}/photos/${photoId}`;
}

/** The name on the phone and on the server. */
export function getPhotoFileName({ horseId, photoId }: PhotoReference): string {
  return `${PHOTO_FILE_PREFIX}${horseId}_${photoId}.jpg`;
}
