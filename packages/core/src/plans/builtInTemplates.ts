import type { Gait } from '../sessions/gait';
import { SECONDS_PER_MINUTE } from '../time/durations';
import type { PlanContent } from './plan';
import type { PlanStep } from './planStep';

function buildStep(gait: Gait | null, minutes: number | null, text: string): PlanStep {
  return { text, gait, durationSec: minutes === null ? null : minutes * SECONDS_PER_MINUTE };
}

function repeatSteps(repeatCount: number, steps: PlanStep[]): PlanStep[] {
  return Array.from({ length: repeatCount }, () => steps).flat();
}

const WARM_UP = buildStep('walk', 10, 'Warm up on a long rein');
const LOOSEN = buildStep('trot', 5, 'Rising trot on big circles, both reins');
const WALK_BREAK = buildStep('walk', 2, 'Walk break and change the rein');
const COOL_DOWN = buildStep('walk', 10, 'Cool down on a long rein');

const SCHOOLING: PlanContent[] = [
  {
    title: 'Transitions on a circle',
    activityType: 'schooling',
    steps: [
      WARM_UP,
      LOOSEN,
      buildStep(null, 6, '20 m circle: walk at each centre line, then trot on. Both reins'),
      WALK_BREAK,
      buildStep(null, 6, '20 m circle: canter half, trot half. Both reins'),
      buildStep('trot', 3, 'Stretch forward and down'),
      COOL_DOWN,
    ],
  },
  {
    title: 'Bend and suppleness',
    activityType: 'schooling',
    steps: [
      WARM_UP,
      LOOSEN,
      buildStep('trot', 5, 'Three-loop serpentines, straight over the centre line'),
      WALK_BREAK,
      buildStep('trot', 4, 'Spiral in to 12 m and leg-yield out. Both reins'),
      buildStep('canter', 2, '20 m circle on the left rein'),
      WALK_BREAK,
      buildStep('canter', 2, '20 m circle on the right rein'),
      COOL_DOWN,
    ],
  },
  {
    title: 'First lateral work',
    activityType: 'schooling',
    steps: [
      WARM_UP,
      LOOSEN,
      buildStep('walk', 4, 'Leg-yield from the three-quarter line to the track'),
      buildStep('trot', 5, 'Leg-yield, then ride straight and forward. Both reins'),
      WALK_BREAK,
      buildStep('trot', 5, '10 m circle in the corner, then shoulder-fore'),
      buildStep('canter', 3, 'Canter large to freshen up, both reins'),
      COOL_DOWN,
    ],
  },
  {
    title: 'Poles and rhythm',
    activityType: 'jumping',
    steps: [
      WARM_UP,
      LOOSEN,
      buildStep('trot', 6, 'Four trot poles, about 1.3 m apart. Both reins'),
      WALK_BREAK,
      buildStep('canter', 4, 'One pole on a circle, keeping the same rhythm'),
      WALK_BREAK,
      buildStep('canter', null, 'Two poles on a line: count the strides, then add one'),
      COOL_DOWN,
    ],
  },
];

const HORSE_FITNESS: PlanContent[] = [
  {
    title: 'Trot intervals',
    activityType: 'hack',
    steps: [
      WARM_UP,
      ...repeatSteps(3, [
        buildStep('trot', 5, 'Steady trot. Change the diagonal halfway'),
        buildStep('walk', 3, 'Walk until the breathing settles'),
      ]),
      COOL_DOWN,
    ],
  },
  {
    title: 'Canter intervals',
    activityType: 'hack',
    steps: [
      WARM_UP,
      buildStep('trot', 10, 'Steady trot on good ground'),
      ...repeatSteps(3, [
        buildStep('canter', 3, 'Steady canter in a light seat. Alternate the lead'),
        buildStep('walk', 3, 'Walk until the breathing settles'),
      ]),
      COOL_DOWN,
    ],
  },
  {
    title: 'Hill work',
    activityType: 'hack',
    steps: [
      buildStep('walk', 15, 'Active walk to the hill'),
      ...repeatSteps(3, [
        buildStep('trot', null, 'Trot up, straight and unhurried'),
        buildStep('walk', null, 'Walk down in balance'),
      ]),
      buildStep('walk', 15, 'Walk home on a long rein'),
    ],
  },
];

const RETURN_TO_WORK: PlanContent[] = [
  {
    title: 'Back to work: weeks 1 and 2',
    activityType: 'hack',
    steps: [
      buildStep('walk', 5, 'Easy walk on firm, level ground'),
      buildStep('walk', 10, 'Active walk in straight lines'),
      buildStep('walk', 5, 'Long rein. Check the legs for heat afterwards'),
    ],
  },
  {
    title: 'Back to work: weeks 3 and 4',
    activityType: 'hack',
    steps: [WARM_UP, buildStep('walk', 20, 'Active walk on a contact, with gentle slopes'), COOL_DOWN],
  },
  {
    title: 'Back to work: weeks 5 and 6',
    activityType: 'hack',
    steps: [
      buildStep('walk', 15, 'Active walk on firm, level ground'),
      ...repeatSteps(3, [
        buildStep('trot', 2, 'Easy trot in a straight line'),
        buildStep('walk', 4, 'Active walk'),
      ]),
      COOL_DOWN,
    ],
  },
];

const RIDER_FITNESS: PlanContent[] = [
  {
    title: 'Core for riders',
    activityType: 'strength',
    steps: [
      buildStep(null, 4, 'Warm up: marching, hip circles, cat and cow'),
      ...repeatSteps(2, [
        buildStep(null, 0.75, 'Plank'),
        buildStep(null, 1, 'Dead bug, slowly'),
        buildStep(null, 1, 'Side plank, half the time on each side'),
        buildStep(null, 1, 'Glute bridge'),
        buildStep(null, 1, 'Rest'),
      ]),
      buildStep(null, 4, 'Stretch the hip flexors and lower back'),
    ],
  },
  {
    title: 'Legs and balance',
    activityType: 'strength',
    steps: [
      buildStep(null, 5, 'Warm up: brisk walk and leg swings'),
      ...repeatSteps(2, [
        buildStep(null, null, '12 squats'),
        buildStep(null, null, '10 reverse lunges on each leg'),
        buildStep(null, null, '15 heel drops on a step'),
        buildStep(null, 1, 'Stand on one leg, half the time on each'),
        buildStep(null, 1, 'Rest'),
      ]),
      buildStep(null, 4, 'Stretch the calves and inner thighs'),
    ],
  },
  {
    title: 'Run and walk intervals',
    activityType: 'run',
    steps: [
      buildStep(null, 5, 'Brisk walk'),
      ...repeatSteps(4, [buildStep(null, 3, 'Run at a pace where you can talk'), buildStep(null, 2, 'Walk')]),
      buildStep(null, 5, 'Easy walk to finish'),
    ],
  },
];

export const BUILT_IN_TEMPLATE_GROUPS: { title: string; footnote?: string; templates: PlanContent[] }[] = [
  { title: 'Schooling', templates: SCHOOLING },
  { title: 'Fitness for your horse', footnote: 'For a horse in regular work.', templates: HORSE_FITNESS },
  {
    title: 'Return to work',
    footnote: 'For a sound horse after time off. After an injury, follow your vet’s programme.',
    templates: RETURN_TO_WORK,
  },
  { title: 'Fitness for the rider', templates: RIDER_FITNESS },
];
