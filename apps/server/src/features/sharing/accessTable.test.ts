import { riders } from '@ride/client/access/accessSchema';
import { endShare } from '@ride/client/access/shares';
import { findHorse } from '@ride/client/horses/horseQueries';
import { deleteHorse, updateHorse } from '@ride/client/horses/horseWrites';
import { findSession } from '@ride/client/sessions/findSession';
import { deleteSession, replaceSessionAnalysis, updateSession } from '@ride/client/sessions/sessionWrites';
import { dismissRejectedMutations, listRejectedMutations } from '@ride/client/sync/syncQueries';
import { acceptInvitationRoute, inviteRiderRoute } from '@ride/core/access/sharingRoutes';
import { downloadTrackRoute, uploadTrackRoute } from '@ride/core/api/trackRoutes';
import { decodeTrack, encodeTrack } from '@ride/core/sessions/trackChunk';
import { buildSessionFields, buildTrackPoints } from '@ride/core/test/factories';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createRider, createSyncedHorse, createSyncedSession, type TestRider } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';

// The horse, session and track rows of the access table. Care, photos and plans have their own tables of cases.

const server = await setUpTestServer();

type Relation = 'co_rider' | 'trainer' | 'calendar_trainer' | 'stranger';
type Phase = 'invited' | 'granted' | 'revoked';

const PERSONAL_DATA = {
  notes: 'Only for me',
  averageHeartRateBpm: 130,
  maxHeartRateBpm: 160,
  energyKcal: 300,
};
const PROFILE = { breed: 'Connemara', birthYear: 2018, photoId: '3e9c1a70-5b2d-4c8f-a1e6-7d0b9f4c2a15' };
const ROUTE = { routePreview: [{ offsetSec: 0, latitude: 50, longitude: 8 }] };

async function createScenario(relation: Relation, phase: Phase) {
  const [owner, viewer] = [await createRider(server), await createRider(server)];
  const horseId = await createSyncedHorse(owner, PROFILE);
  const sessionId = await createSyncedSession(
    owner,
    { horseId, ...PERSONAL_DATA, ...ROUTE },
    buildTrackPoints(3),
  );
  const privateSessionId = await createSyncedSession(
    owner,
    { horseId, isPrivate: true, ...PERSONAL_DATA, ...ROUTE },
    buildTrackPoints(3),
  );
  if (relation !== 'stranger') {
    const horse = relation === 'calendar_trainer' ? null : { horseId, role: relation };
    const { shareId } = await owner.apiClient.request(inviteRiderRoute, {
      body: { handle: viewer.handle, horse },
    });
    if (phase !== 'invited') await viewer.apiClient.request(acceptInvitationRoute, { params: { shareId } });
    await viewer.sync();
    if (phase === 'revoked') await endShare(owner.database, shareId);
  }
  await owner.sync();
  await viewer.sync();
  return { owner, viewer, horseId, sessionId, privateSessionId };
}

async function downloadTrack(viewer: TestRider, sessionId: string) {
  const querystring = { trackRevision: 0, firstChunkIndex: 0 };
  return decodeTrack(
    (await viewer.apiClient.request(downloadTrackRoute, { params: { sessionId }, querystring })).chunks,
  );
}

/** Dismisses the rejections, because the tests of one case share their viewer. */
async function takeRejectionCodes({ database }: TestRider) {
  const rejections = await listRejectedMutations(database);
  await dismissRejectedMutations(
    database,
    rejections.map(({ id }) => id),
  );
  return rejections.map(({ code }) => code);
}

const CASES = [
  { relation: 'co_rider', phase: 'invited', horseView: 'name', canViewHistory: false },
  { relation: 'co_rider', phase: 'granted', horseView: 'profile', canViewHistory: true },
  { relation: 'co_rider', phase: 'revoked', horseView: 'nothing', canViewHistory: false },
  { relation: 'trainer', phase: 'invited', horseView: 'name', canViewHistory: false },
  { relation: 'trainer', phase: 'granted', horseView: 'profile', canViewHistory: true },
  { relation: 'trainer', phase: 'revoked', horseView: 'nothing', canViewHistory: false },
  { relation: 'calendar_trainer', phase: 'invited', horseView: 'nothing', canViewHistory: false },
  { relation: 'calendar_trainer', phase: 'granted', horseView: 'nothing', canViewHistory: false },
  { relation: 'calendar_trainer', phase: 'revoked', horseView: 'nothing', canViewHistory: false },
  { relation: 'stranger', phase: 'granted', horseView: 'nothing', canViewHistory: false },
] as const;

const HORSE_VIEWS = {
  profile: expect.objectContaining({ name: 'Juniper', ...PROFILE }),
  name: expect.objectContaining({ name: 'Juniper', breed: null, birthYear: null, photoId: null }),
  nothing: null,
};
const WITHOUT_PERSONAL_DATA = {
  notes: '',
  averageHeartRateBpm: null,
  maxHeartRateBpm: null,
  energyKcal: null,
};

describe.each(CASES)('$relation, $phase', async ({ relation, phase, horseView, canViewHistory }) => {
  const { owner, viewer, horseId, sessionId, privateSessionId } = await createScenario(relation, phase);

  it(`pulls ${horseView} of the horse`, async () => {
    expect(await findHorse(viewer.database, horseId)).toEqual(HORSE_VIEWS[horseView]);
  });

  it(
    canViewHistory ? 'pulls a ride with its route, without notes or heart rate' : 'pulls no ride',
    async () => {
      const expectedSession = canViewHistory
        ? expect.objectContaining({ ...ROUTE, ...WITHOUT_PERSONAL_DATA })
        : null;
      expect(await findSession(viewer.database, sessionId)).toEqual(expectedSession);
    },
  );

  it(canViewHistory ? 'pulls only the totals of a private ride' : 'pulls no private ride', async () => {
    const totalsOnly = { distanceM: 4000, routePreview: [], gaitSegments: [], ...WITHOUT_PERSONAL_DATA };
    expect(await findSession(viewer.database, privateSessionId)).toEqual(
      canViewHistory ? expect.objectContaining(totalsOnly) : null,
    );
  });

  it(canViewHistory ? 'downloads a track without heart rate' : 'downloads no track', async () => {
    const [result] = await Promise.allSettled([downloadTrack(viewer, sessionId)]);
    expect(result).toMatchObject(
      canViewHistory
        ? { value: buildTrackPoints(3, { heartRateBpm: null }) }
        : { reason: { code: 'not_found' } },
    );
  });

  const isTrainer = phase === 'granted' && (relation === 'trainer' || relation === 'calendar_trainer');
  it(`${isTrainer ? 'pulls' : 'does not pull'} the end of the owner’s Premium`, async () => {
    const [rider] = await viewer.database.orm.select().from(riders).where(eq(riders.id, owner.userId));
    expect(rider?.premiumEndsAt ?? null).toBe(isTrainer ? owner.credentials.account.trialEndsAt : null);
  });

  it('downloads no private track', async () => {
    await expect(downloadTrack(viewer, privateSessionId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('cannot upload to the owner’s track', async () => {
    const body = { trackRevision: 0, firstChunkIndex: 0, chunks: encodeTrack(buildTrackPoints(1)) };
    await expect(
      viewer.apiClient.request(uploadTrackRoute, { params: { sessionId }, body }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('cannot share the horse', async () => {
    const body = { handle: owner.handle, horse: { horseId, role: 'trainer' } } as const;
    await expect(viewer.apiClient.request(inviteRiderRoute, { body })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it.each([
    ['edit the horse', () => updateHorse(viewer.database, horseId, { name: 'Renamed' })],
    ['archive the horse', () => updateHorse(viewer.database, horseId, { isArchived: true })],
    ['delete the horse', () => deleteHorse(viewer.database, horseId)],
    ['edit the owner’s session', () => updateSession(viewer.database, sessionId, { notes: 'Edited' })],
    [
      'correct the owner’s session',
      () => replaceSessionAnalysis(viewer.database, sessionId, buildSessionFields()),
    ],
    ['delete the owner’s session', () => deleteSession(viewer.database, sessionId)],
  ])('cannot %s', async (_, writeMutation) => {
    await writeMutation();

    await viewer.sync();

    expect(await takeRejectionCodes(viewer)).toEqual(['forbidden']);
  });

  const canRecord = relation === 'co_rider' && phase === 'granted';
  it(`stores a ride on the horse ${canRecord ? 'in' : 'outside'} its history`, async () => {
    const newSessionId = await createSyncedSession(viewer, {
      horseId,
      startedAt: '2027-05-14T10:00:00.000Z',
    });

    expect(await findSession(viewer.database, newSessionId)).toMatchObject({ isInHorseHistory: canRecord });
  });
});

it('hides a co-rider’s notes and heart rate from the horse’s owner', async () => {
  const { owner, viewer, horseId } = await createScenario('co_rider', 'granted');
  const sessionId = await createSyncedSession(viewer, { horseId, ...PERSONAL_DATA });

  await owner.sync();

  expect(await findSession(owner.database, sessionId)).toMatchObject({
    distanceM: 4000,
    ...WITHOUT_PERSONAL_DATA,
  });
});

it('gives a co-rider no point that a trim removed', async () => {
  const { owner, viewer, sessionId } = await createScenario('co_rider', 'granted');
  await replaceSessionAnalysis(owner.database, sessionId, buildSessionFields({ trimStartOffsetSec: 2 }));
  await owner.sync();

  expect(await downloadTrack(viewer, sessionId)).toMatchObject([{ offsetSec: 2 }]);
});
