import { z } from 'zod';
import { idSchema, instantSchema } from '../validation/commonSchemas';

/** The signed-in rider's own record. The handle and the display name are null until onboarding. */
export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  handle: z.string().nullable(),
  displayName: z.string().nullable(),
  hasPassword: z.boolean(),
  isAppleLinked: z.boolean(),
  areNewRidesPrivate: z.boolean(),
  trialEndsAt: instantSchema,
  premiumUntil: instantSchema.nullable(),
  /** The server's time when it sent this record. */
  checkedAt: instantSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signInResponseSchema = tokensSchema.extend({ account: accountSchema });

/** What the phone's keychain holds. */
export const credentialsSchema = signInResponseSchema.extend({
  /** Set from the account's deletion on the server until the phone has erased its copy. */
  isErasurePending: z.boolean().optional(),
});
export type Credentials = z.infer<typeof credentialsSchema>;
