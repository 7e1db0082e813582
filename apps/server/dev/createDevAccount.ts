import { randomBytes } from 'node:crypto';
import type { Credentials } from '@ride/core/accounts/account';
import { TRIAL_DAY_COUNT } from '@ride/core/entitlements/getEntitlement';
import { toInstant } from '@ride/core/time/Clock';
import { MS_PER_DAY } from '@ride/core/time/durations';
import { signAccessToken } from '../src/features/accounts/accessTokens';
import { users } from '../src/features/accounts/accountSchema';
import type { ServerDependencies } from '../src/ServerDependencies';

export type UserOverrides = Partial<typeof users.$inferInsert>;

/** Creates an onboarded account on its trial, and signs it in without an emailed code. */
export async function createDevAccount(
  dependencies: ServerDependencies,
  overrides: UserOverrides = {},
): Promise<Credentials> {
  const nowMs = dependencies.clock.getNowMs();
  const handle = overrides.handle ?? `rider_${randomBytes(5).toString('hex')}`;
  const [user] = await dependencies.database
    .insert(users)
    .values({
      email: `${handle}@example.com`,
      handle,
      displayName: 'Maya Reed',
      timeZone: 'Europe/London',
      createdAt: toInstant(nowMs),
      trialEndsAt: toInstant(nowMs + TRIAL_DAY_COUNT * MS_PER_DAY),
      ...overrides,
    })
    .returning();
  if (!user) throw new Error(`insert of user ${handle} returned no row`);
  return {
    account: { ...user, checkedAt: toInstant(nowMs) },
    accessToken: await signAccessToken(dependencies, user.id),
  };
}
