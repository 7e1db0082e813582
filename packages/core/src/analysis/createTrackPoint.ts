import { roundTrackValue } from '../sessions/trackChunk';
import type { TrackPoint } from '../sessions/trackPoint';
import { isValidPosition } from './geodesy';
import { isValidHeartRate } from './totals/heartRate';

const MAX_ALTITUDE_M = 10_000;
const MAX_STORED_ACCURACY_M = 10_000;
const MAX_STORED_SPEED_MPS = 1000;
const MAX_TURN_RATE_DEG_PER_SEC = 3600;

/** An omitted value was not measured. */
type MeasuredValues = Pick<TrackPoint, 'offsetSec'> & Partial<TrackPoint>;

function roundWithin(field: keyof TrackPoint, value: number | null, min: number, max: number): number | null {
  // Adding 0 turns -0 into 0, as storage does.
  return value !== null && value >= min && value <= max ? roundTrackValue(field, value) + 0 : null;
}

/** Rounds measured values as storage does, and replaces the invalid ones with null. */
export function createTrackPoint({
  offsetSec,
  latitude = null,
  longitude = null,
  altitudeM = null,
  horizontalAccuracyM = null,
  speedMps = null,
  turnRateDegPerSec = null,
  heartRateBpm = null,
}: MeasuredValues): TrackPoint {
  const accuracyM = roundWithin('horizontalAccuracyM', horizontalAccuracyM, 0, MAX_STORED_ACCURACY_M);
  const hasPosition =
    latitude !== null &&
    longitude !== null &&
    isValidPosition({ latitude, longitude }) &&
    (horizontalAccuracyM === null || accuracyM !== null);
  return {
    offsetSec: roundTrackValue('offsetSec', offsetSec) + 0,
    latitude: hasPosition ? roundWithin('latitude', latitude, -90, 90) : null,
    longitude: hasPosition ? roundWithin('longitude', longitude, -180, 180) : null,
    altitudeM: roundWithin('altitudeM', altitudeM, -MAX_ALTITUDE_M, MAX_ALTITUDE_M),
    horizontalAccuracyM: hasPosition ? accuracyM : null,
    speedMps: roundWithin('speedMps', speedMps, 0, MAX_STORED_SPEED_MPS),
    turnRateDegPerSec: roundWithin(
      'turnRateDegPerSec',
      turnRateDegPerSec,
      -MAX_TURN_RATE_DEG_PER_SEC,
      MAX_TURN_RATE_DEG_PER_SEC,
    ),
    heartRateBpm: isValidHeartRate(heartRateBpm) ? Math.round(heartRateBpm) : null,
  };
}
