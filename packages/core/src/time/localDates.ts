import { DateTime } from 'luxon';
import { DAYS_PER_WEEK, MS_PER_DAY } from './durations';

// Local dates are YYYY-MM-DD strings. Date.parse reads them as UTC midnight, where every day has 24 hours.

export function toLocalDate(epochMs: number, timeZone: string): string {
  const localDate = DateTime.fromMillis(epochMs, { zone: timeZone }).toISODate();
  if (localDate === null) {
    throw new RangeError(`epochMs ${epochMs} has no date in timeZone ${timeZone}`);
  }
  return localDate;
}

export function addDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * MS_PER_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Clamps to the last day of the resulting month. */
export function addMonths(localDate: string, monthCount: number): string {
  return toLocalDate(
    DateTime.fromISO(localDate, { zone: 'utc' }).plus({ months: monthCount }).toMillis(),
    'utc',
  );
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(localDate: string): number {
  return (new Date(localDate).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** The Monday of the date's ISO week. */
export function getWeekStart(localDate: string): string {
  return addDays(localDate, -getWeekdayIndex(localDate));
}

export function getMonthStart(localDate: string): string {
  return `${localDate.slice(0, 'YYYY-MM'.length)}-01`;
}

export function getMonthEnd(localDate: string): string {
  return addDays(addMonths(getMonthStart(localDate), 1), -1);
}
