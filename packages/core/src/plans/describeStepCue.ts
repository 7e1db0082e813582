import { formatCount } from '../formatting/text';
import { GAIT_LABELS } from '../sessions/gait';
import { SECONDS_PER_MINUTE } from '../time/durations';
import type { PlanStep } from './planStep';

/** 5 minutes, 45 seconds, or 1 minute 30 seconds. */
export function formatSpokenDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / SECONDS_PER_MINUTE);
  const seconds = Math.floor(durationSec % SECONDS_PER_MINUTE);
  if (minutes === 0) return formatCount(seconds, 'second');
  return formatCount(minutes, 'minute') + (seconds > 0 ? ` ${formatCount(seconds, 'second')}` : '');
}

/** The announcement of a step, such as "Step 2. Trot, 5 minutes. 20 m circle at B". */
export function describeStepCue({ text, gait, durationSec }: PlanStep, stepIndex: number): string {
  const targets = [gait && GAIT_LABELS[gait], durationSec !== null && formatSpokenDuration(durationSec)];
  return [`Step ${stepIndex + 1}`, targets.filter(Boolean).join(', '), text].filter(Boolean).join('. ');
}
