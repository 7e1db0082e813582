export const MAX_PHOTO_MEGABYTE_COUNT = 15;
export const MAX_PHOTO_BYTE_COUNT = MAX_PHOTO_MEGABYTE_COUNT * 1024 * 1024;
export const MAX_PHOTO_SIDE_PX = 1600;

/** PUT stores the image, and GET returns it. */
export function getPhotoPath(horseId: string, photoId: string): string {
  return `/v1/horses/${horseId}/photos/${photoId}`;
}
