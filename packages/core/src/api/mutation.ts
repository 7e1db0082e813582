import { z } from 'zod';
import { careMutations } from '../care/careMutations';
import { challengeMutations } from '../challenges/challengeMutations';
import { horseMutations } from '../horses/horseMutations';
import { planMutations } from '../plans/planMutations';
import { sessionMutations } from '../sessions/sessionMutations';

export const mutationSchema = z.discriminatedUnion('type', [
  ...horseMutations,
  ...sessionMutations,
  ...careMutations,
  ...planMutations,
  ...challengeMutations,
]);

export type Mutation = z.infer<typeof mutationSchema>;
export type MutationType = Mutation['type'];
export type MutationByType = { [Member in Mutation as Member['type']]: Member };
