// The entry point of a worker thread. It is JavaScript because Node 20 loads no TypeScript in a worker.
import FitParser from 'fit-file-parser';
import { parentPort, workerData } from 'node:worker_threads';

const files = await new FitParser({ force: true }).parseFilesAsync(workerData);
parentPort.postMessage({
  file_ids: files.flatMap((file) => file.file_ids ?? []),
  records: files.flatMap((file) => file.records ?? []),
  events: files.flatMap((file) => file.events ?? []),
  sessions: files.flatMap((file) => file.sessions ?? []),
});
