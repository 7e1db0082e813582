import { getLocales, getTimeZone, usesMetricSystem } from 'react-native-localize';
import type { DeviceClock, DeviceLocale } from '../DeviceClock';

/** getTimeZone reads NSTimeZone.localTimeZone on each call, so it follows a change of the time zone. */
export const deviceClock: DeviceClock = { getNowMs: () => Date.now(), getTimeZone };

export function getDeviceLocale(): DeviceLocale {
  return { languageTag: getLocales()[0]?.languageTag ?? 'en-US', usesMetricSystem: usesMetricSystem() };
}
