import { SECONDS_PER_HOUR } from '../time/durations';
import { countDaysBetween } from '../time/localDates';
import { UNITS, type UnitSystem } from './units';

/** A formatted number and its unit, apart, because figures show the unit in a smaller size. */
export interface Quantity {
  value: string;
  unit: string;
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

const DATE_STYLES = {
  /** 14 May */
  short: { day: 'numeric', month: 'short' },
  /** 14 May 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Fri 14 May */
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Friday 14 May */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long' },
  monthAndYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_LABELS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Formats for one locale and unit system. It caches its Intl formats, which are slow to create on Hermes. */
export class Formatter {
  readonly units: (typeof UNITS)[UnitSystem];
  private readonly numberFormats = new Map<number, Intl.NumberFormat>();
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();

  constructor(
    private readonly languageTag: string,
    readonly unitSystem: UnitSystem,
  ) {
    this.units = UNITS[unitSystem];
  }

  formatNumber(value: number, digitCount = 0): string {
    const numberFormat =
      this.numberFormats.get(digitCount) ??
      new Intl.NumberFormat(this.languageTag, {
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      });
    this.numberFormats.set(digitCount, numberFormat);
    return numberFormat.format(value);
  }

  formatDistance(distanceM: number, digitCount = 1): Quantity {
    const { metersPerDistanceUnit, distanceUnit } = this.units;
    return { value: this.formatNumber(distanceM / metersPerDistanceUnit, digitCount), unit: distanceUnit };
  }

  formatSpeed(speedMps: number): Quantity {
    const { metersPerDistanceUnit, speedUnit } = this.units;
    return {
      value: this.formatNumber((speedMps * SECONDS_PER_HOUR) / metersPerDistanceUnit, 1),
      unit: speedUnit,
    };
  }

  formatHeight(heightM: number): Quantity {
    return {
      value: this.formatNumber(heightM / this.units.metersPerHeightUnit),
      unit: this.units.heightUnit,
    };
  }

  formatDate(localDate: string, style: DateStyle): string {
    return this.getDateFormat(style, 'UTC', DATE_STYLES[style]).format(Date.parse(localDate));
  }

  /** Today, Yesterday, Tomorrow, or the date in `style`; with its year when that is not today's. */
  formatRelativeDate(localDate: string, today: string, style: DateStyle = 'withWeekday'): string {
    const isSameYear = localDate.startsWith(today.slice(0, 'YYYY'.length));
    return (
      RELATIVE_DAY_LABELS.get(countDaysBetween(today, localDate)) ??
      this.formatDate(localDate, isSameYear ? style : 'withYear')
    );
  }

  formatTime(instant: string, timeZone: string): string {
    return this.getDateFormat('time', timeZone, { timeStyle: 'short' }).format(Date.parse(instant));
  }

  private getDateFormat(styleName: string, timeZone: string, options: Intl.DateTimeFormatOptions) {
    const key = `${styleName} ${timeZone}`;
    const dateFormat =
      this.dateFormats.get(key) ?? new Intl.DateTimeFormat(this.languageTag, { ...options, timeZone });
    this.dateFormats.set(key, dateFormat);
    return dateFormat;
  }
}
