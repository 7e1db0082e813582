import { formatDuration, joinDetails } from '@ride/core/formatting/text';
import { computeStepFraction, type StepResult } from '@ride/core/plans/planCompliance';
import { GAIT_LABELS } from '@ride/core/sessions/gait';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { StepNumber } from './StepSummary';

/** Shorter gaps, such as the analyzer's first window, are not worth a remark. */
const MIN_REPORTED_GAP_SEC = 10;

function describeStepResult({ step, activeSec, achievedSec, targetSec, unmeasuredSec }: StepResult): string {
  if (activeSec === 0) return 'Not done';
  if (unmeasuredSec === activeSec) return `${formatDuration(activeSec)} without gait data`;
  if (step.gait === null && step.durationSec === null) return formatDuration(activeSec);
  const times = `${formatDuration(achievedSec)} of ${formatDuration(targetSec)}`;
  return joinDetails([
    step.gait ? `${GAIT_LABELS[step.gait]}: ${times}` : times,
    unmeasuredSec >= MIN_REPORTED_GAP_SEC && `${formatDuration(unmeasuredSec)} without gait data`,
  ]);
}

export function StepResultRow({ result, stepIndex }: { result: StepResult; stepIndex: number }) {
  const { step } = result;
  const description = describeStepResult(result);
  return (
    <Row
      accessible
      role="group"
      aria-label={`Step ${stepIndex + 1}, ${step.text}. ${description}`}
      gap="md"
      align="flex-start"
    >
      <StepNumber step={step} stepIndex={stepIndex} />
      <Column fill gap="xs">
        <Column>
          <Text variant="label">{step.text}</Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {description}
          </Text>
        </Column>
        <ProgressBar
          label={description}
          fraction={computeStepFraction(result) ?? 0}
          color={step.gait ?? 'primary'}
        />
      </Column>
    </Row>
  );
}
