import { randomUUID } from 'node:crypto';
import { putLocationShareRoute, type LocationShareUpdate } from '@ride/core/api/locationShareRoutes';
import type { UnitSystem } from '@ride/core/formatting/units';
import { buildLocationSnapshot } from '@ride/core/test/buildLocationSnapshot';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { simulateSession } from '@ride/core/test/simulator/simulateSession';
import { capturePage } from '../support/captureScreen';
import { test } from '../support/fixtures';

test.use({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 });

test('the public page of a live link', async ({ server, rider, page }) => {
  const { session } = simulateSession({
    script: 'hack',
    seed: 7,
    durationSec: 2400,
    startedAt: TEST_INSTANT,
  });
  const route = session.routePreview.slice(0, 55);
  const shareId = randomUUID();
  const putShare = (body: LocationShareUpdate) =>
    rider.apiClient.request(putLocationShareRoute, { params: { shareId }, body });
  const putSnapshot = (stationarySec: number, unitSystem: UnitSystem) =>
    putShare({
      status: 'live',
      snapshot: buildLocationSnapshot({ route, unitSystem }, { ...route.at(-1), stationarySec }),
    });
  async function captureState(stateName: string) {
    await page.goto(`${server.baseUrl}/live/${shareId}`);
    await capturePage(page, 'live-page', stateName);
  }

  await captureState('inactive');
  await putShare({
    status: 'live',
    snapshot: buildLocationSnapshot({ position: null, route: [], distanceM: 0, elapsedSec: 20 }),
  });
  await captureState('waiting');
  await putSnapshot(0, 'metric');
  await captureState('moving');
  await putSnapshot(300, 'imperial');
  await captureState('not-moving');
  server.clock.advanceMs(600_000);
  await captureState('no-signal');
  server.clock.setInstant(TEST_INSTANT);
  await putShare({ status: 'finished' });
  await captureState('finished');
});
