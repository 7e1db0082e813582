import { sql } from 'drizzle-orm';
import type { Database } from '../database/Database';
import type { ServerDependencies } from '../ServerDependencies';

/** A background task. It is idempotent, because graphile-worker retries a job whose instance died. */
export interface Job {
  name: string;
  /** A cron pattern in UTC. A scheduled job also runs when an instance starts, to catch up after downtime. */
  schedule?: string;
  run(dependencies: ServerDependencies, payload: unknown): Promise<void>;
}

interface JobOptions {
  /** Jobs of one queue run in turn. */
  queueName?: string;
  /** Replaces a waiting job with the same key. */
  jobKey?: string;
}

/** Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob(
  database: Database,
  jobName: string,
  payload: object,
  { queueName, jobKey }: JobOptions = {},
): Promise<void> {
  await database.execute(sql`select graphile_worker.add_job(${jobName}, ${JSON.stringify(payload)}::json,
    queue_name => ${queueName ?? null}, job_key => ${jobKey ?? null})`);
}
