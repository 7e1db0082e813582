import { expect, it } from 'vitest';
import { buildSessionFields, buildTrackPoints } from '../../test/factories';
import { buildHeartRateSeries, listHeartRateTicks } from './buildHeartRateSeries';
import { buildTrack } from './buildTrack';

it('reduces a 10-hour ride to 160 samples', () => {
  const track = buildTrack(buildSessionFields({ trimEndOffsetSec: 36_000 }), buildTrackPoints(36_001));

  expect(buildHeartRateSeries(track).flat()).toHaveLength(160);
});

it('starts a new stretch after two minutes without a reading', () => {
  const points = buildTrackPoints(1800).filter(({ offsetSec }) => offsetSec < 600 || offsetSec >= 720);

  expect(buildHeartRateSeries(buildTrack(buildSessionFields(), points))).toHaveLength(2);
});

it('ignores the readings outside the trim', () => {
  const points = buildTrackPoints(1800).map((point) => ({
    ...point,
    heartRateBpm: point.offsetSec < 600 ? 70 : 130,
  }));

  const samples = buildHeartRateSeries(
    buildTrack(buildSessionFields({ trimStartOffsetSec: 600 }), points),
  ).flat();

  expect(new Set(samples.map(({ heartRateBpm }) => heartRateBpm))).toEqual(new Set([130]));
});

it.each([
  { values: [98, 165], ticks: [170, 130, 90] },
  { values: [120, 120], ticks: [140, 130, 120] },
])('encloses $values with the ticks $ticks', ({ values, ticks }) => {
  expect(listHeartRateTicks(values.map((heartRateBpm) => ({ offsetSec: 0, heartRateBpm })))).toEqual(ticks);
});
