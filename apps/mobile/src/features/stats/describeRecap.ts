import type { SessionScope } from '@ride/client/sessions/sessionScope';
import type { Formatter } from '@ride/core/formatting/Formatter';
import { formatCount, formatRoundedDuration } from '@ride/core/formatting/text';
import { GAIT_LABELS } from '@ride/core/sessions/gait';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@ride/core/time/durations';
import { addMonths } from '@ride/core/time/localDates';
import { computeChangePercent, type MonthlyRecap } from '@ride/core/training/monthlyRecap';

/** A figure of 100 or more has no decimal. */
const WHOLE_NUMBER_THRESHOLD = 100;

const WORDING = {
  rides: { singular: 'Ride', plural: 'Rides', timeLabel: 'In the saddle', timePhrase: 'riding' },
  fitness: { singular: 'Session', plural: 'Sessions', timeLabel: 'Moving', timePhrase: 'training' },
};
type RecapActivity = keyof typeof WORDING;

function describeComparison(
  recap: MonthlyRecap,
  activity: RecapActivity,
  formatter: Formatter,
): string | null {
  const percent = computeChangePercent(recap[activity].movingSec, recap.previous[activity].movingSec);
  if (percent === null || recap[activity].sessionCount === 0) return null;
  const { timePhrase } = WORDING[activity];
  const previousMonth = formatter.formatDate(addMonths(recap.monthStart, -1), 'month');
  const period = `${recap.isInProgress ? 'at this point in' : 'in'} ${previousMonth}`;
  if (percent === 0) return `As much ${timePhrase} as ${period}`;
  return `${formatter.formatNumber(Math.abs(percent))}% ${percent > 0 ? 'more' : 'less'} ${timePhrase} than ${period}`;
}

function formatTimeFigure(movingSec: number, formatter: Formatter) {
  const hours = movingSec / SECONDS_PER_HOUR;
  return hours < 1
    ? { value: formatter.formatNumber(movingSec / SECONDS_PER_MINUTE), unit: 'min' }
    : { value: formatter.formatNumber(hours, hours < WHOLE_NUMBER_THRESHOLD ? 1 : 0), unit: 'h' };
}

/** The text and figures that the recap's card and its share image both show. */
export function describeRecap(recap: MonthlyRecap, scope: SessionScope, formatter: Formatter) {
  const hasOnlyFitness = recap.rides.sessionCount === 0 && recap.fitness.sessionCount > 0;
  const activity = scope.type === 'fitness' || hasOnlyFitness ? 'fitness' : 'rides';
  const totals = recap[activity];
  const { singular, plural, timeLabel } = WORDING[activity];
  const isLongDistance = totals.distanceM / formatter.units.metersPerDistanceUnit >= WHOLE_NUMBER_THRESHOLD;
  const gaitTotals = [
    { gait: 'walk', durationSec: totals.walkSec },
    { gait: 'trot', durationSec: totals.trotSec },
    { gait: 'canter', durationSec: totals.canterSec },
  ] as const;
  const hasFitnessNote = activity === 'rides' && recap.fitness.sessionCount > 0;
  return {
    isEmpty: totals.sessionCount === 0,
    figures: [
      {
        label: totals.sessionCount === 1 ? singular : plural,
        value: formatter.formatNumber(totals.sessionCount),
        unit: '',
      },
      { label: 'Distance', ...formatter.formatDistance(totals.distanceM, isLongDistance ? 0 : 1) },
      { label: timeLabel, ...formatTimeFigure(totals.movingSec, formatter) },
    ],
    gaits: gaitTotals
      .filter(({ durationSec }) => durationSec > 0)
      .map((total) => ({
        ...total,
        label: `${GAIT_LABELS[total.gait]} ${formatRoundedDuration(total.durationSec)}`,
      })),
    notes: [
      describeComparison(recap, activity, formatter),
      hasFitnessNote
        ? `Plus ${formatCount(recap.fitness.sessionCount, 'fitness session')}, ${formatRoundedDuration(recap.fitness.movingSec)} in all`
        : null,
    ].filter((note) => note !== null),
  };
}

export type RecapDescription = ReturnType<typeof describeRecap>;
