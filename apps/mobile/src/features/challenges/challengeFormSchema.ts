import {
  CHALLENGE_METRICS,
  challengeFieldsSchema,
  COUNTED_SESSIONS,
  targetValueSchema,
  type ChallengeFields,
} from '@ride/core/challenges/challenge';
import { formatTarget } from '@ride/core/challenges/challengeAmounts';
import { HEAD_TO_HEAD_GOAL_LABELS } from '@ride/core/challenges/challengeText';
import { formatQuantity, type Formatter } from '@ride/core/formatting/Formatter';
import { parseDecimal } from '@ride/core/formatting/text';
import { METERS_PER_KILOMETER } from '@ride/core/formatting/units';
import { addDays, addMonths } from '@ride/core/time/localDates';
import { z } from 'zod';

const DEFAULT_HEAD_TO_HEAD_DAY_COUNT = 7;

const formValuesSchema = z.object({
  kind: z.enum(['personal', 'head_to_head']),
  /** Empty selects the suggested title. */
  title: z.string(),
  metric: z.enum(CHALLENGE_METRICS),
  /** As typed, in the rider's units. */
  targetValue: z.string(),
  countedSessions: z.enum(COUNTED_SESSIONS),
  opponentId: z.string(),
  startsOn: z.string(),
  endsOn: z.string(),
});
export type ChallengeFormValues = z.infer<typeof formValuesSchema>;

/** A goal lasts a month by default, and a head-to-head a week. */
export function buildDefaultValues(
  kind: ChallengeFormValues['kind'],
  opponentId: string,
  today: string,
): ChallengeFormValues {
  const dayAfterEnd =
    kind === 'personal' ? addMonths(today, 1) : addDays(today, DEFAULT_HEAD_TO_HEAD_DAY_COUNT);
  return {
    kind,
    title: '',
    metric: 'distance_km',
    targetValue: '',
    countedSessions: 'rides',
    opponentId,
    startsOn: today,
    endsOn: addDays(dayAfterEnd, -1),
  };
}

/** In the metric's unit. NaN when the text is not a number. */
function parseTargetValue(formatter: Formatter, { metric, targetValue }: ChallengeFormValues): number {
  const value = parseDecimal(targetValue) ?? NaN;
  return metric === 'distance_km'
    ? (value * formatter.units.metersPerDistanceUnit) / METERS_PER_KILOMETER
    : value;
}

/** Null while the text is not a valid target. */
export function parseValidTarget(formatter: Formatter, values: ChallengeFormValues): number | null {
  return targetValueSchema.safeParse(parseTargetValue(formatter, values)).data ?? null;
}

export function suggestTitle(formatter: Formatter, values: ChallengeFormValues): string {
  if (values.kind === 'head_to_head') return HEAD_TO_HEAD_GOAL_LABELS[values.metric];
  const targetValue = parseValidTarget(formatter, values);
  if (targetValue === null) return 'My goal';
  return `My ${formatQuantity(formatTarget(formatter, values, targetValue))}`;
}

export function getTitle(formatter: Formatter, values: ChallengeFormValues): string {
  return values.title.trim() || suggestTitle(formatter, values);
}

/** Converts the form's text, then applies the rules that the server applies. */
export function createChallengeFormSchema(formatter: Formatter, today: string) {
  return formValuesSchema
    .refine(({ kind, opponentId }) => kind === 'personal' || opponentId !== '', {
      path: ['opponentId'],
      error: 'Choose a friend.',
    })
    .refine(
      ({ kind, metric, targetValue }) =>
        kind !== 'personal' || metric !== 'ride_count' || /^\s*\d+\s*$/.test(targetValue),
      {
        path: ['targetValue'],
        error: 'Enter a whole number.',
      },
    )
    .refine(({ endsOn }) => endsOn >= today, { path: ['endsOn'], error: 'Choose today or a later day.' })
    .transform((values): ChallengeFields => ({
      ...values,
      title: getTitle(formatter, values),
      targetValue: parseTargetValue(formatter, values),
    }))
    .pipe(challengeFieldsSchema);
}
