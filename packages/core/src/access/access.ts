import { z } from 'zod';
import { idSchema, instantSchema } from '../validation/commonSchemas';

export const ACCESS_ROLES = ['co_rider', 'trainer'] as const;
export type AccessRole = (typeof ACCESS_ROLES)[number];

const grantShape = {
  id: idSchema,
  ownerId: idSchema,
  /** The rider who was invited. */
  granteeId: idSchema,
  /** Null while the invitation is unanswered. */
  grantedAt: instantSchema.nullable(),
};

export const horseAccessSchema = z.object({ ...grantShape, horseId: idSchema, role: z.enum(ACCESS_ROLES) });

/** Lets a trainer see and write the owner's plans. */
export const calendarAccessSchema = z.object(grantShape);

/** The public profile of the signed-in rider or of someone who shares with them. */
export const riderSchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  /** When the trial or subscription ends. Only the trainers of this rider receive it, to know whether they can plan ahead. */
  premiumEndsAt: instantSchema.nullable(),
});
export type Rider = z.infer<typeof riderSchema>;
