import { z } from 'zod';
import type { RouteDefinition } from '../api/RouteDefinition';
import { riderProfileSchema } from '../friends/riderProfile';
import { idSchema } from '../validation/commonSchemas';

const standingSchema = z.object({
  challengeId: idSchema,
  opponent: riderProfileSchema,
  /** Null until the head-to-head is accepted. */
  opponentProgress: z.number().nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

export const listStandingsRoute = {
  method: 'GET',
  url: '/v1/standings',
  schema: {
    summary: 'Return the other rider and their total for each own head-to-head.',
    response: { 200: z.object({ standings: z.array(standingSchema) }) },
  },
} as const satisfies RouteDefinition;

export const countParticipantsRoute = {
  method: 'GET',
  url: '/v1/challenges/:challengeId/participants',
  schema: {
    summary: 'Count the other riders who have joined an event or a monthly challenge.',
    params: z.object({ challengeId: idSchema }),
    response: { 200: z.object({ otherRiderCount: z.int() }) },
  },
} as const satisfies RouteDefinition;
