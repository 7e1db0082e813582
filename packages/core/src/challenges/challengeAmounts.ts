import { formatQuantity, type Formatter, type Quantity } from '../formatting/Formatter';
import { formatRoundedDuration } from '../formatting/text';
import { METERS_PER_KILOMETER, UNITS, type UnitSystem } from '../formatting/units';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../time/durations';
import type { Challenge } from './challenge';

type Measure = Pick<Challenge, 'metric'> & Partial<Pick<Challenge, 'countedSessions'>>;

/** A rider's total. Without a target it is a head-to-head's. */
type Total = Measure & Pick<Challenge, 'targetValue'> & { progress: number; hasBadge: boolean };

const STEPS_PER_DISTANCE_UNIT = 10;

function toDistanceUnits(distanceKm: number, unitSystem: UnitSystem): number {
  return (distanceKm * METERS_PER_KILOMETER) / UNITS[unitSystem].metersPerDistanceUnit;
}

function formatSessionCount(formatter: Formatter, { countedSessions = 'rides' }: Measure, count: number) {
  const noun = countedSessions === 'rides' ? 'ride' : 'session';
  return { value: formatter.formatNumber(count), unit: count === 1 ? noun : `${noun}s` };
}

function formatWithoutTrailingZeros(formatter: Formatter, value: number, maxDigitCount: number): string {
  const [, fractionDigits = ''] = String(Number(value.toFixed(maxDigitCount))).split('.');
  return formatter.formatNumber(value, fractionDigits.length);
}

/** 100 km, 6.2 mi, 12 rides or 1.25 hours. */
export function formatTarget(
  formatter: Formatter,
  measure: Measure,
  targetValue: number,
  unitSystem = formatter.unitSystem,
): Quantity {
  switch (measure.metric) {
    case 'distance_km':
      return {
        value: formatWithoutTrailingZeros(formatter, toDistanceUnits(targetValue, unitSystem), 1),
        unit: UNITS[unitSystem].distanceUnit,
      };
    case 'ride_count':
      return formatSessionCount(formatter, measure, targetValue);
    case 'hours':
      return {
        value: formatWithoutTrailingZeros(formatter, targetValue, 2),
        unit: targetValue === 1 ? 'hour' : 'hours',
      };
  }
}

/** A target that is set in metric units for all riders: "10 km", or "10 km (6.2 mi)" in imperial units. */
export function describeSharedTarget(formatter: Formatter, measure: Measure, targetValue: number): string {
  const metricText = formatQuantity(formatTarget(formatter, measure, targetValue, 'metric'));
  const riderText = formatQuantity(formatTarget(formatter, measure, targetValue));
  return riderText === metricText ? metricText : `${metricText} (${riderText})`;
}

/** A step is the smallest amount that is shown: a tenth of the distance unit, a session or a minute. */
function countSteps(formatter: Formatter, { metric }: Measure, amount: number): number {
  switch (metric) {
    case 'distance_km':
      return Math.round(toDistanceUnits(amount, formatter.unitSystem) * STEPS_PER_DISTANCE_UNIT);
    case 'ride_count':
      return amount;
    case 'hours':
      return Math.round((amount * SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  }
}

function formatSteps(formatter: Formatter, measure: Measure, stepCount: number): Quantity {
  switch (measure.metric) {
    case 'distance_km':
      return {
        value: formatter.formatNumber(stepCount / STEPS_PER_DISTANCE_UNIT, 1),
        unit: formatter.units.distanceUnit,
      };
    case 'ride_count':
      return formatSessionCount(formatter, measure, stepCount);
    case 'hours':
      return { value: formatRoundedDuration(stepCount * SECONDS_PER_MINUTE), unit: '' };
  }
}

/** Rounded as a session's figures are, but kept below the target until the badge is earned. */
function countProgressSteps(formatter: Formatter, total: Total): number {
  const stepCount = countSteps(formatter, total, total.progress);
  if (total.targetValue === null || total.hasBadge) return stepCount;
  const targetStepCount = countSteps(formatter, total, total.targetValue);
  return Math.max(0, Math.min(stepCount, targetStepCount - 1));
}

export function formatProgress(formatter: Formatter, total: Total): Quantity {
  return formatSteps(formatter, total, countProgressSteps(formatter, total));
}

/** 8.4 km, 3 rides or 4h 12m. */
export function describeProgress(formatter: Formatter, total: Total): string {
  return formatQuantity(formatProgress(formatter, total)).trim();
}

/** For a goal without its badge. It adds up with the shown progress to the shown target. */
export function describeRemainder(formatter: Formatter, goal: Total & { targetValue: number }): string {
  const stepCount = countSteps(formatter, goal, goal.targetValue) - countProgressSteps(formatter, goal);
  return formatQuantity(formatSteps(formatter, goal, stepCount)).trim();
}
