import { expect, it } from 'vitest';
import type { Gait } from '../../sessions/gait';
import { fillGaitGaps, listTransitions } from './gaitSegments';

const buildSegment = (gait: Gait, startOffsetSec: number, endOffsetSec: number) => ({
  gait,
  startOffsetSec,
  endOffsetSec,
});

it('lists every gait change except mounting and dismounting', () => {
  const gaits = ['halt', 'walk', 'halt', 'trot', 'halt'] as const;

  expect(
    listTransitions(gaits.map((gait, index) => buildSegment(gait, index * 10, index * 10 + 10))),
  ).toEqual([
    { offsetSec: 20, fromGait: 'walk', toGait: 'halt' },
    { offsetSec: 30, fromGait: 'halt', toGait: 'trot' },
  ]);
});

it('lists no mounting or dismounting when a pause splits the initial and the final halt', () => {
  const segments = [
    buildSegment('halt', 0, 10),
    buildSegment('halt', 20, 30),
    buildSegment('walk', 30, 40),
    buildSegment('halt', 40, 50),
    buildSegment('halt', 60, 70),
  ];

  expect(listTransitions(segments)).toEqual([]);
});

it('lists no transition across a gap', () => {
  expect(listTransitions([buildSegment('walk', 0, 10), buildSegment('trot', 15, 20)])).toEqual([]);
});

it('fills only the gaps with late segments', () => {
  const segments = [buildSegment('canter', 0, 10), buildSegment('walk', 20, 30)];

  expect(fillGaitGaps(segments, [buildSegment('walk', 5, 40)])).toEqual([
    buildSegment('canter', 0, 10),
    buildSegment('walk', 10, 40),
  ]);
});
