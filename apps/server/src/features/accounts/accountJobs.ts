import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { getNowInstant } from '@ride/core/time/Clock';
import { idSchema } from '@ride/core/validation/commonSchemas';
import { lte } from 'drizzle-orm';
import { z } from 'zod';
import type { Job } from '../../jobs/Job';
import { rateLimitCounters, refreshTokens, signInCodes } from './accountSchema';

export const deleteUserFilesJob: Job = {
  name: 'deleteUserFiles',
  async run({ storageDirectory }, payload) {
    const { userId } = z.object({ userId: idSchema }).parse(payload);
    await rm(join(storageDirectory, 'users', userId), { recursive: true, force: true });
  },
};

export const revokeAppleTokenJob: Job = {
  name: 'revokeAppleToken',
  run: ({ appleIdClient }, payload) =>
    appleIdClient.revokeToken(z.object({ refreshToken: z.string() }).parse(payload).refreshToken),
};

const deleteExpiredSignInRowsJob: Job = {
  name: 'deleteExpiredSignInRows',
  schedule: '17 * * * *',
  async run({ database, clock }) {
    for (const table of [signInCodes, refreshTokens, rateLimitCounters]) {
      await database.delete(table).where(lte(table.expiresAt, getNowInstant(clock)));
    }
  },
};

export const accountJobs: Job[] = [deleteUserFilesJob, revokeAppleTokenJob, deleteExpiredSignInRowsJob];
