import { expect, it } from 'vitest';
import { buildSessionFields } from '../../test/factories';
import type { SessionFields } from '../sessions/session';
import { computePlanCompliance } from './planCompliance';
import type { PlanStep } from './planStep';

// The session walks until offset 1200 and trots until 1800.
function computeForStep(
  step: Partial<PlanStep>,
  [startOffsetSec, endOffsetSec]: [number, number],
  overrides: Partial<SessionFields> = {},
) {
  const planStepRanges = [
    {
      step: { text: 'Circle', durationSec: 300, gait: 'trot' as const, ...step },
      startOffsetSec,
      endOffsetSec,
    },
  ];
  return computePlanCompliance(buildSessionFields({ planStepRanges, ...overrides }));
}

it('counts only the time in the planned gait', () => {
  expect(computeForStep({}, [1150, 1450]).stepResults).toMatchObject([{ achievedSec: 250, targetSec: 300 }]);
});

it('keeps the planned duration as the target of a step that was ended early', () => {
  expect(computeForStep({}, [1200, 1350]).fraction).toBe(0.5);
});

it('uses the ridden time as the target of an untimed step', () => {
  expect(computeForStep({ durationSec: null }, [1100, 1500]).fraction).toBe(0.75);
});

it('counts unpaused time for a step without a gait', () => {
  const pauses = [{ startOffsetSec: 50, endOffsetSec: 150 }];

  expect(computeForStep({ gait: null }, [0, 400], { pauses }).stepResults).toMatchObject([
    { achievedSec: 300 },
  ]);
});

it('excludes time outside the trim', () => {
  const { stepResults } = computeForStep({ gait: null }, [0, 300], { trimStartOffsetSec: 100 });

  expect(stepResults).toMatchObject([{ activeSec: 200 }]);
});

it('does not count a gap in the motion data against the rider', () => {
  const gaitSegments = [{ startOffsetSec: 0, endOffsetSec: 200, gait: 'trot' as const }];

  expect(computeForStep({}, [0, 300], { gaitSegments })).toMatchObject({
    stepResults: [{ achievedSec: 200, unmeasuredSec: 100 }],
    fraction: 1,
  });
});

it('has no fraction without motion data', () => {
  expect(computeForStep({}, [0, 100], { gaitSegments: [] }).fraction).toBeNull();
});

it('ignores the gait of a step in a fitness session', () => {
  expect(computeForStep({}, [0, 300], { kind: 'run', gaitSegments: [] }).fraction).toBe(1);
});

it.each([
  ['a timed', 60],
  ['an untimed', null],
])('counts %s step that was not reached as zero', (_description, durationSec) => {
  const step = { text: 'Walk', durationSec: 1200, gait: 'walk' as const };
  const planStepRanges = [
    { step, startOffsetSec: 0, endOffsetSec: 1200 },
    { step: { ...step, durationSec }, startOffsetSec: 1200, endOffsetSec: 1200 },
  ];

  expect(computePlanCompliance(buildSessionFields({ planStepRanges })).fraction).toBe(0.5);
});

it('leaves a step without motion data out of the fraction', () => {
  const step = { text: 'Walk', durationSec: 600, gait: 'walk' as const };
  const session = buildSessionFields({
    gaitSegments: [{ startOffsetSec: 0, endOffsetSec: 600, gait: 'walk' }],
    planStepRanges: [
      { step, startOffsetSec: 0, endOffsetSec: 600 },
      { step, startOffsetSec: 600, endOffsetSec: 1200 },
    ],
  });

  expect(computePlanCompliance(session).fraction).toBe(1);
});
