import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { createThemedStyles } from '../../../ui/theme';
import { radius, sizes, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { StepSummary } from '../StepSummary';
import { toPlanStep } from './planFormSchema';
import { StepFields, type StepFieldsProps } from './StepFields';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface StepCardProps extends StepFieldsProps {
  stepIndex: number;
  isExpanded: boolean;
  onToggle: () => void;
  onMove: (toIndex: number) => void;
  /** Undefined at the step limit. */
  onDuplicate?: () => void;
  onRemove: () => void;
}

/** One step of the editor: a summary with a drag handle, which expands to the step's fields. */
export function StepCard({
  stepIndex,
  isExpanded,
  onToggle,
  onMove,
  onDuplicate,
  onRemove,
  ...fieldProps
}: StepCardProps) {
  const styles = useStyles();
  const { draft, hasGait } = fieldProps;
  const step = {
    ...toPlanStep(draft),
    text: draft.text.trim() || 'New step',
    gait: hasGait ? draft.gait : null,
  };
  return (
    <View style={[styles.card, isExpanded && styles.expandedCard]}>
      <Row>
        <Touchable
          aria-expanded={isExpanded}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(stepIndex + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
          }
          onPress={onToggle}
          style={styles.summary}
        >
          <Column fill>
            <StepSummary step={step} stepIndex={stepIndex} />
          </Column>
          <Icon
            source={isExpanded ? CaretUpIcon : CaretDownIcon}
            color="textSecondary"
            size={sizes.smallIcon}
          />
        </Touchable>
        <Sortable.Handle>
          <View testID="step-drag-handle" style={styles.handle}>
            <Icon source={DotsSixVerticalIcon} color="textSecondary" weight="bold" />
          </View>
        </Sortable.Handle>
      </Row>
      {isExpanded && (
        <Column gap="sm" style={styles.fields}>
          <StepFields {...fieldProps} />
          <Row justify="space-between" wrap>
            {onDuplicate && (
              <Button label="Duplicate step" variant="plain" size="compact" onPress={onDuplicate} />
            )}
            <Button label="Remove step" variant="plainDanger" size="compact" onPress={onRemove} />
          </Row>
        </Column>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  expandedCard: { borderColor: colors.primary },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md },
  handle: { width: sizes.touchTarget, height: sizes.button, alignItems: 'center', justifyContent: 'center' },
  fields: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xs },
}));
