import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import { accountJobs } from '../features/accounts/accountJobs';
import { challengeJobs } from '../features/challenges/challengeJobs';
import { importJobs } from '../features/imports/importJobs';
import { locationShareJobs } from '../features/location-shares/locationShareJobs';
import { photoJobs } from '../features/photos/photoJobs';
import { getLoggableError } from '../http/errors';
import type { ServerDependencies } from '../ServerDependencies';
import { enqueueJob, type Job } from './Job';

const JOBS: Job[] = [...accountJobs, ...challengeJobs, ...importJobs, ...locationShareJobs, ...photoJobs];
const JOB_CONCURRENCY = 2;
const RESTART_DELAY_MS = 2000;
const LOG_METHODS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

export function createTaskList(dependencies: ServerDependencies): TaskList {
  const runJob = (job: Job, payload: unknown) =>
    job.run(dependencies, payload).catch((error: unknown) => {
      // graphile-worker logs and stores the error, so it must not hold query parameters.
      throw Object.assign(new Error(), getLoggableError(error));
    });
  return Object.fromEntries(JOBS.map((job) => [job.name, (payload: unknown) => runJob(job, payload)]));
}

/** Runs jobs until `stop`. graphile-worker shuts down when an outage keeps it from recording a result, so it is restarted. */
export function startJobRunner(pool: pg.Pool, dependencies: ServerDependencies, log: FastifyBaseLogger) {
  const events: WorkerEvents = new EventEmitter();
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, 'abort');
  const cronItems = JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));

  async function runUntilShutdown(): Promise<void> {
    for (const { task } of cronItems) await enqueueJob(dependencies.database, task, {}, { jobKey: task });
    const runner = await run({
      pgPool: pool,
      events,
      concurrency: JOB_CONCURRENCY,
      noHandleSignals: true,
      taskList: createTaskList(dependencies),
      parsedCronItems: parseCronItems(cronItems),
      logger: new Logger(() => (level, message) => log[LOG_METHODS[level]](message)),
      // Without batching, a failure to record a result is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    // runner.promise can stay pending after several results failed to be recorded, so the event ends this run too.
    await Promise.race([runner.promise, once(events, 'pool:gracefulShutdown'), stopRequest]);
    // stop() rejects when the runner has stopped by itself.
    await Promise.allSettled([runner.stop()]);
  }

  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      await runUntilShutdown().catch((error: unknown) =>
        log.error({ error: getLoggableError(error) }, 'job runner failed'),
      );
      await Promise.race([setTimeout(RESTART_DELAY_MS), stopRequest]);
    }
  }

  const supervision = superviseRunner();
  return {
    events,
    /** Resolves when the running jobs have finished. */
    stop(): Promise<void> {
      stopController.abort();
      return supervision;
    },
  };
}
