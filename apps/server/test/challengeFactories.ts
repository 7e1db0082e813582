import { randomUUID } from 'node:crypto';
import { findChallenge } from '@ride/client/challenges/challengeQueries';
import { createChallenge, joinChallenge } from '@ride/client/challenges/challengeWrites';
import type { HeadlessPhone } from '../dev/createHeadlessPhone';
import { challenges } from '../src/features/challenges/challengeSchema';
import { closeChallenges } from '../src/features/challenges/closeChallenges';
import { createEvent, type EventFields } from '../src/features/challenges/eventService';
import type { TestServer } from './startTestServer';

export const WEEKEND_DATES = { startsOn: '2027-05-14', endsOn: '2027-05-16' };

/** 10 km over the three days from TEST_INSTANT. */
export async function createTestEvent(server: TestServer, overrides: Partial<EventFields> = {}) {
  const fields = {
    slug: randomUUID(),
    title: 'Bluebell Weekend',
    targetValue: 10,
    ...WEEKEND_DATES,
    ...overrides,
  };
  return { slug: fields.slug, challengeId: await createEvent(server.database, fields) };
}

export async function joinSyncedChallenge(phone: HeadlessPhone, challengeId: string) {
  await joinChallenge(phone.database, challengeId);
  await phone.sync();
}

export async function pullChallenge(phone: HeadlessPhone, challengeId: string) {
  await phone.sync();
  return findChallenge(phone.database, { challengeId });
}

/** Invites the friend to a head-to-head on distance over WEEKEND_DATES, and returns its id. */
export async function createHeadToHead(phone: HeadlessPhone, friend: HeadlessPhone) {
  const challengeId = await createChallenge(phone.database, {
    kind: 'head_to_head',
    title: 'Furthest this weekend',
    metric: 'distance_km',
    opponentId: friend.userId,
    ...WEEKEND_DATES,
  });
  await phone.sync();
  return challengeId;
}

/** Sets the clock to the first instant at which WEEKEND_DATES are due, and runs the closing. */
export async function closeWeekendChallenges(server: TestServer) {
  server.clock.setInstant('2027-05-20T12:00:00.000Z');
  await closeChallenges(server.database, server.clock.getNowMs());
}

/** Events and monthly challenges of earlier tests reach every rider of the same server. */
export async function deleteAllChallenges(server: TestServer) {
  await server.database.delete(challenges);
}
