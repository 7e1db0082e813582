import {
  CHALLENGE_DEFAULTS,
  challengeTitleSchema,
  targetValueSchema,
  validateChallengeDates,
} from '@ride/core/challenges/challenge';
import { EVENT_SLUG_PATTERN } from '@ride/core/challenges/eventLinks';
import { createTextSchema, localDateSchema } from '@ride/core/validation/commonSchemas';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../database/Database';
import { challenges } from './challengeSchema';

const MAX_SLUG_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 2000;

const eventFieldsSchema = z
  .object({
    slug: z.string().max(MAX_SLUG_LENGTH).regex(EVENT_SLUG_PATTERN, 'Expected a-z, 0-9 and single hyphens.'),
    title: challengeTitleSchema,
    description: createTextSchema(MAX_DESCRIPTION_LENGTH).default(''),
    targetValue: targetValueSchema,
    startsOn: localDateSchema,
    endsOn: localDateSchema,
    joinOpensOn: localDateSchema.nullable().default(null),
  })
  .superRefine(validateChallengeDates)
  .refine(({ joinOpensOn, endsOn }) => joinOpensOn === null || joinOpensOn <= endsOn, {
    path: ['joinOpensOn'],
    error: 'Expected a date up to endsOn.',
  });

/** `targetValue` is in kilometers. */
export type EventFields = z.input<typeof eventFieldsSchema>;

export async function findEvent(database: Database, slug: string) {
  if (!EVENT_SLUG_PATTERN.test(slug)) return null;
  const [event] = await database.select().from(challenges).where(eq(challenges.slug, slug));
  return event ?? null;
}

export function listEvents(database: Database) {
  return database.select().from(challenges).where(eq(challenges.kind, 'event')).orderBy(challenges.startsOn);
}

/** Returns the new challenge's id. Throws a ZodError for a missing or invalid field. */
export async function createEvent(database: Database, input: Partial<EventFields>): Promise<string> {
  const fields = eventFieldsSchema.parse(input);
  const [event] = await database
    .insert(challenges)
    .values({ ...CHALLENGE_DEFAULTS, ...fields, kind: 'event', metric: 'distance_km' })
    .onConflictDoNothing()
    .returning({ id: challenges.id });
  if (!event) throw new Error(`an event with slug ${fields.slug} already exists`);
  return event.id;
}

/** `changes` has no undefined value. */
export async function editEvent(
  database: Database,
  slug: string,
  changes: Partial<EventFields>,
): Promise<void> {
  const event = await findEvent(database, slug);
  if (!event) throw new Error(`no event has slug ${slug}`);
  if (event.isClosed) throw new Error(`event ${slug} is closed, and its results are final`);
  const fields = eventFieldsSchema.parse({ ...event, ...changes });
  await database.update(challenges).set(fields).where(eq(challenges.id, event.id));
}
