import { buildHealthWorkout } from '@ride/core/health/buildHealthWorkout';
import { buildSessionFields, buildTrackPoints } from '@ride/core/test/factories';
import workoutFixture from '../../../ios/RideKit/Fixtures/healthWorkout.json';
import { createHealthStore } from './createHealthStore';

function createNativeModule(authorizationStatus: number, isAvailable = true) {
  return {
    isAvailable: () => Promise.resolve(isAvailable),
    getAuthorizationStatus: () => Promise.resolve(authorizationStatus),
    requestAuthorization: jest.fn(),
    saveWorkout: jest.fn(),
    deleteWorkout: jest.fn(),
  };
}

it.each([
  [0, 'undetermined'],
  [1, 'denied'],
  [2, 'granted'],
  [3, 'denied'],
])('maps HKAuthorizationStatus %d to %s', async (rawValue, expected) => {
  expect(await createHealthStore(createNativeModule(rawValue)).getPermissionStatus()).toBe(expected);
});

it('requests no authorization where Apple Health is unavailable', async () => {
  const nativeModule = createNativeModule(0, false);

  expect(await createHealthStore(nativeModule).requestPermission()).toBe('unavailable');
  expect(nativeModule.requestAuthorization).not.toHaveBeenCalled();
});

it('passes a workout in the form that RideKit decodes', async () => {
  const nativeModule = createNativeModule(2);
  const fields = buildSessionFields({
    kind: 'run',
    startedAt: '2027-05-14T08:00:00.000Z',
    trimEndOffsetSec: 600,
    pauses: [{ startOffsetSec: 100, endOffsetSec: 160 }],
    distanceM: 1500,
    climbM: 12,
  });
  const points = buildTrackPoints(1, { offsetSec: 1.5, altitudeM: null, speedMps: 3 });

  await createHealthStore(nativeModule).saveWorkout(
    buildHealthWorkout({ ...fields, id: workoutFixture.sessionId }, points),
  );

  expect(JSON.parse(nativeModule.saveWorkout.mock.calls[0][0])).toEqual(workoutFixture);
});
