import type { WatchReport } from '../src/watch/watchMessages';

export const WATCH_SESSION_ID = '7d9f3a52-8f0c-4a57-b1f4-3e2d9c8b7a02';
const REPORT_DURATION_SEC = 60;

/** Minute `sequenceNumber` of a watch ride that heads north at 2.2 m/s with a heart rate of 120. */
export function buildWatchReport(sequenceNumber: number, overrides: Partial<WatchReport> = {}): WatchReport {
  const offsetsSec = Array.from(
    { length: REPORT_DURATION_SEC },
    (_, index) => sequenceNumber * REPORT_DURATION_SEC + index,
  );
  return {
    userId: '0b0e7c1e-52c1-4d0b-9d55-0c6a1f6f2a01',
    sessionId: WATCH_SESSION_ID,
    sequenceNumber,
    source: 'watch',
    kind: 'ride',
    horseId: null,
    startedAtMs: Date.parse('2027-05-14T07:00:00.000Z'),
    timeZone: 'Europe/London',
    status: 'recording',
    isStatusCommand: false,
    offsetSec: (sequenceNumber + 1) * REPORT_DURATION_SEC,
    pauses: [],
    energyKcal: null,
    isWorkoutSaved: false,
    heartRateSamples: offsetsSec.map((offsetSec) => ({ offsetSec, heartRateBpm: 120 })),
    locationFixes: offsetsSec.map((offsetSec) => ({
      offsetSec,
      latitude: 50 + offsetSec * 0.00002,
      longitude: 8,
      altitudeM: 100,
      horizontalAccuracyM: 5,
      speedMps: 2.2,
      courseDeg: 0,
    })),
    ...overrides,
  };
}
