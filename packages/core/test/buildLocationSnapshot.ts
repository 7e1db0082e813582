import type { LocationSnapshot } from '../src/api/locationShareRoutes';

/** A rider on the move in England, 20 minutes into a ride. */
export function buildLocationSnapshot(
  overrides: Partial<LocationSnapshot> = {},
  positionOverrides: Partial<NonNullable<LocationSnapshot['position']>> = {},
): LocationSnapshot {
  const position = { latitude: 51.8312, longitude: -1.8421, accuracyM: 5, ageSec: 1, stationarySec: 0 };
  return {
    kind: 'ride',
    timeZone: 'Europe/London',
    isPaused: false,
    elapsedSec: 1200,
    distanceM: 2400,
    route: [{ latitude: 51.82, longitude: -1.85 }],
    position: { ...position, ...positionOverrides },
    ...overrides,
  };
}
