import { PassThrough, Readable } from 'node:stream';
import yazl from 'yazl';
import { listAccountEntries } from './listAccountEntries';
import { listHorseEntries, type ExportDependencies } from './listHorseEntries';
import { listPlanEntries } from './listPlanEntries';
import { listSessionEntries } from './listSessionEntries';

/** The user's data as a ZIP. A failure destroys the stream, so that no partial archive looks complete. */
export async function createExportStream(
  dependencies: ExportDependencies,
  userId: string,
): Promise<Readable> {
  const { database } = dependencies;
  const entries = [
    ...(await listAccountEntries(database, userId)),
    ...(await listHorseEntries(dependencies, userId)),
    ...(await listPlanEntries(database, userId)),
    ...(await listSessionEntries(database, userId)),
  ];
  const zipFile = new yazl.ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const abortExport = (error: Error) => output.destroy(error);
  zipFile.on('error', abortExport);
  for (const entry of entries) {
    zipFile.addReadStreamLazy(entry.path, (provideStream) =>
      provideStream(null, Readable.from(entry.readContent(), { objectMode: false }).on('error', abortExport)),
    );
  }
  zipFile.end();
  return output;
}
