import type { Credentials } from '@ride/core/accounts/account';
import { ApiError } from '@ride/core/api/ApiError';
import { MS_PER_HOUR } from '@ride/core/time/durations';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { users } from './accountSchema';
import { issueCredentials } from './accountService';
import { hashPassword, verifyPassword } from './passwordHashes';
import { consumeAttempt, releaseAttempt, type RateLimit } from './rateLimits';
import { revokeOtherTokenFamilies, type TokenDependencies } from './refreshTokens';

const FAILURES_PER_ADDRESS: RateLimit = {
  name: 'password failures per address',
  maxAttemptCount: 10,
  windowMs: MS_PER_HOUR,
};

const createMismatchError = () =>
  new ApiError(401, 'invalid_password', 'email and password match no account');

export async function signInWithPassword(
  dependencies: TokenDependencies,
  { email, password }: { email: string; password: string },
): Promise<Credentials> {
  const { database } = dependencies;
  await consumeAttempt(dependencies, FAILURES_PER_ADDRESS, email);
  const [user] = await database.select().from(users).where(eq(users.email, email));
  const isMatch = await verifyPassword(password, user?.passwordHash ?? null);
  if (!user || !isMatch) throw createMismatchError();
  await releaseAttempt(dependencies, FAILURES_PER_ADDRESS, email);

  // setPassword may have run during the slow verification, and would not have revoked these tokens.
  return database.transaction(async (transaction) => {
    const [lockedUser] = await transaction.select().from(users).where(eq(users.id, user.id)).for('share');
    if (lockedUser?.passwordHash !== user.passwordHash) throw createMismatchError();
    return issueCredentials({ ...dependencies, database: transaction }, user.id);
  });
}

/** Whoever knew the old password is signed out: only the family of `refreshToken` stays valid. */
export async function setPassword(
  database: Database,
  userId: string,
  { password, refreshToken }: { password: string; refreshToken: string },
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.transaction(async (transaction) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await revokeOtherTokenFamilies(transaction, userId, refreshToken);
  });
}
