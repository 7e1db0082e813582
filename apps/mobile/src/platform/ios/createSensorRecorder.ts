import type { LocationFix, MotionSample, SensorBatch } from '@ride/core/analysis/samples';
import { MS_PER_SECOND } from '@ride/core/time/durations';
import type { EventSubscription } from 'react-native';
import type { SensorRecorder } from '../SensorRecorder';
import type { NativeBatch, NativeDeviceMotion, NativeLocation, Spec } from './specs/NativeSensorRecorder';

function toMotionSample(motion: NativeDeviceMotion, startOffsetSec: number): MotionSample {
  return {
    offsetSec: startOffsetSec + motion.elapsedSec,
    accelerationXG: motion.gravityX + motion.userAccelerationX,
    accelerationYG: motion.gravityY + motion.userAccelerationY,
    accelerationZG: motion.gravityZ + motion.userAccelerationZ,
    rotationXRadPerSec: motion.rotationRateX,
    rotationYRadPerSec: motion.rotationRateY,
    rotationZRadPerSec: motion.rotationRateZ,
  };
}

function toLocationFix(location: NativeLocation, startOffsetSec: number): LocationFix {
  return {
    offsetSec: startOffsetSec + location.elapsedSec,
    latitude: location.latitude,
    longitude: location.longitude,
    // CLLocation's altitude is valid only with a positive verticalAccuracy.
    altitudeM: location.verticalAccuracy > 0 ? location.altitude : null,
    horizontalAccuracyM: location.horizontalAccuracy,
    speedMps: location.speed,
    courseDeg: location.course,
  };
}

function toSensorBatch(batch: NativeBatch, startOffsetSec: number): SensorBatch {
  // Core Location first delivers its cached fix, which predates start(). A wall-clock change can postdate one.
  const isInRange = ({ elapsedSec }: { elapsedSec: number }) =>
    elapsedSec >= 0 && elapsedSec <= batch.elapsedSec;
  return {
    endOffsetSec: startOffsetSec + batch.elapsedSec,
    motionSamples: batch.deviceMotions
      .filter(isInRange)
      .map((motion) => toMotionSample(motion, startOffsetSec)),
    locationFixes: batch.locations
      .filter(isInRange)
      .map((location) => toLocationFix(location, startOffsetSec)),
    altitudeSamples: batch.altitudes.filter(isInRange).map(({ elapsedSec, relativeAltitude }) => ({
      offsetSec: startOffsetSec + elapsedSec,
      relativeAltitudeM: relativeAltitude,
    })),
    heartRateSamples: [],
  };
}

export function createSensorRecorder(nativeModule: Spec): SensorRecorder {
  let subscription: Pick<EventSubscription, 'remove'> | undefined;
  return {
    start({ startOffsetSec, isLocationEnabled, isMotionEnabled }, onBatch) {
      subscription?.remove();
      subscription = nativeModule.onBatch((batch) => onBatch(toSensorBatch(batch, startOffsetSec)));
      return nativeModule.start(isLocationEnabled, isMotionEnabled);
    },
    stop() {
      subscription?.remove();
      subscription = undefined;
      return nativeModule.stop();
    },
    async readRecordedMotion({ originMs, startMs, endMs }) {
      const accelerations = await nativeModule.readRecordedAccelerations(startMs, endMs);
      return accelerations.map(({ timestampMs, x, y, z }) => ({
        offsetSec: (timestampMs - originMs) / MS_PER_SECOND,
        accelerationXG: x,
        accelerationYG: y,
        accelerationZG: z,
        rotationXRadPerSec: null,
        rotationYRadPerSec: null,
        rotationZRadPerSec: null,
      }));
    },
    setKeepAwake: (isEnabled) => nativeModule.setKeepAwake(isEnabled),
  };
}
