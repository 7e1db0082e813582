import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { ClientDatabase } from '../database/ClientDatabase';
import { cachedResponses } from './responseSchema';

export interface CachedResponse<Body> {
  body: Body;
  fetchedAt: string;
}

export async function storeResponse(
  database: ClientDatabase,
  key: string,
  response: CachedResponse<unknown>,
): Promise<void> {
  await database.writeSilently(async ({ orm }) => {
    await orm
      .insert(cachedResponses)
      .values({ key, ...response })
      .onConflictDoUpdate({ target: cachedResponses.key, set: response });
  });
}

/** A body that an earlier release stored in another shape counts as absent. */
export async function findResponse<Body>(
  { orm }: ClientDatabase,
  key: string,
  bodySchema: z.ZodType<Body>,
): Promise<CachedResponse<Body> | null> {
  const [row] = await orm.select().from(cachedResponses).where(eq(cachedResponses.key, key));
  const parsed = bodySchema.safeParse(row?.body);
  return row && parsed.success ? { body: parsed.data, fetchedAt: row.fetchedAt } : null;
}
