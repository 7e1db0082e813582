import { expect, it } from 'vitest';
import { formatQuantity, Formatter } from './Formatter';
import { formatDuration, formatRoundedDuration, parseDecimal } from './text';

it.each([
  [0, '0:00'],
  [3130, '52:10'],
  [5648, '1:34:08'],
])('formats %i s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

it.each([
  [2400, '40 min'],
  [3590, '1h'],
  [15_120, '4h 12m'],
])('rounds %i s to %s', (durationSec, expectedText) => {
  expect(formatRoundedDuration(durationSec)).toBe(expectedText);
});

it.each([
  ['5,5', 5.5],
  [' 12.25 ', 12.25],
  ['', null],
  ['1,000.5', null],
  ['-3', null],
])('parses "%s" as %s', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each([
  ['en-GB', 'metric', '8.0 km'],
  ['de-DE', 'metric', '8,0 km'],
  ['en-US', 'imperial', '5.0 mi'],
] as const)('formats 8,047 m in %s and %s units as %s', (languageTag, unitSystem, expectedText) => {
  expect(formatQuantity(new Formatter(languageTag, unitSystem).formatDistance(8047))).toBe(expectedText);
});

it.each([
  ['2027-05-13', 'Yesterday'],
  ['2027-05-10', 'Mon 10 May'],
  ['2026-05-10', '10 May 2026'],
])('shows %s as %s on 2027-05-14', (localDate, expectedText) => {
  expect(new Formatter('en-GB', 'metric').formatRelativeDate(localDate, '2027-05-14')).toBe(expectedText);
});
