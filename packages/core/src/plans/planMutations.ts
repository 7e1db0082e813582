import { z } from 'zod';
import { defineMutation } from '../api/defineMutation';
import { PLAN_STATUSES, planContentSchema, planDetailsSchema, planFieldsSchema } from './plan';

export const planMutations = [
  defineMutation('plan.create', { fields: planFieldsSchema }),
  defineMutation('plan.update', { changes: planDetailsSchema.partial() }),
  /** Apart from plan.update, because riders complete plans that they may not edit. */
  defineMutation('plan.setStatus', { status: z.enum(PLAN_STATUSES) }),
  defineMutation('plan.delete', {}),
  defineMutation('planTemplate.create', { fields: planContentSchema }),
  defineMutation('planTemplate.delete', {}),
] as const;
