import type { SessionFields } from '@ride/core/sessions/session';
import { buildHorseFields, buildSessionFields } from '@ride/core/test/factories';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { v4 as createUuid } from 'uuid';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import { horseAccess } from '../access/accessSchema';
import type { ClientDatabase } from '../database/ClientDatabase';
import { horses } from '../horses/horseSchema';
import { createHorse, deleteHorse } from '../horses/horseWrites';
import {
  countSessionsBefore,
  hasAnySession,
  listSessionPage,
  type SessionPageRequest,
} from './listSessionPage';
import { sessions } from './sessionSchema';
import { createSession } from './sessionWrites';
import { summarizeWeek } from './summarizeWeek';

const ALL = { type: 'all' } as const;

let database: ClientDatabase;
beforeEach(async () => {
  database = await createTestDatabase();
});

function insertSession(date: string, overrides: Partial<SessionFields> = {}) {
  const fields = buildSessionFields({
    localStartDate: date,
    startedAt: `${date}T09:00:00.000Z`,
    ...overrides,
  });
  return createSession(database, { ...fields, id: createUuid() }, []);
}

function listPage(request: Partial<SessionPageRequest> = {}) {
  return listSessionPage(database, { scope: ALL, startDate: null, cursor: null, ...request });
}

async function listDates(request?: Partial<SessionPageRequest>) {
  return (await listPage(request)).sessions.map(({ localStartDate }) => localStartDate);
}

describe('listSessionPage', () => {
  it('lists the newest session first', async () => {
    for (const date of ['2027-05-02', '2027-05-09', '2027-05-01']) await insertSession(date);

    expect(await listDates()).toEqual(['2027-05-09', '2027-05-02', '2027-05-01']);
  });

  it('lists each session once when equal start times span two pages', async () => {
    for (let index = 0; index < 25; index += 1) await insertSession('2027-05-02');

    const firstPage = await listPage();
    const secondPage = await listPage({ cursor: firstPage.nextCursor });

    const ids = [...firstPage.sessions, ...secondPage.sessions].map(({ id }) => id);
    expect(ids.sort()).toEqual((await database.orm.select().from(sessions)).map(({ id }) => id).sort());
  });

  it('returns no cursor with the last page', async () => {
    await insertSession('2027-05-02');

    expect((await listPage()).nextCursor).toBeNull();
  });

  it('includes startDate and nothing before it', async () => {
    for (const date of ['2027-04-14', '2027-04-15']) await insertSession(date);

    expect(await listDates({ startDate: '2027-04-15' })).toEqual(['2027-04-15']);
  });

  it('leaves rides out of the fitness scope', async () => {
    await insertSession('2027-05-01');
    await insertSession('2027-05-02', { kind: 'run' });

    expect(await listDates({ scope: { type: 'fitness' } })).toEqual(['2027-05-02']);
  });

  it('leaves a ride that started without access out of its horse’s scope', async () => {
    const horseId = createUuid();
    await insertSession('2027-05-01', { horseId });
    await database.orm.update(sessions).set({ isInHorseHistory: false });

    expect(await listDates({ scope: { type: 'horse', horseId } })).toEqual([]);
  });

  it('keeps the horseId of a ride whose horse was deleted', async () => {
    const horseId = await createHorse(database, buildHorseFields());
    await insertSession('2027-05-01', { horseId });

    await deleteHorse(database, horseId);

    expect((await listPage()).sessions).toMatchObject([{ horseId, horse: null }]);
  });

  it('reports the sync state of a session that is not uploaded', async () => {
    await insertSession('2027-05-01');

    expect((await listPage()).sessions).toMatchObject([{ syncState: 'local' }]);
  });
});

it('counts the sessions before startDate', async () => {
  for (const date of ['2026-01-01', '2027-04-14', '2027-04-15']) await insertSession(date);

  expect(await countSessionsBefore(database, ALL, '2027-04-15')).toBe(2);
});

it.each([
  { role: 'co_rider', hasSession: true },
  { role: 'trainer', hasSession: false },
] as const)(
  'returns hasAnySession $hasSession for the $role of another rider’s ridden horse',
  async ({ role, hasSession }) => {
    const ownerId = createUuid();
    const horseId = await createHorse(database, buildHorseFields());
    await insertSession('2027-05-01', { horseId });
    await database.orm.update(horses).set({ ownerId });
    await database.orm.update(sessions).set({ userId: ownerId });
    await database.orm.insert(horseAccess).values({
      id: createUuid(),
      ownerId,
      granteeId: database.accountId,
      grantedAt: TEST_INSTANT,
      horseId,
      role,
    });

    expect(await hasAnySession(database)).toBe(hasSession);
  },
);

describe('summarizeWeek', () => {
  it('sums moving time from Monday to Sunday', async () => {
    for (const day of ['09', '10', '10', '16', '17']) await insertSession(`2027-05-${day}`);

    const { days } = await summarizeWeek(database, ALL, '2027-05-10');

    expect(days.map(({ movingSec }) => movingSec)).toEqual([3600, 0, 0, 0, 0, 0, 1800]);
  });

  it('keeps the distance of runs apart from that of rides', async () => {
    await insertSession('2027-05-10', { kind: 'run', distanceM: 5000 });
    await insertSession('2027-05-11');

    expect((await summarizeWeek(database, ALL, '2027-05-10')).kinds).toEqual([
      { kind: 'ride', sessionCount: 1, distanceM: 4000 },
      { kind: 'run', sessionCount: 1, distanceM: 5000 },
    ]);
  });
});
