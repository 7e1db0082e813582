import { expect, it } from 'vitest';
import { describeGuideCue } from './describeGuideCue';
import { createPlanGuide } from './planGuide';
import type { PlanStep } from './planStep';

function describeCueAt(offsetSec: number, steps: PlanStep[]) {
  return describeGuideCue(createPlanGuide({ id: 'plan', title: 'Circles', steps }), {
    offsetSec,
    pauses: [],
  });
}

it.each([
  ['trot', 300, 'Step 1. Trot, 5 minutes. Circle at B'],
  [null, 90, 'Step 1. 1 minute 30 seconds. Circle at B'],
  ['canter', 45, 'Step 1. Canter, 45 seconds. Circle at B'],
  [null, null, 'Step 1. Circle at B'],
] as const)('announces gait %s and duration %s as "%s"', (gait, durationSec, expectedText) => {
  expect(describeCueAt(0, [{ text: 'Circle at B', gait, durationSec }])).toBe(expectedText);
});

it('announces the end of the last step', () => {
  expect(describeCueAt(60, [{ text: 'Circle at B', gait: null, durationSec: 60 }])).toBe(
    'Plan complete. Well done.',
  );
});

it('announces nothing for a plan without steps', () => {
  expect(describeCueAt(0, [])).toBeNull();
});
