import { z } from 'zod';
import { emptyResponseSchema, type RouteDefinition } from '../api/RouteDefinition';
import { idSchema, instantSchema } from '../validation/commonSchemas';
import { feedItemSchema } from './feedItem';

export const FEED_PAGE_ITEM_COUNT = 20;

const feedCursorSchema = z.object({ beforeInstant: instantSchema, beforeId: idSchema });
export type FeedCursor = z.infer<typeof feedCursorSchema>;

const feedPageSchema = z.object({ items: z.array(feedItemSchema), nextCursor: feedCursorSchema.nullable() });
export type FeedPage = z.infer<typeof feedPageSchema>;

export const getFeedRoute = {
  method: 'GET',
  url: '/v1/feed',
  schema: {
    summary: 'Return friends’ items, and own items that have a reaction, newest first.',
    querystring: feedCursorSchema.partial(),
    response: { 200: feedPageSchema },
  },
} as const satisfies RouteDefinition;

export const setReactionRoute = {
  method: 'PUT',
  url: '/v1/feed/:feedItemId/reaction',
  schema: {
    summary: 'Give or withdraw the reaction to a friend’s item.',
    params: z.object({ feedItemId: idSchema }),
    body: z.object({ hasReacted: z.boolean() }),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies RouteDefinition;
