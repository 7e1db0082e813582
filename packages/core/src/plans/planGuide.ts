import { z } from 'zod';
import { offsetSecSchema, type OffsetRange } from '../sessions/offsetRange';
import type { PlanStepRange } from '../sessions/session';
import { idSchema } from '../validation/commonSchemas';
import type { Plan } from './plan';
import { planStepSchema, type PlanStep } from './planStep';

/**
 * A plan as it was when the recording started, and the rider's taps. The current step is a function of
 * this and a GuideClock, so a pause or a recovered recording needs no handling of its own.
 */
export const planGuideSchema = z.object({
  planId: idSchema,
  title: z.string(),
  steps: z.array(planStepSchema),
  /** For each step, the offset at which the rider ended it. */
  advanceOffsetsSec: z.array(offsetSecSchema.nullable()),
});
export type PlanGuide = z.infer<typeof planGuideSchema>;

export interface GuideClock {
  offsetSec: number;
  /** In order. An open pause ends at offsetSec. */
  pauses: readonly OffsetRange[];
}

export interface CurrentStep {
  stepIndex: number;
  step: PlanStep;
  /** Without pauses. */
  elapsedSec: number;
}

export function createPlanGuide({ id, title, steps }: Pick<Plan, 'id' | 'title' | 'steps'>): PlanGuide {
  return { planId: id, title, steps, advanceOffsetsSec: steps.map(() => null) };
}

export function sumOverlapSec(ranges: readonly OffsetRange[], bounds: OffsetRange): number {
  return ranges.reduce((sum, range) => {
    const startOffsetSec = Math.max(range.startOffsetSec, bounds.startOffsetSec);
    const endOffsetSec = Math.min(range.endOffsetSec, bounds.endOffsetSec);
    return sum + Math.max(0, endOffsetSec - startOffsetSec);
  }, 0);
}

export function getUnpausedSec(range: OffsetRange, pauses: readonly OffsetRange[]): number {
  return range.endOffsetSec - range.startOffsetSec - sumOverlapSec(pauses, range);
}

/** The offset at which `durationSec` of unpaused time has passed since `startOffsetSec`. */
function addUnpausedSec(startOffsetSec: number, durationSec: number, pauses: readonly OffsetRange[]): number {
  let endOffsetSec = startOffsetSec + durationSec;
  for (const pause of pauses) {
    if (pause.startOffsetSec >= endOffsetSec) break;
    endOffsetSec += Math.max(0, pause.endOffsetSec - Math.max(pause.startOffsetSec, startOffsetSec));
  }
  return endOffsetSec;
}

/** The offsets are Infinity from the first untimed step that the rider has not ended. */
function scheduleSteps(guide: PlanGuide, pauses: readonly OffsetRange[]): PlanStepRange[] {
  let endOffsetSec = 0;
  return guide.steps.map((step, stepIndex) => {
    const startOffsetSec = endOffsetSec;
    const timedEndOffsetSec = addUnpausedSec(startOffsetSec, step.durationSec ?? Infinity, pauses);
    const advanceOffsetSec = guide.advanceOffsetsSec[stepIndex] ?? Infinity;
    endOffsetSec = Math.max(startOffsetSec, Math.min(timedEndOffsetSec, advanceOffsetSec));
    return { step, startOffsetSec, endOffsetSec };
  });
}

/** Null once every step has ended. */
export function findCurrentStep(guide: PlanGuide, { offsetSec, pauses }: GuideClock): CurrentStep | null {
  const ranges = scheduleSteps(guide, pauses);
  const stepIndex = ranges.findIndex((range) => range.endOffsetSec > offsetSec);
  const range = ranges[stepIndex];
  if (!range) return null;
  const elapsedSec = getUnpausedSec(
    { startOffsetSec: range.startOffsetSec, endOffsetSec: offsetSec },
    pauses,
  );
  return { stepIndex, step: range.step, elapsedSec };
}

/** The ranges that a session stores: one for each step, empty for a step that was not reached. */
export function listPlanStepRanges(guide: PlanGuide, { offsetSec, pauses }: GuideClock): PlanStepRange[] {
  return scheduleSteps(guide, pauses).map((range) => ({
    step: range.step,
    startOffsetSec: Math.min(range.startOffsetSec, offsetSec),
    endOffsetSec: Math.min(range.endOffsetSec, offsetSec),
  }));
}

function setAdvanceOffset(guide: PlanGuide, stepIndex: number, offsetSec: number | null): PlanGuide {
  return {
    ...guide,
    advanceOffsetsSec: guide.advanceOffsetsSec.map((value, index) =>
      index === stepIndex ? offsetSec : value,
    ),
  };
}

/** Ends the current step now. */
export function advanceStep(guide: PlanGuide, clock: GuideClock): PlanGuide {
  const currentStep = findCurrentStep(guide, clock);
  return currentStep ? setAdvanceOffset(guide, currentStep.stepIndex, clock.offsetSec) : guide;
}

/** The guide without the tap that ended the previous step. Null when that would not return to the step. */
export function undoAdvance(guide: PlanGuide, clock: GuideClock): PlanGuide | null {
  const previousStepIndex = (findCurrentStep(guide, clock)?.stepIndex ?? guide.steps.length) - 1;
  const undoneGuide = setAdvanceOffset(guide, previousStepIndex, null);
  return findCurrentStep(undoneGuide, clock)?.stepIndex === previousStepIndex ? undoneGuide : null;
}
