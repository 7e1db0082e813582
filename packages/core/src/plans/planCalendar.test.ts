import { expect, it } from 'vitest';
import { countPlanOutcomes } from './plan';
import { canPlanOtherDays, getMonthGridRange, listWeeklyRepeatDates } from './planCalendar';

it.each([
  ['2027-05-14', '2027-04-26', '2027-06-06'],
  ['2027-02-10', '2027-02-01', '2027-02-28'],
])('covers the month of %s with the weeks from %s to %s', (localDate, startDate, endDate) => {
  expect(getMonthGridRange(localDate)).toEqual({ startDate, endDate });
});

it.each([
  ['2027-05-14', ['2027-05-21', '2027-05-28']],
  ['2027-05-07', ['2027-05-14', '2027-05-21']],
  ['2027-04-05', ['2027-05-17', '2027-05-24']],
])('on 2027-05-14 repeats a plan of %s on %j', (localDate, expectedDates) => {
  expect(listWeeklyRepeatDates(localDate, '2027-05-14', 2)).toEqual(expectedDates);
});

it.each([
  [true, null, true],
  [false, '2027-06-01T00:00:00.000Z', true],
  [false, '2027-05-01T00:00:00.000Z', false],
  [false, null, false],
])(
  'with authorHasPremium %s and ownerPremiumEndsAt %s returns %s',
  (authorHasPremium, ownerPremiumEndsAt, expected) => {
    expect(canPlanOtherDays({ authorHasPremium, ownerPremiumEndsAt }, Date.parse('2027-05-14'))).toBe(
      expected,
    );
  },
);

it('counts an open plan as missed from the day after its date', () => {
  const plans = [
    { status: 'planned', date: '2027-05-13' },
    { status: 'planned', date: '2027-05-14' },
    { status: 'skipped', date: '2027-05-12' },
    { status: 'done', date: '2027-05-11' },
  ] as const;

  expect(countPlanOutcomes(plans, '2027-05-14')).toEqual({ planned: 1, missed: 1, skipped: 1, done: 1 });
});
