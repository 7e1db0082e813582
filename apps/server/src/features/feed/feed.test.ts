import { deleteSession, replaceSessionAnalysis, updateSession } from '@ride/client/sessions/sessionWrites';
import { enqueueMutation } from '@ride/client/sync/writeMutation';
import { getFeedRoute, type FeedPage } from '@ride/core/feed/feedRoutes';
import { buildSessionFields, buildTrackPoints } from '@ride/core/test/factories';
import { describe, expect, it } from 'vitest';
import type { HeadlessPhone } from '../../../dev/createHeadlessPhone';
import {
  createLocalSession,
  createRider,
  createSyncedHorse,
  createSyncedSession,
} from '../../../test/factories';
import { listFeedItems, reactToNewestItem } from '../../../test/feedRequests';
import {
  blockRider,
  createFriends,
  createFriendship,
  createStrangers,
  endFriendship,
  sendFriendRequest,
} from '../../../test/friendFactories';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

/** The friend has one ride of 4 km to the north, with heart rate. */
async function createFriendRide(overrides: Parameters<typeof createSyncedSession>[1] = {}) {
  const { rider, friend } = await createFriends(server);
  return { rider, friend, sessionId: await createSyncedSession(friend, overrides, buildTrackPoints(1801)) };
}

describe('visibility', () => {
  it('gives a friend the summary and nothing else', async () => {
    const { rider, friend } = await createFriends(server);
    const horseId = await createSyncedHorse(friend);
    const personalFields = {
      notes: 'Spooked',
      title: 'Home loop',
      averageHeartRateBpm: 140,
      energyKcal: 300,
    };
    await createSyncedSession(friend, { horseId, ...personalFields }, buildTrackPoints(1801));

    const response = await server.app.inject({
      url: '/v1/feed',
      headers: { authorization: `Bearer ${rider.credentials.accessToken}` },
    });

    expect(response.json<{ items: unknown }>().items).toEqual([
      {
        id: expect.any(String),
        type: 'ride',
        rider: { id: friend.userId, handle: friend.handle, displayName: 'Maya Reed' },
        occurredAt: '2027-05-14T07:30:00.000Z',
        horseName: 'Juniper',
        reactionCount: 0,
        hasReacted: false,
        ride: {
          distanceM: 4000,
          movingSec: 1800,
          climbM: 20,
          transitionCount: 1,
          hasWeakGps: false,
          trimStartOffsetSec: 0,
          trimEndOffsetSec: 1800,
          gaitSegments: buildSessionFields().gaitSegments,
          routeLines: [],
        },
      },
    ]);
  });

  it.each([
    ['a stranger', () => Promise.resolve({})],
    ['the sender of a request', sendFriendRequest],
    [
      'the addressee of a request',
      (rider: HeadlessPhone, other: HeadlessPhone) => sendFriendRequest(other, rider),
    ],
  ])('gives %s nothing', async (_name, arrangeRelationship) => {
    const { rider, other } = await createStrangers(server);
    await createSyncedSession(other);

    await arrangeRelationship(rider, other);

    expect(await listFeedItems(rider)).toEqual([]);
  });

  it.each([
    ['blocked', blockRider],
    ['removed', endFriendship],
  ])('gives a %s friend nothing', async (_name, separateRiders) => {
    const { rider, friend } = await createFriendRide();

    await separateRiders(friend, rider);

    expect(await listFeedItems(rider)).toEqual([]);
  });

  it.each([{ isPrivate: true }, { source: 'manual' }, { source: 'import' }, { kind: 'run' }] as const)(
    'has no item for a session with %o',
    async (overrides) => {
      const { rider } = await createFriendRide(overrides);

      expect(await listFeedItems(rider)).toEqual([]);
    },
  );

  it('does not name a horse that the recorder has no access to', async () => {
    const horseId = await createSyncedHorse(await createRider(server));

    const { rider } = await createFriendRide({ horseId });

    expect(await listFeedItems(rider)).toMatchObject([{ horseName: null }]);
  });
});

it('dates a ride from a phone whose clock is ahead at its upload', async () => {
  const { rider } = await createFriendRide({ startedAt: '2027-06-01T07:00:00.000Z' });

  expect(await listFeedItems(rider)).toMatchObject([{ occurredAt: '2027-05-14T09:00:00.000Z' }]);
});

it('reduces 600 gait segments to at most 240', async () => {
  const gaitSegments = Array.from({ length: 600 }, (_, index) => ({
    gait: index % 2 === 0 ? ('walk' as const) : ('trot' as const),
    startOffsetSec: index * 3,
    endOffsetSec: index * 3 + 3,
  }));
  const { rider } = await createFriendRide({ gaitSegments });

  const [item] = await listFeedItems(rider);

  expect(item?.type === 'ride' && item.ride.gaitSegments.length).toBeLessThanOrEqual(240);
});

describe('edits', () => {
  it.each([
    [true, 0],
    [false, 1],
  ])('after isPrivate becomes %s has %i items', async (isPrivate, expectedCount) => {
    const { rider, friend, sessionId } = await createFriendRide({ isPrivate: !isPrivate });

    await updateSession(friend.database, sessionId, { isPrivate });
    await friend.sync();

    expect(await listFeedItems(rider)).toHaveLength(expectedCount);
  });

  it('moves a ride to its trimmed end', async () => {
    const { rider, friend, sessionId } = await createFriendRide();

    await replaceSessionAnalysis(friend.database, sessionId, buildSessionFields({ trimEndOffsetSec: 600 }));
    await friend.sync();

    expect(await listFeedItems(rider)).toMatchObject([{ occurredAt: '2027-05-14T07:10:00.000Z' }]);
  });

  it('removes a deleted ride', async () => {
    const { rider, friend, sessionId } = await createFriendRide();

    await deleteSession(friend.database, sessionId);
    await friend.sync();

    expect(await listFeedItems(rider)).toEqual([]);
  });

  it('has one item for a ride that is sent twice', async () => {
    const { rider, friend, sessionId } = await createFriendRide();

    await enqueueMutation(friend.database, {
      type: 'session.create',
      rowId: sessionId,
      fields: buildSessionFields(),
    });
    await friend.sync();

    expect(await listFeedItems(rider)).toHaveLength(1);
  });
});

describe('shared routes', () => {
  /** The test track covers 2.22 m each second, so 400 m take 180 seconds. */
  const SECONDS_PER_400_M = 180;

  async function listRouteOffsetsSec(phone: HeadlessPhone) {
    const items = await listFeedItems(phone);
    const points = items.flatMap((item) => (item.type === 'ride' ? item.ride.routeLines.flat() : []));
    return points.map(({ offsetSec }) => offsetSec);
  }

  it('has no point within 400 m of either end', async () => {
    const { rider } = await createFriendRide({ isRouteShared: true });

    const offsetsSec = await listRouteOffsetsSec(rider);

    expect(offsetsSec[0]).toBeGreaterThan(SECONDS_PER_400_M);
    expect(offsetsSec.at(-1)).toBeLessThan(1800 - SECONDS_PER_400_M);
  });

  it('follows a trim after the route was served', async () => {
    const { rider, friend, sessionId } = await createFriendRide({ isRouteShared: true });
    await listFeedItems(rider);

    await replaceSessionAnalysis(friend.database, sessionId, buildSessionFields({ trimStartOffsetSec: 600 }));
    await friend.sync();

    expect((await listRouteOffsetsSec(rider))[0]).toBeGreaterThan(600 + SECONDS_PER_400_M);
  });

  it('withdraws a served route when sharing is turned off', async () => {
    const { rider, friend, sessionId } = await createFriendRide({ isRouteShared: true });
    await listFeedItems(rider);

    await updateSession(friend.database, sessionId, { isRouteShared: false });
    await friend.sync();

    expect(await listRouteOffsetsSec(rider)).toEqual([]);
  });

  it('cuts two rides of one rider at the same points', async () => {
    const { rider, friend } = await createFriendRide({ isRouteShared: true });
    const firstOffsetsSec = await listRouteOffsetsSec(rider);

    await createSyncedSession(friend, { isRouteShared: true }, buildTrackPoints(1801));

    expect(await listRouteOffsetsSec(rider)).toEqual([...firstOffsetsSec, ...firstOffsetsSec]);
  });
});

describe('reactions', () => {
  it('counts a repeated reaction once', async () => {
    const { rider } = await createFriendRide();

    await reactToNewestItem(rider);
    await reactToNewestItem(rider);

    expect(await listFeedItems(rider)).toMatchObject([{ reactionCount: 1, hasReacted: true }]);
  });

  it('withdraws a reaction', async () => {
    const { rider } = await createFriendRide();
    await reactToNewestItem(rider);

    await reactToNewestItem(rider, false);

    expect(await listFeedItems(rider)).toMatchObject([{ reactionCount: 0, hasReacted: false }]);
  });

  it('shows the recorder their item once it has a reaction', async () => {
    const { rider, friend } = await createFriendRide();

    await reactToNewestItem(rider);

    expect(await listFeedItems(friend)).toMatchObject([{ reactionCount: 1, hasReacted: false }]);
  });

  it('deletes the reactions of a blocked rider', async () => {
    const { rider, friend } = await createFriendRide();
    await reactToNewestItem(rider);

    await blockRider(friend, rider);

    expect(await listFeedItems(friend)).toEqual([]);
  });

  it('returns 404 for a stranger’s reaction', async () => {
    const { rider } = await createFriendRide();

    await expect(reactToNewestItem(await createRider(server), true, rider)).rejects.toMatchObject({
      statusCode: 404,
    });
  });
});

it('pages through 23 friends’ 46 rides, newest first, without a gap or a repeat', async () => {
  const rider = await createRider(server);
  for (let friendIndex = 0; friendIndex < 23; friendIndex += 1) {
    const friend = await createRider(server);
    await createFriendship(rider, friend);
    await createLocalSession(friend, { startedAt: '2027-05-13T07:00:00.000Z' });
    await createSyncedSession(friend);
  }

  const items = [];
  let querystring: object | null = {};
  while (querystring) {
    const page: FeedPage = await rider.apiClient.request(getFeedRoute, { querystring });
    items.push(...page.items);
    querystring = page.nextCursor;
  }

  expect(new Set(items.map(({ id }) => id)).size).toBe(46);
  expect(items.map(({ occurredAt }) => occurredAt.slice(8, 10)).join('')).toBe(
    '14'.repeat(23) + '13'.repeat(23),
  );
}, 60_000);
