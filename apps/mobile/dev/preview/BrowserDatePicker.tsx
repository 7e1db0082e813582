import type { DatePickerProps } from '../../src/platform/DatePicker';
import { useColors, useColorScheme } from '../../src/ui/theme';

export function BrowserDatePicker({
  label,
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DatePickerProps) {
  const colors = useColors();
  return (
    <input
      className="date-picker"
      style={{ color: colors.text, background: colors.border, colorScheme: useColorScheme() }}
      aria-label={label}
      type={mode}
      value={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onChange(target.value);
      }}
    />
  );
}
