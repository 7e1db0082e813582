import { expect, it } from 'vitest';
import { formatQuantity, Formatter } from '../formatting/Formatter';
import { describeProgress, describeRemainder, describeSharedTarget, formatTarget } from './challengeAmounts';

const FORMATTERS = { metric: new Formatter('en-GB', 'metric'), imperial: new Formatter('en-US', 'imperial') };
const KILOMETERS_PER_50_MILES = 80.4672;

it.each([
  ['distance_km', 8.46, '8.5 km'],
  ['hours', 4.2, '4h 12m'],
  ['ride_count', 1, '1 ride'],
] as const)('shows a %s total of %d as %s', (metric, progress, expectedText) => {
  const total = { metric, progress, targetValue: null, hasBadge: false };

  expect(describeProgress(FORMATTERS.metric, total)).toBe(expectedText);
});

it.each([
  [9.99, 10, false, '6.1 mi'],
  [50, 50, true, '31.1 mi'],
  [80.467, KILOMETERS_PER_50_MILES, true, '50.0 mi'],
])('shows %d of %d km with hasBadge %s as %s', (progress, targetValue, hasBadge, expectedText) => {
  const total = { metric: 'distance_km', progress, targetValue, hasBadge } as const;

  expect(describeProgress(FORMATTERS.imperial, total)).toBe(expectedText);
});

it.each([
  ['metric', 9.96, '0.1 km'],
  ['imperial', 0, '6.2 mi'],
  ['imperial', 9.99, '0.1 mi'],
] as const)(
  'in %s units shows the remainder after %d of 10 km as %s',
  (unitSystem, progress, expectedText) => {
    const goal = { metric: 'distance_km', progress, targetValue: 10, hasBadge: false } as const;

    expect(describeRemainder(FORMATTERS[unitSystem], goal)).toBe(expectedText);
  },
);

it.each([
  ['distance_km', KILOMETERS_PER_50_MILES, '50 mi'],
  ['distance_km', 10, '6.2 mi'],
  ['hours', 1.25, '1.25 hours'],
] as const)('shows a %s target of %d as %s in imperial units', (metric, targetValue, expectedText) => {
  expect(formatQuantity(formatTarget(FORMATTERS.imperial, { metric }, targetValue))).toBe(expectedText);
});

it.each([
  ['metric', 'distance_km', '10 km'],
  ['imperial', 'distance_km', '10 km (6.2 mi)'],
  ['imperial', 'hours', '10 hours'],
] as const)('in %s units shows a shared %s target as %s', (unitSystem, metric, expectedText) => {
  expect(describeSharedTarget(FORMATTERS[unitSystem], { metric }, 10)).toBe(expectedText);
});
