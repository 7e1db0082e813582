import { BYTES_PER_MEGABYTE, MAX_ACTIVITY_FILE_MEGABYTES } from '@ride/core/imports/importLimits';
import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { createGunzip } from 'node:zlib';
import { ActivityFileError, type Activity } from './Activity';
import { readFit } from './fit/readFit';
import { XmlActivityReader } from './xml/XmlActivityReader';

const XML_SLICE_BYTE_COUNT = 64 * 1024;
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

function isFit(bytes: Buffer): boolean {
  return bytes.toString('latin1', 8, 12) === '.FIT';
}

async function collectBytes(stream: AsyncIterable<Buffer>, maxMegabytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE)
      throw new ActivityFileError('file_too_large', `The file exceeds ${maxMegabytes} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Reads a file of up to `maxMegabytes`, and decompresses it within the same limit if it is gzipped. */
export async function readFileBytes(
  stream: Readable,
  maxMegabytes = MAX_ACTIVITY_FILE_MEGABYTES,
): Promise<Buffer> {
  const bytes = await collectBytes(stream, maxMegabytes);
  if (!bytes.subarray(0, GZIP_SIGNATURE.length).equals(GZIP_SIGNATURE)) return bytes;
  return collectBytes(createGunzip().end(bytes), maxMegabytes).catch((error: unknown) => {
    throw error instanceof ActivityFileError
      ? error
      : new ActivityFileError('damaged', 'Truncated or malformed gzip data');
  });
}

/** Recognizes GPX, TCX and FIT by content. It yields to the event loop, so other requests continue. */
export async function readActivity(bytes: Buffer): Promise<Activity> {
  if (bytes.length === 0) throw new ActivityFileError('not_an_activity', 'The file is empty');
  if (isFit(bytes)) return readFit(bytes);
  const reader = new XmlActivityReader();
  const decoder = new TextDecoder();
  for (let byteIndex = 0; byteIndex < bytes.length; byteIndex += XML_SLICE_BYTE_COUNT) {
    reader.writeText(
      decoder.decode(bytes.subarray(byteIndex, byteIndex + XML_SLICE_BYTE_COUNT), { stream: true }),
    );
    await setImmediate();
  }
  return reader.finishReading();
}
