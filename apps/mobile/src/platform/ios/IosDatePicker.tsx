import DateTimePicker from '@react-native-community/datetimepicker';
import { useColors, useColorScheme } from '../../ui/theme';
import type { DatePickerProps } from '../DatePicker';
import { formatPickerValue, parsePickerValue } from './pickerValues';

export function IosDatePicker({ label, mode, value, onChange, minimumDate, maximumDate }: DatePickerProps) {
  const colors = useColors();
  const colorScheme = useColorScheme();
  const parseLimit = (date?: string) => (mode === 'date' && date ? parsePickerValue(mode, date) : undefined);
  return (
    <DateTimePicker
      // The library applies a new value before new limits, so the old limits would clamp it.
      key={[minimumDate, maximumDate].join()}
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      timeZoneName="UTC"
      value={parsePickerValue(mode, value)}
      minimumDate={parseLimit(minimumDate)}
      maximumDate={parseLimit(maximumDate)}
      accentColor={colors.primary}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
    />
  );
}
