import { expect, it } from 'vitest';
import { layOutGaitBar } from './layOutGaitBar';

it('leaves time without a segment as a gap', () => {
  const segments = [
    { startOffsetSec: 0, endOffsetSec: 50, gait: 'walk' },
    { startOffsetSec: 75, endOffsetSec: 100, gait: 'trot' },
  ] as const;

  expect(layOutGaitBar(segments, { startOffsetSec: 0, endOffsetSec: 100 }, 8)).toEqual([
    { gait: 'walk', startFraction: 0, widthFraction: 0.5 },
    { gait: null, startFraction: 0.5, widthFraction: 0.25 },
    { gait: 'trot', startFraction: 0.75, widthFraction: 0.25 },
  ]);
});
