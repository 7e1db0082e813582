import { createHorse } from '@ride/client/horses/horseWrites';
import { sessions } from '@ride/client/sessions/sessionSchema';
import { buildHorseFields } from '@ride/core/test/factories';
import type { Movement } from '@ride/core/test/simulator/movements';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSignedInDevice, type TestDevice } from '../../../test/createTestDevice';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function startRide(arrange: (device: TestDevice) => void = () => undefined) {
  const { device, database, connection } = await createSignedInDevice();
  const horseId = await createHorse(database, buildHorseFields());
  arrange(device);
  renderApp(device);
  await pressControl('Record', 'tab');
  await pressControl('Start ride');
  await screen.findByRole('button', { name: 'Pause' });

  const simulateMovement = (movement: Movement, durationSec: number) =>
    act(async () => {
      device.sensorRecorder.setMovement(movement);
      device.sensorRecorder.advance(durationSec);
      // Lets the queued checkpoint complete.
      await new Promise(setImmediate);
    });
  const listSessions = () => database.orm.select().from(sessions);
  return { device, connection, horseId, simulateMovement, listSessions };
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

it('does not finish on a tap of the slider', async () => {
  const { device } = await startRide();
  await pressControl('Finish');
  const slider = await screen.findByRole('button', { name: 'Slide to finish' });
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(slider, 'responderGrant', { nativeEvent: { pageX: 40 } });
  await act(async () => {
    fireEvent(slider, 'responderRelease', { nativeEvent: { pageX: 60 } });
    await new Promise(setImmediate);
  });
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

it('asks "Still riding?" after 2 minutes at vehicle speed', async () => {
  const { device, simulateMovement } = await startRide();
  await simulateMovement('driving', 125);
  expect(device.notifications.listDelivered()).toMatchObject([{ title: 'Still riding?' }]);
});

it('keeps the screen on when location is denied', async () => {
  const { device } = await startRide(({ permissions }) => permissions.setStatus('location', 'denied'));
  expect(device.sensorRecorder.isKeptAwake).toBe(true);
});

it('starts the route when location is allowed during the ride', async () => {
  const { device, simulateMovement } = await startRide(({ permissions }) =>
    permissions.setStatus('location', 'denied'),
  );
  device.permissions.setStatus('location', 'granted');
  act(() => device.appLifecycle.setInForeground(true));
  await screen.findByText('Finding GPS');
  await simulateMovement('trot', 30);
  expect(screen.getByLabelText('Distance: 0.10 km')).toBeOnTheScreen();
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
