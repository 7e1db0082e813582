import { ApiError } from '@ride/core/api/ApiError';
import { toInstant } from '@ride/core/time/Clock';
import { eq, lte, sql } from 'drizzle-orm';
import type { ServerDependencies } from '../../ServerDependencies';
import { rateLimitCounters } from './accountSchema';
import { computeKeyedHash } from './computeKeyedHash';

export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowMs: number;
}

type RateLimitDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'tokenSecret'>;

/** Counts one attempt of `subject` across all instances, and throws a 429 error past the limit. */
export async function consumeAttempt(
  { database, clock, tokenSecret }: RateLimitDependencies,
  { name, maxAttemptCount, windowMs }: RateLimit,
  subject: string,
): Promise<void> {
  const nowMs = clock.getNowMs();
  const { keyHash, attemptCount, expiresAt } = rateLimitCounters;
  const isExpired = lte(expiresAt, toInstant(nowMs));
  const countedRows = await database
    .insert(rateLimitCounters)
    .values({
      keyHash: computeKeyedHash(tokenSecret, [name, subject]),
      attemptCount: 1,
      expiresAt: toInstant(nowMs + windowMs),
    })
    .onConflictDoUpdate({
      target: keyHash,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${expiresAt} end`,
      },
      setWhere: sql`${isExpired} or ${attemptCount} < ${maxAttemptCount}`,
    })
    .returning({ keyHash });
  if (countedRows.length === 0) {
    throw new ApiError(429, 'rate_limited', `${name} exceeds ${maxAttemptCount} attempts in ${windowMs} ms`);
  }
}

/** Reverses consumeAttempt, for an attempt that turned out not to count. */
export async function releaseAttempt(
  { database, tokenSecret }: RateLimitDependencies,
  { name }: RateLimit,
  subject: string,
): Promise<void> {
  await database
    .update(rateLimitCounters)
    .set({ attemptCount: sql`${rateLimitCounters.attemptCount} - 1` })
    .where(eq(rateLimitCounters.keyHash, computeKeyedHash(tokenSecret, [name, subject])));
}
