import { randomUUID } from 'node:crypto';
import {
  listRelationshipsRoute,
  reportRiderRoute,
  searchRidersRoute,
  unblockRiderRoute,
} from '@ride/core/friends/friendRoutes';
import { describe, expect, it } from 'vitest';
import { createRider, type TestRider } from '../../../test/factories';
import {
  acceptFriendRequest,
  blockRider,
  createFriends,
  createStrangers,
  endFriendship,
  sendFriendRequest,
} from '../../../test/friendFactories';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
const NO_RELATIONSHIPS = { friends: [], incomingRequests: [], outgoingRequests: [], blockedRiders: [] };

const getRelationships = (rider: TestRider) => rider.apiClient.request(listRelationshipsRoute, {});

async function searchRiders(rider: TestRider, handlePrefix: string) {
  return (await rider.apiClient.request(searchRidersRoute, { querystring: { handlePrefix } })).riders;
}

describe('search', () => {
  it('returns only the id, handle and display name for a prefix in any case', async () => {
    const { userId } = await createRider(server, { handle: 'jt_eventing', displayName: 'Jo Taylor' });

    const riders = await searchRiders(await createRider(server), ' @JT_ev');

    expect(riders).toEqual([{ id: userId, handle: 'jt_eventing', displayName: 'Jo Taylor' }]);
  });

  it.each(['', 'r', '%%', '__', 'ider_'])('returns no rider for the prefix "%s"', async (handlePrefix) => {
    const { rider } = await createStrangers(server);

    expect(await searchRiders(rider, handlePrefix)).toEqual([]);
  });

  it('omits the searching rider', async () => {
    const rider = await createRider(server);

    expect(await searchRiders(rider, rider.handle)).toEqual([]);
  });
});

describe('friend requests', () => {
  it('lists a request on both sides', async () => {
    const { rider, other } = await createStrangers(server);

    await sendFriendRequest(rider, other);

    expect(await getRelationships(rider)).toMatchObject({ outgoingRequests: [{ id: other.userId }] });
    expect(await getRelationships(other)).toMatchObject({ incomingRequests: [{ id: rider.userId }] });
  });

  it('lists both riders as friends after acceptance', async () => {
    const { rider, friend } = await createFriends(server);

    expect(await getRelationships(rider)).toMatchObject({ friends: [{ id: friend.userId }] });
    expect(await getRelationships(friend)).toMatchObject({ friends: [{ id: rider.userId }] });
  });

  it('makes one friendship from two simultaneous opposite requests', async () => {
    const { rider, other } = await createStrangers(server);

    await Promise.all([sendFriendRequest(rider, other), sendFriendRequest(other, rider)]);

    expect(await getRelationships(rider)).toMatchObject({
      ...NO_RELATIONSHIPS,
      friends: [{ id: other.userId }],
    });
  });

  it('returns 404 when the sender accepts their own request', async () => {
    const { rider, other } = await createStrangers(server);
    await sendFriendRequest(rider, other);

    await expect(acceptFriendRequest(rider, other)).rejects.toMatchObject({ statusCode: 404 });
  });

  it('returns 404 for a request to oneself', async () => {
    const rider = await createRider(server);

    await expect(sendFriendRequest(rider, rider)).rejects.toMatchObject({ statusCode: 404 });
  });

  it('removes a canceled request', async () => {
    const { rider, other } = await createStrangers(server);
    await sendFriendRequest(rider, other);

    await endFriendship(rider, other);

    expect(await getRelationships(other)).toEqual(NO_RELATIONSHIPS);
  });

  it('keeps a declined request hidden when it is sent again', async () => {
    const { rider, other } = await createStrangers(server);
    await sendFriendRequest(rider, other);
    await endFriendship(other, rider);

    await sendFriendRequest(rider, other);

    expect(await getRelationships(other)).toEqual(NO_RELATIONSHIPS);
  });

  it('ends a friendship for both riders', async () => {
    const { rider, friend } = await createFriends(server);

    await endFriendship(friend, rider);

    expect(await getRelationships(rider)).toEqual(NO_RELATIONSHIPS);
  });

  it('does not let a third rider end a friendship', async () => {
    const { rider, friend } = await createFriends(server);

    await endFriendship(await createRider(server), friend);

    expect((await getRelationships(rider)).friends).toHaveLength(1);
  });
});

describe('blocks', () => {
  it('ends the friendship without telling the blocked rider', async () => {
    const { rider, friend } = await createFriends(server);

    await blockRider(rider, friend);

    expect(await getRelationships(friend)).toEqual(NO_RELATIONSHIPS);
  });

  it('hides both riders from each other’s search', async () => {
    const { rider, other } = await createStrangers(server);

    await blockRider(rider, other);

    expect(await searchRiders(rider, other.handle)).toEqual([]);
    expect(await searchRiders(other, rider.handle)).toEqual([]);
  });

  it('returns 404 for a friend request in either direction', async () => {
    const { rider, other } = await createStrangers(server);

    await blockRider(rider, other);

    await expect(sendFriendRequest(other, rider)).rejects.toMatchObject({ statusCode: 404 });
    await expect(sendFriendRequest(rider, other)).rejects.toMatchObject({ statusCode: 404 });
  });

  it('does not let the blocked rider remove the block', async () => {
    const { rider, other } = await createStrangers(server);
    await blockRider(rider, other);

    await other.apiClient.request(unblockRiderRoute, { params: { riderId: rider.userId } });

    expect(await getRelationships(rider)).toMatchObject({ blockedRiders: [{ id: other.userId }] });
  });

  it('shows the rider in search again after unblocking', async () => {
    const { rider, other } = await createStrangers(server);
    await blockRider(rider, other);

    await rider.apiClient.request(unblockRiderRoute, { params: { riderId: other.userId } });

    expect(await searchRiders(rider, other.handle)).toHaveLength(1);
  });
});

describe('reports', () => {
  const reportRider = (rider: TestRider, riderId: string) =>
    rider.apiClient.request(reportRiderRoute, {
      body: { riderId, feedItemId: null, reason: 'spam', details: '' },
    });

  it('returns 404 for an unknown rider', async () => {
    const rider = await createRider(server);

    await expect(reportRider(rider, randomUUID())).rejects.toMatchObject({ statusCode: 404 });
  });

  it('returns 429 for the 21st report in a day', async () => {
    const { rider, other } = await createStrangers(server);
    for (let reportIndex = 0; reportIndex < 20; reportIndex += 1) await reportRider(rider, other.userId);

    await expect(reportRider(rider, other.userId)).rejects.toMatchObject({ statusCode: 429 });
  });
});
