import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import yazl from 'yazl';

export function buildZip(files: Record<string, string | Buffer>, { compress = true } = {}): Promise<Buffer> {
  const zipFile = new yazl.ZipFile();
  for (const [path, content] of Object.entries(files))
    zipFile.addBuffer(Buffer.from(content), path, { compress });
  zipFile.end();
  return buffer(zipFile.outputStream);
}

export async function readZip(bytes: Buffer): Promise<Map<string, Buffer>> {
  const zipFile = await yauzl.fromBufferPromise(bytes);
  const files = new Map<string, Buffer>();
  for await (const entry of zipFile.eachEntry())
    files.set(entry.fileName, await buffer(await zipFile.openReadStreamPromise(entry)));
  return files;
}
