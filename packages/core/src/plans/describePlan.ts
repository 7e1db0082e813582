import { formatCount, formatDuration, formatRoundedDuration, joinDetails } from '../formatting/text';
import { SECONDS_PER_MINUTE } from '../time/durations';
import { sumStepDurationsSec, type PlanStep } from './planStep';

/** 40 min, or 40 min+ when some steps are untimed. Null when none is timed. */
export function formatPlanDuration(steps: readonly PlanStep[]): string | null {
  const durationSec = sumStepDurationsSec(steps);
  if (durationSec === 0) return null;
  const text =
    durationSec < SECONDS_PER_MINUTE ? formatDuration(durationSec) : formatRoundedDuration(durationSec);
  return steps.some((step) => step.durationSec === null) ? `${text}+` : text;
}

/** 5 steps · 40 min. Empty for a plan without steps. */
export function describeSteps(steps: readonly PlanStep[]): string {
  return joinDetails([steps.length > 0 && formatCount(steps.length, 'step'), formatPlanDuration(steps)]);
}
