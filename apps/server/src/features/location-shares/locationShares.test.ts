import { randomUUID } from 'node:crypto';
import { putLocationShareRoute, type LocationShareUpdate } from '@ride/core/api/locationShareRoutes';
import { buildLocationSnapshot } from '@ride/core/test/buildLocationSnapshot';
import { MS_PER_DAY, MS_PER_MINUTE } from '@ride/core/time/durations';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createRider, type TestRider } from '../../../test/factories';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { locationShares } from './locationShareSchema';
import { deleteExpiredLocationShares } from './locationShareService';

const server = await setUpTestServer();
const COORDINATES = '51.83120, -1.84210';

function putShare(rider: TestRider, shareId: string, body: LocationShareUpdate) {
  return rider.apiClient.request(putLocationShareRoute, { params: { shareId }, body });
}

async function createShare(snapshot = buildLocationSnapshot(), displayName = 'Anna Reed') {
  const rider = await createRider(server, { displayName });
  const shareId = randomUUID();
  await putShare(rider, shareId, { status: 'live', snapshot });
  return { rider, shareId };
}

const getPage = (shareId: string) => server.app.inject(`/live/${shareId}`);
const listRows = (id: string) =>
  server.database.select().from(locationShares).where(eq(locationShares.id, id));

describe('the live page', () => {
  it('shows the last position without a token', async () => {
    const { shareId } = await createShare();
    expect((await getPage(shareId)).body).toContain(COORDINATES);
  });

  it('forbids caching and indexing', async () => {
    const { shareId } = await createShare();
    expect((await getPage(shareId)).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
      'referrer-policy': 'no-referrer',
    });
  });

  it.each([
    ['On the move', buildLocationSnapshot({}, { stationarySec: 299 }), 0],
    ['Not moving for 5 minutes', buildLocationSnapshot({}, { stationarySec: 300 }), 0],
    ['No signal since 10:00', buildLocationSnapshot({}, { stationarySec: 300 }), 2],
    ['No GPS since 09:57', buildLocationSnapshot({}, { ageSec: 180 }), 0],
    ['Taking a break', buildLocationSnapshot({ isPaused: true }), 0],
    ['Waiting for a position', buildLocationSnapshot({ position: null, route: [] }), 0],
    ['1.5 mi', buildLocationSnapshot({ unitSystem: 'imperial' }), 0],
    ['7 minutes ago', buildLocationSnapshot({}, { ageSec: 60 }), 6],
  ])('says "%s"', async (expectedText, snapshot, delayMinutes) => {
    const { shareId } = await createShare(snapshot);
    server.clock.advanceMs(delayMinutes * MS_PER_MINUTE);
    expect((await getPage(shareId)).body).toContain(expectedText);
  });

  it('escapes the display name', async () => {
    const { shareId } = await createShare(buildLocationSnapshot(), '<b>Anna</b>');
    expect((await getPage(shareId)).body).toContain('<h1>&lt;b&gt;Anna&lt;/b&gt;</h1>');
  });

  it.each([randomUUID(), 'not-an-id'])('returns 404 for an unknown id', async (shareId) => {
    expect((await getPage(shareId)).statusCode).toBe(404);
  });

  it('returns 404 after 24 hours, although the phone kept sending', async () => {
    const { rider, shareId } = await createShare();
    server.clock.advanceMs(MS_PER_DAY);
    await putShare(rider, shareId, { status: 'live', snapshot: buildLocationSnapshot() });
    expect((await getPage(shareId)).statusCode).toBe(404);
  });
});

describe('PUT /v1/location-shares/:shareId', () => {
  it.each([
    ['resumable', 'Anna Reed has finished'],
    ['finished', 'Anna Reed has finished'],
    ['stopped', 'Anna Reed stopped sharing'],
  ] as const)('shows the status %s on the page', async (status, expectedText) => {
    const { rider, shareId } = await createShare();
    await putShare(rider, shareId, { status });
    expect((await getPage(shareId)).body).toContain(expectedText);
  });

  it.each([
    ['resumable', '20'],
    ['finished', undefined],
  ] as const)('gives the page of a %s link the refresh header %s', async (status, expectedHeader) => {
    const { rider, shareId } = await createShare();
    await putShare(rider, shareId, { status });
    expect((await getPage(shareId)).headers.refresh?.toString()).toBe(expectedHeader);
  });

  it('shows the position again when a finished recording is resumed', async () => {
    const { rider, shareId } = await createShare();
    await putShare(rider, shareId, { status: 'resumable' });
    await putShare(rider, shareId, { status: 'live', snapshot: buildLocationSnapshot() });
    expect((await getPage(shareId)).body).toContain(COORDINATES);
  });

  it('stores no position after the end, even from a delayed update', async () => {
    const { rider, shareId } = await createShare();
    await putShare(rider, shareId, { status: 'finished' });
    await putShare(rider, shareId, { status: 'live', snapshot: buildLocationSnapshot() });
    expect(await listRows(shareId)).toMatchObject([{ status: 'finished', snapshot: null }]);
  });

  it('returns 404 for the share of another user', async () => {
    const { shareId } = await createShare();
    const request = putShare(await createRider(server), shareId, { status: 'stopped' });
    await expect(request).rejects.toMatchObject({ statusCode: 404 });
  });
});

it('deletes only expired shares', async () => {
  const expired = await createShare();
  server.clock.advanceMs(MS_PER_DAY);
  const current = await createShare();
  await deleteExpiredLocationShares(server.dependencies);
  const rows = [...(await listRows(expired.shareId)), ...(await listRows(current.shareId))];
  expect(rows.map((row) => row.id)).toEqual([current.shareId]);
});
