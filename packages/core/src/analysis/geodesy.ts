export interface Position {
  latitude: number;
  longitude: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
const MEAN_EARTH_RADIUS_M = 6_371_000;

export function isValidPosition({ latitude, longitude }: Position): boolean {
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
}

/** The great-circle distance, by the haversine formula. */
export function computeDistanceM(start: Position, end: Position): number {
  const haversine =
    Math.sin(((end.latitude - start.latitude) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(start.latitude * RADIANS_PER_DEGREE) *
      Math.cos(end.latitude * RADIANS_PER_DEGREE) *
      Math.sin(((end.longitude - start.longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The equivalent angle from -180 to 180 degrees. */
export function normalizeAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}
