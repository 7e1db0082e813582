import type { HorseWithRoles } from '@ride/client/horses/horseQueries';
import { formatCount, joinDetails } from '@ride/core/formatting/text';
import type { Horse } from '@ride/core/horses/horse';

const NO_BREAK_SPACE = '\u00A0';

function describeAge(birthYear: number, today: string): string {
  const yearCount = Number.parseInt(today, 10) - birthYear;
  return yearCount < 1 ? 'Foal' : formatCount(yearCount, 'year').replace(' ', NO_BREAK_SPACE);
}

/** "Irish Sport Horse · 9 years". Empty when neither is known. */
export function describeHorse(
  { breed, birthYear }: Pick<Horse, 'breed' | 'birthYear'>,
  today: string,
): string {
  return joinDetails([breed, birthYear !== null && describeAge(birthYear, today)]);
}

/** Null for the owner. */
export function describeSharedRoles({ roles }: HorseWithRoles): string | null {
  if (roles.includes('owner')) return null;
  if (roles.length > 1) return 'You’re a co-rider and trainer';
  return roles.includes('co_rider') ? 'You’re a co-rider' : 'You’re a trainer';
}

const MAX_SHORT_NAME_LENGTH = 16;

/** A long name, such as a show name, is set in a smaller size. */
export function hasLongName({ name }: Pick<Horse, 'name'>): boolean {
  return name.length > MAX_SHORT_NAME_LENGTH;
}
