import { z } from 'zod';
import { offsetSecSchema } from './offsetRange';

export const TRACK_CHUNK_POINT_COUNT = 500;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Holds everything but the gait that totals are computed from. An indoor point has no position. */
export const trackPointSchema = z.object({
  offsetSec: offsetSecSchema,
  latitude: latitudeSchema.nullable(),
  longitude: longitudeSchema.nullable(),
  altitudeM: z.number().nullable(),
  horizontalAccuracyM: z.number().nullable(),
  speedMps: z.number().nullable(),
  /** Positive to the left. */
  turnRateDegPerSec: z.number().nullable(),
  heartRateBpm: z.number().nullable(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const routePointSchema = z.object({
  offsetSec: offsetSecSchema,
  latitude: latitudeSchema,
  longitude: longitudeSchema,
});
export type RoutePoint = z.infer<typeof routePointSchema>;
