import {
  acceptFriendshipRoute,
  blockRiderRoute,
  endFriendshipRoute,
  listRelationshipsRoute,
  requestFriendshipRoute,
  unblockRiderRoute,
} from '@ride/core/friends/friendRoutes';
import { useQueryClient } from '@tanstack/react-query';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { COMMUNITY_QUERY_KEY, useCachedRequest } from '../community/useCachedRequest';

export function useRelationships() {
  const { apiClient } = useAccountServices();
  return useCachedRequest('relationships', listRelationshipsRoute.schema.response[200], () =>
    apiClient.request(listRelationshipsRoute, {}),
  );
}

const CHANGE_ROUTES = {
  request: requestFriendshipRoute,
  accept: acceptFriendshipRoute,
  end: endFriendshipRoute,
  block: blockRiderRoute,
  unblock: unblockRiderRoute,
};

/**
 * Stays pending until the lists show the change. The rider is an input of the action, because the feed can reuse a
 * card for another rider while a confirmation is open.
 */
export function useRelationshipChange() {
  const { apiClient, syncStore } = useAccountServices();
  const queryClient = useQueryClient();
  return useAction({
    errorTitle: 'That didn’t go through',
    errorMessages: { not_found: 'This rider or their request is no longer available.' },
    async run({ riderId, change }: { riderId: string; change: keyof typeof CHANGE_ROUTES }) {
      await apiClient.request(CHANGE_ROUTES[change], { params: { riderId } });
      // Ending a friendship and blocking also remove synced rows: head-to-heads and shares.
      void syncStore.syncNow();
      await queryClient.invalidateQueries({ queryKey: [COMMUNITY_QUERY_KEY] });
    },
  });
}
