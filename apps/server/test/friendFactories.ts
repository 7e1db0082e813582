import {
  acceptFriendshipRoute,
  blockRiderRoute,
  endFriendshipRoute,
  requestFriendshipRoute,
} from '@ride/core/friends/friendRoutes';
import type { HeadlessPhone } from '../dev/createHeadlessPhone';
import { createRider } from './factories';
import type { TestServer } from './startTestServer';

export function sendFriendRequest(phone: HeadlessPhone, other: HeadlessPhone) {
  return phone.apiClient.request(requestFriendshipRoute, { params: { riderId: other.userId } });
}

export function acceptFriendRequest(phone: HeadlessPhone, other: HeadlessPhone) {
  return phone.apiClient.request(acceptFriendshipRoute, { params: { riderId: other.userId } });
}

export function endFriendship(phone: HeadlessPhone, other: HeadlessPhone) {
  return phone.apiClient.request(endFriendshipRoute, { params: { riderId: other.userId } });
}

export function blockRider(phone: HeadlessPhone, other: HeadlessPhone) {
  return phone.apiClient.request(blockRiderRoute, { params: { riderId: other.userId } });
}

export async function createFriendship(phone: HeadlessPhone, other: HeadlessPhone) {
  await sendFriendRequest(phone, other);
  await acceptFriendRequest(other, phone);
}

export async function createStrangers(server: TestServer) {
  return { rider: await createRider(server), other: await createRider(server) };
}

export async function createFriends(server: TestServer) {
  const { rider, other } = await createStrangers(server);
  await createFriendship(rider, other);
  return { rider, friend: other };
}
