import { z } from 'zod';
import { idSchema } from '../validation/commonSchemas';
import type { RouteDefinition } from './RouteDefinition';

export const BUCKET_COUNT = 256;
export const MAX_PUSH_MUTATION_COUNT = 50;
const MAX_PUSH_BODY_BYTES = 16 * 1024 * 1024;

/** The kind of a row that marks one of the viewer's own sessions or horses as deleted. */
export const TOMBSTONE_KIND = 'tombstone';

/** The last byte of a row's UUID. */
export function getBucketIndex(rowId: string): number {
  return Number.parseInt(rowId.slice(-2), 16);
}

const mutationResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('applied') }),
  z.object({ status: z.literal('rejected'), code: z.string(), message: z.string() }),
]);
export type MutationResult = z.infer<typeof mutationResultSchema>;

/** The server answers 409 `mutations_lost` when it has no result for this mutation. */
const lastAppliedMutationId = idSchema.optional();

export const pushRoute = {
  method: 'POST',
  url: '/v1/sync/push',
  bodyLimit: MAX_PUSH_BODY_BYTES,
  schema: {
    summary:
      'Apply queued mutations in order. Each is validated by itself, and a retry returns its stored result.',
    body: z.object({
      mutations: z.array(z.object({ id: idSchema, mutation: z.unknown() })).max(MAX_PUSH_MUTATION_COUNT),
      lastAppliedMutationId,
    }),
    response: {
      200: z.object({ results: z.array(z.object({ id: idSchema, result: mutationResultSchema })) }),
    },
  },
} as const satisfies RouteDefinition;

const syncedRowSchema = z.object({ kind: z.string(), id: idSchema, data: z.unknown() });
export type SyncedRow = z.infer<typeof syncedRowSchema>;

const pullResponseSchema = z.object({
  buckets: z.array(z.object({ bucketIndex: z.int(), hash: z.string() })),
  /** The full contents of `buckets`. */
  rows: z.array(syncedRowSchema),
  remainingBucketCount: z.int(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const pullRoute = {
  method: 'POST',
  url: '/v1/sync/pull',
  schema: {
    summary: 'Return the contents of the buckets whose hashes differ from the given ones.',
    body: z.object({
      bucketHashes: z.array(z.string().max(32).nullable()).length(BUCKET_COUNT),
      lastAppliedMutationId,
    }),
    response: { 200: pullResponseSchema },
  },
} as const satisfies RouteDefinition;
