import { randomInt } from 'node:crypto';
import type { Credentials } from '@ride/core/accounts/account';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@ride/core/accounts/accountFields';
import { ApiError } from '@ride/core/api/ApiError';
import { getNowInstant, toInstant } from '@ride/core/time/Clock';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@ride/core/time/durations';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { ServerDependencies } from '../../ServerDependencies';
import { signInCodes } from './accountSchema';
import { findOrCreateUser, issueCredentials } from './accountService';
import { buildCodeMail } from './buildCodeMail';
import { computeKeyedHash } from './computeKeyedHash';
import { consumeAttempt, releaseAttempt, type RateLimit } from './rateLimits';
import type { TokenDependencies } from './refreshTokens';

const MAX_CODE_ATTEMPT_COUNT = 5;
const CODES_PER_ADDRESS: RateLimit = { name: 'codes per address', maxAttemptCount: 5, windowMs: MS_PER_HOUR };

/** Replaces the address's previous code. A failed delivery changes nothing, and does not count toward the limit. */
export async function sendSignInCode(
  dependencies: TokenDependencies & Pick<ServerDependencies, 'mailer'>,
  email: string,
): Promise<void> {
  const { database, clock, mailer, tokenSecret } = dependencies;
  await consumeAttempt(dependencies, CODES_PER_ADDRESS, email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendMail(buildCodeMail(email, code));
  } catch (error) {
    await releaseAttempt(dependencies, CODES_PER_ADDRESS, email);
    throw error;
  }
  const values = {
    codeHash: computeKeyedHash(tokenSecret, [email, code]),
    attemptCount: 0,
    expiresAt: toInstant(clock.getNowMs() + SIGN_IN_CODE_LIFETIME_MINUTES * MS_PER_MINUTE),
  };
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
}

export async function signInWithCode(
  dependencies: TokenDependencies,
  { email, code }: { email: string; code: string },
): Promise<Credentials> {
  const { database, clock, tokenSecret } = dependencies;
  const hasEmail = eq(signInCodes.email, email);

  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const { rowCount: countedRowCount } = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        hasEmail,
        gt(signInCodes.expiresAt, getNowInstant(clock)),
        lt(signInCodes.attemptCount, MAX_CODE_ATTEMPT_COUNT),
      ),
    );
  if (!countedRowCount) {
    throw new ApiError(
      401,
      'expired_code',
      'email has no code that is unused, unexpired and has attempts left',
    );
  }

  const { rowCount: matchedRowCount } = await database
    .delete(signInCodes)
    .where(and(hasEmail, eq(signInCodes.codeHash, computeKeyedHash(tokenSecret, [email, code]))));
  if (!matchedRowCount)
    throw new ApiError(401, 'invalid_code', 'code does not match the latest code of email');

  return issueCredentials(dependencies, await findOrCreateUser(dependencies, email));
}
