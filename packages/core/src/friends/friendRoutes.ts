import { z } from 'zod';
import { emptyResponseSchema, type RouteDefinition } from '../api/RouteDefinition';
import { createTextSchema, idSchema } from '../validation/commonSchemas';
import { reportSchema } from './report';
import { riderProfileSchema } from './riderProfile';

export const MIN_HANDLE_PREFIX_LENGTH = 2;
export const MAX_HANDLE_PREFIX_LENGTH = 40;
export const MAX_SEARCH_RESULT_COUNT = 20;

/** Handles are stored in lower case and without the "@" that riders often type. */
export function normalizeHandlePrefix(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

const params = z.object({ riderId: idSchema });
const response = { 200: emptyResponseSchema };

export const searchRidersRoute = {
  method: 'GET',
  url: '/v1/riders',
  schema: {
    summary: 'Find other riders by the start of their handle. A block hides both riders from each other.',
    querystring: z.object({ handlePrefix: createTextSchema(MAX_HANDLE_PREFIX_LENGTH) }),
    response: { 200: z.object({ riders: z.array(riderProfileSchema) }) },
  },
} as const satisfies RouteDefinition;

const relationshipsSchema = z.object({
  friends: z.array(riderProfileSchema),
  incomingRequests: z.array(riderProfileSchema),
  /** Includes declined requests: the sender is not told of a refusal. */
  outgoingRequests: z.array(riderProfileSchema),
  blockedRiders: z.array(riderProfileSchema),
});
export type Relationships = z.infer<typeof relationshipsSchema>;

export const listRelationshipsRoute = {
  method: 'GET',
  url: '/v1/relationships',
  schema: {
    summary: 'List friends, friend requests and blocked riders.',
    response: { 200: relationshipsSchema },
  },
} as const satisfies RouteDefinition;

export const requestFriendshipRoute = {
  method: 'PUT',
  url: '/v1/friend-requests/:riderId',
  schema: { summary: 'Send a friend request. Two opposite requests make a friendship.', params, response },
} as const satisfies RouteDefinition;

export const acceptFriendshipRoute = {
  method: 'PUT',
  url: '/v1/friends/:riderId',
  schema: { summary: 'Accept the rider’s friend request.', params, response },
} as const satisfies RouteDefinition;

export const endFriendshipRoute = {
  method: 'DELETE',
  url: '/v1/friends/:riderId',
  schema: { summary: 'Cancel a request, decline a request or remove a friend.', params, response },
} as const satisfies RouteDefinition;

export const blockRiderRoute = {
  method: 'PUT',
  url: '/v1/blocks/:riderId',
  schema: {
    summary: 'Block a rider, which ends the friendship, shares and running head-to-heads between the two.',
    params,
    response,
  },
} as const satisfies RouteDefinition;

export const unblockRiderRoute = {
  method: 'DELETE',
  url: '/v1/blocks/:riderId',
  schema: { summary: 'Remove an own block. It restores nothing that the block ended.', params, response },
} as const satisfies RouteDefinition;

export const reportRiderRoute = {
  method: 'POST',
  url: '/v1/reports',
  schema: { summary: 'Report a rider or a feed item to the operator.', body: reportSchema, response },
} as const satisfies RouteDefinition;
