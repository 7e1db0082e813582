import type { OffsetRange } from '../sessions/offsetRange';
import type { PlanStepRange, Session } from '../sessions/session';
import { getUnpausedSec, sumOverlapSec } from './planGuide';
import type { PlanStep } from './planStep';

export type ComplianceSession = Pick<
  Session,
  'kind' | 'planStepRanges' | 'gaitSegments' | 'pauses' | 'trimStartOffsetSec' | 'trimEndOffsetSec'
>;

export interface StepResult {
  /** The step as it was ridden. An edit of the plan does not change it. */
  step: PlanStep;
  /** The step's range within the session's trim. */
  range: OffsetRange;
  /** Unpaused time in the step. 0 when it was skipped or not reached. */
  activeSec: number;
  /** The planned duration, or activeSec for an untimed step. */
  targetSec: number;
  /** Time in the planned gait, or activeSec for a step without one. */
  achievedSec: number;
  /** Time without motion data in a step that has a gait. It counts neither for nor against the rider. */
  unmeasuredSec: number;
}

/** Achieved over measured target time, from 0 to 1. Null for a step that was ridden without any motion data. */
export function computeStepFraction({
  activeSec,
  targetSec,
  achievedSec,
  unmeasuredSec,
}: StepResult): number | null {
  if (activeSec === 0) return 0;
  if (unmeasuredSec === activeSec) return null;
  return achievedSec / (Math.max(targetSec, activeSec) - unmeasuredSec);
}

export interface PlanCompliance {
  stepResults: StepResult[];
  /** The mean of the steps' fractions, so that an untimed step counts too. Null when nothing was measured. */
  fraction: number | null;
}

function computeStepResult(session: ComplianceSession, stepRange: PlanStepRange): StepResult {
  const clampToTrim = (offsetSec: number) =>
    Math.min(Math.max(offsetSec, session.trimStartOffsetSec), session.trimEndOffsetSec);
  const range = {
    startOffsetSec: clampToTrim(stepRange.startOffsetSec),
    endOffsetSec: clampToTrim(stepRange.endOffsetSec),
  };
  // Only a ride has gaits.
  const step = session.kind === 'ride' ? stepRange.step : { ...stepRange.step, gait: null };
  const activeSec = Math.round(getUnpausedSec(range, session.pauses));
  const result = { step, range, activeSec, targetSec: step.durationSec ?? activeSec };
  if (step.gait === null) return { ...result, achievedSec: activeSec, unmeasuredSec: 0 };

  const plannedGaitSegments = session.gaitSegments.filter((segment) => segment.gait === step.gait);
  return {
    ...result,
    achievedSec: Math.min(activeSec, Math.round(sumOverlapSec(plannedGaitSegments, range))),
    unmeasuredSec: Math.max(0, activeSec - Math.round(sumOverlapSec(session.gaitSegments, range))),
  };
}

export function computePlanCompliance(session: ComplianceSession): PlanCompliance {
  const stepResults = session.planStepRanges.map((stepRange) => computeStepResult(session, stepRange));
  const hasMeasuredTime = stepResults.some((result) => result.activeSec > result.unmeasuredSec);
  if (!hasMeasuredTime) return { stepResults, fraction: null };
  const stepFractions = stepResults.map(computeStepFraction).filter((fraction) => fraction !== null);
  const fractionSum = stepFractions.reduce((sum, fraction) => sum + fraction, 0);
  return { stepResults, fraction: fractionSum / stepFractions.length };
}
