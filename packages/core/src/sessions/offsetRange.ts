import { z } from 'zod';
import { SECONDS_PER_HOUR } from '../time/durations';

export const MAX_SESSION_DURATION_SEC = 48 * SECONDS_PER_HOUR;

/** Seconds since the session started, pauses included. */
export const offsetSecSchema = z.number().min(0).max(MAX_SESSION_DURATION_SEC);

/** The start is inclusive and the end is exclusive. */
export const offsetRangeSchema = z
  .object({ startOffsetSec: offsetSecSchema, endOffsetSec: offsetSecSchema })
  .refine((range) => range.startOffsetSec <= range.endOffsetSec, 'startOffsetSec exceeds endOffsetSec');
export type OffsetRange = z.infer<typeof offsetRangeSchema>;
