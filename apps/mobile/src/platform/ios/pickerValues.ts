import type { DatePickerProps } from '../DatePicker';

// The picker runs in UTC, so no time zone or daylight-saving change can move its value.

type PickerMode = DatePickerProps['mode'];

export function parsePickerValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T00:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  const instant = date.toISOString();
  return mode === 'date'
    ? instant.slice(0, 'YYYY-MM-DD'.length)
    : instant.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}
