import { z } from 'zod';
import { MAX_TRACK_CHUNK_COUNT } from '../sessions/session';
import { trackChunkSchema } from '../sessions/trackChunk';
import { idSchema } from '../validation/commonSchemas';
import type { RouteDefinition } from './RouteDefinition';

/** About 120 KB, which a weak connection sends within the request timeout. */
export const MAX_UPLOAD_CHUNK_COUNT = 8;
export const MAX_DOWNLOAD_CHUNK_COUNT = 32;

const params = z.object({ sessionId: idSchema });

export const uploadTrackRoute = {
  method: 'PUT',
  url: '/v1/sessions/:sessionId/track',
  schema: {
    summary: 'Store consecutive chunks of an own session. A chunk that is already stored is ignored.',
    params,
    body: z.object({
      trackRevision: z.int32().min(0),
      firstChunkIndex: z.int().min(0).max(MAX_TRACK_CHUNK_COUNT),
      chunks: z.array(trackChunkSchema).min(1).max(MAX_UPLOAD_CHUNK_COUNT),
    }),
    response: {
      200: z.object({
        /** The first chunk that the server lacks, or null when it holds them all. */
        missingChunkIndex: z.int().nullable(),
      }),
    },
  },
} as const satisfies RouteDefinition;

export const downloadTrackRoute = {
  method: 'GET',
  url: '/v1/sessions/:sessionId/track',
  schema: {
    summary: 'Return consecutive chunks. Other riders get no heart rate and no point outside the trim.',
    params,
    querystring: z.object({
      trackRevision: z.coerce.number().pipe(z.int32().min(0)),
      firstChunkIndex: z.coerce.number().int().min(0).max(MAX_TRACK_CHUNK_COUNT),
    }),
    response: { 200: z.object({ chunks: z.array(trackChunkSchema) }) },
  },
} as const satisfies RouteDefinition;
