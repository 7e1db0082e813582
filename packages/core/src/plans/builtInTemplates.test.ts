import { expect, it } from 'vitest';
import { BUILT_IN_TEMPLATE_GROUPS } from './builtInTemplates';
import { getPlanTarget, planContentSchema } from './plan';

const templates = BUILT_IN_TEMPLATE_GROUPS.flatMap((group) => group.templates);

it.each(templates)('accepts $title as plan content', (template) => {
  expect(planContentSchema.parse(template)).toEqual(template);
});

it.each(templates.filter((template) => getPlanTarget(template.activityType) === 'horse'))(
  'starts and ends $title in walk',
  ({ steps }) => {
    expect([steps[0]?.gait, steps.at(-1)?.gait]).toEqual(['walk', 'walk']);
  },
);
