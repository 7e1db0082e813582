import { defineMutation } from '../api/defineMutation';
import { idSchema } from '../validation/commonSchemas';
import { challengeFieldsSchema } from './challenge';

export const challengeMutations = [
  defineMutation('challenge.create', { fields: challengeFieldsSchema }),
  /** Deletes a personal goal, or cancels, declines or ends a head-to-head. */
  defineMutation('challenge.delete', {}),
  /** Joins a challenge, or accepts a head-to-head. */
  defineMutation('challengeEntry.create', { challengeId: idSchema }),
  defineMutation('challengeEntry.markBadgeShown', {}),
  defineMutation('challengeEntry.delete', {}),
] as const;
