import { formatQuantity, type Formatter, type Quantity } from '../formatting/Formatter';
import { formatRoundedDuration } from '../formatting/text';
import { METERS_PER_KILOMETER, UNITS, type UnitSystem } from '../formatting/units';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../time/durations';
import type { Challenge } from './challenge';

type Measure = Pick<Challenge, 'metric'> & Partial<Pick<Challenge, 'countedSessions'>>;

/** A rider's total. Without a target it is a head-to-head's. */
type Total = Measure & Pick<Challenge, 'targetValue'> & { progress: number; hasBadge: boolean };

const STEPS_PER_DISTANCE_UNIT = 10;
/** Absorbs the error of binary fractions, so that 10.2 km is never rounded down to 10.1 km. */
const ROUNDING_TOLERANCE = 1e-6;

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
function toSteps(formatter: Formatter, { metric }: Measure, amount: number): number {
  switch (metric) {
    case 'distance_km':
      return toDistanceUnits(amount, formatter.unitSystem) * STEPS_PER_DISTANCE_UNIT;
    case 'ride_count':
      return amount;
    case 'hours':
      return (amount * SECONDS_PER_HOUR) / SECONDS_PER_MINUTE;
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

/** Rounds down. The result reaches the rounded target exactly when the badge is earned. */
function countProgressSteps(formatter: Formatter, total: Total): number {
  const stepCount = Math.floor(toSteps(formatter, total, total.progress) + ROUNDING_TOLERANCE);
  if (total.targetValue === null) return stepCount;
  const targetStepCount = Math.round(toSteps(formatter, total, total.targetValue));
  if (total.hasBadge) return Math.max(stepCount, targetStepCount);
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
  const stepCount =
    Math.round(toSteps(formatter, goal, goal.targetValue)) - countProgressSteps(formatter, goal);
  return formatQuantity(formatSteps(formatter, goal, stepCount)).trim();
}
