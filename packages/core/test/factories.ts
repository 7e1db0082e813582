import type { HorseFields } from '../src/horses/horse';
import type { SessionFields } from '../src/sessions/session';
import type { TrackPoint } from '../src/sessions/trackPoint';
import { TEST_INSTANT } from './FakeClock';

export function buildHorseFields(overrides: Partial<HorseFields> = {}): HorseFields {
  return {
    name: 'Juniper',
    breed: null,
    birthYear: null,
    photoId: null,
    isArchived: false,
    createdAt: TEST_INSTANT,
    ...overrides,
  };
}

/** A 30-minute ride of 4 km on the morning of TEST_INSTANT: 20 minutes of walk, then 10 of trot. */
export function buildSessionFields(overrides: Partial<SessionFields> = {}): SessionFields {
  return {
    kind: 'ride',
    source: 'phone',
    planId: null,
    planStepRanges: [],
    startedAt: '2027-05-14T07:00:00.000Z',
    timeZone: 'Europe/London',
    localStartDate: '2027-05-14',
    durationSec: 1800,
    pauses: [],
    horseId: null,
    title: null,
    rideType: null,
    notes: '',
    isPrivate: false,
    isRouteShared: false,
    energyKcal: null,
    elapsedSec: 1800,
    movingSec: 1800,
    distanceM: 4000,
    climbM: 20,
    maxSpeedMps: 4,
    hasWeakGps: false,
    leftTurnSec: 0,
    rightTurnSec: 0,
    haltSec: 0,
    walkSec: 1200,
    trotSec: 600,
    canterSec: 0,
    longestCanterSec: 0,
    transitionCount: 1,
    averageHeartRateBpm: null,
    maxHeartRateBpm: null,
    trimStartOffsetSec: 0,
    trimEndOffsetSec: 1800,
    gaitSegments: [
      { startOffsetSec: 0, endOffsetSec: 1200, gait: 'walk' },
      { startOffsetSec: 1200, endOffsetSec: 1800, gait: 'trot' },
    ],
    trimmedGaitSegments: [],
    routePreview: [],
    trackRevision: 0,
    trackChunkCount: 0,
    ...overrides,
  };
}

/** One point a second, heading north from (50, 8) at 2.2 m/s. */
export function buildTrackPoints(pointCount: number, overrides: Partial<TrackPoint> = {}): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    offsetSec: index,
    latitude: (5_000_000 + index * 2) / 100_000,
    longitude: 8,
    altitudeM: 100,
    horizontalAccuracyM: 5,
    speedMps: 2.2,
    turnRateDegPerSec: 0,
    heartRateBpm: 120,
    ...overrides,
  }));
}
