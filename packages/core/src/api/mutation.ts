import { z } from 'zod';
import { shareMutations } from '../access/shareMutations';
import { careMutations } from '../care/careMutations';
import { challengeMutations } from '../challenges/challengeMutations';
import { horseMutations } from '../horses/horseMutations';
import { planMutations } from '../plans/planMutations';
import { sessionMutations } from '../sessions/sessionMutations';

export const mutationSchema = z.discriminatedUnion('type', [
  ...horseMutations,
  ...sessionMutations,
  ...shareMutations,
  ...careMutations,
  ...planMutations,
  ...challengeMutations,
]);

export type Mutation = z.infer<typeof mutationSchema>;
export type MutationType = Mutation['type'];
export type MutationByType = { [Member in Mutation as Member['type']]: Member };
