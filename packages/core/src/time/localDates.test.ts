import { expect, it } from 'vitest';
import { addDays, addMonths, countDaysBetween, getMonthEnd, getWeekStart, toLocalDate } from './localDates';

it('puts 2024-12-31T23:00Z in January 2025 in Paris', () => {
  expect(toLocalDate(Date.parse('2024-12-31T23:00Z'), 'Europe/Paris')).toBe('2025-01-01');
});

it.each([
  ['2027-01-01', '2026-12-28'],
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('starts the ISO week of %s on %s', (localDate, expectedDate) => {
  expect(getWeekStart(localDate)).toBe(expectedDate);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('clamps an added month to its last day', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('finds the last day of a month', () => {
  expect(getMonthEnd('2028-02-10')).toBe('2028-02-29');
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
