import { listStandingsRoute } from '@ride/core/challenges/challengeRoutes';
import { useAccountServices } from '../../state/AccountServices';
import { useCachedRequest } from '../community/useCachedRequest';

export const STANDINGS_CACHE_KEY = 'standings';

export function useStandings() {
  const { apiClient } = useAccountServices();
  const request = useCachedRequest(STANDINGS_CACHE_KEY, listStandingsRoute.schema.response[200], () =>
    apiClient.request(listStandingsRoute, {}),
  );
  return {
    ...request,
    findStanding: (challengeId: string) =>
      request.data?.standings.find((standing) => standing.challengeId === challengeId),
  };
}
