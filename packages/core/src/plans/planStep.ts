import { z } from 'zod';
import { gaitSchema } from '../sessions/gait';
import { SECONDS_PER_HOUR } from '../time/durations';
import { createTextSchema } from '../validation/commonSchemas';

export const MAX_STEP_TEXT_LENGTH = 120;
export const MAX_STEP_DURATION_SEC = 12 * SECONDS_PER_HOUR;

export const planStepSchema = z.object({
  text: createTextSchema(MAX_STEP_TEXT_LENGTH).min(1, 'Say what to do in this step.'),
  /** Null for a step that lasts until the rider advances. */
  durationSec: z.int().min(1).max(MAX_STEP_DURATION_SEC).nullable(),
  gait: gaitSchema.nullable(),
});
export type PlanStep = z.infer<typeof planStepSchema>;

/** The total of the timed steps. */
export function sumStepDurationsSec(steps: readonly PlanStep[]): number {
  return steps.reduce((sum, step) => sum + (step.durationSec ?? 0), 0);
}

export function areStepsEqual(steps: readonly PlanStep[], otherSteps: readonly PlanStep[]): boolean {
  return (
    steps.length === otherSteps.length &&
    steps.every(({ text, durationSec, gait }, stepIndex) => {
      const otherStep = otherSteps[stepIndex];
      return text === otherStep?.text && durationSec === otherStep.durationSec && gait === otherStep.gait;
    })
  );
}
