import { createChallenge } from '@ride/client/challenges/challengeWrites';
import { deleteSession, updateSession } from '@ride/client/sessions/sessionWrites';
import { expect, it } from 'vitest';
import type { HeadlessPhone } from '../../../dev/createHeadlessPhone';
import {
  closeWeekendChallenges,
  createHeadToHead,
  createTestEvent,
  joinSyncedChallenge,
  WEEKEND_DATES,
} from '../../../test/challengeFactories';
import { createRider, createSyncedHorse, createSyncedSession, grantAccess } from '../../../test/factories';
import { listFeedItems } from '../../../test/feedRequests';
import { createFriends } from '../../../test/friendFactories';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
const EARLIER = { startedAt: '2027-05-10T07:00:00.000Z', localStartDate: '2027-05-10' };

async function listAchievements(phone: HeadlessPhone) {
  await server.runJobs();
  return (await listFeedItems(phone)).filter(({ type }) => type !== 'ride');
}

async function createFriendWithBest() {
  const { rider, friend } = await createFriends(server);
  const earlierSessionId = await createSyncedSession(friend, EARLIER);
  const sessionId = await createSyncedSession(friend, { distanceM: 9000 });
  await server.runJobs();
  return { rider, friend, sessionId, earlierSessionId };
}

async function createFriendWithBadge() {
  const { rider, friend } = await createFriends(server);
  await joinSyncedChallenge(friend, (await createTestEvent(server)).challengeId);
  const sessionId = await createSyncedSession(friend, { distanceM: 10_200 });
  await server.runJobs();
  return { rider, friend, sessionId };
}

it('shows a personal best', async () => {
  const { rider } = await createFriendWithBest();

  expect(await listAchievements(rider)).toMatchObject([
    { milestone: { kind: 'personal_best', bests: [{ metric: 'distanceM', value: 9000 }] } },
  ]);
});

it('removes a best when a longer, earlier ride arrives', async () => {
  const { rider, friend } = await createFriendWithBest();

  await createSyncedSession(friend, { ...EARLIER, source: 'import', distanceM: 20_000 });

  expect(await listAchievements(rider)).toEqual([]);
});

it('removes the best of a ride that becomes private', async () => {
  const { rider, friend, sessionId } = await createFriendWithBest();

  await updateSession(friend.database, sessionId, { isPrivate: true });
  await friend.sync();

  expect(await listAchievements(rider)).toEqual([]);
});

it('removes a best when the ride that it beat is deleted', async () => {
  const { rider, friend, earlierSessionId } = await createFriendWithBest();

  await deleteSession(friend.database, earlierSessionId);
  await friend.sync();

  expect(await listAchievements(rider)).toEqual([]);
});

it.each([
  [96_000, 100_000],
  [1_999_000, 2_000_000],
])('shows that 4 km after %i m pass %i m', async (earlierDistanceM, distanceM) => {
  const { rider, friend } = await createFriends(server);
  await createSyncedSession(friend, { ...EARLIER, source: 'manual', distanceM: earlierDistanceM });

  await createSyncedSession(friend);

  expect(await listAchievements(rider)).toMatchObject([{ milestone: { kind: 'distance_total', distanceM } }]);
});

it('shows a level that a co-rider’s ride reaches with the owner’s time', async () => {
  const { rider, friend } = await createFriends(server);
  const owner = await createRider(server);
  const horseId = await createSyncedHorse(owner);
  await grantAccess(server, owner, friend, { horseId, role: 'co_rider' });
  await createSyncedSession(owner, { ...EARLIER, horseId, movingSec: 59_000 });

  await createSyncedSession(friend, { horseId });

  expect(await listAchievements(rider)).toMatchObject([
    { horseName: 'Juniper', milestone: { kind: 'horse_level', level: 2 } },
  ]);
});

it('shows a badge once, after a further ride and closing too', async () => {
  const { rider, friend } = await createFriendWithBadge();

  await createSyncedSession(friend, { startedAt: '2027-05-14T08:00:00.000Z' });
  await closeWeekendChallenges(server);

  expect(await listAchievements(rider)).toMatchObject([{ challenge: { title: 'Bluebell Weekend' } }]);
});

it('removes a badge when its ride is deleted', async () => {
  const { rider, friend, sessionId } = await createFriendWithBadge();

  await deleteSession(friend.database, sessionId);
  await friend.sync();

  expect(await listAchievements(rider)).toEqual([]);
});

it('shows a head-to-head win without its title', async () => {
  const { rider, friend } = await createFriends(server);
  await joinSyncedChallenge(friend, await createHeadToHead(rider, friend));
  await createSyncedSession(friend);

  await closeWeekendChallenges(server);

  expect(await listAchievements(rider)).toMatchObject([{ challenge: { title: 'Head to head' } }]);
});

it('shows no badge for a personal goal', async () => {
  const { rider, friend } = await createFriends(server);
  const goal = { title: 'One ride', metric: 'ride_count', targetValue: 1, countedSessions: 'rides' } as const;
  await createChallenge(friend.database, { kind: 'personal', ...goal, ...WEEKEND_DATES });
  await createSyncedSession(friend);

  await closeWeekendChallenges(server);

  expect(await listAchievements(rider)).toEqual([]);
});
