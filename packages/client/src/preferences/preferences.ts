import { UNIT_SYSTEMS } from '@ride/core/formatting/units';
import { z } from 'zod';
import type { ClientDatabase } from '../database/ClientDatabase';
import { preferenceEntries } from './preferenceSchema';

const preferencesSchema = z.object({
  /** Null follows the locale. */
  unitSystem: z.enum(UNIT_SYSTEMS).nullable().default(null),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  areNewRidesPrivate: z.boolean().default(false),
  isDetailedMapEnabled: z.boolean().default(false),
  areSpokenCuesEnabled: z.boolean().default(true),
  isHealthExportEnabled: z.boolean().default(true),
  /** The one horse that stays editable on the free tier. Null selects the last ridden. */
  activeHorseId: z.string().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export async function getPreferences({ orm }: ClientDatabase): Promise<Preferences> {
  const entries = await orm.select().from(preferenceEntries);
  return preferencesSchema.parse(Object.fromEntries(entries.map(({ key, value }) => [key, value])));
}

export function updatePreferences(database: ClientDatabase, changes: Partial<Preferences>): Promise<void> {
  return database.write(async ({ orm }) => {
    for (const [key, value] of Object.entries(changes)) {
      await orm
        .insert(preferenceEntries)
        .values({ key, value })
        .onConflictDoUpdate({ target: preferenceEntries.key, set: { value } });
    }
  });
}
