import type { z } from 'zod';
import { riderSchema } from '../access/access';

/** What any signed-in rider may learn about another. */
export const riderProfileSchema = riderSchema.pick({ id: true, handle: true, displayName: true });
export type RiderProfile = z.infer<typeof riderProfileSchema>;
