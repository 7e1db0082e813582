export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_ACTIVITY_FILE_MEGABYTES = 50;
export const MAX_ACTIVITY_FILE_BYTES = MAX_ACTIVITY_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_MEGABYTES = 500;
export const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_FILE_COUNT = 5000;
/** 48 hours at more than two points a second. It bounds the memory that one file can take. */
export const MAX_ACTIVITY_POINT_COUNT = 400_000;

/** The phone knows a file only by its name. The server checks the content again. */
export function getMaxUploadBytes(fileName: string): number {
  return /\.(gpx|tcx|fit|gz)$/i.test(fileName) ? MAX_ACTIVITY_FILE_BYTES : MAX_ARCHIVE_BYTES;
}
