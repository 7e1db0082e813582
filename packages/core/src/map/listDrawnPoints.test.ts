import { expect, it } from 'vitest';
import { buildSessionFields, buildTrackPoints } from '../../test/factories';
import { buildTrack } from '../sessions/buildTrack';
import { listDrawnPoints } from './listDrawnPoints';

it('draws a 10-hour ride with between 2,000 and 2,500 points', () => {
  const track = buildTrack(buildSessionFields({ trimEndOffsetSec: 36_000 }), buildTrackPoints(36_001));

  expect(listDrawnPoints(track).length).toSatisfy((count) => count > 2000 && count <= 2500);
});

it('leaves out a fix at an impossible position', () => {
  const points = buildTrackPoints(100).map((point) =>
    point.offsetSec === 50 ? { ...point, longitude: 9 } : point,
  );

  expect(listDrawnPoints(buildTrack(buildSessionFields(), points))).not.toContainEqual(
    expect.objectContaining({ longitude: 9 }),
  );
});
