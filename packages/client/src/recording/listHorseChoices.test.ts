import { buildHorseFields, buildSessionFields } from '@ride/core/test/factories';
import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import { expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createHorse } from '../horses/horseWrites';
import { sessions } from '../sessions/sessionSchema';
import { createSession } from '../sessions/sessionWrites';
import { listHorseChoices } from './listHorseChoices';

const PREMIUM = { hasPremium: true, activeHorseId: null };

/** The rider rode Atlas on 10 May and Juniper on 12 May. Another rider rode Atlas on 14 May. */
async function createStable() {
  const database = await createTestDatabase();
  const createdAt = '2027-01-01T00:00:00.000Z';
  const atlasId = await createHorse(database, buildHorseFields({ name: 'Atlas', createdAt }));
  const juniperId = await createHorse(database, buildHorseFields({ name: 'Juniper', createdAt }));
  const rides = [
    { horseId: atlasId, localStartDate: '2027-05-10', userId: database.accountId },
    { horseId: juniperId, localStartDate: '2027-05-12', userId: database.accountId },
    { horseId: atlasId, localStartDate: '2027-05-14', userId: createUuid() },
  ];
  for (const { userId, ...fields } of rides) {
    const id = createUuid();
    const startedAt = `${fields.localStartDate}T07:00:00.000Z`;
    await createSession(database, { ...buildSessionFields({ ...fields, startedAt }), id }, []);
    await database.orm.update(sessions).set({ userId }).where(eq(sessions.id, id));
  }
  return { database, atlasId, juniperId };
}

it('orders the horses by the rider’s own rides, and dates them by anyone’s', async () => {
  const { database } = await createStable();
  expect(await listHorseChoices(database, PREMIUM, null)).toMatchObject([
    { name: 'Juniper', lastRideDate: '2027-05-12' },
    { name: 'Atlas', lastRideDate: '2027-05-14' },
  ]);
});

it('lists the offered horse first', async () => {
  const { database, atlasId } = await createStable();
  expect(await listHorseChoices(database, PREMIUM, atlasId)).toMatchObject([
    { name: 'Atlas' },
    { name: 'Juniper' },
  ]);
});

it('lists a locked horse last, even when it is offered', async () => {
  const { database, atlasId, juniperId } = await createStable();
  const choices = await listHorseChoices(database, { hasPremium: false, activeHorseId: atlasId }, juniperId);
  expect(choices).toMatchObject([{ name: 'Atlas' }, { name: 'Juniper', isLocked: true }]);
});
