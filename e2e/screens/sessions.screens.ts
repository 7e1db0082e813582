import { deleteHorse } from '@ride/client/horses/horseWrites';
import { createPlan } from '@ride/client/plans/planWrites';
import { deleteSession, updateSession } from '@ride/client/sessions/sessionWrites';
import { buildTrackPoints } from '@ride/core/test/factories';
import { buildPlanDetails } from '@ride/core/test/planFactories';
import {
  createLocalSession,
  createRider,
  createSyncedHorse,
  createSyncedSession,
  grantAccess,
} from '@ride/server/test/factories';
import { captureLoadingAndError, captureScreen } from '../support/captureScreen';
import { createSimulatedSession } from '../support/createSimulatedSession';
import { dragControl } from '../support/dragControl';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const NAVIGATION_BAR_MARGIN = '140px';
const WITHOUT_GAITS = {
  gaitSegments: [],
  haltSec: 0,
  walkSec: 0,
  trotSec: 0,
  canterSec: 0,
  transitionCount: 0,
};

async function scrollToHeading(phone: Phone, name: string) {
  await phone.getControl(name, 'heading').evaluate((element, margin) => {
    element.style.scrollMarginTop = margin;
    element.scrollIntoView({ block: 'start' });
  }, NAVIGATION_BAR_MARGIN);
}

test('detail of a hack', async ({ rider, openPhone }) => {
  const horseId = await createSyncedHorse(rider);
  await createSimulatedSession(
    rider,
    { hasWatch: true },
    { horseId, notes: 'Forward and soft. Spooked at the new gate, then settled.' },
  );
  const phone = await openPhone(rider);
  await phone.pressControl(/Morning hack/);
  await phone.getControl('Splits', 'heading').waitFor();
  await captureScreen(phone, 'session', 'ride');

  await scrollToHeading(phone, 'Heart rate');
  await dragControl(phone, /^Heart rate chart/, 'img', 30);
  await captureScreen(phone, 'session', 'heart-rate');
  await phone.page.mouse.up();

  await scrollToHeading(phone, 'Splits');
  await captureScreen(phone, 'session', 'splits');

  await phone.pressControl('Delete ride');
  await captureScreen(phone, 'session', 'delete');
  await phone.pressDialogButton('Cancel');

  await phone.pressControl(/^See all/);
  await phone.getText(/not counting mounting/).waitFor();
  await captureScreen(phone, 'session-transitions', 'populated');
});

test('route map', async ({ rider, openPhone }) => {
  await createSimulatedSession(rider);
  const phone = await openPhone(rider);
  await phone.pressControl(/Morning hack/);
  await phone.pressControl('Open the route map');
  await phone.getControl('Route', 'heading').waitFor();
  await captureScreen(phone, 'session-route', 'populated');

  await phone.screen.hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1000);
    await expect(phone.getText(/^\d{3} km$/)).toBeVisible({ timeout: 1000 });
  }).toPass({ intervals: [100], timeout: 60_000 });
  await captureScreen(phone, 'session-route', 'zoomed-out');
});

test('detail of an arena ride on the free tier, in imperial units', async ({ server, openPhone }) => {
  const rider = await createRider(server, { trialEndsAt: '2027-01-01T00:00:00.000Z' });
  const horseId = await createSyncedHorse(rider, { name: 'Ballyhooly Midnight Masquerade the Third' });
  await createSimulatedSession(rider, { script: 'arena', durationSec: 2400, seed: 5 }, { horseId });
  const phone = await openPhone({ ...rider, locale: 'en-US' });
  await phone.pressControl(/Morning schooling/);
  await phone.getText('Deeper stats').waitFor();
  await captureScreen(phone, 'session', 'arena');

  await scrollToHeading(phone, 'Turning balance');
  await captureScreen(phone, 'session', 'locked');
});

test('detail of sessions with less data', async ({ rider, openPhone }) => {
  await createSimulatedSession(
    rider,
    { script: 'arena', durationSec: 1500, isIndoors: true },
    { title: 'Indoor school' },
  );
  await createSimulatedSession(
    rider,
    { seed: 4, durationSec: 1500 },
    { title: 'Beacon Hill', source: 'import', ...WITHOUT_GAITS },
  );
  const run = await createSimulatedSession(rider, { script: 'run', durationSec: 1500, hasWatch: true });
  const phone = await openPhone(rider);
  await phone.pressControl(/Indoor school/);
  await phone.getText('No route').waitFor();
  await captureScreen(phone, 'session', 'no-route');
  await phone.goBack();

  await phone.pressControl(/Beacon Hill/);
  await phone.getControl('Splits', 'heading').waitFor();
  await captureScreen(phone, 'session', 'imported');
  await phone.goBack();

  await phone.setAirplaneMode(true);
  await phone.pressControl(/Morning run/);
  await phone.getText(/isn’t on this phone yet/).waitFor();
  await captureScreen(phone, 'session', 'offline');

  await phone.setAirplaneMode(false);
  await phone.getControl('Splits', 'heading').waitFor();
  await captureScreen(phone, 'session', 'run');

  await deleteSession(rider.database, run.id);
  await rider.sync();
  await phone.returnToForeground();
  await phone.getText('Session not found').waitFor();
  await captureScreen(phone, 'session', 'not-found');
});

test('detail of a co-rider’s rides', async ({ server, rider, openPhone }) => {
  const horseId = await createSyncedHorse(rider);
  const coRider = await createRider(server, { displayName: 'Tom Ashby' });
  await grantAccess(server, rider, coRider, { horseId, role: 'co_rider' });
  await createSimulatedSession(coRider, { seed: 9, durationSec: 1500 }, { horseId });
  await createSyncedSession(coRider, {
    horseId,
    isPrivate: true,
    hasWeakGps: true,
    leftTurnSec: 400,
    rightTurnSec: 250,
  });
  const phone = await openPhone(rider);
  await phone.pressControl('Juniper', 'radio');
  await phone.pressControl(/Morning hack/);
  await phone.getControl('Splits', 'heading').waitFor();
  await captureScreen(phone, 'session', 'shared');
  await phone.goBack();

  await phone.pressControl(/Morning ride/);
  await phone.getText(/totals only/).waitFor();
  await captureScreen(phone, 'session', 'totals-only');
});

test('detail of a ride with weak GPS and no gaits, on a deleted horse', async ({ rider, openPhone }) => {
  const horseId = await createSyncedHorse(rider);
  await createSyncedSession(rider, { horseId, hasWeakGps: true, distanceM: 640, ...WITHOUT_GAITS });
  await deleteHorse(rider.database, horseId);
  await rider.sync();
  const phone = await openPhone(rider);
  await phone.getControl(/Deleted horse/).waitFor();
  await captureLoadingAndError(phone, 'session', () => phone.pressControl(/Deleted horse/));
  await phone.getText('No gaits').waitFor();
  await captureScreen(phone, 'session', 'weak-gps');
});

test('detail of a session of which a trainer sees only the plan’s result', async ({
  server,
  rider,
  openPhone,
}) => {
  const pupil = await createRider(server, { displayName: 'Amara Diallo' });
  const horseId = await createSyncedHorse(pupil);
  await grantAccess(server, pupil, rider);
  await grantAccess(server, pupil, rider, { horseId, role: 'co_rider' });
  const plan = buildPlanDetails({ horseId });
  const planId = await createPlan(pupil.database, { ...plan, ownerId: pupil.userId });
  const planStepRanges = plan.steps.map((step, stepIndex) => ({
    step,
    startOffsetSec: stepIndex * 600,
    endOffsetSec: (stepIndex + 1) * 600,
  }));
  const sessionId = await createSyncedSession(pupil, { horseId, planId, planStepRanges });
  const phone = await openPhone(rider);
  await phone.pressControl('Juniper', 'radio');
  await phone.pressControl(/Morning ride/);
  await phone.getControl('Gaits', 'heading').waitFor();

  await updateSession(pupil.database, sessionId, { horseId: null });
  await pupil.sync();
  await phone.returnToForeground();
  await phone.getText(/how it followed the plan/).waitFor();
  await captureScreen(phone, 'session', 'plan-result');
});

test('detail of a strength session whose track is still uploading', async ({ rider, openPhone }) => {
  await createLocalSession(
    rider,
    {
      ...WITHOUT_GAITS,
      kind: 'strength',
      distanceM: 0,
      averageHeartRateBpm: 120,
      maxHeartRateBpm: 120,
      energyKcal: 214,
    },
    buildTrackPoints(1801, { latitude: null, longitude: null }),
  );
  rider.network.send = (url, init) =>
    url.endsWith('/track') ? Promise.reject(new Error('offline')) : fetch(url, init);
  await expect(rider.sync()).rejects.toThrow();
  const phone = await openPhone(rider);
  await phone.pressControl(/Morning strength/);
  await phone.getText(/still uploading/).waitFor();
  await captureScreen(phone, 'session', 'track-uploading');

  await phone.pressControl('Trim start or end');
  await phone.getText('Not downloaded yet').waitFor();
  await captureScreen(phone, 'session-trim', 'track-uploading');

  rider.network.send = fetch;
  await rider.sync();
  await phone.pressControl('Try again');
  await phone.getControl('Save trim').waitFor();
  await captureScreen(phone, 'session-trim', 'no-route');
});
