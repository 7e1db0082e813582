import { DateTime } from 'luxon';
import { DAYS_PER_WEEK } from '../time/durations';
import { addDays, countDaysBetween, getWeekStart } from '../time/localDates';
import { filterByDate, sumTotals, type DailyTotals, type DateRange } from './dailyTotals';
import { addLoads, computeSessionLoad, getTotalLoad, ZERO_LOAD, type TrainingLoad } from './trainingLoad';

/** The current week included. */
export const PAST_WEEK_COUNT = 12;
const FUTURE_WEEK_COUNT = 4;
const MAX_BASELINE_WEEK_COUNT = 4;
/** A load within this fraction of the baseline is steady. */
const STEADY_CHANGE_FRACTION = 0.2;

/** One ISO week, from Monday to Sunday. */
export interface TrainingWeek extends DateRange {
  load: TrainingLoad;
  plannedLoad: number;
  /** Of rides only. */
  leftTurnSec: number;
  rightTurnSec: number;
}

export interface LoadTrend {
  /** Today and the 6 days before. */
  recentLoad: number;
  /** The average of up to 4 whole weeks before those. Null until the history covers one such week. */
  baselineLoad: number | null;
  /** Null without a baseline above 0. */
  direction: 'lighter' | 'steady' | 'heavier' | null;
}

/** Every date that buildTrainingWeeks can return. */
export function getTrainingRange(today: string): DateRange {
  const weekStart = getWeekStart(today);
  return {
    startDate: addDays(weekStart, (1 - PAST_WEEK_COUNT) * DAYS_PER_WEEK),
    endDate: addDays(weekStart, (FUTURE_WEEK_COUNT + 1) * DAYS_PER_WEEK - 1),
  };
}

export function getIsoWeekNumber(localDate: string): number {
  return DateTime.fromISO(localDate, { zone: 'utc' }).weekNumber;
}

function sumLoads(days: readonly DailyTotals[]): TrainingLoad {
  return days.map(computeSessionLoad).reduce(addLoads, ZERO_LOAD);
}

/** The past 12 weeks, oldest first, followed by the coming weeks up to the last one with a planned load. */
export function buildTrainingWeeks(
  days: readonly DailyTotals[],
  plannedLoads: readonly { date: string; load: number }[],
  today: string,
): TrainingWeek[] {
  const firstDate = getTrainingRange(today).startDate;
  const weeks = Array.from({ length: PAST_WEEK_COUNT + FUTURE_WEEK_COUNT }, (_, weekIndex) => {
    const startDate = addDays(firstDate, weekIndex * DAYS_PER_WEEK);
    const range = { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
    const weekDays = filterByDate(days, range);
    const { leftTurnSec, rightTurnSec } = sumTotals(weekDays.filter(({ kind }) => kind === 'ride'));
    const plannedLoad = filterByDate(plannedLoads, range).reduce((sum, { load }) => sum + load, 0);
    return { ...range, load: sumLoads(weekDays), plannedLoad, leftTurnSec, rightTurnSec };
  });
  const lastPlannedIndex = weeks.map(({ plannedLoad }) => plannedLoad > 0).lastIndexOf(true);
  return weeks.slice(0, Math.max(PAST_WEEK_COUNT, lastPlannedIndex + 1));
}

function getDirection(recentLoad: number, baselineLoad: number): LoadTrend['direction'] {
  if (baselineLoad === 0) return null;
  if (Math.abs(recentLoad - baselineLoad) <= baselineLoad * STEADY_CHANGE_FRACTION) return 'steady';
  return recentLoad > baselineLoad ? 'heavier' : 'lighter';
}

/** The total load of the `weekCount` weeks that end on `endDate`. */
function sumWeeklyLoads(days: readonly DailyTotals[], endDate: string, weekCount: number): number {
  const startDate = addDays(endDate, 1 - weekCount * DAYS_PER_WEEK);
  return getTotalLoad(sumLoads(filterByDate(days, { startDate, endDate })));
}

/** The time before `firstSessionDate` is unknown rather than rest, so it does not lower the baseline. */
export function computeLoadTrend(
  days: readonly DailyTotals[],
  firstSessionDate: string,
  today: string,
): LoadTrend {
  const recentLoad = sumWeeklyLoads(days, today, 1);
  const baselineEndDate = addDays(today, -DAYS_PER_WEEK);
  const knownDayCount = countDaysBetween(firstSessionDate, baselineEndDate) + 1;
  const weekCount = Math.min(MAX_BASELINE_WEEK_COUNT, Math.floor(knownDayCount / DAYS_PER_WEEK));
  if (weekCount < 1) return { recentLoad, baselineLoad: null, direction: null };
  const baselineLoad = sumWeeklyLoads(days, baselineEndDate, weekCount) / weekCount;
  return { recentLoad, baselineLoad, direction: getDirection(recentLoad, baselineLoad) };
}
