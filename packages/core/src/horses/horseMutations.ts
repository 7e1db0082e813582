import { defineMutation } from '../api/defineMutation';
import { horseDetailsSchema, horseFieldsSchema } from './horse';

export const horseMutations = [
  defineMutation('horse.create', { fields: horseFieldsSchema }),
  defineMutation('horse.update', { changes: horseDetailsSchema.partial() }),
  defineMutation('horse.delete', {}),
] as const;
