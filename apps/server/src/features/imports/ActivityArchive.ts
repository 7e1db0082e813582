import { isUtf8 } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { readFile, rename } from 'node:fs/promises';
import { posix } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ActivityFileError } from '@ride/activity-files/Activity';
import { readHealthRouteSports } from '@ride/activity-files/readHealthRouteSports';
import {
  BYTES_PER_MEGABYTE,
  MAX_ACTIVITY_FILE_BYTES,
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_FILE_COUNT,
} from '@ride/core/imports/importLimits';
import { MAX_IMPORT_FILE_NAME_LENGTH } from '@ride/core/imports/importRoutes';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { z } from 'zod';
import { createUnreadableFile, isSystemError, type UploadedFile } from './UploadedFile';

// A name that starts with a dot is metadata, such as the ._ride.gpx that macOS adds.
const ACTIVITY_NAME_PATTERN = /^[^.].*\.(gpx|tcx|fit)(\.gz)?$/i;
const ARCHIVE_NAME_PATTERN = /^[^.].*\.zip$/i;
/** The name of export.xml is localized. export_cda.xml beside it holds no workouts. */
const HEALTH_EXPORT_PATH_PATTERN = /(^|\/)apple_health_export\/(?!export_cda)[^./][^/]*\.xml$/;
const MAX_HEALTH_EXPORT_BYTES = 8192 * BYTES_PER_MEGABYTE;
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
  if (entry.uncompressedSize > maxByteCount) {
    const reason = maxByteCount === MAX_ACTIVITY_FILE_BYTES ? 'file_too_large' : 'archive_too_large';
    throw new ActivityFileError(reason, `uncompressedSize exceeds ${maxByteCount} bytes`);
  }
  return zipFile.openReadStreamPromise(entry);
}

/** Several jobs open one archive, some at the same time, so the file appears only when it is complete. */
async function writeFileOnce(path: string, openContent: () => Promise<Readable>): Promise<void> {
  if (existsSync(path)) return;
  const partialPath = `${path}.${randomUUID()}`;
  await pipeline(await openContent(), createWriteStream(partialPath));
  await rename(partialPath, path);
}

/** The activity files of a ZIP, and of the ZIPs directly inside it, as in Garmin's export. */
export class ActivityArchive {
  /** The order is the same every time that the archive is opened. */
  readonly files: UploadedFile[] = [];
  private readonly zipFiles: ZipFile[] = [];
  private openHealthExport: (() => Promise<Readable>) | undefined;
  private fileCount = 0;
  private byteCount = 0;

  constructor(private readonly path: string) {}

  /** Throws ActivityFileError past a limit. yauzl checks each entry against the size that it declares. */
  async listFiles(): Promise<void> {
    await this.listZipFile(this.path);
    if (this.files.length === 0)
      throw new ActivityFileError('no_activity_files', 'The archive has no GPX, TCX or FIT entry');
    if (this.openHealthExport) await this.addHealthSports(this.openHealthExport);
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
      } else if (HEALTH_EXPORT_PATH_PATTERN.test(entryPath)) {
        this.openHealthExport = () => openEntry(zipFile, entry, MAX_HEALTH_EXPORT_BYTES);
      }
    }
  }

  /** An inner archive that cannot be read is listed as one failing file, so that the others continue. */
  private async listInnerArchive(name: string, zipFile: ZipFile, entry: Entry): Promise<void> {
    const innerPath = `${this.path}.${entry.relativeOffsetOfLocalHeader}`;
    try {
      await writeFileOnce(innerPath, () => openEntry(zipFile, entry, MAX_ARCHIVE_BYTES));
      await this.listZipFile(innerPath);
    } catch (error) {
      const isPastLimit = this.fileCount > MAX_ARCHIVE_FILE_COUNT || this.byteCount > MAX_ARCHIVE_BYTES;
      if (isPastLimit || isSystemError(error)) throw error;
      this.files.push(createUnreadableFile(name, error));
    }
  }

  private async addHealthSports(openHealthExport: () => Promise<Readable>): Promise<void> {
    const sportsPath = `${this.path}.sports`;
    await writeFileOnce(sportsPath, async () => {
      const fileNames = new Set(this.files.map((file) => file.name));
      const sports = await readHealthRouteSports(await openHealthExport(), fileNames);
      return Readable.from(JSON.stringify(Object.fromEntries(sports)));
    });
    const sports = z.record(z.string(), z.string()).parse(JSON.parse(await readFile(sportsPath, 'utf8')));
    for (const file of this.files) file.sport = sports[file.name];
  }

  private addBytes(byteCount: number): void {
    this.byteCount += byteCount;
    if (this.byteCount > MAX_ARCHIVE_BYTES)
      throw new ActivityFileError('archive_too_large', `The entries exceed ${MAX_ARCHIVE_BYTES} bytes`);
  }
}
