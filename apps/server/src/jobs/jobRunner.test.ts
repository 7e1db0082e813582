import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer';
import { enqueueJob } from './Job';
import { startJobRunner } from './jobRunner';

const { app, pool, database, dependencies } = await setUpTestServer();

it('runs jobs again after it has failed to record a result', async () => {
  await database.execute(sql`
    create function refuse_deletion() returns trigger language plpgsql as 'begin raise exception ''outage''; end';
    create trigger outage before delete on graphile_worker._private_jobs execute function refuse_deletion()`);
  const runner = startJobRunner(pool, dependencies, app.log.child({}, { level: 'silent' }));
  onTestFinished(() => runner.stop());
  await once(runner.events, 'pool:gracefulShutdown:complete');
  await database.execute(sql`drop function refuse_deletion cascade`);
  const completedPayloads: unknown[] = [];
  runner.events.on('job:success', ({ job }) => completedPayloads.push(job.payload));

  await enqueueJob(database, 'maintain_imports', { isAfterOutage: true });

  await expect.poll(() => completedPayloads, { timeout: 30_000 }).toContainEqual({ isAfterOutage: true });
});
