import type { DatePickerProps } from '../../src/platform/DatePicker';
import { Text } from '../../src/ui/Text';
import { useColors, useColorScheme } from '../../src/ui/theme';

function formatValue({ mode, value }: Pick<DatePickerProps, 'mode' | 'value'>): string {
  return mode === 'date'
    ? new Date(value).toLocaleDateString(navigator.language, { dateStyle: 'medium', timeZone: 'UTC' })
    : new Date(`2000-01-01T${value}`).toLocaleTimeString(navigator.language, { timeStyle: 'short' });
}

/** Looks like the iPhone's compact picker. A transparent input above the text opens the browser's picker. */
export function BrowserDatePicker({
  label,
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DatePickerProps) {
  return (
    <div className="date-picker" style={{ background: useColors().border, colorScheme: useColorScheme() }}>
      <Text aria-hidden>{formatValue({ mode, value })}</Text>
      <input
        aria-label={label}
        type={mode}
        value={value}
        min={minimumDate}
        max={maximumDate}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          if (target.value && target.validity.valid) onChange(target.value);
        }}
      />
    </div>
  );
}
