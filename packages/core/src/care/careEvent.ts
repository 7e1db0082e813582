import { z } from 'zod';
import { addDays, addMonths } from '../time/localDates';
import { DAYS_PER_WEEK } from '../time/durations';
import { createTextSchema, idSchema, instantSchema, localDateSchema } from '../validation/commonSchemas';

export const CARE_TYPES = [
  'farrier',
  'vet',
  'dentist',
  'worming',
  'vaccination',
  'coggins',
  'other',
] as const;
export type CareType = (typeof CARE_TYPES)[number];

export const CARE_TYPE_LABELS: Record<CareType, string> = {
  farrier: 'Farrier',
  vet: 'Vet',
  vaccination: 'Vaccination',
  dentist: 'Dentist',
  worming: 'Worming',
  coggins: 'Coggins',
  other: 'Other care',
};

const MAX_REMIND_DAY_COUNT = 60;
const MAX_CARE_NOTE_LENGTH = 2000;
export const REMIND_DAYS_MESSAGE = `Enter a number of days from 0 to ${MAX_REMIND_DAY_COUNT}.`;

export const careDetailsSchema = z.object({
  type: z.enum(CARE_TYPES),
  doneOn: localDateSchema,
  nextDueDate: localDateSchema.nullable(),
  remindDaysBefore: z.int().min(0, REMIND_DAYS_MESSAGE).max(MAX_REMIND_DAY_COUNT, REMIND_DAYS_MESSAGE),
  note: createTextSchema(MAX_CARE_NOTE_LENGTH),
});
export type CareDetails = z.infer<typeof careDetailsSchema>;

export const careFieldsSchema = careDetailsSchema.extend({
  horseId: idSchema,
  /** Orders entries of one type that have the same doneOn. */
  createdAt: instantSchema,
});
export type CareFields = z.infer<typeof careFieldsSchema>;

export const careEventSchema = careFieldsSchema.extend({ id: idSchema });
export type CareEvent = z.infer<typeof careEventSchema>;

export interface CareInterval {
  count: number;
  unit: 'week' | 'month';
}

const createWeekInterval = (count: number): CareInterval => ({ count, unit: 'week' });
const createMonthInterval = (count: number): CareInterval => ({ count, unit: 'month' });

/** Shortest first, with the one that a new entry starts with. */
export const USUAL_CARE_INTERVALS: Record<CareType, { choices: CareInterval[]; initial: CareInterval }> = {
  farrier: { choices: [4, 5, 6, 8].map(createWeekInterval), initial: createWeekInterval(6) },
  vet: { choices: [1, 6, 12].map(createMonthInterval), initial: createMonthInterval(12) },
  vaccination: { choices: [6, 12].map(createMonthInterval), initial: createMonthInterval(12) },
  dentist: { choices: [6, 12].map(createMonthInterval), initial: createMonthInterval(12) },
  worming: { choices: [2, 3, 6].map(createMonthInterval), initial: createMonthInterval(3) },
  coggins: { choices: [6, 12].map(createMonthInterval), initial: createMonthInterval(12) },
  other: { choices: [1, 3, 6, 12].map(createMonthInterval), initial: createMonthInterval(3) },
};

export function addCareInterval(localDate: string, { count, unit }: CareInterval): string {
  return unit === 'week' ? addDays(localDate, count * DAYS_PER_WEEK) : addMonths(localDate, count);
}
