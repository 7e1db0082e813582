import { z } from 'zod';
import { planStepSchema } from '../plans/planStep';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  timeZoneSchema,
} from '../validation/commonSchemas';
import { MAX_SESSION_DURATION_SEC, offsetRangeSchema, offsetSecSchema } from './offsetRange';
import { sessionAnalysisSchema } from './sessionAnalysis';

export const FITNESS_KINDS = ['walk', 'run', 'bike', 'strength'] as const;
export const SESSION_KINDS = ['ride', ...FITNESS_KINDS] as const;
export const SESSION_SOURCES = ['phone', 'watch', 'manual', 'import'] as const;
export const RIDE_TYPES = ['schooling', 'hack', 'lesson', 'jumping', 'groundwork', 'competition'] as const;
export const SESSION_PROJECTIONS = ['full', 'shared', 'totals_only', 'plan_result'] as const;

export type SessionKind = (typeof SESSION_KINDS)[number];
export type RideType = (typeof RIDE_TYPES)[number];
export type SessionProjection = (typeof SESSION_PROJECTIONS)[number];

export const MAX_NOTES_LENGTH = 2000;
export const MAX_SESSION_TITLE_LENGTH = 80;
export const MAX_PLAN_STEP_COUNT = 100;
export const MAX_TRACK_CHUNK_COUNT = 2000;

/** The fields that the recorder can edit independently of each other. */
export const sessionDetailsSchema = z.object({
  horseId: idSchema.nullable(),
  title: createTextSchema(MAX_SESSION_TITLE_LENGTH).nullable(),
  rideType: z.enum(RIDE_TYPES).nullable(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  isPrivate: z.boolean(),
  isRouteShared: z.boolean(),
  energyKcal: z.int().min(0).max(100_000).nullable(),
});
export type SessionDetails = z.infer<typeof sessionDetailsSchema>;

/**
 * One for each step of the plan, in order. It copies the step as it was ridden, so later edits of the plan
 * change no result. A step that was not reached has an empty range.
 */
export const planStepRangeSchema = offsetRangeSchema.safeExtend({ step: planStepSchema });
export type PlanStepRange = z.infer<typeof planStepRangeSchema>;

/** Identifies the stored track. Late data replaces the chunks and increments trackRevision. */
export const trackDescriptorSchema = z.object({
  trackRevision: z.int32().min(0),
  trackChunkCount: z.int().min(0).max(MAX_TRACK_CHUNK_COUNT),
});
export type TrackDescriptor = z.infer<typeof trackDescriptorSchema>;

/** A session as its recorder creates it. */
export const sessionFieldsSchema = z.object({
  kind: z.enum(SESSION_KINDS),
  source: z.enum(SESSION_SOURCES),
  planId: idSchema.nullable(),
  planStepRanges: z.array(planStepRangeSchema).max(MAX_PLAN_STEP_COUNT),
  /** The instant of offset 0. A trim changes neither startedAt, localStartDate nor durationSec. */
  startedAt: instantSchema,
  timeZone: timeZoneSchema,
  localStartDate: localDateSchema,
  /** From start to finish, pauses included. */
  durationSec: offsetSecSchema,
  pauses: z.array(offsetRangeSchema).max(MAX_SESSION_DURATION_SEC),
  ...sessionDetailsSchema.shape,
  ...sessionAnalysisSchema.shape,
  ...trackDescriptorSchema.shape,
});
export type SessionFields = z.infer<typeof sessionFieldsSchema>;

/** A session as one viewer sees it. Fields outside the projection are empty. */
export const sessionSchema = sessionFieldsSchema.extend({
  id: idSchema,
  userId: idSchema,
  projection: z.enum(SESSION_PROJECTIONS),
  /** False when the recorder had no access to horseId: the session adds nothing to that horse. */
  isInHorseHistory: z.boolean(),
  /** True when the server holds every chunk of trackRevision. */
  isTrackStored: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;
