import { findChallenge, listUnshownBadges } from '@ride/client/challenges/challengeQueries';
import { deleteChallenge } from '@ride/client/challenges/challengeWrites';
import { listStandingsRoute } from '@ride/core/challenges/challengeRoutes';
import { expect, it } from 'vitest';
import type { HeadlessPhone } from '../../../dev/createHeadlessPhone';
import {
  closeWeekendChallenges,
  createHeadToHead,
  joinSyncedChallenge,
} from '../../../test/challengeFactories';
import { createRider, createSyncedSession } from '../../../test/factories';
import { blockRider, createFriends, createStrangers, endFriendship } from '../../../test/friendFactories';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

async function createInvitation(riderDistanceM = 5000) {
  const { rider, friend } = await createFriends(server);
  await createSyncedSession(rider, { distanceM: riderDistanceM });
  await createSyncedSession(friend, { distanceM: 4000 });
  return { rider, friend, challengeId: await createHeadToHead(rider, friend) };
}

async function createAcceptedHeadToHead(riderDistanceM?: number) {
  const invitation = await createInvitation(riderDistanceM);
  await joinSyncedChallenge(invitation.friend, invitation.challengeId);
  return invitation;
}

const listStandings = async (phone: HeadlessPhone) =>
  (await phone.apiClient.request(listStandingsRoute, {})).standings;

async function pullChallenge(phone: HeadlessPhone, challengeId: string) {
  await phone.sync();
  return findChallenge(phone.database, { challengeId });
}

it('delivers the invitation to the friend', async () => {
  const { friend, challengeId } = await createInvitation();

  expect(await pullChallenge(friend, challengeId)).toMatchObject({ kind: 'head_to_head', hasJoined: false });
});

it('rejects an opponent who is not a friend', async () => {
  const { rider, other } = await createStrangers(server);

  const challengeId = await createHeadToHead(rider, other);

  expect(await pullChallenge(other, challengeId)).toBeNull();
});

it('gives neither rider the other’s total before acceptance', async () => {
  const { rider, friend } = await createInvitation();

  expect(await listStandings(rider)).toMatchObject([
    { opponent: { id: friend.userId }, opponentProgress: null },
  ]);
  expect(await listStandings(friend)).toMatchObject([
    { opponent: { id: rider.userId }, opponentProgress: null },
  ]);
});

it('gives both riders the other’s total after acceptance', async () => {
  const { rider, friend } = await createAcceptedHeadToHead();

  expect(await listStandings(rider)).toMatchObject([{ opponentProgress: 4 }]);
  expect(await listStandings(friend)).toMatchObject([{ opponentProgress: 5 }]);
});

it('gives no standing to a third rider who tries to join', async () => {
  const { challengeId } = await createInvitation();
  const other = await createRider(server);

  await joinSyncedChallenge(other, challengeId);

  expect(await listStandings(other)).toEqual([]);
  expect(await pullChallenge(other, challengeId)).toBeNull();
});

it.each([
  [5000, 'won', 'lost'],
  [4000, 'tied', 'tied'],
])('closes %i m against 4000 m as %s and %s', async (riderDistanceM, riderOutcome, friendOutcome) => {
  const { rider, friend, challengeId } = await createAcceptedHeadToHead(riderDistanceM);

  await closeWeekendChallenges(server);

  expect(await pullChallenge(rider, challengeId)).toMatchObject({ outcome: riderOutcome });
  expect(await pullChallenge(friend, challengeId)).toMatchObject({ outcome: friendOutcome });
});

it('awards the badge to the winner only', async () => {
  const { rider, friend } = await createAcceptedHeadToHead();

  await closeWeekendChallenges(server);

  await Promise.all([rider.sync(), friend.sync()]);
  expect(await listUnshownBadges(rider.database)).toHaveLength(1);
  expect(await listUnshownBadges(friend.database)).toHaveLength(0);
});

it('deletes an unanswered invitation at closing', async () => {
  const { rider, challengeId } = await createInvitation();

  await closeWeekendChallenges(server);

  expect(await pullChallenge(rider, challengeId)).toBeNull();
});

it('deletes a declined invitation', async () => {
  const { rider, friend, challengeId } = await createInvitation();

  await deleteChallenge(friend.database, challengeId);
  await friend.sync();

  expect(await pullChallenge(rider, challengeId)).toBeNull();
});

it('does not let a rider delete it after its last day', async () => {
  const { friend, challengeId } = await createAcceptedHeadToHead();
  server.clock.setInstant('2027-05-18T09:00:00.000Z');

  await deleteChallenge(friend.database, challengeId);

  expect(await pullChallenge(friend, challengeId)).not.toBeNull();
});

it.each([
  ['block', blockRider],
  ['removal of the friend', endFriendship],
])('ends with a %s', async (_name, separateRiders) => {
  const { rider, friend, challengeId } = await createAcceptedHeadToHead();

  await separateRiders(friend, rider);

  expect(await pullChallenge(rider, challengeId)).toBeNull();
});

it('keeps the win when the loser removes the friend after the last day', async () => {
  const { rider, friend, challengeId } = await createAcceptedHeadToHead();
  server.clock.setInstant('2027-05-18T09:00:00.000Z');
  await endFriendship(friend, rider);

  await closeWeekendChallenges(server);

  expect(await pullChallenge(rider, challengeId)).toMatchObject({ outcome: 'won' });
});
