import type { Clock } from '@ride/core/time/Clock';

export interface DeviceClock extends Clock {
  /** The current IANA time zone. */
  getTimeZone(): string;
}

export interface DeviceLocale {
  languageTag: string;
  usesMetricSystem: boolean;
}
