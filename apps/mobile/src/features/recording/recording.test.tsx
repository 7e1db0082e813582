import { updatePreferences } from '@ride/client/preferences/preferences';
import { findCheckpoint } from '@ride/client/recording/checkpoints';
import type { ClientDatabase } from '@ride/client/database/ClientDatabase';
import { createHorse } from '@ride/client/horses/horseWrites';
import { sessions } from '@ride/client/sessions/sessionSchema';
import { createTestSession } from '@ride/client/test/createTestSession';
import type { Account } from '@ride/core/accounts/account';
import { buildWatchReport } from '@ride/core/test/buildWatchReport';
import { buildHorseFields } from '@ride/core/test/factories';
import type { Movement } from '@ride/core/test/simulator/movements';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSignedInDevice, type TestDevice } from '../../../test/createTestDevice';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import type { Permission, PermissionStatus } from '../../platform/PermissionService';

/** Runs `change`, and then the promise chains that it starts, such as a checkpoint. */
function applyChange(change: () => void) {
  return act(async () => {
    change();
    await new Promise(setImmediate);
  });
}

async function startRide(
  arrange?: (device: TestDevice, database: ClientDatabase) => unknown,
  account: Partial<Account> = {},
) {
  const { device, database, connection } = await createSignedInDevice(account);
  const horseId = await createHorse(database, buildHorseFields());
  await arrange?.(device, database);
  renderApp(device);
  await pressControl('Record', 'tab');
  await pressControl('Start ride');
  await screen.findByRole('button', { name: 'Pause' });

  const simulateMovement = (movement: Movement, durationSec: number) =>
    applyChange(() => {
      device.sensorRecorder.setMovement(movement);
      device.sensorRecorder.advance(durationSec);
    });
  const listSessions = () => database.orm.select().from(sessions);
  async function endOnWatch() {
    const sessionId = (await findCheckpoint(database))?.setup.id;
    const command = { source: 'phone', status: 'finished', isStatusCommand: true } as const;
    device.watchSession.receiveReport(
      buildWatchReport(0, { ...command, sessionId, userId: database.accountId }),
    );
    await waitFor(() => expect(device.sensorRecorder.isRunning).toBe(false));
  }
  return { device, database, connection, horseId, simulateMovement, listSessions, endOnWatch };
}

async function finishRide() {
  await pressControl('Finish');
  fireEvent(await screen.findByRole('button', { name: 'Slide to finish' }), 'accessibilityTap');
  await screen.findByRole('button', { name: 'Save ride' });
}

async function saveRide() {
  await pressControl('Save ride');
  await screen.findAllByText('Pending');
}

async function changePermission(device: TestDevice, permission: Permission, status: PermissionStatus) {
  device.permissions.setStatus(permission, status);
  await applyChange(() => device.appLifecycle.setInForeground(true));
}

function restartApp(device: TestDevice) {
  screen.unmount();
  renderApp(device);
}

it('saves the horse and the details that the rider entered', async () => {
  const { horseId, simulateMovement, listSessions } = await startRide();
  await simulateMovement('trot', 20);
  await finishRide();
  await fillField('Notes', ' Forward today ');
  await pressControl('Hack', 'radio');
  await saveRide();
  await waitFor(async () =>
    expect(await listSessions()).toMatchObject([
      { horseId, notes: 'Forward today', rideType: 'hack', title: null },
    ]),
  );
});

it('starts as a private ride when that is the rider’s default', async () => {
  const privacy = { areNewRidesPrivate: true };
  const { database } = await startRide((_device, handle) => updatePreferences(handle, privacy), privacy);
  expect((await findCheckpoint(database))?.setup.isPrivate).toBe(true);
});

it('saves the ride without the drive home', async () => {
  const { simulateMovement, listSessions } = await startRide();
  await simulateMovement('trot', 30);
  await simulateMovement('driving', 130);
  await finishRide();
  await saveRide();
  expect(await listSessions()).toMatchObject([{ durationSec: 160, elapsedSec: expect.closeTo(30, -1) }]);
});

it('does not finish on a tap of the slider', async () => {
  const { device } = await startRide();
  await pressControl('Finish');
  const slider = await screen.findByRole('button', { name: 'Slide to finish' });
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(slider, 'responderGrant', { nativeEvent: { pageX: 40 } });
  await applyChange(() => fireEvent(slider, 'responderRelease', { nativeEvent: { pageX: 60 } }));
  expect(device.sensorRecorder.isRunning).toBe(true);
});

it('keeps time and gait running and says so after 60 s without a fix', async () => {
  const { device, simulateMovement } = await startRide();
  await simulateMovement('walk', 10);
  device.sensorRecorder.hasGpsSignal = false;
  await simulateMovement('canter', 60);
  expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
  expect(screen.getByText('1:10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gait: Canter')).toBeOnTheScreen();
});

it('tells the rider when a checkpoint fails', async () => {
  const { connection, simulateMovement } = await startRide();
  connection.isDiskFull = true;
  await simulateMovement('walk', 5);
  expect(await screen.findByText('Your phone can’t store this recording')).toBeOnTheScreen();
});

it('stores a finished ride when the rider returns from freeing up storage', async () => {
  const { device, database, connection } = await startRide();
  connection.isDiskFull = true;
  await finishRide();
  connection.isDiskFull = false;
  await applyChange(() => device.appLifecycle.setInForeground(true));
  expect(await findCheckpoint(database)).toMatchObject({ isFinished: true });
});

it('asks "Still riding?" after 2 minutes at vehicle speed', async () => {
  const { device, simulateMovement } = await startRide();
  await simulateMovement('driving', 125);
  expect(device.notifications.listDelivered()).toMatchObject([{ title: 'Still riding?' }]);
});

it('keeps the screen on when location is denied, also with the live view minimized', async () => {
  const { device } = await startRide(({ permissions }) => permissions.setStatus('location', 'denied'));
  await pressControl('Minimize');
  await screen.findByRole('button', { name: /^Recording/ });
  expect(device.sensorRecorder.isKeptAwake).toBe(true);
});

it('keeps the screen on after an unlock when location is denied', async () => {
  const { device } = await startRide(({ permissions }) => permissions.setStatus('location', 'denied'));
  await pressControl('Lock the screen');
  fireEvent(await screen.findByRole('button', { name: 'Slide to unlock' }), 'accessibilityTap');
  await screen.findByRole('button', { name: 'Lock the screen' });
  expect(device.sensorRecorder.isKeptAwake).toBe(true);
});

it('starts the route when location is allowed during the ride', async () => {
  const { device, simulateMovement } = await startRide(({ permissions }) =>
    permissions.setStatus('location', 'denied'),
  );
  await changePermission(device, 'location', 'granted');
  await screen.findByText('Finding GPS');
  await simulateMovement('trot', 30);
  expect(screen.getByLabelText('Distance: 0.10 km')).toBeOnTheScreen();
});

it('says so when location is turned off during the ride', async () => {
  const { device, simulateMovement } = await startRide();
  await simulateMovement('trot', 30);
  await changePermission(device, 'location', 'denied');
  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
});

it('pauses when the sensors fail to restart after a permission change', async () => {
  const { device } = await startRide();
  device.sensorRecorder.start = () => Promise.reject(new Error('the sensors failed to start'));
  await changePermission(device, 'location', 'denied');
  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

it('opens Save when the watch ends the ride while the live link’s screen is open', async () => {
  const { endOnWatch } = await startRide();
  await pressControl('Live link');
  await screen.findByRole('button', { name: 'Share a live link' });
  await endOnWatch();
  expect(await screen.findByRole('button', { name: 'Save ride' })).toBeOnTheScreen();
});

it('stays locked when the watch ends the ride', async () => {
  const { endOnWatch } = await startRide();
  await pressControl('Lock the screen');
  await endOnWatch();
  expect(await screen.findByRole('button', { name: 'Slide to unlock' })).toBeOnTheScreen();
});

it('keeps the recording when the rider declines to discard it', async () => {
  const { database } = await startRide();
  await finishRide();
  await pressControl('Discard ride');
  await pressControl('Keep it');
  expect(await findCheckpoint(database)).not.toBeNull();
});

it('asks for location again when it was allowed once and the ride is recovered', async () => {
  const { device } = await startRide();
  device.permissions.setStatus('location', 'undetermined');
  restartApp(device);
  await pressControl('Resume');
  expect(await screen.findByText('Finding GPS')).toBeOnTheScreen();
});

it.each([
  ['Resume', '0:40'],
  ['Resume and count the missed time', '10:40'],
])('continues a recovered ride with "%s"', async (buttonName, expectedTime) => {
  const { device, simulateMovement } = await startRide();
  await simulateMovement('trot', 30);
  restartApp(device);
  await screen.findByText('Your ride is safe');
  device.clock.advanceMs(600_000);
  await pressControl(buttonName);
  await screen.findByRole('button', { name: 'Pause' });
  await simulateMovement('trot', 10);
  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
});

it('fills the gaits of a suspended ride from the motion log', async () => {
  const { device, simulateMovement, listSessions } = await startRide();
  device.sensorRecorder.isSuspended = true;
  await simulateMovement('canter', 60);
  device.sensorRecorder.isSuspended = false;
  await simulateMovement('halt', 1);
  await finishRide();
  device.clock.advanceMs(300_000);
  await saveRide();
  await waitFor(async () => expect(await listSessions()).toMatchObject([{ canterSec: 60 }]));
});

it('asks for Motion & Fitness when a ride from the watch waits for its gaits', async () => {
  const { device, database } = await createSignedInDevice();
  device.watchSession.receiveReport(buildWatchReport(0, { status: 'finished', userId: database.accountId }));
  renderApp(device);
  await waitFor(() => expect(device.permissions.readStatus('motion')).toBe('granted'));
});

describe('with a map that throws', () => {
  const renderError = new Error('RouteMap failed to render');

  function installFailingMap(device: TestDevice) {
    Object.defineProperty(device, 'RouteMap', {
      enumerable: false,
      get() {
        throw renderError;
      },
    });
  }

  // React reports each error that a boundary catches. Any other output still reaches the console.
  beforeEach(() => {
    const logError = console.error;
    jest.spyOn(console, 'error').mockImplementation((...values) => {
      if (!values.includes(renderError)) logError(...values);
    });
  });
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('keeps recording while another screen has failed', async () => {
    const routePreview = [0, 60].map((offsetSec) => ({
      offsetSec,
      latitude: 50 + offsetSec / 6000,
      longitude: 8,
    }));
    const { database, simulateMovement } = await startRide((device, accountDatabase) => {
      installFailingMap(device);
      return createTestSession(accountDatabase, { routePreview });
    });
    await pressControl('Minimize');
    await pressControl(/Morning ride/);
    await screen.findByRole('button', { name: 'Try again' });

    await simulateMovement('trot', 30);

    expect((await findCheckpoint(database))?.analyzer.points).toHaveLength(30);
  });

  it('can still finish the ride', async () => {
    const { simulateMovement } = await startRide(installFailingMap);
    await simulateMovement('trot', 30);
    await screen.findByText('Your recording isn’t affected.');

    await finishRide();

    expect(screen.getByLabelText('Time: 0:30')).toBeOnTheScreen();
  });
});
