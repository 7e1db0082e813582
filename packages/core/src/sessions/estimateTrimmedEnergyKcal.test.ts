import { expect, it } from 'vitest';
import { buildSessionFields, buildTrackPoints } from '../../test/factories';
import { buildTrack } from './buildTrack';
import { estimateTrimmedEnergyKcal } from './estimateTrimmedEnergyKcal';

const FIRST_HALF = { trimEndOffsetSec: 900 };

it('keeps the whole energy of an untrimmed session', () => {
  const track = buildTrack(buildSessionFields(), buildTrackPoints(1800));

  expect(estimateTrimmedEnergyKcal(300, 1800, track)).toBe(300);
});

it('divides the energy by the heart rate above 60 bpm', () => {
  const points = buildTrackPoints(1800).map((point) => ({
    ...point,
    heartRateBpm: point.offsetSec < 900 ? 150 : 70,
  }));

  expect(estimateTrimmedEnergyKcal(300, 1800, buildTrack(buildSessionFields(FIRST_HALF), points))).toBe(270);
});

it('divides the energy by unpaused time when there is no heart rate', () => {
  const session = buildSessionFields({
    ...FIRST_HALF,
    pauses: [{ startOffsetSec: 1000, endOffsetSec: 1600 }],
  });

  expect(estimateTrimmedEnergyKcal(300, 1800, buildTrack(session, []))).toBe(225);
});
