import type { ColorName } from '@ride/core/design/colors';
import { getTotalLoad } from '@ride/core/training/trainingLoad';
import type { TrainingWeek } from '@ride/core/training/trainingWeeks';

interface LoadSeries {
  label: string;
  color: ColorName;
  isOutlined?: boolean;
  getLoad: (week: TrainingWeek) => number;
}

/** From the bottom of a bar to its top. */
export const LOAD_SERIES: LoadSeries[] = [
  { label: 'Walk', color: 'walk', getLoad: ({ load }) => load.walk },
  { label: 'Trot', color: 'trot', getLoad: ({ load }) => load.trot },
  { label: 'Canter', color: 'canter', getLoad: ({ load }) => load.canter },
  { label: 'Fitness', color: 'primary', getLoad: ({ load }) => load.fitness },
  { label: 'Planned', color: 'textSecondary', isOutlined: true, getLoad: ({ plannedLoad }) => plannedLoad },
];

const MIN_AXIS_MAXIMUM = 20;
/** Multiples of a power of ten whose halves are round numbers too. */
const AXIS_STEPS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];

/** The least round number that holds the tallest bar. */
export function getAxisMaximum(weeks: TrainingWeek[]): number {
  const maxLoad = Math.max(
    MIN_AXIS_MAXIMUM,
    ...weeks.map((week) => getTotalLoad(week.load) + week.plannedLoad),
  );
  const magnitude = 10 ** Math.floor(Math.log10(maxLoad));
  return (AXIS_STEPS.find((step) => step * magnitude >= maxLoad) ?? 10) * magnitude;
}
