import { IANAZone } from 'luxon';
import { z } from 'zod';

/** A lower-case UUID. Its last two characters select the row's sync bucket. */
export const idSchema = z.uuid().lowercase();

const MIN_DATE = '1900';
const MAX_DATE = '2200';
const isInDateRange = (value: string) => value >= MIN_DATE && value < MAX_DATE;
const DATE_RANGE_MESSAGE = `Choose a date between ${MIN_DATE} and ${MAX_DATE}.`;

/** A UTC instant with milliseconds, such as 2027-05-14T06:14:00.000Z. Instants sort as text. */
export const instantSchema = z.iso.datetime({ precision: 3 }).refine(isInDateRange, DATE_RANGE_MESSAGE);

/** A calendar date without a time zone, such as 2027-05-14. */
export const localDateSchema = z.iso.date().refine(isInDateRange, DATE_RANGE_MESSAGE);

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine((name) => IANAZone.create(name).isValid, 'Expected an IANA time zone.');

// PostgreSQL stores neither U+0000 nor, in jsonb, an unpaired surrogate.
const isStorableText = (text: string) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

/** Text that a rider types. Forms show these messages, so they are in riders' words. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(isStorableText, 'Remove the unsupported character.');
}
