import { listChallenges, listUnshownBadges } from '@ride/client/challenges/challengeQueries';
import { createChallenge, joinChallenge, markBadgeShown } from '@ride/client/challenges/challengeWrites';
import { createHorse } from '@ride/client/horses/horseWrites';
import { createSession } from '@ride/client/sessions/sessionWrites';
import { getFeedRoute, setReactionRoute } from '@ride/core/feed/feedRoutes';
import { acceptFriendshipRoute, requestFriendshipRoute } from '@ride/core/friends/friendRoutes';
import { buildHorseFields } from '@ride/core/test/factories';
import { simulateSession } from '@ride/core/test/simulator/simulateSession';
import { getNowInstant } from '@ride/core/time/Clock';
import { SECONDS_PER_MINUTE } from '@ride/core/time/durations';
import { addDays } from '@ride/core/time/localDates';
import { closeChallenges } from '../../src/features/challenges/closeChallenges';
import { createEvent } from '../../src/features/challenges/eventService';
import { generateMonthlyChallenges } from '../../src/features/challenges/generateMonthlyChallenges';
import type { DemoContext, DemoRider } from './DemoContext';

const FRIENDS = [
  {
    handle: 'jt_eventing',
    displayName: 'Jo Taylor',
    horseName: 'Pepper',
    rides: [
      { daysAgo: 6, script: 'hack', minuteCount: 48 },
      { daysAgo: 3, script: 'arena', minuteCount: 35 },
      { daysAgo: 1, script: 'hack', minuteCount: 82 },
    ],
  },
  {
    handle: 'priya_hacks',
    displayName: 'Priya Shah',
    horseName: 'Biscuit',
    rides: [
      { daysAgo: 4, script: 'hack', minuteCount: 64 },
      { daysAgo: 2, script: 'arena', minuteCount: 30 },
    ],
  },
] as const;

/** Days are counted from today. */
const EVENTS = [
  {
    slug: 'stubble-fields',
    title: 'Stubble Fields',
    description: 'Two weeks, twenty kilometres and one rosette.',
    targetValue: 20,
    dayRange: [-44, -30],
  },
  {
    slug: 'bluebell-trail',
    title: 'Bluebell Trail',
    description:
      'Take the long way through the woods. Ride wherever you like: every hack and every lap of the school counts.',
    targetValue: 50,
    dayRange: [-6, 8],
  },
  {
    slug: 'coast-to-coast',
    title: 'Coast to Coast',
    description: 'The width of England at its narrowest, a little at a time and from your own yard.',
    targetValue: 120,
    dayRange: [14, 55],
  },
] as const;

async function addFriend(rider: DemoRider, friend: DemoRider) {
  await rider.apiClient.request(requestFriendshipRoute, { params: { riderId: friend.userId } });
  await friend.apiClient.request(acceptFriendshipRoute, { params: { riderId: rider.userId } });
}

async function seedFriend(
  { createRider, owner, today, dependencies }: DemoContext,
  profile: (typeof FRIENDS)[number],
) {
  const friend = await createRider(profile.handle, profile.displayName);
  const horseFields = buildHorseFields({
    name: profile.horseName,
    createdAt: getNowInstant(dependencies.clock),
  });
  const horseId = await createHorse(friend.database, horseFields);
  for (const { daysAgo, script, minuteCount } of profile.rides) {
    const startedAt = `${addDays(today, -daysAgo)}T15:10:00.000Z`;
    const { session, points } = simulateSession(
      { script, seed: minuteCount, durationSec: minuteCount * SECONDS_PER_MINUTE, startedAt },
      { horseId, isRouteShared: true },
    );
    await createSession(friend.database, session, points);
  }
  await friend.sync();
  await addFriend(owner, friend);
  return friend;
}

async function seedChallenges(
  { dependencies: { database, clock }, owner, today }: DemoContext,
  rival: DemoRider,
) {
  for (const { dayRange, ...fields } of EVENTS) {
    const dates = { startsOn: addDays(today, dayRange[0]), endsOn: addDays(today, dayRange[1]) };
    const challengeId = await createEvent(database, { ...fields, ...dates });
    if (dates.startsOn <= today) {
      for (const rider of [owner, rival]) await joinChallenge(rider.database, challengeId);
    }
  }
  const headToHeadId = await createChallenge(owner.database, {
    kind: 'head_to_head',
    title: 'Most hours this week',
    metric: 'hours',
    opponentId: rival.userId,
    startsOn: addDays(today, -4),
    endsOn: addDays(today, 2),
  });
  await generateMonthlyChallenges(database, clock.getNowMs());
  await owner.sync();
  await joinChallenge(rival.database, headToHeadId);
  await rival.sync();

  const monthlyChallenge = (await listChallenges(owner.database)).find(
    ({ kind, endsOn }) => kind === 'monthly' && endsOn >= today,
  );
  if (monthlyChallenge) await joinChallenge(owner.database, monthlyChallenge.id);
  for (const { id } of await listUnshownBadges(owner.database)) await markBadgeShown(owner.database, id);
  await owner.sync();
  await closeChallenges(database, clock.getNowMs());
}

/** Friends with recent rides, a friend request, a reaction, and one challenge of each shared kind. */
export async function seedCommunity(context: DemoContext): Promise<void> {
  const { owner, coRider, createRider } = context;
  const rival = await seedFriend(context, FRIENDS[0]);
  await seedFriend(context, FRIENDS[1]);
  await addFriend(owner, coRider);
  const requester = await createRider('tom_and_flint', 'Tom Ellis');
  await requester.apiClient.request(requestFriendshipRoute, { params: { riderId: owner.userId } });
  await seedChallenges(context, rival);

  const { items } = await rival.apiClient.request(getFeedRoute, { querystring: {} });
  for (const { id } of items.slice(0, 1)) {
    await rival.apiClient.request(setReactionRoute, {
      params: { feedItemId: id },
      body: { hasReacted: true },
    });
  }
}
