import { expect, it } from 'vitest';
import { describeSteps } from './describePlan';

it.each([
  [[], ''],
  [[null], '1 step'],
  [[20], '1 step · 0:20'],
  [[600, 1800], '2 steps · 40 min'],
  [[600, null], '2 steps · 10 min+'],
])('describes the durations %j as "%s"', (durationsSec, expectedText) => {
  const steps = durationsSec.map((durationSec) => ({ text: 'Circle', durationSec, gait: null }));

  expect(describeSteps(steps)).toBe(expectedText);
});
