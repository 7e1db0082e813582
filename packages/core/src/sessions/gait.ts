import { z } from 'zod';
import { offsetRangeSchema } from './offsetRange';

export const GAITS = ['halt', 'walk', 'trot', 'canter'] as const;
export const gaitSchema = z.enum(GAITS);
export type Gait = z.infer<typeof gaitSchema>;

export const GAIT_LABELS: Record<Gait, string> = {
  halt: 'Halt',
  walk: 'Walk',
  trot: 'Trot',
  canter: 'Canter',
};

/** Segments are ordered and do not overlap. Time between two segments is a pause or has no motion data. */
export const gaitSegmentSchema = offsetRangeSchema.safeExtend({ gait: gaitSchema });
export type GaitSegment = z.infer<typeof gaitSegmentSchema>;
