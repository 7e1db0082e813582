import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { countDaysBetween } from '../time/localDates';
import { createTextSchema, idSchema, instantSchema, localDateSchema } from '../validation/commonSchemas';

export const CHALLENGE_KINDS = ['monthly', 'event', 'personal', 'head_to_head'] as const;
export const CHALLENGE_METRICS = ['distance_km', 'ride_count', 'hours'] as const;
export const COUNTED_SESSIONS = ['rides', 'fitness', 'all'] as const;
export const HEAD_TO_HEAD_OUTCOMES = ['won', 'lost', 'tied'] as const;

export type ChallengeKind = (typeof CHALLENGE_KINDS)[number];
export type ChallengeMetric = (typeof CHALLENGE_METRICS)[number];
export type HeadToHeadOutcome = (typeof HEAD_TO_HEAD_OUTCOMES)[number];

const MAX_TITLE_LENGTH = 60;
const MAX_DAY_COUNT = 366;

export const challengeTitleSchema = createTextSchema(MAX_TITLE_LENGTH).min(1, 'Enter a name.');
export const targetValueSchema = z
  .number('Enter a number.')
  .min(0.1, 'Enter a goal of at least 0.1.')
  .max(100_000, 'Enter a smaller goal.');

/** A zod refinement of the dates. Both are inclusive. */
export function validateChallengeDates(
  { startsOn, endsOn }: { startsOn: string; endsOn: string },
  context: z.RefinementCtx,
): void {
  const dayCount = countDaysBetween(startsOn, endsOn) + 1;
  const addIssue = (message: string) => context.addIssue({ code: 'custom', path: ['endsOn'], message });
  if (dayCount < 1) addIssue('The last day can’t be before the first.');
  if (dayCount > MAX_DAY_COUNT) addIssue('A challenge can last a year at most.');
}

const commonShape = {
  title: challengeTitleSchema,
  metric: z.enum(CHALLENGE_METRICS),
  startsOn: localDateSchema,
  endsOn: localDateSchema,
};

/** The challenges that a rider can create. */
export const challengeFieldsSchema = z
  .discriminatedUnion('kind', [
    z.object({
      ...commonShape,
      kind: z.literal('personal'),
      targetValue: targetValueSchema,
      countedSessions: z.enum(COUNTED_SESSIONS),
    }),
    z.object({ ...commonShape, kind: z.literal('head_to_head'), opponentId: idSchema }),
  ])
  .superRefine(validateChallengeDates);
export type ChallengeFields = z.infer<typeof challengeFieldsSchema>;

export const challengeSchema = z.object({
  ...commonShape,
  id: idSchema,
  kind: z.enum(CHALLENGE_KINDS),
  description: z.string(),
  /** In the metric's unit. Null for a head-to-head. */
  targetValue: z.number().nullable(),
  countedSessions: z.enum(COUNTED_SESSIONS),
  /** Null when the challenge can be joined at any time before it ends. */
  joinOpensOn: localDateSchema.nullable(),
  /** Only an event has one. */
  slug: z.string().nullable(),
  /** Null for a monthly challenge and an event. */
  creatorId: idSchema.nullable(),
  /** The friend who was invited to a head-to-head. Null again when one rider's account is deleted: the other is then the creator. */
  opponentId: idSchema.nullable(),
  /** True once the results are final. */
  isClosed: z.boolean(),
});
export type Challenge = z.infer<typeof challengeSchema>;

/** The values of the fields that a challenge's kind does not use. */
export const CHALLENGE_DEFAULTS = {
  description: '',
  targetValue: null,
  countedSessions: 'rides',
  joinOpensOn: null,
  slug: null,
  creatorId: null,
  opponentId: null,
  isClosed: false,
} as const satisfies Partial<Challenge>;

/** The three results are null until the challenge closes. Until then progress is computed from the sessions. */
export const challengeEntrySchema = z.object({
  id: idSchema,
  challengeId: idSchema,
  userId: idSchema,
  badgeShown: z.boolean(),
  progress: z.number().nullable(),
  completedAt: instantSchema.nullable(),
  outcome: z.enum(HEAD_TO_HEAD_OUTCOMES).nullable(),
});
export type ChallengeEntry = z.infer<typeof challengeEntrySchema>;

/** Two phones that join offline create the same row. */
export function getChallengeEntryId(challengeId: string, userId: string): string {
  return createNameBasedUuid(userId, challengeId);
}
