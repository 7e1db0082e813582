import { isPeriodLocked } from '@ride/core/training/isPeriodLocked';
import { getIsoWeekNumber, PAST_WEEK_COUNT, type TrainingWeek } from '@ride/core/training/trainingWeeks';
import { useState } from 'react';
import { useRider } from '../../state/RiderContext';

const CURRENT_WEEK_INDEX = PAST_WEEK_COUNT - 1;

export interface WeekSelection {
  weeks: TrainingWeek[];
  /** The first weeks, which the free tier hides. */
  lockedCount: number;
  selectedIndex: number;
  /** "This week" or "Week 18 · 3 May – 9 May". */
  selectedLabel: string;
  selectWeek: (weekIndex: number) => void;
}

/** The inspected week of a chart. It starts as the current week, and is never a locked one. */
export function useWeekSelection(weeks: TrainingWeek[]): WeekSelection {
  const { formatter, historyStartDate } = useRider();
  const [requestedIndex, selectWeek] = useState(CURRENT_WEEK_INDEX);
  const lockedCount = weeks.filter((week) => isPeriodLocked(week.endDate, historyStartDate)).length;
  const selectedIndex = Math.min(Math.max(requestedIndex, lockedCount), weeks.length - 1);
  const week = weeks[selectedIndex];
  const selectedLabel =
    !week || selectedIndex === CURRENT_WEEK_INDEX
      ? 'This week'
      : `Week ${getIsoWeekNumber(week.startDate)} · ${formatter.formatDate(week.startDate, 'short')} – ${formatter.formatDate(week.endDate, 'short')}`;
  return { weeks, lockedCount, selectedIndex, selectedLabel, selectWeek };
}
