import { expect, it } from 'vitest';
import { formatQuantity, Formatter } from '../formatting/Formatter';
import { describeAmount, describePace, describeTiming, formatTarget } from './challengeText';

const formatter = new Formatter('en-GB', 'metric');
const MAY = { startsOn: '2027-05-01', endsOn: '2027-05-31' };

it.each([
  ['distance_km', 9.96, 'down', '9.9 km'],
  ['distance_km', 10.2, 'down', '10.2 km'],
  ['distance_km', 0.04, 'up', '0.1 km'],
  ['hours', 4.2, 'down', '4h 12m'],
  ['ride_count', 1, 'down', '1 ride'],
] as const)('shows %s %d rounded %s as %s', (metric, amount, direction, expectedText) => {
  expect(describeAmount(formatter, { metric }, amount, direction)).toBe(expectedText);
});

it.each([
  [80.4672, '50 mi'],
  [10, '6.2 mi'],
])('shows a target of %d km as %s in imperial units', (targetValue, expectedText) => {
  const target = formatTarget(new Formatter('en-US', 'imperial'), { metric: 'distance_km' }, targetValue);

  expect(formatQuantity(target)).toBe(expectedText);
});

it.each([
  ['2027-04-20', '1 May to 31 May'],
  ['2027-05-14', '17 days left'],
  ['2027-05-31', 'Last day'],
  ['2028-01-01', '1 May to 31 May 2027'],
])('on %s describes May’s timing as "%s"', (today, expectedText) => {
  expect(describeTiming(formatter, MAY, today)).toBe(expectedText);
});

it.each([
  [8, 'Behind pace'],
  [9.5, 'On pace'],
  [11, 'Ahead of pace'],
])('rates %d of 31 km on 10 May as "%s"', (progress, expectedText) => {
  expect(describePace({ ...MAY, targetValue: 31, progress }, '2027-05-10')).toBe(expectedText);
});
