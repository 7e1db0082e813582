import { createHorse, deleteHorse } from '@ride/client/horses/horseWrites';
import { updatePreferences } from '@ride/client/preferences/preferences';
import { findSession } from '@ride/client/sessions/findSession';
import { sessionUploads } from '@ride/client/sessions/sessionSchema';
import { createSession } from '@ride/client/sessions/sessionWrites';
import type { SessionFields } from '@ride/core/sessions/session';
import { buildHorseFields, buildSessionFields, buildTrackPoints } from '@ride/core/test/factories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

const SESSION_ID = '7b1f3c52-6a0e-4d4b-9c1e-2f8a5d7e9b10';
const ROUTE_PREVIEW = [0, 1800].map((offsetSec) => ({
  offsetSec,
  latitude: 50 + offsetSec / 50_000,
  longitude: 8,
}));
const FREE_TIER = { trialEndsAt: '2027-01-01T00:00:00.000Z' };

async function createDeviceWithRide(overrides: Partial<SessionFields> = {}, accountOverrides = {}) {
  const signedIn = await createSignedInDevice(accountOverrides);
  const horseId = await createHorse(signedIn.database, buildHorseFields());
  const fields = buildSessionFields({ horseId, routePreview: ROUTE_PREVIEW, ...overrides });
  await createSession(signedIn.database, { ...fields, id: SESSION_ID }, buildTrackPoints(1801));
  return { ...signedIn, horseId };
}

async function openRide(signedIn: Awaited<ReturnType<typeof createDeviceWithRide>>) {
  renderApp(signedIn.device);
  await pressControl(/Morning ride/);
  await screen.findByRole('button', { name: 'Delete ride' });
  return signedIn;
}

describe('Timeline', () => {
  it('names a deleted horse on its ride', async () => {
    const { device, database, horseId } = await createDeviceWithRide();
    await deleteHorse(database, horseId);

    renderApp(device);

    expect(await screen.findByText('Deleted horse · 08:00')).toBeOnTheScreen();
  });

  it('counts a session older than 30 days instead of listing it on the free tier', async () => {
    const { device } = await createDeviceWithRide({ localStartDate: '2027-04-14' }, FREE_TIER);

    renderApp(device);

    expect(await screen.findByText('1 older session is stored')).toBeOnTheScreen();
    expect(screen.queryByText('Morning ride')).toBeNull();
  });
});

describe('Session detail', () => {
  it('locks the splits on the free tier', async () => {
    await openRide(await createDeviceWithRide({}, FREE_TIER));

    expect(await screen.findByText('Deeper stats')).toBeOnTheScreen();
    expect(screen.queryByText('Splits')).toBeNull();
  });

  it('shows the calories within the trim', async () => {
    await openRide(await createDeviceWithRide({ energyKcal: 300, trimEndOffsetSec: 600 }));

    expect(await screen.findByLabelText('Est. calories: 100 kcal')).toBeOnTheScreen();
  });

  it('queues a rejected upload again on Retry', async () => {
    const signedIn = await createDeviceWithRide();
    await signedIn.database.orm.update(sessionUploads).set({ syncState: 'rejected' });
    await openRide(signedIn);

    await pressControl('Retry');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('shows an edited title', async () => {
    await openRide(await createDeviceWithRide());
    await pressControl('Edit details');
    await fillField('Title', 'Beacon Hill');

    await pressControl('Save changes');

    expect(await screen.findByRole('heading', { name: 'Beacon Hill' })).toBeOnTheScreen();
  });

  it('returns to the Timeline after a confirmed deletion', async () => {
    await openRide(await createDeviceWithRide());
    await pressControl('Delete ride');

    await pressControl('Delete');

    expect(await screen.findByText('Your story starts here')).toBeOnTheScreen();
  });
});

describe('corrections', () => {
  it('trims the start by one VoiceOver step', async () => {
    const { database } = await openRide(await createDeviceWithRide());
    await pressControl('Trim start or end');
    const handle = await screen.findByRole('adjustable', { name: 'Start' });

    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await pressControl('Save trim');
    await pressControl('Trim');

    await waitFor(async () =>
      expect(await findSession(database, SESSION_ID)).toMatchObject({ trimStartOffsetSec: 36 }),
    );
  });

  it('restores a merged segment on Undo', async () => {
    await openRide(await createDeviceWithRide());
    await pressControl('Correct gaits');
    await pressControl(/^Trot/);
    fireEvent.press(await screen.findByLabelText('Walk'));
    await screen.findByText('0:00 to 30:00');

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: 'Trot' })).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  it('says that the free tier does not list a session older than 30 days', async () => {
    renderApp((await createSignedInDevice(FREE_TIER)).device);
    await pressControl('Add a past session');
    await pressControl('Enter it by hand');
    await fillField('Date', '2027-03-01');
    await fillField('Minutes', '45');

    await pressControl('Save session');

    expect(await screen.findByText(/listed only with Premium/)).toBeOnTheScreen();
  });

  it('clears the error on Minutes when Hours gives the duration', async () => {
    renderApp((await createSignedInDevice()).device);
    await pressControl('Add a past session');
    await pressControl('Enter it by hand');
    await pressControl('Save session');
    await screen.findByText('Enter at least 1 minute.');

    await fillField('Hours', '1');

    await waitFor(() => expect(screen.queryByText('Enter at least 1 minute.')).toBeNull());
  });
});

describe('map', () => {
  async function openMapOnline(isDetailedMapEnabled?: true) {
    const signedIn = await createDeviceWithRide();
    if (isDetailedMapEnabled) await updatePreferences(signedIn.database, { isDetailedMapEnabled });
    await openRide(signedIn);
    act(() => signedIn.device.networkMonitor.setOnline(true));
    fireEvent(screen.getByRole('button', { name: 'Open the route map' }), 'layout', {
      nativeEvent: { layout: { width: 390, height: 360 } },
    });
    return signedIn;
  }

  it('uses the bundled basemap by default', async () => {
    await openMapOnline();

    expect(await screen.findByTestId('bundled-map')).toBeOnTheScreen();
  });

  it('credits the detailed map once the rider selects it', async () => {
    await openMapOnline();
    await pressControl('Map layers');

    await pressControl('Detailed map');

    expect(await screen.findByText(/© OpenStreetMap/)).toBeOnTheScreen();
  });

  it('falls back to the bundled basemap offline', async () => {
    const { device } = await openMapOnline(true);
    await screen.findByTestId('detailed-map');

    act(() => device.networkMonitor.setOnline(false));

    expect(await screen.findByTestId('bundled-map')).toBeOnTheScreen();
  });

  it('falls back to the bundled basemap when the detailed style fails to load', async () => {
    await openMapOnline(true);

    fireEvent(await screen.findByTestId('detailed-map'), 'detailedStyleError');

    expect(await screen.findByTestId('bundled-map')).toBeOnTheScreen();
  });
});
