import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FieldNote, type FieldNoteProps } from './FieldNote';
import { Column } from './layout';
import { Text, useFontStyle } from './Text';
import { createThemedStyles, useColors, useColorScheme } from './theme';
import { radius, sizes, spacing } from './tokens';

interface FieldProps extends FieldNoteProps {
  label: string;
}

/** A label above any input, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldNote hint={hint} error={error} />
    </Column>
  );
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Fixed text before the input, such as "@". */
  prefix?: string;
  /** Fixed text after the input, such as a unit. */
  suffix?: string;
  /** A control at the end of the input, such as an IconButton. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  suffix,
  accessory,
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useColorScheme();
  const { fontFamily, fontSize } = useFontStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {prefix !== undefined && <Text color="textSecondary">{prefix}</Text>}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          multiline={multiline}
          // The keyboard stays up while the focus moves to the next field.
          submitBehavior={inputProps.enterKeyHint === 'next' ? 'submit' : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize }, multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix !== undefined && <Text color="textSecondary">{suffix}</Text>}
        {accessory}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a react-hook-form value and its validation message. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 3,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multiline: { minHeight: 96, paddingTop: spacing.md, textAlignVertical: 'top' },
}));
