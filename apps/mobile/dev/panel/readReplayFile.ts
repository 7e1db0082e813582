import { convertActivity } from '@ride/activity-files/convertActivity';
import { readMotionCsv } from '@ride/activity-files/readMotionCsv';
import { readXmlActivity } from '@ride/activity-files/xml/XmlActivityReader';
import type { Replay } from '../fakes/createReplaySource';

/** Reads a motion CSV, GPX or TCX file, gzipped or not. */
export async function readReplayFile(file: File): Promise<Replay> {
  const isGzipped = /\.gz$/i.test(file.name);
  const stream = isGzipped ? file.stream().pipeThrough(new DecompressionStream('gzip')) : file.stream();
  const text = await new Response(stream).text();
  return /\.csv(\.gz)?$/i.test(file.name)
    ? { motionSamples: readMotionCsv(text), locationFixes: [] }
    : { motionSamples: [], locationFixes: convertActivity(readXmlActivity(text)).fixes };
}
