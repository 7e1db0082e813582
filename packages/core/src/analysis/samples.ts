// Sensor input. Every offsetSec is monotonic time since the session started, pauses included.

/**
 * As in CoreMotion, acceleration includes gravity and points down at rest (z is -1 when the phone lies
 * face up), and rotation follows the right-hand rule. Rotation is null for CMSensorRecorder samples.
 */
export interface MotionSample {
  offsetSec: number;
  accelerationXG: number;
  accelerationYG: number;
  accelerationZG: number;
  rotationXRadPerSec: number | null;
  rotationYRadPerSec: number | null;
  rotationZRadPerSec: number | null;
}

/** As in CLLocation, a negative accuracy, speed or course is invalid. Null means not stated. */
export interface LocationFix {
  offsetSec: number;
  latitude: number;
  longitude: number;
  altitudeM: number | null;
  horizontalAccuracyM: number | null;
  speedMps: number | null;
  /** Clockwise from true north. */
  courseDeg: number | null;
}

/** Barometric altitude relative to an arbitrary origin. */
export interface AltitudeSample {
  offsetSec: number;
  relativeAltitudeM: number;
}

export interface HeartRateSample {
  offsetSec: number;
  heartRateBpm: number;
}

/** The samples received since the previous batch, each list in time order. */
export interface SensorBatch {
  endOffsetSec: number;
  motionSamples: MotionSample[];
  locationFixes: LocationFix[];
  altitudeSamples: AltitudeSample[];
  heartRateSamples: HeartRateSample[];
}
