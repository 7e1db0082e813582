import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import { accountJobs } from '../features/accounts/accountJobs';
import { challengeJobs } from '../features/challenges/challengeJobs';
import { importJobs } from '../features/imports/importJobs';
import { locationShareJobs } from '../features/location-shares/locationShareJobs';
import { photoJobs } from '../features/photos/photoJobs';
import { getLoggableError } from '../http/errors';
import type { ServerDependencies } from '../ServerDependencies';
import type { Job } from './Job';

const JOBS: Job[] = [...accountJobs, ...challengeJobs, ...importJobs, ...locationShareJobs, ...photoJobs];
const JOB_CONCURRENCY = 2;
const LOG_METHODS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

export function createTaskList(dependencies: ServerDependencies): TaskList {
  const runJob = (job: Job, payload: unknown) =>
    job.run(dependencies, payload).catch((error: unknown) => {
      // graphile-worker logs and stores the error, so it must not hold query parameters.
      throw Object.assign(new Error(), getLoggableError(error));
    });
  return Object.fromEntries(JOBS.map((job) => [job.name, (payload: unknown) => runJob(job, payload)]));
}

export async function startJobRunner(
  pool: pg.Pool,
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(() => (level, message) => log[LOG_METHODS[level]](message)),
  });
  for (const { task } of cronItems) {
    await runner.addJob(task, {}, { jobKey: task });
  }
  return runner;
}
