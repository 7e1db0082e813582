import { z } from 'zod';
import { idSchema } from '../validation/commonSchemas';

/** A mutation changes the one synced row that `rowId` names. */
export function defineMutation<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({ type: z.literal(type), rowId: idSchema, ...shape });
}
