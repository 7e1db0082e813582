import { formatCount } from '../formatting/text';
import { GAIT_LABELS } from '../sessions/gait';
import { SECONDS_PER_MINUTE } from '../time/durations';
import { findCurrentStep, type GuideClock, type PlanGuide } from './planGuide';

/** 5 minutes, 45 seconds, or 1 minute 30 seconds. */
function formatSpokenDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / SECONDS_PER_MINUTE);
  const seconds = durationSec % SECONDS_PER_MINUTE;
  if (minutes === 0) return formatCount(seconds, 'second');
  return formatCount(minutes, 'minute') + (seconds > 0 ? ` ${formatCount(seconds, 'second')}` : '');
}

/**
 * The announcement of the current step, such as "Step 2. Trot, 5 minutes. 20 m circle at B". It is constant
 * within a step and differs between any two steps. Null for a plan without steps.
 */
export function describeGuideCue(guide: PlanGuide, clock: GuideClock): string | null {
  const currentStep = findCurrentStep(guide, clock);
  if (!currentStep) return guide.steps.length > 0 ? 'Plan complete. Well done.' : null;
  const { text, gait, durationSec } = currentStep.step;
  const targets = [gait && GAIT_LABELS[gait], durationSec !== null && formatSpokenDuration(durationSec)];
  return [`Step ${currentStep.stepIndex + 1}`, targets.filter(Boolean).join(', '), text]
    .filter(Boolean)
    .join('. ');
}
