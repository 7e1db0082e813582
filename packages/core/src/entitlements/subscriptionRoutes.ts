import { z } from 'zod';
import { accountSchema } from '../accounts/account';
import { emptyResponseSchema, type RouteDefinition } from '../api/RouteDefinition';

const jwsSchema = z.string().max(65_536);

export const submitTransactionRoute = {
  method: 'POST',
  url: '/v1/subscriptions/transactions',
  schema: {
    summary: 'Verify and store a StoreKit transaction, and return the account with its entitlement.',
    body: z.object({ signedTransaction: jwsSchema }),
    response: { 200: accountSchema },
  },
} as const satisfies RouteDefinition;

export const appStoreNotificationRoute = {
  method: 'POST',
  url: '/v1/subscriptions/notifications',
  config: { isPublic: true },
  schema: {
    summary: 'Receive an App Store Server Notification, version 2.',
    body: z.object({ signedPayload: jwsSchema }),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies RouteDefinition;
