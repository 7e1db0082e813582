import {
  addCareInterval,
  careDetailsSchema,
  REMIND_DAYS_MESSAGE,
  USUAL_CARE_INTERVALS,
  type CareDetails,
  type CareInterval,
  type CareType,
} from '@ride/core/care/careEvent';
import { addDays, countDaysBetween } from '@ride/core/time/localDates';
import { z } from 'zod';

const DEFAULT_REMIND_DAY_COUNT = 7;

export const remindDaysTextSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, REMIND_DAYS_MESSAGE)
  .transform(Number)
  .pipe(careDetailsSchema.shape.remindDaysBefore);

export function createCareFormSchema(today: string) {
  return careDetailsSchema
    .extend({
      doneOn: careDetailsSchema.shape.doneOn.refine((date) => date <= today, 'That day hasn’t come yet.'),
      remindDaysBefore: remindDaysTextSchema,
    })
    .refine(({ doneOn, nextDueDate }) => nextDueDate === null || nextDueDate > doneOn, {
      path: ['nextDueDate'],
      error: 'Choose a day after it was done.',
    });
}

export type CareFormValues = z.input<ReturnType<typeof createCareFormSchema>>;

export function getSuggestedDueDate(type: CareType, doneOn: string): string {
  return addCareInterval(doneOn, USUAL_CARE_INTERVALS[type].initial);
}

/** The usual interval that leads from doneOn to nextDueDate. */
export function findUsualInterval({
  type,
  doneOn,
  nextDueDate,
}: Pick<CareDetails, 'type' | 'doneOn' | 'nextDueDate'>): CareInterval | undefined {
  return USUAL_CARE_INTERVALS[type].choices.find(
    (interval) => addCareInterval(doneOn, interval) === nextDueDate,
  );
}

export function toFormValues({
  type,
  doneOn,
  nextDueDate,
  remindDaysBefore,
  note,
}: CareDetails): CareFormValues {
  return { type, doneOn, nextDueDate, remindDaysBefore: String(remindDaysBefore), note };
}

/** The due date that is as far from `doneOn` as that of `previous` was from its own. */
function repeatDueDate(previous: CareDetails, doneOn: string): string | null {
  if (previous.nextDueDate === null) return null;
  const usualInterval = findUsualInterval(previous);
  return usualInterval
    ? addCareInterval(doneOn, usualInterval)
    : addDays(doneOn, countDaysBetween(previous.doneOn, previous.nextDueDate));
}

/** A repeat keeps the type, lead time and interval of `previous`. */
export function buildNewCareDetails(today: string, previous?: CareDetails): CareDetails {
  const type = previous?.type ?? 'farrier';
  return {
    type,
    doneOn: today,
    nextDueDate: previous ? repeatDueDate(previous, today) : getSuggestedDueDate(type, today),
    remindDaysBefore: previous?.remindDaysBefore ?? DEFAULT_REMIND_DAY_COUNT,
    note: '',
  };
}
