import { addMonths, getMonthEnd } from '../time/localDates';
import { filterByDate, sumTotals, type DailyTotals, type DateRange, type SummedTotals } from './dailyTotals';

export interface PeriodTotals {
  rides: SummedTotals;
  fitness: SummedTotals;
}

export interface MonthlyRecap extends PeriodTotals {
  monthStart: string;
  /** While the month is in progress, `previous` covers only the same days of the month before. */
  isInProgress: boolean;
  previous: PeriodTotals;
}

/** The dates that buildMonthlyRecap reads. */
export function getRecapRange(monthStart: string): DateRange {
  return { startDate: addMonths(monthStart, -1), endDate: getMonthEnd(monthStart) };
}

function sumPeriod(days: readonly DailyTotals[]): PeriodTotals {
  return {
    rides: sumTotals(days.filter(({ kind }) => kind === 'ride')),
    fitness: sumTotals(days.filter(({ kind }) => kind !== 'ride')),
  };
}

export function buildMonthlyRecap(
  days: readonly DailyTotals[],
  monthStart: string,
  today: string,
): MonthlyRecap {
  const { startDate: previousStart, endDate: monthEnd } = getRecapRange(monthStart);
  const isInProgress = today <= monthEnd;
  const previousEnd = isInProgress ? addMonths(today, -1) : getMonthEnd(previousStart);
  const monthDays = filterByDate(days, { startDate: monthStart, endDate: monthEnd });
  return {
    ...sumPeriod(monthDays),
    monthStart,
    isInProgress,
    previous: sumPeriod(filterByDate(days, { startDate: previousStart, endDate: previousEnd })),
  };
}

/** Rounded, and negative for a decrease. Null when `previousValue` is 0. */
export function computeChangePercent(value: number, previousValue: number): number | null {
  return previousValue === 0 ? null : Math.round(((value - previousValue) / previousValue) * 100);
}
