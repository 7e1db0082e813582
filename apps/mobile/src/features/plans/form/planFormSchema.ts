import { getPlanTarget, planDetailsSchema, type PlanDetails } from '@ride/core/plans/plan';
import { MAX_STEP_DURATION_SEC, planStepSchema, type PlanStep } from '@ride/core/plans/planStep';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@ride/core/time/durations';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

const wholeNumberTextSchema = z.string().trim().regex(/^\d*$/, 'Use whole numbers.');

function getDraftDurationSec({ minutes, seconds }: { minutes: string; seconds: string }): number | null {
  return Number(minutes) * SECONDS_PER_MINUTE + Number(seconds) || null;
}

const stepDraftSchema = planStepSchema
  .pick({ text: true, gait: true })
  .extend({ key: z.string(), minutes: wholeNumberTextSchema, seconds: wholeNumberTextSchema })
  .refine((draft) => (getDraftDurationSec(draft) ?? 0) <= MAX_STEP_DURATION_SEC, {
    path: ['minutes'],
    error: `A step can last ${MAX_STEP_DURATION_SEC / SECONDS_PER_HOUR} hours at most.`,
  });

/** A step as its text fields hold it. `key` identifies it while steps are reordered. */
export type StepDraft = z.input<typeof stepDraftSchema>;

export function toPlanStep(draft: StepDraft): PlanStep {
  return { text: draft.text, durationSec: getDraftDurationSec(draft), gait: draft.gait };
}

export function createStepDraft({ text, durationSec, gait }: PlanStep): StepDraft {
  const minutes = Math.floor((durationSec ?? 0) / SECONDS_PER_MINUTE);
  const seconds = (durationSec ?? 0) % SECONDS_PER_MINUTE;
  return { key: createUuid(), text, gait, minutes: String(minutes || ''), seconds: String(seconds || '') };
}

export const planFormSchema = planDetailsSchema
  .extend({ steps: z.array(stepDraftSchema) })
  .transform((values): PlanDetails => {
    const steps = values.steps.map(toPlanStep);
    if (getPlanTarget(values.activityType) === 'horse') return { ...values, steps };
    // The form keeps the horse and the gaits, so that switching the target back loses nothing.
    return { ...values, horseId: null, steps: steps.map((step) => ({ ...step, gait: null })) };
  });

export type PlanFormValues = z.input<typeof planFormSchema>;
