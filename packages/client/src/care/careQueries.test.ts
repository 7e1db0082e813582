import { buildCareFields } from '@ride/core/test/buildCareFields';
import { buildHorseFields } from '@ride/core/test/factories';
import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createHorse, deleteHorse, updateHorse } from '../horses/horseWrites';
import { listScheduledCare } from './careQueries';
import { createCareEvent } from './careWrites';

async function createHorseWithFarrierVisit() {
  const database = await createTestDatabase();
  const horseId = await createHorse(database, buildHorseFields());
  await createCareEvent(database, buildCareFields(horseId));
  return { database, horseId };
}

describe('listScheduledCare', () => {
  it.each([
    ['a later entry', { doneOn: '2027-05-14', nextDueDate: '2027-06-25' }, ['2027-06-25']],
    ['a later entry without a due date', { doneOn: '2027-05-14', nextDueDate: null }, []],
    ['an earlier entry', { doneOn: '2027-02-26', nextDueDate: '2027-04-09' }, ['2027-05-21']],
    [
      'a newer entry of the same day',
      { createdAt: '2027-05-15T08:00:00.000Z', nextDueDate: '2027-05-28' },
      ['2027-05-28'],
    ],
    ['an entry of another type', { type: 'vet', nextDueDate: '2027-05-20' }, ['2027-05-20', '2027-05-21']],
  ] as const)('returns the current due dates after %s', async (_, overrides, expectedDates) => {
    const { database, horseId } = await createHorseWithFarrierVisit();
    await createCareEvent(database, buildCareFields(horseId, overrides));
    expect((await listScheduledCare(database)).map((care) => care.nextDueDate)).toEqual(expectedDates);
  });

  it('omits an archived horse', async () => {
    const { database, horseId } = await createHorseWithFarrierVisit();
    await updateHorse(database, horseId, { isArchived: true });
    expect(await listScheduledCare(database)).toEqual([]);
  });

  it('omits a deleted horse', async () => {
    const { database, horseId } = await createHorseWithFarrierVisit();
    await deleteHorse(database, horseId);
    expect(await listScheduledCare(database)).toEqual([]);
  });
});
