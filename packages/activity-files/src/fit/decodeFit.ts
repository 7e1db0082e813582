import type { ParsedFit } from 'fit-file-parser';
import { Worker } from 'node:worker_threads';
import { ActivityFileError } from '../Activity';

export type FitMessages = Required<Pick<ParsedFit, 'file_ids' | 'records' | 'events' | 'sessions'>>;

const MAX_HEAP_MEGABYTES = 256;

/** The parser is synchronous and keeps every message, so it runs in a thread with a memory limit. */
export function decodeFit(bytes: Uint8Array): Promise<FitMessages> {
  return new Promise((resolve, reject) => {
    const worker = new Worker(new URL('./decodeFitWorker.js', import.meta.url), {
      workerData: new Uint8Array(bytes).buffer,
      execArgv: [],
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
    });
    worker.once('message', resolve);
    worker.once('error', (error) => {
      reject(
        'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY'
          ? new ActivityFileError('too_many_points', `The FIT messages exceed ${MAX_HEAP_MEGABYTES} MB`)
          : new ActivityFileError('damaged', `Truncated or malformed FIT data: ${error.message}`),
      );
    });
  });
}
