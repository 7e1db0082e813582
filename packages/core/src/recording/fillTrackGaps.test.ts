import { expect, it } from 'vitest';
import { buildTrackPoints } from '../../test/factories';
import { fillTrackGaps } from './fillTrackGaps';

const WATCH_LONGITUDE = 9;
const watchPoints = buildTrackPoints(60, { longitude: WATCH_LONGITUDE, altitudeM: 500 });

/** The phone's track, without the seconds from 20 to `gapEndSec`. */
function buildPhonePoints(gapEndSec: number) {
  return watchPoints
    .filter(({ offsetSec }) => offsetSec < 20 || offsetSec >= gapEndSec)
    .map((point) => ({ ...point, longitude: 8, altitudeM: 100 }));
}

it.each([
  { gapEndSec: 23, expectedCount: 0 },
  { gapEndSec: 40, expectedCount: 15 },
])(
  'takes $expectedCount positions from the watch for a gap from 20 to $gapEndSec s',
  ({ gapEndSec, expectedCount }) => {
    const points = fillTrackGaps(buildPhonePoints(gapEndSec), watchPoints);
    expect(points.filter(({ longitude }) => longitude === WATCH_LONGITUDE)).toHaveLength(expectedCount);
  },
);

it('does not mix the watch’s altitudes with the phone’s', () => {
  const points = fillTrackGaps(buildPhonePoints(40), watchPoints);
  expect(new Set(points.map(({ altitudeM }) => altitudeM))).toEqual(new Set([100, null]));
});
