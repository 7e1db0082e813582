import type { PlanStep } from '@ride/core/plans/planStep';
import { GAIT_LABELS, GAITS } from '@ride/core/sessions/gait';
import { StyleSheet, View } from 'react-native';
import { GaitLegend } from '../../ui/GaitBar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';

const BLOCK_HEIGHTS = { halt: 6, walk: 11, trot: 22, canter: 34 };
const NO_GAIT_BLOCK_HEIGHT = 16;
/** Fainter than halt's gray. */
const NO_GAIT_OPACITY = 0.3;
/** An untimed step is drawn as wide as one of this duration. */
const UNTIMED_STEP_WIDTH_SEC = 180;
/** Above this, the gaps would take more width than the blocks. */
const MAX_STEP_COUNT_WITH_GAPS = 40;

interface StepsProps {
  steps: readonly PlanStep[];
}

/** One block for each step: its width is the duration and its height the gait. */
function StepBlocks({ steps, gap, borderRadius }: StepsProps & { gap: number; borderRadius: number }) {
  const colors = useColors();
  return (
    <View style={[styles.blocks, { gap }]}>
      {steps.map(({ gait, durationSec }, stepIndex) => (
        <View
          key={stepIndex}
          style={{
            flexGrow: durationSec ?? UNTIMED_STEP_WIDTH_SEC,
            height: gait ? BLOCK_HEIGHTS[gait] : NO_GAIT_BLOCK_HEIGHT,
            borderRadius,
            backgroundColor: colors[gait ?? 'textSecondary'],
            opacity: gait ? 1 : NO_GAIT_OPACITY,
          }}
        />
      ))}
    </View>
  );
}

/** The shape of a ride's plan, with a legend. It renders nothing when no step has a gait. */
export function StepProfile({ steps }: StepsProps) {
  const colors = useColors();
  const gaits = GAITS.filter((gait) => steps.some((step) => step.gait === gait));
  if (gaits.length === 0) return null;
  const gaitSequence = steps.map(({ gait }) => (gait ? GAIT_LABELS[gait] : 'Any gait')).join(', ');
  return (
    <Column accessible role="img" aria-label={`Gaits in order: ${gaitSequence}`} gap="sm">
      <StepBlocks steps={steps} gap={steps.length <= MAX_STEP_COUNT_WITH_GAPS ? 2 : 0} borderRadius={4} />
      <Row gap="lg" wrap style={styles.legend}>
        <GaitLegend gaits={gaits} />
        {steps.some((step) => step.gait === null) && (
          <Row gap="xs">
            <View style={[styles.legendDot, { backgroundColor: colors.textSecondary }]} />
            <Text variant="caption" color="textSecondary">
              Any gait
            </Text>
          </Row>
        )}
      </Row>
    </Column>
  );
}

/** The same shape at the size of an avatar. */
export function StepThumbnail({ steps }: StepsProps) {
  return (
    <View aria-hidden style={styles.thumbnail}>
      <StepBlocks steps={steps} gap={0} borderRadius={1.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { flexDirection: 'row', alignItems: 'flex-end' },
  legend: { rowGap: 0 },
  legendDot: { opacity: NO_GAIT_OPACITY, width: 10, height: 10, borderRadius: radius.full },
  thumbnail: { width: 40, height: BLOCK_HEIGHTS.canter, justifyContent: 'flex-end' },
});
