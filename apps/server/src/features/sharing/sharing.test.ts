import { endShare, listShares } from '@ride/client/access/shares';
import { canActivateHorse } from '@ride/client/horses/activeHorse';
import { findHorse, listHorses } from '@ride/client/horses/horseQueries';
import { deleteHorse } from '@ride/client/horses/horseWrites';
import { findSession } from '@ride/client/sessions/findSession';
import { findSessionWithRelations } from '@ride/client/sessions/listSessionPage';
import { loadTrack } from '@ride/client/sessions/loadTrack';
import { findLocalTrack } from '@ride/client/sessions/trackStorage';
import { acceptInvitationRoute, inviteRiderRoute } from '@ride/core/access/sharingRoutes';
import { buildTrackPoints } from '@ride/core/test/factories';
import { describe, expect, it } from 'vitest';
import {
  createLocalSession,
  createRider,
  createSyncedHorse,
  createSyncedSession,
  grantAccess,
  type TestRider,
} from '../../../test/factories';
import { blockRider } from '../../../test/friendFactories';
import { createSyncedPlan } from '../../../test/planFactories';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

const inviteToCalendar = (owner: TestRider, handle: string) =>
  owner.apiClient.request(inviteRiderRoute, { body: { handle, horse: null } });
const acceptInvitation = (rider: TestRider, shareId: string) =>
  rider.apiClient.request(acceptInvitationRoute, { params: { shareId } });

describe('an invitation', () => {
  it('reaches a rider whose handle is typed with @ and capitals', async () => {
    const [owner, trainer] = [await createRider(server), await createRider(server)];

    await inviteToCalendar(owner, ` @${trainer.handle.toUpperCase()} `);
    await trainer.sync();

    expect(await listShares(trainer.database)).toMatchObject([
      { direction: 'incoming', isAccepted: false, otherRider: { handle: owner.handle } },
    ]);
  });

  it('is refused for an unknown handle', async () => {
    await expect(inviteToCalendar(await createRider(server), 'nobody')).rejects.toMatchObject({
      code: 'rider_not_found',
    });
  });

  it('is refused for the rider’s own handle', async () => {
    const owner = await createRider(server);

    await expect(inviteToCalendar(owner, owner.handle)).rejects.toMatchObject({ code: 'own_handle' });
  });

  it('is refused a second time', async () => {
    const [owner, trainer] = [await createRider(server), await createRider(server)];
    await inviteToCalendar(owner, trainer.handle);

    await expect(inviteToCalendar(owner, trainer.handle)).rejects.toMatchObject({ code: 'already_shared' });
  });

  it.each(['calendar', 'horse'])('to a %s cannot be accepted by its sender', async (subject) => {
    const [owner, trainer] = [await createRider(server), await createRider(server)];
    const horse = { horseId: await createSyncedHorse(owner), role: 'trainer' } as const;
    const { shareId } = await owner.apiClient.request(inviteRiderRoute, {
      body: { handle: trainer.handle, horse: subject === 'horse' ? horse : null },
    });

    await expect(acceptInvitation(owner, shareId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('disappears for its sender when it is declined', async () => {
    const [owner, trainer] = [await createRider(server), await createRider(server)];
    const { shareId } = await inviteToCalendar(owner, trainer.handle);
    await endShare(trainer.database, shareId);

    await trainer.sync();
    await owner.sync();

    expect(await listShares(owner.database)).toEqual([]);
  });
});

async function createSharedHorse() {
  const [owner, coRider] = [await createRider(server), await createRider(server)];
  const horseId = await createSyncedHorse(owner, { breed: 'Connemara' });
  const shareId = await grantAccess(server, owner, coRider, { horseId, role: 'co_rider' });
  await coRider.sync();
  async function revokeShare() {
    await endShare(owner.database, shareId);
    await owner.sync();
  }
  return { owner, coRider, horseId, shareId, revokeShare };
}

it('lets one rider hold both roles on a horse', async () => {
  const { owner, coRider, horseId } = await createSharedHorse();
  await grantAccess(server, owner, coRider, { horseId, role: 'trainer' });

  await coRider.sync();

  expect((await findHorse(coRider.database, horseId))?.roles.sort()).toEqual(['co_rider', 'trainer']);
});

it('does not count a shared horse toward the free tier’s limit', async () => {
  const { coRider } = await createSharedHorse();

  expect(canActivateHorse(await listHorses(coRider.database), false)).toBe(true);
});

it('ignores a third rider who ends the share', async () => {
  const { owner, shareId } = await createSharedHorse();
  const stranger = await createRider(server);
  await endShare(stranger.database, shareId);

  await stranger.sync();
  await owner.sync();

  expect(await listShares(owner.database)).toHaveLength(1);
});

it('keeps a co-rider’s ride when the owner deletes the horse', async () => {
  const { owner, coRider, horseId } = await createSharedHorse();
  const sessionId = await createSyncedSession(coRider, { horseId });
  await deleteHorse(owner.database, horseId);

  await owner.sync();
  await coRider.sync();

  expect(await findSession(coRider.database, sessionId)).toMatchObject({ horseId });
});

describe('after a revocation', () => {
  it('removes the cached track of the owner’s ride', async () => {
    const { owner, coRider, horseId, revokeShare } = await createSharedHorse();
    const track = {
      id: await createSyncedSession(owner, { horseId }, buildTrackPoints(3)),
      trackRevision: 0,
      trackChunkCount: 1,
    };
    await coRider.sync();
    await loadTrack(coRider.database, coRider.apiClient, track);

    await revokeShare();
    await coRider.sync();

    expect(await findLocalTrack(coRider.database, track)).toBeNull();
  });

  it('adds a ride that was waiting offline to the horse’s history', async () => {
    const { owner, coRider, horseId, revokeShare } = await createSharedHorse();
    const sessionId = await createLocalSession(coRider, { horseId });

    await revokeShare();
    await coRider.sync();
    await owner.sync();

    expect(await findSession(owner.database, sessionId)).toMatchObject({ userId: coRider.userId });
  });

  it('refuses to accept the ended share again', async () => {
    const { coRider, shareId, revokeShare } = await createSharedHorse();

    await revokeShare();

    await expect(acceptInvitation(coRider, shareId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('allows a new invitation of the same rider', async () => {
    const { owner, coRider, horseId, revokeShare } = await createSharedHorse();
    await revokeShare();

    await owner.apiClient.request(inviteRiderRoute, {
      body: { handle: coRider.handle, horse: { horseId, role: 'co_rider' } },
    });
    await coRider.sync();

    expect(await listShares(coRider.database)).toMatchObject([{ isAccepted: false }]);
  });

  it('leaves the former co-rider their ride', async () => {
    const { coRider, horseId, revokeShare } = await createSharedHorse();
    const sessionId = await createLocalSession(coRider, { horseId });

    await revokeShare();
    await coRider.sync();

    expect(await findSession(coRider.database, sessionId)).toMatchObject({ horseId });
  });

  it('leaves the former co-rider only the name of a horse that they rode', async () => {
    const { coRider, horseId, revokeShare } = await createSharedHorse();
    await createLocalSession(coRider, { horseId });

    await revokeShare();
    await coRider.sync();

    expect(await findHorse(coRider.database, horseId)).toMatchObject({
      name: 'Juniper',
      breed: null,
      roles: [],
    });
  });
});

it('gives a co-rider nothing of a plan that they may not see', async () => {
  const { owner, coRider, horseId } = await createSharedHorse();
  const planId = await createSyncedPlan(owner, { horseId: null });
  const step = { text: 'Only for me', durationSec: 60, gait: 'walk' } as const;
  const planStepRanges = [{ startOffsetSec: 0, endOffsetSec: 60, step }];
  const sessionId = await createSyncedSession(owner, { horseId, planId, planStepRanges, isPrivate: true });

  await coRider.sync();

  expect(await findSession(coRider.database, sessionId)).toMatchObject({
    planId: null,
    planStepRanges: [],
    gaitSegments: [],
  });
});

describe('after a block between two co-riders of one horse', async () => {
  const { owner, coRider, horseId } = await createSharedHorse();
  const blockedRider = await createRider(server);
  await grantAccess(server, owner, blockedRider, { horseId, role: 'co_rider' });
  const routePreview = [{ offsetSec: 0, latitude: 50, longitude: 8 }];
  const id = await createSyncedSession(coRider, { horseId, routePreview }, buildTrackPoints(3));
  await blockRider(coRider, blockedRider);
  await blockedRider.sync();

  it('leaves only the unnamed totals of the other’s rides', async () => {
    expect(await findSessionWithRelations(blockedRider.database, id)).toMatchObject({
      distanceM: 4000,
      routePreview: [],
      riderName: null,
    });
  });

  it('refuses the other’s track', async () => {
    const download = loadTrack(blockedRider.database, blockedRider.apiClient, {
      id,
      trackRevision: 0,
      trackChunkCount: 1,
    });

    await expect(download).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses an invitation as it does for an unknown handle', async () => {
    await expect(inviteToCalendar(blockedRider, coRider.handle)).rejects.toMatchObject({
      code: 'rider_not_found',
    });
  });
});
