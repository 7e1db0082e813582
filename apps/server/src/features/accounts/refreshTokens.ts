import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Tokens } from '@ride/core/accounts/account';
import { ApiError } from '@ride/core/api/ApiError';
import { getNowInstant, toInstant } from '@ride/core/time/Clock';
import { MS_PER_DAY } from '@ride/core/time/durations';
import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import type { ServerDependencies } from '../../ServerDependencies';
import { signAccessToken } from './accessTokens';
import { refreshTokens, users } from './accountSchema';

const REFRESH_TOKEN_LIFETIME_MS = 365 * MS_PER_DAY;
const SECRET_BYTE_COUNT = 32;

export type TokenDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'tokenSecret'>;

const hashText = (text: string) => createHash('sha256').update(text).digest('hex');

// A token is `<family secret>.<token secret>`. The table holds only hashes, so it yields no usable part.
const getFamilySecret = (refreshToken: string) => refreshToken.split('.')[0] ?? '';
const getFamilyId = (refreshToken: string) => hashText(getFamilySecret(refreshToken));

/** Without `parentToken` it starts a new family. */
export async function issueTokens(
  dependencies: TokenDependencies,
  userId: string,
  parentToken?: string,
): Promise<Tokens> {
  const familySecret = parentToken ? getFamilySecret(parentToken) : randomUUID();
  const refreshToken = `${familySecret}.${randomBytes(SECRET_BYTE_COUNT).toString('base64url')}`;
  await dependencies.database.insert(refreshTokens).values({
    tokenHash: hashText(refreshToken),
    parentHash: parentToken && hashText(parentToken),
    familyId: getFamilyId(refreshToken),
    userId,
    expiresAt: toInstant(dependencies.clock.getNowMs() + REFRESH_TOKEN_LIFETIME_MS),
  });
  return { accessToken: await signAccessToken(dependencies, userId), refreshToken };
}

/**
 * Rotation and revocation both hold the user's row lock. Without it, a revocation would miss
 * the token that a concurrent rotation inserts.
 */
async function lockTokenOwner(transaction: Database, refreshToken: string): Promise<void> {
  const ownerIds = transaction
    .select({ userId: refreshTokens.userId })
    .from(refreshTokens)
    .where(eq(refreshTokens.familyId, getFamilyId(refreshToken)));
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ownerIds))
    .for('no key update');
}

/** Deletes the family's older tokens. Returns null when `refreshToken` is not valid. */
async function issueSuccessor(dependencies: TokenDependencies, refreshToken: string): Promise<Tokens | null> {
  const { database, clock } = dependencies;
  const tokenHash = hashText(refreshToken);
  const [token] = await database
    .select()
    .from(refreshTokens)
    .where(and(eq(refreshTokens.tokenHash, tokenHash), gt(refreshTokens.expiresAt, getNowInstant(clock))));
  if (!token) return null;
  await database
    .delete(refreshTokens)
    .where(
      and(
        eq(refreshTokens.familyId, token.familyId),
        ne(refreshTokens.tokenHash, tokenHash),
        sql`${refreshTokens.parentHash} is distinct from ${tokenHash}`,
      ),
    );
  return issueTokens(dependencies, token.userId, refreshToken);
}

/**
 * A token stays valid until one of its successors is used, so a phone can retry after a lost response.
 * A token that is presented later than that has been copied, and its whole family is revoked.
 */
export async function rotateRefreshToken(
  dependencies: TokenDependencies,
  refreshToken: string,
): Promise<Tokens> {
  const tokens = await dependencies.database.transaction(async (transaction) => {
    await lockTokenOwner(transaction, refreshToken);
    return issueSuccessor({ ...dependencies, database: transaction }, refreshToken);
  });
  if (tokens) return tokens;
  await revokeTokenFamily(dependencies.database, refreshToken);
  throw new ApiError(401, 'invalid_refresh_token', 'refreshToken is unknown, expired or revoked');
}

export function revokeTokenFamily(database: Database, refreshToken: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockTokenOwner(transaction, refreshToken);
    await transaction.delete(refreshTokens).where(eq(refreshTokens.familyId, getFamilyId(refreshToken)));
  });
}

/** `transaction` must hold the row lock of `userId`. */
export async function revokeOtherTokenFamilies(
  transaction: Database,
  userId: string,
  refreshToken: string,
): Promise<void> {
  await transaction
    .delete(refreshTokens)
    .where(and(eq(refreshTokens.userId, userId), ne(refreshTokens.familyId, getFamilyId(refreshToken))));
}
