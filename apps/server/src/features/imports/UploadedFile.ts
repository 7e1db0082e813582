import type { Readable } from 'node:stream';

/** An upload, or one activity file within it. */
export interface UploadedFile {
  name: string;
  /** The sport that the archive states for this file. */
  sport?: string;
  openStream(): Promise<Readable>;
}

/** True for a failure of the server's disk, as opposed to a fault in the file. */
export function isSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/** Stands for an archive that could not be listed, so that it gets a result like any other file. */
export function createUnreadableFile(name: string, error: unknown): UploadedFile {
  return {
    name,
    openStream: () => Promise.reject(error instanceof Error ? error : new Error(String(error))),
  };
}
