import { z } from 'zod';
import { createTextSchema, idSchema } from '../validation/commonSchemas';

export const REPORT_REASONS = ['welfare', 'harassment', 'inappropriate', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const MAX_REPORT_DETAILS_LENGTH = 1000;

export const reportSchema = z.object({
  riderId: idSchema,
  /** Null reports the rider rather than one of their feed items. */
  feedItemId: idSchema.nullable(),
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  details: createTextSchema(MAX_REPORT_DETAILS_LENGTH),
});
export type Report = z.infer<typeof reportSchema>;
