import { isUtf8 } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { posix } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ActivityFileError } from '@ride/activity-files/Activity';
import {
  MAX_ACTIVITY_FILE_BYTES,
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_FILE_COUNT,
} from '@ride/core/imports/importLimits';
import { MAX_IMPORT_FILE_NAME_LENGTH } from '@ride/core/imports/importRoutes';
import yauzl, { type Entry, type ZipFile } from 'yauzl';

export interface ImportFile {
  name: string;
  openStream(): Promise<Readable>;
}

// A name that starts with a dot is metadata, such as the ._ride.gpx that macOS adds.
const ACTIVITY_NAME_PATTERN = /^[^.].*\.(gpx|tcx|fit)(\.gz)?$/i;
const ARCHIVE_NAME_PATTERN = /^[^.].*\.zip$/i;
/** Directory entries are not files, but reading them takes time too. */
const MAX_ENTRY_COUNT = 2 * MAX_ARCHIVE_FILE_COUNT;

/** The name is only ever displayed. macOS writes UTF-8 names without the flag that says so. */
function getEntryPath({ generalPurposeBitFlag, fileNameRaw, extraFields }: Entry): string {
  const path = isUtf8(fileNameRaw)
    ? fileNameRaw.toString()
    : yauzl.getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false);
  return path.replaceAll('\\', '/').replaceAll('\0', '');
}

async function openEntry(zipFile: ZipFile, entry: Entry, maxByteCount: number): Promise<Readable> {
  if (entry.isEncrypted()) throw new ActivityFileError('encrypted', 'The entry is encrypted');
  if (entry.uncompressedSize > maxByteCount)
    throw new ActivityFileError('file_too_large', `uncompressedSize exceeds ${maxByteCount} bytes`);
  return zipFile.openReadStreamPromise(entry);
}

/** The activity files of a ZIP, and of the ZIPs directly inside it, as in Garmin's export. */
export class ActivityArchive {
  /** The order is the same every time that the archive is opened. */
  readonly files: ImportFile[] = [];
  private readonly zipFiles: ZipFile[] = [];
  private fileCount = 0;
  private byteCount = 0;

  constructor(private readonly path: string) {}

  /** Throws ActivityFileError past a limit. yauzl checks each entry against the size that it declares. */
  async listFiles(): Promise<void> {
    await this.listZipFile(this.path);
    if (this.files.length === 0)
      throw new ActivityFileError('no_activity_files', 'The archive has no GPX, TCX or FIT entry');
  }

  close(): void {
    for (const zipFile of this.zipFiles) zipFile.close();
  }

  private async listZipFile(path: string): Promise<void> {
    const zipFile = await yauzl.openPromise(path, { autoClose: false, decodeStrings: false });
    this.zipFiles.push(zipFile);
    if (zipFile.entryCount > MAX_ENTRY_COUNT)
      throw new ActivityFileError('too_many_files', `entryCount exceeds ${MAX_ENTRY_COUNT}`);
    for await (const entry of zipFile.eachEntry()) {
      const entryPath = getEntryPath(entry);
      if (entryPath.endsWith('/')) continue;
      this.fileCount += 1;
      if (this.fileCount > MAX_ARCHIVE_FILE_COUNT)
        throw new ActivityFileError('too_many_files', `fileCount exceeds ${MAX_ARCHIVE_FILE_COUNT}`);
      const name = posix.basename(entryPath).slice(0, MAX_IMPORT_FILE_NAME_LENGTH);
      if (ACTIVITY_NAME_PATTERN.test(name)) {
        this.addBytes(entry.uncompressedSize > MAX_ACTIVITY_FILE_BYTES ? 0 : entry.uncompressedSize);
        this.files.push({ name, openStream: () => openEntry(zipFile, entry, MAX_ACTIVITY_FILE_BYTES) });
      } else if (ARCHIVE_NAME_PATTERN.test(name) && path === this.path) {
        this.addBytes(entry.uncompressedSize);
        await this.listInnerArchive(name, zipFile, entry);
      }
    }
  }

  /** An inner archive that cannot be read is listed as one failing file, so that the others continue. */
  private async listInnerArchive(name: string, zipFile: ZipFile, entry: Entry): Promise<void> {
    const innerPath = `${this.path}.${entry.relativeOffsetOfLocalHeader}`;
    try {
      if (!existsSync(innerPath)) {
        const partialPath = `${innerPath}.${randomUUID()}`;
        await pipeline(await openEntry(zipFile, entry, MAX_ARCHIVE_BYTES), createWriteStream(partialPath));
        await rename(partialPath, innerPath);
      }
      await this.listZipFile(innerPath);
    } catch (error) {
      const isPastLimit = this.fileCount > MAX_ARCHIVE_FILE_COUNT || this.byteCount > MAX_ARCHIVE_BYTES;
      if (isPastLimit || isSystemError(error)) throw error;
      this.files.push(createUnreadableFile(name, error));
    }
  }

  private addBytes(byteCount: number): void {
    this.byteCount += byteCount;
    if (this.byteCount > MAX_ARCHIVE_BYTES)
      throw new ActivityFileError('archive_too_large', `The entries exceed ${MAX_ARCHIVE_BYTES} bytes`);
  }
}

/** True for a failure of the server's disk, as opposed to a fault in the file. */
export function isSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/** Stands for an archive that could not be listed, so that it gets a result like any other file. */
export function createUnreadableFile(name: string, error: unknown): ImportFile {
  return {
    name,
    openStream: () => Promise.reject(error instanceof Error ? error : new Error(String(error))),
  };
}
