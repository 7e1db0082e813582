import { toLocalDate } from '@ride/core/time/localDates';
import { getIsoWeekNumber } from '@ride/core/training/trainingWeeks';
import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createTestSession } from '../../test/createTestSession';
import { getHorseLevel, getMonthlyRecap, getTrainingSummary } from './statsQueries';

const ALL = { type: 'all' } as const;
const HORSE_ID = '5b0d7a54-3c1e-4f5a-9d52-0c6f6f1f2a10';

/** Each session is a 30-minute ride with a load of 40. */
async function createDatabaseWithRides(localStartDates: string[]) {
  const database = await createTestDatabase();
  for (const localStartDate of localStartDates) await createTestSession(database, { localStartDate });
  return database;
}

describe('getMonthlyRecap', () => {
  it('counts a ride at 2024-12-31T23:00Z in Paris in January 2025', async () => {
    const database = await createDatabaseWithRides([
      toLocalDate(Date.parse('2024-12-31T23:00Z'), 'Europe/Paris'),
    ]);
    expect(await getMonthlyRecap(database, ALL, '2025-01-01', '2027-05-14')).toMatchObject({
      rides: { sessionCount: 1, distanceM: 4000 },
      previous: { rides: { sessionCount: 0 } },
    });
  });

  it.each([
    ['the same days of April while May is in progress', '2027-05-14', 1],
    ['all of April once May has ended', '2027-06-01', 2],
  ])('compares May with %s', async (_, today, expectedCount) => {
    const database = await createDatabaseWithRides(['2027-04-14', '2027-04-15']);
    const recap = await getMonthlyRecap(database, ALL, '2027-05-01', today);
    expect(recap.previous.rides.sessionCount).toBe(expectedCount);
  });

  it('keeps fitness sessions out of the riding totals', async () => {
    const database = await createTestDatabase();
    await createTestSession(database, { kind: 'run' });
    expect(await getMonthlyRecap(database, ALL, '2027-05-01', '2027-05-14')).toMatchObject({
      rides: { movingSec: 0 },
      fitness: { movingSec: 1800 },
    });
  });
});

describe('getTrainingSummary', () => {
  it('puts 2027-01-01 in ISO week 53 of 2026', async () => {
    const database = await createDatabaseWithRides(['2027-01-01']);
    const { weeks } = await getTrainingSummary(database, ALL, '2027-01-10');
    const loadedWeeks = weeks.filter(({ load }) => load.walk > 0);
    expect(loadedWeeks.map(({ startDate }) => [startDate, getIsoWeekNumber(startDate)])).toEqual([
      ['2026-12-28', 53],
    ]);
  });

  it('sums the load of a week from Monday to Sunday by gait', async () => {
    const database = await createDatabaseWithRides(['2027-05-09', '2027-05-10', '2027-05-16']);
    const { weeks } = await getTrainingSummary(database, ALL, '2027-05-16');
    expect(weeks.at(-1)?.load).toEqual({ walk: 40, trot: 40, canter: 0, fitness: 0 });
  });

  it('compares the last 7 days with the average of the 4 weeks before', async () => {
    const database = await createDatabaseWithRides(['2027-04-09', '2027-04-10', '2027-05-07', '2027-05-08']);
    const { trend } = await getTrainingSummary(database, ALL, '2027-05-14');
    expect(trend).toEqual({ recentLoad: 40, baselineLoad: 20, direction: 'heavier' });
  });

  it.each([
    ['13 days', ['2027-05-02', '2027-05-09'], { baselineLoad: null, direction: null }],
    ['14 days', ['2027-05-01', '2027-05-08'], { baselineLoad: 40, direction: 'steady' }],
    ['21 days', ['2027-04-24', '2027-05-01', '2027-05-08'], { baselineLoad: 40, direction: 'steady' }],
  ])('leaves the time before a history of %s out of the baseline', async (_, rideDates, expectedTrend) => {
    const database = await createDatabaseWithRides(rideDates);
    const { trend } = await getTrainingSummary(database, ALL, '2027-05-14');
    expect(trend).toMatchObject(expectedTrend);
  });

  it.each([
    [1439, 'lighter'],
    [1440, 'steady'],
    [2160, 'steady'],
    [2161, 'heavier'],
  ])('rates %i seconds after a week of 1800 as %s', async (movingSec, expectedDirection) => {
    const database = await createTestDatabase();
    await createTestSession(database, { localStartDate: '2027-05-01', movingSec: 1800, trotSec: 0 });
    await createTestSession(database, { localStartDate: '2027-05-14', movingSec, trotSec: 0 });
    const { trend } = await getTrainingSummary(database, ALL, '2027-05-14');
    expect(trend.direction).toBe(expectedDirection);
  });
});

describe('getHorseLevel', () => {
  it('rounds down the points of the summed moving time, not of each ride', async () => {
    const database = await createTestDatabase();
    await createTestSession(database, { horseId: HORSE_ID, movingSec: 30_300 });
    await createTestSession(database, { horseId: HORSE_ID, movingSec: 30_300 });
    expect(await getHorseLevel(database, HORSE_ID)).toEqual({ level: 2, pointsInLevel: 1 });
  });
});
