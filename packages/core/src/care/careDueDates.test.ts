import { describe, expect, it } from 'vitest';
import { toInstant } from '../time/Clock';
import { describeDueDate, getCareStatus, getReminderTimeMs } from './careDueDates';

describe('getReminderTimeMs', () => {
  it.each([
    ['2027-05-21', 3, 'Europe/London', '2027-05-18T08:00:00.000Z'],
    ['2027-05-21', 0, 'America/New_York', '2027-05-21T13:00:00.000Z'],
    // British Summer Time runs from 28 March to 31 October 2027.
    ['2027-03-30', 3, 'Europe/London', '2027-03-27T09:00:00.000Z'],
    ['2027-03-30', 2, 'Europe/London', '2027-03-28T08:00:00.000Z'],
    ['2027-11-01', 1, 'Europe/London', '2027-10-31T09:00:00.000Z'],
  ])(
    'returns 09:00 for %s minus %i days in %s',
    (nextDueDate, remindDaysBefore, timeZone, expectedInstant) => {
      expect(toInstant(getReminderTimeMs({ nextDueDate, remindDaysBefore }, timeZone))).toBe(expectedInstant);
    },
  );
});

describe('getCareStatus', () => {
  it.each([
    ['2027-05-17', 'upcoming'],
    ['2027-05-18', 'due'],
    ['2027-05-21', 'due'],
    ['2027-05-22', 'overdue'],
  ])('on %s returns %s for 21 May with a 3-day lead time', (today, expectedStatus) => {
    expect(getCareStatus({ nextDueDate: '2027-05-21', remindDaysBefore: 3 }, today)).toBe(expectedStatus);
  });
});

describe('describeDueDate', () => {
  it.each([
    ['2027-05-13', '1 day overdue'],
    ['2027-05-14', 'due today'],
    ['2027-05-15', 'due tomorrow'],
    ['2027-05-21', 'due in 7 days'],
  ])('describes %s as "%s" on 14 May', (nextDueDate, expectedText) => {
    expect(describeDueDate(nextDueDate, '2027-05-14')).toBe(expectedText);
  });
});
