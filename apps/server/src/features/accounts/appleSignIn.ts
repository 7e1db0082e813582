import type { Credentials } from '@ride/core/accounts/account';
import { profileSchema, type AppleCredential } from '@ride/core/accounts/accountFields';
import { ApiError } from '@ride/core/api/ApiError';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/Database';
import { isUniqueViolation } from '../../database/isUniqueViolation';
import type { ServerDependencies } from '../../ServerDependencies';
import { users } from './accountSchema';
import { findOrCreateUser, issueCredentials } from './accountService';
import type { AppleIdentity } from './AppleIdClient';
import type { TokenDependencies } from './refreshTokens';

type AppleDependencies = TokenDependencies & Pick<ServerDependencies, 'appleIdClient'>;

async function resolveUserId(dependencies: AppleDependencies, identity: AppleIdentity): Promise<string> {
  const [linkedUser] = await dependencies.database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.appleSubject, identity.subject));
  if (linkedUser) return linkedUser.id;
  if (identity.verifiedEmail === null) {
    throw new ApiError(
      422,
      'apple_email_missing',
      'identityToken has an unknown subject and no verified email',
    );
  }
  return findOrCreateUser(dependencies, identity.verifiedEmail);
}

/** `fullName` only prefills onboarding: it never replaces a display name. */
async function storeIdentity(
  database: Database,
  userId: string,
  identity: AppleIdentity,
  fullName: string | null,
) {
  const displayName = profileSchema.shape.displayName.safeParse(fullName).data ?? null;
  try {
    await database
      .update(users)
      .set({
        appleSubject: identity.subject,
        appleRefreshToken: identity.refreshToken,
        displayName: sql`coalesce(${users.displayName}, ${displayName})`,
      })
      .where(eq(users.id, userId));
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError(409, 'apple_already_linked', 'the subject of identityToken belongs to another user');
  }
}

export async function signInWithApple(
  dependencies: AppleDependencies,
  credential: AppleCredential,
): Promise<Credentials> {
  const identity = await dependencies.appleIdClient.verifyCredential(credential);
  const userId = await resolveUserId(dependencies, identity);
  await storeIdentity(dependencies.database, userId, identity, credential.fullName);
  return issueCredentials(dependencies, userId);
}

export async function linkApple(
  dependencies: AppleDependencies,
  userId: string,
  credential: AppleCredential,
): Promise<void> {
  const identity = await dependencies.appleIdClient.verifyCredential(credential);
  await storeIdentity(dependencies.database, userId, identity, credential.fullName);
}
