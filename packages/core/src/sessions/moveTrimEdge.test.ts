import { expect, it } from 'vitest';
import { moveTrimEdge } from './moveTrimEdge';

const BOUNDS = { startOffsetSec: 0, endOffsetSec: 600.5 };
const RANGE = { startOffsetSec: 100, endOffsetSec: 500 };

it.each([
  { edge: 'startOffsetSec', offsetSec: 120.4, expectedSec: 120 },
  { edge: 'startOffsetSec', offsetSec: -30, expectedSec: 0 },
  { edge: 'startOffsetSec', offsetSec: 550, expectedSec: 490 },
  { edge: 'endOffsetSec', offsetSec: 700, expectedSec: 600.5 },
  { edge: 'endOffsetSec', offsetSec: 50, expectedSec: 110 },
] as const)('moves $edge toward $offsetSec as far as $expectedSec', ({ edge, offsetSec, expectedSec }) => {
  expect(moveTrimEdge(RANGE, edge, offsetSec, BOUNDS)).toEqual({ ...RANGE, [edge]: expectedSec });
});
