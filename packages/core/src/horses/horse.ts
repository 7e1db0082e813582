import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../validation/commonSchemas';

const MAX_HORSE_NAME_LENGTH = 40;
const MAX_BREED_LENGTH = 60;
const MIN_BIRTH_YEAR = 1950;
const MAX_BIRTH_YEAR = 2200;
export const FUTURE_YEAR_MESSAGE = 'That year hasn’t come yet.';
export const HORSE_PROJECTIONS = ['full', 'name_only'] as const;

export const horseDetailsSchema = z.object({
  name: createTextSchema(MAX_HORSE_NAME_LENGTH).min(1, 'Enter your horse’s name.'),
  breed: createTextSchema(MAX_BREED_LENGTH).nullable(),
  birthYear: z
    .int()
    .min(MIN_BIRTH_YEAR, `Enter a year from ${MIN_BIRTH_YEAR} on.`)
    .max(MAX_BIRTH_YEAR, FUTURE_YEAR_MESSAGE)
    .nullable(),
  /** New for every photo, so that a cached image never becomes stale. */
  photoId: idSchema.nullable(),
  isArchived: z.boolean(),
});
export type HorseDetails = z.infer<typeof horseDetailsSchema>;

export const horseFieldsSchema = horseDetailsSchema.extend({ createdAt: instantSchema });
export type HorseFields = z.infer<typeof horseFieldsSchema>;

export const horseSchema = horseFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  projection: z.enum(HORSE_PROJECTIONS),
  /** True when the server holds the image of photoId. */
  isPhotoStored: z.boolean(),
});
export type Horse = z.infer<typeof horseSchema>;
