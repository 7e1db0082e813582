import { expect, it } from 'vitest';
import { describeStepCue } from './describeStepCue';

it.each([
  ['trot', 300, 'Step 2. Trot, 5 minutes. Circle at B'],
  [null, 90, 'Step 2. 1 minute 30 seconds. Circle at B'],
  ['canter', 45, 'Step 2. Canter, 45 seconds. Circle at B'],
  [null, null, 'Step 2. Circle at B'],
] as const)('announces gait %s and duration %s as "%s"', (gait, durationSec, expectedText) => {
  expect(describeStepCue({ text: 'Circle at B', gait, durationSec }, 1)).toBe(expectedText);
});
