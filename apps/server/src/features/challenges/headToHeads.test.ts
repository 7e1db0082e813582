import { listUnshownBadges } from '@ride/client/challenges/challengeQueries';
import { deleteChallenge } from '@ride/client/challenges/challengeWrites';
import { deleteAccountRoute } from '@ride/core/accounts/accountRoutes';
import { listStandingsRoute } from '@ride/core/challenges/challengeRoutes';
import { describe, expect, it } from 'vitest';
import type { HeadlessPhone } from '../../../dev/createHeadlessPhone';
import {
  closeWeekendChallenges,
  createHeadToHead,
  joinSyncedChallenge,
  pullChallenge,
} from '../../../test/challengeFactories';
import { createRider, createSyncedSession } from '../../../test/factories';
import { blockRider, createFriends, createStrangers, endFriendship } from '../../../test/friendFactories';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
/** 00:30 on 17 May for the riders, who are in London. The last day is still running further west. */
const AFTER_LAST_DAY_INSTANT = '2027-05-16T23:30:00.000Z';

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
});

it('stays hidden from a third rider who tries to join', async () => {
  const { challengeId } = await createInvitation();
  const other = await createRider(server);

  await joinSyncedChallenge(other, challengeId);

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
  server.clock.setInstant(AFTER_LAST_DAY_INSTANT);

  await deleteChallenge(friend.database, challengeId);

  expect(await pullChallenge(friend, challengeId)).not.toBeNull();
});

async function deleteAccount(phone: HeadlessPhone) {
  await phone.apiClient.request(deleteAccountRoute, {});
}

describe.each([
  ['removes the friend', endFriendship],
  ['blocks the other', blockRider],
  ['deletes their account', deleteAccount],
])('when one rider %s', (_name, separateRiders) => {
  it('deletes a running head-to-head', async () => {
    const { rider, friend, challengeId } = await createAcceptedHeadToHead();

    await separateRiders(friend, rider);

    expect(await pullChallenge(rider, challengeId)).toBeNull();
  });

  it('deletes an invitation that expired', async () => {
    const { rider, friend, challengeId } = await createInvitation();
    server.clock.setInstant(AFTER_LAST_DAY_INSTANT);

    await separateRiders(friend, rider);

    expect(await pullChallenge(rider, challengeId)).toBeNull();
  });

  it('keeps the creator’s win between the last day and closing', async () => {
    const { rider, friend, challengeId } = await createAcceptedHeadToHead();
    server.clock.setInstant(AFTER_LAST_DAY_INSTANT);

    await separateRiders(friend, rider);
    await closeWeekendChallenges(server);

    expect(await pullChallenge(rider, challengeId)).toMatchObject({ outcome: 'won', progress: 5 });
  });

  it('keeps the invited rider’s closed result', async () => {
    const { rider, friend, challengeId } = await createAcceptedHeadToHead();
    await closeWeekendChallenges(server);

    await separateRiders(rider, friend);

    expect(await pullChallenge(friend, challengeId)).toMatchObject({ outcome: 'lost', progress: 4 });
  });
});

describe.each([
  ['a block', blockRider],
  ['the deletion of an account', deleteAccount],
])('after %s, a finished head-to-head', (_name, separateRiders) => {
  async function createSeparatedResult() {
    const headToHead = await createAcceptedHeadToHead();
    await closeWeekendChallenges(server);
    await separateRiders(headToHead.rider, headToHead.friend);
    return headToHead;
  }

  it('does not name the other rider', async () => {
    const { friend } = await createSeparatedResult();

    expect(await listStandings(friend)).toEqual([]);
  });

  it('loses the title that a rider wrote', async () => {
    const { friend, challengeId } = await createSeparatedResult();

    expect(await pullChallenge(friend, challengeId)).toMatchObject({ title: 'Furthest ridden' });
  });
});
