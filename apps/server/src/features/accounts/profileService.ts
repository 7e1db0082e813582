import type { Profile } from '@ride/core/accounts/accountFields';
import { ApiError } from '@ride/core/api/ApiError';
import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { isUniqueViolation } from '../../database/isUniqueViolation';
import { users } from './accountSchema';

export async function updateProfile(database: Database, userId: string, profile: Profile): Promise<void> {
  try {
    await database.update(users).set(profile).where(eq(users.id, userId));
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError(409, 'handle_taken', `handle ${profile.handle} belongs to another user`);
  }
}

export async function setRidePrivacy(
  database: Database,
  userId: string,
  areNewRidesPrivate: boolean,
): Promise<void> {
  await database.update(users).set({ areNewRidesPrivate }).where(eq(users.id, userId));
}

/** An unchanged time zone writes nothing, because a new row version makes other phones pull again. */
export async function updateTimeZone(database: Database, userId: string, timeZone: string): Promise<void> {
  await database
    .update(users)
    .set({ timeZone })
    .where(and(eq(users.id, userId), ne(users.timeZone, timeZone)));
}
