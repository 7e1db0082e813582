import { expect, it } from 'vitest';
import { isPeriodLocked } from './isPeriodLocked';

it.each([
  ['2027-04-14', '2027-04-15', true],
  ['2027-04-15', '2027-04-15', false],
  ['2020-01-01', null, false],
])('for endDate %s and historyStartDate %s returns %s', (endDate, historyStartDate, expected) => {
  expect(isPeriodLocked(endDate, historyStartDate)).toBe(expected);
});
