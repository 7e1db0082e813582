import { findResponse, storeResponse, type CachedResponse } from '@ride/client/responses/responseCache';
import { getNowInstant } from '@ride/core/time/Clock';
import { useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';

/** The first key of every query that asks the server about other riders. */
export const COMMUNITY_QUERY_KEY = 'community';

export interface CachedRequest<Body> {
  /** The latest response, from this launch or an earlier one. */
  data: Body | undefined;
  fetchedAt: string | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

/** The response that was stored under `cacheKey` before this launch, and the function that stores a new one. */
export function useResponseCache<Body>(cacheKey: string, bodySchema: z.ZodType<Body>) {
  const { clock } = useDependencies();
  const { database } = useAccountServices();
  const { data, isPending } = useQuery({
    queryKey: ['cachedResponse', cacheKey],
    queryFn: () => findResponse(database, cacheKey, bodySchema),
    gcTime: 0,
  });
  async function storeBody(body: Body): Promise<CachedResponse<Body>> {
    const response = { body, fetchedAt: getNowInstant(clock) };
    await storeResponse(database, cacheKey, response);
    return response;
  }
  return { storedResponse: data, isReading: isPending, storeBody };
}

/** Sends a request, and shows its last response until a new one arrives. */
export function useCachedRequest<Body>(
  cacheKey: string,
  bodySchema: z.ZodType<Body>,
  sendRequest: () => Promise<Body>,
): CachedRequest<Body> {
  const { storedResponse, isReading, storeBody } = useResponseCache(cacheKey, bodySchema);
  const { data, isError, refetch } = useQuery({
    queryKey: [COMMUNITY_QUERY_KEY, cacheKey],
    queryFn: async () => storeBody(await sendRequest()),
  });
  const response = data ?? storedResponse;
  return { data: response?.body, fetchedAt: response?.fetchedAt, isError: isError && !isReading, refetch };
}
