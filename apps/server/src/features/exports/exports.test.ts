import { randomUUID } from 'node:crypto';
import { createCareEvent } from '@ride/client/care/careWrites';
import { createPlans } from '@ride/client/plans/planWrites';
import { analyzeTrack } from '@ride/core/analysis/analyzeTrack';
import { EXPORT_PATH } from '@ride/core/imports/importRoutes';
import { buildCareFields } from '@ride/core/test/buildCareFields';
import { buildTrackPoints } from '@ride/core/test/factories';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import {
  createRider,
  createSyncedHorse,
  createSyncedSession,
  grantAccess,
  type TestRider,
} from '../../../test/factories';
import { importContent, listSessions } from '../../../test/importHelpers';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { readZip } from '../../../test/zipFiles';
import { storePhoto } from '../photos/photoService';

const server = await setUpTestServer();

const POINTS = buildTrackPoints(601);
const ANALYSIS = analyzeTrack({
  kind: 'ride',
  points: POINTS,
  gaitSegments: [{ startOffsetSec: 0, endOffsetSec: 600, gait: 'trot' }],
  pauses: [],
  range: { startOffsetSec: 0, endOffsetSec: 600 },
});

async function downloadExport(rider: TestRider): Promise<Buffer> {
  const headers = { authorization: `Bearer ${rider.credentials.accessToken}` };
  return Buffer.from(await (await fetch(server.baseUrl + EXPORT_PATH, { headers })).arrayBuffer());
}

const readExport = async (rider: TestRider) => readZip(await downloadExport(rider));

async function createHorseWithPlanAndCare(rider: TestRider) {
  const horseId = await createSyncedHorse(rider);
  await createPlans(rider.database, [{ ...buildPlanDetails({ horseId }), ownerId: rider.userId }]);
  await createCareEvent(rider.database, buildCareFields(horseId));
  await rider.sync();
}

it('holds the tables, a GPX file for each route, and the photos', async () => {
  const rider = await createRider(server);
  const photoId = randomUUID();
  const horseId = await createSyncedHorse(rider, { photoId });
  const jpeg = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'brown' } })
    .jpeg()
    .toBuffer();
  await storePhoto(server.dependencies, rider.userId, { horseId, photoId }, jpeg);
  const sessionId = await createSyncedSession(rider, { ...ANALYSIS, horseId }, POINTS);
  await createSyncedSession(rider, { source: 'manual' });

  expect([...(await readExport(rider)).keys()].sort()).toEqual([
    'care.csv',
    'challenges.csv',
    'friends.csv',
    'gaits.csv',
    'horses.csv',
    `photos/${horseId}.jpg`,
    'plan_steps.csv',
    'plan_templates.csv',
    'plans.csv',
    'profile.csv',
    `routes/2027-05-14-morning-ride-${sessionId.slice(0, 8)}.gpx`,
    'sessions.csv',
  ]);
});

it('lists the gait segments of each session', async () => {
  const rider = await createRider(server);
  const sessionId = await createSyncedSession(rider, ANALYSIS);

  expect((await readExport(rider)).get('gaits.csv')?.toString()).toContain(`\r\n${sessionId},0,600,trot\r\n`);
});

it('keeps a note that looks like a formula as text', async () => {
  const rider = await createRider(server);
  await createSyncedSession(rider, { notes: '=1+1' });

  expect((await readExport(rider)).get('sessions.csv')?.toString()).toContain(`,"'=1+1",`);
});

it('holds neither the sessions nor the horse of a rider who shares with the user', async () => {
  const [owner, coRider] = [await createRider(server), await createRider(server)];
  const horseId = await createSyncedHorse(owner);
  const sessionId = await createSyncedSession(owner, { ...ANALYSIS, horseId }, POINTS);
  await grantAccess(server, owner, coRider, { horseId, role: 'co_rider' });

  const text = Buffer.concat([...(await readExport(coRider)).values()]).toString();

  expect(text).not.toMatch(new RegExp(`${sessionId}|${horseId}|<gpx`));
});

it.each([
  ['plans.csv', 'Transitions on a circle'],
  ['plan_steps.csv', 'Warm up on a long rein'],
  ['care.csv', 'Juniper'],
])('writes the own rows to %s', async (path, expectedText) => {
  const rider = await createRider(server);
  await createHorseWithPlanAndCare(rider);

  expect((await readExport(rider)).get(path)?.toString()).toContain(expectedText);
});

it('holds no row of another user', async () => {
  await createHorseWithPlanAndCare(await createRider(server));

  const files = await readExport(await createRider(server));

  const tablesWithRows = [...files].filter(([, content]) => content.toString().trim().includes('\n'));
  expect(tablesWithRows.map(([path]) => path)).toEqual(['profile.csv']);
});

it('imports into another account with the same distance', async () => {
  const [rider, newRider] = [await createRider(server), await createRider(server)];
  await createSyncedSession(rider, ANALYSIS, POINTS);

  await importContent(server, newRider, await downloadExport(rider));

  expect(await listSessions(server, newRider)).toMatchObject([
    { kind: 'ride', distanceM: ANALYSIS.distanceM },
  ]);
});
