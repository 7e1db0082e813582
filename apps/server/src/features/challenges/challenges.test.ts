import { listChallenges, listUnshownBadges } from '@ride/client/challenges/challengeQueries';
import {
  createChallenge,
  deleteChallenge,
  joinChallenge,
  leaveChallenge,
  markBadgeShown,
} from '@ride/client/challenges/challengeWrites';
import { deleteSession } from '@ride/client/sessions/sessionWrites';
import { listRejectedMutations } from '@ride/client/sync/syncQueries';
import { enqueueMutation } from '@ride/client/sync/writeMutation';
import { getChallengeEntryId } from '@ride/core/challenges/challenge';
import { countParticipantsRoute } from '@ride/core/challenges/challengeRoutes';
import { describe, expect, it } from 'vitest';
import { createHeadlessPhone, type HeadlessPhone } from '../../../dev/createHeadlessPhone';
import {
  closeWeekendChallenges,
  createTestEvent,
  joinSyncedChallenge,
  pullChallenge,
  WEEKEND_DATES,
} from '../../../test/challengeFactories';
import { createLocalSession, createRider, createSyncedSession } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { closeChallenges } from './closeChallenges';
import { generateMonthlyChallenges } from './generateMonthlyChallenges';

const server = await setUpTestServer();

async function createParticipant() {
  const rider = await createRider(server);
  const { challengeId } = await createTestEvent(server);
  await joinSyncedChallenge(rider, challengeId);
  return { rider, challengeId };
}

const countParticipants = (phone: HeadlessPhone, challengeId: string) =>
  phone.apiClient.request(countParticipantsRoute, { params: { challengeId } });

describe('joining', () => {
  it('counts a ride from before joining', async () => {
    const rider = await createRider(server);
    const { challengeId } = await createTestEvent(server);
    await createSyncedSession(rider);

    await joinChallenge(rider.database, challengeId);

    expect(await pullChallenge(rider, challengeId)).toMatchObject({ hasJoined: true, progress: 4 });
  });

  it.each([
    ['2027-05-14', true],
    ['2027-05-15', false],
  ])('on 14 May with joinOpensOn %s, hasJoined becomes %s', async (joinOpensOn, hasJoined) => {
    const rider = await createRider(server);
    const { challengeId } = await createTestEvent(server, { joinOpensOn });

    await joinChallenge(rider.database, challengeId);

    expect(await pullChallenge(rider, challengeId)).toMatchObject({ hasJoined });
  });

  it('rejects a closed event', async () => {
    const { challengeId } = await createTestEvent(server);
    await closeWeekendChallenges(server);
    const rider = await createRider(server);

    await joinSyncedChallenge(rider, challengeId);

    expect(await listRejectedMutations(rider.database)).toMatchObject([{ code: 'challenge_not_open' }]);
  });

  it('creates one entry when two phones join', async () => {
    const { rider, challengeId } = await createParticipant();

    await joinSyncedChallenge(await createHeadlessPhone(server, rider.userId), challengeId);

    expect(await countParticipants(await createRider(server), challengeId)).toEqual({ otherRiderCount: 1 });
  });

  it('removes the entry on leaving', async () => {
    const { rider, challengeId } = await createParticipant();

    await leaveChallenge(rider.database, challengeId);

    expect(await pullChallenge(rider, challengeId)).toMatchObject({ hasJoined: false });
  });

  it.each(['challengeEntry.delete', 'challengeEntry.markBadgeShown'] as const)(
    'ignores %s of another rider’s entry',
    async (type) => {
      const { rider, challengeId } = await createParticipant();
      const other = await createRider(server);

      await enqueueMutation(other.database, { type, rowId: getChallengeEntryId(challengeId, rider.userId) });
      await other.sync();

      expect(await pullChallenge(rider, challengeId)).toMatchObject({ hasJoined: true, badgeShown: false });
    },
  );

  it('does not let a rider delete an event', async () => {
    const { rider, challengeId } = await createParticipant();

    await deleteChallenge(rider.database, challengeId);

    expect(await pullChallenge(rider, challengeId)).not.toBeNull();
  });
});

describe('a badge', () => {
  it('is due before the ride is uploaded', async () => {
    const { rider, challengeId } = await createParticipant();

    await createLocalSession(rider, { distanceM: 10_200 });

    expect(await listUnshownBadges(rider.database)).toMatchObject([{ id: challengeId }]);
  });

  it('is not due on a second phone after it was shown', async () => {
    const { rider, challengeId } = await createParticipant();
    await createLocalSession(rider, { distanceM: 10_200 });
    await markBadgeShown(rider.database, challengeId);
    await rider.sync();
    const secondPhone = await createHeadlessPhone(server, rider.userId);

    await secondPhone.sync();

    expect(await listUnshownBadges(secondPhone.database)).toEqual([]);
  });

  it('stays shown after leaving and joining again', async () => {
    const { rider, challengeId } = await createParticipant();
    await markBadgeShown(rider.database, challengeId);

    await leaveChallenge(rider.database, challengeId);
    await joinChallenge(rider.database, challengeId);

    expect(await pullChallenge(rider, challengeId)).toMatchObject({ badgeShown: true });
  });

  it('is lost when the ride is deleted before closing', async () => {
    const { rider, challengeId } = await createParticipant();
    const sessionId = await createSyncedSession(rider, { distanceM: 10_200 });

    await deleteSession(rider.database, sessionId);

    expect(await pullChallenge(rider, challengeId)).toMatchObject({ progress: 0, hasBadge: false });
  });
});

describe('closing', () => {
  it.each([
    ['Pacific/Kiritimati', '2027-05-16T09:50:00.000Z'],
    ['Etc/GMT+12', '2027-05-17T11:50:00.000Z'],
  ])(
    'counts a ride at 23:50 on the last day in %s that is uploaded days later',
    async (timeZone, startedAt) => {
      const { rider, challengeId } = await createParticipant();
      server.clock.setInstant('2027-05-20T11:59:00.000Z');
      await closeChallenges(server.database, server.clock.getNowMs());
      await createSyncedSession(rider, { startedAt, timeZone, localStartDate: '2027-05-16' });

      await closeWeekendChallenges(server);

      expect(await pullChallenge(rider, challengeId)).toMatchObject({ isClosed: true, progress: 4 });
    },
  );

  it('keeps the result after a deletion and a second run', async () => {
    const { rider, challengeId } = await createParticipant();
    const sessionId = await createSyncedSession(rider, { distanceM: 10_200 });
    await closeWeekendChallenges(server);
    await deleteSession(rider.database, sessionId);
    await rider.sync();

    await closeWeekendChallenges(server);

    expect(await pullChallenge(rider, challengeId)).toMatchObject({ progress: 10.2, hasBadge: true });
  });

  it('keeps the entry of a rider who leaves afterwards', async () => {
    const { rider, challengeId } = await createParticipant();
    await closeWeekendChallenges(server);

    await leaveChallenge(rider.database, challengeId);

    expect(await pullChallenge(rider, challengeId)).toMatchObject({ hasJoined: true });
  });

  it('catches up after months of downtime', async () => {
    const { rider, challengeId } = await createParticipant();

    await closeChallenges(server.database, Date.parse('2027-09-01'));

    expect(await pullChallenge(rider, challengeId)).toMatchObject({ isClosed: true });
  });
});

describe('a personal goal', () => {
  async function createGoal() {
    const rider = await createRider(server);
    const challengeId = await createChallenge(rider.database, {
      kind: 'personal',
      title: 'Three rides',
      metric: 'ride_count',
      targetValue: 3,
      countedSessions: 'rides',
      ...WEEKEND_DATES,
    });
    await rider.sync();
    return { rider, challengeId, other: await createRider(server) };
  }

  it('reaches the rider’s second phone', async () => {
    const { rider, challengeId } = await createGoal();

    const secondPhone = await createHeadlessPhone(server, rider.userId);

    expect(await pullChallenge(secondPhone, challengeId)).toMatchObject({
      title: 'Three rides',
      hasJoined: true,
    });
  });

  it('stays hidden from another rider who tries to join it', async () => {
    const { other, challengeId } = await createGoal();

    await joinChallenge(other.database, challengeId);

    expect(await pullChallenge(other, challengeId)).toBeNull();
  });

  it('returns 404 for its participant count', async () => {
    const { other, challengeId } = await createGoal();

    await expect(countParticipants(other, challengeId)).rejects.toMatchObject({ statusCode: 404 });
  });
});

it('generates this month’s and next month’s challenges once', async () => {
  const rider = await createRider(server);

  await generateMonthlyChallenges(server.database, server.clock.getNowMs());
  await generateMonthlyChallenges(server.database, server.clock.getNowMs());

  await rider.sync();
  const monthlyChallenges = (await listChallenges(rider.database)).filter(({ kind }) => kind === 'monthly');
  expect(monthlyChallenges.map(({ title }) => title)).toEqual([
    'May 100 km',
    'May 10 hours',
    'May 12 rides',
    'June 100 km',
    'June 10 hours',
    'June 12 rides',
  ]);
});
