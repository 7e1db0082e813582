import { buildHorseFields } from '@ride/core/test/factories';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createTestSession } from '../../test/createTestSession';
import type { ClientDatabase } from '../database/ClientDatabase';
import { sessions } from '../sessions/sessionSchema';
import {
  canActivateHorse,
  isActiveHorseChoicePending,
  listLockableHorses,
  type HorseLimit,
} from './activeHorse';
import { listHorses } from './horseQueries';
import { createHorse, updateHorse } from './horseWrites';

const CO_RIDER_ID = '7c1f0b52-9a64-4d0e-8b3a-2f5d6e7a8b90';

async function createTwoHorses() {
  const database = await createTestDatabase();
  const atlasId = await createHorse(database, buildHorseFields({ name: 'Atlas' }));
  const juniperId = await createHorse(database, buildHorseFields({ name: 'Juniper' }));
  return { database, atlasId, juniperId };
}

async function listLockedNames(database: ClientDatabase, limit: HorseLimit) {
  return (await listLockableHorses(database, limit))
    .filter((horse) => horse.isLocked)
    .map(({ name }) => name);
}

describe('listLockableHorses', () => {
  it('locks no horse with Premium', async () => {
    const { database } = await createTwoHorses();
    expect(await listLockedNames(database, { hasPremium: true, activeHorseId: null })).toEqual([]);
  });

  it('keeps the last ridden horse active by default', async () => {
    const { database, juniperId } = await createTwoHorses();
    await createTestSession(database, { horseId: juniperId });
    expect(await listLockedNames(database, { hasPremium: false, activeHorseId: null })).toEqual(['Atlas']);
  });

  it('ignores a co-rider’s later ride for the default', async () => {
    const { database, atlasId, juniperId } = await createTwoHorses();
    await createTestSession(database, { horseId: juniperId, localStartDate: '2027-05-13' });
    const { id } = await createTestSession(database, { horseId: atlasId });
    await database.orm.update(sessions).set({ userId: CO_RIDER_ID }).where(eq(sessions.id, id));
    expect(await listLockedNames(database, { hasPremium: false, activeHorseId: null })).toEqual(['Atlas']);
  });

  it('prefers the chosen horse to the last ridden one', async () => {
    const { database, atlasId, juniperId } = await createTwoHorses();
    await createTestSession(database, { horseId: juniperId });
    expect(await listLockedNames(database, { hasPremium: false, activeHorseId: atlasId })).toEqual([
      'Juniper',
    ]);
  });

  it('unlocks the other horse when the chosen one is archived', async () => {
    const { database, atlasId } = await createTwoHorses();
    await updateHorse(database, atlasId, { isArchived: true });
    expect(await listLockedNames(database, { hasPremium: false, activeHorseId: atlasId })).toEqual([]);
  });
});

describe('isActiveHorseChoicePending', () => {
  it.each([
    [false, true],
    [true, false],
  ])('with two horses and hasChoice %s returns %s', async (hasChoice, expected) => {
    const { database, atlasId } = await createTwoHorses();
    const activeHorseId = hasChoice ? atlasId : null;
    const horses = await listLockableHorses(database, { hasPremium: false, activeHorseId });
    expect(isActiveHorseChoicePending(horses, activeHorseId)).toBe(expected);
  });
});

describe('canActivateHorse', () => {
  it.each([
    [false, false, false],
    [true, false, true],
    [false, true, true],
  ])(
    'with hasPremium %s and a horse with isArchived %s returns %s',
    async (hasPremium, isArchived, expected) => {
      const database = await createTestDatabase();
      await createHorse(database, buildHorseFields({ isArchived }));
      expect(canActivateHorse(await listHorses(database), hasPremium)).toBe(expected);
    },
  );
});
