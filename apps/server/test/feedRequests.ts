import { getFeedRoute, setReactionRoute } from '@ride/core/feed/feedRoutes';
import type { HeadlessPhone } from '../dev/createHeadlessPhone';

export async function listFeedItems(phone: HeadlessPhone) {
  return (await phone.apiClient.request(getFeedRoute, { querystring: {} })).items;
}

/** Sets `phone`'s reaction to the newest item in the feed of `viewer`. */
export async function reactToNewestItem(phone: HeadlessPhone, hasReacted = true, viewer = phone) {
  const [item] = await listFeedItems(viewer);
  return phone.apiClient.request(setReactionRoute, {
    params: { feedItemId: item?.id ?? '' },
    body: { hasReacted },
  });
}
