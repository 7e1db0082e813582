import { createCareEvent } from '@ride/client/care/careWrites';
import { findChallenge } from '@ride/client/challenges/challengeQueries';
import { FakeHealthStore } from '@ride/client/dev/FakeHealthStore';
import { downloadFile } from '@ride/client/files/fileTransfers';
import { reconcileHealthWorkouts } from '@ride/client/health/reconcileHealthWorkouts';
import { findHorse } from '@ride/client/horses/horseQueries';
import { setHorsePhoto } from '@ride/client/photos/photoFiles';
import { replaceGait, trimSession } from '@ride/client/sessions/correctSession';
import { loadTrack } from '@ride/client/sessions/loadTrack';
import { updateSession } from '@ride/client/sessions/sessionWrites';
import { listPersonalBests } from '@ride/client/stats/bestQueries';
import { getHorseLevel, getTrainingSummary } from '@ride/client/stats/statsQueries';
import { getPhotoPath } from '@ride/core/horses/horsePhoto';
import { buildCareFields } from '@ride/core/test/buildCareFields';
import { buildTrackPoints } from '@ride/core/test/factories';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createHeadlessPhone, type HeadlessPhone } from '../../../dev/createHeadlessPhone';
import { createTestEvent, joinSyncedChallenge } from '../../../test/challengeFactories';
import { createSyncedHorse, createSyncedSession } from '../../../test/factories';
import { listFeedItems } from '../../../test/feedRequests';
import { createFriends } from '../../../test/friendFactories';
import { createSyncedPlan } from '../../../test/planFactories';
import { readSyncedRows } from '../../../test/readSyncedRows';
import { setUpTestServer } from '../../../test/setUpTestServer';

// What one phone's changes do on the rider's second phone, on a friend's phone and in Apple Health.

const server = await setUpTestServer();

const TODAY = '2027-05-14';
const FIRST_TEN_MINUTES = { startOffsetSec: 0, endOffsetSec: 600 };
const LAST_TEN_MINUTES = { startOffsetSec: 1200, endOffsetSec: 1800 };

/**
 * A ride of 20 minutes' walk and 10 minutes' trot at 2.224 m/s: 3 level points and a load of 40.
 * It counts toward a challenge, and has reached the second phone and the first phone's Apple Health.
 */
async function createScenario() {
  const { rider: phone, friend } = await createFriends(server);
  const horseId = await createSyncedHorse(phone);
  const { challengeId } = await createTestEvent(server);
  await joinSyncedChallenge(phone, challengeId);
  const sessionId = await createSyncedSession(
    phone,
    { horseId, isRouteShared: true },
    buildTrackPoints(1801),
  );
  const track = { id: sessionId, trackRevision: 0, trackChunkCount: 4 };
  const secondPhone = await createHeadlessPhone(server, phone.userId);
  const healthStore = new FakeHealthStore();
  await healthStore.requestPermission();
  async function propagateChanges(sourcePhone: HeadlessPhone = phone) {
    await sourcePhone.sync();
    await server.runJobs();
    for (const targetPhone of [phone, secondPhone, friend]) await targetPhone.sync();
    await reconcileHealthWorkouts(phone.database, healthStore, TODAY);
  }
  await propagateChanges();
  return {
    phone,
    secondPhone,
    friend,
    healthStore,
    horseId,
    challengeId,
    sessionId,
    track,
    propagateChanges,
  };
}

async function getLevelPoints({ database }: HeadlessPhone, horseId: string) {
  return (await getHorseLevel(database, horseId)).pointsInLevel;
}

async function getRecentLoad({ database }: HeadlessPhone, horseId: string) {
  return (await getTrainingSummary(database, { type: 'horse', horseId }, TODAY)).trend.recentLoad;
}

async function getBestsByMetric({ database }: HeadlessPhone, horseId: string) {
  const bests = await listPersonalBests(database, { type: 'horse', horseId });
  return Object.fromEntries(bests.map(({ metric, value }) => [metric, value]));
}

describe('a trim to the first 10 minutes', async () => {
  const { phone, secondPhone, friend, healthStore, horseId, challengeId, sessionId, propagateChanges } =
    await createScenario();
  await trimSession(phone.database, sessionId, FIRST_TEN_MINUTES);
  await propagateChanges();

  it('lowers the level points on the second phone', async () => {
    expect(await getLevelPoints(secondPhone, horseId)).toBe(1);
  });

  it('lowers the training load on the second phone', async () => {
    expect(await getRecentLoad(secondPhone, horseId)).toBe(10);
  });

  it('lowers the personal bests on the second phone', async () => {
    expect(await getBestsByMetric(secondPhone, horseId)).toMatchObject({
      distanceM: expect.closeTo(1334, -1),
      movingSec: 600,
    });
  });

  it('lowers the challenge progress on the second phone', async () => {
    expect((await findChallenge(secondPhone.database, { challengeId }))?.progress).toBeCloseTo(1.33, 1);
  });

  it('shortens the ride in the friend’s feed', async () => {
    expect(await listFeedItems(friend)).toMatchObject([
      { ride: { distanceM: expect.closeTo(1334, -1), movingSec: 600 } },
    ]);
  });

  it('replaces the Apple Health workout', () => {
    expect(healthStore.workouts).toMatchObject([
      { endMs: Date.parse('2027-05-14T07:10:00Z'), distanceM: expect.closeTo(1334, -1) },
    ]);
  });
});

it('replaces the first phone’s Apple Health workout after a trim on the second phone', async () => {
  const { secondPhone, healthStore, sessionId, track, propagateChanges } = await createScenario();
  await loadTrack(secondPhone.database, secondPhone.apiClient, track);

  await trimSession(secondPhone.database, sessionId, FIRST_TEN_MINUTES);
  await propagateChanges(secondPhone);

  expect(healthStore.workouts).toMatchObject([{ endMs: Date.parse('2027-05-14T07:10:00Z') }]);
});

describe('a correction of the trot to canter', async () => {
  const { phone, secondPhone, friend, horseId, sessionId, propagateChanges } = await createScenario();
  await replaceGait(phone.database, sessionId, { ...LAST_TEN_MINUTES, gait: 'canter' });
  await propagateChanges();

  it('raises the training load on the second phone', async () => {
    expect(await getRecentLoad(secondPhone, horseId)).toBe(50);
  });

  it('sets the longest canter on the second phone', async () => {
    expect(await getBestsByMetric(secondPhone, horseId)).toMatchObject({ longestCanterSec: 600 });
  });

  it('changes the gait segments in the friend’s feed', async () => {
    expect(await listFeedItems(friend)).toMatchObject([
      { ride: { gaitSegments: [{ gait: 'walk' }, { ...LAST_TEN_MINUTES, gait: 'canter' }] } },
    ]);
  });
});

it('lowers the level points on the second phone after a correction of the trot to halt', async () => {
  const { phone, secondPhone, horseId, sessionId, propagateChanges } = await createScenario();

  await replaceGait(phone.database, sessionId, { ...LAST_TEN_MINUTES, gait: 'halt' });
  await propagateChanges();

  expect(await getLevelPoints(secondPhone, horseId)).toBe(2);
});

describe('a change of horse', async () => {
  const { phone, secondPhone, friend, healthStore, horseId, challengeId, sessionId, propagateChanges } =
    await createScenario();
  const newHorseId = await createSyncedHorse(phone, { name: 'Bracken' });
  await updateSession(phone.database, sessionId, { horseId: newHorseId });
  await propagateChanges();

  it('moves the level points on the second phone', async () => {
    expect(await getLevelPoints(secondPhone, horseId)).toBe(0);
    expect(await getLevelPoints(secondPhone, newHorseId)).toBe(3);
  });

  it('moves the training load on the second phone', async () => {
    expect(await getRecentLoad(secondPhone, horseId)).toBe(0);
    expect(await getRecentLoad(secondPhone, newHorseId)).toBe(40);
  });

  it('moves the personal bests on the second phone', async () => {
    expect(await getBestsByMetric(secondPhone, horseId)).toEqual({});
    expect(await getBestsByMetric(secondPhone, newHorseId)).toMatchObject({ distanceM: 4000 });
  });

  it('keeps the challenge progress on the second phone', async () => {
    expect(await findChallenge(secondPhone.database, { challengeId })).toMatchObject({ progress: 4 });
  });

  it('names the new horse in the friend’s feed', async () => {
    expect(await listFeedItems(friend)).toMatchObject([{ horseName: 'Bracken' }]);
  });

  it('keeps one Apple Health workout', () => {
    expect(healthStore.workouts).toMatchObject([{ sessionId, distanceM: 4000 }]);
  });
});

describe('a friend without a grant', async () => {
  const { phone, secondPhone, friend, horseId, track, propagateChanges } = await createScenario();
  const image = sharp({ create: { width: 40, height: 30, channels: 3, background: 'brown' } });
  const photoUri = URL.createObjectURL(new Blob([Buffer.from(await image.jpeg().toBuffer())]));
  await setHorsePhoto(phone.database, phone.fileStorage, horseId, photoUri);
  await createCareEvent(phone.database, buildCareFields(horseId));
  await createSyncedPlan(phone, { horseId });
  await propagateChanges();

  it.each(['horse', 'session', 'careEvent', 'plan'])('pulls no %s', async (kind) => {
    expect((await readSyncedRows(secondPhone))[kind]).toHaveLength(1);
    expect((await readSyncedRows(friend))[kind]).toEqual([]);
  });

  it('downloads no track of a ride with isRouteShared', async () => {
    await expect(loadTrack(friend.database, friend.apiClient, track)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('downloads no photo', async () => {
    const photoId = (await findHorse(phone.database, horseId))?.photoId ?? '';
    const download = {
      path: getPhotoPath({ horseId, photoId }),
      file: { accountId: phone.userId, fileName: 'download.jpg' },
    };

    await expect(downloadFile(secondPhone, download)).resolves.toBeUndefined();
    await expect(downloadFile(friend, download)).rejects.toMatchObject({ code: 'not_found' });
  });
});
