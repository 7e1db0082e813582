import { z } from 'zod';
import { UNIT_SYSTEMS } from '../formatting/units';
import { offsetSecSchema } from '../sessions/offsetRange';
import { SESSION_KINDS } from '../sessions/session';
import { latitudeSchema, longitudeSchema } from '../sessions/trackPoint';
import { MS_PER_DAY } from '../time/durations';
import { timeZoneSchema } from '../validation/commonSchemas';
import { emptyResponseSchema, type RouteDefinition } from './RouteDefinition';

export const LOCATION_SHARE_LIFETIME_MS = MS_PER_DAY;
export const MAX_SHARED_ROUTE_POINT_COUNT = 600;
export const LOCATION_SHARE_PAGE_PATH = '/live';

/** A version 4 UUID has 122 random bits, so the id is also the link's secret. */
export const locationShareParamsSchema = z.object({ shareId: z.uuidv4().lowercase() });

const coordinatesSchema = z.object({ latitude: latitudeSchema, longitude: longitudeSchema });

/** Times are durations before the request, so that the page never depends on the phone's clock. */
export const locationSnapshotSchema = z.object({
  kind: z.enum(SESSION_KINDS),
  timeZone: timeZoneSchema,
  /** The rider's units. The page is metric without them. */
  unitSystem: z.enum(UNIT_SYSTEMS).optional(),
  isPaused: z.boolean(),
  elapsedSec: offsetSecSchema,
  distanceM: z.number().min(0).max(1e9),
  route: z.array(coordinatesSchema).max(MAX_SHARED_ROUTE_POINT_COUNT),
  /** Null until the first fix. */
  position: coordinatesSchema
    .extend({
      accuracyM: z.number().min(0).max(1e7),
      ageSec: offsetSecSchema,
      stationarySec: offsetSecSchema,
    })
    .nullable(),
});
export type LocationSnapshot = z.infer<typeof locationSnapshotSchema>;

/** `resumable`: the recording is finished but not saved, so the link can become live again. */
export const LOCATION_SHARE_STATUSES = ['live', 'resumable', 'finished', 'stopped'] as const;

const locationShareUpdateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('live'), snapshot: locationSnapshotSchema }),
  z.object({ status: z.enum(['resumable', 'finished', 'stopped']) }),
]);
export type LocationShareUpdate = z.infer<typeof locationShareUpdateSchema>;

export const putLocationShareRoute = {
  method: 'PUT',
  url: '/v1/location-shares/:shareId',
  schema: {
    summary:
      'Create, update or end a live link. Every status but live erases its positions. Updates after finished or stopped are ignored.',
    params: locationShareParamsSchema,
    body: locationShareUpdateSchema,
    response: { 200: emptyResponseSchema },
  },
} as const satisfies RouteDefinition;
