import { z } from 'zod';
import { emptyResponseSchema, type RouteDefinition } from '../api/RouteDefinition';
import { createTextSchema, idSchema } from '../validation/commonSchemas';
import { ACCESS_ROLES } from './access';

const MAX_TYPED_HANDLE_LENGTH = 40;

/** A handle as a rider types it: in any case, with or without the @. */
export const typedHandleSchema = createTextSchema(MAX_TYPED_HANDLE_LENGTH)
  .overwrite((text) => text.replace(/^@/, '').toLowerCase())
  .min(1, 'Enter their handle.');

export const inviteRiderRoute = {
  method: 'POST',
  url: '/v1/shares',
  schema: {
    summary: 'Invite a rider to an own horse, or without `horse` as trainer of the calendar.',
    body: z.object({
      handle: typedHandleSchema,
      horse: z.object({ horseId: idSchema, role: z.enum(ACCESS_ROLES) }).nullable(),
    }),
    response: { 200: z.object({ shareId: idSchema }) },
  },
} as const satisfies RouteDefinition;

export const acceptInvitationRoute = {
  method: 'POST',
  url: '/v1/shares/:shareId/acceptance',
  schema: {
    summary: 'Accept an invitation.',
    params: z.object({ shareId: idSchema }),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies RouteDefinition;
