export interface DatePickerProps {
  /** The accessible name. */
  label: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD for a date, HH:mm for a time. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
}
