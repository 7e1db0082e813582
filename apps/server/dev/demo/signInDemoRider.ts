import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Credentials } from '@ride/core/accounts/account';
import { eq, like } from 'drizzle-orm';
import { users } from '../../src/features/accounts/accountSchema';
import { issueCredentials } from '../../src/features/accounts/accountService';
import { DEMO_EMAIL_DOMAIN, DEMO_HANDLES, seedDemo, type DemoServer } from './seedDemo';

type DemoRole = keyof typeof DEMO_HANDLES;

let seeding: Promise<void> | undefined;

async function findDemoUserId({ dependencies }: DemoServer, role: DemoRole): Promise<string | undefined> {
  const email = `${DEMO_HANDLES[role]}@${DEMO_EMAIL_DOMAIN}`;
  const [user] = await dependencies.database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  return user?.id;
}

/** Starts over when an earlier seeding was interrupted, or the account has been deleted since. */
async function seedDemoIfMissing(server: DemoServer, role: DemoRole): Promise<void> {
  const { database, storageDirectory } = server.dependencies;
  const markerPath = join(storageDirectory, 'demo-seeded');
  if (existsSync(markerPath) && (await findDemoUserId(server, role))) return;
  await database.delete(users).where(like(users.email, `%@${DEMO_EMAIL_DOMAIN}`));
  await seedDemo(server);
  await writeFile(markerPath, '');
}

/** The first call generates the demo data, which takes a while. */
export async function signInDemoRider(server: DemoServer, role: DemoRole): Promise<Credentials> {
  await (seeding ??= seedDemoIfMissing(server, role).finally(() => (seeding = undefined)));
  const userId = await findDemoUserId(server, role);
  if (!userId) throw new Error(`demo account for role ${role} does not exist`);
  return issueCredentials(server.dependencies, userId);
}
