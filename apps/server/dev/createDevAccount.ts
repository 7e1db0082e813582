import { randomBytes, randomUUID } from 'node:crypto';
import type { Credentials } from '@ride/core/accounts/account';
import { users } from '../src/features/accounts/accountSchema';
import { getTrialPeriod, issueCredentials } from '../src/features/accounts/accountService';
import type { TokenDependencies } from '../src/features/accounts/refreshTokens';

export type UserOverrides = Partial<typeof users.$inferInsert>;

/** Creates an onboarded account on its trial, and signs it in without an emailed code. */
export async function createDevAccount(
  dependencies: TokenDependencies,
  overrides: UserOverrides = {},
): Promise<Credentials> {
  const id = overrides.id ?? randomUUID();
  const handle = overrides.handle ?? `rider_${randomBytes(5).toString('hex')}`;
  await dependencies.database.insert(users).values({
    id,
    email: `${handle}@example.com`,
    handle,
    displayName: 'Maya Reed',
    timeZone: 'Europe/London',
    ...getTrialPeriod(dependencies.clock),
    ...overrides,
  });
  return issueCredentials(dependencies, id);
}
