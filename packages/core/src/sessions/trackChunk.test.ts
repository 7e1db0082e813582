import { expect, it } from 'vitest';
import { buildTrackPoints } from '../../test/factories';
import { decodeTrack, encodeTrack } from './trackChunk';

it('splits a track into chunks of 500 points', () => {
  expect(encodeTrack(buildTrackPoints(1001)).map((chunk) => chunk.offsetSec.length)).toEqual([500, 500, 1]);
});

it('decodes the points that it encoded, missing values included', () => {
  const points = [
    ...buildTrackPoints(3),
    ...buildTrackPoints(2, { latitude: null, longitude: null }),
    ...buildTrackPoints(600),
  ];

  expect(decodeTrack(encodeTrack(points))).toEqual(points);
});

it('rounds coordinates to 7 decimals', () => {
  const [point] = decodeTrack(encodeTrack(buildTrackPoints(1, { longitude: -1.234567891 })));

  expect(point?.longitude).toBe(-1.2345679);
});
