import { accessSyncedTables } from '../access/accessSchema';
import { careSyncedTables } from '../care/careSchema';
import { challengeSyncedTables } from '../challenges/challengeSchema';
import { horseSyncedTable } from '../horses/horseSchema';
import { planSyncedTables } from '../plans/planSchema';
import { sessionSyncedTable } from '../sessions/sessionSchema';
import type { SyncedTable } from './SyncedTable';

export const SYNCED_TABLES: SyncedTable[] = [
  horseSyncedTable,
  sessionSyncedTable,
  ...accessSyncedTables,
  ...careSyncedTables,
  ...planSyncedTables,
  ...challengeSyncedTables,
];
