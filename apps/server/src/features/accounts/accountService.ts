import type { Account, Credentials } from '@ride/core/accounts/account';
import { TRIAL_DAY_COUNT } from '@ride/core/entitlements/getEntitlement';
import { getNowInstant, toInstant, type Clock } from '@ride/core/time/Clock';
import { MS_PER_DAY } from '@ride/core/time/durations';
import { eq } from 'drizzle-orm';
import { createNotFoundError } from '../../http/errors';
import type { ServerDependencies } from '../../ServerDependencies';
import { users, type UserRow } from './accountSchema';
import { issueTokens, type TokenDependencies } from './refreshTokens';

type AccountDependencies = Pick<ServerDependencies, 'database' | 'clock'>;

export function getTrialPeriod(clock: Clock): Pick<UserRow, 'createdAt' | 'trialEndsAt'> {
  const nowMs = clock.getNowMs();
  return { createdAt: toInstant(nowMs), trialEndsAt: toInstant(nowMs + TRIAL_DAY_COUNT * MS_PER_DAY) };
}

/** Returns the id of the address's account. A new account starts its trial. */
export async function findOrCreateUser(
  { database, clock }: AccountDependencies,
  email: string,
): Promise<string> {
  const [user] = await database
    .insert(users)
    .values({ email, ...getTrialPeriod(clock) })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  if (!user) throw new Error('upsert into users returned no row');
  return user.id;
}

export async function getAccount({ database, clock }: AccountDependencies, userId: string): Promise<Account> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (!user) throw createNotFoundError(`user ${userId}`);
  const { id, email, handle, displayName, trialEndsAt, premiumUntil } = user;
  return {
    id,
    email,
    handle,
    displayName,
    hasPassword: user.passwordHash !== null,
    isAppleLinked: user.appleSubject !== null,
    areNewRidesPrivate: user.areNewRidesPrivate,
    trialEndsAt,
    premiumUntil,
    checkedAt: getNowInstant(clock),
  };
}

/** Signs the user in on one more phone. */
export async function issueCredentials(
  dependencies: TokenDependencies,
  userId: string,
): Promise<Credentials> {
  return { account: await getAccount(dependencies, userId), ...(await issueTokens(dependencies, userId)) };
}
