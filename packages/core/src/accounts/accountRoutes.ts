import { z } from 'zod';
import { emptyResponseSchema, type RouteDefinition } from '../api/RouteDefinition';
import { timeZoneSchema } from '../validation/commonSchemas';
import { accountSchema } from './account';
import { appleCredentialSchema, newPasswordSchema, profileSchema, refreshTokenSchema } from './accountFields';

const response = { 200: accountSchema };

export const refreshAccountRoute = {
  method: 'PATCH',
  url: '/v1/account',
  schema: {
    summary: 'Store the phone’s time zone, and return the account with its entitlement.',
    body: z.object({ timeZone: timeZoneSchema }),
    response,
  },
} as const satisfies RouteDefinition;

export const updateProfileRoute = {
  method: 'PUT',
  url: '/v1/account/profile',
  schema: { summary: 'Set the display name and the handle.', body: profileSchema, response },
} as const satisfies RouteDefinition;

export const setRidePrivacyRoute = {
  method: 'PUT',
  url: '/v1/account/ride-privacy',
  schema: {
    summary: 'Set whether new rides start as private, for all of the user’s phones.',
    body: z.object({ areNewRidesPrivate: z.boolean() }),
    response,
  },
} as const satisfies RouteDefinition;

export const setPasswordRoute = {
  method: 'PUT',
  url: '/v1/account/password',
  schema: {
    summary: 'Set the password, and sign out every phone except the one that holds refreshToken.',
    body: z.object({ password: newPasswordSchema, refreshToken: refreshTokenSchema }),
    response,
  },
} as const satisfies RouteDefinition;

export const linkAppleRoute = {
  method: 'PUT',
  url: '/v1/account/apple',
  schema: { summary: 'Link an Apple account for sign-in.', body: appleCredentialSchema, response },
} as const satisfies RouteDefinition;

export const deleteAccountRoute = {
  method: 'DELETE',
  url: '/v1/account',
  schema: {
    summary: 'Delete the account with all its records, files and tokens.',
    response: { 200: emptyResponseSchema },
  },
} as const satisfies RouteDefinition;
