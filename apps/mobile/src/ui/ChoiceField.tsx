import { Chip, ChipGroup } from './Chip';
import { Field } from './fields';

interface ChoiceFieldProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
}

/** A labelled group of chips, of which one is selected at most. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <ChipGroup label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
