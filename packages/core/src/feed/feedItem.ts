import { z } from 'zod';
import { challengeSchema } from '../challenges/challenge';
import { riderProfileSchema } from '../friends/riderProfile';
import { gaitSegmentSchema } from '../sessions/gait';
import { sessionFieldsSchema } from '../sessions/session';
import { routePointSchema } from '../sessions/trackPoint';
import { BEST_METRICS } from '../training/personalBests';
import { idSchema, instantSchema } from '../validation/commonSchemas';

export const FEED_ITEM_TYPES = ['ride', 'milestone', 'badge'] as const;

/** Everything about a ride that a friend receives. */
export const feedRideSchema = sessionFieldsSchema
  .pick({
    distanceM: true,
    movingSec: true,
    climbM: true,
    transitionCount: true,
    hasWeakGps: true,
    trimStartOffsetSec: true,
    trimEndOffsetSec: true,
  })
  .extend({
    gaitSegments: z.array(gaitSegmentSchema),
    /** The parts of the route outside the privacy zones. Empty unless the rider shares the route. */
    routeLines: z.array(z.array(routePointSchema)),
  });
export type FeedRide = z.infer<typeof feedRideSchema>;

const milestoneSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('horse_level'), level: z.int() }),
  z.object({ kind: z.literal('distance_total'), distanceM: z.number() }),
  z.object({
    kind: z.literal('personal_best'),
    bests: z.array(z.object({ metric: z.enum(BEST_METRICS), value: z.number() })),
  }),
]);
export type Milestone = z.infer<typeof milestoneSchema>;

const commonShape = {
  id: idSchema,
  rider: riderProfileSchema,
  occurredAt: instantSchema,
  horseName: z.string().nullable(),
  reactionCount: z.int(),
  hasReacted: z.boolean(),
};

export const feedItemSchema = z.discriminatedUnion('type', [
  z.object({ ...commonShape, type: z.literal('ride'), ride: feedRideSchema }),
  z.object({ ...commonShape, type: z.literal('milestone'), milestone: milestoneSchema }),
  z.object({
    ...commonShape,
    type: z.literal('badge'),
    challenge: challengeSchema.pick({ kind: true, title: true, metric: true, targetValue: true }),
  }),
]);
export type FeedItem = z.infer<typeof feedItemSchema>;
