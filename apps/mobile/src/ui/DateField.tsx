import { useDependencies } from '../platform/AppDependencies';
import type { DatePickerProps } from '../platform/DatePicker';
import { FieldNote, type FieldNoteProps } from './FieldNote';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, sizes, spacing } from './tokens';

interface DateFieldProps extends Omit<DatePickerProps, 'mode'>, FieldNoteProps {
  mode?: DatePickerProps['mode'];
}

/** A label and the system's compact date or time picker, in the frame of a text field. */
export function DateField({ mode = 'date', hint, error, ...pickerProps }: DateFieldProps) {
  const { DatePicker } = useDependencies();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Row
        justify="space-between"
        gap="sm"
        wrap
        style={[styles.frame, error !== undefined && styles.invalid]}
      >
        <Text>{pickerProps.label}</Text>
        <DatePicker mode={mode} {...pickerProps} />
      </Row>
      <FieldNote hint={hint} error={error} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    alignContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
}));
