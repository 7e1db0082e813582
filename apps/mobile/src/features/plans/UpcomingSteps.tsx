import { formatDuration, joinDetails } from '@ride/core/formatting/text';
import type { PlanStep } from '@ride/core/plans/planStep';
import { GAIT_LABELS } from '@ride/core/sessions/gait';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { GaitDot } from '../../ui/GaitBar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

function UpcomingStep({ step, isNext }: { step: PlanStep; isNext: boolean }) {
  const color = isNext ? 'text' : 'textSecondary';
  const variant = isNext ? 'label' : 'detail';
  const gaitLabel = step.gait && GAIT_LABELS[step.gait];
  const durationText = step.durationSec !== null && formatDuration(step.durationSec);
  return (
    <Row
      accessible
      role="group"
      aria-label={joinDetails([isNext && 'Next', gaitLabel, step.text, durationText])}
      gap="md"
      style={!isNext && styles.laterStep}
    >
      <Column style={styles.dot}>{step.gait && <GaitDot gait={step.gait} />}</Column>
      <Column fill>
        {isNext && (
          <Text variant="caption" color="textSecondary">
            {joinDetails(['Next', gaitLabel])}
          </Text>
        )}
        <Text variant={variant} color={color}>
          {step.text}
        </Text>
      </Column>
      {durationText && (
        <Text variant={variant} color={color} isTabular>
          {durationText}
        </Text>
      )}
    </Row>
  );
}

export function NextStepCard({ step }: { step: PlanStep }) {
  return (
    <Card style={styles.nextCard}>
      <UpcomingStep step={step} isNext />
    </Card>
  );
}

/** The steps from `firstStepIndex` on. Memoized, because its parent renders every second. */
export const LaterSteps = memo(function LaterSteps({
  steps,
  firstStepIndex,
}: {
  steps: readonly PlanStep[];
  firstStepIndex: number;
}) {
  return steps
    .slice(firstStepIndex)
    .map((step, index) => <UpcomingStep key={firstStepIndex + index} step={step} isNext={false} />);
});

const styles = StyleSheet.create({
  nextCard: { paddingVertical: spacing.md },
  laterStep: { paddingHorizontal: spacing.lg + 1 },
  dot: { width: 10 },
});
