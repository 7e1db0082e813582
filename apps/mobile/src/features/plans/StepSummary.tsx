import { formatDuration, joinDetails } from '@ride/core/formatting/text';
import type { PlanStep } from '@ride/core/plans/planStep';
import { GAIT_LABELS } from '@ride/core/sessions/gait';
import { View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { TONES } from '../../ui/tones';

/** The step's number on a disc in its gait's color. */
export function StepNumber({ step, stepIndex }: { step: Pick<PlanStep, 'gait'>; stepIndex: number }) {
  const styles = useStyles();
  const colors = useColors();
  const { background, foreground } = TONES[step.gait ?? 'neutral'];
  return (
    <View style={[styles.disc, { backgroundColor: colors[background] }]}>
      <Text variant="tab" color={foreground} isTabular>
        {stepIndex + 1}
      </Text>
    </View>
  );
}

export function StepSummary({ step, stepIndex }: { step: PlanStep; stepIndex: number }) {
  const styles = useStyles();
  const { text, gait, durationSec } = step;
  return (
    <Row gap="md" style={styles.row}>
      <StepNumber step={step} stepIndex={stepIndex} />
      <Column fill>
        <Text variant="label">{text}</Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {joinDetails([
            gait && GAIT_LABELS[gait],
            durationSec === null ? 'Untimed' : formatDuration(durationSec),
          ])}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(() => ({
  row: { paddingVertical: spacing.sm },
  disc: { width: 26, height: 26, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
}));
