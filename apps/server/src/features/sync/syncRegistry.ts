import type { MutationType } from '@ride/core/api/mutation';
import { careMutationHandlers, careSyncSources } from '../care/careSync';
import { challengeMutationHandlers, challengeSyncSources } from '../challenges/challengeSync';
import { horseMutationHandlers } from '../horses/horseMutationHandlers';
import { horseSyncSource } from '../horses/horseSyncSource';
import { planMutationHandlers } from '../plans/planMutationHandlers';
import { planSyncSources } from '../plans/planSync';
import { sessionMutationHandlers } from '../sessions/sessionMutationHandlers';
import { sessionSyncSource } from '../sessions/sessionSyncSource';
import { accessSyncSources } from '../sharing/accessSyncSources';
import { shareMutationHandlers } from '../sharing/shareMutationHandlers';
import type { MutationHandler } from './MutationHandlers';
import type { SyncSource } from './SyncSource';
import { tombstoneSyncSource } from './tombstones';

export const MUTATION_HANDLERS: { [Type in MutationType]: MutationHandler<Type> } = {
  ...horseMutationHandlers,
  ...sessionMutationHandlers,
  ...shareMutationHandlers,
  ...careMutationHandlers,
  ...planMutationHandlers,
  ...challengeMutationHandlers,
};

export const SYNC_SOURCES: SyncSource[] = [
  tombstoneSyncSource,
  horseSyncSource,
  sessionSyncSource,
  ...accessSyncSources,
  ...careSyncSources,
  ...planSyncSources,
  ...challengeSyncSources,
];
