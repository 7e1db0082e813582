import { DAYS_PER_WEEK } from '../time/durations';
import { addDays, countDaysBetween, getMonthEnd, getMonthStart, getWeekStart } from '../time/localDates';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function getWeekRange(localDate: string): DateRange {
  const startDate = getWeekStart(localDate);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** The whole ISO weeks that cover the date's month. */
export function getMonthGridRange(localDate: string): DateRange {
  return {
    startDate: getWeekStart(getMonthStart(localDate)),
    endDate: getWeekRange(getMonthEnd(localDate)).endDate,
  };
}

export function isDateInRange(localDate: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= localDate && localDate <= endDate;
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}

/** The next `weekCount` dates on the weekday of `localDate`, after it and not before `today`. */
export function listWeeklyRepeatDates(localDate: string, today: string, weekCount: number): string[] {
  const firstWeekIndex = Math.max(1, Math.ceil(countDaysBetween(localDate, today) / DAYS_PER_WEEK));
  return Array.from({ length: weekCount }, (_, index) =>
    addDays(localDate, (firstWeekIndex + index) * DAYS_PER_WEEK),
  );
}

interface PlanningEntitlement {
  authorHasPremium: boolean;
  /** Null when the author is the calendar's owner, or does not receive it. */
  ownerPremiumEndsAt: string | null;
}

/** A plan for a day other than today needs Premium on its author or on the calendar's owner. */
export function canPlanOtherDays(
  { authorHasPremium, ownerPremiumEndsAt }: PlanningEntitlement,
  nowMs: number,
): boolean {
  return authorHasPremium || (ownerPremiumEndsAt !== null && nowMs < Date.parse(ownerPremiumEndsAt));
}
