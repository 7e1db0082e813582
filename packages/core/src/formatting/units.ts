export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const METERS_PER_KILOMETER = 1000;
const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

export const UNITS = {
  metric: {
    distanceUnit: 'km',
    metersPerDistanceUnit: METERS_PER_KILOMETER,
    speedUnit: 'km/h',
    heightUnit: 'm',
    metersPerHeightUnit: 1,
  },
  imperial: {
    distanceUnit: 'mi',
    metersPerDistanceUnit: METERS_PER_MILE,
    speedUnit: 'mph',
    heightUnit: 'ft',
    metersPerHeightUnit: METERS_PER_FOOT,
  },
} as const;
