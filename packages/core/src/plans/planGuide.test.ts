import { expect, it } from 'vitest';
import {
  advanceStep,
  createPlanGuide,
  findCurrentStep,
  listPlanStepRanges,
  planGuideSchema,
  undoAdvance,
} from './planGuide';

const guide = createPlanGuide({
  id: '3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f',
  title: 'Transitions',
  steps: [
    { text: 'Warm up', durationSec: 300, gait: 'walk' },
    { text: 'Serpentines', durationSec: null, gait: 'trot' },
    { text: 'Cool down', durationSec: 120, gait: 'walk' },
  ],
});
const buildClock = (offsetSec: number, ...pauses: [number, number][]) => ({
  offsetSec,
  pauses: pauses.map(([startOffsetSec, endOffsetSec]) => ({ startOffsetSec, endOffsetSec })),
});

it.each([
  [0, 0, 0],
  [299, 0, 299],
  [300, 1, 0],
  [9000, 1, 8700],
])('at offset %i is in step index %i for %i s', (offsetSec, stepIndex, elapsedSec) => {
  expect(findCurrentStep(guide, buildClock(offsetSec))).toMatchObject({ stepIndex, elapsedSec });
});

it('stops the step timer during an open pause', () => {
  expect(findCurrentStep(guide, buildClock(1000, [100, 1000]))).toMatchObject({
    stepIndex: 0,
    elapsedSec: 100,
  });
});

it('extends a timed step by each of its pauses', () => {
  const clock = buildClock(510, [100, 200], [350, 450]);

  expect(findCurrentStep(guide, clock)).toMatchObject({ stepIndex: 1, elapsedSec: 10 });
});

it('starts the next step when the rider advances', () => {
  const advancedGuide = advanceStep(guide, buildClock(400));

  expect(findCurrentStep(advancedGuide, buildClock(430))).toMatchObject({ stepIndex: 2, elapsedSec: 30 });
});

it('starts the timer at the resume when the rider advances during a pause', () => {
  const advancedGuide = advanceStep(guide, buildClock(400, [350, 400]));

  expect(findCurrentStep(advancedGuide, buildClock(610, [350, 600]))).toMatchObject({ elapsedSec: 10 });
});

it('does not extend a step by the part of a pause that preceded it', () => {
  const advancedGuide = advanceStep(guide, buildClock(400, [350, 400]));

  expect(findCurrentStep(advancedGuide, buildClock(720, [350, 600]))).toBeNull();
});

it('has no current step after the last one ends', () => {
  expect(findCurrentStep(advanceStep(guide, buildClock(400)), buildClock(520))).toBeNull();
});

it('restores the step from a serialized guide', () => {
  const storedJson = JSON.stringify(advanceStep(guide, buildClock(400)));

  const restoredGuide = planGuideSchema.parse(JSON.parse(storedJson));

  expect(findCurrentStep(restoredGuide, buildClock(430))).toMatchObject({ stepIndex: 2 });
});

it('undoes an accidental advance', () => {
  expect(undoAdvance(advanceStep(guide, buildClock(100)), buildClock(105))).toEqual(guide);
});

it.each([
  ['the first step', 10],
  ['a step that followed a timeout', 310],
])('offers no undo in %s', (_description, offsetSec) => {
  expect(undoAdvance(guide, buildClock(offsetSec))).toBeNull();
});

it('stores an empty range for a step that was not reached', () => {
  expect(listPlanStepRanges(guide, buildClock(450))).toEqual([
    { step: guide.steps[0], startOffsetSec: 0, endOffsetSec: 300 },
    { step: guide.steps[1], startOffsetSec: 300, endOffsetSec: 450 },
    { step: guide.steps[2], startOffsetSec: 450, endOffsetSec: 450 },
  ]);
});
