import { deleteHorse } from '@ride/client/horses/horseWrites';
import { deleteSession } from '@ride/client/sessions/sessionWrites';
import {
  createRider,
  createSyncedHorse,
  createSyncedSession,
  grantAccess,
} from '@ride/server/test/factories';
import { captureScreen } from '../support/captureScreen';
import { createSimulatedSession } from '../support/createSimulatedSession';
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

async function openManualEntry(phone: Phone) {
  await phone.getControl('Record your first ride').waitFor();
  await phone.pressControl('Add a past session');
  await phone.pressDialogButton('Enter it by hand');
}

async function scrollToHeading(phone: Phone, name: string) {
  await phone.getControl(name, 'heading').evaluate((element, margin) => {
    element.style.scrollMarginTop = margin;
    element.scrollIntoView({ block: 'start' });
  }, NAVIGATION_BAR_MARGIN);
}

/** Holds the mouse down after dragging sideways from the middle of a control. */
async function dragControl(phone: Phone, name: string | RegExp, role: 'img' | 'slider', distance: number) {
  const control = phone.getControl(name, role);
  await control.hover();
  const box = await control.boundingBox();
  if (!box) throw new Error(`control ${String(name)} is not visible`);
  await phone.page.mouse.down();
  await phone.page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 5 });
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

test('corrections of a hack', async ({ rider, openPhone }) => {
  await createSimulatedSession(rider, {}, { horseId: await createSyncedHorse(rider) });
  const phone = await openPhone(rider);
  await phone.pressControl(/Morning hack/);
  await phone.pressControl('Trim start or end');
  await dragControl(phone, 'End', 'slider', -70);
  await phone.page.mouse.up();
  await phone.getText(/Removes the last/).waitFor();
  await captureScreen(phone, 'session-trim', 'changed');

  await phone.pressControl('Save trim');
  await captureScreen(phone, 'session-trim', 'confirmation');
  await phone.pressDialogButton('Trim');

  await phone.pressControl('Correct gaits');
  await phone.getControl(/^Trot/).first().click();
  await phone.pressDialogButton('Canter');
  await phone.getControl('Undo').waitFor();
  await captureScreen(phone, 'session-gaits', 'changed');
  await phone.goBack();

  await phone.pressControl('Edit details');
  await phone.getControl('Save changes').waitFor();
  await captureScreen(phone, 'session-edit', 'populated');
});

test('detail of an arena ride on the free tier', async ({ server, openPhone }) => {
  const rider = await createRider(server, { trialEndsAt: '2027-01-01T00:00:00.000Z' });
  const horseId = await createSyncedHorse(rider, { name: 'Ballyhooly Midnight Masquerade the Third' });
  await createSimulatedSession(rider, { script: 'arena', durationSec: 2400, seed: 5 }, { horseId });
  const phone = await openPhone(rider);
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
  await captureScreen(phone, 'session', 'read-only');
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
  await phone.pressControl(/Deleted horse/);
  await phone.getText('No gaits').waitFor();
  await captureScreen(phone, 'session', 'weak-gps');
});

test('detail of a rejected upload', async ({ rider, openPhone }) => {
  const phone = await openPhone(rider);
  // The server rejects a session with an unknown source.
  await phone.page.route('**/sync/push', (route) =>
    route.continue({ postData: route.request().postData()?.replace('"manual"', '"unknown"') }),
  );
  await openManualEntry(phone);
  await phone.fillField('Minutes', '45');
  await phone.pressControl('Save session');
  await phone.pressDialogButton('OK');
  await phone.getText('This session wasn’t uploaded').waitFor();
  await captureScreen(phone, 'session', 'rejected');
});

test('manual entry', async ({ rider, openPhone }) => {
  await createSyncedHorse(rider);
  const phone = await openPhone(rider);
  await openManualEntry(phone);
  await phone.getControl('Juniper', 'radio').waitFor();
  await captureScreen(phone, 'manual-session', 'empty');

  await phone.pressControl('Save session');
  await phone.getText('Enter at least 1 minute.').waitFor();
  await captureScreen(phone, 'manual-session', 'invalid');

  await phone.setAirplaneMode(true);
  await phone.fillField('Minutes', '45');
  await phone.fillField('Distance', '6,5');
  await phone.pressControl('Save session');
  await phone.getControl('Delete ride').waitFor();
  await captureScreen(phone, 'session', 'manual');

  await phone.goBack();
  await phone.getControl(/Pending/).waitFor();
  await captureScreen(phone, 'timeline', 'pending');
});
