import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createTestSession } from '../../test/createTestSession';
import type { ClientDatabase } from '../database/ClientDatabase';
import { deleteSession } from '../sessions/sessionWrites';
import { listPersonalBests, listSessionBestMetrics } from './bestQueries';

async function findRideBest(database: ClientDatabase, metric: string) {
  const bests = await listPersonalBests(database, { type: 'all' });
  return bests.find((best) => best.kind === 'ride' && best.metric === metric);
}

describe('listPersonalBests', () => {
  it('falls back to the next session when the best is deleted', async () => {
    const database = await createTestDatabase();
    await createTestSession(database, { distanceM: 4000 });
    const longest = await createTestSession(database, { distanceM: 9000 });
    await deleteSession(database, longest.id);
    expect(await findRideBest(database, 'distanceM')).toMatchObject({ value: 4000 });
  });

  it('ignores a speed measured with weak GPS', async () => {
    const database = await createTestDatabase();
    await createTestSession(database, { maxSpeedMps: 4 });
    await createTestSession(database, { maxSpeedMps: 20, hasWeakGps: true });
    expect(await findRideBest(database, 'maxSpeedMps')).toMatchObject({ value: 4 });
  });

  it('does not count a bike ride as the longest ride', async () => {
    const database = await createTestDatabase();
    await createTestSession(database, { distanceM: 4000 });
    await createTestSession(database, { kind: 'bike', distanceM: 50_000 });
    expect(await findRideBest(database, 'distanceM')).toMatchObject({ value: 4000 });
  });

  it('gives a tie to the earlier session', async () => {
    const database = await createTestDatabase();
    const earlier = await createTestSession(database, { startedAt: '2027-05-14T06:00:00.000Z' });
    await createTestSession(database, { startedAt: '2027-05-14T07:00:00.000Z' });
    expect(await findRideBest(database, 'distanceM')).toMatchObject({ sessionId: earlier.id });
  });
});

describe('listSessionBestMetrics', () => {
  it('returns the metrics that exceed every other session', async () => {
    const database = await createTestDatabase();
    await createTestSession(database);
    const session = await createTestSession(database, { distanceM: 5000, climbM: 10 });
    expect(await listSessionBestMetrics(database, session)).toEqual(['distanceM']);
  });

  it('returns nothing for the first session', async () => {
    const database = await createTestDatabase();
    expect(await listSessionBestMetrics(database, await createTestSession(database))).toEqual([]);
  });
});
