import type { SensorBatch } from '@ride/core/analysis/samples';
import { Emitter } from '../../../dev/fakes/Emitter';
import { createSensorRecorder } from './createSensorRecorder';
import type { NativeBatch, Spec } from './specs/NativeSensorRecorder';

const LOCATION = {
  elapsedSec: 0.5,
  latitude: 50,
  longitude: 8,
  altitude: 120,
  horizontalAccuracy: 5,
  verticalAccuracy: 3,
  speed: 2,
  course: 90,
};

async function startRecorder() {
  const nativeBatches = new Emitter<NativeBatch>();
  const nativeModule: Spec = {
    start: () => Promise.resolve(),
    stop: () => Promise.resolve(),
    readRecordedAccelerations: () => Promise.resolve([{ timestampMs: 12_500, x: 0.1, y: 0.2, z: -1 }]),
    setKeepAwake: jest.fn(),
    onBatch: jest.fn().mockImplementation((listener) => ({ remove: nativeBatches.subscribe(listener) })),
  };
  const recorder = createSensorRecorder(nativeModule);
  const batches: SensorBatch[] = [];
  await recorder.start({ startOffsetSec: 100, isLocationEnabled: true, isMotionEnabled: true }, (batch) =>
    batches.push(batch),
  );
  const emitBatch = (samples: Partial<NativeBatch>) =>
    nativeBatches.emit({ elapsedSec: 1, deviceMotions: [], locations: [], altitudes: [], ...samples });
  return { recorder, batches, emitBatch };
}

it('counts offsets from startOffsetSec', async () => {
  const { batches, emitBatch } = await startRecorder();

  emitBatch({ locations: [LOCATION], altitudes: [{ elapsedSec: 0.25, relativeAltitude: -2 }] });

  expect(batches).toMatchObject([
    {
      endOffsetSec: 101,
      locationFixes: [
        { offsetSec: 100.5, altitudeM: 120, horizontalAccuracyM: 5, speedMps: 2, courseDeg: 90 },
      ],
      altitudeSamples: [{ offsetSec: 100.25, relativeAltitudeM: -2 }],
    },
  ]);
});

it('adds gravity to the user acceleration and keeps the signs of each axis', async () => {
  const { batches, emitBatch } = await startRecorder();
  const gravity = { gravityX: 0.5, gravityY: 0.25, gravityZ: -1 };
  const userAcceleration = { userAccelerationX: 0.25, userAccelerationY: -0.5, userAccelerationZ: -0.5 };
  const rotationRate = { rotationRateX: 1, rotationRateY: -2, rotationRateZ: 3 };

  emitBatch({ deviceMotions: [{ elapsedSec: 0, ...gravity, ...userAcceleration, ...rotationRate }] });

  expect(batches[0]?.motionSamples).toEqual([
    {
      offsetSec: 100,
      accelerationXG: 0.75,
      accelerationYG: -0.25,
      accelerationZG: -1.5,
      rotationXRadPerSec: 1,
      rotationYRadPerSec: -2,
      rotationZRadPerSec: 3,
    },
  ]);
});

it.each([0, -1])('has no altitude with verticalAccuracy %d', async (verticalAccuracy) => {
  const { batches, emitBatch } = await startRecorder();

  emitBatch({ locations: [{ ...LOCATION, verticalAccuracy }] });

  expect(batches[0]?.locationFixes[0]?.altitudeM).toBeNull();
});

it.each([-30, 3600])('drops a fix with elapsedSec %d', async (elapsedSec) => {
  const { batches, emitBatch } = await startRecorder();

  emitBatch({ locations: [{ ...LOCATION, elapsedSec }] });

  expect(batches[0]?.locationFixes).toEqual([]);
});

it('delivers no batch after stop', async () => {
  const { recorder, batches, emitBatch } = await startRecorder();
  await recorder.stop();

  emitBatch({});

  expect(batches).toEqual([]);
});

it('counts logged motion from originMs, without rotation', async () => {
  const { recorder } = await startRecorder();

  const samples = await recorder.readRecordedMotion({ originMs: 10_000, startMs: 12_000, endMs: 13_000 });

  expect(samples).toMatchObject([
    {
      offsetSec: 2.5,
      accelerationXG: 0.1,
      accelerationYG: 0.2,
      accelerationZG: -1,
      rotationZRadPerSec: null,
    },
  ]);
});
