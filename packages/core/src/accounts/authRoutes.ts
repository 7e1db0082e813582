import { z } from 'zod';
import { emptyResponseSchema, type RouteDefinition } from '../api/RouteDefinition';
import { signInResponseSchema, tokensSchema } from './account';
import {
  appleCredentialSchema,
  emailSchema,
  passwordSchema,
  refreshTokenSchema,
  signInCodeSchema,
} from './accountFields';

const config = { isPublic: true };

export const requestCodeRoute = {
  method: 'POST',
  url: '/v1/auth/codes',
  config,
  schema: {
    summary: 'Email a one-time code. The response is the same whether or not the address has an account.',
    body: z.object({ email: emailSchema }),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies RouteDefinition;

export const signInWithCodeRoute = {
  method: 'POST',
  url: '/v1/auth/sign-in/code',
  config,
  schema: {
    summary: 'Sign in with an emailed code, and create the account if the address has none.',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: { 200: signInResponseSchema },
  },
} as const satisfies RouteDefinition;

export const signInWithPasswordRoute = {
  method: 'POST',
  url: '/v1/auth/sign-in/password',
  config,
  schema: {
    summary: 'Sign in with a password.',
    body: z.object({ email: emailSchema, password: passwordSchema }),
    response: { 200: signInResponseSchema },
  },
} as const satisfies RouteDefinition;

export const signInWithAppleRoute = {
  method: 'POST',
  url: '/v1/auth/sign-in/apple',
  config,
  schema: {
    summary: 'Sign in with Apple. A verified email links the Apple account to the account of that address.',
    body: appleCredentialSchema,
    response: { 200: signInResponseSchema },
  },
} as const satisfies RouteDefinition;

export const refreshTokensRoute = {
  method: 'POST',
  url: '/v1/auth/refresh',
  config,
  schema: {
    summary: 'Exchange a refresh token for new tokens. It stays valid until a successor has been used.',
    body: z.object({ refreshToken: refreshTokenSchema }),
    response: { 200: tokensSchema },
  },
} as const satisfies RouteDefinition;

export const signOutRoute = {
  method: 'POST',
  url: '/v1/auth/sign-out',
  config,
  schema: {
    summary: 'Revoke a refresh token, with its predecessors and successors.',
    body: z.object({ refreshToken: refreshTokenSchema }),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies RouteDefinition;
