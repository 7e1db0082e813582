import type { PlanDetails } from '../src/plans/plan';

/** A 30-minute schooling plan of three steps on the date of TEST_INSTANT. */
export function buildPlanDetails(overrides: Partial<PlanDetails> = {}): PlanDetails {
  return {
    title: 'Transitions on a circle',
    activityType: 'schooling',
    date: '2027-05-14',
    horseId: null,
    steps: [
      { text: 'Warm up on a long rein', durationSec: 900, gait: 'walk' },
      { text: '20 m circle at B, then change the rein', durationSec: 600, gait: 'trot' },
      { text: 'Canter large, both reins', durationSec: 300, gait: 'canter' },
    ],
    ...overrides,
  };
}
