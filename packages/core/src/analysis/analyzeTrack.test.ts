import { expect, it } from 'vitest';
import { buildTrackPoints } from '../../test/factories';
import { METERS_PER_LATITUDE_DEGREE } from '../../test/sensorSamples';
import { analyzeTrack } from './analyzeTrack';
import { computeGaitStatistics } from './computeGaitStatistics';
import { computeSplits } from './computeSplits';
import type { Track } from './Track';

/** 250 s of walk at 2 m/s and 100 bpm, then 250 s of trot at 4 m/s and 140 bpm. */
const TRACK: Track = {
  kind: 'ride',
  points: buildTrackPoints(501).map((point, second) => ({
    ...point,
    latitude: 50 + (second * 2 + Math.max(0, second - 250) * 2) / METERS_PER_LATITUDE_DEGREE,
    heartRateBpm: second < 250 ? 100 : 140,
  })),
  gaitSegments: [
    { startOffsetSec: 0, endOffsetSec: 250, gait: 'walk' },
    { startOffsetSec: 250, endOffsetSec: 500, gait: 'trot' },
  ],
  pauses: [],
  range: { startOffsetSec: 0, endOffsetSec: 500 },
};

it('computes every total within the trim', () => {
  expect(analyzeTrack({ ...TRACK, range: { startOffsetSec: 300, endOffsetSec: 400 } })).toMatchObject({
    elapsedSec: 100,
    distanceM: expect.closeTo(400, 1),
    walkSec: 0,
    transitionCount: 0,
    averageHeartRateBpm: 140,
    gaitSegments: [{ startOffsetSec: 300, endOffsetSec: 400, gait: 'trot' }],
  });
});

it('counts no transition across a pause', () => {
  expect(
    analyzeTrack({ ...TRACK, pauses: [{ startOffsetSec: 249.5, endOffsetSec: 250.5 }] }).transitionCount,
  ).toBe(0);
});

it('counts no climb during a pause', () => {
  const points = TRACK.points.map((point, second) => ({ ...point, altitudeM: second < 250 ? 100 : 120 }));
  const pauses = [{ startOffsetSec: 200, endOffsetSec: 300 }];

  expect(analyzeTrack({ ...TRACK, points, pauses }).climbM).toBe(0);
});

it('joins the neighbors that a correction gave the same gait', () => {
  const gaitSegments = TRACK.gaitSegments.map((segment) => ({ ...segment, gait: 'canter' as const }));

  expect(analyzeTrack({ ...TRACK, gaitSegments }).longestCanterSec).toBe(500);
});

it('splits the distance and lists the remainder', () => {
  expect(computeSplits(TRACK, 1000)).toMatchObject([
    { distanceM: 1000, movingSec: expect.closeTo(375, 1) },
    { distanceM: expect.closeTo(500, 1), averageSpeedMps: expect.closeTo(4, 2) },
  ]);
});

it('leaves a pause out of the moving time of its split', () => {
  const pauses = [{ startOffsetSec: 100, endOffsetSec: 150 }];

  expect(computeSplits({ ...TRACK, pauses }, 1000)[0]?.movingSec).toBeCloseTo(350, 1);
});

it('computes gait statistics within the trim', () => {
  expect(
    computeGaitStatistics({ ...TRACK, range: { startOffsetSec: 300, endOffsetSec: 400 } }),
  ).toMatchObject([{ gait: 'trot', durationSec: 100, distanceM: expect.closeTo(400, 1) }]);
});

it('computes the speed and heart rate of each gait', () => {
  expect(computeGaitStatistics(TRACK)).toMatchObject([
    { gait: 'walk', durationSec: 250, averageSpeedMps: expect.closeTo(2, 2), averageHeartRateBpm: 100 },
    { gait: 'trot', durationSec: 250, averageSpeedMps: expect.closeTo(4, 2), averageHeartRateBpm: 140 },
  ]);
});
