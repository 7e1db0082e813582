import { z } from 'zod';
import { defineMutation } from '../api/defineMutation';
import { sessionDetailsSchema, sessionFieldsSchema, trackDescriptorSchema } from './session';
import { sessionAnalysisSchema } from './sessionAnalysis';

export const sessionMutations = [
  defineMutation('session.create', { fields: sessionFieldsSchema }),
  defineMutation('session.update', { changes: sessionDetailsSchema.partial() }),
  /** A trim or a gait correction. With `track`, late sensor data that also replaces the chunks. */
  defineMutation('session.reanalyze', {
    analysis: sessionAnalysisSchema,
    track: z.optional(trackDescriptorSchema),
  }),
  defineMutation('session.delete', {}),
] as const;
